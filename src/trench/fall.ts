import { formatNumber } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import type { LinearInstallation } from './schema';

export type FallUnit = NonNullable<LinearInstallation['fallUnit']>;
type Fall = Pick<LinearInstallation, 'fallPct' | 'fallUnit'>;

/** `value` is the number typed: 1.7 %, 17 ‰, or the n of 1:n. */
export function toFallPct(value: number, unit: FallUnit): number {
  if (unit === 'ratio') return 100 / value;
  return unit === 'permille' ? Number((value / 10).toPrecision(12)) : value;
}

/** The number as it was typed, in its own unit. */
export function typedFall({ fallPct, fallUnit }: Fall, language: Language): string {
  if (fallPct === undefined) return '';
  const value = { percent: fallPct, permille: fallPct * 10, ratio: 100 / fallPct };
  return formatNumber(value[unitOf({ fallPct, fallUnit })], language, 6);
}

export function formatFall(fall: Fall, language: Language): string {
  const typed = typedFall(fall, language);
  if (!typed) return '';
  return { percent: `${typed} %`, permille: `${typed} ‰`, ratio: `1:${typed}` }[unitOf(fall)];
}

/** Level has no 1:n. */
export function unitOf({ fallPct, fallUnit = 'percent' }: Fall): FallUnit {
  return fallUnit === 'ratio' && fallPct === 0 ? 'percent' : fallUnit;
}
