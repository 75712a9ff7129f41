import type { Obstacle, Reading, Report, Watch } from './gpsStatus';

/** A platform's source of positions. */
export interface Locator extends Pick<Watch, 'quietWhenStill'> {
  /** Asks for permission the first time, outlasts every obstacle, and returns the way to stop. */
  watch(report: (report: Report) => void): () => void;
  /** Prompts again, or opens the system's settings. Absent where an app can do neither. */
  remedy?(obstacle: Obstacle): Promise<void>;
}

/** The part that expo-location and the browser have in common. */
interface PlatformPosition {
  coords: { latitude: number; longitude: number; accuracy: number | null };
  timestamp: number;
}

export function readingOf({ coords, timestamp }: PlatformPosition): Reading {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    // Satellite time can be ahead of the phone's clock, and such a fix must still grow old.
    takenAtMs: Math.min(timestamp, Date.now()),
  };
}
