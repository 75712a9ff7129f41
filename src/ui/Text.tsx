import mapValues from 'lodash/mapValues';
import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { scaledType } from './textScale';
import { colour, MAX_TEXT_SCALE, typeStyle } from './tokens';

interface Props extends TextProps {
  variant?: keyof typeof typeStyle;
  tone?: keyof typeof colour;
}

export function Text({ variant = 'body', tone = 'ink', style, ...rest }: Props): ReactElement {
  const type = scaledType(variants[variant], rest.maxFontSizeMultiplier ?? undefined);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[type, tones[tone], style]}
      {...rest}
    />
  );
}

export function Heading({ level = 2, ...rest }: Props & { level?: 1 | 2 }): ReactElement {
  return <Text role="heading" aria-level={level} variant="heading" {...rest} />;
}

const variants = StyleSheet.create(typeStyle);
const tones = StyleSheet.create(
  mapValues(colour, (color) => ({ color, flexShrink: 1, minWidth: 0 })),
);
