import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack } from './Stack';
import { Heading } from './Text';
import { colour, size, space } from './tokens';

export function Section(props: { title: string; children?: ReactNode }): ReactElement {
  return (
    <Stack gap="m">
      <View style={styles.heading}>
        <Heading>{props.title}</Heading>
      </View>
      {props.children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingTop: space.s,
    paddingBottom: space.xs,
    borderBottomWidth: size.heavyRule,
    borderColor: colour.ink,
  },
});
