import uniq from 'lodash/uniq';
import { useStore } from 'zustand';
import type { Outcome } from '@/actions/photos/saveWaiting';
import { savingOf, type Saving } from '@/actions/photos/saving';
import { buzz } from '@/device/haptics';
import { photoTexts } from '@/i18n/texts';
import { tell, toast } from '@/ui/messages';
import { useLanguage } from '@/ui/useTexts';
import { useCore } from '../shared/state/useCore';

const REFUSALS_TOLD = 3;

export const useSaving = (): Saving => useStore(savingOf(useCore()));

/** Gives a function that says how a round of saves went. */
export function useAnnounce(): (outcomes: readonly Outcome[]) => void {
  const language = useLanguage();
  const t = photoTexts[language];
  return (outcomes) => {
    const savedAt = outcomes.flatMap((outcome) =>
      outcome.kind === 'saved' ? outcome.pointName : [],
    );
    const causes = outcomes.flatMap((outcome) =>
      outcome.kind === 'refused' ? outcome.refusal.words[language] : [],
    );
    if (savedAt.length > 0) toast(t.savedAt(savedAt.length, uniq(savedAt).join(', ')));
    if (causes.length > 0) {
      const untold = causes.splice(REFUSALS_TOLD).length;
      void tell(causes.concat(untold ? t.moreRefused(untold) : []).join('\n\n'));
    }
    if (causes.length > 0 || outcomes.some(({ kind }) => kind === 'failed')) buzz('failed');
    else if (savedAt.length > 0) buzz('saved');
  };
}
