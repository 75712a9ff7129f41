import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { cameraJpeg, metadataOf, quartersOf, UPRIGHT } from '../../testing/pictures';
import { oslo, seededTrench } from '../../testing/seededTrench';
import { expect, expectAccessible, test } from '../chromium/fixtures';

const REAL_PHOTOS = '../shared/files/photos';

/** Picks all the files in one go, with no declared type. */
async function chooseAll(page, files: Record<string, Buffer>) {
  const opened = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  const list = Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType: '' }));
  await (await opened).setFiles(list);
}

async function openGallery(app, driver, shape = {}) {
  const trench = seededTrench(1, { points: 3, bare: true, ...shape });
  const route = `/trench/${await app.seed(trench)}/photos`;
  await driver.moveTo(oslo);
  await driver.launch(route);
  return { route, points: trench.records.points };
}

async function storedPhotos(app) {
  const { photos, files } = await app.stored();
  return photos.map((photo) => ({ ...photo, bytes: Buffer.from(files[photo.filePath]) }));
}

const sizeOf = (bytes) =>
  sharp(bytes)
    .metadata()
    .then(({ width, height }) => [width, height]);

test('pictures go to the nearest point upright, clean, white behind, and no larger than 2560 px', async ({
  app,
  driver,
  page,
}) => {
  await openGallery(app, driver);
  await driver.sees('Nearest point: P1, 0 m away.');
  const clear = { width: 40, height: 30, channels: 4, background: '#0000' } as const;
  await chooseAll(page, {
    'large.jpg': await cameraJpeg({ width: 2000, height: 3000, orientation: 6 }),
    'small.jpg': await cameraJpeg({ orientation: 3 }),
    'clear.png': await sharp({ create: clear }).png().toBuffer(),
    'scan.jpg': await sharp(await cameraJpeg())
      .tiff()
      .toBuffer(),
  });
  await driver.sees(/“scan.jpg” is in the TIFF format/);
  await driver.tap('Close');
  await driver.seesControl(/^Photo at P1/);
  await expectAccessible(page);

  const stored = (await storedPhotos(app)).map(({ bytes }) => bytes);
  expect(await Promise.all(stored.map(sizeOf))).toEqual([
    [1707, 2560],
    [160, 120],
    [40, 30],
  ]);
  expect(await Promise.all(stored.map(quartersOf))).toEqual([
    UPRIGHT,
    UPRIGHT,
    Array(4).fill('white'),
  ]);
  expect(await Promise.all(stored.map(metadataOf))).toEqual([[], [], []]);
});

test('real photos are stored upright, and exiftool finds nothing in them', async ({
  app,
  driver,
  page,
}) => {
  test.skip(!fs.existsSync(REAL_PHOTOS), `Needs ${REAL_PHOTOS}`);
  const files = Object.fromEntries(
    fs
      .readdirSync(REAL_PHOTOS)
      .map((name) => [name, fs.readFileSync(path.join(REAL_PHOTOS, name))]),
  );
  await openGallery(app, driver);
  await driver.sees(/^Nearest point: P1/);
  await chooseAll(page, files);
  await driver.sees(/is in the HEIC format/);

  const names = Object.keys(files).filter((name) => !name.endsWith('.heic'));
  const photos = await storedPhotos(app);
  expect(photos).toHaveLength(names.length);
  const coarse = (bytes) =>
    sharp(bytes)
      .autoOrient()
      .flatten({ background: 'white' })
      .resize(16, 16, { fit: 'fill' })
      .greyscale()
      .raw()
      .toBuffer();
  for (const [i, name] of names.entries()) {
    const { bytes } = photos[i];
    const [tags] = JSON.parse(
      String(execFileSync('exiftool', ['-j', '-G', '-a', '-u', '-'], { input: bytes })),
    );
    const structure = /^(SourceFile|(ExifTool|File|JFIF|Composite):(?!Warning|Comment))/;
    expect(
      Object.keys(tags).filter((tag) => !structure.test(tag)),
      name,
    ).toEqual([]);
    expect(bytes.indexOf(Buffer.from([0xff, 0xd9])), name).toBe(bytes.length - 2);

    const { width, height } = (await sharp(files[name]).metadata()).autoOrient;
    const scale = Math.min(1, 2560 / Math.max(width, height));
    expect(await sizeOf(bytes), name).toEqual([width, height].map((px) => Math.round(px * scale)));
    const [ours, theirs] = [await coarse(bytes), await coarse(files[name])];
    const apart =
      ours.reduce((sum, level, at) => sum + Math.abs(level - theirs[at]), 0) / ours.length;
    expect(apart, name).toBeLessThan(8);
  }
  const takenAt = (name) => photos[names.indexOf(name)].takenAt;
  expect(takenAt('ultrahdr-pixel6pro.jpg')).toBe('2023-10-06T17:26:23.000Z');
  expect(takenAt('gps-iphone5-upside-down.jpg')).toBe('2012-09-29T14:11:25.000Z');
  expect(takenAt('dated-in-xmp.jpg')).toBe('2026-05-14T11:30:00.000Z');
  expect(photos[names.indexOf('undated.jpg')].undated).toBe(true);
  expect(takenAt('xmp-iptc-gps.jpg')).toBe('2022-01-10T19:15:44.000Z');
});

test('a photo far from every point waits through a restart, and gets a new point', async ({
  app,
  driver,
  page,
}) => {
  const { route } = await openGallery(app, driver);
  await driver.moveTo({ ...oslo, lat: oslo.lat + 0.001 });
  await driver.sees(/^Nearest point: P\d, 1\d\d m away/);
  await driver.giving({ name: 'a.jpg', bytes: await cameraJpeg() }, () => driver.tap('Take photo'));
  await driver.sees('Where is this photo from?');
  await driver.tap('Close');
  await driver.sees('Photo not saved yet');

  await driver.launch(route);
  await driver.seesControl('Save at a new point here');
  await expectAccessible(page);
  await driver.doubleTap('Save at a new point here');
  await driver.sees('Photo saved at P4');
  const data = await app.stored();
  expect(data.points).toHaveLength(4);
  expect(data.photos).toMatchObject([{ pointId: data.points[3].id }]);
});

test('a restart with the camera open says where to take the photo again', async ({
  app,
  driver,
  page,
}) => {
  const { route, points } = await openGallery(app, driver);
  await driver.launch(`${route}?point=${points[1].id}`);
  await Promise.all([page.waitForEvent('filechooser'), driver.tap('Take photo')]);
  await driver.launch(route);
  await driver.sees('The app was closed before the photo at P2 was saved. Take it again.');
});

test('a photo is captioned, moved to another point and deleted', async ({ app, driver, page }) => {
  await openGallery(app, driver, { photos: [await cameraJpeg()] });
  await driver.tap(/^Photo at P1/);
  await driver.tap('Enlarge photo');
  await driver.tap('Zoom in');
  await expectAccessible(page);
  await driver.tap('Back');
  await driver.type('Caption', 'Stop valve');
  await driver.tap('Next point');
  await expectAccessible(page);
  await driver.tap('Save');
  await driver.tap('Photo at P2, Stop valve');
  await driver.tap('Delete');
  await driver.sees('Delete the photo at P2?');
  await driver.tap('Delete');
  await driver.sees('No photos yet');
});

test('the chosen point outlasts a cancelled camera, and one tap gives the stage', async ({
  app,
  driver,
  page,
}) => {
  const { points } = await openGallery(app, driver);
  await driver.sees(/^Nearest point: P1/);
  await driver.tap(/^Next photo goes to/);
  await driver.tap(/^P3/);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), driver.tap('Take photo')]);
  await chooser.element().dispatchEvent('cancel');
  await driver.giving({ name: 'a.jpg', bytes: await cameraJpeg() }, () => driver.tap('Take photo'));
  await driver.tap('Covered', 'radio');
  await driver.seesControl(/^Photo at P3, Covered/);
  await driver.seesControl('Next photo goes to: P1');
  expect((await app.stored()).photos).toMatchObject([{ pointId: points[2].id, stage: 'covered' }]);
});

test('library photos go to different points in one pass, on site and at the office', async ({
  app,
  driver,
  page,
}) => {
  const { points } = await openGallery(app, driver);
  const jpeg = await cameraJpeg();
  const three = { 'a.jpg': jpeg, 'b.jpg': jpeg, 'c.jpg': jpeg };
  const stepOn = (photo) =>
    page
      .getByRole('group', { name: `Photo ${photo}` })
      .getByRole('button', { name: 'Next point' })
      .click();
  await driver.sees(/^Nearest point: P1/);
  await chooseAll(page, three);
  await driver.tap('Choose a point for each');
  await stepOn(2);
  await driver.tap('Save');
  await driver.seesControl(/^Photo at P2, Added/);

  await driver.moveTo({ ...oslo, lat: oslo.lat + 0.01 });
  await driver.sees(/^Nearest point: P\d, \d{4} m/);
  await chooseAll(page, three);
  await stepOn(2);
  await stepOn(3);
  await expectAccessible(page);
  await driver.tap('Save');
  await driver.sees('3 photos saved at P1, P2, P3');
  const { photos } = await app.stored();
  expect(photos.map(({ pointId }) => pointId)).toEqual([0, 1, 1, 0, 1, 2].map((i) => points[i].id));
});

test('an undated photo gets a time, an arrow and a ring, and its file stays as it was', async ({
  app,
  driver,
  page,
}) => {
  const { route } = await openGallery(app, driver);
  await driver.sees(/^Nearest point: P1/);
  await chooseAll(page, { 'chat.jpg': await cameraJpeg() });
  await driver.seesControl(/^Photo at P1, Added/);
  const [before] = await storedPhotos(app);
  await driver.launch(route);
  await driver.tap(/^Photo at P1/);
  await driver.type('Taken', '14.05.2207 13:30');
  await driver.tap('Save');
  await driver.sees(/14 May 2207 has not come yet/);
  await driver.type('Taken', '14. mai 2026 13:30');

  await driver.tap('Draw arrow or ring');
  const board = page.getByRole('img', { name: 'Photo to draw on' });
  await expect(board.locator('img')).toBeVisible();
  const { width, height } = await board.boundingBox();
  const at = (x, y) => ({ x: x * width, y: y * height });
  await board.dragTo(board, { sourcePosition: at(0.1, 0.9), targetPosition: at(0.5, 0.5) });
  await driver.tap('Ring');
  await board.click({ position: at(0.3, 0.3) });
  await driver.tap('Remove last');
  await board.click({ position: at(0.75, 0.25) });
  await expectAccessible(page);
  await driver.tap('Save');
  await driver.route(/photo$/);
  await driver.tap('Save');
  const tile = driver.control('Photo at P1, 14 May 2026 13:30');
  await expect(tile.locator('svg path')).toHaveCount(2);

  const [after] = await storedPhotos(app);
  const near = (x, y) => ({ x: expect.closeTo(x, 2), y: expect.closeTo(y, 2) });
  expect(after.marks).toMatchObject([
    { kind: 'arrow', from: near(0.1, 0.9), to: near(0.5, 0.5) },
    { kind: 'ring', from: near(0.75, 0.25) },
  ]);
  expect([after.takenAt, after.undated]).toEqual(['2026-05-14T11:30:00.000Z', undefined]);
  expect(after.bytes.equals(before.bytes)).toBe(true);
});

test('a photo that came damaged in a backup stays marked', async ({ app, driver }) => {
  const trench = seededTrench(1, { points: 3, bare: true, photos: [await cameraJpeg()] });
  const photos = trench.records.photos.map((photo) => ({ ...photo, damaged: true }));
  const id = await app.seed({ ...trench, records: { ...trench.records, photos } });
  await driver.launch(`/trench/${id}/photos`);
  await driver.sees('P1 · Damaged');
  await driver.tap(/^Photo at P1, Damaged/);
  await driver.sees('The file was damaged in the backup that it came from.');
});
