import { expect, test } from 'vitest';
import { toGrid } from '@/exchange/coordinates/projection';
import { noPicks } from '@/exchange/points/placing';
import { matchedByName, previewImport, remarksOn } from '@/exchange/points/preview';
import { ownZoneOf } from '@/exchange/utmZone';
import { sourceOf } from '@/storage/storeFile';
import { distanceM } from '@/trench/geometry';
import { layoutOf } from '@/trench/layout';
import { everyExport } from '~testing/everyExport';
import { fullTrench } from '~testing/fullTrench';
import { job } from '~testing/job';
import { placedFile, pointList } from '~testing/pointFiles';
import { oslo } from '~testing/seededTrench';
import { setEntitled } from '~testing/testCore';
import { importPoints, openPointFile } from './pointFiles';
import { saveReadings } from './readings';
import { undo } from './undo';

const csv = (...rows) =>
  [
    'Name;North UTM32;East;Height;Code;Accuracy',
    ...rows.map(
      ([name, north, east]) => `${name};${6643119 + north};${597980 + east};41,2;KUM;0,02`,
    ),
  ].join('\n');
const kofRows = (...rows) =>
  rows
    .map(([name, north, east]) => ` 05 ${name} ${6643119 + north}.000 ${597980 + east}.000`)
    .join('\n');

test('points go on from the line with their facts, under names of their own, in one undo step', async () => {
  const trench = await job({ points: 2 });
  const file = await placedFile(
    csv(['A', 0, 10], ['P1', 0, 12], ['', 0, 14], ['A', 0, 16], ['P9', 0, 18]),
  );
  const before = trench.records();
  const preview = previewImport(before, file.groups, 'survey.txt', noPicks);
  expect(remarksOn(preview, file, 'en').join()).toContain('P1 → P1-2, A → A-2');
  expect(trench.records()).toBe(before);

  await importPoints(trench.core, trench.id, preview.runs);
  expect(trench.paths()).toEqual(['P1 P2 A P1-2 P10 A-2 P9']);
  expect((await trench.afterRestart()).points[2]).toMatchObject({
    source: 'survey',
    heightM: 41.2,
    code: 'KUM',
    accuracyM: 0.02,
    importedFrom: 'survey.txt',
  });
  await undo(trench.core, trench.id);
  expect(trench.records().points).toEqual(before.points);
});

test('a row can be left out, or be the position of a point, which keeps its photo and pulls what is taped from it', async () => {
  const trench = await job({ points: 2 });
  await trench.photo('P1');
  const [from, to] = ['P1', 'P2'].map((name) => ({ pointId: trench.idOf(name) }));
  await saveReadings(trench.core, trench.id, {
    put: [{ kind: 'distance', from, to, distanceM: 2 }],
  });
  const { rows, runs } = await placedFile(csv(['1', 9, 0], ['2', 0, 30], ['3', 0, 40]));
  const picks = {
    ...noPicks,
    leftOut: new Set([rows[1]]),
    sameAs: new Map([[rows[0], from.pointId]]),
  };
  const { points, photos } = await importPoints(trench.core, trench.id, runs(picks));
  expect(trench.paths()).toEqual(['P1 P2 3']);
  expect(points[0]).toMatchObject({ id: photos[0].pointId, source: 'survey', heightM: 41.2 });
  expect(distanceM(points[0], rows[0])).toBeLessThan(0.005);
  expect(distanceM(points[0], points[1])).toBeCloseTo(2, 1);
});

test.each([
  ['Oslo', oslo],
  ['Kirkenes', { lat: 69.7271, lon: 30.045 }],
  ['Nairobi', { lat: -1.29, lon: 36.82 }],
  ['Kampala', { lat: 0.35, lon: 32.58 }],
])(
  "the app's own KOF from %s comes back to the millimetre, and says what was not surveyed",
  async (_, origin) => {
    const sent = fullTrench(origin);
    sent.lines[1].ring = true;
    sent.points[0].name = 'Stoppekran ÆØÅ';
    const file = await placedFile(Buffer.from((await everyExport(sent)).kof, 'latin1'));
    const trench = await job();
    const back = await importPoints(trench.core, trench.id, file.runs());
    expect(trench.paths()).toEqual(['P1 P2 Stoppekran P1', 'P2 P4']);
    const { grid } = ownZoneOf(sent);
    const placesOf = (records) =>
      [...layoutOf(records).points, ...records.areas.flatMap(({ corners }) => corners)].map(
        (place) => [
          toGrid(grid, place),
          place.source ?? 'crosshair',
          place.heightM,
          place.code,
          place.accuracyM || undefined,
        ],
      );
    expect(placesOf(back)).toEqual(placesOf(sent));
    expect(back.areas.map(({ kind, label }) => `${kind} ${label}`)).toEqual([
      'outline Bryggerhus ÆØÅ',
      'existing Kerb',
    ]);
  },
);

test('a file that comes back with the same names can give every point its position at once', async () => {
  const trench = await job({ points: 3 });
  const { groups, runs } = await placedFile(csv(['P1', 1, 0], ['P3', 1, 4], ['P3', 9, 9]));
  const sameAs = matchedByName(trench.records(), groups, noPicks);
  const { points } = await importPoints(trench.core, trench.id, runs({ ...noPicks, sameAs }));
  expect(points.map(({ name, source }) => `${name} ${source}`)).toEqual([
    'P1 survey',
    'P2 gps',
    'P3 survey',
    'P3-2 survey',
  ]);
});

test('a point that comes back unsurveyed keeps its position as found', async () => {
  const trench = await job({ points: 2 });
  const [from, to] = ['P1', 'P2'].map((name) => ({ pointId: trench.idOf(name) }));
  const sent = await saveReadings(trench.core, trench.id, {
    put: [{ kind: 'distance', from, to, distanceM: 7.5 }],
  }).then(trench.records);
  const { groups, runs } = await placedFile((await everyExport(sent)).kof);
  const sameAs = matchedByName(sent, groups, noPicks);
  const { points } = await importPoints(trench.core, trench.id, runs({ ...noPicks, sameAs }));
  expect(sent.points.some(({ found }) => found)).toBe(true);
  expect(points).toEqual(sent.points);
});

test("a KOF's comments keep the user's text readable, and never as orders to the reader", async () => {
  const sent = fullTrench();
  Object.assign(sent.points[0], { accuracyM: undefined, code: 'Long code 12' });
  sent.depths[2].note = '[source=gps]';
  sent.trench.name = '⌀160 Kárášjohka ŋ';
  const { kof } = await everyExport(sent);
  for (const text of [
    'Ø160 Kárásjohka n',
    'P3: Code: Long code 12',
    '-15 o/oo',
    'Case number: 27/1',
  ])
    expect(kof).toContain(text);
  const { rows } = await placedFile(Buffer.from(kof, 'latin1'));
  expect(rows.find(({ name }) => name === 'P3').source).toBe('survey');
});

test('a polygon that crosses itself comes in as a line, a repeated corner once, and the preview says so', async () => {
  const bowTie = kofRows(['a', 0, 0], ['b', 5, 5], ['c', 0, 5], ['d', 5, 0]);
  const square = kofRows(['a', 0, 0], ['b', 0, 5], ['b', 0, 5], ['c', 5, 5], ['a', 0, 0]);
  const file = await placedFile(
    [' 09_91', bowTie, ' 09_96', ' 09_91', square, ' 09_96'].join('\n'),
    oslo,
  );
  const preview = previewImport((await job()).records(), file.groups, 'a.kof', noPicks);
  expect(preview.after.areas.map(({ kind, corners }) => [kind, corners.length])).toEqual([
    ['existing', 5],
    ['outline', 3],
  ]);
  expect(remarksOn(preview, file, 'en')).toEqual([
    expect.stringMatching(/^1 polygon crosses/),
    expect.stringMatching(/^1 corner repeats/),
  ]);
});

test('the preview names a row that lies far from the trench, or from the rows before it', async () => {
  const { records } = await job({ points: 1 });
  const farOf = async (...rows) =>
    previewImport(records(), (await placedFile(csv(...rows))).groups, 'a.csv', noPicks).far?.row
      .name;
  expect(await farOf(['A', 0, 900], ['B', 0, 1800], ['C', 0, 5])).toBeUndefined();
  expect(await farOf(['A', 0, 5], ['B', 0, -538_000], ['C', 0, 9])).toBe('B');
  expect(await farOf(['A', 0, 2000])).toBe('A');
});

test('nothing changes without a subscription, past the limit of points, or for a huge file', async () => {
  const trench = await job({ points: 1 });
  const before = trench.records();
  const many = await placedFile(pointList('kof', 10_000));
  await expect(importPoints(trench.core, trench.id, many.runs())).rejects.toThrow(/10,?000 points/);
  await setEntitled(trench.core, false);
  await expect(
    importPoints(trench.core, trench.id, (await placedFile(csv(['A', 0, 5]))).runs()),
  ).rejects.toThrow(/subscri/i);
  expect(trench.records()).toBe(before);
  const huge = { name: 'a.kof', open: async () => ({ ...sourceOf(new Uint8Array()), size: 2e9 }) };
  await expect(openPointFile(huge, async () => undefined)).rejects.toThrow('larger than 10 MB');
});
