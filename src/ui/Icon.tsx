import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { colour, size as sizes } from './tokens';

/** Any icon from `lucide-react-native/icons/<name>`. */
export type Glyph = ComponentType<{ color?: string; size?: number; style?: ViewStyle }>;

interface Props {
  glyph: Glyph;
  tone?: keyof typeof colour;
  size?: number;
}

export function Icon({ glyph: Shape, tone = 'blue', size }: Props): ReactElement {
  return <Shape color={colour[tone]} size={size ?? sizes.icon} style={styles.icon} />;
}

// What a view has by itself, but a browser's SVG lacks.
const styles = StyleSheet.create({ icon: { flexShrink: 0, position: 'relative' } });
