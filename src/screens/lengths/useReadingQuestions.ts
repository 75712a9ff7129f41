import { agreeToFit } from '@/actions/readings';
import type { Language } from '@/i18n/language';
import { readingTexts } from '@/i18n/texts';
import { movedBetween } from '@/trench/edits/moves';
import { withFitAgreed } from '@/trench/edits/readings';
import { previewOf, type PureEdit } from '@/trench/edits/settled';
import { awaitsFit, figureOf } from '@/trench/fit/figures';
import { anchorId } from '@/trench/layout';
import { movedText, readingText } from '@/trench/planWording';
import { difference, type TrenchRecords } from '@/trench/records';
import type { Reading } from '@/trench/schema';
import { toCheck } from '@/trench/toCheck';
import { confirm } from '@/ui/messages';
import { useLanguage } from '@/ui/useTexts';
import { useCore } from '../shared/state/useCore';

/** Asks whether the first fit may move a version 1 plan, unless it moves nothing. */
export async function mayMove(
  before: TrenchRecords,
  after: TrenchRecords,
  language: Language,
): Promise<boolean> {
  const t = readingTexts[language];
  const moved = movedText(movedBetween(before, after), language);
  return !moved || confirm({ title: t.fitTitle, text: t.fitText(moved), confirmLabel: t.fit });
}

/**
 * Asks what must be asked before an edit with readings is saved: whether a version 1 figure may be
 * moved, and whether a reading that is far from the others is right. Gives true to go on.
 */
export function useReadingQuestions(records: TrenchRecords): (edit: PureEdit) => Promise<boolean> {
  const core = useCore();
  const language = useLanguage();
  const t = readingTexts[language];

  return async (edit) => {
    const unfitted = previewOf(records, edit);
    const waiting = (difference(records.readings, unfitted.readings).put as Reading[])
      .map(({ to }) => figureOf(unfitted, anchorId(to))!)
      .filter(awaitsFit)
      .flatMap(({ ids }) => [...ids]);
    const agreed = waiting.length
      ? previewOf(records, (old) => withFitAgreed(old, waiting))
      : records;
    const after = waiting.length ? previewOf(agreed, edit) : unfitted;

    if (waiting.length > 0 && !(await mayMove(records, after, language))) return false;
    const suspect = toCheck(agreed, after);
    if (suspect) {
      const text = t.checkText(readingText(suspect.plan, suspect.reading, language));
      const question = { title: t.checkTitle, text, confirmLabel: t.keep, cancelLabel: t.change };
      if (!(await confirm(question))) return false;
    }
    if (waiting.length > 0) await agreeToFit(core, records.trench.id, waiting);
    return true;
  };
}
