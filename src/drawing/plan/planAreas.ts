import { areaName, cornerLetter } from '@/trench/names';
import type { Area } from '@/trench/schema';
import { inks, lettering } from '../inks';
import { polygon } from '../paths';
import { path, text, type Paint, type Shape, type Xy } from '../shapes';
import { shortened, textWidth } from '../textWidth';
import { isOnPaper } from './PlanView';
import { cutLine, cutRing, type Sheet } from './Sheet';

export const areaPaints: Record<Area['kind'], Paint> = {
  dug_out: { fill: '#F6EBCB', stroke: '#7A6420', strokeWidth: 0.7, dash: [4, 2] },
  outline: { stroke: inks.ink, strokeWidth: 1.4 },
  existing: { stroke: '#6B7280', strokeWidth: 1.2 },
};

export function middleOf(corners: readonly Xy[]): Xy {
  const mean = (axis: 0 | 1): number =>
    corners.reduce((sum, corner) => sum + corner[axis], 0) / corners.length;
  return [mean(0), mean(1)];
}

export function areaShapes({ records, view, space }: Sheet): Shape[] {
  return records.areas.map(({ kind, corners }) => {
    const ring = corners.map(view.toPaper);
    for (const piece of cutLine([...ring, ring[0]!], view)) space.avoid(piece);
    return path(polygon(cutRing(ring, view)), areaPaints[kind]);
  });
}

/** Corners have letters where a tape may have been held: on outlines, and wherever one was. */
export function cornerLabels({ records, view, space }: Sheet): Shape[] {
  const taped = new Set<string>();
  for (const { measurements } of records.points) {
    for (const { from } of measurements ?? []) if ('areaId' in from) taped.add(from.areaId);
  }
  const style = lettering(8, 'bold', inks.blue);
  return records.areas
    .filter(({ id, kind }) => kind === 'outline' || taped.has(id))
    .flatMap(({ corners }) =>
      corners.flatMap((corner, index) => {
        const at = view.toPaper(corner);
        const label = [{ words: cornerLetter(index), style }];
        return (isOnPaper(view, at) && space.place(at, label, { gaps: [3, 6, 14] })) || [];
      }),
    );
}

export function areaLabels({ records, view, space, language }: Sheet): Shape[] {
  const style = lettering(8, 'sans', inks.pencil);
  return records.areas.flatMap((area) => {
    const visible = cutRing(area.corners.map(view.toPaper), view);
    if (visible.length === 0) return [];
    const [x, y] = middleOf(visible);
    const words = shortened(areaName(area, language), style, 140);
    const width = textWidth(words, style);
    const box = { x: x - width / 2, y: y - 5, width, height: 10 };
    if (!space.isFree(box, 0)) {
      return space.place([x, y], [{ words, style }], { gaps: [4, 16, 30, 48] }) ?? [];
    }
    space.block(box);
    return [text(words, [x, y + 3], style, 'middle')];
  });
}
