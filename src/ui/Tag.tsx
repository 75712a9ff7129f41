import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { box, colour, size, space } from './tokens';

interface Props {
  label: string;
  marked?: boolean;
  /** The colour of the pipe that the code stands for. */
  stripe?: string;
}

/** A short code in a ruled box, as on a drawing: a point's name, a layer's number. */
export function Tag({ label, marked, stripe }: Props): ReactElement {
  const striped = !!stripe && { borderBottomWidth: space.s, borderBottomColor: stripe };
  return (
    <View style={[styles.tag, marked && styles.marked, striped]}>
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
