import { formatFixed } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import { coordinateTexts } from '@/i18n/texts';
import type { Position } from '@/trench/schema';
import { gridName } from './grids';
import type { System } from './systems';

export function systemName(system: System, language: Language): string {
  return typeof system === 'string' ? coordinateTexts[language].order[system] : gridName(system);
}

/** "59.907500° N 10.753100° E". The letters show a swapped pair or a lost sign at a glance. */
export function withCompass({ lat, lon }: Position, language: Language, decimals = 6): string {
  const { north, south, east, west } = coordinateTexts[language].compass;
  const degrees = (value: number): string => formatFixed(Math.abs(value), language, decimals);
  return `${degrees(lat)}° ${lat < 0 ? south : north} ${degrees(lon)}° ${lon < 0 ? west : east}`;
}
