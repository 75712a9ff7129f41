import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/ui/tokens';
import { LineChip } from './LineChip';
import { UndoChip } from './UndoChip';

type Props = Record<'undo' | 'line' | 'compact', boolean>;

/** The row along the top of the map. */
export const Chips = memo(function Chips({ undo, line, compact }: Props): ReactElement {
  return (
    <View style={styles.chips}>
      <View style={styles.undo}>{undo && <UndoChip />}</View>
      <View style={styles.line}>{line && <LineChip compact={compact} />}</View>
    </View>
  );
});

const styles = StyleSheet.create({
  chips: {
    position: 'absolute',
    top: space.s,
    left: space.s,
    right: space.s,
    flexDirection: 'row-reverse',
    justifyContent: 'space-between',
    alignItems: 'flex-start',
    gap: space.s,
    pointerEvents: 'box-none',
  },
  undo: { maxWidth: '50%' },
  line: { flexShrink: 1, alignItems: 'flex-start', gap: space.xs, pointerEvents: 'box-none' },
});
