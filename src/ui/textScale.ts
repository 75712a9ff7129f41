import { useWindowDimensions, type TextStyle } from 'react-native';
import { MAX_TEXT_SCALE } from './tokens';

/** How much larger than usual the user wants text. */
export function useTextScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
}

/** A phone scales text by itself. */
export function scaledType(style: TextStyle, _maxScale?: number): TextStyle {
  return style;
}
