import { distanceM, nearest } from './geometry';
import { positionsOf } from './layout';
import type { Tables } from './records';
import type { Position } from './schema';

export const FAR_M = 1000;

/** The metres to the nearest point or corner, when that is so far that it may be another site. */
export function farFromRest(records: Tables, position: Position): number | undefined {
  const newest = records.points.at(-1);
  if (newest && distanceM(newest, position) <= FAR_M) return undefined;
  const apartM = nearest(positionsOf(records), position)?.distanceM ?? 0;
  return apartM > FAR_M ? apartM : undefined;
}
