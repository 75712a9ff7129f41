import { formatTaped } from '@/i18n/format';
import { readingTexts } from '@/i18n/texts';
import { anchorPosition, layoutOf } from '@/trench/layout';
import { readingWords } from '@/trench/planWording';
import type { Anchor, Reading } from '@/trench/schema';
import { outsideOf } from '@/trench/shape';
import type { Wall } from '@/trench/taped';
import { inks, lettering } from '../inks';
import { offsetLine } from '../offsetLine';
import { polyline, segment } from '../paths';
import { path, type Paint, type Shape, type Xy } from '../shapes';
import type { Canvas } from './Canvas';
import { middleOf } from './planAreas';
import { POINTS_PER_METRE, shows } from './PlanView';

export const dimensionPaint: Paint = { stroke: inks.blue, strokeWidth: 0.45 };

const style = lettering(6.5, 'mono', inks.blue);
/** From a line to the middle of the figure beside it. */
const BESIDE = 6.5;
/** How far a dimension stands from the wall that it runs along. */
const STAND_OFF = 9;
/** Shorter than this on paper, its two ticks would touch. */
const SHORTEST = 10;

/** A line with a slanted tick at each end. */
export function dimensionPath(ends: [Xy, Xy]): string {
  const turn = Math.atan2(ends[1][1] - ends[0][1], ends[1][0] - ends[0][0]) - Math.PI / 4;
  const [dx, dy] = [2.8 * Math.cos(turn), 2.8 * Math.sin(turn)];
  return polyline(ends) + ends.map(([x, y]) => segment(x - dx, y - dy, x + dx, y + dy)).join('');
}

export interface Dimension {
  ends: [Xy, Xy];
  words: string;
  /** Where its figure may stand, to the right of the line. */
  offsets: number[];
  /** A wall or a stretch of the trench is its own line. */
  hasLine: boolean;
}

function dimensionsOf(canvas: Canvas, reading: Reading, reach: number): Dimension[] {
  const { records, language, view } = canvas;
  const { from, to } = reading;
  const isShown = (anchor: Anchor): boolean => shows(view, anchorPosition(records, anchor)!);
  if (reading.kind === 'turn' || !isShown(to) || !isShown(from)) return [];
  const onPaper = (anchor: Anchor): Xy => view.toPaper(anchorPosition(records, anchor)!);
  const area = records.areas.find(({ id }) => 'areaId' in from && id === from.areaId);
  const outward = (wall: Wall): number => (outsideOf(records, wall) === 'right' ? 1 : -1);
  const ends: [Xy, Xy] = [onPaper(from), onPaper(to)];
  const { value, onPlan } = readingWords(records, reading, language);
  const either = [0, -BESIDE, BESIDE];

  if (reading.kind === 'wall') {
    // Its two figures are of no use with a third beside each. The table has them all.
    if (onPlan) return [];
    const [[x, y], toward] = [ends[0], onPaper(reading.toward)];
    const part =
      (reading.alongM * POINTS_PER_METRE) / view.scale / Math.hypot(toward[0] - x, toward[1] - y);
    const foot: Xy = [x + (toward[0] - x) * part, y + (toward[1] - y) * part];
    const out = outward(reading);
    const [start, end] = offsetLine([ends[0], foot], [out * STAND_OFF]);
    const metres = (lengthM: number): string => `${formatTaped(Math.abs(lengthM), language)} m`;
    const square = { words: metres(reading.outM), offsets: either, hasLine: true };
    const along = { words: metres(reading.alongM), offsets: [out * BESIDE, 0], hasLine: true };
    return [
      { ...square, ends: [foot, ends[1]] },
      ...(start && end ? [{ ...along, ends: [start, end] as [Xy, Xy] }] : []),
    ];
  }

  const words = onPlan ? `${value} (${readingTexts[language].onPlan(onPlan)})` : value;
  if (area && 'areaId' in from && 'areaId' in to && from.areaId === to.areaId) {
    const apart = Math.abs(from.corner - to.corner);
    const offsets = [-BESIDE - 1, BESIDE + 1].map(
      (offset) => offset * outward({ from, toward: to }),
    );
    const isSide = apart === 1 || (apart === area.corners.length - 1 && area.kind !== 'existing');
    return [{ ends, words, offsets, hasLine: !isSide }];
  }
  if ('pointId' in from && 'pointId' in to && areNeighbours(canvas, from.pointId, to.pointId))
    return [{ ends, words, offsets: [-reach - 5.5, reach + 5.5], hasLine: false }];
  return [{ ends, words, offsets: either, hasLine: true }];
}

function areNeighbours({ records }: Canvas, firstId: string, secondId: string): boolean {
  const { lines, pointById } = layoutOf(records);
  const [first, second] = [pointById.get(firstId)!, pointById.get(secondId)!];
  return lines.some(({ line, path: way }) => {
    if (line.id !== first.lineId && line.id !== second.lineId) return false;
    const [a, b] = [way.indexOf(first), way.indexOf(second)];
    const ends = a >= 0 && b >= 0;
    return ends && (Math.abs(a - b) === 1 || (line.ring && Math.abs(a - b) === way.length - 2));
  });
}

/** The tape's distances in this view. `reach` is half the trench's width. Labels avoid their lines. */
export async function dimensionsIn(canvas: Canvas, reach: number): Promise<Dimension[]> {
  const { records, space, pause } = canvas;
  const all: Dimension[] = [];
  for (const [index, reading] of records.readings.entries()) {
    if (index % 32 === 0) await pause();
    for (const dimension of dimensionsOf(canvas, reading, reach)) {
      const [from, to] = dimension.ends;
      if (!(Math.hypot(to[0] - from[0], to[1] - from[1]) >= SHORTEST)) continue;
      if (dimension.hasLine) space.avoid(dimension.ends);
      all.push(dimension);
    }
  }
  return all;
}

/** One whose figure finds no room is left to the tables. */
export async function dimensionShapes(
  { space, pause }: Canvas,
  all: Dimension[],
): Promise<Shape[]> {
  const figures: Shape[] = [];
  let lines = '';
  for (const { ends, words, offsets, hasLine } of all) {
    await pause();
    const aside = { gaps: [16, 26, 38], leaderFrom: 0, leaderColor: inks.blue };
    const written = space.along(ends, { words, style }, offsets);
    const figure = written ? [written] : space.place(middleOf(ends), [{ words, style }], aside);
    figures.push(...(figure ?? []));
    if (figure && hasLine) lines += dimensionPath(ends);
  }
  return [path(lines, dimensionPaint), ...figures];
}
