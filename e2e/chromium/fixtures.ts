import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { App } from '../pages/App';
import { oslo } from '../../testing/seededTrench';
import { ChromiumDriver } from './ChromiumDriver';
import { serveApp } from './serveApp';
import { trackWork } from './settled';

const OUTSIDE = /^(https?|wss?):\/\/(?!127\.0\.0\.1[:/])/;

interface Fixtures {
  driver: ChromiumDriver;
  app: App;
  /** The address of every request that tried to leave this machine. Each was blocked. */
  outsideRequests: string[];
}

export const test = base.extend<Fixtures, { appUrl: string }>({
  appUrl: [
    async ({}, provide) => {
      const { url, stop } = await serveApp();
      await provide(url);
      stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ appUrl }, provide) => provide(appUrl),
  outsideRequests: [
    async ({ context }, provide) => {
      const urls: string[] = [];
      context.on('request', (request) => OUTSIDE.test(request.url()) && urls.push(request.url()));
      await context.route(OUTSIDE, (route) => route.abort('internetdisconnected'));
      await provide(urls);
    },
    { auto: true },
  ],
  async driver({ page }, provide) {
    const uncaught: Error[] = [];
    page.on('pageerror', (error) => uncaught.push(error));
    await trackWork(page);
    const driver = new ChromiumDriver(page);
    await driver.moveTo(oslo);
    await provide(driver);
    expect(uncaught, 'uncaught errors').toEqual([]);
  },
  app: ({ driver }, provide) => provide(new App(driver)),
});

export async function expectAccessible(page: Page): Promise<void> {
  // The other mode opens a second page each time, for the sake of frames, and the app has none.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await axe.analyze();
  const found = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect(found).toEqual([]);
}

export { expect };
