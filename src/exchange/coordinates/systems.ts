import minBy from 'lodash/minBy';
import union from 'lodash/union';
import { countryOf } from '@/basemap/countryOf';
import { distanceM } from '@/trench/geometry';
import type { Position } from '@/trench/schema';
import { mainlandZones, utmZoneAt } from '../utmZone';
import { eurefUtm, ntmGrids, type Grid } from './grids';
import { fromGrid } from './projection';

/** What turns two numbers into a position: a grid, or the order of two degrees. */
export type System = Grid | 'latLon' | 'lonLat';

/** Two coordinates as they were written. North comes first wherever labels have told which it is. */
export type Pair = readonly [number, number];

export const isDegrees = ([a, b]: Pair): boolean => Math.abs(a) <= 180 && Math.abs(b) <= 180;

/** In Norway a northing is above this, and larger than its easting. Near the equator it is not. */
const LEAST_NORTHING_M = 900_000;
/** From here up, a northing is not NTM's. */
const LEAST_UTM_NORTHING_M = 3_000_000;

export const isMetres = ([a, b]: Pair): boolean => Math.max(a, b) >= LEAST_NORTHING_M;

/** Nothing when the numbers are not of that system. */
export function placeIn(system: System, pair: Pair): Position | undefined {
  const [a, b] = pair;
  if (typeof system === 'string') {
    const [lat, lon] = system === 'latLon' ? [a, b] : [b, a];
    return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : undefined;
  }
  if (isDegrees(pair)) return undefined;
  const [northM, eastM] = isMetres(pair) && b > a ? [b, a] : [a, b];
  return fromGrid(system, { eastM, northM });
}

export interface Candidate {
  system: System;
  position: Position;
}

/** The systems that numbers of this size could be in, and where each puts them. */
export function candidatesFor(pair: Pair, near: Position | undefined): Candidate[] {
  const placed = (systems: System[]): Candidate[] =>
    systems.flatMap((system) => {
      const position = placeIn(system, pair);
      return position ? { system, position } : [];
    });
  if (isDegrees(pair)) return placed(['latLon', 'lonLat']);
  const own = near ? [utmZoneAt(near).grid] : [];
  if (Math.max(...pair) >= LEAST_UTM_NORTHING_M)
    return placed(union(mainlandZones.map(eurefUtm), own));
  const inNorway = placed(ntmGrids).filter(({ position }) => countryOf(position));
  return inNorway.concat(placed(own));
}

/** Well under half the way to where the next zone would put the same numbers. */
const reachM = (system: System): number => (ntmGrids.includes(system as Grid) ? 15_000 : 100_000);

/**
 * The system that puts the numbers near the trench. Failing that, two degrees are taken in the
 * order that lies in Norway: the other is in the Arabian Sea.
 */
export function evidentAmong(
  candidates: Candidate[],
  near: Position | undefined,
): Candidate | undefined {
  const nearest = near && minBy(candidates, ({ position }) => distanceM(position, near));
  if (nearest && distanceM(nearest.position, near) < reachM(nearest.system)) return nearest;
  return candidates.find(
    ({ system, position }) => typeof system === 'string' && countryOf(position),
  );
}
