import { useSyncExternalStore } from 'react';
import { currentFix, followGps, shownGpsStatus } from '@/device/location/gps';
import type { Fix, GpsStatus } from '@/device/location/gpsStatus';

export { currentFix };

export interface Gps {
  /** For showing. Save from `currentFix`. */
  status: GpsStatus;
  currentFix(): Fix | undefined;
}

/** Keeps the position watch running for as long as the caller is mounted. */
export function useGps(): Gps {
  const status = useSyncExternalStore(followGps, shownGpsStatus);
  return { status, currentFix };
}
