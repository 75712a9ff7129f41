import { planeAt } from '../geometry';
import { anchorId } from '../layout';
import type { Tables, TrenchRecords } from '../records';
import type { Position } from '../schema';
import { revise } from './rows';

/** The ids of the points and areas that tape measurements hold together with this one. */
export function figureOf(records: Tables, memberId: string): Set<string> {
  const links = records.points.flatMap((point) =>
    (point.measurements ?? []).map(({ from }) => [point.id, anchorId(from)] as const),
  );
  const members = new Set([memberId]);
  for (let known = 0; known < members.size;) {
    known = members.size;
    for (const [a, b] of links) if (members.has(a) || members.has(b)) members.add(a).add(b);
  }
  return members;
}

/** Turns a figure clockwise about `from`, and slides `from` onto `to`. */
export interface FigureMove {
  from: Position;
  to: Position;
  turnDeg: number;
}

/** Every distance within the figure is kept. A GPS point in it counts as moved. */
export function withFigureMoved(
  records: TrenchRecords,
  memberId: string,
  { from, to, turnDeg }: FigureMove,
): TrenchRecords {
  const members = figureOf(records, memberId);
  const [before, after] = [planeAt(from), planeAt(to)];
  const [sin, cos] = [Math.sin((turnDeg * Math.PI) / 180), Math.cos((turnDeg * Math.PI) / 180)];
  function moved(position: Position): Position {
    const { eastM, northM } = before.toOffset(position);
    return after.toPosition({
      eastM: eastM * cos + northM * sin,
      northM: northM * cos - eastM * sin,
    });
  }
  return {
    ...records,
    points: revise(records.points, (point) => {
      if (!members.has(point.id)) return point;
      const source = point.source === 'tape' ? 'tape' : 'crosshair';
      return { ...point, ...moved(point), source, accuracyM: undefined };
    }),
    areas: revise(records.areas, (area) =>
      members.has(area.id) ? { ...area, corners: area.corners.map(moved) } : area,
    ),
  };
}
