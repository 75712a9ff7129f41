import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { expect, test } from '../chromium/fixtures';
import { launchOptions } from '../chromium/launchOptions';
import { serveApp } from '../chromium/serveApp';

test.use({ serviceWorkers: 'allow' });

const newTrench = (page) => page.getByRole('button', { name: 'New trench' }).first();
const stored = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

test.describe('on a server of its own', () => {
  const served = test.extend({
    async server({}, provide) {
      const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'trench-web-'));
      fs.cpSync(process.env.WEB_DIST ?? 'dist', folder, { recursive: true });
      const server = await serveApp(folder);
      await provide({ ...server, folder });
      server.stop();
      fs.rmSync(folder, { recursive: true });
    },
    baseURL: ({ server }, provide) => provide(server.url),
  });

  served('records, reloads and reports after one load', async ({ app, driver, page, server }) => {
    await page.goto('/');
    await stored(page);
    server.stop();
    await driver.airplaneMode();

    const id = await app.createTrench('No signal');
    await app.map.addPoint('P1', { lat: 59.9075, lon: 10.7531 });
    await driver.launch(`/trench/${id}/report`);
    await driver.tap('Generate PDF');
    await expect(page.locator('canvas').first()).toBeVisible();
    const { bytes } = await driver.shared(() => driver.tap('Share PDF'));
    expect(Buffer.from(bytes).toString('latin1', 0, 5)).toBe('%PDF-');
    expect((await app.stored()).points).toHaveLength(1);
  });

  served('takes an update at the next launch alone', async ({ context, page, server }) => {
    const rewrite = (name, change) => {
      const file = path.join(server.folder, name);
      fs.writeFileSync(file, change(fs.readFileSync(file, 'utf8')));
    };
    const isUpdated = (tab) => tab.locator('html[data-updated]');
    await page.goto('/');
    await stored(page);
    rewrite('index.html', (html) => html.replace('<html', '<html data-updated'));
    rewrite('serviceWorker.js', (code) => code.replace(/(?<=index\.html",revision:")\w+/, 'new'));
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    const isWaiting = () =>
      page.evaluate(async () => !!(await navigator.serviceWorker.ready).waiting);
    await expect.poll(isWaiting).toBe(true);

    const second = await context.newPage();
    await second.goto('/');
    await expect(second.getByText(/tab/)).toBeVisible();
    expect(await isWaiting()).toBe(true);
    await expect(isUpdated(page)).toHaveCount(0);
    await second.close();

    await page.reload();
    await expect(isUpdated(page)).toHaveCount(1);
    await expect(newTrench(page)).toBeEnabled();
  });
});

test('can be installed', async ({ appUrl }) => {
  // A private window, which is what a test gets, installs nothing.
  const context = await chromium.launchPersistentContext('', launchOptions);
  const page = await context.newPage();
  await page.goto(appUrl);
  const session = await context.newCDPSession(page);
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
  await context.close();
  expect(installabilityErrors).toEqual([]);
});
