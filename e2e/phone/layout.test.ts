import fs from 'node:fs';
import path from 'node:path';
import { tables, type TrenchRecords } from '@/trench/records';
import { withSiteMap } from '../../testing/pinnedSiteMap';
import { oslo } from '../../testing/seededTrench';
import { App } from '../pages/App';
import { smallestDisplays } from './layout/Display';
import { layoutFaults } from './layout/faults';
import { PhoneDriver } from './PhoneDriver';
import { platform } from './World';

const displays = Object.entries(smallestDisplays[platform]).flatMap(([way, display]) =>
  [1, 2].map((fontScale) => ({ title: `${way} ${fontScale * 100}%`, ...display, fontScale })),
);

/** Every file under app/ is a screen, so a new one is laid out without being named here. */
const routes = fs
  .readdirSync(path.join(__dirname, '../../app'), { recursive: true, encoding: 'utf8' })
  .filter((file) => /(^|\/)[^_/]+\.tsx$/.test(file))
  .map((file) => `/${file}`.replace(/\/?index\.tsx$|\.tsx$/, '') || '/');

/** A page about one record gets the first of the table that is named like it, or named here. */
const tableOfPage = {
  installation: 'linearInstallations',
  layer: 'backfillLayers',
  stretch: 'backfillStretches',
  marks: 'photos',
  pin: 'attachments',
  view: 'attachments',
};

/** The map's sheets and tasks have no route, and are reached by these taps. */
const tapsOnMap: (string | RegExp)[][] = [
  [],
  [/^Open P/],
  [/^Open P/, 'Measure'],
  ['Measure by tape'],
  ['Measure by tape', /^House/],
  ['Measure by tape', /^From a wall/],
  ['Measure by tape', /^Two distances/],
  ['Measure by tape', /^Distance and turn/],
  ['Draw area'],
  ['Draw area', 'Existing'],
  ['Start branch'],
  [/^Next point/],
  [/^Next point/, 'Type coordinates'],
  ['Background map'],
];

const complaints = jest.spyOn(console, 'error');
let driver: PhoneDriver;
let records: TrenchRecords;

beforeAll(async () => {
  driver = new PhoneDriver();
  await driver.moveTo(oslo);
  await driver.launch('/');
  await driver.tap('Open an example');
  await driver.route(/^\/trench\//);
  const app = new App(driver);
  const { trenches, files, ...rows } = await app.stored();
  const example = {
    records: { ...rows, trench: trenches[0]! },
    files: new Map(Object.entries(files)),
  };
  const site = await withSiteMap(example, rows.points[0]!, 80);
  await driver.wipe();
  await app.seed(site);
  records = site.records;
});

afterEach(() => expect(complaints.mock.calls.splice(0)).toEqual([]));
afterAll(() => driver.finish());

async function faultsOnEveryDisplay(screen: string): Promise<string[]> {
  const faults: string[] = [];
  for (const display of displays) {
    await driver.hold(display);
    const found = await layoutFaults(driver);
    faults.push(...found.map((fault) => `${screen}, ${display.title}: ${fault}`));
  }
  return faults;
}

function addressOf(route: string): string {
  const page = route.split('/').pop()!;
  const table = tableOfPage[page] ?? tables.find((name) => name === `${page}s`);
  const record = table && records[table][0]?.id;
  return route.replace('[id]', records.trench.id) + (record ? `?record=${record}` : '');
}

test('the map’s sheets and tasks fit the smallest phone', async () => {
  const faults: string[] = [];
  await driver.launch(addressOf('/trench/[id]/map'));
  for (const taps of tapsOnMap) {
    await driver.seesControl('Measure by tape');
    for (const name of taps) await driver.tap(name);
    faults.push(...(await faultsOnEveryDisplay(taps.join(' > '))));
    const wayOut = /^(Close|Cancel)$/;
    while (driver.app!.screen.queryAllByRole('button', { name: wayOut }).length > 0) {
      await driver.tap(wayOut);
      await driver.settle();
    }
  }
  expect(faults).toEqual([]);
});

// Android's is the narrower phone, and Bokmål has the longer words.
const language = platform === 'android' ? 'Norwegian' : 'English';

test(`every screen fits the smallest phone, in ${language}`, async () => {
  await driver.launch('/settings');
  await driver.tap(language, 'radio');
  const faults: string[] = [];
  for (const route of routes) {
    driver.app!.router.push(addressOf(route));
    await driver.settle();
    faults.push(...(await faultsOnEveryDisplay(route)));
    driver.app!.router.back();
    await driver.settle();
  }
  expect(faults).toEqual([]);
});
