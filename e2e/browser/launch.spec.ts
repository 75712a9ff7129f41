import { seededTrench } from '../../testing/seededTrench';
import { expect, test } from '../chromium/fixtures';

/** Words that each library carries, however it is minified. */
const signs = {
  PDF: 'FlateDecode',
  zipping: 'invalid zip data',
  basemap: 'PMTiles',
  unzipping: 'central directory',
};

test('launch loads no PDF, ZIP or basemap code until it is needed', async ({
  app,
  driver,
  page,
}) => {
  await app.seed(seededTrench(1, { trench: { name: 'Storgata 1' } }));
  const scripts: Promise<string>[] = [];
  page.on('response', (response) => {
    if (/\.m?js$/.test(response.url())) scripts.push(response.text());
  });
  async function loaded() {
    const code = (await Promise.all(scripts)).join();
    return Object.keys(signs).filter((library) => code.includes(signs[library]));
  }

  await driver.launch('/');
  await driver.tap(/^Storgata 1/);
  await driver.seesControl(/^Report/);
  expect(await loaded()).toEqual([]);

  await driver.tap(/^Report/);
  await app.report.share('everything');
  expect(await loaded()).toEqual(['PDF', 'zipping', 'basemap']);

  await app.seed(seededTrench(2));
  expect(await loaded()).toEqual(Object.keys(signs));
});
