import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { space, wrappingRow } from './tokens';

export function Stack(props: ViewProps & { gap?: keyof typeof space }): ReactElement {
  const { gap = 's', style, ...rest } = props;
  return <View style={[{ gap: space[gap] }, style]} {...rest} />;
}

/** Side by side, wrapping when the text is large. */
export function Across({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[wrappingRow, style]} {...rest} />;
}
