import { formatNumber } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import { reportTexts } from '@/i18n/texts/report';
import { inks, lettering } from './inks';
import { LabelSpace } from './LabelSpace';
import { circle, polyline, rectangle, segment } from './paths';
import type { Pause } from './Pause';
import { roundStep } from './roundStep';
import { group, path, text, type Drawing, type Paint, type Shape, type Xy } from './shapes';
import { textWidth } from './textWidth';

export interface PlottedDepth {
  pointName: string;
  alongM: number;
  depthCm: number;
}

/** Depths measured to the same thing and from the same surface, in order along the line. */
export interface DepthSeries {
  paint: Paint;
  depths: PlottedDepth[];
}

const HEIGHT = 190;
const [LEFT, RIGHT, TOP, BOTTOM] = [44, 14, 18, 30];
const INSET = 14;
const MARK_GAP = 4;
const axisStyle = lettering(7, 'mono', inks.pencil);
const titleStyle = lettering(7, 'sans', inks.pencil);
const gridPaint = { stroke: inks.rule, strokeWidth: 0.3 };

const stepsTo = (end: number, step: number): number[] =>
  Array.from({ length: Math.floor(end / step + 1e-9) + 1 }, (_, i) => i * step);

export function depthMark(at: Xy, { stroke }: Paint): Shape {
  return path(circle(at, 2), { fill: stroke });
}

/** The recorded depths against the distance along one line. Zero is whatever each was taken from. */
export async function depthPlot(
  series: readonly DepthSeries[],
  lengthM: number,
  width: number,
  language: Language,
  pause: Pause,
): Promise<Drawing> {
  const box = { x: LEFT, y: TOP, width: width - LEFT - RIGHT, height: HEIGHT - TOP - BOTTOM };
  const [right, bottom] = [box.x + box.width, box.y + box.height];
  const all = series.flatMap(({ depths }) => depths);
  const deepestCm = all.reduce((most, { depthCm }) => Math.max(most, depthCm), 40);
  const stepCm = roundStep(deepestCm / 6);
  const rangeCm = Math.ceil((deepestCm * 1.12) / stepCm) * stepCm;
  const rangeM = Math.max(lengthM, 1);
  const xOf = (alongM: number): number =>
    LEFT + INSET + (alongM / rangeM) * (box.width - 2 * INSET);
  const yOf = (depthCm: number): number => TOP + (depthCm / rangeCm) * box.height;
  const t = reportTexts[language];

  const shapes: Shape[] = [
    ...stepsTo(rangeCm, stepCm).flatMap((cm) => [
      path(segment(LEFT, yOf(cm), right, yOf(cm)), gridPaint),
      text(String(cm), [LEFT - 4, yOf(cm) + 2.5], axisStyle, 'end'),
    ]),
    ...stepsTo(rangeM, roundStep(rangeM / 10)).flatMap((m) => [
      path(segment(xOf(m), bottom, xOf(m), bottom + 3), { stroke: inks.ink, strokeWidth: 0.5 }),
      text(formatNumber(m, language), [xOf(m), bottom + 12], axisStyle, 'middle'),
    ]),
    text(t.alongAxis, [LEFT + box.width / 2, bottom + 24], titleStyle, 'middle'),
    group([text(t.depthAxis, [0, 0], titleStyle, 'middle')], {
      at: [12, TOP + box.height / 2],
      turnDeg: -90,
    }),
  ];
  const nameStyle = lettering(7, 'mono');
  let free = -Infinity;
  for (const { pointName, alongM } of all.sort((a, b) => a.alongM - b.alongM)) {
    const [x, half] = [xOf(alongM), textWidth(pointName, nameStyle) / 2];
    if (x - half < free) continue;
    free = x + half + 4;
    shapes.push(path(segment(x, TOP - 3, x, bottom), gridPaint));
    shapes.push(text(pointName, [x, TOP - 6], nameStyle, 'middle'));
  }

  const space = new LabelSpace(right, bottom);
  space.block({ x: 0, y: 0, width: LEFT, height: bottom });
  space.block({ x: 0, y: 0, width: right, height: TOP });
  const marks: { at: Xy; depthCm: number; paint: Paint }[] = [];
  for (const { paint, depths } of series) {
    await pause();
    const line: Xy[] = [];
    for (const { alongM, depthCm } of depths) {
      const at: Xy = [xOf(alongM), yOf(depthCm)];
      const last = line[line.length - 1];
      if (last && Math.hypot(at[0] - last[0], at[1] - last[1]) < MARK_GAP) continue;
      line.push(at);
      marks.push({ at, depthCm, paint });
    }
    await pause();
    space.avoid(line);
    shapes.push(path(polyline(line), paint));
  }
  for (const { at } of marks) space.blockAround(at, 1.5);
  // Among many more, a number could not be matched with its mark.
  let unnumbered = marks.length <= 60 ? marks : [];
  // Every mark tries the near places before any leader may cross them.
  for (const gaps of [[6], [12, 20, 30]]) {
    await pause();
    unnumbered = unnumbered.filter(({ at, depthCm, paint }) => {
      const label = [{ words: String(depthCm), style: lettering(7, 'mono', paint.stroke) }];
      const placed = space.place(at, label, { gaps, leaderFrom: 2, leaderColor: paint.stroke });
      shapes.push(...(placed ?? []));
      return !placed;
    });
  }
  for (const { at, paint } of marks) {
    await pause();
    shapes.push(depthMark(at, paint));
  }
  shapes.push(path(rectangle(box), { stroke: inks.ink, strokeWidth: 0.6 }));
  return { width, height: HEIGHT, shapes };
}
