import minBy from 'lodash/minBy';
import { inks, lettering } from '@/drawing/inks';
import { LabelSpace, weights } from '@/drawing/LabelSpace';
import { circle, polygon, polyline } from '@/drawing/paths';
import { cutLine, cutRing } from '@/drawing/plan/Canvas';
import { middleOf } from '@/drawing/plan/planAreas';
import {
  extentOf,
  planView,
  POINTS_PER_METRE,
  shows,
  type PlanView,
  type Size,
} from '@/drawing/plan/PlanView';
import { path, text, type Drawing, type Shape } from '@/drawing/shapes';
import { formatTaped } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import { anchorsOfReading } from '@/trench/fit/figures';
import { circleM } from '@/trench/fit/holds';
import { bearingDeg, destination, nearest } from '@/trench/geometry';
import { anchorId, anchorPosition, layoutOf } from '@/trench/layout';
import { areaName, cornerLetter } from '@/trench/names';
import { readingWords } from '@/trench/planWording';
import { readingsAt } from '@/trench/readings';
import type { Tables } from '@/trench/records';
import type { Anchor, Area, Point, Position, Reading } from '@/trench/schema';

/** A house further off than this is no help in finding a point. */
const NEAR_HOUSE_M = 60;
const LEAST_SPAN_M = 8;
const EDGE = 34;
const MOST_NAMES = 30;

/** The house that the point was taped from, or else the nearest. */
function houseOf(records: Tables, point: Point, ends: readonly Anchor[]): Area | undefined {
  const houses = records.areas.filter(({ kind }) => kind === 'outline');
  const awayM = ({ corners }: Area): number => nearest(corners, point)!.distanceM;
  return (
    houses.find(({ id }) => ends.some((end) => anchorId(end) === id)) ??
    minBy(
      houses.filter((house) => awayM(house) < NEAR_HOUSE_M),
      awayM,
    )
  );
}

function viewOf(positions: readonly Position[], { width, height }: Size): PlanView {
  const extent = extentOf(positions, 0);
  const metresPerDp = Math.max(
    Math.max(extent.width, LEAST_SPAN_M) / (width - 2 * EDGE),
    Math.max(extent.height, LEAST_SPAN_M) / (height - 2 * EDGE),
  );
  return planView(extent, metresPerDp * POINTS_PER_METRE, { width, height, leastHeight: height });
}

/** The ways that a tape is laid for a reading, each with its figure. */
function tapesOf(
  records: Tables,
  reading: Reading,
  language: Language,
): [Position, Position, string][] {
  const [from, to] = [reading.from, reading.to].map((end) => anchorPosition(records, end)!) as [
    Position,
    Position,
  ];
  const { value, onPlan } = readingWords(records, reading, language);
  // The list under the sketch has room for the plan's figure beside it.
  if (onPlan) return [[from, to, '']];
  if (reading.kind !== 'wall') return [[from, to, value]];
  const metres = (lengthM: number): string =>
    lengthM ? `${formatTaped(Math.abs(lengthM), language)} m` : '';
  const foot = destination(
    from,
    reading.alongM,
    bearingDeg(from, anchorPosition(records, reading.toward)!),
  );
  return [
    [from, foot, metres(reading.alongM)],
    [foot, to, metres(reading.outM)],
  ];
}

/** One point, the house with its corners' letters, and the tape between them. North is up. */
export function findSketch(records: Tables, point: Point, language: Language, size: Size): Drawing {
  const here = { pointId: point.id };
  const readings = readingsAt(records, here).filter(({ kind }) => kind !== 'turn');
  const ends = readings.flatMap(anchorsOfReading);
  const house = houseOf(records, point, ends);
  const tapedFrom = ends.map((end) => anchorPosition(records, end)!);
  const view = viewOf([point, ...tapedFrom, ...(house?.corners ?? [])], size);
  const space = new LabelSpace(size.width, size.height, inks.paper);
  const spot = view.toPaper(point);
  const { lines, points } = layoutOf(records);
  const shapes: Shape[] = [];

  const radius = ((circleM(records, here) ?? 0) * POINTS_PER_METRE) / view.scale;
  if (radius > 0)
    shapes.push(path(circle(spot, radius), { stroke: inks.pencil, strokeWidth: 1, dash: [3, 4] }));
  for (const { kind, corners } of records.areas) {
    const outline = corners.map(view.toPaper);
    const runs = kind === 'existing' ? cutLine(outline, view) : [cutRing(outline, view)];
    const paint =
      kind === 'outline' ? { stroke: inks.ink, fill: inks.wash } : { stroke: inks.rule };
    shapes.push(
      path(runs.map(kind === 'existing' ? polyline : polygon).join(''), {
        ...paint,
        strokeWidth: 2,
      }),
    );
    for (const run of runs) space.avoid(kind === 'existing' ? run : [...run, ...run.slice(0, 1)]);
  }
  const runs = lines.flatMap((line) => cutLine(line.path.map(view.toPaper), view));
  shapes.push(path(runs.map(polyline).join(''), { stroke: inks.rule, strokeWidth: 6 }));
  for (const run of runs) space.avoid(run);

  const tapes = readings.flatMap((reading) => tapesOf(records, reading, language));
  const lengths = tapes.map(([from, to]) => [view.toPaper(from), view.toPaper(to)] as const);
  shapes.push(path(lengths.map(polyline).join(''), { stroke: inks.blue, strokeWidth: 1.5 }));
  for (const length of lengths) space.avoid(length);

  const others = points
    .filter((other) => other !== point && shows(view, other))
    .slice(0, MOST_NAMES);
  const corners = records.areas
    .filter((area) => area === house || ends.some((end) => anchorId(end) === area.id))
    .flatMap((area) => area.corners.map((corner, i) => ({ ...corner, name: cornerLetter(i) })))
    .filter((corner) => shows(view, corner))
    .slice(0, MOST_NAMES);
  const dots = [...corners, ...others].map(view.toPaper);
  shapes.push(path(dots.map((at) => circle(at, 3)).join(''), { fill: inks.ink }));
  shapes.push(path(circle(spot, 9), { fill: inks.marker, stroke: inks.ink, strokeWidth: 2 }));
  for (const at of dots) space.blockAround(at, 3);
  space.blockAround(spot, 9);
  space.block({ x: 0, y: 0, width: 32, height: 22 });
  shapes.push(text('↑N', [6, 17], lettering(13, 'mono', inks.pencil)));

  function label(at: Position, words: string, style = lettering(15, 'bold'), gaps = [6, 14]): void {
    shapes.push(...(space.place(view.toPaper(at), [{ words, style }], { gaps }) ?? []));
  }
  const name = [{ words: point.name, style: lettering(15, 'bold') }];
  shapes.push(...(space.place(spot, name, { gaps: [16, 26], leaderFrom: 9 }) ?? []));
  for (const corner of corners) label(corner, corner.name);
  const style = lettering(13, 'mono', inks.blue);
  tapes.forEach(([, , words], i) => {
    const [from, to] = lengths[i]!;
    const written = words && space.along([from, to], { words, style }, [0, -12, 12]);
    if (written) shapes.push(written);
    else if (words)
      shapes.push(
        ...(space.place(middleOf([from, to]), [{ words, style }], { gaps: [9, 22, 40] }) ?? []),
      );
  });

  for (const other of others) label(other, other.name, lettering(12, 'mono', inks.pencil), [6]);
  const middle = house && middleOf(house.corners.map(view.toPaper));
  if (middle && space.isFreeAround(middle, 16, weights.none)) {
    const words = areaName(house, language).slice(0, 14);
    shapes.push(
      text(words, [middle[0], middle[1] + 4], lettering(12, 'sans', inks.pencil), 'middle'),
    );
  }
  return { ...size, shapes: shapes.filter((shape) => shape.kind !== 'path' || shape.d) };
}
