import type { ReactElement } from 'react';
import { agreeToFit } from '@/actions/readings';
import { readingTexts } from '@/i18n/texts';
import { withFitAgreed } from '@/trench/edits/readings';
import { previewOf } from '@/trench/edits/settled';
import type { TrenchRecords } from '@/trench/records';
import { Notice } from '@/ui/Notice';
import { useLanguage } from '@/ui/useTexts';
import { useRecording } from '../shared/commands/useRecording';
import { useCore } from '../shared/state/useCore';
import { mayMove } from './useReadingQuestions';

/** Offers the first fit to a version 1 trench that is at odds with its readings. */
export function AwaitsFitNotice({ records }: { records: TrenchRecords }): ReactElement | null {
  const core = useCore();
  const language = useLanguage();
  const { entitled, record } = useRecording(records);
  if (!records.readings.some(({ unfitted }) => unfitted)) return null;
  const t = readingTexts[language];

  async function fit(): Promise<void> {
    const fitted = previewOf(records, (old) => withFitAgreed(old));
    if (await mayMove(records, fitted, language))
      await record(() => agreeToFit(core, records.trench.id));
  }
  return <Notice text={t.awaitsFit} action={{ label: t.fit, disabled: !entitled, onPress: fit }} />;
}
