import memoize from 'lodash/memoize';
import snakeCase from 'lodash/snakeCase';
import type { Language } from '@/i18n/language';
import { formatFall } from '@/trench/fall';
import type { Reference } from '@/trench/Kind';
import { anchorName, lineName, nameInTrench, pointName } from '@/trench/names';
import { kindOf, type Row, type Table, type TrenchRecords } from '@/trench/records';
import { trenchFactNames, type Anchor, type Pin } from '@/trench/schema';
import { pinPosition } from '@/trench/underlay';

export type Fact = string | number | boolean | undefined | Facts | Fact[];
/** A record under the untranslated names of its kind's `facts`. Every export is made from these. */
export interface Facts {
  [name: string]: Fact;
}

/** Eight decimals are a millimetre, so a taped figure keeps its shape. */
export const roundDegrees = (degrees: number): number => Math.round(degrees * 1e8) / 1e8;

/** Fields that are not exported as they are stored. */
const tidied: Record<string, (value: never) => Fact> = {
  lat: roundDegrees,
  lon: roundDegrees,
  // A phone that does not know its accuracy says 0.
  accuracyM: (metres: number) => Math.round(metres * 1000) / 1000 || undefined,
  warningTape: (tape: string | boolean) => (tape === true ? 'yes' : tape || 'no'),
};

/** A field inside a record is named as a point's is, if a point has it, as a corner's are. */
const innerName = memoize((field: string): string | null => {
  const name = kindOf('points').facts[field];
  return name === undefined ? snakeCase(field.replace(/Id$/, '')) : name;
});

interface ExportedField {
  field: string;
  name: string | null;
  to?: Reference<unknown>['to'];
}

const fieldLists: Record<string, ExportedField[]> = {};

function fieldsOf(table: Table | 'trench'): ExportedField[] {
  const kind = table === 'trench' ? undefined : kindOf(table);
  return (fieldLists[table] ??= Object.entries(kind?.facts ?? trenchFactNames)
    .filter(([, name]) => name)
    .map(([field, name]) => ({ field, name, to: kind?.references[field]?.to })));
}

export interface FactReader {
  of<T extends Table>(table: T, row: Row<T>): Facts;
  ofTrench(): Facts;
  nameOf(table: Table, id: string): string | undefined;
}

/** A reference becomes the name of what it refers to, in `language`. */
export function factReader(records: TrenchRecords, language: Language): FactReader {
  function namesIn(table: Table): Map<string, string> {
    const named = <R extends { id: string }>(
      rows: readonly R[],
      name: (row: R) => string,
    ): Map<string, string> => new Map(rows.map((row) => [row.id, name(row)]));
    if (table === 'lines') return named(records.lines, (line) => lineName(line, language));
    if (table === 'backfillStretches') return named(records[table], ({ name }) => name);
    const installations = records[table as 'pointInstallations'];
    return named(installations, (each) => nameInTrench(records, each, language));
  }
  const names: Partial<Record<Table, Map<string, string>>> = {};

  const nameOf = (table: Table, id: string): string | undefined =>
    table === 'points' ? pointName(records, id) : (names[table] ??= namesIn(table)).get(id);

  function valueOf(field: string, value: unknown): Fact {
    if (value === undefined || value === '') return undefined;
    if (field === 'pointId') return pointName(records, value as string);
    if (tidied[field]) return tidied[field](value as never);
    if (typeof value !== 'object') return value as Fact;
    // A pin follows what it was matched to, which may have moved since.
    if (field === 'pins')
      return (value as Pin[]).map((pin) => valueOf('', { ...pin, ...pinPosition(records, pin) }));
    if (Array.isArray(value)) return value.map((item) => valueOf('', item));
    if ('areaId' in value! || Object.keys(value!).join() === 'pointId')
      return anchorName(records, value as Anchor, language);
    return factsFrom(
      value!,
      Object.keys(value!).map((inner) => ({ field: inner, name: innerName(inner) })),
    );
  }

  function factsFrom(row: object, fields: readonly ExportedField[]): Facts {
    const facts: Facts = {};
    for (let i = 0; i < fields.length; i++) {
      const stored: unknown = row[fields[i]!.field as keyof typeof row];
      if (stored === undefined) continue;
      const { field, name, to = 'anchors' } = fields[i]!;
      if (!name) continue;
      facts[name] = to === 'anchors' ? valueOf(field, stored) : nameOf(to, stored as string);
    }
    return facts;
  }

  return {
    of(table, row) {
      const facts = factsFrom(row, fieldsOf(table));
      if ('fallPct' in row) facts.fall_as_typed = formatFall(row, language) || undefined;
      // The time of a picture that had no date is only when it was added.
      if (facts.undated) [facts.added_at, facts.taken_at] = [facts.taken_at, undefined];
      return facts;
    },
    ofTrench: () => factsFrom(records.trench, fieldsOf('trench')),
    nameOf,
  };
}
