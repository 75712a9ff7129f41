import sum from 'lodash/sum';
import { reportTexts, terms } from '@/i18n/texts';
import { layoutOf } from '@/trench/layout';
import { pipeCode } from '@/trench/names';
import type { Position } from '@/trench/schema';
import { inks, lettering } from '../inks';
import { linearPaint, linearStyles } from '../installationStyle';
import { weights, type LabelLine } from '../LabelSpace';
import { offsetLine } from '../offsetLine';
import { polyline } from '../paths';
import { path, type Paint, type Shape, type Xy } from '../shapes';
import { shortened } from '../textWidth';
import { cutLine, type Canvas, type PlanSubject } from './Canvas';
import { runsNear, type PlanView } from './PlanView';

export const PIPE_WIDTH = 1.2;
const LANE = 2.8;
/** The eye cannot part two corners closer than this on paper. */
const GRAIN = 0.7;
const TAG_PLACES = 16;
const MOST_TAGS = 30;

export const TRENCH_TINT = '#DDE2EC';
/** Stretches of backfill take these in turn. In grey too they differ, from each other and from the rest. */
const stretchTints = ['#A6AEBC', '#EBCB6B', '#7F9F6E'];
export const centreLinePaint: Paint = { stroke: inks.pencil, strokeWidth: 0.5 };

export function stretchTint({ stretches }: PlanSubject, index: number): string {
  return stretches[index]!.named ? stretchTints[index % stretchTints.length]! : TRENCH_TINT;
}

/** The pieces of a line that cross the view, each stretch in its lane. */
export function linesOnPaper(
  view: PlanView,
  positions: readonly Position[],
  lanes?: readonly number[],
): Xy[][] {
  const runs: { corners: Xy[]; offsets: number[] }[] = [];
  for (const [first, end] of runsNear(view, positions)) {
    let run: (typeof runs)[number] | undefined;
    let lastSide = view.sideOf(positions[first]!);
    for (let i = first + 1; i <= end; i++) {
      const side = view.sideOf(positions[i]!);
      if (side & lastSide) run = undefined;
      else {
        if (!run) runs.push((run = { corners: [view.toPaper(positions[i - 1]!)], offsets: [] }));
        const at = view.toPaper(positions[i]!);
        const last = run.corners[run.corners.length - 1]!;
        if (Math.abs(at[0] - last[0]) + Math.abs(at[1] - last[1]) > GRAIN) {
          run.corners.push(at);
          run.offsets.push((lanes?.[i - 1] ?? 0) * LANE);
        }
      }
      lastSide = side;
    }
  }
  return runs.flatMap(({ corners, offsets }) =>
    cutLine(lanes ? offsetLine(corners, offsets) : corners, view),
  );
}

/** A line's name, and where it may point. */
export interface Tag {
  label: LabelLine;
  line: readonly Xy[];
}

/** Places spread evenly along the line, beginning `first` of the way along it and going round. */
function placesAlong(line: readonly Xy[], first: number): Xy[] {
  const lengths = line
    .slice(1)
    .map((to, i) => Math.hypot(to[0] - line[i]![0], to[1] - line[i]![1]));
  const step = sum(lengths) / TAG_PLACES;
  const places: Xy[] = [];
  let next = step / 2;
  lengths.forEach((length, i) => {
    for (; next < length; next += step) {
      const [from, to, part] = [line[i]!, line[i + 1]!, next / length];
      places.push([from[0] + (to[0] - from[0]) * part, from[1] + (to[1] - from[1]) * part]);
    }
    next -= length;
  });
  const start = Math.floor(first * TAG_PLACES);
  return [...places.slice(start), ...places.slice(0, start)];
}

/** Names a line with a leader, as far from the markers as can be had. */
export function tagShapes({ space }: Canvas, { label, line }: Tag, first = 0.5): Shape[] {
  const placing = { gaps: [14, 22, 34, 50], leaderFrom: 0, leaderColor: label.style.color };
  const places = placesAlong(line, first);
  for (const clearance of [6, 0.5]) {
    for (const at of places) {
      if (!space.isFreeAround(at, clearance, weights.heavy)) continue;
      const placed = space.place(at, [label], placing);
      if (placed) return placed;
    }
  }
  return [];
}

/** A short heavy line square across the start of a piece. */
function endMark([from, to]: readonly Xy[], reach: number): Xy[] {
  return [-reach, reach].map((offset) => offsetLine([from!, to!], [offset])[0] ?? from!);
}

export interface DrawnLines {
  /** Half the width of the trench on paper. */
  reach: number;
  band: Shape[];
  lines: Shape[];
  pipeTags: Tag[];
  stretchTags: Tag[];
}

/** The trench as a band, tinted by its stretches of backfill, and the pipes in it. */
export async function planLines(canvas: Canvas): Promise<DrawnLines> {
  const { records, language, view, space, strands, stretches, pause } = canvas;
  async function piecesOf(positions: Position[], lanes?: number[]): Promise<Xy[][]> {
    await pause();
    return linesOnPaper(view, positions, lanes);
  }
  const pathOf = (pieces: Xy[][]): string => pieces.map(polyline).join('');
  function label(words: string, color: string): LabelLine {
    const style = lettering(6.5, 'bold', color);
    return { words: shortened(words, style, 120), style };
  }

  const pipes: Shape[] = [];
  const pipeTags: Tag[] = [];
  let [widestLane, under] = [0, ''];
  for (const { installation, count, points, lanes, widestLane: own } of strands) {
    const pieces = await piecesOf(points, lanes);
    if (!pieces[0]) continue;
    await pause();
    widestLane = Math.max(widestLane, own);
    const d = pathOf(pieces);
    under += d;
    pipes.push(path(d, linearPaint(installation.type, PIPE_WIDTH)));
    const { color } = linearStyles[installation.type];
    const name =
      count > 1
        ? `${count} × ${terms[language].linearCode[installation.type]}`
        : pipeCode(records, installation, language);
    if (pipeTags.length < MOST_TAGS) pipeTags.push({ label: label(name, color), line: pieces[0] });
  }
  const reach = widestLane * LANE + 3.5;

  let trench = '';
  for (const laid of layoutOf(records).lines) {
    const pieces = await piecesOf(laid.path);
    for (const offset of [-reach + 1, 0, reach - 1]) {
      for (const piece of pieces)
        space.avoid(offsetLine(piece, Array(piece.length).fill(offset)), weights.heavy);
      await pause();
    }
    trench += pathOf(pieces);
  }
  const band = [path(trench, { stroke: TRENCH_TINT, strokeWidth: 2 * reach })];
  const stretchTags: Tag[] = [];
  let ends = '';
  for (const [index, stretch] of stretches.entries()) {
    if (!stretch.named) continue;
    const words = reportTexts[language].section(index + 1, stretch.named.name);
    for (const route of stretch.routes) {
      const pieces = await piecesOf(route);
      if (!pieces[0]) continue;
      band.push(
        path(pathOf(pieces), { stroke: stretchTint(canvas, index), strokeWidth: 2 * reach }),
      );
      stretchTags.push({ label: label(words, inks.pencil), line: pieces[0] });
      for (const end of [route.slice(0, 2), route.slice(-2).reverse()]) {
        ends += pathOf(cutLine(endMark(end.map(view.toPaper), reach + 3), view));
      }
    }
  }
  const lines = [
    path(ends, { stroke: inks.pencil, strokeWidth: 0.9 }),
    path(trench, centreLinePaint),
    // Hides the centre line, which would fill the gaps of a dash pattern.
    path(under, { stroke: inks.paper, strokeWidth: LANE + 0.1 }),
    ...pipes,
  ];
  return { reach, band, lines, pipeTags, stretchTags };
}
