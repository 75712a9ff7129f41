import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { cameraJpeg, quartersOf } from '../../testing/pictures';
import { oslo, seededTrench } from '../../testing/seededTrench';
import { photoFromCamera } from '../acceptance/givens';
import { App } from '../pages/App';
import { PhoneDriver } from './PhoneDriver';
import { until } from './until';
import { platform } from './World';

let driver: PhoneDriver;
let app: App;

beforeEach(async () => {
  driver = new PhoneDriver();
  app = new App(driver);
  await driver.moveTo(oslo);
});

afterEach(() => driver.finish());

async function open(page: string) {
  const route = `/trench/${await app.seed(seededTrench(1, { points: 3, bare: true }))}/${page}`;
  await driver.launch(route);
  return route;
}

test('a transparent drawing is attached with its lines on white', async () => {
  await open('attachments');
  const corner = await sharp(await cameraJpeg())
    .extract({ left: 0, top: 0, width: 80, height: 60 })
    .png()
    .toBuffer();
  const bytes = await sharp(corner)
    .extend({ right: 80, bottom: 60, background: '#0000' })
    .png()
    .toBuffer();
  await driver.giving({ name: 'plan.png', bytes }, () => driver.tap('Add attachment'));
  await driver.seesValue('Title', 'plan');
  const { attachments, files } = await app.stored();
  expect(await quartersOf(files[attachments[0].filePath])).toEqual([
    'red',
    ...Array(3).fill('white'),
  ]);
});

if (platform === 'ios') {
  test('a photo that waits is still found after an update has moved the app', async () => {
    const route = await open('photos');
    await driver.sees(/^Nearest point: P1/);
    const { name, bytes } = await photoFromCamera();
    await driver.giving({ name, bytes: bytes.subarray(0, 20) }, () => driver.tap('Take photo'));
    await driver.seesControl('Try again');
    const folder = path.join(driver.world.folder('Caches'), 'ImagePicker');
    fs.writeFileSync(path.join(folder, fs.readdirSync(folder)[0]!), bytes);
    const before = driver.world.folder.bind(driver.world);
    fs.renameSync(before('Caches'), before('Caches') + '2');
    driver.world.folder = (kind) => before(kind) + (kind === 'Caches' ? '2' : '');
    await driver.launch(route);
    await driver.sees('Photo saved at P1');
  });
}

if (platform === 'android') {
  async function shootAndStayInCamera() {
    const route = await open('photos');
    await driver.sees(/^Nearest point: P1/);
    await driver.tap('Next point');
    driver.world.camera = 'staysOpen';
    await driver.tap('Take photo');
    await until(() => expect(driver.world.camera).toBe('isOpen'));
    driver.world.toGive = await photoFromCamera();
    return route;
  }

  test('the photo of a camera that outlived the app is adopted, once', async () => {
    await driver.launch(await shootAndStayInCamera());
    await driver.sees('Photo saved at P2');
    expect((await app.stored()).photos).toHaveLength(1);
  });

  test('an Activity destroyed under the camera loses neither the photo nor the buttons', async () => {
    const route = await shootAndStayInCamera();
    const reloadAsked = once(driver.world, 'reloadAsked');
    await driver.remount();
    await reloadAsked;
    await driver.launch(route);
    await driver.sees('Photo saved at P2');
    await driver.sees(/^Nearest point: P1/);
    await driver.giving(await photoFromCamera(), () => driver.tap('Take photo'));
    await driver.sees('Photo saved at P1');
  });

  test('a PDF that is left at once is not closed until it has been drawn', async () => {
    await open('attachments');
    const file = { name: 'plan.pdf', bytes: Buffer.from('%PDF-1.4\n') };
    await driver.giving(file, () => driver.tap('Add attachment'));
    const [opened, closed] = ['pdfOpened', 'pdfClosed'].map((name) => once(driver.world, name));
    await driver.tap(/^Open \(PDF/);
    await driver.seesControl('Share');
    await opened;
    await driver.tap('Back');
    await driver.route(/attachment$/);
    expect(await closed).toEqual([{ isDrawing: false }]);
  });
}
