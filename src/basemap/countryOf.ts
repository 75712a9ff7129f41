import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { clipPolygon, type Point as Pair } from 'lineclip';
import { boundsOf, type Bounds } from '@/trench/geometry';
import type { Position } from '@/trench/schema';
import border from '../../assets/basemap/border.json';

/** Keeps every position off the edges that cutting makes. */
const MARGIN_DEG = 0.001;

/** Tells whether a position in the box is in Norway. The whole border has thousands of corners. */
function norwayWithin({ west, south, east, north }: Bounds): (position: Position) => boolean {
  const [low, high] = [-MARGIN_DEG, MARGIN_DEG];
  const polygons = border
    .map((ring) =>
      clipPolygon(ring as Pair[], [west + low, south + low, east + high, north + high]),
    )
    .filter((ring) => ring.length > 2)
    .map((ring) => ({ type: 'Polygon' as const, coordinates: [[...ring, ring[0]!]] }));
  return ({ lat, lon }) => polygons.some((polygon) => booleanPointInPolygon([lon, lat], polygon));
}

/** By the square of one degree. */
const squares: Record<string, (position: Position) => boolean> = {};

/** Norway reaches to its maritime border, and takes in Svalbard and Jan Mayen. */
export function countryOf(position: Position): 'NO' | undefined {
  const [west, south] = [Math.floor(position.lon), Math.floor(position.lat)];
  const isInNorway = (squares[`${west} ${south}`] ??= norwayWithin({
    west,
    south,
    east: west + 1,
    north: south + 1,
  }));
  return isInNorway(position) ? 'NO' : undefined;
}

export function anyInNorway(positions: readonly Position[]): boolean {
  if (positions.length === 0) return false;
  return !!countryOf(positions[0]!) || positions.some(norwayWithin(boundsOf(positions)!));
}
