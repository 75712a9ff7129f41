import { expect, test } from 'vitest';
import { copyPath } from '@/storage/picture/copyPath';
import { writeFile } from '@/storage/storeFile';
import { everythingIn } from '~testing/backups';
import { putFullTrench } from '~testing/putFullTrench';
import { testCore } from '~testing/testCore';
import { readTrench } from './readTrench';
import { deleteRecord } from './records';
import { announceFiles } from './releaseFiles';
import { sweep } from './sweep';
import { undo } from './undo';

const bytes = new Uint8Array(3);

async function restartedWith(leftOver = () => []) {
  const earlier = await testCore();
  const id = await putFullTrench(earlier);
  const [stored, [photo]] = [await everythingIn(earlier), (await readTrench(earlier, id)).photos];
  for (const path of leftOver(photo)) await writeFile(earlier.files, path, bytes);
  return { core: await testCore(earlier.folder), id, photo, stored };
}

test('removes old exports and needless copies, and offers the files that no record names', async () => {
  const strays = ['photos/stray.jpg', 'attachments/stray.pdf'];
  const { core, photo, stored } = await restartedWith(({ filePath }) => [
    ...[...strays, 'outbox/a.pdf', 'outbox/backup/a.zip'],
    ...[filePath, 'photos/gone.jpg'].map((path) => copyPath(path, 'thumbnail')),
  ]);
  await sweep(core);
  expect(Object.keys((await everythingIn(core)).files).sort()).toEqual(
    [...Object.keys(stored.files), ...strays].sort(),
  );
  expect(core.state.getState().strayPaths).toEqual(strays);
  expect(await core.files.list('outbox')).toEqual([]);
  expect(await core.files.list('cache')).toEqual([copyPath(photo.filePath, 'thumbnail')]);
});

test('removes the file of a deleted record, and one whose record never came', async () => {
  const { core, id, photo } = await restartedWith();
  await deleteRecord(core, id, 'photos', photo.id);
  await announceFiles(core, ['photos/unborn.jpg']);
  await writeFile(core.files, 'photos/unborn.jpg', bytes);
  const restarted = await testCore(core.folder);
  await sweep(restarted);
  expect(await restarted.files.list('photos')).toEqual([]);
  expect(restarted.state.getState().strayPaths).toEqual([]);
});

test('keeps a deleted photo that Undo can bring back', async () => {
  const { core, id, photo, stored } = await restartedWith();
  await deleteRecord(core, id, 'photos', photo.id);
  await sweep(core);
  await undo(core, id);
  expect((await everythingIn(core)).files).toEqual(stored.files);
});

test('keeps a file that has no row yet, and an export that is being shared', async () => {
  const { core } = await restartedWith();
  const paths = ['photos/new.jpg', 'outbox/backup/new.zip'];
  for (const path of paths) await writeFile(core.files, path, bytes);
  await sweep(core);
  for (const path of paths) expect(await core.files.open(path)).toBeDefined();
});
