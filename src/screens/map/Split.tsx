import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colour, size } from '@/ui/tokens';

/** A title, one field with its error, and the main action. A keyboard squeezes the map first. */
const LEAST_BUSY_DP = 300;

interface Props {
  beside: boolean;
  /** A sheet or a task is open, and may take more than half. */
  busy: boolean;
  controls: ReactNode;
  children: ReactNode;
}

/** The map, with its controls below or beside it. Turning the device remounts neither. */
export function Split({ beside, busy, controls, children }: Props): ReactElement {
  const [heightDp, setHeightDp] = useState(0);
  const maxHeight = busy ? Math.max(LEAST_BUSY_DP, (heightDp * 2) / 3) : '50%';
  return (
    <View
      style={[styles.fill, beside && styles.across]}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setHeightDp(layout.height)}
    >
      <View style={styles.fill}>{children}</View>
      <View style={beside ? styles.beside : [styles.below, { maxHeight }]}>{controls}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  across: { flexDirection: 'row' },
  below: { flexShrink: 1, borderTopWidth: size.heavyRule, borderColor: colour.ink },
  beside: { width: size.sidePane, borderLeftWidth: size.heavyRule, borderColor: colour.ink },
});
