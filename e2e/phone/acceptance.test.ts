import JSZip from 'jszip';
import { oslo, seededTrench } from '../../testing/seededTrench';
import { flows } from '../acceptance/flows';
import { photoFromCamera } from '../acceptance/givens';
import { App } from '../pages/App';
import { PhoneDriver } from './PhoneDriver';
import { until } from './until';
import { platform } from './World';

let driver: PhoneDriver;
let app: App;
const complaints = jest.spyOn(console, 'error');

beforeEach(async () => {
  driver = new PhoneDriver();
  app = new App(driver);
  await driver.moveTo(oslo);
});

afterEach(async () => {
  await driver.finish();
  expect(complaints.mock.calls.splice(0)).toEqual([]);
});

for (const [title, flow] of Object.entries(flows)) test(title, () => flow(app, driver));

test('a first launch offers the trial, and the store’s answer unlocks recording', async () => {
  const { shop } = driver.world.store;
  await driver.endSubscription();
  await driver.launch('/');
  await driver.route(/^\/subscribe$/);
  await driver.tap(/^(Subscribe|Try it free)/);
  await driver.seesControl('New trench');
  expect(shop.finished).toContain(shop.purchases[0].id);
});

test('a kill with the camera open keeps the depth, and the photo lands once or is asked for', async () => {
  const { world } = driver;
  await app.createTrench('Test');
  await app.map.addPoint('P1', oslo);
  await driver.tap('Add depth');
  await driver.type('Depth', '140');
  world.camera = 'staysOpen';
  await driver.tap('Save and take photo');
  await until(() => expect(world.camera).toBe('isOpen'));

  world.toGive = await photoFromCamera();
  await driver.launch('/');
  await driver.sees(platform === 'android' ? 'Photo saved at P1' : /P1.*again/);
  const { depths, photos } = await app.stored();
  expect([depths.length, photos.length]).toEqual([1, platform === 'android' ? 1 : 0]);
});

test('a photo with no point is asked about, and on iOS not in a modal', async () => {
  await app.createTrench('Test');
  await driver.back();
  await driver.tap('Photos');
  await driver.giving(await photoFromCamera(), () => driver.tap('Take photo'));
  await driver.sees('Where is this photo from?');
  // The picker answers before it has left, and until then iOS presents nothing else.
  expect(driver.modalCount()).toBe(platform === 'ios' ? 0 : 1);
  await driver.tap('Throw away');
  await driver.sees(/^Throw away .*\?$/);
});

if (platform === 'android') {
  test('the Back button closes a form, then the Point sheet, then the map', async () => {
    await app.createTrench('Test');
    await app.map.addPoint('P1', oslo);
    await driver.tap('Open P1');
    await driver.seesControl('Delete point');
    await driver.tap('Add depth');
    await driver.seesControl('Save');
    await driver.back();
    await driver.route(/\/map$/);
    await driver.seesControl('Delete point');
    await driver.back();
    await driver.seesControl('Open P1');
    await driver.back();
    await driver.route(/^\/trench\/[^/]+$/);
  });
}

test('every screen of the example opens, and all of it can be handed over', async () => {
  await driver.launch('/');
  await driver.tap('Open an example');
  const landmarks = {
    Map: 'Add point here',
    Installations: 'Add installation',
    Depths: 'Add depth',
    Photos: /^Photo at/,
    Backfill: 'Add layer',
    Attachments: 'Add attachment',
    Checklist: /^Water pipe/,
    'Find it again': 'Back',
    'Edit details': 'Save',
  };
  for (const [page, control] of Object.entries(landmarks)) {
    await driver.tap(page);
    await driver.route(/^\/trench\/[^/]+\/\w+$/);
    await driver.seesControl(control);
    await driver.back();
    await driver.route(/^\/trench\/[^/]+$/);
  }
  await driver.tap(/^Report/);
  const zip = await JSZip.loadAsync((await app.report.share('everything')).bytes);
  const names = Object.keys(zip.files);
  expect(names.map((name) => name.split('.').pop())).toEqual(
    expect.arrayContaining(['pdf', 'dxf', 'jpg']),
  );
});

test('launch runs no PDF, ZIP or basemap library', async () => {
  await app.seed(seededTrench(1, { trench: { name: 'Storgata 1' } }));
  const loaded = () =>
    ['pdfkit', '@zip.js', 'pako', 'pmtiles'].filter((library) =>
      Object.keys(require.cache).some((file) => file.includes(`/node_modules/${library}/`)),
    );
  await driver.launch('/');
  await driver.tap(/^Storgata 1/);
  await driver.tap(/^Report/);
  expect(loaded()).toEqual([]);
  await app.report.share('everything');
  expect(loaded()).toEqual(['pdfkit', 'pako', 'pmtiles']);
});
