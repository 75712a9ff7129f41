import assert from 'node:assert/strict';
import { readArchive, writeArchive } from '../../testing/backupArchive';
import { seededJpeg } from '../../testing/seededJpeg';
import { berlin, seededTrench } from '../../testing/seededTrench';
import type { Flow } from './Flow';
import { photoFromCamera, spot } from './givens';

export const zipRoundTrip: Flow = async (app, driver) => {
  await app.seed(seededTrench(1, { origin: berlin, photos: [seededJpeg(1), seededJpeg(2)] }));
  await app.createTrench('Åsveien 7');
  await app.map.addPoint('P1', spot(0, 0));
  await app.map.takePhoto(await photoFromCamera());
  await app.backup.open();
  const { bytes } = await app.backup.exportAll();
  const before = await readArchive(bytes);
  assert.deepEqual(
    [before.trenches.length, before.points.length, before.photos.length],
    [2, 11, 3],
  );

  await driver.wipe();
  await driver.launch('/');
  await driver.sees('No trenches yet');
  await driver.tap('Backup');
  await app.backup.import(bytes, 2);
  assert.deepEqual(await app.stored(), before);
};

export const badImport: Flow = async (app, driver) => {
  await app.seed(seededTrench(1, { photos: [seededJpeg(1)] }));
  const before = await app.stored();
  await app.backup.open();
  await app.backup.pick(await writeArchive([seededTrench(2)], 99));
  await driver.sees('Backup made by a newer version.');
  assert.deepEqual(await app.stored(), before);
};
