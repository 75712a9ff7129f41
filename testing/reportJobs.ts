import fs from 'node:fs';
import sharp from 'sharp';
import { saveArea } from '@/actions/areas';
import {
  addDepths,
  addPipes,
  saveLayer,
  savePointInstallation,
  saveStretch,
} from '@/actions/contents';
import { addPoint, saveTies, setRing } from '@/actions/points';
import { addHouse, addTapedPoint, saveReadings } from '@/actions/readings';
import { readTrench } from '@/actions/readTrench';
import { createTrench } from '@/actions/trenches';
import { writeFile } from '@/storage/storeFile';
import { mainLineEnd } from '@/trench/edits/points';
import { destination, planeAt } from '@/trench/geometry';

export const lillehammer = { lat: 61.1203, lon: 10.4712 };

const firm = {
  name: 'Eksempel Rør AS',
  orgNo: '000 000 000',
  phone: '00 00 00 00',
  email: 'post@example.com',
  recordedBy: 'Fitter 2',
};

const drawnJpeg = (width, height, svg) =>
  sharp(Buffer.from(`<svg width="${width}" height="${height}">${svg}</svg>`))
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();

async function begin(core, details, origin = lillehammer) {
  const created = await createTrench(core, details);
  const { id } = created.trench;
  const end = mainLineEnd(created);
  const job = {
    id,
    end,
    now: () => readTrench(core, id),
    at: (eastM, northM) => planeAt(origin).toPosition({ eastM, northM }),
    gps: (position, accuracyM) =>
      addPoint(core, id, end, { ...position, source: 'gps', accuracyM }),
    async house(headingDeg) {
      const walls = [10, 12].map((lengthM) => ({ lengthM, turnDeg: -90 }));
      const area = await addHouse(core, id, { label: 'House', origin, headingDeg, walls });
      return [0, 1].map((corner) => ({ areaId: area.id, corner }));
    },
    async backfill(name, from, to, layers) {
      const stretch = { name, fromPointId: from.id, toPointId: to.id };
      const stretchId = (await saveStretch(core, id, stretch)).backfillStretches.at(-1).id;
      for (const [material, thicknessCm, more] of layers)
        await saveLayer(core, id, {
          stretchId,
          material,
          thicknessCm,
          warningTape: false,
          ...more,
        });
    },
  };
  return job;
}

/**
 * Water, sewer and stormwater, 22 m from the street main to a house. It is walked with a poor GPS
 * and then taped, and lies under a driveway and a lawn.
 */
export async function houseJob(core, { taped = true, origin = lillehammer } = {}) {
  const details = {
    name: 'Bjørkelia 14',
    purpose: 'water_sewer',
    address: 'Bjørkelia 14, 2609 Lillehammer',
    propertyNo: '57/212',
    caseNo: '27/00412',
    jobRef: '2027-014',
    note: 'New connection from the main in the road. Rock from P2 to P3.',
  };
  const job = await begin(core, details, origin);
  const { id, at, end } = job;
  const [a, b] = await job.house(90);
  // Where the points are, east and north of corner A, and how far off the phone put them.
  const truth = [
    [-2, -20],
    [-0.8, -18.4],
    [1.6, -15.2],
    [4, -12],
    [4, -6],
    [4, 0],
  ];
  const errors = [
    [3, -2],
    [-2, 2],
    [3, 1],
    [-2, -3],
    [4, 1],
    [-3, -2],
  ];
  const p = [];
  for (const [i, [east, north]] of truth.entries())
    p.push(await job.gps(at(east + errors[i][0], north + errors[i][1]), 6));
  const on = (i) => ({ pointId: p[i].id });
  const distance = (from, to, distanceM) => ({ kind: 'distance', from, to, distanceM });
  const put = [
    ...[2, 4, 4, 6, 6].map((lengthM, i) => distance(on(i), on(i + 1), lengthM)),
    ...[1, 2, 4].map((i) => ({
      kind: 'turn',
      from: on(i - 1),
      at: on(i),
      to: on(i + 1),
      turnDeg: 0,
    })),
    distance(a, on(1), 18.42),
    distance(b, on(1), 21.34),
    distance(b, on(3), 13.42),
    { kind: 'wall', from: a, toward: b, to: on(5), alongM: 4, outM: 0 },
  ];
  if (taped) await saveReadings(core, id, { put });
  await saveTies(core, id, p[1].id, [{ from: 'the lamp post', distanceM: 3.15 }]);
  const corners = [at(-25, -20), at(30, -20)];
  await saveArea(core, id, { kind: 'existing', label: 'Street main', corners });

  const whole = { wholeLineId: end.lineId, warningTape: 'yes', laidOn: '2027-01-05', changes: [] };
  const gravity = { ...whole, sizeMm: 110, material: 'PVC', fallPct: 1.7, fallUnit: 'permille' };
  const changes = [{ pointId: p[4].id, note: 'Insulated from here to the wall' }];
  const { linearInstallations } = await addPipes(core, id, [
    { ...whole, type: 'water', sizeMm: 32, material: 'PE', changes },
    { ...gravity, type: 'sewer' },
    { ...gravity, type: 'stormwater' },
  ]);
  for (const [index, kind, rest] of [
    [0, 'tapping', {}],
    [1, 'stop_valve', { sizeMm: 32, note: 'Spindle under an iron lid' }],
    [2, 'crossing', { owner: 'Power company', crossingDeg: 70, depthCm: 55 }],
    [3, 'bend', { sizeMm: 110, material: 'PVC' }],
    [5, 'wall_entry', {}],
  ]) {
    await savePointInstallation(core, id, { pointId: p[index].id, kind, ...rest });
  }
  const way = { reference: 'top_of_pipe', measuredFrom: 'finished_ground' };
  const tops = [
    [0, 190],
    [1, 180],
    [3, 170],
    [5, 160],
  ].flatMap(([index, cm]) =>
    linearInstallations.map((pipe, lower) => ({
      ...on(index),
      ...way,
      installationId: pipe.id,
      depthCm: cm + lower * 18,
    })),
  );
  await addDepths(core, id, tops);
  const below = [
    ['Geotextile', 0],
    ['Crushed stone 8/16', 15],
    ['Side fill', 55, { holdsPipes: true, compaction: 'By hand' }],
    ['Cover', 30, { warningTape: true }],
  ];
  await job.backfill('Driveway', p[0], p[3], [
    ...below,
    ['Crushed stone 20/120', 100, { compaction: 'Plate compactor, in 30 cm layers' }],
    ['Gravel', 20],
    ['Asphalt', 5],
  ]);
  await job.backfill('Lawn', p[3], p[5], [...below, ['Excavated soil', 100], ['Topsoil', 20]]);

  const records = await job.now();
  const logo = await drawnJpeg(
    400,
    120,
    '<circle cx="60" cy="60" r="50" fill="#C33"/><rect x="130" y="35" width="260" height="50" fill="#234"/>',
  );
  return {
    ...records,
    trench: { ...records.trench, firm, status: 'closed', filledOn: '2027-01-05' },
    logos: [{ id: 'logo', trenchId: id, jpegBase64: logo.toString('base64') }],
  };
}

/** Three ducts, 400 m along a road, from the cab. */
export async function fibreJob(core) {
  const details = { name: 'Fibre, Setervegen', purpose: 'cable', address: 'Setervegen 1–27' };
  const job = await begin(core, details);
  const { id, end } = job;
  const p = [];
  let position = lillehammer;
  for (const headingDeg of [20, 22, 25, 24, 30, 41, 48, 47, 44, 35, 31, 30, 30]) {
    p.push(await job.gps(position, 3.5));
    position = destination(position, 400 / 12, headingDeg);
  }
  const kerb = p.map((point) => destination(point, 5, 120));
  await saveArea(core, id, { kind: 'existing', label: 'Kerb', corners: kerb });
  const duct = { type: 'duct', sizeMm: 40, material: 'PE', warningTape: 'yes', changes: [] };
  const { linearInstallations } = await addPipes(
    core,
    id,
    ['red', 'green', 'yellow'].map((marking) => ({ ...duct, wholeLineId: end.lineId, marking })),
  );
  const tops = p.flatMap(({ id: pointId }, i) =>
    linearInstallations.map(({ id: installationId }) => {
      const depthCm = { 4: 90, 5: 85, 9: 45 }[i] ?? 60;
      return { pointId, installationId, depthCm, reference: 'top_of_pipe' };
    }),
  );
  await addDepths(core, id, tops);
  for (const [index, kind, rest] of [
    [0, 'chamber', { note: 'Existing' }],
    [4, 'crossing', { owner: 'Municipality', crossingDeg: 90, depthCm: 55, note: 'Culvert' }],
    [9, 'unidentified_service', { depthCm: 70 }],
    [12, 'end_cap', {}],
  ]) {
    await savePointInstallation(core, id, { pointId: p[index].id, kind, ...rest });
  }
  const sand = ['Cable sand', 25, { holdsPipes: true }];
  const cover = ['Excavated soil', 45, { warningTape: true }];
  await job.backfill('Road crossing', p[4], p[5], [sand, cover, ['Gravel', 25], ['Asphalt', 6]]);
  for (const [material, thicknessCm, more] of [sand, cover])
    await saveLayer(core, id, { material, thicknessCm, warningTape: false, ...more });
  const records = await job.now();
  return { ...records, trench: { ...records.trench, firm } };
}

/** A 10 × 12 m house with a drain 1 m outside it, placed by tape alone. */
export async function tapedDrainJob(core, headingDeg = 90) {
  const job = await begin(core, { name: 'Drain round the house', purpose: 'drainage' });
  const { id, end } = job;
  const [a, b] = await job.house(headingDeg);
  const [near, far] = [1.414, 11.045];
  for (const [toA, toB] of [
    [near, far],
    [far, near],
  ]) {
    const ends = { first: { from: a, distanceM: toA }, second: { from: b, distanceM: toB } };
    await addTapedPoint(core, id, end, { method: 'distances', ...ends, side: 'right' });
  }
  for (const lengthM of [14, 12])
    await addTapedPoint(core, id, end, { method: 'turn', lengthM, turnDeg: -90 });
  await setRing(core, id, end.lineId, true);
  const drain = { type: 'drain', sizeMm: 110, warningTape: 'no', fallPct: 0.5, fallUnit: 'ratio' };
  await addPipes(core, id, [{ ...drain, changes: [], wholeLineId: end.lineId }]);
  const [first] = (await job.now()).points;
  return savePointInstallation(core, id, { pointId: first.id, kind: 'chamber' });
}

async function stored(core, { trench }, folder, id, bytes) {
  const filePath = `${folder}/${id}.jpg`;
  await writeFile(core.files, filePath, bytes);
  return { id, trenchId: trench.id, filePath, sizeBytes: bytes.length, crc32: 0 };
}

/** Adds a photo for each set of fields, from the example's four. An `upright` one is turned. */
export async function withPhotos(core, records, fields) {
  const names = fs.readdirSync('assets/example');
  const photos = [];
  for (const [i, { upright, ...own }] of fields.entries()) {
    const picture = sharp(`assets/example/${names[i % names.length]}`).rotate(upright ? 90 : 0);
    const file = await stored(core, records, 'photos', `photo${i}`, await picture.toBuffer());
    const pointId = records.points[i % records.points.length].id;
    photos.push({ ...file, pointId, takenAt: '2027-01-05T11:30:00Z', ...own });
  }
  return { ...records, photos };
}

/** Attaches a 60 × 45 m site map with the house in green, pinned by its corners A and B. */
export async function withSiteMap(core, records) {
  const house = '<rect x="500" y="160" width="200" height="240" fill="#00C000"/>';
  const road = '<rect y="760" width="1200" height="100" fill="#BBB"/>';
  const plot =
    '<rect x="300" y="60" width="620" height="680" fill="none" stroke="red" stroke-width="3"/>';
  const file = await stored(
    core,
    records,
    'attachments',
    'map',
    await drawnJpeg(1200, 900, road + house + plot),
  );
  const [{ id: areaId, corners }] = records.areas;
  const pins = [0, 1].map((corner) => ({
    ...corners[corner],
    x: (500 + 200 * corner) / 1200,
    y: 400 / 900,
    anchor: { areaId, corner },
  }));
  const underlay = { widthPx: 1200, heightPx: 900, pins };
  const map = {
    ...file,
    kind: 'site_map',
    title: 'Site map 57/212',
    mimeType: 'image/jpeg',
    underlay,
  };
  return { ...records, attachments: [map] };
}
