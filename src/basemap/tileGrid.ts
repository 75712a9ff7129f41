import range from 'lodash/range';
import type { Bounds } from '@/trench/geometry';

/** A square of the web Mercator grid. `y` counts from the north. */
export interface Tile {
  x: number;
  y: number;
  zoom: number;
}

const RADIANS = Math.PI / 180;

/** In tiles, with the fraction. */
export const columnAt = (lon: number, zoom: number): number => ((lon + 180) / 360) * 2 ** zoom;
export const rowAt = (lat: number, zoom: number): number =>
  ((1 - Math.asinh(Math.tan(lat * RADIANS)) / Math.PI) / 2) * 2 ** zoom;

export function boundsOfTile({ x, y, zoom }: Tile): Bounds {
  const lonAt = (column: number): number => (column / 2 ** zoom) * 360 - 180;
  const latAt = (row: number): number =>
    Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** zoom))) / RADIANS;
  return { west: lonAt(x), south: latAt(y + 1), east: lonAt(x + 1), north: latAt(y) };
}

/** The tiles that the box touches. None when they are more than `most`, or it leaves the grid. */
export function tilesOver(bounds: Bounds, zoom: number, most: number): Tile[] {
  const left = Math.floor(columnAt(bounds.west, zoom));
  const right = Math.floor(columnAt(bounds.east, zoom)) + 1;
  const top = Math.floor(rowAt(bounds.north, zoom));
  const bottom = Math.floor(rowAt(bounds.south, zoom)) + 1;
  const onGrid = 0 <= Math.min(left, top) && left < right && top < bottom;
  if (!onGrid || Math.max(right, bottom) > 2 ** zoom) return [];
  if ((right - left) * (bottom - top) > most) return [];
  return range(left, right).flatMap((x) => range(top, bottom).map((y) => ({ x, y, zoom })));
}
