import type { Feature, Position as Coordinate } from 'geojson';
import { clipPolygon, clipPolyline, type BoundingBox, type Point as Pair } from 'lineclip';
import type { Position } from '@/trench/schema';
import type { AreaLayer, Basemap, LineLayer } from './Basemap';

/** Fills reach a little past their tile, so that no hairline shows between two tiles. */
export interface Cuts {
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
export function addFeature(map: Basemap, layer: string, feature: Feature, cuts: Cuts): void {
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
