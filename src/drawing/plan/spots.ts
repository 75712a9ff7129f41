import { distanceM } from '@/trench/geometry';
import { layoutOf } from '@/trench/layout';
import type { Tables } from '@/trench/records';
import { pointInstallationSchema, type Point, type PointInstallation } from '@/trench/schema';
import type { Pause } from '../Pause';
import type { Xy } from '../shapes';
import { sideOf, type PlanView } from './PlanView';

/** Markers stand at least this far apart on paper. */
export const MARKER_GAP = 9;
/** Points this close share a marker at any scale. */
export const SAME_SPOT_M = 0.05;

/** One marker on the plan. */
export interface Spot {
  at: Xy;
  points: Point[];
  /** What is at these points, the thing that people most often dig for first. */
  kinds: PointInstallation['kind'][];
}

export interface Spots {
  /** Those with an installation or a tie come first. */
  shown: Spot[];
  /** Points with no room for a marker of their own, and those in their way, in trench order. */
  crowded: Point[];
}

const kindOrder = pointInstallationSchema.shape.kind.options;

export async function spotsIn(records: Tables, view: PlanView, pause: Pause): Promise<Spots> {
  const kindsAt = new Map<string, PointInstallation['kind'][]>();
  for (const { pointId, kind } of records.pointInstallations) {
    kindsAt.set(pointId, [...(kindsAt.get(pointId) ?? []), kind]);
  }
  const inView = layoutOf(records).points.filter((point) => sideOf(view.bounds, point) === 0);
  const rank = (point: Point): number => {
    const kinds = kindsAt.get(point.id);
    return kinds ? Math.min(...kinds.map((kind) => kindOrder.indexOf(kind))) : kindOrder.length;
  };
  const isSought = (point: Point): boolean => kindsAt.has(point.id) || point.ties !== undefined;
  const sought = inView.filter(isSought).sort((a, b) => rank(a) - rank(b));
  const ordered = sought.concat(inView.filter((point) => !isSought(point)));

  const cells = new Map<number, Spot[]>();
  const cellOf = (at: Xy): number =>
    Math.floor(at[0] / MARKER_GAP) * 1000 + Math.floor(at[1] / MARKER_GAP);
  const shown: Spot[] = [];
  const crowded = new Set<Point>();
  for (let i = 0; i < ordered.length; i++) {
    if (i % 256 === 0) await pause();
    const point = ordered[i]!;
    const at = view.toPaper(point);
    const near = cells
      .get(cellOf(at))
      ?.find((spot) => Math.hypot(spot.at[0] - at[0], spot.at[1] - at[1]) < MARKER_GAP);
    const kinds = kindsAt.get(point.id) ?? [];
    if (!near) {
      const spot = { at, points: [point], kinds };
      shown.push(spot);
      for (const step of [-1001, -1000, -999, -1, 0, 1, 999, 1000, 1001]) {
        cells.set(cellOf(at) + step, [...(cells.get(cellOf(at) + step) ?? []), spot]);
      }
    } else if (distanceM(near.points[0]!, point) <= SAME_SPOT_M) {
      near.points.push(point);
      near.kinds = near.kinds.concat(kinds);
    } else {
      crowded.add(point).add(near.points[0]!);
    }
  }
  for (const spot of shown) {
    if (spot.kinds.length > 0) spot.kinds = kindOrder.filter((kind) => spot.kinds.includes(kind));
  }
  return { shown, crowded: inView.filter((point) => crowded.has(point)) };
}
