import fs from 'node:fs';
import type { Page } from '@playwright/test';
import { PMTiles } from 'pmtiles';
import sharp from 'sharp';
import { areaColours, landColour } from '@/basemap/basemapStyle';
import { destination, distanceM, planeAt } from '@/trench/geometry';
import { withSiteMap } from '../../testing/pinnedSiteMap';
import { oslo, seededTrench } from '../../testing/seededTrench';
import { nearQuay } from '../../testing/smallExtract';
import { expect, test } from '../chromium/fixtures';
import { serveStreets } from './serveStreets';

async function middleOf(page: Page, testId: string) {
  await expect(page.getByTestId(testId)).toBeVisible();
  const { x, y, width, height } = (await page.getByTestId(testId).boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Red, green and blue, `right` and `down` from the map's middle. */
async function pixelAt(page: Page, right: number, down: number): Promise<Buffer> {
  const { x, y } = await middleOf(page, 'map');
  const clip = { x: x + right, y: y + down, width: 1, height: 1 };
  return sharp(await page.screenshot({ clip }))
    .removeAlpha()
    .raw()
    .toBuffer();
}

async function expectColour(page: Page, right: number, down: number, colour: string) {
  const seen = async () => `#${(await pixelAt(page, right, down)).toString('hex').toUpperCase()}`;
  await expect.poll(seen).toBe(colour);
}

async function drag(page: Page, from: { x: number; y: number }, right: number, down: number) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + right, from.y + down, { steps: 3 });
  await page.mouse.up();
}

test('points half a metre apart can each be picked, and dragged', async ({ app, driver, page }) => {
  const trench = seededTrench(1, { points: 2, bare: true });
  Object.assign(trench.records.points[1], destination(oslo, 0.5, 90));
  await app.map.open(await app.seed(trench));
  await expect(page.locator('canvas')).toBeVisible();
  for (let step = 0; step < 3; step++) await driver.tap('Zoom in');
  for (const name of ['P1', 'P2']) {
    const { x, y } = await middleOf(page, `map-point-${name}`);
    await page.mouse.click(x, y);
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await page.waitForTimeout(300);
  }
  await drag(page, await middleOf(page, 'map-point-P2'), 50, 0);
  await driver.sees('Move P2 by 0.25 m?');
});

for (const webGl of ['there', 'missing', 'lost']) {
  test(`a point lands under the crosshair when WebGL is ${webGl}`, async ({
    app,
    driver,
    page,
  }) => {
    if (webGl === 'missing')
      await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
    await app.createTrench('Quay');
    await app.map.addPoint('P1', oslo);
    if (webGl !== 'missing') await expect(page.locator('canvas')).toBeVisible();
    if (webGl === 'lost') {
      await page
        .locator('canvas')
        .evaluate((canvas: HTMLCanvasElement) =>
          canvas.getContext('webgl2')!.getExtension('WEBGL_lose_context')!.loseContext(),
        );
      await expect(page.locator('canvas')).toHaveCount(0);
    }
    await driver.tap('Crosshair mode');
    await driver.seesOnMap('the grid', (map) => map.hasGrid);
    const crosshair = await middleOf(page, 'crosshair');
    await drag(page, crosshair, -80, 60);
    // Long enough for the map to glide to a stop.
    await page.waitForTimeout(1500);
    const first = await middleOf(page, 'map-point-P1');
    expect(first.x).toBeLessThan(crosshair.x - 70);
    await driver.tap('Add point at crosshair');
    await driver.seesControl('Open P2');

    const [from, to] = (await app.stored()).points;
    const { eastM, northM } = planeAt(from).toOffset(to);
    expect(eastM).toBeCloseTo((crosshair.x - first.x) / 10, 1);
    expect(northM).toBeCloseTo((first.y - crosshair.y) / 10, 1);
  });
}

for (const webGl of ['there', 'missing']) {
  test(`a turned site map lies under the trench when WebGL is ${webGl}`, async ({
    app,
    driver,
    page,
  }) => {
    if (webGl === 'missing')
      await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
    // Its top edge runs south from P1, so it covers 10 m to the west of it, red first.
    const trench = await withSiteMap(seededTrench(1, { points: 1, bare: true }), oslo, 180);
    await driver.moveTo(destination(oslo, 500, 0));
    await app.map.open(await app.seed(trench));
    if (webGl === 'there') await expect(page.locator('canvas')).toBeVisible();
    const seen = () =>
      Promise.all(
        [
          [-53, 53],
          [-53, 147],
          [-107, 53],
          [53, 53],
          [-53, -53],
        ].map(async ([right, down]) => {
          const [red, green, blue] = await pixelAt(page, right, down);
          return red - green > 99 ? 'red' : blue - green > 99 ? 'blue' : 'ground';
        }),
      );
    await expect.poll(seen).toEqual(['red', 'blue', 'ground', 'ground', 'ground']);
  });
}

test('the installed app keeps clear of the status bar and the home bar', async ({
  driver,
  page,
}) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
  await driver.launch('/new');
  const box = async (name) => (await page.getByRole('button', { name }).boundingBox())!;
  await expect.poll(async () => (await box('Back')).y).toBeGreaterThanOrEqual(47);
  const { y, height } = await box('Create');
  expect(y + height).toBeLessThanOrEqual(844 - 34);
});

test('a stale fix is passed over, and a refusal midway is survived', async ({
  app,
  driver,
  page,
}) => {
  await page.addInitScript(() => {
    const watch = navigator.geolocation.watchPosition.bind(navigator.geolocation);
    const cached = {
      coords: { latitude: 60, longitude: 11, accuracy: 2 },
      timestamp: Date.now() - 60_000,
    };
    navigator.geolocation.watchPosition = (onFix, ...rest) => {
      onFix(cached as GeolocationPosition);
      return watch(onFix, ...rest);
    };
  });
  await driver.switchLocationOff();
  await app.createTrench('Quay');
  await driver.seesControl('Add point here', { disabled: true });
  await driver.sees(/^Location is switched off/);
  await app.map.addPoint('P1', { ...oslo, accuracyM: 5 });

  await driver.denyLocation();
  await driver.sees(/^Location access is off/);
  await driver.tap('Add point at crosshair');
  await driver.seesControl('Open P2');
  await app.map.walkTo({ ...oslo, accuracyM: 11 });

  const { points } = await app.stored();
  expect(points).toMatchObject([{ source: 'gps', accuracyM: 5 }, { source: 'crosshair' }]);
  expect(distanceM(points[0], oslo)).toBeLessThan(0.01);
});

test('with no signal the bundled streets are drawn, and tiles when it is back', async ({
  app,
  driver,
  page,
}, { outputDir }) => {
  const streets = await serveStreets(page, outputDir);

  // At 0.1 m to the dp, with the house's south wall 10 dp above the middle and the sea 180 dp below.
  const trench = seededTrench(1, { points: 1, bare: true, origin: nearQuay(10, -6) });
  await app.map.open(await app.seed(trench));
  await expectColour(page, -43, -16, areaColours.building);
  await expectColour(page, -43, -3, areaColours.builtUp);
  await expectColour(page, 3, 203, areaColours.water);
  await driver.sees(/© OpenStreetMap contributors/);

  const bytes = fs.readFileSync(streets);
  const getBytes = async (at, length) => ({
    data: new Uint8Array(bytes.subarray(at, at + length)).buffer,
  });
  const archive = new PMTiles({ getKey: () => 'quay', getBytes });
  let tilesFail = true;
  await page.context().route('https://tiles.openfreemap.org/**', async (route) => {
    const { href, pathname } = new URL(route.request().url());
    const headers = { 'access-control-allow-origin': '*' };
    if (pathname === '/planet')
      return route.fulfill({ headers, json: { tiles: [`${href}/{z}/{x}/{y}`], maxzoom: 14 } });
    if (tilesFail) return route.abort();
    const [zoom, x, y] = pathname.split('/').slice(2).map(Number);
    const tile = await archive.getZxy(zoom, x, y);
    return route.fulfill({ headers, body: Buffer.from(tile?.data ?? new ArrayBuffer(0)) });
  });
  async function reconnect() {
    await page.context().setOffline(true);
    await page.context().setOffline(false);
  }
  // The service answers its probe, and no tile comes.
  await Promise.all([
    page.waitForEvent('requestfailed', (r) => /\/14\//.test(r.url())),
    reconnect(),
  ]);
  await expectColour(page, -43, -3, areaColours.builtUp);
  await driver.seesOnMap('the grid', (map) => map.hasGrid);

  tilesFail = false;
  await reconnect();
  await driver.sees(/^OpenFreeMap/);
  await expectColour(page, -43, -3, landColour);
  await expectColour(page, -43, -16, areaColours.building);
});
