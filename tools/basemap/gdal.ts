import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

export const inProject = (...parts: string[]): string =>
  path.resolve(import.meta.dirname, '../..', ...parts);

function micromamba(args: string[]): string {
  try {
    return execFileSync('micromamba', args, { encoding: 'utf8', stdio: 'pipe' });
  } catch (error) {
    const { code, stderr } = error as { code?: string; stderr: string };
    if (code !== 'ENOENT') throw new Error(stderr.trim());
    throw new Error('Install micromamba (mamba.readthedocs.io). It fetches the tiler, GDAL.');
  }
}

/** Installs a conda-forge package under `.cache/` the first time, and gives its folder. */
export function installed(name: string, spec: string): string {
  const folder = inProject('.cache', name);
  if (!fs.existsSync(path.join(folder, 'installed'))) {
    console.log(`Installing ${spec} from conda-forge`);
    const channel = ['--override-channels', '--channel', 'conda-forge'];
    micromamba(['create', '--yes', '--quiet', '--prefix', folder, ...channel, spec]);
    fs.writeFileSync(path.join(folder, 'installed'), spec);
  }
  return folder;
}

/** Runs a GDAL program and gives its output. GDAL writes PMTiles from version 3.8. */
export function gdal(program: 'ogr2ogr' | 'ogrinfo', args: string[]): string {
  return micromamba(['run', '--prefix', installed('gdal', 'libgdal-core>=3.8'), program, ...args]);
}

/** The options that make `ogr2ogr` write to a SpatiaLite database, new or not. */
export function intoDatabase(target: string): string[] {
  const fresh = ['-f', 'SQLite', '-dsco', 'SPATIALITE=YES', '-dsco', 'INIT_WITH_EPSG=NO'];
  const layer = ['GEOMETRY_NAME=geom', 'LAUNDER=NO', 'SPATIAL_INDEX=NO'].flatMap((o) => [
    '-lco',
    o,
  ]);
  return [...(fs.existsSync(target) ? ['-append'] : fresh), ...layer, target];
}

/** Adds the rows of a query on `source` as a layer of the database `target`. */
export function addLayer(target: string, layer: string, source: string, sql: string): void {
  const naming = ['-nln', layer, '-nlt', 'GEOMETRY'];
  // GDAL expects rows only from a statement that begins with SELECT. It may outgrow a command line.
  fs.writeFileSync(`${target}.sql`, `SELECT * FROM (${sql})`);
  const query = [
    '-dialect',
    'SQLite',
    '-sql',
    `@${target}.sql`,
    '-explodecollections',
    '-a_srs',
    'EPSG:4326',
  ];
  gdal('ogr2ogr', [...naming, ...query, ...intoDatabase(target), source]);
}

/** Tiles every layer of the database at one zoom. `target` is replaced only by a whole file. */
export function writeTiles(layers: string, zoom: number, target: string): void {
  const tiles = `${layers}.pmtiles`;
  // Past its size and feature limits, GDAL would coarsen a tile and drop features.
  const options = { MINZOOM: zoom, MAXZOOM: zoom, BUFFER: 16, MAX_SIZE: 1e8, MAX_FEATURES: 1e7 };
  const settings = Object.entries(options).flatMap((option) => ['-dsco', option.join('=')]);
  gdal('ogr2ogr', ['-f', 'PMTiles', ...settings, tiles, layers]);
  fs.copyFileSync(tiles, `${target}.part`);
  fs.renameSync(`${target}.part`, target);
}

/** On the project's disk, because a country's worth of data outgrows a `/tmp` held in memory. */
export async function inScratchFolder(work: (folder: string) => Promise<void>): Promise<void> {
  fs.mkdirSync(inProject('.cache'), { recursive: true });
  const folder = fs.mkdtempSync(inProject('.cache', 'basemap-'));
  try {
    await work(folder);
  } finally {
    fs.rmSync(folder, { recursive: true, force: true });
  }
}
