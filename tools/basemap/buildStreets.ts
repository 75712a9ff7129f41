import fs from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { addOpenSea, addSea, type Box } from './addSea';
import { addLayer, gdal, inProject, inScratchFolder, intoDatabase, writeTiles } from './gdal';
import { streetLayers, wanted } from './streetLayers';

/** A tile is 1.2 km wide at Oslo, so its 4,096 steps are 0.3 m each. */
const ZOOM = 14;
const WHOLE_WORLD: Box = [-180, -90, 180, 90];

async function download(url: string, target: string): Promise<string> {
  console.log(`Downloading ${url}`);
  try {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`it answered ${response.status}`);
    await pipeline(response.body!, fs.createWriteStream(target));
  } catch (error) {
    const { message, cause } = error as Error;
    throw new Error(`Could not download ${url}: ${(cause as Error)?.message ?? message}`);
  }
  return target;
}

/** The box that the extract says it covers. */
function extentOf(extract: string, source: string): Box | undefined {
  const args = ['-json', '-so', '-nocount', '-if', 'OSM', extract, 'lines'];
  try {
    return JSON.parse(gdal('ogrinfo', args)).layers[0].geometryFields[0].extent;
  } catch (error) {
    if (!/unable to open/i.test(String(error))) throw error;
    throw new Error(`${source} is not an OpenStreetMap extract (.osm.pbf or .osm)`);
  }
}

function isEmpty(database: string): boolean {
  const { layers } = JSON.parse(gdal('ogrinfo', ['-json', '-so', database]));
  return layers.every(({ featureCount }: { featureCount: number }) => featureCount === 0);
}

/** Turns an OpenStreetMap extract, given as a file or a URL, into the street file `target`. */
export function buildStreets(source: string, target: string): Promise<void> {
  return inScratchFolder(async (folder) => {
    const at = (name: string): string => path.join(folder, name);
    const extract = /^https?:/i.test(source) ? await download(source, at('extract')) : source;
    if (!fs.existsSync(extract)) throw new Error(`There is no file at ${extract}`);

    const extent = extentOf(extract, source);
    console.log('Reading the extract');
    gdal('ogr2ogr', [
      ...['--config', 'CPL_TMPDIR', folder, '-if', 'OSM', '-where', wanted],
      ...['-oo', `CONFIG_FILE=${inProject('tools/basemap/osmconf.ini')}`],
      ...[...intoDatabase(at('osm.sqlite')), extract, 'lines', 'multipolygons'],
    ]);
    if (isEmpty(at('osm.sqlite'))) throw new Error('The extract has no roads, water or buildings');
    for (const [layer, query] of Object.entries(streetLayers)) {
      addLayer(at('layers.sqlite'), layer, at('osm.sqlite'), query);
    }
    console.log('Filling the sea');
    addSea(at('layers.sqlite'), extent ?? WHOLE_WORLD, at('sea.sqlite'));
    if (extent) await addOpenSea(at('layers.sqlite'), extent, at('sea.sqlite'));
    console.log('Cutting tiles');
    writeTiles(at('layers.sqlite'), ZOOM, target);
  });
}
