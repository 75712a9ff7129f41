import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { backupTexts, controlTexts } from '@/i18n/texts';
import { Button } from '@/ui/Button';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { box, colour } from '@/ui/tokens';
import { useTexts } from '@/ui/useTexts';
import type { Job } from './useJob';

function ProgressBar(props: { label: string; fraction: number }): ReactElement {
  const percent = Math.round(props.fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={props.label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { ...box, height: 16 },
  done: { flex: 1, backgroundColor: colour.blue },
});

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
