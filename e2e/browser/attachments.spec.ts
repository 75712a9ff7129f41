import { once } from 'node:events';
import PDFDocument from 'pdfkit';
import { cameraJpeg } from '../../testing/pictures';
import { seededTrench } from '../../testing/seededTrench';
import { expect, expectAccessible, test } from '../chromium/fixtures';

async function lockedPdf(userPassword) {
  const chunks = [];
  const pdf = new PDFDocument({ userPassword }).on('data', (chunk) => chunks.push(chunk));
  pdf.rect(50, 50, 200, 100).fill('red').end();
  await once(pdf, 'end');
  return Buffer.concat(chunks);
}

test('a locked PDF is added, titled, opened with its password, shared unchanged and deleted', async ({
  app,
  driver,
  page,
}) => {
  await driver.launch(`/trench/${await app.seed(seededTrench(1, { bare: true }))}/attachments`);
  const bytes = await lockedPdf('spade');
  await driver.giving({ name: 'scan 12.pdf', bytes }, () => driver.tap('Add attachment'));
  await driver.seesValue('Title', 'scan 12');
  await driver.type('Title', 'Påvisning: nord/sør');
  await driver.tap('Locating survey', 'radio');
  await expectAccessible(page);
  await driver.tap('Save');
  await driver.sees(/^Locating survey · PDF/);
  await expectAccessible(page);

  const viewerMayLoad = Promise.withResolvers();
  await page.route('**/vendor/pdf.mjs', (route) =>
    viewerMayLoad.promise.then(() => route.fallback()),
  );
  await driver.tap(/^Påvisning/);
  await driver.sees('Opening the PDF…');
  viewerMayLoad.resolve(undefined);
  await driver.type('Password', 'shovel');
  await driver.tap('Open');
  await driver.sees('That is not the password.');
  await driver.type('Password', 'spade');
  await driver.tap('Open');
  const canvas = page.getByRole('img', { name: /^Påvisning/ }).locator('canvas');
  await expect(canvas).toBeVisible();
  const drawnPx = () => canvas.evaluate(({ width }: HTMLCanvasElement) => width);
  const [shown, drawn] = [(await canvas.boundingBox()).width, await drawnPx()];
  await driver.tap('Zoom in');
  await expect.poll(drawnPx).toBeGreaterThan(drawn * 1.9);
  expect((await canvas.boundingBox()).width).toBeCloseTo(shown * 2, 0);
  expect(await driver.shared(() => driver.tap('Share'))).toEqual({
    name: 'Påvisning nord sør.pdf',
    bytes,
  });

  await driver.tap('Back');
  await driver.tap(/^Edit Påvisning/);
  await driver.tap('Delete');
  await driver.sees(/^Delete “Påvisning/);
  await driver.tap('Delete');
  await driver.sees('No attachments yet');
});

test('Cancel keeps no attachment, and a site map is pinned to a point and a spot', async ({
  app,
  driver,
  page,
}) => {
  const trench = seededTrench(1, { bare: true });
  const route = `/trench/${await app.seed(trench)}/attachments`;
  await driver.launch(route);
  const file = { name: 'site.jpg', bytes: await cameraJpeg({ width: 800, height: 400 }) };
  await driver.giving(file, () => driver.tap('Add attachment'));
  await driver.seesValue('Title', 'site');
  await driver.tap('Cancel');
  await driver.sees('No attachments yet');

  await driver.giving(file, () => driver.tap('Add attachment'));
  await driver.tap('Site map', 'radio');
  await driver.tap('Lay under the map');
  async function tapPicture(x, y) {
    const picture = driver.control('site');
    await expect(picture.locator('img')).toBeVisible();
    const { width, height } = await picture.boundingBox();
    await picture.click({ position: { x: x * width, y: y * height } });
    await driver.tap('Next');
  }
  await tapPicture(0.2, 0.75);
  await expectAccessible(page);
  await driver.tap('Choose point or corner');
  await driver.tap('P1');
  await driver.sees('Place 2 on the picture');
  await driver.launch(page.url());
  await tapPicture(0.6, 0.25);
  await driver.dragMap([40, 0]);
  await driver.tap('Use the crosshair');
  await driver.seesControl('Change place 2');
  await driver.tap('Save');
  await driver.sees('The picture lies under the map');

  const near = (x, y) => ({ x: expect.closeTo(x, 2), y: expect.closeTo(y, 1) });
  const pins = [
    { ...near(0.2, 0.75), anchor: { pointId: trench.records.points[0].id } },
    near(0.6, 0.25),
  ];
  expect((await app.stored()).attachments).toMatchObject([
    { kind: 'site_map', underlay: { widthPx: 800, heightPx: 400, pins } },
  ]);
});

test('an attachment that came damaged in a backup stays marked, and cannot be pinned', async ({
  app,
  driver,
}) => {
  const trench = seededTrench(1, { bare: true, photos: [await cameraJpeg()] });
  const asMap = { kind: 'site_map', title: 'Map', mimeType: 'image/jpeg', damaged: true };
  const attachments = trench.records.photos.map((photo) => ({ ...photo, ...asMap }));
  const id = await app.seed({ ...trench, records: { ...trench.records, photos: [], attachments } });
  await driver.launch(`/trench/${id}/attachments`);
  await driver.sees(/was damaged in the backup/);
  await driver.tap(/^Edit /);
  await driver.type('Title', 'Renamed');
  await driver.sees('The file was damaged in the backup that it came from.');
  await driver.seesNo('Lay under the map');
  await driver.tap('Save');
  await driver.sees('Renamed');
  expect((await app.stored()).attachments).toMatchObject([{ title: 'Renamed', damaged: true }]);
});
