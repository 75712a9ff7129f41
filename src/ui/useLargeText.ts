import { useTextScale } from './textScale';

/** Whether text is so large that a phone's screen has room only for what matters most. */
export function useLargeText(): boolean {
  return useTextScale() >= 1.5;
}
