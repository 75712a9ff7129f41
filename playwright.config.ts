import fs from 'node:fs';
import { defineConfig } from '@playwright/test';
import { launchOptions } from './e2e/chromium/launchOptions';

// Workers inherit this, so runs side by side keep apart.
process.env.E2E_OUTPUT ??= `test-results/${process.pid}`;

// The same engine without a browser's windows, which are built anew for each test.
const shell = `${launchOptions.executablePath}-headless-shell`;

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  tsconfig: './tsconfig.json',
  outputDir: process.env.E2E_OUTPUT,
  reporter: 'list',
  fullyParallel: true,
  // One more than a small machine has cores, since each often waits.
  workers: 3,
  // Nothing waits out these limits but a failure. They allow for a loaded machine.
  timeout: 150_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: {
      ...launchOptions,
      ...(fs.existsSync(shell) && { executablePath: shell }),
      args: [
        ...launchOptions.args!,
        // An emulated GPU is the dearest way to paint a page, so only WebGL gets one.
        '--disable-gpu-compositing',
        '--disable-gpu-rasterization',
        // A page lives too briefly for optimising to pay, and a streamed script is parsed at each launch.
        '--js-flags=--liftoff-only --no-maglev --no-turbofan --no-script-streaming',
      ],
    },
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Oslo',
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
