import { say, type Words } from '@/i18n/language';
import { stepTexts } from '@/i18n/texts';
import { without } from '@/trench/edits/deletion';
import { withTies } from '@/trench/edits/points';
import { putRow, rowById, type Input, type Stamp } from '@/trench/edits/rows';
import { pointName } from '@/trench/names';
import type { Table, TrenchRecords } from '@/trench/records';
import type { Core } from './Core';
import { editTrench } from './writePath';

export type DeletableTable = Exclude<Table, 'deletions'>;

type Rule<I> = (records: TrenchRecords, input: I, stamp: Stamp) => TrenchRecords;
type Save<I> = (core: Core, trenchId: string, input: I) => Promise<TrenchRecords>;

/** The action that adds a record, or changes it when the input has an id. */
export function saving<
  T extends Exclude<Table, 'points' | 'deletions'>,
  I extends { id?: string } = Input<T>,
>(
  table: T,
  rule: Rule<I> = (records, input, stamp) => putRow(records, table, input as never, stamp),
): Save<I> {
  return (core, trenchId, input) =>
    editTrench(core, trenchId, {
      apply: (records, stamp) => rule(records, input, stamp),
      name: () => say(stepTexts, (t) => (input.id ? t.edit : t.add)(t.noun[table])),
    });
}

export const renameLine = saving('lines', (records, input: { id: string; label: string }, stamp) =>
  putRow(records, 'lines', { ...rowById(records, 'lines', input.id), ...input }, stamp),
);

export function deleteRecord(
  core: Core,
  trenchId: string,
  table: DeletableTable,
  id: string,
): Promise<TrenchRecords> {
  return editTrench(core, trenchId, {
    isDeletion: true,
    apply: (records) => without(records, table, id),
    name: (_after, before): Words =>
      say(stepTexts, (t) => t.delete(table === 'points' ? pointName(before, id) : t.noun[table])),
  });
}

/** Deletes some of a point's ties or of a pipe's changes, by their places in the list. */
export function deleteEntries(
  core: Core,
  trenchId: string,
  owner: { table: 'points' | 'linearInstallations'; id: string },
  places: readonly number[],
): Promise<TrenchRecords> {
  const isKept = (_: unknown, place: number): boolean => !places.includes(place);
  return editTrench(core, trenchId, {
    isDeletion: true,
    apply(records, stamp) {
      const row = rowById(records, owner.table, owner.id);
      return 'changes' in row
        ? putRow(
            records,
            'linearInstallations',
            { ...row, changes: row.changes.filter(isKept) },
            stamp,
          )
        : withTies(records, row.id, (row.ties ?? []).filter(isKept), stamp);
    },
    name: () =>
      say(stepTexts, (t) => t.delete(owner.table === 'points' ? t.noun.ties : t.noun.changes)),
  });
}
