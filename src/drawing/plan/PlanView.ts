import range from 'lodash/range';
import { boundsOf, centreOf, planeAt, type Bounds, type LocalPlane } from '@/trench/geometry';
import type { Position } from '@/trench/schema';
import type { Xy } from '../shapes';

export const POINTS_PER_METRE = 72 / 0.0254;
/** Paper kept free round what a view is to hold, for labels. */
export const EDGE = 28;

/** The scales on a draughtsman's rulers, from 1:20 to the whole earth. */
export const roundScales = [10, 1e2, 1e3, 1e4, 1e5, 1e6, 1e7, 1e8]
  .flatMap((power) => [1, 1.5, 2, 2.5, 3, 4, 5, 7.5].map((factor) => factor * power))
  .filter((scale) => scale === 20 || scale >= 50);

export interface Size {
  width: number;
  height: number;
}

/** The room for a drawing. It takes less than `height` where it needs less. */
export interface Frame extends Size {
  leastHeight: number;
}

/** A piece of ground on paper. */
export interface PlanView extends Size {
  /** The n of 1:n. */
  scale: number;
  /** The way north points, clockwise from up. */
  turnDeg: number;
  /** The top left, and on clockwise. */
  corners: Position[];
  toPaper(position: Position): Xy;
  /** Two positions whose codes share a bit lie beyond the same edge. Quicker than `toPaper`. */
  sideOf(position: Position): number;
}

/** The ground that some positions take, in metres across and down a turned paper. */
export interface Extent extends Size {
  centre: Position;
  turnDeg: number;
  /** From `centre`, which is the middle only while north is up. */
  middle: Xy;
}

function turned(plane: LocalPlane, turnDeg: number): (position: Position) => Xy {
  const [cos, sin] = [Math.cos((turnDeg * Math.PI) / 180), Math.sin((turnDeg * Math.PI) / 180)];
  return (position) => {
    const { eastM, northM } = plane.toOffset(position);
    return [eastM * cos + northM * sin, eastM * sin - northM * cos];
  };
}

export function extentOf(
  positions: readonly Position[],
  turnDeg: number,
  centre = centreOf(boundsOf(positions)!),
): Extent {
  const place = turned(planeAt(centre), turnDeg);
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let i = 0; i < positions.length; i++) {
    const at = place(positions[i]!);
    left = Math.min(left, at[0]);
    right = Math.max(right, at[0]);
    top = Math.min(top, at[1]);
    bottom = Math.max(bottom, at[1]);
  }
  const middle: Xy = [(left + right) / 2, (top + bottom) / 2];
  return { centre, turnDeg, middle, width: right - left, height: bottom - top };
}

/** The finest round scale, from `finest` up, at which the extent fits. */
export function scaleFor(extent: Size, paper: Size, finest: number, edge = EDGE): number {
  const least =
    POINTS_PER_METRE *
    Math.max(extent.width / (paper.width - 2 * edge), extent.height / (paper.height - 2 * edge));
  return roundScales.find((scale) => scale >= Math.max(least, finest)) ?? roundScales.at(-1)!;
}

export function planView(extent: Extent, scale: number, frame: Frame): PlanView {
  const { centre, turnDeg, middle } = extent;
  const plane = planeAt(centre);
  const place = turned(plane, turnDeg);
  const perMetre = POINTS_PER_METRE / scale;
  const { width } = frame;
  const wanted = Math.max(frame.leastHeight, extent.height * perMetre + 3 * EDGE);
  const height = Math.min(frame.height, wanted);
  const [left, top] = [middle[0] - width / 2 / perMetre, middle[1] - height / 2 / perMetre];
  const [cos, sin] = [Math.cos((turnDeg * Math.PI) / 180), Math.sin((turnDeg * Math.PI) / 180)];
  const offsets = [
    [0, 0],
    [width, 0],
    [width, height],
    [0, height],
  ].map(([x, y]) => {
    const [across, down] = [left + x! / perMetre, top + y! / perMetre];
    return { eastM: across * cos + down * sin, northM: across * sin - down * cos };
  });
  const reach = (axis: 'eastM' | 'northM'): number =>
    Math.max(...offsets.map((offset) => Math.abs(offset[axis])));
  const degree = plane.toOffset({ lat: centre.lat + 1, lon: centre.lon + 1 });
  const [lonReach, latReach] = [reach('eastM') / degree.eastM, reach('northM') / degree.northM];
  return {
    width,
    height,
    scale,
    turnDeg,
    corners: offsets.map(plane.toPosition),
    toPaper(position) {
      const at = place(position);
      return [(at[0] - left) * perMetre, (at[1] - top) * perMetre];
    },
    sideOf({ lat, lon }) {
      const east = ((lon - centre.lon + 540) % 360) - 180;
      const north = lat - centre.lat;
      return (
        (east < -lonReach ? 1 : east > lonReach ? 2 : 0) |
        (north < -latReach ? 4 : north > latReach ? 8 : 0)
      );
    },
  };
}

export const boundsOfView = ({ corners }: PlanView): Bounds => boundsOf(corners)!;

/** A positive `margin` keeps that far inside the edge. */
export function isOnPaper({ width, height }: Size, at: Xy, margin = 0): boolean {
  return at[0] >= margin && at[0] <= width - margin && at[1] >= margin && at[1] <= height - margin;
}

export const shows = (view: PlanView, position: Position, margin = 0): boolean =>
  view.sideOf(position) === 0 && isOnPaper(view, view.toPaper(position), margin);

const RUN = 64;
const runBounds = new WeakMap<readonly Position[], Bounds[]>();

/**
 * The runs of a long list that may touch the view, as first and last places. Each ends where the
 * next begins. A long trench has many views, and each shows little of it.
 */
export function runsNear(view: PlanView, positions: readonly Position[]): [number, number][] {
  const last = positions.length - 1;
  if (last <= RUN) return last < 0 ? [] : [[0, last]];
  if (!runBounds.has(positions))
    runBounds.set(
      positions,
      range(0, last, RUN).map((at) => boundsOf(positions.slice(at, at + RUN + 1))!),
    );
  const runs: [number, number][] = [];
  runBounds.get(positions)!.forEach(({ west, south, east, north }, index) => {
    if (view.sideOf({ lat: south, lon: west }) & view.sideOf({ lat: north, lon: east })) return;
    const [start, end] = [index * RUN, Math.min(last, (index + 1) * RUN)];
    if (runs.at(-1)?.[1] === start) runs.at(-1)![1] = end;
    else runs.push([start, end]);
  });
  return runs;
}
