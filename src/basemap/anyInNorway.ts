import { bboxClip } from '@turf/bbox-clip';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { MultiPolygon } from 'geojson';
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
  const cut = bboxClip({ type: 'MultiPolygon', coordinates: border.map((ring) => [ring]) }, [
    west - MARGIN_DEG,
    south - MARGIN_DEG,
    east + MARGIN_DEG,
    north + MARGIN_DEG,
  ]).geometry as MultiPolygon;
  return cut.coordinates
    .filter((rings) => rings.length > 0)
    .some((coordinates) =>
      positions.some(({ lat, lon }) =>
        booleanPointInPolygon([lon, lat], { type: 'Polygon', coordinates }),
      ),
    );
}
