import fs from 'node:fs';
import path from 'node:path';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { findFault } from '@/trench/integrity';
import { Cancelled } from '@/trench/Progress';
import { tables } from '@/trench/records';
import { everythingIn, exportZip, importZip, noProgress, unzipped } from '~testing/backups';
import { putFullTrench } from '~testing/putFullTrench';
import { pickedFile } from '~testing/nodeFiles';
import { putTrench } from '~testing/putTrench';
import { seededTrench } from '~testing/seededTrench';
import { setEntitled, testCore } from '~testing/testCore';
import { exportBackup } from './exportBackup';
import { hasWorkSinceBackup, lastBackupPreference } from './lastBackup';
import { savePreference } from '../preferences';
import { previewBackup } from './previewBackup';
import { readTrench } from '../readTrench';
import { deleteTrench, setStatus } from '../trenches';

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
    fc.asyncProperty(fc.array(contents, { maxLength: 3 }), pointCounts, async (all, counts) => {
      const [from, to] = [await testCore(), await testCore()];
      for (const options of all) await putFullTrench(from, options);
      for (const [i, points] of counts.entries())
        await putTrench(from, seededTrench(i, { points }));
      await importZip(to, await exportZip(from));
      expect(await everythingIn(to)).toEqual(await everythingIn(from));
    }),
    { seed: 5, numRuns: 25 },
  );
});

test('the archive holds the format’s files, and needs no subscription either way', async () => {
  const [{ core }, to] = [await coreWithTrench(), await testCore()];
  for (const lapsed of [core, to]) await setEntitled(lapsed, false);
  const file = await exportZip(core);
  const { 'manifest.json': manifest, 'data.json': data, ...files } = await unzipped(file);
  expect(Object.keys(manifest)).toEqual(['formatVersion', 'appVersion', 'exportedAt']);
  expect(Object.keys(data)).toEqual(['trenches', ...tables]);
  expect(Object.keys(files)).toEqual([data.photos[0].filePath, data.attachments[0].filePath]);
  expect(await importZip(to, file)).toEqual({ imported: 1, skipped: 0 });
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

test('a duplicate is skipped, and the preview says when the backup’s copy is newer', async () => {
  const [{ core, id }, to] = [await coreWithTrench(), await testCore()];
  const duplicatesIn = async (file) =>
    (await previewBackup(to, pickedFile(file), noProgress)).duplicates;
  await importZip(to, await exportZip(core));
  expect(await duplicatesIn(await exportZip(core))).toEqual(new Map([[id, { isNewer: false }]]));
  await setStatus(core, id, 'open');
  const [file, before] = [await exportZip(core), await everythingIn(to)];
  expect(await duplicatesIn(file)).toEqual(new Map([[id, { isNewer: true }]]));
  expect(await importZip(to, file)).toEqual({ imported: 0, skipped: 1 });
  expect(await everythingIn(to)).toEqual(before);
});

test('a copy has the same content under new ids, and outlives its original', async () => {
  const { core, id } = await coreWithTrench();
  const before = await everythingIn(core);
  await importZip(core, await exportZip(core), 'copy');
  await deleteTrench(core, id);
  const after = await everythingIn(core);
  const UUID = /[\da-f]{8}-[\da-f-]{27}/g;
  const idsIn = (state) => [...new Set(JSON.stringify(state).match(UUID))];
  const numbered = (state) => JSON.stringify(state).replace(UUID, (x) => idsIn(state).indexOf(x));
  expect(idsIn(after).filter((uuid) => idsIn(before).includes(uuid))).toEqual([]);
  expect(JSON.parse(numbered(after))).toEqual(JSON.parse(numbered(before)));
  expect(findFault(after.trenches[0])).toBeUndefined();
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
  expect(exported.troubles).toEqual([
    { trenchName: 'Åsveien 1', missing: 0, damaged: 0, [trouble]: 1 },
  ]);
  await importZip(to, path.join(core.folder, exported.path));
  const [restored, original] = [await everythingIn(to), await everythingIn(core)];
  expect(restored.files).toEqual(original.files);
  expect(restored.trenches[0].photos[0].caption).toBe('1');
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

test('the reminder follows work that is newer than the last backup', async () => {
  const core = await testCore();
  await putTrench(core, seededTrench(1, { trench: { example: true } }));
  expect(await hasWorkSinceBackup(core)).toBe(false);
  const id = await putFullTrench(core);
  expect(await hasWorkSinceBackup(core)).toBe(true);
  await savePreference(core, lastBackupPreference, core.now());
  expect(await hasWorkSinceBackup(core)).toBe(false);
  await setStatus(core, id, 'open');
  expect(await hasWorkSinceBackup(core)).toBe(true);
});
