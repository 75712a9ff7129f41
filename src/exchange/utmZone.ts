import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { countryOf } from '@/basemap/countryOf';
import { distanceM } from '@/trench/geometry';
import { layoutOf } from '@/trench/layout';
import type { Tables } from '@/trench/records';
import type { Position } from '@/trench/schema';
import { eurefUtm, gridName, worldUtm, type Grid } from './coordinates/grids';

export interface UtmZone {
  number: number;
  grid: Grid;
  inNorway: boolean;
  /** "EUREF89 UTM 32" in Norway, and "WGS 84 UTM 33N" elsewhere. */
  name: string;
}

export const mainlandZones = [32, 33, 35] as const;
const JAN_MAYEN_ZONE = 29;

// The county borders are Natural Earth's, good to a few kilometres. The other sides lie at sea or
// abroad.
// prettier-ignore
const finnmark = [
  [20.5, 72], [20.9, 70.35], [21.23, 70.22], [21.62, 70.19], [21.87, 70.1], [22.11, 70.16],
  [22.32, 69.95], [22.56, 69.92], [22.53, 69.8], [22.63, 69.71], [22.93, 69.64], [22.77, 69.52],
  [22.34, 69.47], [22.36, 69.39], [22.59, 69.23], [22.55, 69.12], [21.95, 69.07], [21.95, 68],
  [33, 68], [33, 72], [20.5, 72],
];
// prettier-ignore
const southOfNordland = [
  [0, 66], [11, 65.35], [11.85, 65.2], [12.05, 65.06], [12.2, 65], [12.76, 64.95], [12.94, 65.03],
  [13.14, 65.12], [14.33, 65.11], [16, 65.11], [16, 57], [0, 57], [0, 66],
];

export function norwegianZone(number: number): UtmZone {
  const grid = eurefUtm(number);
  return { number, grid, inNorway: true, name: gridName(grid) };
}

/** Norway's zones follow its counties. Elsewhere the longitude decides. */
export function utmZoneAt(position: Position): UtmZone {
  const { lat, lon } = position;
  if (countryOf(position) !== 'NO') {
    const number = (Math.floor((lon + 180) / 6) % 60) + 1;
    const grid = worldUtm(number, lat < 0);
    return { number, grid, inNorway: false, name: gridName(grid) };
  }
  const isIn = (ring: number[][]): boolean =>
    booleanPointInPolygon([lon, lat], { type: 'Polygon', coordinates: [ring] });
  if (lon < 0) return norwegianZone(JAN_MAYEN_ZONE);
  if (isIn(southOfNordland)) return norwegianZone(32);
  return norwegianZone(isIn(finnmark) ? 35 : 33);
}

const STRAY_M = 100_000;

/** The zone where the trench begins. A stray first point does not take the rest out of theirs. */
export function ownZoneOf(records: Tables): UtmZone {
  const first: Position[] = layoutOf(records).points.slice(0, 4);
  first.push(...(records.areas[0]?.corners.slice(0, 2) ?? []));
  const hasNeighbour = (one: Position): boolean =>
    first.some((other) => other !== one && distanceM(one, other) < STRAY_M);
  const start = first.find(hasNeighbour) ?? first.find(countryOf) ?? first[0];
  return start ? utmZoneAt(start) : norwegianZone(32);
}
