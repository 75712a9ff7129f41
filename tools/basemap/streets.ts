import fs from 'node:fs';
import path from 'node:path';
import { buildStreets } from './buildStreets';
import { inProject } from './gdal';

const ALL_NORWAY = 'https://download.geofabrik.de/europe/norway-latest.osm.pbf';

const target = inProject('assets/basemap/streets.db');
const [source = ALL_NORWAY, ...others] = process.argv.slice(2);

if (others.length > 0 || source.startsWith('-')) {
  console.error('Usage: npm run basemap -- [FILE_OR_URL]\nWith no argument it builds all Norway.');
  process.exit(2);
}

// npm runs scripts in the project's root, but a relative path means where the user stood.
process.chdir(process.env.INIT_CWD ?? '.');
buildStreets(source, target).then(
  () => {
    const megabytes = (fs.statSync(target).size / 1e6).toFixed(2);
    console.log(`Wrote ${path.relative('.', target)}, ${megabytes} MB. The next build bundles it.`);
  },
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
