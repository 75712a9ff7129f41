import { formatFixed } from '@/i18n/format';
import { distanceM } from '@/trench/geometry';
import { anchorPosition } from '@/trench/layout';
import type { Position } from '@/trench/schema';
import { inks, lettering } from '../inks';
import { segment } from '../paths';
import { group, path, text, type Paint, type Shape, type Xy } from '../shapes';
import { textWidth } from '../textWidth';
import { middleOf } from './planAreas';
import { isOnPaper } from './PlanView';
import type { Sheet } from './Sheet';

export const dimensionPaint: Paint = { stroke: inks.blue, strokeWidth: 0.45 };

const style = lettering(7, 'mono', inks.blue);
/** How far a dimension stands from the wall or trench that it runs along. */
const STAND_OFF = 16;
/** Shorter than this on paper, its two ticks would touch. */
const SHORTEST = 10;
/** If the ends are no longer as far apart as was measured, one of them has since been moved. */
const SLACK_M = 0.05;

/** A dimension along the x axis from 0 to `length`, standing `off` below what it measures. */
export function dimensionPath(length: number, off: number): string {
  const end = (x: number): string =>
    segment(x - 2, off + 2, x + 2, off - 2) +
    (off ? segment(x, Math.sign(off) * 3, x, off + Math.sign(off) * 3) : '');
  return segment(0, off, length, off) + end(0) + end(length);
}

/** `standOff` is positive away from `middle`, and 0 for a line straight between the two. */
function dimension(
  { view, space, language }: Sheet,
  ends: [Position, Position],
  lengthM: number,
  standOff: number,
  middle: Xy,
): Shape[] {
  const [from, to] = ends.map(view.toPaper).sort((a, b) => a[0] - b[0]) as [Xy, Xy];
  const length = Math.hypot(to[0] - from[0], to[1] - from[1]);
  if (length < SHORTEST || !isOnPaper(view, from) || !isOnPaper(view, to)) return [];
  if (Math.abs(distanceM(...ends) - lengthM) > SLACK_M) return [];
  const [cos, sin] = [(to[0] - from[0]) / length, (to[1] - from[1]) / length];
  const middleIsBelow = (middle[1] - from[1]) * cos - (middle[0] - from[0]) * sin > 0;
  const off = middleIsBelow ? -standOff : standOff;
  const onPaper = (x: number, y: number): Xy => [
    from[0] + x * cos - y * sin,
    from[1] + x * sin + y * cos,
  ];

  const words = `${formatFixed(lengthM, language, 2)} m`;
  const width = textWidth(words, style);
  const lettersAt = (x: number): Xy[] =>
    [...words].map((_, i) => onPaper(x + ((i + 0.5) / words.length - 0.5) * width, off - 5));
  const isClear = ([x, y]: Xy): boolean =>
    space.isFree({ x: x - 2, y: y - 2, width: 4, height: 4 });
  const x = [0.5, 0.3, 0.7]
    .map((fraction) => fraction * length)
    .find((at) => Math.min(at, length - at) > width / 2 + 2 && lettersAt(at).every(isClear));
  const shapes: Shape[] = [path(dimensionPath(length, off), dimensionPaint)];
  const placing = { at: from, turnDeg: (Math.atan2(sin, cos) * 180) / Math.PI };
  space.avoid([onPaper(0, 0), onPaper(0, off), onPaper(length, off), onPaper(length, 0)]);
  if (x !== undefined) {
    for (const letter of lettersAt(x)) space.blockAround(letter, 4);
    return [group([...shapes, text(words, [x, off - 2.5], style, 'middle')], placing)];
  }
  const aside = { gaps: [8, 16, 26], leaderFrom: 0, leaderColor: inks.blue };
  const label = space.place(onPaper(length / 2, off), [{ words, style }], aside);
  return label ? [group(shapes, placing), ...label] : [];
}

/** The tape's readings, as dimension lines. */
export async function dimensions(sheet: Sheet): Promise<Shape[]> {
  const { records, view, pause } = sheet;
  const shapes: Shape[] = [];
  for (const { taped, corners } of records.areas) {
    const [a, b, c] = corners as [Position, Position, Position];
    if (!taped) continue;
    const middle = middleOf(corners.map(view.toPaper));
    shapes.push(...dimension(sheet, [a, b], taped.wallM, -STAND_OFF, middle));
    shapes.push(...dimension(sheet, [b, c], taped.depthM, -STAND_OFF, middle));
  }
  for (const point of records.points) {
    const { measurements } = point;
    if (!measurements) continue;
    await pause();
    // A single reading runs along the trench; two cross the ground from fixed points.
    const standOff = measurements.length === 1 ? STAND_OFF : 0;
    for (const { from, distanceM: lengthM } of measurements) {
      const start = anchorPosition(records, from);
      const middle: Xy = [view.width / 2, view.height / 2];
      if (start) shapes.push(...dimension(sheet, [start, point], lengthM, standOff, middle));
    }
  }
  return shapes;
}
