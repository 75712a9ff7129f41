import type { LineString, Point, Polygon } from 'geojson';
import type { Position } from '@/trench/schema';
import { roundDegrees } from './facts';

const coordinateOf = ({ lat, lon }: Position): number[] => [roundDegrees(lon), roundDegrees(lat)];

export function pointAt(position: Position): Point {
  return { type: 'Point', coordinates: coordinateOf(position) };
}

export function lineThrough(path: readonly Position[]): LineString {
  return { type: 'LineString', coordinates: path.map(coordinateOf) };
}

/** Closed and anticlockwise from the first corner, as RFC 7946 and KML want it. */
export function polygonOf(corners: readonly Position[]): Polygon {
  const ring = [...corners, corners[0]!];
  const turning = corners.reduce(
    (sum, { lat, lon }, i) => sum + (ring[i + 1]!.lon - lon) * (ring[i + 1]!.lat + lat),
    0,
  );
  return {
    type: 'Polygon',
    coordinates: [(turning > 0 ? ring.reverse() : ring).map(coordinateOf)],
  };
}
