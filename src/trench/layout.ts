import type { Tables } from './records';
import type { Anchor, Corner, Line, LinearInstallation, Point, Position } from './schema';

export interface LaidLine {
  line: Line;
  /** The line's own points, in order. */
  points: Point[];
  /** What is drawn: a branch begins at its parent point, and a ring ends where it began. */
  path: Point[];
}

export interface Layout {
  /** The main line first. */
  lines: LaidLine[];
  /** Every point, line by line. */
  points: Point[];
  pointById: ReadonlyMap<string, Point>;
  lineById: ReadonlyMap<string, LaidLine>;
}

const layouts = new WeakMap<Tables['points'], { lines: Tables['lines']; layout: Layout }>();

/** How the points hang together. Computed once for each state of the points and lines. */
export function layoutOf({ lines, points }: Pick<Tables, 'lines' | 'points'>): Layout {
  const known = layouts.get(points);
  if (known?.lines === lines) return known.layout;

  const pointById = new Map<string, Point>();
  const ownPoints = new Map(lines.map((line) => [line.id, [] as Point[]]));
  for (const point of points) {
    pointById.set(point.id, point);
    ownPoints.get(point.lineId)?.push(point);
  }
  const laid = [...lines]
    .sort((a, b) => Number(b.kind === 'main') - Number(a.kind === 'main'))
    .map((line): LaidLine => {
      const own = (ownPoints.get(line.id) ?? []).sort((a, b) => a.seq - b.seq);
      const parent = pointById.get(line.parentPointId ?? '');
      const open = parent ? [parent].concat(own) : own;
      return { line, points: own, path: line.ring ? open.concat(open.slice(0, 1)) : open };
    });
  const ordered = ([] as Point[]).concat(...laid.map((line) => line.points));
  const lineById = new Map(laid.map((each) => [each.line.id, each]));
  const layout = { lines: laid, points: ordered, pointById, lineById };
  layouts.set(points, { lines, layout });
  return layout;
}

export function laidLine(records: Tables, lineId: string): LaidLine | undefined {
  return layoutOf(records).lineById.get(lineId);
}

const previousPoints = new WeakMap<Layout, Map<Point, Point | undefined>>();

/** For each point, the next one on the way back to the start of the main line. */
function previousOf(layout: Layout): ReadonlyMap<Point, Point | undefined> {
  if (!previousPoints.has(layout)) {
    const previous = new Map<Point, Point | undefined>();
    for (const { line, points } of layout.lines) {
      const parent = layout.pointById.get(line.parentPointId ?? '');
      points.forEach((point, i) => previous.set(point, points[i - 1] ?? parent));
    }
    previousPoints.set(layout, previous);
  }
  return previousPoints.get(layout)!;
}

export type Extent = Pick<LinearInstallation, 'wholeLineId' | 'fromPointId' | 'toPointId'>;

/**
 * The points that a linear installation passes, from end to end. Only a whole-line installation
 * takes a ring's closing stretch, so closing a ring never sends a recorded pipe another way.
 */
export function routeOf(records: Tables, extent: Extent): Point[] {
  if (extent.wholeLineId) return laidLine(records, extent.wholeLineId)?.path ?? [];
  const layout = layoutOf(records);
  const previous = previousOf(layout);
  const ways = [extent.fromPointId, extent.toPointId].map((id) => [layout.pointById.get(id ?? '')]);
  const seen = new Map<Point, number>();
  // Both ends go back a step at a time, so the walk is no longer than twice the route.
  for (let step = 0; ways.some((way) => way[step]); step++) {
    for (const [end, way] of ways.entries()) {
      const point = way[step];
      if (!point || seen.get(point) === end) continue;
      if (seen.has(point)) {
        const [from, to] = ways.map((each) => each.slice(0, each.indexOf(point)) as Point[]);
        return from!.concat(point, to!.reverse());
      }
      seen.set(point, end);
      way.push(previous.get(point));
    }
  }
  return [];
}

export function anchorId(anchor: Anchor): string {
  return 'pointId' in anchor ? anchor.pointId : anchor.areaId;
}

/** The same for two anchors that name the same point or corner. */
export function anchorKey(anchor: Anchor): string {
  return 'pointId' in anchor ? anchor.pointId : `${anchor.areaId} ${anchor.corner}`;
}

/** The point or the corner itself. */
export function anchorPosition(records: Tables, anchor: Anchor): Corner | undefined {
  return 'pointId' in anchor
    ? layoutOf(records).pointById.get(anchor.pointId)
    : records.areas.find((area) => area.id === anchor.areaId)?.corners[anchor.corner];
}

/** Every position on the plan: points and area corners. */
export function positionsOf({ points, areas }: Tables): Position[] {
  return [...points, ...areas.flatMap((area) => area.corners)];
}

/** Records that belong to points, in the order of their points along the trench. */
export function inPointOrder<R extends { pointId: string }>(
  records: Tables,
  rows: readonly R[],
): R[] {
  const place = new Map(layoutOf(records).points.map((point, index) => [point.id, index]));
  return [...rows].sort((a, b) => place.get(a.pointId)! - place.get(b.pointId)!);
}
