import { withPoint, type Slot } from './edits/points';
import { withReadings, type ReadingInput } from './edits/readings';
import { existing, type Stamp } from './edits/rows';
import { bearingDeg, destination, distanceM, signedDeg, type Side } from './geometry';
import { anchorPosition, laidLine, layoutOf } from './layout';
import type { Tables, TrenchRecords } from './records';
import type { Anchor, Point, Position } from './schema';
import { outsideOf } from './shape';

/** Two corners, or any two places, to measure along from the first. */
export interface Wall {
  from: Anchor;
  toward: Anchor;
}

export interface Taped {
  from: Anchor;
  distanceM: number;
}

/** The ways to place a new point by tape. */
export type Taping =
  /** On from the last point. Right is positive. With no stretch behind, the turn is from north. */
  | { method: 'turn'; lengthM: number; turnDeg: number }
  /** On from the last point: square `out` from a wall or `in`, or `along` it or `back`. */
  | { method: 'leg'; lengthM: number; wall: Wall; way: 'out' | 'in' | 'along' | 'back' }
  /** The side is as seen from the first, looking at the second. */
  | { method: 'distances'; first: Taped; second: Taped; side: Side }
  /** `outM` is away from the house, and negative into it. */
  | { method: 'wall'; wall: Wall; alongM: number; outM: number };

/** Two points closer than this give no heading. */
export const SAME_SPOT_M = 0.02;

const clockwise = (side: Side): number => (side === 'right' ? 1 : -1);

/** The point that the tape starts from, and the one that leads into it. */
export function tapeStart(
  records: Tables,
  slot: Slot,
): { from: Point; behind: Point | undefined } | undefined {
  const pointOfSlot = 'pointId' in slot ? layoutOf(records).pointById.get(slot.pointId) : undefined;
  const laid = laidLine(records, 'lineId' in slot ? slot.lineId : (pointOfSlot?.lineId ?? ''));
  if (!laid) return undefined;
  const path = laid.line.ring ? laid.path.slice(0, -1) : laid.path;
  const index = pointOfSlot ? path.indexOf(pointOfSlot) : path.length - 1;
  // Before a branch's first point comes its parent, so the tape starts there.
  const atStart = laid.line.kind === 'main' ? path : path.slice(0, 1);
  const [from, ...wayBack] = slot.at === 'start' ? atStart : path.slice(0, index + 1).reverse();
  return from && { from, behind: wayBack.find((point) => distanceM(point, from) > SAME_SPOT_M) };
}

/** The reading for a place on a wall. `outM` is away from the house. */
export function onWall(
  records: Tables,
  wall: Wall,
  to: Anchor,
  alongM: number,
  outM: number,
): Extract<ReadingInput, { kind: 'wall' }> {
  const { from, toward } = wall;
  return {
    kind: 'wall',
    from,
    toward,
    to,
    alongM,
    outM: outM * clockwise(outsideOf(records, wall)) || 0,
  };
}

type Placed = [position: Position, readingsTo: (to: Anchor) => ReadingInput[]];

function place(records: Tables, slot: Slot, taping: Taping): Placed {
  const at = (anchor: Anchor): Position => existing(anchorPosition(records, anchor));
  if (taping.method === 'distances') {
    const { first, second, side } = taping;
    const [a, b] = [at(first.from), at(second.from)];
    const apartM = Math.max(distanceM(a, b), SAME_SPOT_M);
    const alongM = (first.distanceM ** 2 - second.distanceM ** 2 + apartM ** 2) / (2 * apartM);
    // Distances that do not meet still keep their side, for when one of them is corrected.
    const acrossM = Math.sqrt(Math.max(1e-4, first.distanceM ** 2 - alongM ** 2));
    const angleDeg = (Math.atan2(acrossM, alongM) * 180) / Math.PI;
    return [
      destination(a, first.distanceM, bearingDeg(a, b) + clockwise(side) * angleDeg),
      (to) => [first, second].map((taped) => ({ kind: 'distance', ...taped, to })),
    ];
  }
  const wall = taping.method === 'turn' ? undefined : taping.wall;
  const wallDeg = wall ? bearingDeg(at(wall.from), at(wall.toward)) : 0;
  const outDeg = wall ? 90 * clockwise(outsideOf(records, wall)) : 0;
  if (taping.method === 'wall') {
    const foot = destination(at(taping.wall.from), taping.alongM, wallDeg);
    return [
      destination(foot, taping.outM, wallDeg + outDeg),
      (to) => [onWall(records, taping.wall, to, taping.alongM, taping.outM)],
    ];
  }
  const { from, behind } = existing(tapeStart(records, slot));
  const start = { pointId: from.id };
  const turnDeg =
    taping.method === 'turn'
      ? signedDeg(taping.turnDeg)
      : { out: outDeg, in: -outDeg, along: 0, back: 180 }[taping.way];
  const ahead = wall ?? (behind && { from: { pointId: behind.id } });
  const aheadDeg = wall || !behind ? wallDeg : bearingDeg(behind, from);
  return [
    destination(from, taping.lengthM, aheadDeg + turnDeg),
    (to) => [
      { kind: 'distance', from: start, to, distanceM: taping.lengthM },
      ...(ahead ? [{ kind: 'turn' as const, ...ahead, at: start, to, turnDeg }] : []),
    ],
  ];
}

/** Where the new point would be. Cheap enough for each keystroke. */
export function tapedPosition(records: Tables, slot: Slot, taping: Taping): Position {
  return place(records, slot, taping)[0];
}

/** Adds a point with its readings. The new point is the last of `points`. */
export function withTapedPoint(
  records: TrenchRecords,
  slot: Slot,
  taping: Taping,
  stamp: Stamp,
): TrenchRecords {
  const [position, readingsTo] = place(records, slot, taping);
  const added = withPoint(records, slot, { ...position, source: 'tape' }, stamp);
  return withReadings(added, { put: readingsTo({ pointId: added.points.at(-1)!.id }) }, stamp);
}
