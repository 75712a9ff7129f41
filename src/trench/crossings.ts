import { bearingDeg, distanceM } from './geometry';
import { laidLine, layoutOf } from './layout';
import type { Tables } from './records';
import type { Point, PointInstallation } from './schema';

export interface Crossing {
  part: PointInstallation;
  point: Point;
  /** The way it runs, clockwise from north. */
  headingDeg: number;
}

/** What crosses the trench. One with no direction lies square across, and needs a line to cross. */
export function crossingsOf(records: Tables): Crossing[] {
  return records.pointInstallations.flatMap((part) => {
    if (part.kind !== 'crossing' && part.crossingDeg === undefined) return [];
    const point = layoutOf(records).pointById.get(part.pointId)!;
    const { path } = laidLine(records, point.lineId)!;
    const index = path.indexOf(point);
    const [from = point, to = point] = [path[index - 1], path[index + 1]];
    if (distanceM(from, to) === 0) return [];
    return { part, point, headingDeg: bearingDeg(from, to) + (part.crossingDeg ?? 90) };
  });
}
