import difference from 'lodash/difference';
import { deleteRecord, type DeletableTable } from '@/actions/records';
import { joined } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import { controlTexts, terms } from '@/i18n/texts';
import { lossesBetween, without, type Tally } from '@/trench/edits/deletion';
import type { Extent } from '@/trench/layout';
import { nameInTrench } from '@/trench/names';
import type { TrenchRecords } from '@/trench/records';
import { confirm, toast } from '@/ui/messages';
import { useLanguage } from '@/ui/useTexts';
import { useCore } from '../state/useCore';
import { useAction } from './useAction';

/** "This deletes 3 points, 1 branch, 2 photos." */
export function describeLosses(losses: readonly Tally[], language: Language): string {
  const counts = losses.map(({ what, count }) => terms[language].count[what](count));
  return counts.length ? controlTexts[language].thisDeletes(counts.join(', ')) : '';
}

/** `name` completes "Delete …?". Gives true once the record is gone. */
export type Deletion = (table: DeletableTable, id: string, name: string) => Promise<boolean>;

/** What a deletion keeps, and changes. */
function describeChanges(before: TrenchRecords, after: TrenchRecords, language: Language): string {
  const t = controlTexts[language];
  function withOtherEnds<R extends Extent & { id: string }>(
    old: readonly R[],
    rows: readonly R[],
  ): R[] {
    return difference(rows, old).filter(({ id, fromPointId, toPointId }) => {
      const was = old.find((row) => row.id === id)!;
      return toPointId && (was.fromPointId !== fromPointId || was.toPointId !== toPointId);
    });
  }
  const shortened = [
    ...withOtherEnds(before.linearInstallations, after.linearInstallations).map((pipe) =>
      nameInTrench(before, pipe, language),
    ),
    ...withOtherEnds(before.backfillStretches, after.backfillStretches).map(({ name }) => name),
  ];
  // A deletion changes a depth that it keeps only by cutting it loose, and a line only by opening it.
  const cutLoose = difference(after.depths, before.depths).length;
  return joined(
    [
      shortened.length > 0 && t.shortens(shortened.join(', ')),
      difference(after.lines, before.lines).length > 0 && t.opensRing,
      cutLoose > 0 && t.depthsLosePipe(cutLoose),
    ],
    ' ',
  );
}

/** Counts all that `after` lacks. `name` completes "Delete …?". */
function confirmDeletion(
  records: TrenchRecords,
  after: TrenchRecords,
  name: string,
  language: Language,
): Promise<boolean> {
  const t = controlTexts[language];
  const losses = describeLosses(lossesBetween(records, after), language);
  const text = joined(
    [
      losses,
      describeChanges(records, after, language),
      records.trench.status === 'closed' && t.reopensOnDelete,
    ],
    ' ',
  );
  return confirm({ title: t.deleteQuestion(name), text, confirmLabel: t.delete, danger: true });
}

/** `preview` gives the trench as `remove` would leave it. */
type Removal = (
  name: string,
  preview: () => TrenchRecords,
  remove: () => Promise<unknown>,
) => Promise<boolean>;

/** Asks first. It needs no subscription. */
export function useRemoval(records: TrenchRecords): Removal {
  const language = useLanguage();
  const { run } = useAction();

  return async (name, preview, remove) => {
    const deleted = await run(async () => {
      if (!(await confirmDeletion(records, preview(), name, language))) return false;
      await remove();
      toast(controlTexts[language].deleted);
      return true;
    });
    return deleted === true;
  };
}

/** The removal of a whole record. */
export function useDeletion(records: TrenchRecords): Deletion {
  const core = useCore();
  const removal = useRemoval(records);
  return (table, id, name) =>
    removal(
      name,
      () => without(records, table, id),
      () => deleteRecord(core, records.trench.id, table, id),
    );
}
