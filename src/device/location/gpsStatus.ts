import type { Position } from '@/trench/schema';

export interface Fix extends Position {
  /** Absent when the phone does not know. */
  accuracyM?: number;
}

/** A position as the platform gives it. */
export interface Reading extends Position {
  accuracyM: number | null;
  takenAtMs: number;
}

export type Obstacle = 'denied' | 'off' | 'approximate';

/** What a watch last said. `searching` takes back an earlier reading. */
export type Report = Reading | Obstacle | 'searching';

export interface Watch {
  beganAtMs: number;
  latest: Report;
  /** iOS and browsers say nothing while the phone stands still; Android keeps reporting. */
  quietWhenStill: boolean;
}

export type GpsStatus =
  | { kind: Obstacle | 'searching' }
  /** `weak` is above the accuracy at which the crosshair is suggested. */
  | { kind: 'fix'; fix: Fix; weak: boolean };

export const FIX_LIFE_MS = 5000;
const WEAK_ABOVE_M = 10;

export function gpsStatus({ beganAtMs, latest, quietWhenStill }: Watch, nowMs: number): GpsStatus {
  if (typeof latest === 'string') return { kind: latest };
  const { lat, lon, accuracyM, takenAtMs } = latest;
  if ((quietWhenStill ? beganAtMs : nowMs) - takenAtMs > FIX_LIFE_MS) return { kind: 'searching' };
  return accuracyM !== null && accuracyM > 0
    ? { kind: 'fix', fix: { lat, lon, accuracyM }, weak: accuracyM > WEAK_ABOVE_M }
    : { kind: 'fix', fix: { lat, lon }, weak: false };
}
