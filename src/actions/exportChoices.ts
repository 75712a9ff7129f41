import * as z from 'zod';
import type { CsvDialect } from '@/exchange/csv';
import { norwegianZone, ownZoneOf, type UtmZone } from '@/exchange/utmZone';
import type { Language } from '@/i18n/language';
import { conventions } from '@/i18n/texts';
import type { TrenchRecords } from '@/trench/records';
import type { CoreState } from './Core';
import { preferenceIn, type Preference } from './preferences';

/** Unset, the dialect follows the language. */
export const csvDialectPreference: Preference<CsvDialect | undefined> = {
  key: 'csvDialect',
  fallback: undefined,
  schema: z.enum(['comma', 'semicolon']),
};

/** Unset, the zone follows the county. */
export function utmZonePreference(trenchId: string): Preference<number | undefined> {
  return { key: `${trenchId}/utmZone`, fallback: undefined, schema: z.int().min(29).max(36) };
}

export function csvDialectOf(state: CoreState, language: Language): CsvDialect {
  return (
    preferenceIn(state, csvDialectPreference) ??
    (conventions[language].decimalSign === ',' ? 'semicolon' : 'comma')
  );
}

/** The trench's own zone, unless the user has picked another of Norway's. */
export function utmZoneOf(state: CoreState, records: TrenchRecords): UtmZone {
  const own = ownZoneOf(records);
  const picked = preferenceIn(state, utmZonePreference(records.trench.id));
  return picked && own.inNorway ? norwegianZone(picked) : own;
}
