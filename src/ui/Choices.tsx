import Square from 'lucide-react-native/icons/square';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Field, type FieldProps } from './Field';
import { Icon, type Glyph } from './Icon';
import { Across } from './Stack';
import { Text } from './Text';
import { box, colour, size, space } from './tokens';
import { Touch } from './Touch';
import { useLargeText } from './useLargeText';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: Glyph;
  /** In place of an icon, such as a pipe's colour. */
  leading?: ReactNode;
}

/** From a table of words, such as `terms.depthReference`, in the table's order. */
export function choicesOf<Value extends string>(labels: Record<Value, string>): Choice<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

interface Props<Value> extends FieldProps {
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
  /** One choice a line, for long labels. */
  list?: boolean;
}

/** In a browser, only a button is pressed by the space bar. */
function onSpace(choose: () => void): object | undefined {
  function onKeyDown(event: { key: string; preventDefault(): void }): void {
    if (event.key !== ' ') return;
    event.preventDefault();
    choose();
  }
  return Platform.select({ web: { onKeyDown } });
}

/** One of a few, all in sight and each one tap away. */
export function Choices<Value extends string | number>(props: Props<Value>): ReactElement {
  // Large text needs the room more than an icon does.
  const showIcons = !useLargeText();
  return (
    <Field label={props.label} hint={props.hint} error={props.error}>
      <Across role="radiogroup" aria-label={props.label}>
        {props.choices.map(({ value, label, icon, leading }) => {
          const chosen = value === props.value;
          return (
            <Touch
              key={value}
              role="radio"
              aria-label={label}
              aria-checked={chosen}
              onPress={() => props.onChange(value)}
              {...onSpace(() => props.onChange(value))}
              style={[styles.choice, props.list && styles.listed, chosen && styles.chosen]}
            >
              {leading}
              {icon && showIcons && <Icon glyph={icon} tone={chosen ? 'ink' : 'pencil'} />}
              <Text variant="strong">{label}</Text>
            </Touch>
          );
        })}
      </Across>
    </Field>
  );
}

interface CheckboxProps extends Pick<Choice<boolean>, 'label' | 'value' | 'leading'> {
  onChange(value: boolean): void;
}

/** A choice that is on or off by itself. */
export function Checkbox({ label, value, leading, onChange }: CheckboxProps): ReactElement {
  return (
    <Touch
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      {...onSpace(() => onChange(!value))}
      style={[styles.choice, styles.listed, value && styles.chosen]}
    >
      <Icon glyph={value ? SquareCheckBig : Square} tone="ink" />
      {leading}
      <Text variant="strong">{label}</Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  choice: {
    ...box,
    borderWidth: size.rule,
    borderColor: colour.pencil,
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.m,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
  listed: { width: '100%', justifyContent: 'flex-start' },
  // An outline takes no room, so choosing moves nothing.
  chosen: {
    backgroundColor: colour.marker,
    outlineColor: colour.ink,
    outlineStyle: 'solid',
    outlineWidth: size.heavyRule,
    outlineOffset: -size.heavyRule,
  },
});
