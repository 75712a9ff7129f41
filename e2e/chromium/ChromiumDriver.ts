import fs from 'node:fs';
import path from 'node:path';
import {
  expect as hastyExpect,
  type BrowserContext,
  type Locator,
  type Page,
} from '@playwright/test';
import type { Driver, Fix, MapPicture, Name, NamedFile, Role, Xy } from '../Driver';
import { mapPicture } from './mapPicture';
import { atRest, settled } from './settled';

// The bench uses this driver too, outside Playwright's runner and its settings.
const expect = hastyExpect.configure({ timeout: 60_000 });

const mimeTypes = {
  '.jpg': 'image/jpeg',
  '.png': 'image/png',
  '.pdf': 'application/pdf',
  '.zip': 'application/zip',
};

export class ChromiumDriver implements Driver {
  taps = 0;
  private position: Parameters<BrowserContext['setGeolocation']>[0] = null;

  constructor(readonly page: Page) {}

  control(name: Name, role: Role = 'button'): Locator {
    // A dialog's controls come last, and cover those of the same name beneath.
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  field(label: Name): Locator {
    return this.page.getByLabel(label, { exact: true }).and(this.page.locator('input, textarea'));
  }

  text(text: Name): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async launch(route = '/') {
    await atRest(this.page);
    // An emulated position keeps the time it was set at, and the app passes over an old one.
    await this.page.context().setGeolocation(this.position);
    await this.page.goto(route);
  }

  async wipe() {
    const { origin } = new URL(this.page.url());
    await this.launch('about:blank');
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  }

  async back() {
    await this.page.goBack();
  }

  async route(pattern: RegExp) {
    await expect(this.page).toHaveURL(({ pathname }) => pattern.test(pathname));
    return new URL(this.page.url()).pathname;
  }

  async tap(name: Name, role?: Role) {
    this.taps++;
    await settled(this.page);
    await this.control(name, role).click();
  }

  async doubleTap(name: Name) {
    this.taps += 2;
    await settled(this.page);
    await this.control(name).dblclick();
  }

  async type(label: Name, text: string) {
    const field = this.field(label).filter({ visible: true });
    if (!(await field.evaluate((input) => input === document.activeElement))) this.taps++;
    await field.fill(text);
  }

  async sees(text: Name) {
    await expect(this.text(text).first()).toBeVisible();
  }

  async seesNo(text: Name) {
    await expect(this.text(text)).toHaveCount(0);
  }

  async seesControl(
    name: Name,
    { role, disabled = false }: { role?: Role; disabled?: boolean } = {},
  ) {
    await expect(this.control(name, role)).toBeEnabled({ enabled: !disabled });
  }

  async seesValue(label: Name, value: string) {
    await expect(this.field(label).filter({ visible: true })).toHaveValue(value);
  }

  async seesOnMap(what: string, isShown: (map: MapPicture) => boolean) {
    const map = this.page.getByTestId('map').last();
    await expect.poll(async () => isShown(await mapPicture(map)), what).toBe(true);
  }

  async dragMap([x, y]: Xy) {
    // Otherwise the map glides on after the drag.
    await this.page.emulateMedia({ reducedMotion: 'reduce' });
    const canvas = this.page.getByTestId('map').last().locator('canvas');
    const { width, height } = (await canvas.boundingBox())!;
    const at = (dx: number, dy: number) => ({ x: width / 3 + dx, y: height / 2 + dy });
    await canvas.dragTo(canvas, { sourcePosition: at(0, 0), targetPosition: at(x, y), steps: 4 });
  }

  async endSubscription() {
    await this.launch('/settings');
    await this.tap('Expired', 'radio');
    await this.sees(/No subscription|Not subscribed/);
  }

  async moveTo({ lat, lon, accuracyM = 3 }: Fix) {
    const context = this.page.context();
    this.position = { latitude: lat, longitude: lon, accuracy: accuracyM };
    await context.setGeolocation(this.position);
    await context.grantPermissions(['geolocation', 'camera']);
  }

  async switchLocationOff() {
    await this.page.context().setGeolocation((this.position = null));
  }

  async denyLocation() {
    await this.page.context().clearPermissions();
    await this.page.context().grantPermissions(['camera']);
  }

  /** Needs service workers allowed: offline, the app itself comes from one. */
  async airplaneMode() {
    await this.launch();
    await this.page.waitForFunction(() => navigator.serviceWorker.controller);
    await this.page.context().setOffline(true);
  }

  async giving({ name, bytes }: NamedFile, action: () => Promise<void>) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), action()]);
    const mimeType = mimeTypes[path.extname(name)] ?? 'application/octet-stream';
    await chooser.setFiles({ name, mimeType, buffer: Buffer.from(bytes) });
  }

  async shared(action: () => Promise<void>) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), action()]);
    return { name: download.suggestedFilename(), bytes: fs.readFileSync(await download.path()) };
  }
}
