import type { Position } from '@/trench/schema';

/** In drawing order, bottom first. Land is the bare ground beneath them. */
export const areaLayers = ['builtUp', 'water', 'building'] as const;
export const lineLayers = [
  'shore',
  'stream',
  'buildingEdge',
  'path',
  'railway',
  'road',
  'mainRoad',
] as const;

export type AreaLayer = (typeof areaLayers)[number];
export type LineLayer = (typeof lineLayers)[number];
export type BasemapLayer = AreaLayer | LineLayer;

/** An outer ring and then its holes, which wind the other way. */
export type Polygon = Position[][];

export interface Place {
  name: string;
  position: Position;
}

/**
 * What lies in a box, cut to that box. An area may come in overlapping pieces, so it is filled by
 * the non-zero rule and never stroked: its true edges are in `shore` and `buildingEdge`.
 */
export interface Basemap {
  areas: Record<AreaLayer, Polygon[]>;
  lines: Record<LineLayer, Position[][]>;
  places: Place[];
}

export function emptyBasemap(): Basemap {
  const noneIn = <Layer extends string>(layers: readonly Layer[]): Record<Layer, never[]> =>
    Object.fromEntries(layers.map((layer) => [layer, []])) as Record<Layer, never[]>;
  return { areas: noneIn(areaLayers), lines: noneIn(lineLayers), places: [] };
}

export function hasFeatures({ areas, lines }: Basemap): boolean {
  return [...Object.values(areas), ...Object.values(lines)].some((layer) => layer.length > 0);
}
