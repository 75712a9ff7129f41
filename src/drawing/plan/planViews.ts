import { boundsOf, centreOf, distanceM, planeAt, type Bounds } from '@/trench/geometry';
import { layoutOf } from '@/trench/layout';
import type { Tables } from '@/trench/records';
import type { Point, Position } from '@/trench/schema';
import type { Pause } from '../Pause';
import { planView, POINTS_PER_METRE, sideOf, type PlanView, type Size } from './PlanView';
import { MARKER_GAP, SAME_SPOT_M, spotsIn } from './spots';

/** The scales on a draughtsman's ruler, from 1:20 to the whole earth. */
const roundScales = [10, 1e2, 1e3, 1e4, 1e5, 1e6, 1e7, 1e8]
  .flatMap((power) => [power, 2 * power, 2.5 * power, 5 * power])
  .filter((scale) => scale !== 10 && scale !== 25);

/** Paper kept free round the trench, for names. */
const EDGE = 44;
const SYMBOL_ROOM = 18;
const FINEST_PLAN = 50;
/** Coarser than this, a metre is less than a millimetre. */
const COARSEST_USEFUL = 1000;
const MOST_DETAILS = 40;
const POINTS_FOR_A_SHEET = 20;

/** The finest round scale at which the box fits, with `marginM` of ground round it. */
function scaleFor(bounds: Bounds, size: Size, marginM = 0): number {
  const half = planeAt(centreOf(bounds)).toOffset({ lat: bounds.north, lon: bounds.east });
  const needed = (halfM: number, paper: number): number =>
    2 * POINTS_PER_METRE * Math.max(halfM / (paper - 2 * EDGE), (halfM + marginM) / paper);
  const least = Math.max(needed(half.eastM, size.width), needed(half.northM, size.height));
  return roundScales.find((scale) => scale >= Math.max(least, FINEST_PLAN)) ?? roundScales.at(-1)!;
}

export function viewOfAll(bounds: Bounds, size: Size, marginM = 0): PlanView {
  return planView(centreOf(bounds), scaleFor(bounds, size, marginM), size);
}

/** Sheets that hold every position, in the order of the positions. Nothing if more than `most`. */
function cover(
  positions: readonly Position[],
  scale: number,
  size: Size,
  most: number,
): PlanView[] | undefined {
  const inner = { width: size.width - 2 * EDGE, height: size.height - 2 * EDGE };
  const views: PlanView[] = [];
  for (let rest = positions; rest[0];) {
    if (views.length === most) return undefined;
    const reach = planView(rest[0], scale, inner).bounds;
    const [lonSpan, latSpan] = [reach.east - reach.west, reach.north - reach.south];
    let box = boundsOf([rest[0]])!;
    for (const { lat, lon } of rest) {
      const [west, east] = [Math.min(box.west, lon), Math.max(box.east, lon)];
      const [south, north] = [Math.min(box.south, lat), Math.max(box.north, lat)];
      if (east - west > lonSpan || north - south > latSpan) break;
      box = { west, south, east, north };
    }
    views.push(planView(centreOf(box), scale, size));
    const held = planView(centreOf(box), scale, {
      width: inner.width + 1,
      height: inner.height + 1,
    });
    rest = rest.filter((position) => sideOf(held.bounds, position) !== 0);
  }
  return views;
}

/** The scale at which nine in ten of the positions stand clear of the one before. */
function scaleToPart(positions: readonly Position[]): number {
  const gapsM = Float64Array.from(positions, (at, i) => distanceM(positions[i - 1] ?? at, at))
    .filter((gapM) => gapM > SAME_SPOT_M)
    .sort();
  return ((gapsM[Math.floor(gapsM.length / 10)] ?? Infinity) * POINTS_PER_METRE) / MARKER_GAP;
}

/** Points with no marker of their own, or with a symbol whose label could be taken for another's. */
async function crampedPoints(records: Tables, view: PlanView, pause: Pause): Promise<Point[]> {
  const { shown, crowded } = await spotsIn(records, view, pause);
  const cramped = new Set(crowded);
  for (const spot of shown.filter(({ kinds }) => kinds[0])) {
    await pause();
    const near = shown.filter(
      ({ at }) => Math.hypot(at[0] - spot.at[0], at[1] - spot.at[1]) < SYMBOL_ROOM,
    );
    if (near.length > 1) for (const { points } of near) cramped.add(points[0]!);
  }
  return layoutOf(records).points.filter((point) => cramped.has(point));
}

/** Closer views of a trench that is too long for `whole`, or of where it is too crowded. */
async function detailsOf(records: Tables, whole: PlanView, pause: Pause): Promise<PlanView[]> {
  const { points } = layoutOf(records);
  const long = whole.scale > COARSEST_USEFUL;
  const wanted = long ? points : await crampedPoints(records, whole, pause);
  if (wanted.length === 0) return [];
  const partingScale = scaleToPart(wanted);
  const mostForCrowding = Math.min(MOST_DETAILS, 2 + Math.ceil(wanted.length / POINTS_FOR_A_SHEET));
  let best: PlanView[] = [];
  for (const scale of roundScales.filter((finer) => finer <= whole.scale / 2).reverse()) {
    await pause();
    const bestScale = best[0]?.scale ?? Infinity;
    const stillLong = bestScale > COARSEST_USEFUL;
    const mayBeFiner = bestScale > partingScale ? mostForCrowding : +(scale >= FINEST_PLAN);
    const views = cover(wanted, scale, whole, stillLong ? MOST_DETAILS : mayBeFiner);
    if (!views) break;
    best = views;
  }
  return best;
}

/** The whole trench as large as it fits, and then its details. */
export async function closeViews(
  records: Tables,
  bounds: Bounds,
  size: Size,
  pause: Pause,
): Promise<PlanView[]> {
  const whole = viewOfAll(bounds, size);
  return [whole, ...(await detailsOf(records, whole, pause))];
}

/** Puts a view with surroundings first. The close view of the whole stays if it shows more. */
export function withSurroundings(wide: PlanView, [whole, ...details]: PlanView[]): PlanView[] {
  const showsMore = whole!.scale < wide.scale && whole!.scale <= COARSEST_USEFUL;
  return [wide, ...(showsMore ? [whole!] : []), ...details];
}
