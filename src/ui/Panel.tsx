import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { box, colour, size, space } from './tokens';

interface Props {
  /** A question lies over it, and has the screen reader to itself. */
  covered?: boolean;
  children: ReactNode;
}

/** The paper of a sheet or a question, over a shade that ignores taps: rain makes them too. */
export function Panel({ covered, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      accessibilityViewIsModal={!covered}
      behavior="padding"
      style={[StyleSheet.absoluteFill, styles.shade, { paddingTop: insets.top + space.xl }]}
    >
      <View style={[styles.panel, { paddingBottom: insets.bottom }]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  shade: { justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colour.shade },
  panel: { ...box, flexShrink: 1, width: '100%', maxWidth: size.column },
});
