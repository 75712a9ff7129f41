import { oslo } from '../../testing/seededTrench';
import { flows } from '../acceptance/flows';
import { App } from '../pages/App';
import { PhoneDriver } from './PhoneDriver';

let driver: PhoneDriver;

beforeEach(async () => {
  driver = new PhoneDriver();
  await driver.moveTo(oslo);
});

afterEach(() => driver.finish());

for (const [title, flow] of Object.entries(flows)) test(title, () => flow(new App(driver), driver));

test('a first launch offers the trial, and the store’s answer unlocks recording', async () => {
  const { shop } = driver.world.store;
  await driver.endSubscription();
  await driver.launch('/');
  await driver.route(/^\/subscribe$/);
  await driver.tap(/^(Subscribe|Try it free)/);
  await driver.seesControl('New trench');
  expect(shop.finished).toContain(shop.purchases[0].id);
});
