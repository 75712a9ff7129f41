import fs from 'node:fs';
import path from 'node:path';
import { addExample } from '@/actions/example';
import { exportEverything } from '@/actions/exportEverything';
import { listTrenches } from '@/actions/readTrench';
import { makeReport } from '@/actions/report';
import { readOverview, readStreets } from '@/basemap/readBasemap';
import { terms } from '@/i18n/texts';
import { everythingIn, exportZip, importZip, noProgress } from '../backups';
import { nodeAssets } from '../nodeAssets';
import { testCore } from '../testCore';

export const has = (expression: string) => (0, eval)(`typeof ${expression}`) !== 'undefined';

/** The ZIP for the client: the PDF, CSV, GeoJSON, KML, DXF and photos. */
export async function handOver(records, language) {
  const core = await testCore();
  const makePdf = (progress) => makeReport(core, records, language, progress);
  const zip = await exportEverything(core, records, { language, makePdf }, noProgress);
  return fs.readFileSync(path.join(core.folder, zip.path));
}

export async function recordAndBackUp() {
  const core = await testCore();
  const records = await addExample(core, 'nb');
  const report = await makeReport(core, records, 'nb', noProgress);
  return {
    pdf: fs.readFileSync(path.join(core.folder, report.path)),
    photoCount: records.photos.length,
    zipFile: await exportZip(core),
    stored: await everythingIn(core),
  };
}

export async function restore(zipFile: string) {
  const core = await testCore();
  await importZip(core, zipFile);
  return everythingIn(core);
}

export async function search(zipFile: string, text: string) {
  const core = await testCore();
  await importZip(core, zipFile);
  return (await listTrenches(core, { search: text, limit: 10 })).map(({ trench }) => trench.name);
}

export const overview = (bounds) => readOverview(nodeAssets(), bounds, noProgress);

export const streets = (file, bounds) =>
  readStreets(nodeAssets({ streets: file }), bounds, noProgress);

export const countsOfPoints = (language) => [0, 1, 2].map(terms[language].count.points);
