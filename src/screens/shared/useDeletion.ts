import difference from 'lodash/difference';
import { deleteRecord } from '@/actions/records';
import { joined } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import { controlTexts } from '@/i18n/texts/controls';
import { terms } from '@/i18n/texts/terms';
import { lossesBetween, without, type Loss } from '@/trench/edits/deletion';
import type { Table, TrenchRecords } from '@/trench/records';
import { confirm, toast } from '@/ui/messages';
import { useLanguage } from '@/ui/useTexts';
import { useAction } from './useAction';
import { useCore } from './useCore';

/** "This deletes 3 points, 1 branch, 2 photos." */
export function describeLosses(losses: readonly Loss[], language: Language): string {
  const counts = losses.map(({ what, count }) => terms[language].count[what](count));
  return counts.length ? controlTexts[language].thisDeletes(counts.join(', ')) : '';
}

/** `name` completes "Delete …?". Gives true once the record is gone. */
export type Deletion = (table: Table, id: string, name: string) => Promise<boolean>;

/** Counts all that `after` lacks. `name` completes "Delete …?". */
export function confirmDeletion(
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

/** Asks first. It needs no subscription. */
export function useDeletion(records: TrenchRecords): Deletion {
  const core = useCore();
  const language = useLanguage();
  const { run } = useAction();
  const t = controlTexts[language];

  return async (table, id, name) => {
    const deleted = await run(async () => {
      if (!(await confirmDeletion(records, without(records, table, id), name, language)))
        return false;
      await deleteRecord(core, records.trench.id, table, id);
      toast(t.deleted);
      return true;
    });
    return deleted === true;
  };
}
