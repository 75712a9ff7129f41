import { expect, test } from 'vitest';
import { copyPath } from '@/storage/picture/copyPath';
import { writeFile } from '@/storage/storeFile';
import { everythingIn } from '~testing/backups';
import { putFullTrench } from '~testing/putFullTrench';
import { testCore } from '~testing/testCore';
import { readTrench } from './readTrench';
import { deleteRecord } from './records';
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

test('removes orphans, their copies and old exports, and keeps what records hold', async () => {
  const { core, photo, stored } = await restartedWith(({ filePath }) => [
    ...['photos/orphan.jpg', 'attachments/orphan.pdf', 'outbox/a.pdf', 'outbox/backup/a.zip'],
    ...[filePath, 'photos/orphan.jpg'].map((path) => copyPath(path, 'thumbnail')),
  ]);
  await sweep(core);
  expect(await everythingIn(core)).toEqual(stored);
  expect(await core.files.list('outbox')).toEqual([]);
  expect(await core.files.list('cache')).toEqual([copyPath(photo.filePath, 'thumbnail')]);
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
