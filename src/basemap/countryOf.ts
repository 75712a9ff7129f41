import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Position } from '@/trench/schema';
import border from '../../assets/basemap/border.json';

/** Norway reaches to its maritime border, and takes in Svalbard and Jan Mayen. */
export function countryOf({ lat, lon }: Position): 'NO' | undefined {
  const isInside = (ring: number[][]): boolean =>
    booleanPointInPolygon([lon, lat], { type: 'Polygon', coordinates: [ring] });
  return border.some(isInside) ? 'NO' : undefined;
}
