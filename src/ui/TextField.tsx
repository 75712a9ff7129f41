import { useState, type ReactElement, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputInstance } from 'react-native';
import { controlTexts } from '@/i18n/texts';
import { Button } from './Button';
import { Field, type FieldProps } from './Field';
import { Across } from './Stack';
import { Text } from './Text';
import { scaledType } from './textScale';
import { box, colour, MAX_TEXT_SCALE, size, space, typeStyle } from './tokens';
import { useTexts } from './useTexts';

const keypads = {
  text: {},
  note: { multiline: true, textAlignVertical: 'top' },
  search: { inputMode: 'search', autoCorrect: false },
  password: { secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  whole: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  // The number pads have no minus on iOS. Android has no such keyboard, and shows its usual one.
  signed: { keyboardType: 'numbers-and-punctuation', autoCorrect: false },
} as const;

export interface TextFieldProps extends FieldProps {
  value: string;
  onChange(value: string): void;
  keypad?: keyof typeof keypads;
  unit?: string;
  /** One tap fills the field with one of these. */
  suggestions?: readonly string[];
  /** After a suggestion has filled the field. */
  onSuggestion?(): void;
  /** For the one figure that a form is about. */
  large?: boolean;
  autoFocus?: boolean;
  onSubmit?(): void;
  ref?: Ref<TextInputInstance>;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { ref, label, error, value, onChange, keypad = 'text', unit, suggestions = [] } = props;
  const t = useTexts(controlTexts);
  const [focused, setFocused] = useState(false);
  const figure = ['whole', 'decimal', 'signed'].includes(keypad);
  const variant = props.large ? 'bigFigure' : figure ? 'figure' : 'body';
  return (
    <Field
      label={label}
      leading={props.leading}
      optional={props.optional}
      hint={props.hint}
      error={error}
    >
      <View style={[styles.box, focused && styles.focused, !!error && styles.wrong]}>
        <TextInput
          ref={ref}
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={unit}
          value={value}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          onSubmitEditing={props.onSubmit}
          autoFocus={props.autoFocus}
          autoComplete="off"
          // With a label, iOS gives its number pads a key that closes them.
          inputAccessoryViewButtonLabel={t.done}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={[styles.input, scaledType(typeStyle[variant]), keypad === 'note' && styles.note]}
          {...keypads[keypad]}
        />
        {!!unit && (
          <Text variant="figure" tone="pencil" style={styles.unit}>
            {unit}
          </Text>
        )}
      </View>
      {suggestions.length > 0 && (
        <Across style={styles.suggestions}>
          {suggestions.map((suggestion) => (
            <Button
              key={suggestion}
              grow
              label={suggestion}
              selected={suggestion === value.trim()}
              onPress={() => {
                onChange(suggestion);
                props.onSuggestion?.();
              }}
              kind="choice"
            />
          ))}
        </Across>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    ...box,
    borderWidth: size.rule,
    borderBottomWidth: size.heavyRule + size.rule,
    borderColor: colour.pencil,
    flexDirection: 'row',
    alignItems: 'center',
  },
  focused: { borderColor: colour.blue, backgroundColor: colour.markerWash },
  wrong: { borderColor: colour.red },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    color: colour.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // A phone's field grows with its text by itself.
  note: {
    minHeight: size.touch * 1.5,
    ...Platform.select<object>({ web: { fieldSizing: 'content' } }),
  },
  unit: { flexShrink: 0, paddingRight: space.m },
  suggestions: { paddingTop: space.xs },
});
