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

function doubtM(records: Tables, point: Point): number {
  return point.source === 'gps' && holdOf(records, anchorOf(point)) === 'gps'
    ? (point.accuracyM ?? UNKNOWN_ACCURACY_M)
    : 0;
}

function stretchLength(records: Tables, a: Point, b: Point): Length | undefined {
  const lengthM = distanceM(a, b);
  if (distanceBetween(records, anchorOf(a), anchorOf(b))) return { lengthM, isMeasured: true };
  const worstM = Math.max(doubtM(records, a), doubtM(records, b));
  if (worstM > 0 && lengthM <= 2 * worstM) return undefined;
  const isMeasured = [a, b].every(
    (point) => point.source === 'tape' || holdOf(records, anchorOf(point)) === 'fixed',
  );
  return { lengthM, isMeasured };
}

function total(lengths: readonly (Length | undefined)[]): Length | undefined {
  const sum = { lengthM: 0, isMeasured: true };
  for (const length of lengths) {
    if (!length) return undefined;
    sum.lengthM += length.lengthM;
    sum.isMeasured &&= length.isMeasured;
  }
  return sum.lengthM > 0 ? sum : undefined;
}

function stretchLengths(records: Tables, path: readonly Point[]): (Length | undefined)[] {
  const lengths: (Length | undefined)[] = [];
  for (let start = 0, end = 1; end < path.length; start = end++) {
    const anchorAt = (index: number): Anchor => anchorOf(path[index]!);
    const isStraightAt = (index: number): boolean =>
      turnBetween(records, anchorAt(index - 1), anchorAt(index), anchorAt(index + 1))?.turnDeg ===
      0;
    while (end < path.length - 1 && isStraightAt(end)) end++;
    const own = path
      .slice(start, end)
      .map((point, i) => stretchLength(records, point, path[start + i + 1]!));
    // A straight run is as long as its ends are apart, wherever the points between may lie.
    lengths.push(
      ...(own.includes(undefined) ? [stretchLength(records, path[start]!, path[end]!)] : own),
    );
  }
  return lengths;
}

/** Along these points. Nothing where it would mean nothing, as between GPS points that lie close. */
export function lengthOf(records: Tables, path: readonly Point[]): Length | undefined {
  return total(stretchLengths(records, path));
}

export function trenchLength(records: Tables): Length | undefined {
  return total(layoutOf(records).lines.flatMap(({ path }) => stretchLengths(records, path)));
}

/** Two neighbours with no length between them lie closer than their accuracy. */
export function needsLengths(records: Tables, path: readonly Point[]): boolean {
  return path.slice(1).some((point, i) => {
    const last = path[i]!;
    const isClose = distanceM(last, point) < Math.max(last.accuracyM ?? 0, point.accuracyM ?? 0);
    return isClose && !stretchLength(records, last, point);
  });
}
