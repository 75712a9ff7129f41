import type { LinearInstallation, PointInstallation } from '@/trench/schema';
import { inks } from './inks';
import { circle } from './paths';
import { group, path, type Paint, type Shape, type Xy } from './shapes';

export interface LinearStyle {
  color: string;
  /** Lengths of dash and gap, in line widths. Empty is a solid line. */
  dash: readonly number[];
}

/** Norway's usual colours. The dashes tell the types apart in black and white. */
export const linearStyles: Record<LinearInstallation['type'], LinearStyle> = {
  water: { color: '#0B5FD6', dash: [] },
  sewer: { color: '#0A7D32', dash: [7, 2] },
  stormwater: { color: '#000000', dash: [3, 2] },
  combined: { color: '#D01818', dash: [7, 1.5, 1, 1.5] },
  drain: { color: '#8A5216', dash: [1, 1.5] },
  cable: { color: '#B5179E', dash: [6, 1.2, 1, 1.2, 1, 1.2] },
  duct: { color: '#D45A00', dash: [7, 1.5, 3, 1.5] },
  gas: { color: '#9A7B00', dash: [13, 2.5] },
  other: { color: '#5F6675', dash: [1, 1.2, 1, 4] },
};

export function linearPaint(type: LinearInstallation['type'], strokeWidth: number): Paint {
  const { color, dash } = linearStyles[type];
  return { stroke: color, strokeWidth, dash: dash.map((length) => length * strokeWidth) };
}

/** A symbol is centred on 0,0 and reaches this far. */
const SYMBOL_RADIUS = 10;

export interface PointSymbol {
  /** Filled white and stroked in ink. */
  outline: string;
  /** Filled and stroked in ink, over the outline. */
  mark: string;
}

const ring = circle([0, 0], 9);
const square = 'M-8 -8L8 -8L8 8L-8 8Z';
const diamond = 'M0 -10L10 0L0 10L-10 0Z';
const triangle = 'M0 -10L10 8L-10 8Z';

export const pointSymbols: Record<PointInstallation['kind'], PointSymbol> = {
  stop_valve: { outline: ring, mark: 'M-6 -4.5L6 4.5L6 -4.5L-6 4.5Z' },
  connection: { outline: ring, mark: circle([0, 0], 4) },
  tapping: { outline: ring, mark: 'M-5 4L5 4M0 4L0 -5' },
  chamber: { outline: ring + circle([0, 0], 5.5), mark: '' },
  joint: { outline: square, mark: 'M-2.5 -8L-2.5 8M2.5 -8L2.5 8' },
  bend: { outline: ring, mark: 'M-3 -5L-3 3M-3 3L5 3' },
  wall_entry: { outline: square, mark: 'M-8 -8L8 8L-8 8Z' },
  crossing: { outline: square, mark: 'M-8 -8L8 8M8 -8L-8 8' },
  unidentified_service: { outline: diamond, mark: 'M0 -10L10 0L0 10Z' },
  rodding_point: { outline: ring, mark: 'M-9 0L9 0M0 -9L0 9' },
  outlet: { outline: 'M0 10L10 -8L-10 -8Z', mark: 'M0 3L4 -4L-4 -4Z' },
  end_cap: { outline: square, mark: 'M2 -8L8 -8L8 8L2 8Z' },
  deviation: { outline: triangle, mark: '' },
  other: { outline: diamond, mark: '' },
};

export function symbolShape(kind: PointInstallation['kind'], at: Xy, radius: number): Shape {
  const { outline, mark } = pointSymbols[kind];
  const pen = { stroke: inks.ink, strokeWidth: 1.6 };
  return group(
    [path(outline, { ...pen, fill: inks.paper }), path(mark, { ...pen, fill: inks.ink })],
    {
      at,
      scale: radius / SYMBOL_RADIUS,
    },
  );
}
