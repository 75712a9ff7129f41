import chunk from 'lodash/chunk';
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import { planeAt, type Offset } from '@/trench/geometry';
import { layoutOf, positionsOf } from '@/trench/layout';
import type { Tables } from '@/trench/records';
import type { Position } from '@/trench/schema';
import { sketchOf, type Sketch } from '@/trench/sketch';
import { inks, lettering } from './inks';
import { linearPaint, symbolShape } from './installationStyle';
import { offsetLine } from './offsetLine';
import { circle, polygon, polyline } from './paths';
import { path, text, type Drawing, type Shape, type Xy } from './shapes';
import { strandsOf } from './strands';

type Size = Omit<Drawing, 'shapes'>;

/** Past this, points and pipes are too close to tell apart at a glance, and slow to draw. */
const MOST_POINTS = 120;
const LANE = 4;
const NAME_ROOM = 24;

/** Takes metres east and north to the middle of the drawing, north up. */
function fitting(all: readonly Xy[], { width, height }: Size, margin: number): (at: Xy) => Xy {
  const [xs, ys] = [all.map((at) => at[0]), all.map((at) => at[1])];
  const [west, east, south, north] = [
    Math.min(...xs),
    Math.max(...xs),
    Math.min(...ys),
    Math.max(...ys),
  ];
  const scale = Math.min(
    (width - 2 * margin) / Math.max(1, east - west),
    (height - 2 * margin) / Math.max(1, north - south),
  );
  return ([x, y]) => [
    width / 2 + (x - (west + east) / 2) * scale,
    height / 2 - (y - (south + north) / 2) * scale,
  ];
}

/** The bare shape of a trench. Nothing when it has no position. */
export function sketchDrawing(sketch: Sketch, size: Size, margin = 6): Drawing | undefined {
  const pairs = (run: number[]): Xy[] => chunk(run, 2) as unknown as Xy[];
  const [lines, areas] = [
    sketch.lines.map(pairs).filter((line) => line.length),
    sketch.areas.map(pairs),
  ];
  if (lines.length + areas.length === 0) return undefined;
  const place = fitting([...lines, ...areas].flat(), size, margin);
  const outline = (runs: Xy[][]): string => runs.map((run) => polyline(run.map(place))).join('');
  const ends = lines
    .flatMap((line) => [line[0]!, line.at(-1)!])
    .map((end) => circle(place(end), 2.5));
  const shapes = [
    path(outline(areas), { stroke: inks.pencil, strokeWidth: 1 }),
    path(outline(lines), { stroke: inks.blue, strokeWidth: 2.5 }),
    path(ends.join(''), { fill: inks.blue }),
  ];
  return { ...size, shapes: shapes.filter(({ d }) => d) };
}

/** A small plan, with the pipes in their colours and as many names as have room. */
export function planAtAGlance(records: Tables, size: Size): Drawing | undefined {
  const positions = positionsOf(records);
  if (positions.length === 0 || positions.length > MOST_POINTS)
    return sketchDrawing(sketchOf(records), size, 16);
  const { toOffset } = planeAt(positions[0]!);
  const offsets = positions.map(toOffset);
  const span = (axis: keyof Offset): number =>
    maxBy(offsets, axis)![axis] - minBy(offsets, axis)![axis];
  // The drawing is wide, so a trench that runs north and south is laid on its side.
  const isTurned = span('northM') > span('eastM');
  function metres(position: Position): Xy {
    const { eastM, northM } = toOffset(position);
    return isTurned ? [-northM, eastM] : [eastM, northM];
  }
  const place = fitting(positions.map(metres), size, 22);
  const at = (position: Position): Xy => place(metres(position));
  const { lines, points } = layoutOf(records);
  const strands = strandsOf(records);

  const shapes: Shape[] = [
    text(isTurned ? '←N' : '↑N', [6, 16], lettering(12, 'mono', inks.pencil)),
    ...records.areas.map(({ kind, corners }) =>
      kind === 'existing'
        ? path(polyline(corners.map(at)), { stroke: inks.rule, strokeWidth: 3 })
        : path(polygon(corners.map(at)), { stroke: inks.pencil, strokeWidth: 1, fill: inks.paper }),
    ),
    ...lines.map((line) =>
      path(
        polyline(line.path.map(at)),
        strands.length
          ? { stroke: inks.rule, strokeWidth: 1 }
          : { stroke: inks.ink, strokeWidth: 3 },
      ),
    ),
    ...strands.map(({ installation, points: route, lanes }) =>
      path(
        polyline(
          offsetLine(
            route.map(at),
            lanes.map((lane) => lane * LANE),
          ),
        ),
        linearPaint(installation.type, 2.4),
      ),
    ),
  ];
  const named: Xy[] = [];
  for (const [index, point] of points.entries()) {
    const [x, y] = at(point);
    const part = records.pointInstallations.find(({ pointId }) => pointId === point.id);
    shapes.push(
      part
        ? symbolShape(part.kind, [x, y], 7)
        : path(circle([x, y], 3.5), { fill: inks.paper, stroke: inks.ink, strokeWidth: 1.5 }),
    );
    if (named.some((other) => Math.hypot(other[0] - x, other[1] - y) < NAME_ROOM)) continue;
    named.push([x, y]);
    const [nextX, nextY] = at(points[index + 1] ?? points[index - 1] ?? point);
    const isUpright = Math.abs(nextY - y) > Math.abs(nextX - x);
    const [where, anchor] = isUpright
      ? ([[x + 12, y + 2], 'start'] as const)
      : ([[x, y - 14], 'middle'] as const);
    shapes.push(text(point.name.slice(0, 8), where, lettering(12, 'mono'), anchor));
  }
  return { ...size, shapes: shapes.filter((shape) => shape.kind !== 'path' || shape.d) };
}
