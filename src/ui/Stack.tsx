import mapValues from 'lodash/mapValues';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from './tokens';

export function Stack(props: ViewProps & { gap?: keyof typeof space }): ReactElement {
  const { gap = 's', style, ...rest } = props;
  return <View style={[gaps[gap], style]} {...rest} />;
}

/** Side by side, wrapping when the text is large. */
export function Across({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[styles.across, style]} {...rest} />;
}

const gaps = StyleSheet.create(mapValues(space, (gap) => ({ gap })));
const styles = StyleSheet.create({
  across: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
});
