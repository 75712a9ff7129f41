import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import type { Page } from '@playwright/test';
import { smallExtract } from '../../testing/smallExtract';

/** Gives the page the invented quayside as its bundled street map, and gives that file's path. */
export async function serveStreets(page: Page, folder: string): Promise<string> {
  const [extract, streets] = [`${folder}/quay.osm`, `${folder}/streets.db`];
  fs.mkdirSync(folder, { recursive: true });
  fs.writeFileSync(extract, smallExtract());
  const build = `import('./tools/basemap/buildStreets.ts').then((tool) => tool.buildStreets(...process.argv.slice(1)))`;
  execFileSync(process.execPath, ['--import', 'tsx', '-e', build, extract, streets]);
  await page.route('**/streets.db', (route) => route.fulfill({ path: streets }));
  // A clone has no street file, so the export is told of this one, as the bundler would have done.
  await page.route('**/_expo/**/*.js', async (route) => {
    const script = await (await route.fetch()).text();
    await route.fulfill({
      contentType: 'text/javascript',
      body: script.replace(/streets:\w+\.keys\(\).*?\[0]/, "streets:'/streets.db'"),
    });
  });
  return streets;
}
