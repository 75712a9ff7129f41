import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Room } from './Screen';
import { box, colour, size, space } from './tokens';

interface Props {
  /** A question lies over it, and has the screen reader to itself. */
  covered?: boolean;
  children: ReactNode;
}

/** The paper of a sheet or a question, over a shade that ignores taps: rain makes them too. */
export function Panel({ covered, children }: Props): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      accessibilityViewIsModal={!covered}
      behavior="padding"
      // The keyboard covers the home bar, whose room the paper keeps all the same.
      keyboardVerticalOffset={-bottom}
      style={[styles.shade, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <Room style={styles.room}>
        <View style={[styles.panel, { paddingBottom: bottom }]}>{children}</View>
      </Room>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  shade: { ...StyleSheet.absoluteFill, backgroundColor: colour.shade },
  room: { justifyContent: 'flex-end', alignItems: 'center', paddingTop: space.s },
  panel: { ...box, flexShrink: 1, width: '100%', maxWidth: size.column },
});
