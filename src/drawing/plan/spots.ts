import sortBy from 'lodash/sortBy';
import { distanceM } from '@/trench/geometry';
import { layoutOf } from '@/trench/layout';
import { pointInstallationSchema, type Point, type PointInstallation } from '@/trench/schema';
import type { Xy } from '../shapes';
import type { Canvas } from './Canvas';
import { runsNear, shows } from './PlanView';

/** Markers stand at least this far apart on paper. */
export const MARKER_GAP = 10;
/** Points this close share a marker, as even 1:20 would not part them. */
export const SAME_SPOT_M = 0.075;

/** One marker on the plan. */
export interface Spot {
  at: Xy;
  points: Point[];
  /** Near it, with no room for a marker of their own. */
  hidden: Point[];
  /** What is at these points, the thing that people most often dig for first. */
  parts: PointInstallation[];
}

export interface Spots {
  /** Along the trench. */
  inView: Point[];
  /** Those with a part come first, and then those with a depth. */
  shown: Spot[];
  /** Points with no room for a marker of their own, and those in their way. */
  crowded: Set<Point>;
}

const kindOrder = pointInstallationSchema.shape.kind.options;
export const partRank = ({ kind }: PointInstallation): number => kindOrder.indexOf(kind);

export async function spotsIn({ records, view, partsAt, depthsAt, pause }: Canvas): Promise<Spots> {
  function rank(point: Point): number {
    const parts = partsAt.get(point.id);
    if (parts) return Math.min(...parts.map(partRank));
    return kindOrder.length + (depthsAt.has(point.id) ? 0 : 1);
  }
  const inView: Point[] = [];
  const ranked: Point[][] = [];
  const { points } = layoutOf(records);
  for (const [first, last] of runsNear(view, points)) {
    for (let i = first; i <= last; i++) {
      if (i % 1024 === 0) await pause();
      if (!shows(view, points[i]!)) continue;
      inView.push(points[i]!);
      (ranked[rank(points[i]!)] ??= []).push(points[i]!);
    }
  }
  const ordered = ranked.flat();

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
    const parts = partsAt.get(point.id) ?? [];
    if (!near) {
      const spot: Spot = { at, points: [point], hidden: [], parts };
      shown.push(spot);
      for (const step of [-1001, -1000, -999, -1, 0, 1, 999, 1000, 1001]) {
        if (!cells.get(cellOf(at) + step)?.push(spot)) cells.set(cellOf(at) + step, [spot]);
      }
    } else if (distanceM(near.points[0]!, point) <= SAME_SPOT_M) {
      near.points.push(point);
      near.parts = near.parts.concat(parts);
    } else {
      near.hidden.push(point);
      crowded.add(point).add(near.points[0]!);
    }
  }
  for (const spot of shown) if (spot.parts.length > 1) spot.parts = sortBy(spot.parts, partRank);
  return { inView, shown, crowded };
}
