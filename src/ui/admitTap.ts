import type { GestureResponderEvent } from 'react-native';
import { doubleTap } from './tokens';

let last = { atMs: -Infinity, x: 0, y: 0, repeats: false };

/** False for the second tap of a double tap, whichever control it lands on by then. */
export function admitTap({ nativeEvent }: GestureResponderEvent, repeats: boolean): boolean {
  const { timestamp: atMs, pageX: x, pageY: y } = nativeEvent;
  const isSoon = Math.abs(atMs - last.atMs) < doubleTap.withinMs;
  // A screen reader's press has no time or place, and so is never a second tap.
  const isNear = Math.hypot(x - last.x, y - last.y) < doubleTap.withinDp;
  if (isSoon && isNear && !(repeats && last.repeats)) return false;
  last = { atMs, x, y, repeats };
  return true;
}
