import { nearest } from '@/trench/geometry';
import type { Position } from '@/trench/schema';
import type { MapPoint } from './MapViewProps';

/** Half of a gloved thumb's target. */
const REACH_DP = 28;

/** The point that a tap was meant for, whether or not it has a marker. */
export function pointAt(
  points: readonly MapPoint[],
  tap: Position,
  metresPerDp: number,
): string | undefined {
  const found = nearest(
    points.map(({ id, position: { lat, lon } }) => ({ id, lat, lon })),
    tap,
  );
  return found && found.distanceM <= REACH_DP * metresPerDp ? found.item.id : undefined;
}
