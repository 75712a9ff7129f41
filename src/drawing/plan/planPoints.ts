import { circleM, holdOf } from '@/trench/fit/holds';
import { inks } from '../inks';
import { symbolShape } from '../installationStyle';
import { weights } from '../LabelSpace';
import { circle, polyline } from '../paths';
import { path, type Paint, type Shape, type Xy } from '../shapes';
import type { Canvas } from './Canvas';
import { POINTS_PER_METRE, shows } from './PlanView';
import type { Spot } from './spots';

export const SYMBOL_SIZE = 5.5;
const DOT_RADIUS = 2;
/** How far a crossing is drawn beyond each side of the trench. */
const CROSSING_REACH = 13;

export const accuracyPaint: Paint = { stroke: '#8A93A8', strokeWidth: 0.4, dash: [2, 2] };

/** One whose direction was not recorded is dotted. */
export const crossingPaint = (hasDirection: boolean): Paint => ({
  stroke: '#B3261E',
  strokeWidth: 2.2,
  dash: hasDirection ? [] : [1.5, 1.5],
});

/** Solid where readings or a survey have fixed the point. */
export function dotShape(places: readonly Xy[], isFixed: boolean): Shape {
  const dots = places.map((at) => circle(at, DOT_RADIUS)).join('');
  return path(dots, { fill: isFixed ? inks.ink : inks.paper, stroke: inks.ink, strokeWidth: 0.8 });
}

export function markerShapes({ records, space }: Canvas, spots: readonly Spot[]): Shape[] {
  const dots: [loose: Xy[], fixed: Xy[]] = [[], []];
  const symbols: Shape[] = [];
  for (const { at, points, parts } of spots) {
    space.blockAround(at, parts[0] ? SYMBOL_SIZE + 1 : DOT_RADIUS);
    // The most sought lies on top.
    if (parts[0]) symbols.unshift(symbolShape(parts[0].kind, at, SYMBOL_SIZE));
    else dots[holdOf(records, { pointId: points[0]!.id }) === 'fixed' ? 1 : 0].push(at);
  }
  return [dotShape(dots[0], false), dotShape(dots[1], true), ...symbols];
}

/** Round the points that rest on GPS. One too large for the paper could not be seen anyway. */
export function accuracyCircles({ records, view }: Canvas, spots: readonly Spot[]): Shape {
  let d = '';
  for (const { at, points } of spots) {
    const accuracyM = circleM(records, { pointId: points[0]!.id }) ?? 0;
    const radius = (accuracyM * POINTS_PER_METRE) / view.scale;
    if (radius <= DOT_RADIUS || radius > view.width + view.height) continue;
    d += circle(at, radius);
  }
  return path(d, accuracyPaint);
}

export function crossingShapes({ crossings, view, space }: Canvas, reach: number): Shape[] {
  return crossings
    .filter(({ point }) => shows(view, point))
    .map(({ part, point, headingDeg }) => {
      const [x, y] = view.toPaper(point);
      const turn = ((headingDeg + view.turnDeg) * Math.PI) / 180;
      const line = [-1, 1].map((way): Xy => {
        const length = way * (reach + CROSSING_REACH);
        return [x + length * Math.sin(turn), y - length * Math.cos(turn)];
      });
      space.avoid(line, weights.heavy);
      return path(polyline(line), crossingPaint(part.crossingDeg !== undefined));
    });
}
