import { buzz } from '@/device/haptics';
import { controlTexts } from '@/i18n/texts';
import type { TrenchRecords } from '@/trench/records';
import { confirm, toast } from '@/ui/messages';
import { useTexts } from '@/ui/useTexts';
import { useEntitled } from '../state/useCore';
import { useAction, useAttempt } from './useAction';

interface Options<Result> {
  /** The words that confirm the save, such as "P7 saved". */
  saved?: string | ((result: Result) => string);
  /** Each tap counts, also while the one before is being saved. */
  repeatable?: boolean;
}

export interface Recording {
  /** When false, disable whatever adds or edits, and show `EntitlementNotice`. */
  entitled: boolean;
  busy: boolean;
  /** True when the trench is open, or the user agrees to reopen it. `record` asks this itself. */
  mayEdit(): Promise<boolean>;
  /** Saves, and confirms it by haptic and toast. Gives `undefined` when nothing was saved. */
  record<Result>(
    write: () => Promise<Result>,
    options?: Options<Result>,
  ): Promise<Result | undefined>;
}

/** How a screen adds or edits anything. */
export function useRecording(records?: TrenchRecords): Recording {
  const t = useTexts(controlTexts);
  const attempt = useAttempt();
  const { run, busy } = useAction();

  async function mayEdit(): Promise<boolean> {
    if (records?.trench.status !== 'closed') return true;
    return confirm({ title: t.reopenQuestion, confirmLabel: t.reopen });
  }

  const record: Recording['record'] = (write, { saved, repeatable } = {}) =>
    (repeatable && records?.trench.status !== 'closed' ? attempt : run)(async () => {
      if (!(await mayEdit())) return undefined;
      const result = await write();
      buzz('saved');
      toast(typeof saved === 'function' ? saved(result) : (saved ?? t.saved));
      return result;
    });

  return { entitled: useEntitled(), busy, mayEdit, record };
}
