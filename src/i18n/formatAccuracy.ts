import { formatNumber } from './format';
import type { Language } from './language';

/** Rounded up, so that it never promises more than the receiver does. Below a metre, in centimetres. */
export function formatAccuracy(accuracyM: number, language: Language): string {
  // Android's accuracy is a 32-bit float, in which 5 cm is a hair more.
  const cm = Math.max(1, Math.ceil(Math.round(accuracyM * 1000) / 10));
  return cm < 100 ? `±${cm} cm` : `±${formatNumber(Math.ceil(cm / 10) / 10, language, 1)} m`;
}
