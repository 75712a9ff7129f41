import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Heading, Text } from './Text';
import { box, colour, space } from './tokens';

interface Props {
  icon: Glyph;
  title: string;
  /** What to do next. */
  text?: string;
  children?: ReactNode;
}

export function Empty({ icon, title, text, children }: Props): ReactElement {
  return (
    <View style={styles.empty}>
      <View style={styles.frame}>
        <Icon glyph={icon} size={40} />
      </View>
      <Heading style={styles.words}>{title}</Heading>
      {!!text && (
        <Text tone="pencil" style={styles.words}>
          {text}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.m,
    padding: space.l,
  },
  frame: { ...box, borderStyle: 'dashed', borderColor: colour.blue, padding: space.l },
  words: { textAlign: 'center', maxWidth: 420, flexShrink: 0 },
});
