import type { Slot } from './edits/points';
import { bearingDeg } from './geometry';
import { anchorId, anchorPosition } from './layout';
import type { TrenchRecords } from './records';
import type { Measurement, Point, Position } from './schema';
import { tapeStart, type Side } from './tape';

export type Taping =
  | { method: 'turn'; slot: Slot; lengthM: number; turnDeg: number }
  | { method: 'distances'; first: Measurement; second: Measurement; side: Side };

/** From -180 to 180. */
const signedDeg = (angleDeg: number): number => ((angleDeg + 540) % 360) - 180;

export function sideOf(position: Position, a: Position, b: Position): Side {
  return signedDeg(bearingDeg(a, position) - bearingDeg(a, b)) > 0 ? 'right' : 'left';
}

/** The trench with only the points that were there to measure this one from. */
export function beforePoint(records: TrenchRecords, pointId: string): TrenchRecords {
  const index = records.points.findIndex(({ id }) => id === pointId);
  return { ...records, points: records.points.slice(0, index) };
}

/**
 * The readings that put a taped point where it is, in `beforePoint`. The turn is read off the plan,
 * as the figure may have been turned since. Nothing once a place it was taped from has gone.
 */
export function tapingOf(records: TrenchRecords, point: Point): Taping | undefined {
  const [first, second] = point.measurements ?? [];
  if (!first) return undefined;
  const earlier = beforePoint(records, point.id);
  if (second) {
    const [a, b] = [first, second].map(({ from }) => anchorPosition(earlier, from));
    return a && b && { method: 'distances', first, second, side: sideOf(point, a, b) };
  }
  const from = earlier.points.find(({ id }) => id === anchorId(first.from));
  if (!from) return undefined;
  const slot: Slot =
    from.lineId === point.lineId && point.seq < from.seq
      ? { at: 'start', lineId: point.lineId }
      : { at: 'after', pointId: from.id };
  const start = tapeStart(earlier, slot);
  if (start?.from !== from) return undefined;
  const aheadDeg = start.behind ? bearingDeg(start.behind, from) : 0;
  const turnDeg = signedDeg(bearingDeg(from, point) - aheadDeg);
  return { method: 'turn', slot, lengthM: first.distanceM, turnDeg };
}
