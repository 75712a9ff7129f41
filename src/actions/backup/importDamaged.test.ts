import fs from 'node:fs';
import * as fc from 'fast-check';
import get from 'lodash/get';
import range from 'lodash/range';
import set from 'lodash/set';
import { beforeAll, describe, expect, test } from 'vitest';
import { Refusal } from '@/i18n/Refusal';
import { checkChanges } from '@/trench/integrity';
import { recordCount } from '@/trench/soundPart';
import {
  everythingIn,
  exportZip,
  fileOf,
  importZip,
  noProgress,
  unzipped,
  zipOf,
} from '~testing/backups';
import { pickedFile } from '~testing/nodeFiles';
import { putFullTrench } from '~testing/putFullTrench';
import { testCore } from '~testing/testCore';
import { exportBackup } from './exportBackup';
import { previewBackup } from './previewBackup';

let entries, data, original, bytes;

beforeAll(async () => {
  const core = await testCore();
  for (const text of ['1', '2']) await putFullTrench(core, { text });
  const file = await exportZip(core);
  [entries, original, bytes] = [
    await unzipped(file),
    await everythingIn(core),
    fs.readFileSync(file),
  ];
  data = entries['data.json'];
});

async function imported(file) {
  const core = await testCore();
  const { backup, troubles, close } = await previewBackup(core, pickedFile(file), noProgress);
  await close();
  const outcome = await importZip(core, file);
  return { core, flaws: backup.flaws, previewed: troubles, outcome, ...(await everythingIn(core)) };
}

const inData = (at, value) =>
  zipOf({ ...entries, 'data.json': set(structuredClone(data), at, value) });

test.each([
  ['a depth of 2500', 'depths[1].depthCm', 2500, 1, /depths\[1\]\.depthCm.*without 1 record/],
  ['a long note', 'trenches[0].note', 'x'.repeat(2001), 0, /trenches\[0\]\.note/],
  ['a depth at no point', 'depths[0].pointId', 'x', 1, /depths\.pointId.*without 1 record/],
  ['a record twice', 'depths[1].id', () => data.depths[0].id, 1, /depths\.id/],
  ['a name twice', 'points[1].name', 'P1', 0, /points\.name/],
  ['a branch from itself', 'lines[1].parentPointId', () => data.points[2].id, 0, /parentPointId/],
  ['a branch with no line', 'lines[1].kind', 'x', 0, /lines\[1\]\.kind/],
  ['an outline of two corners', 'areas[0].corners.length', 2, 3, /areas\[0\]\.corners/],
])('%s costs only what cannot stand, and is named', async (_, at, value, lost, words) => {
  const { trenches, flaws } = await imported(await inData(at, value?.call ? value() : value));
  expect(flaws).toHaveLength(1);
  expect(flaws[0].en).toMatch(/^“Åsveien 1”/);
  expect(flaws[0].en).toMatch(words);
  expect(checkChanges(trenches[0])).toBeUndefined();
  expect(recordCount(original.trenches[0]) - recordCount(trenches[0])).toBe(lost);
  expect(trenches[1]).toEqual(original.trenches[1]);
});

test.each([
  [
    'a trench with no purpose',
    () => inData('trenches[0].purpose', 1),
    /“Åsveien 1” cannot be imported/,
  ],
  [
    'records with no trench',
    () => inData('trenches', [data.trenches[1]]),
    /records whose trench is missing/,
  ],
])('%s does not keep the other trench out', async (_, make, words) => {
  const { trenches, flaws } = await imported(await make());
  expect(trenches).toEqual([original.trenches[1]]);
  expect(flaws.map(({ en }) => en).join()).toMatch(words);
});

test('a record that is no JSON is left out alone', async () => {
  const text = JSON.stringify(data).replace('"depthCm":180', '"depthCm":1x0');
  const { trenches, flaws } = await imported(await zipOf({ ...entries, 'data.json': text }));
  expect(trenches.map(({ depths }) => depths.length)).toEqual([1, 2]);
  expect(flaws[0].en).toMatch(/“Åsveien 1” is damaged at depths\[1\]/);
});

describe('a backup that was zipped again with a photo emptied and a PDF cut', () => {
  const named = [
    { trenchName: 'Åsveien 1', table: 'photos', label: 'P2', fault: 'damaged' },
    { trenchName: 'Åsveien 2', table: 'attachments', label: '2', fault: 'damaged' },
  ];
  const spoilt = (options?) => {
    const [photo, pdf] = [data.photos[0].filePath, data.attachments[1].filePath];
    return zipOf({ ...entries, [photo]: '', [pdf]: entries[pdf].subarray(0, 9) }, options);
  };

  test.each(['STORE', 'DEFLATE'])('names them, and they stay marked (%s)', async (compression) => {
    const { core, previewed, outcome, trenches } = await imported(await spoilt({ compression }));
    expect([previewed, outcome.troubles]).toMatchObject([named, named]);
    const expected = structuredClone(original.trenches);
    expected[0].photos[0].damaged = expected[1].attachments[0].damaged = true;
    expect(trenches).toEqual(expected);
    expect((await exportBackup(core, noProgress)).troubles).toMatchObject(named);
    expect((await imported(await exportZip(core))).trenches).toEqual(expected);
  });

  test('is mended by adding a whole copy', async () => {
    const { core } = await imported(await spoilt());
    await importZip(core, fileOf(bytes), 'add');
    expect((await exportBackup(core, noProgress)).troubles).toEqual([]);
    const { files } = await everythingIn(core);
    expect(Object.values(files).sort()).toEqual(Object.values(original.files).sort());
  });
});

test.each([
  ['is absent', () => zipOf({ ...entries, [data.photos[0].filePath]: undefined })],
  ['lies outside the archive', () => inData('photos[0].filePath', '../trenches.db')],
])('a photo that %s is named as missing, and keeps its record', async (_, make) => {
  const { previewed, outcome, trenches, files } = await imported(await make());
  expect([previewed, outcome.troubles]).toMatchObject([
    [{ fault: 'missing' }],
    [{ fault: 'missing' }],
  ]);
  expect(trenches[0].photos[0].filePath).toMatch(/^photos\/[\w-]+\.\w+$/);
  expect(Object.keys(files)).toHaveLength(3);
});

describe('fuzzed', () => {
  /** Work is counted in the chances that the screen gets to draw, and memory in bytes read. */
  async function expectSoundOrRefused(file) {
    const core = await testCore();
    let steps = 0;
    const result = await importZip(core, file, 'skip', async () => {
      if (++steps > 5000) throw new Error('It goes on for too long');
    }).catch(Object);
    if (result instanceof Error && !(result instanceof Refusal)) throw result;
    const { trenches, files } = await everythingIn(core);
    for (const records of trenches) expect(checkChanges(records)).toBeUndefined();
    expect(Object.values(files).join().length).toBeLessThan(bytes.length);
    if (result instanceof Refusal) expect([trenches, files]).toEqual([[], {}]);
    else await importZip(core, fileOf(bytes), 'add');
  }
  const leaves = (value, at = []) =>
    typeof value === 'object' && value
      ? [at, ...Object.keys(value).flatMap((key) => leaves(value[key], [...at, key]))]
      : [at];

  test('records with values swapped, dropped or absurd import soundly or are refused', () => {
    const places = leaves(data).slice(1);
    const ids = places.filter((at) => /(^i|I)d$/.test(at.at(-1)));
    const absurd = fc.constantFrom(null, -1, 1e308, '', 'main', 'constructor', '__proto__', [], {});
    const idOfAnother = fc.constantFrom(...ids).map((at) => get(data, at));
    const change = fc.oneof(
      fc.tuple(fc.constantFrom(...places), absurd),
      fc.tuple(fc.constantFrom(...ids), fc.oneof(idOfAnother, absurd)),
    );
    return fc.assert(
      fc.asyncProperty(
        fc.array(change, { maxLength: 12 }),
        fc.constantFrom(1, 2),
        async (changes, formatVersion) => {
          const changed = structuredClone(data);
          for (const [at, value] of changes) set(changed, at, structuredClone(value));
          const manifest = { ...entries['manifest.json'], formatVersion };
          await expectSoundOrRefused(
            await zipOf({ ...entries, 'manifest.json': manifest, 'data.json': changed }),
          );
        },
      ),
      { seed: Number(process.env.SEED ?? 1), numRuns: Number(process.env.RUNS ?? 120) },
    );
  });

  test('thousands of branches that hang on each other in a circle are joined up', async () => {
    const [{ id: trenchId }, count] = [data.trenches[0], 5000];
    const lines = range(count).map((i) => ({
      ...{ id: `l${i}`, trenchId, kind: 'branch', parentPointId: `p${(i + 1) % count}` },
    }));
    const points = range(count).map((i) => ({ ...data.points[1], id: `p${i}`, lineId: `l${i}` }));
    const changed = {
      ...data,
      lines: [...data.lines, ...lines],
      points: [...data.points, ...points],
    };
    const { trenches, flaws } = await imported(await zipOf({ ...entries, 'data.json': changed }));
    expect([trenches[0].points.length, checkChanges(trenches[0])]).toEqual([count + 3, undefined]);
    expect(flaws).toHaveLength(1);
  });

  test('a photo that inflates far past its size is stopped there', async () => {
    const { filePath, sizeBytes } = data.photos[0];
    const swollen = { ...entries, [filePath]: new Uint8Array(2e7) };
    const zip = fs.readFileSync(await zipOf(swollen, { compression: 'DEFLATE' }));
    zip.writeUInt32LE(sizeBytes, zip.lastIndexOf(filePath) - 22);
    const { outcome, files } = await imported(fileOf(zip));
    expect(outcome.troubles).toMatchObject([{ filePath, fault: 'damaged' }]);
    expect(Buffer.byteLength(files[filePath], 'base64')).toBeLessThanOrEqual(sizeBytes);
  });

  test('archives with bytes changed import soundly or are refused', async () => {
    const deflated = fs.readFileSync(await zipOf(entries, { compression: 'DEFLATE' }));
    const changes = fc.array(fc.tuple(fc.nat(), fc.boolean(), fc.constantFrom(0, 1, 127, 255)));
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(bytes, deflated), changes, (zip, all) => {
        const changed = Buffer.from(zip);
        for (const [at, isInDirectory, byte] of all) {
          changed[zip.length - 1 - (at % (isInDirectory ? 600 : zip.length))] = byte;
        }
        return expectSoundOrRefused(fileOf(changed));
      }),
      { seed: Number(process.env.SEED ?? 1), numRuns: Number(process.env.RUNS ?? 120) },
    );
  });
});
