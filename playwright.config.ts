import { defineConfig } from '@playwright/test';
import { launchOptions } from './e2e/chromium/launchOptions';

// Workers inherit this, so runs side by side keep apart.
process.env.E2E_OUTPUT ??= `test-results/${process.pid}`;

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  tsconfig: './tsconfig.json',
  outputDir: process.env.E2E_OUTPUT,
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  // Nothing waits out these limits but a failure. They allow for a loaded machine.
  timeout: 150_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Oslo',
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
