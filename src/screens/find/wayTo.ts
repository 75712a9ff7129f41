import type { Fix } from '@/device/location/gpsStatus';
import { formatNumber } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import { bearingDeg, distanceM } from '@/trench/geometry';
import type { Position } from '@/trench/schema';

/** Stands in for an accuracy that is unknown, and is the best that a phone is believed. */
const LEAST_DOUBT_M = 2;

export interface Way {
  distanceM: number;
  /** Clockwise from true north. Absent so near that the phone's error could turn it right round. */
  bearingDeg?: number;
}

export function wayTo(target: Position, from: Fix): Way {
  const apartM = distanceM(from, target);
  const isNear = apartM <= Math.max(from.accuracyM ?? 0, LEAST_DOUBT_M);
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
