import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import type { ExportedBackup } from '@/actions/backup/exportBackup';
import type { ImportOutcome } from '@/actions/backup/importBackup';
import { joined, lines } from '@/i18n/format';
import { backupTexts, mergeTexts } from '@/i18n/texts';
import { Notice } from '@/ui/Notice';
import { useLanguage, useTexts } from '@/ui/useTexts';
import type { Outcome } from './useBackup';
import { mergeLines, newsText, some, troubleLines } from './wording';

function Imported({ imported, skipped, merged }: ImportOutcome): ReactElement {
  const [t, merging, language] = [useTexts(backupTexts), useTexts(mergeTexts), useLanguage()];
  const added = some(
    merged,
    ({ name, comparison }) =>
      lines([
        merging.added(name, newsText(comparison, language)),
        ...mergeLines(comparison, language),
      ]),
    language,
  );
  return (
    <>
      <Notice
        icon={Check}
        text={joined([t.imported(imported + merged.length), skipped > 0 && t.skipped(skipped)])}
        action={{ label: t.showTrenches, onPress: () => router.dismissTo('/') }}
      />
      {added.length > 0 && <Notice tone="quiet" text={lines(added)} />}
    </>
  );
}

interface Props {
  outcome: Outcome;
  onShare(exported: ExportedBackup): void;
  onSaved(exported: ExportedBackup): void;
}

export function OutcomeNotices({ outcome, onShare, onSaved }: Props): ReactElement {
  const [t, language] = [useTexts(backupTexts), useLanguage()];
  const rest = outcome.kind === 'imported' ? t.troublesThere : t.troublesHere;
  const troubles = outcome.troubles.length > 0 && (
    <Notice tone="error" text={lines([...troubleLines(outcome.troubles, language), rest])} />
  );
  if (outcome.kind === 'imported') {
    return (
      <>
        {troubles}
        <Imported {...outcome} />
      </>
    );
  }
  const { shared, trenchCount, fileName } = outcome;
  return (
    <>
      {troubles}
      <Notice
        icon={shared === 'sent' ? Check : undefined}
        tone={shared === 'unknown' ? 'quiet' : 'note'}
        text={shared === 'dismissed' ? t.notSaved : t.exported(trenchCount, fileName)}
        action={{ label: t.shareAgain, onPress: () => onShare(outcome) }}
      />
      {shared === 'unknown' && (
        <Notice
          text={t.wasItSaved}
          action={{ label: t.itIsSaved, onPress: () => onSaved(outcome) }}
        />
      )}
    </>
  );
}
