import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import { colour, size as sizes } from './tokens';

/** Any icon from `lucide-react-native/icons/<name>`. */
export type Glyph = ComponentType<{ color?: string; size?: number }>;

interface Props {
  glyph: Glyph;
  tone?: keyof typeof colour;
  size?: number;
}

export function Icon({ glyph: Shape, tone = 'blue', size }: Props): ReactElement {
  return (
    <View aria-hidden>
      <Shape color={colour[tone]} size={size ?? sizes.icon} />
    </View>
  );
}
