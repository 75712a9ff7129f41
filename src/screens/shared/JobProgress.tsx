import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { backupTexts } from '@/i18n/texts/backup';
import { controlTexts } from '@/i18n/texts/controls';
import { Button } from '@/ui/Button';
import { ProgressBar } from '@/ui/ProgressBar';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useTexts } from '@/ui/useTexts';
import type { Job } from './useJob';

export function JobProgress({ job, label }: { job: Job; label: string }): ReactElement | null {
  return job.fraction === undefined ? null : <Running {...{ job, label }} />;
}

function Running({ job, label }: { job: Job; label: string }): ReactElement {
  const [t, backup] = [useTexts(controlTexts), useTexts(backupTexts)];
  // iOS suspends the app when the screen locks or it is left, and Android stops its timers.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <Stack>
      <Text variant="strong">{label}</Text>
      <ProgressBar label={label} fraction={job.fraction ?? 0} />
      <Text variant="small">{backup.keepOpen}</Text>
      <Button label={t.cancel} onPress={job.cancel} />
    </Stack>
  );
}
