import type { TextStyle } from 'react-native';
import { MAX_TEXT_SCALE } from './tokens';

const USUAL_PX = 16;
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_PX;

export function useTextScale(): number {
  return Math.min(scale, MAX_TEXT_SCALE);
}

/** Sizes in pixels ignore the browser's setting for text size, so it is applied here. */
export function scaledType(style: TextStyle, maxScale = MAX_TEXT_SCALE): TextStyle {
  if (scale === 1) return style;
  const by = Math.min(scale, maxScale);
  return { ...style, fontSize: style.fontSize! * by, lineHeight: style.lineHeight! * by };
}
