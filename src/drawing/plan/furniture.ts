import { formatNumber } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import { inks, lettering } from '../inks';
import type { LabelSpace } from '../LabelSpace';
import { rectangle } from '../paths';
import { group, path, text, type Shape } from '../shapes';
import { roundStep } from '../roundStep';
import { POINTS_PER_METRE, type PlanView } from './PlanView';

const pen = { stroke: inks.ink, strokeWidth: 0.6 };
const BAR_PARTS = 4;

export function scaleName(scale: number): string {
  return `1:${scale < 10_000 ? scale : String(scale).replace(/\B(?=(\d{3})+$)/g, ' ')}`;
}

function scaleBar(view: PlanView, space: LabelSpace, language: Language): Shape {
  const perMetre = POINTS_PER_METRE / view.scale;
  const partM = roundStep(14 / perMetre);
  const part = partM * perMetre;
  const [unit, unitM] = partM * BAR_PARTS >= 1000 ? ['km', 1000] : ['m', 1];
  const style = lettering(7, 'mono');
  const reading = (parts: number): string => formatNumber((parts * partM) / unitM, language);
  const box = { x: 0, y: view.height - 26, width: BAR_PARTS * part + 34, height: 26 };
  space.block(box);
  const shapes: Shape[] = [
    path(rectangle(box), { fill: inks.paper, stroke: inks.rule, strokeWidth: 0.4 }),
  ];
  for (let i = 0; i <= BAR_PARTS; i++) {
    const x = 10 + i * part;
    const bar = rectangle({ x, y: box.y + 16, width: part, height: 3.5 });
    if (i < BAR_PARTS) shapes.push(path(bar, { ...pen, fill: i % 2 ? inks.paper : inks.ink }));
    const words = i === BAR_PARTS ? `${reading(i)} ${unit}` : reading(i);
    if (i % 2 === 0) shapes.push(text(words, [x, box.y + 12], style, 'middle'));
  }
  return group(shapes, {});
}

function northArrow(view: PlanView, space: LabelSpace): Shape {
  space.block({ x: view.width - 32, y: 0, width: 32, height: 46 });
  const shapes = [
    path('M0 0L6 22L0 17Z', { ...pen, fill: inks.ink }),
    path('M0 0L-6 22L0 17Z', { ...pen, fill: inks.paper }),
    text('N', [0, -3], lettering(9, 'bold'), 'middle'),
  ];
  return group(shapes, { at: [view.width - 18, 19] });
}

/** The scale bar and the north arrow. They take their room before any label does. */
export function furniture(view: PlanView, space: LabelSpace, language: Language): Shape[] {
  return [scaleBar(view, space, language), northArrow(view, space)];
}

/** Cuts a map off at its edge, and rules that edge. */
export function framed(shapes: readonly Shape[], { width, height }: PlanView): Shape[] {
  const edge = rectangle({ x: 0, y: 0, width, height });
  return [group(shapes, { clip: edge }), path(edge, { stroke: inks.ink, strokeWidth: 0.8 })];
}
