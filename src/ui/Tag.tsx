import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { box, size, space } from './tokens';

interface Props {
  label: string;
  /** The colour of the pipe that the code stands for. */
  stripe?: string;
}

/** A short code in a ruled box, as on a drawing: a point's name, a layer's number. */
export function Tag({ label, stripe }: Props): ReactElement {
  const striped = !!stripe && { borderBottomWidth: space.s, borderBottomColor: stripe };
  return (
    <View style={[styles.tag, striped]}>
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
});
