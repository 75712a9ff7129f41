import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { admitTap } from './admitTap';
import { colour, size } from './tokens';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  pressedColour?: string;
  /** Quick taps each count, as on a stepper. Only for a control that stays in place and loses nothing. */
  repeats?: boolean;
}

/** What every control is made of: large enough for a glove, visibly pressed, and deaf to a double tap. */
export function Touch(props: Props): ReactElement {
  const { style, pressedColour = colour.rule, repeats, onPress, ...rest } = props;
  return (
    <Pressable
      role="button"
      onPress={(event) => admitTap(event, !!repeats) && onPress?.(event)}
      style={({ pressed }) => [styles.touch, style, pressed && { backgroundColor: pressedColour }]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ touch: { minHeight: size.touch, minWidth: size.touch } });
