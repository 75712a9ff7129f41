import { readingsNaming } from '@/trench/fit/figures';
import { areaName, cornerLetter } from '@/trench/names';
import type { Area } from '@/trench/schema';
import { inks, lettering } from '../inks';
import { weights } from '../LabelSpace';
import { polygon, polyline } from '../paths';
import { path, text, type Paint, type Shape, type Xy } from '../shapes';
import { shortened, textWidth } from '../textWidth';
import { cutLine, cutRing, type Canvas } from './Canvas';
import { tagShapes } from './planLines';
import { isOnPaper } from './PlanView';

const EXISTING_GREY = '#5F6675';
const NAME_WIDTH = 140;

export const areaPaints: Record<Area['kind'], Paint> = {
  dug_out: { fill: '#F6EBCB', stroke: '#7A6420', strokeWidth: 0.7, dash: [4, 2] },
  outline: { stroke: inks.ink, strokeWidth: 1.4 },
  existing: { stroke: '#9AA0AC', strokeWidth: 2 },
};

export function middleOf(corners: readonly Xy[]): Xy {
  const mean = (axis: 0 | 1): number =>
    corners.reduce((sum, corner) => sum + corner[axis], 0) / corners.length;
  return [mean(0), mean(1)];
}

export function areaShapes({ records, view, space }: Canvas): Shape[] {
  return records.areas.map(({ kind, corners }) => {
    const line = corners.map(view.toPaper);
    const pieces = cutLine(kind === 'existing' ? line : [...line, line[0]!], view);
    for (const piece of pieces)
      space.avoid(piece, kind === 'dug_out' ? weights.thin : weights.heavy);
    const d = kind === 'existing' ? pieces.map(polyline).join('') : polygon(cutRing(line, view));
    return path(d, areaPaints[kind]);
  });
}

/** Corners have letters where a tape may have been held: on outlines, and wherever one was. */
export function cornerLabels({ records, view, space }: Canvas): Shape[] {
  const style = lettering(8, 'bold', inks.blue);
  return records.areas
    .filter(({ id, kind }) => kind === 'outline' || readingsNaming(records, id).length > 0)
    .flatMap(({ corners }) =>
      corners.flatMap((corner, index) => {
        const at = view.toPaper(corner);
        const label = [{ words: cornerLetter(index), style }];
        return (isOnPaper(view, at) && space.place(at, label, { gaps: [3, 6, 14, 24] })) || [];
      }),
    );
}

function lineLabel(canvas: Canvas, line: Xy[], name: string): Shape[] {
  const style = lettering(7.5, 'sans', EXISTING_GREY);
  const label = { words: shortened(name, style, NAME_WIDTH), style };
  const [piece = []] = cutLine(line, canvas.view);
  for (let i = 1; i < piece.length; i++) {
    const written = canvas.space.along([piece[i - 1]!, piece[i]!], label, [-8, 8]);
    if (written) return [written];
  }
  return tagShapes(canvas, { label, line: piece });
}

function ringLabel({ view, space }: Canvas, ring: Xy[], name: string): Shape[] {
  const visible = cutRing(ring, view);
  if (visible.length === 0) return [];
  const [x, y] = middleOf(visible);
  const style = lettering(8, 'sans', inks.pencil);
  const words = shortened(name, style, NAME_WIDTH);
  const width = textWidth(words, style);
  // A point's label may have taken the middle. Halfway to a corner is still inside.
  const spots = [[x, y], ...visible.slice(0, 8).map((corner) => middleOf([[x, y], corner]))];
  for (const [atX, atY] of spots as Xy[]) {
    const box = { x: atX - width / 2, y: atY - 5, width, height: 10 };
    if (!space.isFree(box, weights.none)) continue;
    space.block(box);
    return [text(words, [atX, atY + 3], style, 'middle')];
  }
  return space.place([x, y], [{ words, style }], { gaps: [4, 16, 30, 48] }) ?? [];
}

/** The areas' names, and the areas whose names could not stand in full. */
export function areaLabels(canvas: Canvas): { shapes: Shape[]; unnamed: Area[] } {
  const shapes: Shape[] = [];
  const unnamed = canvas.records.areas.filter((area) => {
    const name = areaName(area, canvas.language);
    const labelOf = area.kind === 'existing' ? lineLabel : ringLabel;
    const label = labelOf(canvas, area.corners.map(canvas.view.toPaper), name);
    shapes.push(...label);
    return label.length === 0 || textWidth(name, lettering(8)) > NAME_WIDTH;
  });
  return { shapes, unnamed };
}
