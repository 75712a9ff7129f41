import fs from 'node:fs';
import { filesContract } from '../../testing/filesContract';
import { seededJpeg } from '../../testing/seededJpeg';
import { seededTrench } from '../../testing/seededTrench';
import { App } from '../pages/App';
import { AppProcess } from './AppProcess';
import { habits } from './native/documents';
import { installNativeModules } from './native/install';
import { PhoneDriver } from './PhoneDriver';
import { until } from './until';
import { platform } from './World';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

let driver: PhoneDriver;
let app: App;
const usual = { ...habits };

beforeEach(() => void (app = new App((driver = new PhoneDriver()))));

afterEach(async () => {
  Object.assign(habits, usual);
  await driver.finish();
});

for (const [title, check] of Object.entries(filesContract)) {
  test(`Files ${title}`, () => {
    jest.resetModules();
    installNativeModules(new AppProcess(driver.world));
    return check(require('../../src/device/files').files);
  });
}

test.each(['cloud', 'device'] as const)(
  'a backup from the %s is imported with the screen awake, and leaves no copy',
  async (picksFrom) => {
    habits.picksFrom = picksFrom;
    await app.seed(seededTrench(1, { photos: [seededJpeg(1)] }));
    expect(require('expo-keep-awake').useKeepAwake).toHaveBeenCalled();
    await until(() => {
      const left = fs.readdirSync(`${driver.world.root}/app`, { recursive: true });
      expect(left.filter((path) => /picked\/|Inbox\//.test(`${path}`))).toEqual([]);
    });
  },
);

test('a share sheet that was dismissed is no backup', async () => {
  await app.seed(seededTrench(1));
  habits.dismissesSharing = true;
  await driver.tap('Export all as ZIP');
  await driver.sees(platform === 'ios' ? /was not saved or sent/ : /^Was the ZIP saved/);
  await driver.settle();
  await driver.sees('None yet');

  habits.dismissesSharing = false;
  await driver.shared(() => driver.tap('Share again'));
  if (platform === 'android') await driver.tap('Yes, it is saved');
  await driver.sees('Edited since');
  await driver.launch('/');
  await driver.sees(seededTrench(1).records.trench.name);
  await driver.settle();
  await driver.seesNo(/backup yet|since the backup/);
});
