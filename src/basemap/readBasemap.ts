import type { BoundingBox } from 'lineclip';
import type { Bounds } from '@/trench/geometry';
import type { Progress } from '@/trench/Progress';
import { addFeature } from './addFeature';
import { emptyBasemap, hasFeatures, type Basemap } from './Basemap';
import { archiveOf, type BasemapFiles, type Level, type TileLayer } from './tileArchive';
import { boundsOfTile, columnAt, rowAt, tilesOver, type Tile } from './tileGrid';

/** At street level, a box some 8 km wide in the south and 5 km in the far north. */
const MOST_TILES = 64;
const FEATURES_A_STEP = 100;
const FILL_OVERLAP_TILES = 1 / 500;

/** The part of `bounds` that lies in the tile, once that has grown by `overlap` of its width. */
function cutOf(bounds: Bounds, tile: Tile, overlap: number): BoundingBox {
  const { west, south, east, north } = boundsOfTile(tile);
  const [lon, lat] = [(east - west) * overlap, (north - south) * overlap];
  return [
    Math.max(bounds.west, west - lon),
    Math.max(bounds.south, south - lat),
    Math.min(bounds.east, east + lon),
    Math.min(bounds.north, north + lat),
  ];
}

async function addTile(
  map: Basemap,
  bounds: Bounds,
  tile: Tile,
  layers: TileLayer[],
  pause: () => Promise<void>,
): Promise<void> {
  const { x, y, zoom } = tile;
  const cuts = { line: cutOf(bounds, tile, 0), fill: cutOf(bounds, tile, FILL_OVERLAP_TILES) };
  for (const { layer, boxes, features } of layers) {
    const left = (columnAt(cuts.line[0], zoom) - x) * layer.extent;
    const bottom = (rowAt(cuts.line[1], zoom) - y) * layer.extent;
    const right = (columnAt(cuts.line[2], zoom) - x) * layer.extent;
    const top = (rowAt(cuts.line[3], zoom) - y) * layer.extent;
    for (let index = 0; index < layer.length; index++) {
      if (index % FEATURES_A_STEP === 0) await pause();
      const box = (boxes[index] ??= layer.feature(index).bbox());
      if (box[2]! < left || box[0]! > right || box[3]! < top || box[1]! > bottom) continue;
      const feature = (features[index] ??= layer.feature(index).toGeoJSON(x, y, zoom));
      addFeature(map, layer.name, feature, cuts);
    }
  }
}

async function readLevel(
  files: BasemapFiles,
  level: Level,
  bounds: Bounds,
  progress: Progress,
): Promise<Basemap> {
  const map = emptyBasemap();
  const archive = await archiveOf(files, level);
  if (!archive) return map;
  const tiles = tilesOver(bounds, archive.zoom, MOST_TILES);
  for (const [index, tile] of tiles.entries()) {
    const content = await archive.read(tile);
    if (content) await addTile(map, bounds, tile, content, () => progress(index / tiles.length));
  }
  return map;
}

export function readOverview(
  files: BasemapFiles,
  bounds: Bounds,
  progress: Progress,
): Promise<Basemap> {
  return readLevel(files, 'overview', bounds, progress);
}

/** Nothing when the build has no street level, the box is empty in it, or the box is too wide. */
export async function readStreets(
  files: BasemapFiles,
  bounds: Bounds,
  progress: Progress,
): Promise<Basemap | undefined> {
  const map = await readLevel(files, 'streets', bounds, progress);
  return hasFeatures(map) ? map : undefined;
}
