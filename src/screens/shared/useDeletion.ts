import difference from 'lodash/difference';
import { deleteRecord, type DeletableTable } from '@/actions/records';
import { joined } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import { controlTexts } from '@/i18n/texts/controls';
import { terms } from '@/i18n/texts/terms';
import { lossesBetween, without, type Tally } from '@/trench/edits/deletion';
import type { TrenchRecords } from '@/trench/records';
import { confirm, toast } from '@/ui/messages';
import { useLanguage } from '@/ui/useTexts';
import { useAction } from './useAction';
import { useCore } from './useCore';

/** "This deletes 3 points, 1 branch, 2 photos." */
export function describeLosses(losses: readonly Tally[], language: Language): string {
  const counts = losses.map(({ what, count }) => terms[language].count[what](count));
  return counts.length ? controlTexts[language].thisDeletes(counts.join(', ')) : '';
}

/** `name` completes "Delete …?". Gives true once the record is gone. */
export type Deletion = (table: DeletableTable, id: string, name: string) => Promise<boolean>;

/** Counts all that `after` lacks. `name` completes "Delete …?". */
function confirmDeletion(
  records: TrenchRecords,
  after: TrenchRecords,
  name: string,
  language: Language,
): Promise<boolean> {
  const t = controlTexts[language];
  const losses = describeLosses(lossesBetween(records, after), language);
  // A deletion changes a depth that it keeps only by cutting it loose from its pipe.
  const cutLoose = difference(after.depths, records.depths).length;
  const text = joined(
    [
      losses,
      cutLoose > 0 && t.depthsLosePipe(cutLoose),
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
