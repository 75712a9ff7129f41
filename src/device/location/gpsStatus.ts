import type { Position } from '@/trench/schema';

export interface Fix extends Position {
  /** Absent when the phone does not know. */
  accuracyM?: number;
}

/** A position as the platform gives it. */
export interface StampedFix extends Position {
  accuracyM: number | null;
  /** On Android by the satellites' clock, which the phone's may be far from. */
  stampedAtMs: number;
}

export type Obstacle = 'denied' | 'off' | 'approximate';

/** What a watch last said. `searching` takes back an earlier fix. */
export type GpsNews = StampedFix | Obstacle | 'searching';

/** A platform's source of positions. */
export interface Locator {
  /** iOS and browsers say nothing while the phone stands still; Android keeps reporting. */
  quietWhenStill: boolean;
  /** Asks for permission the first time, outlasts every obstacle, and returns the way to stop. */
  watch(tell: (news: GpsNews) => void): () => void;
  /** Prompts again, or opens the system's settings. Absent where an app can do neither. */
  remedy?(obstacle: Obstacle): Promise<void>;
}

export type GpsStatus =
  | { kind: Obstacle }
  /** `inVain` is for so long that the crosshair is suggested. */
  | { kind: 'searching'; inVain?: true }
  /** `weak` is above the accuracy at which the crosshair is suggested. */
  | { kind: 'fix'; fix: Fix; weak: boolean };

export const FIX_LIFE_MS = 5000;
const WEAK_ABOVE_M = 10;

/** The part that expo-location and the browser have in common. */
interface PlatformPosition {
  coords: { latitude: number; longitude: number; accuracy: number | null };
  timestamp: number;
}

export function stampedFixOf({ coords, timestamp }: PlatformPosition): StampedFix {
  const { latitude: lat, longitude: lon, accuracy: accuracyM } = coords;
  return { lat, lon, accuracyM, stampedAtMs: timestamp };
}

export function statusWith({ lat, lon, accuracyM }: StampedFix): GpsStatus {
  return accuracyM !== null && accuracyM > 0
    ? { kind: 'fix', fix: { lat, lon, accuracyM }, weak: accuracyM > WEAK_ABOVE_M }
    : { kind: 'fix', fix: { lat, lon }, weak: false };
}
