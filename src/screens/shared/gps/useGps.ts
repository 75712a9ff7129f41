import { useSyncExternalStore } from 'react';
import { currentFix, followGps, shownGpsStatus } from '@/device/location/gps';
import type { Fix, GpsStatus } from '@/device/location/gpsStatus';

// Each hook keeps the position watch running for as long as its caller is mounted.
// They are for showing: save from this.
export { currentFix };

export const useGps = (): GpsStatus => useSyncExternalStore(followGps, shownGpsStatus);

export function useFix(): Fix | undefined {
  const status = useGps();
  return status.kind === 'fix' ? status.fix : undefined;
}

/** A fix comes every second, and this does not draw its caller again for each. */
export function useGpsIs(...kinds: GpsStatus['kind'][]): boolean {
  return useSyncExternalStore(followGps, () => kinds.includes(shownGpsStatus().kind));
}
