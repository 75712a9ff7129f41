import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement } from 'react';
import { formatDateTime } from '@/i18n/format';
import { backupTexts } from '@/i18n/texts';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { TitleBlock } from '@/ui/TitleBlock';
import { useLanguage, useTexts } from '@/ui/useTexts';
import { RecoveryNotice } from '../recovery/RecoveryNotice';
import { JobProgress } from '../shared/commands/JobProgress';
import { goBack } from '../shared/navigation/routes';
import { ImportPreview } from './ImportPreview';
import { OutcomeNotices } from './OutcomeNotices';
import { useBackup } from './useBackup';
import { useWorkSinceBackup } from './useWorkSinceBackup';

export function BackupScreen(): ReactElement {
  const [t, language] = [useTexts(backupTexts), useLanguage()];
  const { lastBackupAt, hasWork } = useWorkSinceBackup();
  const { job, task, preview, outcome, ...flow } = useBackup();

  if (job.fraction !== undefined) {
    return (
      <Screen title={t.title}>
        <JobProgress job={job} label={t[task]} />
      </Screen>
    );
  }
  if (preview) {
    return (
      <ImportPreview
        preview={preview}
        onImport={(choose) => flow.confirmImport(preview, choose)}
        onCancel={flow.declineImport}
      />
    );
  }
  return (
    <Screen
      title={t.title}
      onBack={() => goBack()}
      footer={<Button kind="main" icon={Archive} label={t.exportAll} onPress={flow.exportZip} />}
    >
      <RecoveryNotice />
      {outcome && (
        <OutcomeNotices outcome={outcome} onShare={flow.share} onSaved={flow.noteSaved} />
      )}
      <TitleBlock
        facts={[
          {
            label: t.lastBackup,
            value: lastBackupAt ? formatDateTime(lastBackupAt, language) : t.never,
          },
          { label: t.editedSince, value: lastBackupAt && (hasWork ? t.yes : t.no) },
        ]}
      />
      <Text>{t.onlyCopy}</Text>
      <Section title={t.restore}>
        <Text>{t.restoreHelp}</Text>
        <Button icon={ArchiveRestore} label={t.importZip} onPress={flow.chooseZip} />
      </Section>
    </Screen>
  );
}
