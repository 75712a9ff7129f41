import { addPoint, saveTies, setRing } from '@/actions/points';
import { readTrench } from '@/actions/readTrench';
import { saveArea } from '@/actions/areas';
import {
  saveDepth,
  saveLayer,
  saveLinearInstallation,
  savePointInstallation,
} from '@/actions/contents';
import { createTrench } from '@/actions/trenches';
import { mainLineEnd } from '@/trench/edits/points';
import { planeAt } from '@/trench/geometry';
import { placeByDistances, placeByTurn, rectangleCorners } from '@/trench/tape';

const lillehammer = { lat: 61.1203, lon: 10.4712 };

async function begin(core, details, origin, headingDeg = 90) {
  const created = await createTrench(core, details);
  const id = created.trench.id;
  const corners = rectangleCorners({ origin, headingDeg, wallM: 10, depthM: 12, side: 'left' });
  const taped = { wallM: 10, depthM: 12 };
  const { areas } = await saveArea(core, id, { kind: 'outline', label: 'House', corners, taped });
  const fromCorner = (corner, distanceM) => ({ from: { areaId: areas[0].id, corner }, distanceM });
  return { id, end: mainLineEnd(created), fromCorner, now: () => readTrench(core, id) };
}

/** Water, sewer and stormwater to a house, with a stop valve tied to two of its corners. */
export async function waterAndSewerJob(core, origin = lillehammer, details = {}) {
  const { id, end, now } = await begin(
    core,
    {
      name: 'Bjørkelia 14',
      purpose: 'water_sewer',
      address: 'Bjørkelia 14, 2609 Lillehammer',
      propertyNo: '57/212',
      jobRef: '2027-014',
      note: 'New connection from the main in the road.\nRock from P2 to P3.',
      firm: {
        name: 'Eksempel Rør AS',
        orgNo: '000 000 000',
        phone: '00 00 00 00',
        recordedBy: 'Fitter 2',
      },
      ...details,
    },
    origin,
  );
  const at = (eastM, northM) => planeAt(origin).toPosition({ eastM, northM });
  const gps = (slot, east, north) =>
    addPoint(core, id, slot, { ...at(east, north), source: 'gps', accuracyM: 3.8 });
  const p = [];
  for (const [east, north] of [
    [-9, -20],
    [-6, -14],
    [-1, -9],
    [3, -5],
    [4, 0],
  ])
    p.push(await gps(end, east, north));
  const branch = await gps({ at: 'branch', pointId: p[3].id }, 9, -4);
  const downpipe = await gps({ at: 'end', lineId: branch.lineId }, 10.5, -0.5);
  const whole = { wholeLineId: end.lineId, warningTape: 'yes', changes: [] };
  const gravity = { sizeMm: 110, material: 'PVC', fallPct: 1.7, fallUnit: 'permille' };
  const changes = [{ pointId: p[2].id, note: 'Insulated from here to the wall' }];
  for (const pipe of [
    { ...whole, type: 'water', sizeMm: 32, material: 'PE', changes, note: 'In one length' },
    { ...whole, ...gravity, type: 'sewer' },
    {
      ...whole,
      ...gravity,
      type: 'stormwater',
      wholeLineId: undefined,
      fromPointId: downpipe.id,
      toPointId: p[0].id,
    },
  ]) {
    await saveLinearInstallation(core, id, pipe);
  }
  for (const [index, kind, rest] of [
    [0, 'connection', {}],
    [1, 'stop_valve', { sizeMm: 32, note: 'Spindle under an iron lid' }],
    [2, 'unidentified_service', { note: 'Black cable, crosses above' }],
    [3, 'chamber', { sizeMm: 425, material: 'PP' }],
    [4, 'wall_entry', {}],
  ]) {
    await savePointInstallation(core, id, { pointId: p[index].id, kind, ...rest });
  }
  await saveTies(core, id, p[1].id, [
    { from: 'the SW house corner', distanceM: 15.2 },
    { from: 'the SE house corner', distanceM: 21.25 },
  ]);
  for (const [lower, { id: installationId }] of (await now()).linearInstallations.entries()) {
    for (const [index, cm] of [
      [0, 185],
      [1, 170],
      [3, 155],
    ]) {
      const depth = {
        depthCm: cm + lower * 18,
        reference: 'top_of_pipe',
        measuredFrom: 'finished_ground',
      };
      await saveDepth(core, id, { pointId: p[index].id, installationId, ...depth });
    }
  }
  const pit = [at(-11, -22), at(-7, -22), at(-7, -18.5), at(-11, -18.5)];
  await saveArea(core, id, { kind: 'dug_out', label: '', corners: pit });
  for (const [material, thicknessCm, compaction] of [
    ['Fiberduk', 0],
    ['Pukk 8/16', 15, 'Plate compactor'],
    ['Sand', 45],
    ['Stedlige masser', 130, 'In 30 cm layers'],
    ['Matjord', 20],
  ]) {
    await saveLayer(core, id, {
      material,
      thicknessCm,
      compaction,
      warningTape: thicknessCm === 130,
    });
  }
  return now();
}

/** A 10 × 12 m house with a drain 1 m outside it, placed by tape alone. */
export async function tapedDrainJob(core, headingDeg = 90) {
  const details = { name: 'Drain round the house', purpose: 'drainage' };
  const { id, end, fromCorner, now } = await begin(core, details, lillehammer, headingDeg);
  const [near, far] = [Math.SQRT2, Math.hypot(11, 1)];
  for (const [toA, toB] of [
    [near, far],
    [far, near],
  ]) {
    await addPoint(
      core,
      id,
      end,
      placeByDistances(await now(), fromCorner(0, toA), fromCorner(1, toB), 'right'),
    );
  }
  for (const lengthM of [14, 12])
    await addPoint(core, id, end, placeByTurn(await now(), end, lengthM, -90));
  await setRing(core, id, end.lineId, true);
  const fall = { fallPct: 0.5, fallUnit: 'ratio' };
  const drain = { type: 'drain', sizeMm: 110, warningTape: 'no', changes: [], ...fall };
  await saveLinearInstallation(core, id, { ...drain, wholeLineId: end.lineId });
  return savePointInstallation(core, id, { pointId: (await now()).points[0].id, kind: 'chamber' });
}
