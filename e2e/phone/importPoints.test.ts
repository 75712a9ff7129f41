import { oslo, seededTrench } from '../../testing/seededTrench';
import { App } from '../pages/App';
import { PhoneDriver } from './PhoneDriver';

test("a controller's Latin-1 file is imported, and goes out again as KOF", async () => {
  const driver = new PhoneDriver();
  await driver.moveTo(oslo);
  const id = await new App(driver).seed(seededTrench(1, { points: 2, bare: true }));
  await driver.launch(`/trench/${id}`);
  const row = ' 05 ÆØÅ1       KUM       6643124.517  597999.758   41.212';
  const file = { name: 'job.kof', bytes: Buffer.from(`${row}\r\n`, 'latin1') };
  await driver.giving(file, () => driver.tap('Import points'));
  await driver.seesControl(/^ÆØÅ1/, { role: 'checkbox' });
  await driver.tap('Import');
  await driver.sees('1 point imported');

  await driver.launch(`/trench/${id}/report`);
  const { name, bytes } = await driver.shared(() => driver.tap('Share KOF'));
  expect(name).toMatch(/\.kof$/);
  expect(Buffer.from(bytes).toString('latin1')).toContain(row);
  await driver.finish();
});
