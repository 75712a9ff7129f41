import groupBy from 'lodash/groupBy';
import minBy from 'lodash/minBy';
import range from 'lodash/range';
import { distanceM, nearest } from '../geometry';
import { layoutOf, type LaidLine } from '../layout';
import type { Tables, TrenchRecords } from '../records';
import type { Line, Point } from '../schema';
import { highestNumber } from './freeNames';

/** Their new points in a row, and the nearest on each side of them that this device has. */
interface Run {
  line: Line;
  points: Point[];
  after?: Point;
  before?: Point;
}

export interface Placed extends Pick<Tables, 'lines' | 'points'> {
  /** The lines made for stretches that could not go on where they did on the other device. */
  branchIds: string[];
}

/** Each line after the one that it branches from. */
function parentsFirst(records: Tables): LaidLine[] {
  const { lines, pointById } = layoutOf(records);
  const children = groupBy(lines, ({ line }) => pointById.get(line.parentPointId!)?.lineId ?? '');
  const order = [...children['']!];
  for (const { line } of order) {
    if (Object.hasOwn(children, line.id)) order.push(...children[line.id]!);
  }
  return order;
}

/** Our lines, as their points are put into them. */
class Lines {
  readonly lines: Map<string, Line>;
  readonly branchIds: string[] = [];
  /** Each line's own points, in order. */
  private readonly own: Map<string, Point[]>;
  private readonly here: Map<string, Point>;
  private readonly mainId: string;
  private lastLineNo: number;

  constructor(
    ours: TrenchRecords,
    private readonly isDeleted: (id: string) => boolean,
    private readonly newId: () => string,
  ) {
    const { lines, pointById } = layoutOf(ours);
    this.lines = new Map(ours.lines.map((line) => [line.id, line]));
    this.own = new Map(lines.map(({ line, points }) => [line.id, points]));
    this.here = new Map(pointById);
    this.mainId = lines[0]!.line.id;
    this.lastLineNo = highestNumber(ours.lines.map(({ label }) => label));
  }

  point(id: string | undefined): Point | undefined {
    return this.here.get(id!);
  }

  /** Every point, with `seq` raised only where new points need the room. */
  numbered(): Map<string, Point> {
    const numbered = new Map<string, Point>();
    for (const points of this.own.values()) {
      let last: number | undefined;
      for (const point of points) {
        const seq = point.seq > (last ?? -Infinity) ? point.seq : (last ?? 0) + 1;
        numbered.set(point.id, seq === point.seq ? point : { ...point, seq });
        last = seq;
      }
    }
    return numbered;
  }

  private insert(lineId: string, index: number, run: readonly Point[]): true {
    const own = this.own.get(lineId) ?? [];
    const points = run.map((point) => ({ ...point, lineId, seq: -Infinity }));
    for (const point of points) this.here.set(point.id, point);
    this.own.set(lineId, own.slice(0, index).concat(points, own.slice(index)));
    return true;
  }

  /** Between `from` and a later point of the same line, wherever that is the least detour. */
  private between(from: Point, to: Point, run: readonly Point[]): boolean {
    const parent = this.point(this.lines.get(to.lineId)!.parentPointId);
    const path = [parent, ...this.own.get(to.lineId)!];
    const [start, end] = [path.indexOf(from), path.indexOf(to)];
    if (start < 0 || start > end) return false;
    const detourM = (at: number): number =>
      distanceM(path[at]!, run[0]!) +
      distanceM(run.at(-1)!, path[at + 1]!) -
      distanceM(path[at]!, path[at + 1]!);
    return this.insert(to.lineId, minBy(range(start, end), detourM)!, run);
  }

  /** On from the last point of its line, unless that line has been closed into a ring here. */
  private append(end: Point, run: readonly Point[], theirs: Line): boolean {
    const own = this.own.get(end.lineId)!;
    if (own.at(-1) !== end || (this.lines.get(end.lineId)!.ring && !theirs.ring)) return false;
    return this.insert(end.lineId, own.length, run);
  }

  private prepend(start: Point, run: readonly Point[], theirs: Line): boolean {
    if (this.own.get(this.mainId)![0] !== start) return false;
    return (
      (!this.lines.get(this.mainId)!.ring || !!theirs.ring) && this.insert(this.mainId, 0, run)
    );
  }

  /** Their own branch keeps its identity. Any other stretch gets a line made for it. */
  private branch(from: Point, run: readonly Point[], theirs: Line, isItsStart: boolean): void {
    const isNew = isItsStart && !this.lines.has(theirs.id) && !this.isDeleted(theirs.id);
    const { trenchId, label } = theirs;
    const number = String(this.lastLineNo + 1);
    const line: Line = isNew
      ? {
          ...theirs,
          label: /^\d+$/.test(label) && Number(label) <= this.lastLineNo ? number : label,
        }
      : { id: this.newId(), trenchId, kind: 'branch', label: number };
    this.lines.set(line.id, { ...line, parentPointId: from.id });
    this.lastLineNo = highestNumber([line.label], this.lastLineNo);
    if (!isNew) this.branchIds.push(line.id);
    this.insert(line.id, 0, run);
  }

  place({ line, points, after, before }: Run): void {
    const reversed = [...points].reverse();
    if (after && before) {
      if (this.between(after, before, points) || this.between(before, after, reversed)) return;
    } else if (before) {
      if (this.prepend(before, points, line)) return;
      // An earlier import may have laid their stretch the other way round, as a branch.
      if (before.lineId !== line.id && this.append(before, reversed, line)) return;
      return this.branch(before, reversed, line, false);
    }
    const from = after ?? nearest([...this.here.values()], points[0]!)?.item;
    if (!from) return void this.insert(this.mainId, 0, points);
    const isItsStart = line.kind === 'branch' && (!after || after.id === line.parentPointId);
    if (after && !before && !isItsStart) {
      if (this.append(after, points, line)) return;
      if (after.lineId !== line.id && this.prepend(after, reversed, line)) return;
    }
    this.branch(from, points, line, isItsStart);
  }
}

/**
 * Our lines and points, with those of theirs that we lack. A point is known by its id alone, since
 * what is the main line on one device may be a branch on the other.
 */
export function placePoints(
  ours: TrenchRecords,
  theirs: TrenchRecords,
  isDeleted: (id: string) => boolean,
  newId: () => string,
): Placed {
  const lines = new Lines(ours, isDeleted, newId);
  const fresh = theirs.points.filter(({ id }) => !lines.point(id) && !isDeleted(id));
  if (fresh.length === 0) return { lines: ours.lines, points: ours.points, branchIds: [] };
  for (const { line, points } of parentsFirst(theirs)) {
    let run: Run = { line, points: [], after: lines.point(line.parentPointId) };
    for (const point of points) {
      const known = lines.point(point.id);
      if (known && run.points.length > 0) lines.place({ ...run, before: known });
      if (known) run = { line, points: [], after: known };
      else if (!isDeleted(point.id)) run.points.push(point);
    }
    if (run.points.length > 0) lines.place(run);
  }
  const numbered = lines.numbered();
  return {
    lines: [...lines.lines.values()],
    points: ours.points.concat(fresh).map(({ id }) => numbered.get(id)!),
    branchIds: lines.branchIds,
  };
}
