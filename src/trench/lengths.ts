import { readingsNaming } from './fit/figures';
import { holdOf } from './fit/holds';
import { UNKNOWN_ACCURACY_M } from './fit/net';
import { distanceM } from './geometry';
import { layoutOf } from './layout';
import { distanceBetween, turnBetween } from './readings';
import type { Tables } from './records';
import type { Anchor, Point } from './schema';

export interface Length {
  lengthM: number;
  /** Every stretch of it was taped, or lies between fixed points. */
  isMeasured: boolean;
}

const anchorOf = ({ id }: Point): Anchor => ({ pointId: id });

const isRead = (records: Tables, { id }: Point): boolean => readingsNaming(records, id).length > 0;

function isFixed(records: Tables, point: Point): boolean {
  return isRead(records, point)
    ? holdOf(records, anchorOf(point)) === 'fixed'
    : point.source === 'survey';
}

function stretchLength(records: Tables, a: Point, b: Point): Length | undefined {
  const lengthM = distanceM(a, b);
  if (isRead(records, a) && distanceBetween(records, anchorOf(a), anchorOf(b)))
    return { lengthM, isMeasured: true };
  let isMeasured = true;
  for (const point of [a, b]) {
    if (point.source === 'tape' || isFixed(records, point)) continue;
    if (point.source === 'gps' && lengthM <= 2 * (point.accuracyM ?? UNKNOWN_ACCURACY_M))
      return undefined;
    isMeasured = false;
  }
  return { lengthM, isMeasured };
}

function isStraightAt(records: Tables, path: readonly Point[], index: number): boolean {
  if (index >= path.length - 1 || !isRead(records, path[index]!)) return false;
  const [from, at, to] = path.slice(index - 1, index + 2).map(anchorOf);
  return turnBetween(records, from!, at!, to!)?.turnDeg === 0;
}

function totalLength(records: Tables, paths: readonly (readonly Point[])[]): Length | undefined {
  const total = { lengthM: 0, isMeasured: true };
  for (const path of paths) {
    for (let start = 0, end = 1; end < path.length; start = end++) {
      while (isStraightAt(records, path, end)) end++;
      let parts = [];
      for (let i = start; i < end; i++) parts.push(stretchLength(records, path[i]!, path[i + 1]!));
      // A straight run is as long as its ends are apart, wherever the points between may lie.
      if (parts.includes(undefined)) parts = [stretchLength(records, path[start]!, path[end]!)];
      for (const part of parts) {
        if (!part) return undefined;
        total.lengthM += part.lengthM;
        total.isMeasured &&= part.isMeasured;
      }
    }
  }
  return total.lengthM > 0 ? total : undefined;
}

/** Along these points. Nothing where it would mean nothing, as between GPS points that lie close. */
export function lengthOf(records: Tables, path: readonly Point[]): Length | undefined {
  return totalLength(records, [path]);
}

export function trenchLength(records: Tables): Length | undefined {
  return totalLength(
    records,
    layoutOf(records).lines.map(({ path }) => path),
  );
}

/** Two neighbours with no length between them lie closer than their accuracy. */
export function needsLengths(records: Tables, path: readonly Point[]): boolean {
  return path.slice(1).some((point, i) => {
    const last = path[i]!;
    const isClose = distanceM(last, point) < Math.max(last.accuracyM ?? 0, point.accuracyM ?? 0);
    return isClose && !stretchLength(records, last, point);
  });
}
