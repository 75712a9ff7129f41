import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import type { ExportedBackup } from '@/actions/backup/exportBackup';
import { backupTexts } from '@/i18n/texts/backup';
import { Notice } from '@/ui/Notice';
import { useTexts } from '@/ui/useTexts';
import type { Outcome } from './useBackup';

interface Props {
  outcome: Outcome;
  onShareAgain(exported: ExportedBackup): void;
}

export function OutcomeNotices({ outcome, onShareAgain }: Props): ReactElement {
  const t = useTexts(backupTexts);
  if (outcome.kind === 'imported') {
    const { imported, skipped } = outcome;
    return (
      <Notice
        icon={Check}
        text={t.imported(imported) + (skipped ? `, ${t.skipped(skipped)}` : '')}
        action={{ label: t.showTrenches, onPress: () => router.dismissTo('/') }}
      />
    );
  }
  const troubles = outcome.troubles.flatMap(({ trenchName, missing, damaged }) => [
    ...(missing ? [t.missing(trenchName, missing)] : []),
    ...(damaged ? [t.damaged(trenchName, damaged)] : []),
  ]);
  return (
    <>
      {troubles.length > 0 && <Notice tone="error" text={troubles.join('\n')} />}
      <Notice
        icon={Check}
        text={t.exported(outcome.trenchCount, outcome.fileName)}
        action={{ label: t.shareAgain, onPress: () => onShareAgain(outcome) }}
      />
    </>
  );
}
