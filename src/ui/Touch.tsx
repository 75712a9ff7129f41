import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { create } from 'zustand';
import { colour, size } from './tokens';

const DOUBLE_TAP_MS = 350;
const useTapsHeld = create(() => false);

/** Call it as a tap takes its own button away, so a double tap does not press the one beneath. */
export function holdTaps(): void {
  useTapsHeld.setState(true);
  setTimeout(() => useTapsHeld.setState(false), DOUBLE_TAP_MS);
}

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  pressedColour?: string;
}

/** What every control is made of: large enough for a glove, and visibly pressed. */
export function Touch(props: Props): ReactElement {
  const { style, pressedColour = colour.rule, disabled, ...rest } = props;
  const held = useTapsHeld();
  return (
    <Pressable
      role="button"
      disabled={disabled || held}
      style={({ pressed }) => [styles.touch, style, pressed && { backgroundColor: pressedColour }]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ touch: { minHeight: size.touch, minWidth: size.touch } });
