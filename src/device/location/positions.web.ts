import { stampedFixOf, type GpsNews, type Locator, type StampedFix } from './gpsStatus';

/** A browser says "unavailable" for a lost signal and for location switched off. This parts them. */
const OFF_AFTER_MS = 4000;

/**
 * Asked for nothing cached, a browser that stands still stamps its answer with the time at which
 * the position last changed. It is taken at its word up to this age.
 */
const VOUCHED_FOR_MS = 30_000;

function vouchedFix(position: GeolocationPosition): StampedFix {
  const fix = stampedFixOf(position);
  const isVouched = Date.now() - fix.stampedAtMs <= VOUCHED_FOR_MS;
  return isVouched ? { ...fix, stampedAtMs: Date.now() } : fix;
}

/** Not expo-location: in a browser it returns the previous fix, and its watch drops errors. */
function watch(report: (news: GpsNews) => void): () => void {
  const stopped = new AbortController();
  let watchId = 0;
  let offTimer: ReturnType<typeof setTimeout> | undefined;

  function tell(latest: GpsNews): void {
    clearTimeout(offTimer);
    offTimer = undefined;
    report(latest);
  }

  function onError({ code }: GeolocationPositionError): void {
    if (code === GeolocationPositionError.PERMISSION_DENIED) tell('denied');
    else if (offTimer === undefined) {
      report('searching');
      offTimer = setTimeout(() => report('off'), OFF_AFTER_MS);
    }
  }

  function begin(): void {
    navigator.geolocation.clearWatch(watchId);
    tell('searching');
    watchId = navigator.geolocation.watchPosition(
      (position) => tell(vouchedFix(position)),
      onError,
      { enableHighAccuracy: true, maximumAge: 0 },
    );
  }

  begin();
  // A refused watch stays dead when permission is given, and a running one may not hear it go.
  void navigator.permissions.query({ name: 'geolocation' }).then((permission) => {
    permission.addEventListener('change', begin, { signal: stopped.signal });
  });
  return () => {
    stopped.abort();
    clearTimeout(offTimer);
    navigator.geolocation.clearWatch(watchId);
  };
}

export const positions: Locator = { quietWhenStill: true, watch };
