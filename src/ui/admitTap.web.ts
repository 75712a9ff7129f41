import type { GestureResponderEvent } from 'react-native';
import { doubleTap } from './tokens';

/** Covers the spot for a moment, so the second tap of a double tap lands on nothing. */
export function admitTap({ nativeEvent }: GestureResponderEvent, repeats: boolean): boolean {
  const { clientX, clientY, detail } = nativeEvent as unknown as MouseEvent;
  // A press from the keyboard counts no clicks.
  if (!detail || repeats) return true;
  const { withinDp, withinMs } = doubleTap;
  const cover = document.createElement('div');
  cover.style.cssText = `position: fixed; z-index: 2147483647; border-radius: 50%;
    left: ${clientX - withinDp}px; top: ${clientY - withinDp}px; padding: ${withinDp}px`;
  // A field that the first tap focused stays focused.
  cover.onmousedown = (event) => event.preventDefault();
  document.body.append(cover);
  setTimeout(() => cover.remove(), withinMs);
  return true;
}
