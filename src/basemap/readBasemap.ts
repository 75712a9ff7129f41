import type { Feature, Position as Coordinate } from 'geojson';
import { clipPolygon, clipPolyline, type BoundingBox, type Point as Pair } from 'lineclip';
import type { Bounds } from '@/trench/geometry';
import type { Progress } from '@/trench/Progress';
import type { Position } from '@/trench/schema';
import { emptyBasemap, hasFeatures, type AreaLayer, type Basemap, type LineLayer } from './Basemap';
import { archiveOf, type BasemapFiles, type Level, type TileLayer } from './tileArchive';
import { boundsOfTile, columnAt, rowAt, tilesOver, type Tile } from './tileGrid';

/** At street level, a box some 8 km wide in the south and 5 km in the far north. */
const MOST_TILES = 64;
const FEATURES_A_STEP = 100;
const FILL_OVERLAP_TILES = 1 / 500;

/** Fills reach a little past their tile, so that no hairline shows between two tiles. */
interface Cuts {
  line: BoundingBox;
  fill: BoundingBox;
}

/** The tile layers that hold polygons. The sea comes in cells, so its shore is a layer of lines. */
const polygonLayers: Record<string, { fill: AreaLayer; edge?: LineLayer }> = {
  builtUp: { fill: 'builtUp' },
  sea: { fill: 'water' },
  water: { fill: 'water', edge: 'shore' },
  building: { fill: 'building', edge: 'buildingEdge' },
};

const toPath = (coordinates: Coordinate[]): Position[] =>
  coordinates.map((coordinate) => ({ lon: coordinate[0]!, lat: coordinate[1]! }));

function addLines(map: Basemap, layer: LineLayer, lines: Coordinate[][], box: BoundingBox): void {
  for (const line of lines) map.lines[layer].push(...clipPolyline(line as Pair[], box).map(toPath));
}

function addPolygon(map: Basemap, layer: string, rings: Coordinate[][], cuts: Cuts): void {
  const { fill, edge } = polygonLayers[layer]!;
  const cut = rings.map((ring) => clipPolygon(ring as Pair[], cuts.fill));
  const kept = cut.filter((ring) => ring.length > 2);
  if (kept.length > 0) map.areas[fill].push(kept.map((ring) => toPath([...ring, ring[0]!])));
  if (edge) addLines(map, edge, rings, cuts.line);
}

/** Adds what lies within the cuts of a feature from the tile layer named `layer`. */
function addFeature(map: Basemap, layer: string, feature: Feature, cuts: Cuts): void {
  const { geometry, properties } = feature;
  switch (geometry.type) {
    case 'Polygon':
      return addPolygon(map, layer, geometry.coordinates, cuts);
    case 'MultiPolygon':
      return geometry.coordinates.forEach((rings) => addPolygon(map, layer, rings, cuts));
    case 'LineString':
      return addLines(map, layer as LineLayer, [geometry.coordinates], cuts.line);
    case 'MultiLineString':
      return addLines(map, layer as LineLayer, geometry.coordinates, cuts.line);
    case 'Point':
      map.places.push({ name: properties!.name, position: toPath([geometry.coordinates])[0]! });
  }
}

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
