import isEqual from 'lodash/isEqual';
import { AppState, type NativeEventSubscription } from 'react-native';
import {
  FIX_LIFE_MS,
  statusWith,
  type Fix,
  type GpsNews,
  type GpsStatus,
  type StampedFix,
} from './gpsStatus';
import { positions } from './positions';

/** A phone without Play services, or deep indoors, never delivers and never says so. */
const IN_VAIN_MS = 15_000;
/** Fixes that come as they are made are all about as late, whatever the phone's clock says. */
const SAME_LAG_MS = 1500;
/** Cached fixes come in one burst. */
const BURST_MS = 250;

const listeners = new Set<() => void>();
let stopWatch: (() => void) | undefined;
let appState: NativeEventSubscription | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;
let shown: GpsStatus = { kind: 'searching' };
/** By `performance.now()`, which nobody can set. */
let currentUntilMs = 0;

function show(status: GpsStatus): void {
  const isStillSearching = status.kind === 'searching' && shown.kind === 'searching';
  if (isStillSearching && timer && !status.inVain) return;
  clearTimeout(timer);
  if (status.kind === 'searching' && !status.inVain && stopWatch)
    timer = setTimeout(show, IN_VAIN_MS, { kind: 'searching', inVain: true });
  else if (status.kind === 'fix' && !positions.quietWhenStill)
    timer = setTimeout(show, FIX_LIFE_MS + 1, { kind: 'searching' });
  if (isEqual(status, shown)) return;
  shown = status;
  for (const listener of listeners) listener();
}

/** Tells fixes that were just made from those that the platform had lying about. */
function freshness(): (fix: StampedFix) => boolean {
  const beganAtMs = Date.now();
  let first = { stampedAtMs: -Infinity, cameAtMs: 0 };
  return ({ stampedAtMs }) => {
    const cameAtMs = performance.now();
    const waitedMs = cameAtMs - first.cameAtMs;
    const advanceMs = stampedAtMs - first.stampedAtMs;
    const keepsPace = advanceMs > 0 && Math.abs(advanceMs - waitedMs) <= SAME_LAG_MS;
    if (keepsPace && waitedMs >= BURST_MS) return true;
    if (!keepsPace) first = { stampedAtMs, cameAtMs };
    return (positions.quietWhenStill ? beganAtMs : Date.now()) - stampedAtMs <= FIX_LIFE_MS;
  };
}

function begin(): void {
  if (stopWatch) return;
  let isFresh = freshness();
  let isBroken = true;
  const hear = (news: GpsNews): void => {
    // After a break in the watch, what the platform has cached until now proves nothing.
    if (isBroken) isFresh = freshness();
    isBroken = typeof news === 'string';
    if (typeof news === 'string') return show({ kind: news });
    currentUntilMs = positions.quietWhenStill ? Infinity : performance.now() + FIX_LIFE_MS;
    show(isFresh(news) ? statusWith(news) : { kind: 'searching' });
  };
  let isOwn = true;
  let stop = (): void => {};
  stopWatch = () => {
    isOwn = false;
    stop();
  };
  show({ kind: 'searching' });
  stop = positions.watch((news) => isOwn && hear(news));
}

function end(): void {
  stopWatch?.();
  clearTimeout(timer);
  stopWatch = timer = undefined;
  show({ kind: 'searching' });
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
  return shown.kind === 'fix' && performance.now() <= currentUntilMs ? shown.fix : undefined;
}
