import uniq from 'lodash/uniq';
import { bearingDeg, distanceM, planeAt } from '@/trench/geometry';
import { layoutOf, type LaidLine } from '@/trench/layout';
import type { Tables } from '@/trench/records';
import type { Point, Position } from '@/trench/schema';
import type { Pause } from '../shapes';
import {
  EDGE,
  extentOf,
  planView,
  POINTS_PER_METRE,
  roundScales,
  shows,
  type Frame,
  type PlanView,
} from './PlanView';
import { scaleToPart } from './planViews';
import { MARKER_GAP } from './spots';

/** A trench whose whole plan is coarser than this is long. */
export const COARSEST_WHOLE = 500;
/** Coarser than this, a metre is less than a millimetre. */
const COARSEST_STRIP = 1000;
/** A point this near the end of a strip, on paper, is on the next one too. */
const OVERLAP = 8;
const MOST_STRIPS = 90;
const POINTS_FOR_A_STRIP = 10;

export interface Station {
  point: Point;
  /** From the start of the line, as it is drawn. */
  alongM: number;
}

/** A length of one line, turned so that it runs from left to right. */
export interface Strip {
  line: LaidLine['line'];
  view: PlanView;
  fromM: number;
  toM: number;
  /** Those on it, or just beyond its ends. */
  stations: Station[];
  /** Those of its whole line. */
  lineStations: Station[];
}

function stationsOf({ path }: LaidLine): Station[] {
  let alongM = 0;
  return path.map((point, i) => ({
    point,
    alongM: (alongM += distanceM(path[i - 1] ?? point, point)),
  }));
}

/** `before` is the last station that is not beyond it. */
function positionAt(stations: readonly Station[], before: number, alongM: number): Position {
  const [from, to] = [stations[before]!, stations[before + 1]];
  if (!to || to.alongM === from.alongM) return from.point;
  const plane = planeAt(from.point);
  const { eastM, northM } = plane.toOffset(to.point);
  const part = (alongM - from.alongM) / (to.alongM - from.alongM);
  return plane.toPosition({ eastM: eastM * part, northM: northM * part });
}

/** The line in equal pieces, less those that have no point and so nothing to show. */
function piecesOf(stations: readonly Station[], mostM: number): [fromM: number, toM: number][] {
  const lengthM = stations.at(-1)?.alongM ?? 0;
  const count = Math.ceil(lengthM / mostM);
  const pieceM = lengthM / count;
  const places =
    count > 0
      ? uniq(stations.map(({ alongM }) => Math.min(count - 1, Math.floor(alongM / pieceM))))
      : [];
  return places.map((i) => [i * pieceM, i === count - 1 ? lengthM : (i + 1) * pieceM]);
}

/** The strips of a long trench. A branch that other strips show whole gets none of its own. */
export async function stripsOf(
  records: Tables,
  whole: PlanView,
  frame: Frame,
  pause: Pause,
): Promise<Strip[]> {
  const { lines, points } = layoutOf(records);
  const laidOut = lines.map((laid) => ({ line: laid.line, all: stationsOf(laid) }));
  const mostM = (scale: number): number => ((frame.width - 2 * EDGE) * scale) / POINTS_PER_METRE;
  await pause();
  const parting = scaleToPart(points, MARKER_GAP + 2);
  const mostToPart = Math.min(MOST_STRIPS, 2 + points.length / POINTS_FOR_A_STRIP);
  let scale = Infinity;
  for (const finer of roundScales.filter((each) => each <= whole.scale / 2).reverse()) {
    if (scale <= Math.min(COARSEST_STRIP, parting)) break;
    await pause();
    const further = laidOut.map(({ all }) => Math.max(0, piecesOf(all, mostM(finer)).length - 1));
    const count = further.reduce((sum, more) => sum + more, 1);
    if (count > (scale > COARSEST_STRIP ? MOST_STRIPS : mostToPart)) break;
    scale = finer;
  }
  if (scale === Infinity) return [];

  const strips: Strip[] = [];
  for (const { line, all } of laidOut) {
    await pause();
    const isShown = ({ point }: Station): boolean =>
      strips.some(({ view }) => shows(view, point, EDGE / 2));
    if (strips.length >= 2 * MOST_STRIPS || all.every(isShown)) continue;
    let next = 0;
    for (const [fromM, toM] of piecesOf(all, mostM(scale))) {
      const first = next;
      while (next < all.length && all[next]!.alongM <= toM) next++;

      const start = positionAt(all, Math.max(0, first - 1), fromM);
      const end = positionAt(all, next - 1, toM);
      const positions = [start, ...all.slice(first, next).map(({ point }) => point), end];
      const view = planView(extentOf(positions, 90 - bearingDeg(start, end)), scale, frame);
      const overlapM = (OVERLAP * scale) / POINTS_PER_METRE;
      let [from, to] = [first, next];
      while (from > 0 && all[from - 1]!.alongM > fromM - overlapM) from--;
      while (to < all.length && all[to]!.alongM < toM + overlapM) to++;

      strips.push({ line, view, fromM, toM, stations: all.slice(from, to), lineStations: all });
    }
  }
  return strips;
}
