import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { box, colour, size, space } from './tokens';

export interface Fact {
  label: string;
  /** A fact without a value is left out. */
  value: string | undefined;
  figure?: boolean;
}

/** Facts in ruled cells, like the title block of a drawing. */
export function TitleBlock({ facts }: { facts: readonly Fact[] }): ReactElement {
  return (
    <View style={styles.block}>
      {facts
        .filter(({ value }) => value)
        .map(({ label, value, figure }) => (
          <View key={label} accessible style={styles.cell}>
            <Text variant="small" tone="pencil">
              {label}
            </Text>
            <Text variant={figure ? 'figure' : 'strong'}>{value}</Text>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    ...box,
    borderWidth: size.rule,
    borderColor: colour.rule,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: size.rule,
    backgroundColor: colour.rule,
  },
  cell: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    backgroundColor: colour.paper,
  },
});
