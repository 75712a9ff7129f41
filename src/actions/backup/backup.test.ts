import fs from 'node:fs';
import path from 'node:path';
import * as fc from 'fast-check';
import countBy from 'lodash/countBy';
import { expect, test } from 'vitest';
import { checkChanges } from '@/trench/integrity';
import { Cancelled } from '@/trench/Progress';
import { kinds, tables } from '@/trench/records';
import { anchorSchema, trenchSchema } from '@/trench/schema';
import { everythingIn, exportZip, importZip, noProgress, unzipped } from '~testing/backups';
import { putFullTrench } from '~testing/putFullTrench';
import { pickedFile } from '~testing/nodeFiles';
import { putTrench } from '~testing/putTrench';
import { seededTrench } from '~testing/seededTrench';
import { setEntitled, testCore } from '~testing/testCore';
import { exportBackup } from './exportBackup';
import { hasWorkSinceBackup, noteBackupSaved } from './lastBackup';
import { importBackup } from './importBackup';
import { saveLayer } from '../contents';
import { readPreference } from '../preferences';
import { recoveriesPreference } from '../recovery';
import { previewBackup } from './previewBackup';
import { readTrench } from '../readTrench';
import { deleteTrench, saveDetails, setStatus } from '../trenches';

async function coreWithTrench(options?) {
  const core = await testCore();
  const id = await putFullTrench(core, options);
  const photoFile = path.join(core.folder, (await readTrench(core, id)).photos[0].filePath);
  return { core, id, photoFile };
}

test('export then import gives identical records and file bytes', async () => {
  const awkward = fc.constantFrom(...'"\\{}[],:\n\0\ufeff\ud800', 'null', '😀');
  const unit = fc.oneof(awkward, fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }));
  const contents = fc.record({
    text: fc.string({ unit, maxLength: 15 }),
    number: fc.double({ min: -90, max: 90, noNaN: true }),
    photo: fc.uint8Array({ maxLength: 300 }),
    plan: fc.uint8Array({ maxLength: 300 }),
  });
  const pointCounts = fc.array(fc.constantFrom(0, 1, 40, 500, 501), { maxLength: 2 });
  await fc.assert(
    fc.asyncProperty(
      fc.array(contents, { minLength: 1, maxLength: 3 }),
      pointCounts,
      async (all, counts) => {
        const [from, to] = [await testCore(), await testCore()];
        for (const options of all) await putFullTrench(from, options);
        for (const [i, points] of counts.entries())
          await putTrench(from, seededTrench(i, { points }));
        await importZip(to, await exportZip(from));
        expect(await everythingIn(to)).toEqual(await everythingIn(from));
      },
    ),
    { seed: 5, numRuns: 25 },
  );
});

test('the archive holds the format’s files, and needs no subscription either way', async () => {
  const [{ core }, to] = [await coreWithTrench(), await testCore()];
  for (const lapsed of [core, to]) await setEntitled(lapsed, false);
  const file = await exportZip(core);
  const { 'manifest.json': manifest, 'data.json': data, ...files } = await unzipped(file);
  expect(Object.keys(manifest)).toEqual(['formatVersion', 'appVersion', 'exportedAt']);
  expect(manifest.formatVersion).toBe(2);
  expect(Object.keys(data)).toEqual(['trenches', ...tables]);
  expect(Object.keys(files)).toEqual([data.photos[0].filePath, data.attachments[0].filePath]);
  expect(await importZip(to, file)).toMatchObject({ imported: 1, skipped: 0 });
  expect(to.state.getState().revision).toBe(1);
});

test('one trench is exported without the others, and replaces the last export', async () => {
  const [{ core, id }, to] = [await coreWithTrench(), await testCore()];
  const alone = await everythingIn(core);
  await putFullTrench(core);
  await exportZip(core);
  await importZip(to, await exportZip(core, id));
  expect(await everythingIn(to)).toEqual(alone);
  expect(await core.files.list('outbox/backup')).toHaveLength(1);
});

test('the trench that round trips are made with uses every field of every kind', async () => {
  function unused(schema, values, at) {
    const { type, innerType, element, options, shape } = schema.def;
    if (innerType) return unused(innerType, values, at);
    if (type === 'array') return unused(element, values.flat(), at);
    if (type === 'union') {
      const fitting = (option) => values.filter((value) => option.safeParse(value).success);
      // An anchor is of one form or the other, and either will do.
      const isAnchor = schema === anchorSchema;
      return isAnchor ? [] : options.flatMap((option) => unused(option, fitting(option), at));
    }
    return Object.entries(shape ?? {}).flatMap(([field, inner]) => {
      const given = values.map((value) => value[field]).filter((value) => value !== undefined);
      return given.length > 0 ? unused(inner, given, `${at}.${field}`) : `${at}.${field}`;
    });
  }
  const { core, id } = await coreWithTrench();
  const records = await readTrench(core, id);
  expect(checkChanges(records)).toBeUndefined();
  expect([
    ...unused(trenchSchema, [records.trench], 'trench'),
    ...tables.flatMap((table) => unused(kinds[table].schema, records[table], table)),
  ]).toEqual([]);
});

test('each trench has its own choice', async () => {
  const [core, to] = [await testCore(), await testCore()];
  const ids = [await putFullTrench(core), await putFullTrench(core), await putFullTrench(core)];
  await importZip(to, await exportZip(core));
  for (const id of ids)
    await saveLayer(core, id, { material: 'Sand', thicknessCm: 5, warningTape: false });
  const { backup } = await previewBackup(to, pickedFile(await exportZip(core)), noProgress);
  const choose = (id) => ['skip', 'add', 'copy'][ids.indexOf(id)];
  expect(await importBackup(to, backup, choose, noProgress)).toMatchObject({
    ...{ imported: 1, skipped: 1, merged: [{}] },
  });
  const { trenches } = await everythingIn(to);
  expect(trenches.map((records) => records.backfillLayers.length)).toEqual([2, 3, 2, 3]);
});

test('a copy has the same content under new ids, and outlives its original', async () => {
  const { core, id } = await coreWithTrench();
  const before = await everythingIn(core);
  await importZip(core, await exportZip(core), 'copy');
  await deleteTrench(core, id);
  const after = await everythingIn(core);
  const [original, copy] = [before.trenches[0], after.trenches[0]];
  expect(copy.trench.copiedAt > original.trench.copiedAt).toBe(true);
  Object.assign(original, { deletions: [] }).trench.copiedAt = copy.trench.copiedAt;
  const UUID = /[\da-f]{8}-[\da-f-]{27}/g;
  const idsIn = (state) => [...new Set(JSON.stringify(state).match(UUID))];
  const numbered = (state) => JSON.stringify(state).replace(UUID, (x) => idsIn(state).indexOf(x));
  expect(idsIn(after).filter((uuid) => idsIn(before).includes(uuid))).toEqual([]);
  expect(JSON.parse(numbered(after))).toEqual(JSON.parse(numbered(before)));
  expect(checkChanges(after.trenches[0])).toBeUndefined();
});

test('two imports of one backup at once add it once', async () => {
  const [{ core }, to] = [await coreWithTrench(), await testCore()];
  const file = await exportZip(core);
  await Promise.all([importZip(to, file), importZip(to, file)]);
  const [after, original] = [await everythingIn(to), await everythingIn(core)];
  expect(after.trenches).toHaveLength(1);
  expect(Object.values(after.files)).toEqual(Object.values(original.files));
});

test.each([
  ['missing', (file) => fs.rmSync(file)],
  ['damaged', (file) => fs.truncateSync(file, 700)],
  ['damaged', (file) => fs.writeFileSync(file, fs.readFileSync(file).fill(0, 650))],
])('a %s photo is reported, and the backup still restores', async (trouble, spoil) => {
  const [{ core, photoFile }, to] = [await coreWithTrench({ text: '1' }), await testCore()];
  spoil(photoFile);
  const exported = await exportBackup(core, noProgress);
  const named = [{ trenchName: 'Åsveien 1', table: 'photos', label: 'P2', fault: trouble }];
  expect(exported.troubles).toMatchObject(named);
  expect((await importZip(to, path.join(core.folder, exported.path))).troubles).toMatchObject(
    named,
  );
  const [restored, original] = [await everythingIn(to), await everythingIn(core)];
  expect(restored.files).toEqual(original.files);
  expect(restored.trenches[0].photos[0].caption).toBe('1');
});

test.each([
  ['missing', (file) => fs.rmSync(file)],
  ['changed', (file) => fs.writeFileSync(file, fs.readFileSync(file).fill(0, 650))],
])('a photo that is %s here comes back from an earlier backup', async (_, spoil) => {
  const { core, id, photoFile } = await coreWithTrench();
  const [file, bytes] = [await exportZip(core), fs.readFileSync(photoFile)];
  spoil(photoFile);
  await importZip(core, file, 'add');
  const { photos } = await readTrench(core, id);
  expect(photos.map(({ filePath }) => fs.readFileSync(path.join(core.folder, filePath)))).toEqual([
    bytes,
  ]);
  expect((await exportBackup(core, noProgress)).troubles).toEqual([]);
});

test('one changed byte among ten trenches costs one depth, which is named', async () => {
  const core = await testCore();
  for (let i = 0; i < 10; i++) await putFullTrench(core, { text: `${i}` });
  await core.database((sql) =>
    sql.exec(`UPDATE records SET body = replace(body, ':180', ':190')
      WHERE place = (SELECT max(place) FROM records WHERE kind = 'depths')`),
  );
  const to = await testCore();
  expect(await importZip(to, await exportZip(core))).toMatchObject({ imported: 10 });
  const depths = (await everythingIn(to)).trenches.flatMap((records) => records.depths);
  expect(countBy(depths, 'depthCm')).toEqual({ 0: 10, 180: 9 });
  expect(JSON.stringify(readPreference(core, recoveriesPreference))).toContain('Åsveien 9');
});

test('cancelling at any moment leaves nothing behind', async () => {
  const [{ core }, to] = [await coreWithTrench(), await testCore()];
  async function cancelAtEachStep(work, check) {
    for (let allowed = 0; ; allowed++) {
      let left = allowed;
      const progress = async () => (left-- > 0 ? undefined : Promise.reject(new Cancelled()));
      const error = await work(progress).then(() => undefined, Object);
      if (!error) return allowed;
      expect(error).toBeInstanceOf(Cancelled);
      await check();
    }
  }
  const exportSteps = await cancelAtEachStep(
    (progress) => exportBackup(core, progress),
    async () => expect(await core.files.list('outbox/backup')).toEqual([]),
  );
  const file = await exportZip(core);
  const importSteps = await cancelAtEachStep(
    (progress) => importZip(to, file, 'skip', progress),
    async () => expect(await everythingIn(to)).toEqual({ trenches: [], files: {} }),
  );
  expect(Math.min(exportSteps, importSteps)).toBeGreaterThan(10);
});

test('too little space is refused before any file is copied', async () => {
  const { core } = await coreWithTrench({ plan: new Uint8Array(3e6) });
  const [file, before] = [await exportZip(core), await everythingIn(core)];
  core.files.freeBytes = async () => 1.5e6;
  await expect(importZip(core, file, 'copy')).rejects.toThrow(/^Storage full.*2 MB more/);
  await expect(exportZip(core)).rejects.toThrow(/^Storage full/);
  expect(await everythingIn(core)).toEqual(before);
});

test('the reminder follows what the trenches hold, whatever the clock says', async () => {
  let now = '2027-06-01T00:00:00.000Z';
  const core = await testCore(undefined, { now: () => now });
  const backUp = async () => noteBackupSaved(core, await exportBackup(core, noProgress));
  async function expectReminderAfter(work) {
    expect(await hasWorkSinceBackup(core)).toBe(false);
    await work();
    expect(await hasWorkSinceBackup(core)).toBe(true);
    await exportZip(core);
    expect(await hasWorkSinceBackup(core)).toBe(true);
    await backUp();
  }
  const id = await putTrench(core, seededTrench(1, { trench: { example: true } }));
  await expectReminderAfter(() => saveDetails(core, id, { name: 'Mine', purpose: 'other' }));
  await expectReminderAfter(async () =>
    importZip(core, await exportZip((await coreWithTrench()).core)),
  );
  now = '2020-01-01T00:00:00.000Z';
  await expectReminderAfter(() => setStatus(core, id, 'closed'));
  expect(await hasWorkSinceBackup(core)).toBe(false);
});

test('a phone with no work of its own makes no file under a real backup’s name', async () => {
  const core = await testCore();
  await expect(exportZip(core)).rejects.toThrow('no trenches to back up');
  await putTrench(core, seededTrench(1, { trench: { example: true, name: 'Example' } }));
  expect(path.basename(await exportZip(core))).toMatch(/^Example /);
  await putFullTrench(core);
  expect(path.basename(await exportZip(core))).toMatch(/^Trench Recording /);
});
