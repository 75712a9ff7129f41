import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { clipPolygon, type BoundingBox, type Point as Pair } from 'lineclip';
import { boundsOf } from '@/trench/geometry';
import type { Position } from '@/trench/schema';
import border from '../../assets/basemap/border.json';

/** Keeps every position off the edges that cutting makes. */
const MARGIN_DEG = 0.001;

/** The border is first cut to their box: asking it whole for 10,000 points would take seconds. */
export function anyInNorway(positions: readonly Position[]): boolean {
  const bounds = boundsOf(positions);
  if (!bounds) return false;
  const { west, south, east, north } = bounds;
  const box: BoundingBox = [
    west - MARGIN_DEG,
    south - MARGIN_DEG,
    east + MARGIN_DEG,
    north + MARGIN_DEG,
  ];
  return border.some((whole) => {
    const ring = clipPolygon(whole as Pair[], box);
    const coordinates = [[...ring, ring[0]!]];
    return (
      ring.length > 2 &&
      positions.some((position) =>
        booleanPointInPolygon([position.lon, position.lat], { type: 'Polygon', coordinates }),
      )
    );
  });
}
