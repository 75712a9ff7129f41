import { formatNumber } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import { inks, lettering } from '../inks';
import type { LabelSpace } from '../LabelSpace';
import { rectangle } from '../paths';
import { group, path, text, type Shape } from '../shapes';
import { POINTS_PER_METRE, type PlanView, type Size } from './PlanView';

const pen = { stroke: inks.ink, strokeWidth: 0.6 };
const BAR_PARTS = 4;

/** The first of 1, 2, 5, 10, 20, … (or 0.5, 0.2, …) that is at least `least`. */
export function roundStep(least: number): number {
  const power = 10 ** Math.floor(Math.log10(least));
  return [1, 2, 5, 10].map((factor) => factor * power).find((step) => step >= least)!;
}

export function scaleName(scale: number): string {
  return `1:${scale < 10_000 ? scale : String(scale).replace(/\B(?=(\d{3})+$)/g, ' ')}`;
}

function scaleBar(view: PlanView, space: LabelSpace, language: Language): Shape {
  const perMetre = POINTS_PER_METRE / view.scale;
  const partM = roundStep(12 / perMetre);
  const part = partM * perMetre;
  const [unit, unitM] = partM * BAR_PARTS >= 1000 ? ['km', 1000] : ['m', 1];
  const style = lettering(6.5, 'mono');
  const reading = (parts: number): string => formatNumber((parts * partM) / unitM, language);
  const box = { x: 0, y: view.height - 20, width: BAR_PARTS * part + 28, height: 20 };
  space.block(box);
  const shapes: Shape[] = [
    path(rectangle(box), { fill: inks.paper, stroke: inks.rule, strokeWidth: 0.4 }),
  ];
  for (let i = 0; i <= BAR_PARTS; i++) {
    const x = 10 + i * part;
    const bar = rectangle({ x, y: box.y + 12, width: part, height: 3 });
    if (i < BAR_PARTS) shapes.push(path(bar, { ...pen, fill: i % 2 ? inks.paper : inks.ink }));
    const words = i === BAR_PARTS ? `${reading(i)} ${unit}` : reading(i);
    if (i % 2 === 0) shapes.push(text(words, [x, box.y + 9], style, 'middle'));
  }
  return group(shapes, {});
}

function northArrow({ width, turnDeg }: PlanView, space: LabelSpace): Shape {
  space.block({ x: width - 40, y: 0, width: 40, height: 40 });
  const needle = [
    path('M0 -7L5 12L0 8Z', { ...pen, fill: inks.ink }),
    path('M0 -7L-5 12L0 8Z', { ...pen, fill: inks.paper }),
  ];
  const turn = (turnDeg * Math.PI) / 180;
  const letter = [13 * Math.sin(turn), 3 - 13 * Math.cos(turn)] as const;
  return group([group(needle, { turnDeg }), text('N', letter, lettering(8, 'bold'), 'middle')], {
    at: [width - 20, 20],
  });
}

/** The scale bar and the north arrow. They take their room before any label does. */
export function furniture(view: PlanView, space: LabelSpace, language: Language): Shape[] {
  return [scaleBar(view, space, language), northArrow(view, space)];
}

/** Cuts a map off at its edge, and rules that edge. */
export function framed(shapes: readonly Shape[], { width, height }: Size): Shape[] {
  const edge = rectangle({ x: 0, y: 0, width, height });
  return [group(shapes, { clip: edge }), path(edge, { stroke: inks.ink, strokeWidth: 0.8 })];
}
