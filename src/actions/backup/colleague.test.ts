import fs from 'node:fs';
import { describe, expect, test } from 'vitest';
import { stretchExtent, stretchesOf } from '@/trench/backfill';
import { distanceM, planeAt } from '@/trench/geometry';
import { exportZip, noProgress } from '~testing/backups';
import { sharedTrench, type Device } from '~testing/colleagues';
import { job } from '~testing/job';
import { pickedFile } from '~testing/nodeFiles';
import { oslo } from '~testing/seededTrench';
import { setEntitled } from '~testing/testCore';
import { saveDepth, saveLayer } from '../contents';
import { firmPreference } from '../firm';
import { savePreference } from '../preferences';
import { saveTies, setRing } from '../points';
import { readTrench } from '../readTrench';
import { addHouse, saveReadings } from '../readings';
import { editCorner } from '../areas';
import { deleteRecord } from '../records';
import { setStatus } from '../trenches';
import { undo } from '../undo';
import { deleteJoined, joinTrenches } from './joinTrenches';
import { previewBackup } from './previewBackup';

const at = (eastM, northM = 0) => planeAt(oslo).toPosition({ eastM, northM });
const sand = { material: 'Sand', thicknessCm: 10, warningTape: false };
const depthAt = (j: Device, name, fields = {}) =>
  saveDepth(j.core, j.id, {
    pointId: j.idOf(name),
    depthCm: 90,
    reference: 'top_of_pipe',
    ...fields,
  });

async function preview(to: Device, from: Device) {
  const picked = pickedFile(await exportZip(from.core));
  return (await previewBackup(to.core, picked, noProgress)).duplicates.get(to.id);
}

describe('Add what is new', () => {
  test('adds twelve points beside the backfill recorded here, needs no subscription and credits both', async () => {
    const [a, b] = await sharedTrench(3, (j) => j.pipe());
    await savePreference(b.core, firmPreference, { name: 'Graving AS', recordedBy: 'B' });
    await savePreference(a.core, firmPreference, { name: 'Rør AS' });
    for (let i = 0; i < 12; i++) await b.add();
    await b.photo('P9');
    await saveLayer(a.core, a.id, sand);
    await setStatus(a.core, a.id, 'closed');
    await setEntitled(a.core, false);
    expect(await preview(a, b)).toMatchObject({
      hasNew: true,
      added: [
        { what: 'points', count: 12 },
        { what: 'photos', count: 1 },
      ],
      differing: [],
    });
    await a.addFrom(b);
    const { trench, backfillLayers, photos } = a.records();
    expect([a.paths(), a.routes()]).toEqual([b.paths(), b.paths()]);
    expect([backfillLayers.length, trench.status]).toEqual([1, 'closed']);
    expect(fs.readFileSync(`${a.core.folder}/${photos[0].filePath}`)).toEqual(Buffer.of(1, 2, 3));
    expect(trench.alsoRecordedBy).toEqual([
      { name: 'Graving AS', recordedBy: 'B' },
      { name: 'Rør AS' },
    ]);
    expect(await a.afterRestart()).toEqual(a.records());
    expect((await preview(a, b)).hasNew).toBe(false);
  });

  test('brings back no tie or change that was corrected or deleted here', async () => {
    const [a, b] = await sharedTrench(3, async (j) => {
      await saveTies(j.core, j.id, j.idOf('P2'), [{ from: 'SW corner', distanceM: 4 }]);
      await j.pipe('P1', 'P3', { changes: [{ pointId: j.idOf('P2'), note: 'To PP' }] });
    });
    await saveTies(a.core, a.id, a.idOf('P2'), [{ from: 'SE corner', distanceM: 4 }]);
    await a.pipe('P1', 'P3', { id: a.records().linearInstallations[0].id, changes: [] });
    await b.add();
    await a.addFrom(b);
    expect(a.paths()).toEqual(['P1 P2 P3 P4']);
    expect(a.records().points[1].ties).toEqual([{ from: 'SE corner', distanceM: 4 }]);
    expect(a.records().linearInstallations).toMatchObject([{ changes: [] }]);
  });

  test('says so when both have recorded layers for one stretch', async () => {
    const [a, b] = await sharedTrench(3, (j) => saveLayer(j.core, j.id, sand));
    await saveLayer(b.core, b.id, sand);
    expect((await preview(a, b)).stacked).toBe(false);
    await saveLayer(a.core, a.id, sand);
    expect((await preview(a, b)).stacked).toBe(true);
  });

  test('makes a branch where both went on, with free names and the pipe that their depths name', async () => {
    const [a, b] = await sharedTrench(3, (j) => j.pipe());
    await a.add();
    for (let i = 0; i < 3; i++) await b.add();
    await depthAt(b, 'P5', { installationId: b.records().linearInstallations[0].id });
    await b.pipe(undefined, undefined, { type: 'sewer' });
    expect(await preview(a, b)).toMatchObject({
      renamed: [{ from: 'P4', to: 'P7' }],
      branched: [{ from: 'P3', last: 'P6' }],
    });
    await a.addFrom(b);
    expect(a.paths()).toEqual(['P1 P2 P3 P4', 'P3 P7 P5 P6']);
    expect(a.routes()).toEqual(['P1 P2 P3 P4', 'P3 P7 P5 P6', 'P1 P2 P3 P7 P5 P6']);
    expect(a.records().depths[0].installationId).toBe(a.records().linearInstallations[1].id);

    await b.addFrom(a);
    expect(b.paths()).toEqual(['P1 P2 P3 P4 P5 P6', 'P3 P8']);
    expect(b.routes()).toEqual(['P1 P2 P3 P4 P5 P6', 'P1 P2 P3 P4 P5 P6', 'P3 P8']);
    await b.add();
    await a.addFrom(b);
    expect(a.paths()).toEqual(['P1 P2 P3 P4', 'P3 P7 P5 P6 P9']);
    expect(await preview(a, b)).toMatchObject({ hasNew: false, differing: [] });
  });

  test('puts inserted and prepended points in their places, and branches off a ring', async () => {
    const [a, b] = await sharedTrench(3);
    await b.add({ at: 'after', pointId: b.idOf('P1') });
    await b.add({ at: 'start', lineId: b.mainId });
    await a.addFrom(b);
    expect(a.paths()).toEqual(['P5 P1 P4 P2 P3']);
    await setRing(a.core, a.id, a.mainId, true);
    await b.add();
    await a.addFrom(b);
    expect(a.paths()).toEqual(['P5 P1 P4 P2 P3 P5', 'P3 P6']);
  });

  test('brings back nothing deleted here, keeps their branch from it, and says what stays out', async () => {
    const [a, b] = await sharedTrench(3, (j) => depthAt(j, 'P1'));
    await deleteRecord(a.core, a.id, 'depths', a.records().depths[0].id);
    await deleteRecord(a.core, a.id, 'points', a.idOf('P2'));
    await deleteRecord(b.core, b.id, 'points', b.idOf('P3'));
    await b.branch('P2', 2);
    await b.photo('P2');
    expect((await preview(a, b)).leftOut).toEqual([{ what: 'photos', count: 1 }]);
    await a.addFrom(b);
    expect(a.paths()).toEqual(['P1 P3', expect.stringMatching(/^P[13] P4 P5$/)]);
    expect([a.records().depths, await a.core.files.list('photos')]).toEqual([[], []]);
  });

  test('keeps this device’s state of what differs, lists it, and adds their ties', async () => {
    const [a, b] = await sharedTrench(2, (j) => depthAt(j, 'P1'));
    const [depth] = a.records().depths;
    await saveDepth(a.core, a.id, { ...depth, depthCm: 100 });
    await saveDepth(b.core, b.id, { ...depth, depthCm: 110 });
    await saveTies(a.core, a.id, a.idOf('P2'), [{ from: 'Gate', distanceM: 1 }]);
    await saveTies(b.core, b.id, b.idOf('P2'), [{ from: 'Lamp', distanceM: 2 }]);
    expect((await preview(a, b)).differing).toMatchObject([{ row: { depthCm: 110 } }]);
    await a.addFrom(b);
    expect(a.records().depths[0].depthCm).toBe(100);
    expect(a.records().points[1].ties.map(({ from }) => from)).toEqual(['Gate', 'Lamp']);
  });

  test('holds their reading to the corner that they meant, and fits the plan to it', async () => {
    const corners = [at(0, 5), at(8, 5), at(8, 12), at(0, 12)];
    const [a, b] = await sharedTrench(2, (j) =>
      addHouse(j.core, j.id, { label: 'House', corners }),
    );
    const areaId = a.records().areas[0].id;
    await editCorner(a.core, a.id, { areaId, corner: 0, kind: 'addAfter', to: at(4, 4) });
    const reading = {
      kind: 'distance',
      from: { areaId, corner: 1 },
      to: { pointId: b.idOf('P2') },
    };
    await saveReadings(b.core, b.id, { put: [{ ...reading, distanceM: 6 }] });
    await a.addFrom(b);
    const { readings, points, areas } = a.records();
    expect(readings.at(-1).from).toEqual({ areaId, corner: 2 });
    expect(distanceM(points[1], areas[0].corners[2])).toBeCloseTo(6, 1);
  });

  test('lays their layers on top of ours', async () => {
    const [a, b] = await sharedTrench(2, (j) => saveLayer(j.core, j.id, sand));
    await saveLayer(a.core, a.id, { ...sand, material: 'Ours' });
    for (const material of ['Soil', 'Turf']) await saveLayer(b.core, b.id, { ...sand, material });
    await a.addFrom(b);
    const layers = a.records().backfillLayers.map(({ order, material }) => `${order} ${material}`);
    expect(layers).toEqual(['1 Sand', '2 Ours', '3 Soil', '4 Turf']);
  });

  test('is not taken back by an Undo', async () => {
    const [a, b] = await sharedTrench(2);
    await saveLayer(a.core, a.id, sand);
    await b.add();
    await a.addFrom(b);
    await depthAt(a, 'P3');
    for (let i = 0; i < 3; i++) await undo(a.core, a.id);
    expect(a.paths()).toEqual(['P1 P2 P3']);
    expect(a.records().deletions).toHaveLength(1);
  });
});

describe('joining two trenches', () => {
  async function halves(...theirPlaces) {
    const a = await job({ points: 3 });
    const b = await job({ core: a.core });
    for (const place of theirPlaces) await b.add(undefined, place);
    await a.pipe();
    await b.pipe();
    const join = (pointId?) =>
      joinTrenches(a.core, { trenchId: a.id, otherId: b.id, pointId }, noProgress);
    return { a, b, join };
  }

  test.each([
    ['goes on from the end', [at(6), at(8)], ['P1 P2 P3 P4 P5'], 'P4 P5'],
    ['is turned round to do so', [at(8), at(6)], ['P1 P2 P3 P5 P4'], 'P4 P5'],
    ['comes before the start', [at(-2), at(-4)], ['P5 P4 P1 P2 P3'], 'P4 P5'],
    ['branches off the middle', [at(2, 1), at(2, 5)], ['P1 P2 P3', 'P2 P4 P5'], 'P4 P5'],
  ])('the other line %s, and each pipe keeps its length', async (_, places, paths, route) => {
    const { a, join } = await halves(...places);
    await join();
    expect([a.paths(), a.routes()]).toEqual([paths, ['P1 P2 P3', route]]);
  });

  test('a ring stays a ring, at the point chosen', async () => {
    const { a, b, join } = await halves(at(6), at(9), at(9, 3));
    await setRing(b.core, b.id, b.mainId, true);
    await join(a.idOf('P2'));
    expect(a.paths()).toEqual(['P1 P2 P3', 'P2 P4', 'P4 P5 P6 P4']);
    expect(a.routes()[1]).toBe('P4 P5 P6 P4');
  });

  test.each([
    ['other backfill becomes a stretch', 20, ['P4–P5', 'P1–P4']],
    ['like backfill is kept once', 10, ['P1–P5']],
  ])('%s, also when they are joined again', async (_, thicknessCm, extents) => {
    const { a, b, join } = await halves(at(6), at(8));
    await saveLayer(a.core, a.id, sand);
    await saveLayer(b.core, b.id, { ...sand, thicknessCm });
    await join();
    expect((await join()).added).toEqual([]);
    expect(stretchesOf(a.records()).map(stretchExtent)).toEqual(extents);
    expect(a.records().backfillLayers).toHaveLength(extents.length);
  });

  test('can be undone and done again, until the other trench is deleted', async () => {
    const { a, b, join } = await halves(at(6), at(8));
    await b.photo('P2');
    await join();
    await undo(a.core, a.id);
    expect([a.paths(), b.paths()]).toEqual([['P1 P2 P3'], ['P1 P2']]);
    await join();
    await deleteJoined(a.core, a.id, b.id);
    await undo(a.core, a.id);
    expect([a.paths(), await readTrench(a.core, b.id)]).toEqual([['P1 P2 P3 P4 P5'], undefined]);
    const [{ filePath }] = a.records().photos;
    expect(await a.core.files.list('photos')).toEqual([filePath]);
    expect(fs.readFileSync(`${a.core.folder}/${filePath}`)).toEqual(Buffer.of(1, 2, 3));
  });
});
