import { formatTaped } from '@/i18n/format';
import { distanceM } from '@/trench/geometry';
import { anchorPosition } from '@/trench/layout';
import type { Position } from '@/trench/schema';
import { inks, lettering } from '../inks';
import { segment } from '../paths';
import { group, path, text, type Paint, type Shape, type Xy } from '../shapes';
import { textWidth } from '../textWidth';
import { middleOf } from './planAreas';
import { isOnPaper, type PlanView } from './PlanView';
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

interface Dimension {
  lengthM: number;
  length: number;
  off: number;
  from: Xy;
  turnDeg: number;
  /** From along and below the dimension to the sheet. */
  onPaper(x: number, y: number): Xy;
}

/** `standOff` is positive away from `middle`, and 0 for a line straight between the two. */
function dimension(
  view: PlanView,
  ends: [Position, Position],
  lengthM: number,
  standOff: number,
  middle: Xy,
): Dimension[] {
  const [from, to] = ends.map(view.toPaper).sort((a, b) => a[0] - b[0]) as [Xy, Xy];
  const length = Math.hypot(to[0] - from[0], to[1] - from[1]);
  if (length < SHORTEST || !isOnPaper(view, from) || !isOnPaper(view, to)) return [];
  if (Math.abs(distanceM(...ends) - lengthM) > SLACK_M) return [];
  const [cos, sin] = [(to[0] - from[0]) / length, (to[1] - from[1]) / length];
  const middleIsBelow = (middle[1] - from[1]) * cos - (middle[0] - from[0]) * sin > 0;
  const onPaper = (x: number, y: number): Xy => [
    from[0] + x * cos - y * sin,
    from[1] + x * sin + y * cos,
  ];
  const turnDeg = (Math.atan2(sin, cos) * 180) / Math.PI;
  return [{ lengthM, length, off: middleIsBelow ? -standOff : standOff, from, turnDeg, onPaper }];
}

/** The figure stands along its line where that is clear, and else aside with a leader. */
function drawn({ space, language }: Sheet, measured: Dimension): Shape[] {
  const { lengthM, length, off, from, turnDeg, onPaper } = measured;
  const words = `${formatTaped(lengthM, language)} m`;
  const width = textWidth(words, style);
  const lettersAt = (x: number): Xy[] =>
    [...words].map((_, i) => onPaper(x + ((i + 0.5) / words.length - 0.5) * width, off - 6.5));
  const x = [0.5, 0.3, 0.7]
    .map((fraction) => fraction * length)
    .filter((at) => Math.min(at, length - at) > width / 2 + 2)
    .find((at) => lettersAt(at).every((letter) => space.isFreeAround(letter, 1.5, 0)));
  const line = path(dimensionPath(length, off), dimensionPaint);
  const placing = { at: from, turnDeg };
  if (x !== undefined) {
    for (const letter of lettersAt(x)) space.blockAround(letter, 4);
    return [group([line, text(words, [x, off - 3], style, 'middle')], placing)];
  }
  const aside = { gaps: [8, 16, 26, 38], leaderFrom: 0, leaderColor: inks.blue };
  // Off the middle, where two readings from the ends of one wall cross.
  const label = space.place(
    onPaper(length * (length > 60 ? 0.3 : 0.5), off),
    [{ words, style }],
    aside,
  );
  return label ? [group([line], placing), ...label] : [];
}

/** The tape's readings, as dimension lines. */
export async function dimensions(sheet: Sheet): Promise<Shape[]> {
  const { records, view, space, pause } = sheet;
  const all = records.areas.flatMap(({ taped, corners }) => {
    if (!taped) return [];
    const [a, b, c] = corners as [Position, Position, Position];
    const middle = middleOf(corners.map(view.toPaper));
    return [
      ...dimension(view, [a, b], taped.wallM, -STAND_OFF, middle),
      ...dimension(view, [b, c], taped.depthM, -STAND_OFF, middle),
    ];
  });
  const middle: Xy = [view.width / 2, view.height / 2];
  for (const point of records.points.filter(({ measurements }) => measurements)) {
    await pause();
    // A single reading runs along the trench; two cross the ground from fixed points.
    const standOff = point.measurements!.length === 1 ? STAND_OFF : 0;
    for (const { from, distanceM: lengthM } of point.measurements!) {
      const start = anchorPosition(records, from);
      if (start) all.push(...dimension(view, [start, point], lengthM, standOff, middle));
    }
  }
  for (const { onPaper, length, off } of all) {
    space.avoid([onPaper(0, 0), onPaper(0, off), onPaper(length, off), onPaper(length, 0)]);
  }
  const shapes: Shape[] = [];
  for (const measured of all) {
    await pause();
    shapes.push(...drawn(sheet, measured));
  }
  return shapes;
}
