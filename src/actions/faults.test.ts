import fs from 'node:fs';
import { beforeAll, describe, expect, test } from 'vitest';
import { isStorageFull } from '@/storage/isStorageFull';
import { COPY_CHUNK_BYTES } from '@/storage/storeFile';
import { addPhoto } from '~testing/addPhoto';
import { everythingIn, exportZip, fileOf, importZip } from '~testing/backups';
import { putFullTrench } from '~testing/putFullTrench';
import { pickedFile } from '~testing/nodeFiles';
import { seededJpeg } from '~testing/seededJpeg';
import { copyOfApp, ENOSPC, testCore, watchedApp } from '~testing/testCore';
import { readTrench } from './readTrench';
import { deleteRecord } from './records';
import { sweep } from './sweep';
import { deleteTrench } from './trenches';
import { editTrench } from './writePath';

let installed, before, trenchId, pointId, archive;

beforeAll(async () => {
  const [core, other] = [await testCore(), await testCore()];
  await putFullTrench(core);
  trenchId = await putFullTrench(core);
  pointId = (await readTrench(core, trenchId)).photos[0].pointId;
  [installed, before] = [core.folder, await everythingIn(core)];
  await importZip(other, await exportZip(core, trenchId));
  await putFullTrench(other);
  archive = await exportZip(other);
  await core.files.remove('outbox');
});

/** The disk is full from that write on, for `writes` of them. */
function fullAtWrite(index, writes = 1) {
  let count = 0;
  return watchedApp(installed, () => {
    if (count++ >= index && count <= index + writes) throw ENOSPC;
  });
}

async function afterRestart(folder) {
  const core = await testCore(folder);
  await sweep(core);
  return everythingIn(core);
}

describe.each(
  Object.entries({
    'adding a photo': (core) =>
      addPhoto(core, trenchId, pointId, pickedFile(fileOf(seededJpeg(3, 32, 24)))),
    'deleting a point': (core) => deleteRecord(core, trenchId, 'points', pointId),
    'deleting a trench': (core) => deleteTrench(core, trenchId),
    importing: (core) => importZip(core, archive, 'copy'),
  }),
)('%s', (name, action) => {
  const stops = [];
  let after;

  beforeAll(async () => {
    const core = await watchedApp(installed, (folder) => stops.push(copyOfApp(folder)));
    await action(core);
    after = await afterRestart(core.folder);
    expect(after).not.toEqual(before);
    // An edit with no file of its own is one statement.
    if (name === 'deleting a point') expect(stops).toHaveLength(1);
    else expect(stops.length).toBeGreaterThan(3);
  });

  test('is all or nothing when the app stops at any write', async () => {
    for (const folder of stops) expect([before, after]).toContainEqual(await afterRestart(folder));
  });

  test('is all or nothing when any write finds the storage full, and says which', async () => {
    for (let failing = 0; failing < stops.length; failing++) {
      const core = await fullAtWrite(failing);
      const error = await action(core).then(() => undefined, Object);
      if (error) {
        expect(isStorageFull(error)).toBe(true);
        expect(await everythingIn(core)).toEqual(before);
        expect(before.trenches).toContainEqual(await readTrench(core, trenchId));
      }
      expect(await afterRestart(core.folder)).toEqual(error ? before : after);
    }
  });

  test('loses no record when the disk fills at any write and the app is then killed', async () => {
    for (let failing = 0; failing < stops.length; failing++) {
      const core = await fullAtWrite(failing, Infinity);
      const error = await action(core).then(() => undefined, Object);
      expect(await afterRestart(copyOfApp(core.folder))).toEqual(error ? before : after);
    }
  });
});

test('a database that really is full refuses an import, and takes it once there is room', async () => {
  const core = await testCore(copyOfApp(installed));
  const other = await testCore();
  for (let i = 0; i < 10; i++) await putFullTrench(other);
  const file = await exportZip(other);
  await core.database((sql) => sql.exec('PRAGMA max_page_count = 1'));
  expect(isStorageFull(await importZip(core, file).catch(Object))).toBe(true);
  expect(await everythingIn(core)).toEqual(before);
  await core.database((sql) => sql.exec('PRAGMA max_page_count = 10000'));
  expect(await importZip(core, file)).toMatchObject({ imported: 10, skipped: 0 });
});

test('an edit that fills the database halfway through is taken back whole', async () => {
  const core = await testCore(copyOfApp(installed));
  const save = () =>
    editTrench(core, trenchId, {
      apply: (records) => ({
        ...records,
        points: records.points.map((point) => ({ ...point, accuracyM: 9 })),
        depths: records.depths.map((depth) => ({ ...depth, note: 'x'.repeat(2000) })),
        areas: records.areas.map((area) => ({
          ...area,
          corners: Array(900).fill(area.corners).flat(),
        })),
      }),
      name: () => ({ en: 'edit', nb: 'endring' }),
    });
  await core.database((sql) => sql.exec('PRAGMA max_page_count = 1'));
  expect(isStorageFull(await save().catch(Object))).toBe(true);
  expect(await afterRestart(core.folder)).toEqual(before);
  await core.database((sql) => sql.exec('PRAGMA max_page_count = 10000'));
  const saved = await save();
  expect(await readTrench(await testCore(core.folder), trenchId)).toEqual(saved);
});

test('an export that finds the storage full at any write says so, and leaves no file', async () => {
  let failing = 0;
  for (; ; failing++) {
    const core = await fullAtWrite(failing);
    // Large enough for the archive to take several writes.
    const { filePath } = before.trenches.find(({ trench }) => trench.id === trenchId).photos[0];
    fs.truncateSync(`${core.folder}/${filePath}`, 3 * COPY_CHUNK_BYTES);
    const error = await exportZip(core, trenchId).then(() => undefined, Object);
    if (!error) break;
    expect(isStorageFull(error)).toBe(true);
    expect(await core.files.list('outbox/backup')).toEqual([]);
  }
  expect(failing).toBeGreaterThan(5);
});
