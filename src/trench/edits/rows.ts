import { refusal } from '@/i18n/Refusal';
import { refusalTexts } from '@/i18n/texts';
import { faultRefusal } from '../integrity';
import { kindOf, type AnyRow, type Row, type Table, type TrenchRecords } from '../records';

/** What an edit needs from outside: the time it is made, and new ids. */
export interface Stamp {
  now: string;
  newId(): string;
}

/** A record as a form gives it: with an id to change that record, without one to add. */
export type Input<T extends Table> = WithoutIds<Row<T>> & { id?: string };
type WithoutIds<R> = R extends unknown ? Omit<R, 'id' | 'trenchId'> : never;

/** Refuses when the record has gone, as it can while its form is open. */
export function existing<R>(row: R | undefined): R {
  if (row === undefined) throw refusal(refusalTexts, (t) => t.recordGone);
  return row;
}

export function rowById<T extends Table>(records: TrenchRecords, table: T, id: string): Row<T> {
  return existing((records[table] as readonly Row<T>[]).find((row) => row.id === id));
}

/** Adds a record last, or replaces it in its place. Fields that its kind lacks are dropped. */
export function putRow<T extends Table>(
  records: TrenchRecords,
  table: T,
  input: Input<T>,
  stamp: Stamp,
): TrenchRecords {
  const fields = { ...input, id: input.id ?? stamp.newId(), trenchId: records.trench.id };
  const { data: row, error } = kindOf(table).schema.safeParse(fields);
  if (!row) {
    const field = error.issues[0]!.path.join('.');
    throw faultRefusal({
      table,
      id: fields.id,
      field,
      cause: field.endsWith('Id') ? 'dangling' : 'invalid',
    });
  }
  const rows: readonly AnyRow[] = records[table];
  if (input.id === undefined) return { ...records, [table]: rows.concat(row) };
  const old = rowById(records, table, row.id);
  return { ...records, [table]: rows.map((other) => (other === old ? row : other)) };
}

/** Maps rows, dropping those mapped to nothing. Gives back the same array when nothing changed. */
export function revise<R>(rows: readonly R[], change: (row: R) => R | undefined): readonly R[] {
  const revised = rows.map(change);
  if (revised.every((row, index) => row === rows[index])) return rows;
  return revised.filter((row) => row !== undefined);
}
