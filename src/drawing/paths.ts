import type { Box, Xy } from './shapes';

export const hundredths = (value: number): number => Math.round(value * 100) / 100;

const pair = (x: number, y: number): string =>
  `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;

export function polyline(points: readonly Xy[]): string {
  return points.length < 2 ? '' : `M${points.map((at) => pair(at[0], at[1])).join('L')}`;
}

export function polygon(corners: readonly Xy[]): string {
  return corners.length < 2 ? '' : `${polyline(corners)}Z`;
}

export function segment(x1: number, y1: number, x2: number, y2: number): string {
  return `M${pair(x1, y1)}L${pair(x2, y2)}`;
}

export function rectangle(box: Box): string {
  const left = `${hundredths(box.x)} `;
  const right = `${hundredths(box.x + box.width)} `;
  const top = `${hundredths(box.y)}`;
  const bottom = `${hundredths(box.y + box.height)}`;
  return `M${left}${top}L${right}${top}L${right}${bottom}L${left}${bottom}Z`;
}

/** How far along the tangent a Bézier's handles lie, for a quarter circle of radius 1. */
const KAPPA = 0.5523;

export function circle([x, y]: Xy, r: number): string {
  const k = r * KAPPA;
  return (
    `M${pair(x + r, y)}` +
    `C${pair(x + r, y + k)} ${pair(x + k, y + r)} ${pair(x, y + r)}` +
    `C${pair(x - k, y + r)} ${pair(x - r, y + k)} ${pair(x - r, y)}` +
    `C${pair(x - r, y - k)} ${pair(x - k, y - r)} ${pair(x, y - r)}` +
    `C${pair(x + k, y - r)} ${pair(x + r, y - k)} ${pair(x + r, y)}Z`
  );
}
