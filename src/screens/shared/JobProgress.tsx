import type { ReactElement } from 'react';
import { controlTexts } from '@/i18n/texts/controls';
import { Button } from '@/ui/Button';
import { ProgressBar } from '@/ui/ProgressBar';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useTexts } from '@/ui/useTexts';
import type { Job } from './useJob';

export function JobProgress({ job, label }: { job: Job; label: string }): ReactElement | null {
  const t = useTexts(controlTexts);
  if (job.fraction === undefined) return null;
  return (
    <Stack>
      <Text variant="strong">{label}</Text>
      <ProgressBar label={label} fraction={job.fraction} />
      <Button label={t.cancel} onPress={job.cancel} />
    </Stack>
  );
}
