import { clipPolyline, type Point as Pair } from 'lineclip';
import maxBy from 'lodash/maxBy';
import type { Xy } from '@/drawing/shapes';
import type { Position } from '@/trench/schema';
import { screenOf, zoomOf, type Size } from './camera';
import { holds, type Extent } from './extent';
import type { MapCamera, MapLabel, MapPoint, MapShapes } from './MapViewProps';
import { mercatorAt } from './mercator';

/** Each marker and label is a view of the platform's, so their number is what a crowded map costs. */
export const MAX_MARKERS = 60;
const MAX_LABELS = 24;
const FIRST_CELL_DP = 32;
/** A name hangs from a pole on its point. Text is monospaced, so its size is known unmeasured. */
export const FLAG = { fontSize: 13, heightDp: 16, poleDp: 12, tallPoleDp: 20, mostLetters: 24 };
export const LABEL = { fontSize: 12, heightDp: 15, mostLetters: 28 };
export const TEXT_PADDING_DP = 2;
const GLYPH_REACH_DP = 10;
/** Half of a gloved thumb's target. */
const THUMB_REACH_DP = 28;
/** A shorter line would be hidden by its label. */
const LEAST_LABELLED_DP = 40;

export interface Marker extends MapPoint {
  /** Not where it would cover another name. */
  showsName: boolean;
}

interface Placed {
  point: MapPoint;
  at: Xy;
}

type Box = readonly [left: number, top: number, right: number, bottom: number];

const meet = (a: Box, b: Box): boolean => a[0] < b[2] && b[0] < a[2] && a[1] < b[3] && b[1] < a[3];
const around = ([x, y]: Xy, halfWidth: number, halfHeight = halfWidth): Box => [
  x - halfWidth,
  y - halfHeight,
  x + halfWidth,
  y + halfHeight,
];

export const textWidthDp = (text: string, type: typeof LABEL): number =>
  Math.ceil(Math.min(text.length, type.mostLetters) * type.fontSize * 0.6) +
  2 * TEXT_PADDING_DP +
  1;

function flagOf({ point, at: [x, y] }: Placed): Box {
  const bottom = y - (point.selected ? FLAG.tallPoleDp : FLAG.poleDp);
  return [x, bottom - FLAG.heightDp, x + textWidthDp(point.name, FLAG), bottom];
}

/** One to a cell, in cells that grow until few enough are left. */
function thinned(placed: Placed[], cellDp: number): Placed[] {
  if (placed.length <= MAX_MARKERS) return placed;
  const taken = new Set<string>();
  const kept = placed.filter(({ at }) => {
    const cell = `${Math.floor(at[0] / cellDp)} ${Math.floor(at[1] / cellDp)}`;
    return !taken.has(cell) && taken.add(cell);
  });
  return thinned(kept, cellDp * 2);
}

/**
 * The points that get a marker. In a crowd the selected, the kept and the newest always do; then
 * those with a symbol, then the earliest, so that the choice holds still as the trench grows.
 */
export function markersIn(points: readonly MapPoint[], extent: Extent): Marker[] {
  const { toXy } = mercatorAt(extent.zoom);
  const newest = points.at(-1);
  const certain: Placed[] = [];
  const symbols: Placed[] = [];
  const dots: Placed[] = [];
  for (const point of points) {
    if (!holds(extent, point.position)) continue;
    const placed = { point, at: toXy(point.position) };
    if (point.selected || point.keepsName) certain.unshift(placed);
    else (point === newest ? certain : point.symbol ? symbols : dots).push(placed);
  }
  const flags: Box[] = [];
  return certain.concat(thinned(symbols.concat(dots), FIRST_CELL_DP)).map((placed) => {
    const { name, selected, keepsName } = placed.point;
    const flag = flagOf(placed);
    const showsName =
      !!name && (selected || keepsName || !flags.some((other) => meet(flag, other)));
    if (showsName) flags.push(flag);
    return { ...placed.point, showsName };
  });
}

/** Spots for a label on the longest stretch that is in view, the middle first. */
function spotsAlong(path: Xy[], { width, height }: Size): Xy[] {
  const stretches = clipPolyline(path as Pair[], [0, 0, width, height]).flatMap((run) =>
    run.slice(1).map((to, i) => {
      const from = run[i]!;
      return { from, to, lengthDp: Math.hypot(to[0] - from[0], to[1] - from[1]) };
    }),
  );
  const longest = maxBy(stretches, 'lengthDp');
  if (!longest || stretches.reduce((sum, each) => sum + each.lengthDp, 0) < LEAST_LABELLED_DP)
    return [];
  const { from, to } = longest;
  return [0.5, 0.35, 0.65].map((share) => [
    from[0] + (to[0] - from[0]) * share,
    from[1] + (to[1] - from[1]) * share,
  ]);
}

/** The labels in view that cover no point, name or earlier label. */
export function labelsIn(
  { lines, labels = [] }: Pick<MapShapes, 'lines' | 'labels'>,
  markers: readonly Marker[],
  camera: MapCamera,
  size: Size,
): MapLabel[] {
  const { toXy, toPosition } = screenOf(camera, size);
  const taken = markers.flatMap((point) => {
    const at = toXy(point.position);
    return [around(at, GLYPH_REACH_DP), ...(point.showsName ? [flagOf({ point, at })] : [])];
  });
  const shown: MapLabel[] = [];
  function place(label: Omit<MapLabel, 'position'>, spots: Xy[]): void {
    const boxAt = (at: Xy): Box =>
      around(at, textWidthDp(label.text, LABEL) / 2, LABEL.heightDp / 2);
    const isFree = (box: Box): boolean =>
      meet(box, [0, 0, size.width, size.height]) && !taken.some((other) => meet(box, other));
    const spot = shown.length < MAX_LABELS && spots.find((at) => isFree(boxAt(at)));
    if (!spot) return;
    taken.push(boxAt(spot));
    shown.push({ ...label, position: toPosition(spot) });
  }
  for (const label of labels) place(label, [toXy(label.position)]);
  for (const { id, label, path } of lines)
    if (label) place({ id, text: label }, spotsAlong(path.map(toXy), size));
  return shown;
}

/** The point that a tap was meant for: one right under it, else a name, else one within reach. */
export function pointAt(
  points: readonly MapPoint[],
  markers: readonly Marker[],
  tap: Position,
  camera: MapCamera,
): string | undefined {
  const { toXy } = mercatorAt(zoomOf(camera));
  const [x, y] = toXy(tap);
  let nearest = { id: undefined as string | undefined, awayDp: THUMB_REACH_DP };
  for (const { id, position } of points) {
    const at = toXy(position);
    const awayDp = Math.hypot(at[0] - x, at[1] - y);
    if (awayDp < nearest.awayDp) nearest = { id, awayDp };
  }
  if (nearest.awayDp <= GLYPH_REACH_DP) return nearest.id;
  const named = markers.find(
    (point) =>
      point.showsName && meet(flagOf({ point, at: toXy(point.position) }), around([x, y], 2)),
  );
  return named?.id ?? nearest.id;
}
