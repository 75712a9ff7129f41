import type { Mark } from '@/trench/schema';
import { inks } from './inks';
import { circle, polyline } from './paths';
import { path, type Box, type PathShape, type Xy } from './shapes';

/** As shares of the picture's long edge, so that marks look the same at any size. */
const LINE = 0.011;
const BARB = 0.055;
const BARB_TURN_RAD = 0.5;

/** A photo's arrows and rings, over the picture as it lies in `box`. Clip them to that box. */
export function markShapes(marks: readonly Mark[] | undefined, box: Box): PathShape[] {
  if (!marks?.length) return [];
  const edge = Math.max(box.width, box.height);
  const at = ({ x, y }: Mark['to']): Xy => [box.x + x * box.width, box.y + y * box.height];

  function outline({ kind, from, to }: Mark): string {
    const [tail, head] = [at(from), at(to)];
    const length = Math.hypot(tail[0] - head[0], tail[1] - head[1]);
    if (kind === 'ring') return circle(tail, length);
    const back = Math.atan2(tail[1] - head[1], tail[0] - head[0]);
    const reach = Math.min(BARB * edge, length * 0.6);
    const barb = (turn: number): Xy => [
      head[0] + reach * Math.cos(back + turn),
      head[1] + reach * Math.sin(back + turn),
    ];
    return polyline([tail, head]) + polyline([barb(-BARB_TURN_RAD), head, barb(BARB_TURN_RAD)]);
  }

  // Yellow on a dark casing shows on clay, snow and asphalt alike, also when printed in grey.
  const d = marks.map(outline).join('');
  return [
    path(d, { stroke: inks.ink, strokeWidth: edge * LINE * 1.9 }),
    path(d, { stroke: inks.marker, strokeWidth: edge * LINE }),
  ];
}
