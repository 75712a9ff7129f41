import fs from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';

function chromiumPath(): string {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const found = ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap((name) => folders.map((folder) => path.join(folder, name)))
    .find((file) => fs.existsSync(file));
  if (!found) throw new Error('Install Chromium, or set CHROMIUM to its path.');
  return found;
}

export const launchOptions: LaunchOptions = {
  executablePath: process.env.CHROMIUM || chromiumPath(),
  // Without a UTF-8 locale, Chromium calls a download with an Å in its name "download".
  env: { ...process.env, LC_ALL: 'C.UTF-8' },
  args: [
    '--use-angle=swiftshader',
    '--enable-unsafe-swiftshader',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-quic',
    '--disable-sync',
    // Stops what a page's routes cannot see, such as a worker's requests.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  ],
};
