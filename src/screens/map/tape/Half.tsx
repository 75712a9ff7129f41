import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '@/ui/Stack';

/** One of two columns in a row. Side by side, a tape form leaves room for its preview. */
export function Half({ children }: { children: ReactNode }): ReactElement {
  return (
    <Stack gap="xs" style={styles.half}>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: 140 } });
