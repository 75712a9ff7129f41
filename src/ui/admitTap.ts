import type { GestureResponderEvent } from 'react-native';
import { doubleTap } from './tokens';

let last = { atMs: -Infinity, x: 0, y: 0 };

/** False for the second tap of a double tap, whichever control it lands on by then. */
export function admitTap({ nativeEvent }: GestureResponderEvent): boolean {
  const { timestamp: atMs, pageX: x, pageY: y } = nativeEvent;
  const isSoon = Math.abs(atMs - last.atMs) < doubleTap.withinMs;
  // A screen reader's press has no time or place, and so is never a second tap.
  if (isSoon && Math.hypot(x - last.x, y - last.y) < doubleTap.withinDp) return false;
  last = { atMs, x, y };
  return true;
}
