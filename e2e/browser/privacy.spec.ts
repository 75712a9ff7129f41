import type { Request } from '@playwright/test';
import { oslo } from '../../testing/seededTrench';
import { photoFromCamera, spot } from '../acceptance/givens';
import { expect, test } from '../chromium/fixtures';

const TILE_LIST = 'https://tiles.openfreemap.org/planet';
const mapRequests = [
  /^https:\/\/tiles\.openfreemap\.org\/planet(\/\d+\/\d+\/\d+\.pbf)?$/,
  /^https:\/\/cache\.kartverket\.no\/v1\/wmts\/1\.0\.0\/topo\/default\/webmercator\/\d+\/\d+\/\d+\.png$/,
];

test('a whole job asks the network for nothing but map tiles', async ({
  app,
  driver,
  context,
  appUrl,
}) => {
  const requests: Request[] = [];
  context.on('request', (request) => requests.push(request));
  // The tile services seem to be there, so that the app asks for all that it would.
  await context.route(/openfreemap|kartverket/, (route) =>
    route.request().url() === TILE_LIST
      ? route.fulfill({ json: { tiles: [`${TILE_LIST}/{z}/{x}/{y}.pbf`], maxzoom: 14 } })
      : route.fulfill({ body: '' }),
  );
  const asksFor = (tile: RegExp) =>
    expect.poll(() => requests.some((request) => tile.test(request.url()))).toBe(true);

  const id = await app.createTrench('Storgata 1');
  await app.map.addPoint('P1', oslo);
  await app.map.addPoint('P2', spot(0, 8));
  await asksFor(/\/14\/\d+\/\d+\.pbf$/);
  await driver.tap('Background map');
  await driver.tap('Topographic map of Norway', 'radio');
  await asksFor(/\/1\d\/\d+\/\d+\.png$/);
  await app.map.open(id);
  await app.map.addPoint('P3', spot(6, 8));
  await app.map.addDepth('120');
  await app.map.takePhoto(await photoFromCamera());
  await app.report.open(id);
  await app.report.generate();
  await app.report.share('everything');
  await app.backup.open();
  const { bytes } = await app.backup.exportAll();
  await app.backup.open();
  await app.backup.pick(bytes);
  await driver.sees('1 trench in this backup');
  await driver.launch('/settings');
  await driver.seesControl('Restore purchases');

  const urls = requests.map((request) => request.url().replace(/^blob:/, ''));
  const outside = urls.filter((url) => !url.startsWith(appUrl) && !url.startsWith('data:'));
  expect(outside.filter((url) => !mapRequests.some((tile) => tile.test(url)))).toEqual([]);
  expect(requests.filter((request) => request.method() !== 'GET').map((r) => r.url())).toEqual([]);
  const headers = JSON.stringify(
    requests.filter((r) => outside.includes(r.url())).map((r) => r.headers()),
  );
  expect(headers).not.toContain(id);
});
