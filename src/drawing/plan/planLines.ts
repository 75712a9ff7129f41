import sum from 'lodash/sum';
import { joined } from '@/i18n/format';
import { terms } from '@/i18n/texts/terms';
import { layoutOf } from '@/trench/layout';
import type { LinearInstallation, Position } from '@/trench/schema';
import { inks, lettering } from '../inks';
import { linearPaint, linearStyles } from '../installationStyle';
import { offsetLine } from '../offsetLine';
import { polyline } from '../paths';
import { path, type Paint, type Shape, type Xy } from '../shapes';
import type { Strand } from '../strands';
import { shortened } from '../textWidth';
import { sideOf, type PlanView } from './PlanView';
import { cutLine, type Sheet } from './Sheet';

export const PIPE_WIDTH = 1.3;
const LANE = 3;
/** The eye cannot part two corners closer than this on paper. */
const GRAIN = 0.7;

export const trenchPaint: Paint = { stroke: '#DDE2EC', strokeWidth: 11 };
export const centreLinePaint: Paint = { stroke: inks.pencil, strokeWidth: 0.5 };

/** The pieces of a line that cross the view, each stretch in its lane. */
export function linesOnPaper(
  view: PlanView,
  positions: readonly Position[],
  lanes?: readonly number[],
): Xy[][] {
  const runs: { corners: Xy[]; offsets: number[] }[] = [];
  let run: (typeof runs)[number] | undefined;
  let lastSide = positions[0] ? sideOf(view.bounds, positions[0]) : 0;
  for (let i = 1; i < positions.length; i++) {
    const side = sideOf(view.bounds, positions[i]!);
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
  return runs.flatMap(({ corners, offsets }) =>
    cutLine(lanes ? offsetLine(corners, offsets) : corners, view),
  );
}

/** "W 32 PE": the letter code, so that a line reads in black and white. */
function tagOf({ type, sizeMm, material }: LinearInstallation, { language }: Sheet): string {
  return joined([terms[language].linearCode[type], sizeMm, material], ' ');
}

const TAG_PLACES = 16;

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

export interface DrawnLines {
  band: Shape;
  lines: Shape[];
  /** Called once the labels that matter more have their places. */
  tags(): Promise<Shape[]>;
}

export async function planLines(sheet: Sheet, strands: readonly Strand[]): Promise<DrawnLines> {
  const { records, view, space, pause } = sheet;
  async function drawn(positions: Position[], lanes?: number[]): Promise<Xy[][]> {
    await pause();
    const pieces = linesOnPaper(view, positions, lanes);
    await pause();
    for (const piece of pieces) space.avoid(piece);
    return pieces;
  }
  const pathOf = (pieces: Xy[][]): string => pieces.map(polyline).join('');

  let trench = '';
  for (const laid of layoutOf(records).lines) trench += pathOf(await drawn(laid.path));
  const lines = [path(trench, centreLinePaint)];
  const pipes: Shape[] = [];
  const tagged: { installation: LinearInstallation; piece: Xy[] }[] = [];
  for (const { installation, points, lanes } of strands) {
    const pieces = await drawn(points, lanes);
    const d = pathOf(pieces);
    // Hides the centre line, which would fill the gaps of a dash pattern.
    lines.push(path(d, { ...trenchPaint, strokeWidth: LANE + 0.2 }));
    pipes.push(path(d, linearPaint(installation.type, PIPE_WIDTH)));
    if (pieces[0]) tagged.push({ installation, piece: pieces[0] });
  }

  async function tags(): Promise<Shape[]> {
    const shapes: Shape[] = [];
    for (const [index, { installation, piece }] of tagged.entries()) {
      const { color } = linearStyles[installation.type];
      const style = lettering(7, 'bold', color);
      const label = [{ words: shortened(tagOf(installation, sheet), style, 90), style }];
      const placing = { gaps: [14, 22, 32], leaderFrom: 0, leaderColor: color };
      await pause();
      const places = placesAlong(piece, (index + 0.6) / tagged.length);
      let placed: Shape[] | undefined;
      // As far from the markers as can be had.
      for (const clearance of [8, 1]) {
        for (const at of places) {
          placed ??= space.isFreeAround(at, clearance)
            ? space.place(at, label, placing)
            : undefined;
        }
      }
      shapes.push(...(placed ?? []));
    }
    return shapes;
  }
  return { band: path(trench, trenchPaint), lines: [...lines, ...pipes], tags };
}
