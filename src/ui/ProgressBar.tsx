import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { box, colour } from './tokens';

export function ProgressBar(props: { label: string; fraction: number }): ReactElement {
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
