import mapValues from 'lodash/mapValues';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { box, colour, size, space } from './tokens';
import { Touch } from './Touch';

const looks = {
  main: { ground: 'blue', rule: 'blue', text: 'paper', icon: 'paper' },
  plain: { ground: 'tint', rule: 'blue', text: 'blue', icon: 'blue' },
  /** A value to pick, which does nothing else. */
  choice: { ground: 'paper', rule: 'pencil', text: 'ink', icon: 'blue' },
  quiet: { ground: 'paper', rule: 'paper', text: 'blue', icon: 'blue' },
  danger: { ground: 'paper', rule: 'red', text: 'red', icon: 'red' },
  selected: { ground: 'marker', rule: 'ink', text: 'ink', icon: 'ink' },
  disabled: { ground: 'wash', rule: 'rule', text: 'pencil', icon: 'pencil' },
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  /** What a screen reader says, where the label leans on what is around it. */
  spokenLabel?: string;
  icon?: Glyph;
  kind?: 'main' | 'plain' | 'choice' | 'quiet' | 'danger';
  /** `stacked` puts a small label under the icon, for toolbars. `icon` only speaks the label. */
  layout?: 'row' | 'stacked' | 'icon';
  /** Given for a button that switches something on and off. */
  selected?: boolean;
  disabled?: boolean;
  /** Quick taps each count, as on a stepper. */
  repeats?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, icon, kind = 'plain', layout = 'row', selected, disabled, onPress } = props;
  // What a tap does changes with every edit and keystroke, and that alone draws nothing.
  const press = useRef(onPress);
  useLayoutEffect(() => void (press.current = onPress), [onPress]);
  const lookName = disabled ? 'disabled' : selected ? 'selected' : kind;
  const look = looks[lookName];
  const variant = layout === 'stacked' ? 'label' : kind === 'main' ? 'heading' : 'strong';
  return (
    <Touch
      aria-label={props.spokenLabel ?? label}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      disabled={disabled}
      repeats={props.repeats}
      onPress={() => press.current()}
      pressedColour={kind === 'main' ? colour.ink : undefined}
      style={[
        styles.button,
        styles[layout],
        grounds[lookName],
        kind === 'main' && styles.main,
        props.grow && styles.grow,
        props.style,
      ]}
    >
      {icon && <Icon glyph={icon} tone={look.icon} />}
      {layout !== 'icon' && (
        <Text variant={variant} tone={look.text} style={styles.label}>
          {label}
        </Text>
      )}
    </Touch>
  );
}

export function IconButton(props: Omit<ButtonProps, 'layout'> & { icon: Glyph }): ReactElement {
  return <Button {...props} layout="icon" />;
}

const grounds = StyleSheet.create(
  mapValues(looks, ({ ground, rule }) => ({
    backgroundColor: colour[ground],
    borderColor: colour[rule],
  })),
);

const styles = StyleSheet.create({
  button: {
    ...box,
    borderWidth: size.rule,
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
  },
  row: { flexDirection: 'row', gap: space.s, paddingHorizontal: space.m, paddingVertical: space.s },
  stacked: { padding: space.xs },
  icon: {},
  main: { minHeight: size.mainAction },
  grow: { flexGrow: 1 },
  label: { textAlign: 'center' },
});
