import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { box, colour, size, space } from './tokens';

/** A short code in a ruled box, as on a drawing: a point's name, a layer's number. */
export function Tag({ label, marked }: { label: string; marked?: boolean }): ReactElement {
  return (
    <View style={[styles.tag, marked && styles.marked]}>
      <Text variant="figure">{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    ...box,
    borderWidth: size.rule,
    minWidth: 44,
    alignItems: 'center',
    padding: space.xs,
  },
  marked: { backgroundColor: colour.marker },
});
