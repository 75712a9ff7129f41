import minBy from 'lodash/minBy';
import partition from 'lodash/partition';
import { circleM } from '@/trench/fit/holds';
import { bearingDeg, boundsOf, centreOf, distanceM, planeAt } from '@/trench/geometry';
import { anchorPosition } from '@/trench/layout';
import type { Tables } from '@/trench/records';
import type { Point, Position } from '@/trench/schema';
import type { Pause } from '../shapes';
import {
  EDGE,
  extentOf,
  planView,
  POINTS_PER_METRE,
  roundScales,
  scaleFor,
  shows,
  type Extent,
  type Frame,
  type PlanView,
} from './PlanView';
import { SAME_SPOT_M } from './spots';

const FINEST_PLAN = 50;
/** The plan is never so close that an accuracy circle up to this radius is larger than it. */
const WIDEST_SHOWN_CIRCLE_M = 15;
const MOST_DETAILS = 24;
const POINTS_FOR_A_DETAIL = 6;
/** On a detail, labelled markers should stand this far apart. */
const DETAIL_GAP = 40;

/** The place on an open line that is nearest to `near`. */
function nearestOn(line: readonly Position[], near: Position): Position {
  const plane = planeAt(near);
  const offsets = line.map(plane.toOffset);
  const feet = offsets.slice(1).map((to, i) => {
    const from = offsets[i]!;
    const [east, north] = [to.eastM - from.eastM, to.northM - from.northM];
    const along = -(from.eastM * east + from.northM * north) / (east ** 2 + north ** 2 || 1);
    const part = Math.max(0, Math.min(1, along));
    return { eastM: from.eastM + part * east, northM: from.northM + part * north };
  });
  return plane.toPosition(minBy(feet, ({ eastM, northM }) => Math.hypot(eastM, northM))!);
}

/** What the plan must hold. A street main may run on beyond it, unless it was taped to there. */
export function framedPositions(records: Tables): Position[] {
  const existing = records.areas.filter(({ kind }) => kind === 'existing');
  const own = (records.points as readonly Position[]).concat(
    records.areas.flatMap(({ kind, corners }) => (kind === 'existing' ? [] : corners)),
  );
  if (existing.length === 0) return own;
  if (own.length === 0) return existing.flatMap(({ corners }) => corners);
  const centre = centreOf(boundsOf(own)!);
  const taped = records.readings
    .filter(({ from, to }) => 'pointId' in from || 'pointId' in to)
    .flatMap(({ from, to }) => [from, to])
    .flatMap((anchor) => ('areaId' in anchor && anchorPosition(records, anchor)) || []);
  return own.concat(
    taped,
    existing.map(({ corners }) => nearestOn(corners, centre)),
  );
}

/** The turn, within a quarter of north up, that lays the positions' longest way across the page. */
function levellingTurn(positions: readonly Position[], centre: Position): number {
  const { toOffset } = planeAt(centre);
  let [east, north, easts, norths, both] = [0, 0, 0, 0, 0];
  for (const position of positions) {
    const { eastM, northM } = toOffset(position);
    east += eastM;
    north += northM;
    easts += eastM * eastM;
    norths += northM * northM;
    both += eastM * northM;
  }
  const n = positions.length;
  const spread = easts - (east * east) / n - (norths - (north * north) / n);
  return (Math.atan2(2 * (both - (east * north) / n), spread) * 90) / Math.PI;
}

/**
 * Gives the view of all the trench in a frame. North is up, unless turning the house square or the
 * line level gains much.
 */
export async function wholeViews(
  records: Tables,
  positions: Position[],
  pause: Pause,
): Promise<(frame: Frame) => PlanView> {
  const centre = centreOf(boundsOf(positions)!);
  const level = levellingTurn(positions, centre);
  const [a, b] = records.areas.find(({ kind }) => kind === 'outline')?.corners ?? [];
  const wall = a && b && -bearingDeg(a, b);
  const square = wall === undefined ? level : wall + 90 * Math.round((level - wall) / 90);
  const choices: { extent: Extent; cost: number }[] = [];
  for (const [turnDeg, cost] of [
    [0, 1],
    [square, 1.3],
    [level, 1.65],
  ] as const) {
    await pause();
    choices.push({ extent: extentOf(positions, turnDeg, centre), cost });
  }
  const circles = records.points
    .slice(0, 100)
    .map(({ id }) => circleM(records, { pointId: id }) ?? 0);
  const circle = 2 * Math.min(Math.max(0, ...circles), WIDEST_SHOWN_CIRCLE_M) * POINTS_PER_METRE;
  return (frame) => {
    const scaleOf = (extent: Extent): number =>
      scaleFor(extent, frame, Math.max(FINEST_PLAN, circle / frame.height));
    const { extent } = minBy(choices, (choice) => scaleOf(choice.extent) * choice.cost)!;
    return planView(extent, scaleOf(extent), frame);
  };
}

/** The scale at which nine in ten of the positions stand `gap` from the `looksBack` before. */
export function scaleToPart(positions: readonly Position[], gap: number, looksBack = 1): number {
  const gapsM = Float64Array.from(positions, (at, i) => {
    let leastM = Infinity;
    for (let other = Math.max(0, i - looksBack); other < i; other++) {
      const gapM = distanceM(positions[other]!, at);
      if (gapM > SAME_SPOT_M) leastM = Math.min(leastM, gapM);
    }
    return leastM;
  }).sort();
  return (gapsM[Math.floor(gapsM.length / 10)]! * POINTS_PER_METRE) / gap;
}

/** A closer view, and the points that it is there for. */
export interface Detail {
  view: PlanView;
  points: Point[];
}

/** Views that hold every point, in the points' order. Nothing if it takes more than `most`. */
function cover(
  points: readonly Point[],
  { scale, turnDeg }: Pick<PlanView, 'scale' | 'turnDeg'>,
  frame: Frame,
  most: number,
): Detail[] | undefined {
  const details: Detail[] = [];
  for (let rest = points; rest[0];) {
    if (details.length === most) return undefined;
    const { toPaper } = planView(extentOf([rest[0]], turnDeg), scale, frame);
    let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
    const end = rest.findIndex((point) => {
      const [x, y] = toPaper(point);
      [left, right] = [Math.min(left, x), Math.max(right, x)];
      [top, bottom] = [Math.min(top, y), Math.max(bottom, y)];
      return right - left > frame.width - 4 * EDGE || bottom - top > frame.height - 3 * EDGE;
    });
    const held = end < 0 ? [...rest] : rest.slice(0, end);
    const view = planView(extentOf(held, turnDeg), scale, frame);
    const [shown, others] = partition(rest.slice(held.length), (point) => shows(view, point, EDGE));
    details.push({ view, points: held.concat(shown) });
    rest = others;
  }
  return details;
}

/** Closer views of the points that had no room on `parent`: as few as will part them. */
export function detailsOf(cramped: readonly Point[], parent: PlanView, frame: Frame): Detail[] {
  if (cramped.length === 0) return [];
  const most = Math.min(MOST_DETAILS, 2 + Math.ceil(cramped.length / POINTS_FOR_A_DETAIL));
  const parting = scaleToPart(cramped, DETAIL_GAP, 20);
  let best: Detail[] = [];
  for (const scale of roundScales.filter((finer) => finer <= parent.scale / 2).reverse()) {
    const details = cover(cramped, { scale, turnDeg: parent.turnDeg }, frame, most);
    if (!details) break;
    best = details;
    if (scale <= parting) break;
  }
  return best;
}
