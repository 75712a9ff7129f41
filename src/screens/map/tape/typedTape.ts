import { parseMeasure } from '@/i18n/parseDecimal';
import { limits } from '@/trench/limits';

function within(typed: string, unit: 'm' | '°', most: number): number | undefined {
  const value = parseMeasure(typed, unit)?.value ?? -1;
  return value >= 0 && value <= most ? value : undefined;
}

/** Along a wall or out from it, where 0 means something. Nothing for what cannot be read. */
export const offsetOf = (typed: string): number | undefined => within(typed, 'm', limits.tapeM);
export const lengthOf = (typed: string): number | undefined => offsetOf(typed) || undefined;
export const angleOf = (typed: string): number | undefined => within(typed, '°', 180);

/** A point that is not out from its wall is on it. */
export const outOf = (typed: string): number | undefined => (typed.trim() ? offsetOf(typed) : 0);

export interface TypedTurn {
  turn: 'straight' | 'left' | 'right' | 'back';
  angle: string;
}

/** Right is positive. */
export function turnOf({ turn, angle }: TypedTurn): number | undefined {
  if (turn === 'straight' || turn === 'back') return turn === 'back' ? 180 : 0;
  const angleDeg = angleOf(angle);
  return angleDeg && turn === 'left' ? -angleDeg : angleDeg;
}
