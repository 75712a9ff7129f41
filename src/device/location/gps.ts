import isEqual from 'lodash/isEqual';
import { AppState, type NativeEventSubscription } from 'react-native';
import { FIX_LIFE_MS, gpsStatus, type Fix, type GpsStatus, type Watch } from './gpsStatus';
import { positions } from './positions';

const listeners = new Set<() => void>();
let watch: Watch | undefined;
let stopWatch: (() => void) | undefined;
let appState: NativeEventSubscription | undefined;
let expiry: ReturnType<typeof setTimeout> | undefined;
let shown: GpsStatus = { kind: 'searching' };

const statusNow = (): GpsStatus => (watch ? gpsStatus(watch, Date.now()) : { kind: 'searching' });

function publish(): void {
  clearTimeout(expiry);
  const status = statusNow();
  if (status.kind === 'fix' && typeof watch?.latest === 'object' && !watch.quietWhenStill) {
    expiry = setTimeout(publish, watch.latest.takenAtMs + FIX_LIFE_MS + 1 - Date.now());
  }
  if (isEqual(status, shown)) return;
  shown = status;
  for (const listener of listeners) listener();
}

function begin(): void {
  if (watch) return;
  const { quietWhenStill } = positions;
  const own: Watch = { beganAtMs: Date.now(), latest: 'searching', quietWhenStill };
  watch = own;
  stopWatch = positions.watch((report) => {
    // The watch was broken, so what the platform has cached until now proves nothing.
    if (typeof own.latest === 'string') own.beganAtMs = Date.now();
    own.latest = report;
    publish();
  });
}

function end(): void {
  stopWatch?.();
  stopWatch = watch = undefined;
  publish();
}

/** One watch serves all who listen. It runs while there are any and the app is in front. */
export function followGps(listener: () => void): () => void {
  listeners.add(listener);
  appState ??= AppState.addEventListener('change', (state) =>
    state === 'background' ? end() : begin(),
  );
  if (AppState.currentState !== 'background') begin();
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    appState?.remove();
    appState = undefined;
    end();
  };
}

/** The same object until the status changes. */
export const shownGpsStatus = (): GpsStatus => shown;

/** The fix at this very moment. It never waits, so a tap cannot turn into a point later. */
export function currentFix(): Fix | undefined {
  const status = statusNow();
  return status.kind === 'fix' ? status.fix : undefined;
}
