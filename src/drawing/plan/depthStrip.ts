import { clipPolyline, type Point as Pair } from 'lineclip';
import groupBy from 'lodash/groupBy';
import range from 'lodash/range';
import uniqBy from 'lodash/uniqBy';
import { formatNumber, joined } from '@/i18n/format';
import { reportTexts, terms } from '@/i18n/texts';
import type { Depth, LinearInstallation } from '@/trench/schema';
import { inks, lettering } from '../inks';
import { linearPaint, symbolShape } from '../installationStyle';
import { LabelSpace } from '../LabelSpace';
import { circle, polyline, rectangle, segment } from '../paths';
import { path, text, type Drawing, type Paint, type Shape, type Xy } from '../shapes';
import { textWidth } from '../textWidth';
import type { PlanSubject } from './Canvas';
import { roundStep } from './furniture';
import { POINTS_PER_METRE } from './PlanView';
import { depthFigure } from './pointLabels';
import type { Station, Strip } from './strips';

/** Depths lie between these. Above are the points' names, and below the metres. */
const [TOP, BOTTOM, HEIGHT] = [12, 72, 84];
const MOST_BEYOND = 12;
const axisStyle = lettering(6.5, 'mono', inks.pencil);
const gridPaint = { stroke: inks.rule, strokeWidth: 0.3 };
const plainPaint: Paint = { stroke: inks.pencil, strokeWidth: 0.6, dash: [1, 2] };

interface Mark {
  depth: Depth;
  at: Xy;
}

/**
 * The depths along a strip of the plan, at the same scale, so that on a straight run each lies
 * under its point. Zero is whatever each was measured from. Nothing where there is no depth.
 */
export function depthStrip(subject: PlanSubject, strip: Strip): Drawing | undefined {
  const { records, language, depthsAt, partsAt } = subject;
  const { view, fromM, toM, stations, lineStations } = strip;
  const measured = stations.filter(({ point }) => depthsAt.has(point.id));
  if (measured.length === 0) return undefined;
  /** The lines run on to the edge, towards the next depths wherever those are. */
  function beyond(last: Station, way: 1 | -1): Station[] {
    const found: Station[] = [];
    let i = lineStations.indexOf(last);
    for (let next; found.length < MOST_BEYOND && (next = lineStations[(i += way)]);)
      if (depthsAt.has(next.point.id)) found.push(next);
    return found;
  }
  const joinedUp = [
    ...beyond(measured[0]!, -1).reverse(),
    ...measured,
    ...beyond(measured.at(-1)!, 1),
  ];
  const { width } = view;
  const perMetre = POINTS_PER_METRE / view.scale;
  const xOf = (alongM: number): number => width / 2 + (alongM - (fromM + toM) / 2) * perMetre;
  const deepestCm = Math.max(subject.deepestCm, 40);
  const yOf = (depthCm: number): number => TOP + (depthCm / deepestCm) * (BOTTOM - TOP - 12);
  const t = reportTexts[language];

  const space = new LabelSpace(width, BOTTOM + 2, inks.paper);
  space.block({ x: 0, y: 0, width, height: TOP });
  space.block({ x: 0, y: 0, width: 20, height: BOTTOM });
  const stepCm = roundStep(deepestCm / 6);
  const stepM = roundStep(45 / perMetre);
  const shapes: Shape[] = [
    text('cm', [18, 9], axisStyle, 'end'),
    ...range(stepCm, deepestCm + 1, stepCm).flatMap((cm) => [
      path(segment(20, yOf(cm), width, yOf(cm)), gridPaint),
      text(String(cm), [18, yOf(cm) + 2], axisStyle, 'end'),
    ]),
    ...range(Math.ceil(fromM / stepM), toM / stepM + 1e-9).flatMap((step) => {
      const x = xOf(step * stepM);
      return [
        path(segment(x, BOTTOM, x, BOTTOM + 3), { stroke: inks.ink, strokeWidth: 0.5 }),
        text(t.metres(formatNumber(step * stepM, language)), [x, BOTTOM + 10], axisStyle, 'middle'),
      ];
    }),
  ];

  const marksAt = ({ point, alongM }: Station): Mark[] =>
    (depthsAt.get(point.id) ?? []).map((depth) => ({
      depth,
      at: [xOf(alongM), yOf(depth.depthCm)],
    }));
  const marks = measured.flatMap(marksAt);
  let free = 20;
  for (const { point, alongM } of measured) {
    const [x, half] = [xOf(alongM), textWidth(point.name, axisStyle) / 2];
    if (x - half >= free && x + half < width) {
      free = x + half + 4;
      shapes.push(path(segment(x, TOP, x, BOTTOM), gridPaint));
      shapes.push(text(point.name, [x, 9], lettering(6.5, 'mono'), 'middle'));
    }
  }

  const pipes = records.linearInstallations;
  const hasSeveralTypes = pipes.some(({ type }) => type !== pipes[0]!.type);
  const typeOf = (depth: Depth): LinearInstallation['type'] | undefined =>
    pipes.find(({ id }) => id === depth.installationId)?.type;
  function paintOf(depth: Depth): Paint {
    const type = typeOf(depth);
    return type ? linearPaint(type, 0.9) : plainPaint;
  }
  const series = groupBy(
    joinedUp.flatMap(marksAt).filter(({ depth }) => !depth.partId),
    ({ depth }) => `${depth.installationId} ${depth.reference} ${depth.measuredFrom}`,
  );
  for (const alike of Object.values(series)) {
    const line = alike.map(({ at }) => at);
    const paint = paintOf(alike[0]!.depth);
    const pieces = line.length > 1 ? clipPolyline(line as Pair[], [20, 0, width, BOTTOM]) : [];
    for (const piece of pieces) space.avoid(piece);
    shapes.push(path(pieces.map(polyline).join(''), paint));
  }
  const distinct = uniqBy(marks, ({ depth, at }) => `${at} ${depth.partId} ${typeOf(depth)}`);
  for (const { depth, at } of distinct) {
    const part = partsAt.get(depth.pointId)?.find(({ id }) => id === depth.partId);
    shapes.push(
      part
        ? symbolShape(part.kind, at, 3.5)
        : path(circle(at, 1.5), { fill: paintOf(depth).stroke }),
    );
    space.blockAround(at, part ? 3 : 1);
  }
  for (const { depth, at } of distinct) {
    const type = hasSeveralTypes && typeOf(depth);
    const words = joined(
      [type && terms[language].linearCode[type], depthFigure(subject, depth)],
      ' ',
    );
    const label = [{ words, style: lettering(7, 'mono') }];
    shapes.push(...(space.place(at, label, { gaps: [6, 11, 18, 28], leaderFrom: 1.5 }) ?? []));
  }
  shapes.push(
    path(rectangle({ x: 0, y: 0, width, height: BOTTOM }), { stroke: inks.ink, strokeWidth: 0.8 }),
    path(segment(0, TOP, width, TOP), { stroke: inks.ink, strokeWidth: 0.5 }),
  );
  return { width, height: HEIGHT, shapes };
}
