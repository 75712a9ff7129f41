import type { Fix } from '@/device/location/gpsStatus';
import { formatNumber } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import { bearingDeg, distanceM } from '@/trench/geometry';
import type { Position } from '@/trench/schema';

/** Stands in for an accuracy that is unknown, and is the best that a phone is believed. */
const LEAST_DOUBT_M = 2;

/** With a poorer position than this, being within its error is not being near. */
const MOST_DOUBT_M = 20;

export interface Way {
  distanceM: number;
  /** Clockwise from true north. Absent so near that the phone's error could turn it right round. */
  bearingDeg?: number;
}

/** Nothing when the position is too poor to say either the way or that it is near. */
export function wayTo(target: Position, from: Fix): Way | undefined {
  const apartM = distanceM(from, target);
  const { accuracyM = 0 } = from;
  if (accuracyM > MOST_DOUBT_M && apartM < 2 * accuracyM) return undefined;
  const isNear = apartM <= Math.max(accuracyM, LEAST_DOUBT_M);
  return { distanceM: apartM, bearingDeg: isNear ? undefined : bearingDeg(from, target) };
}

/** Which of `count` equal sectors an angle is in. The first has 0° in its middle. */
export function sectorOf(angleDeg: number, count: number): number {
  return ((Math.round((angleDeg / 360) * count) % count) + count) % count;
}

/** No finer than a phone can know it. */
export function distanceText(metres: number, language: Language): string {
  const rounded = Math.round(metres);
  if (rounded < 1000) return `${rounded} m`;
  return `${formatNumber(metres / 1000, language, metres < 100_000 ? 1 : 0)} km`;
}
