import { emitting, nativeError, type AppProcess } from '../AppProcess';
import { platform } from '../World';

const BEST_FOR_NAVIGATION = 6;
const ANDROID_INTERVAL_MS = 500;
/** Android stamps a fix with the satellites' time, and this phone's clock is a minute fast. */
const CLOCK_AHEAD_MS = platform === 'android' ? 60_000 : 0;

/** expo-location's LocationModule. iOS reports when the phone moves; Android twice a second. */
export function location(app: AppProcess) {
  const { world } = app;
  const watchIds = new Set<number>();

  function permission() {
    const answer = world.permission('location');
    return platform === 'ios'
      ? { ...answer, ios: { scope: answer.granted ? 'whenInUse' : 'none', accuracy: 'full' } }
      : { ...answer, android: { accuracy: answer.granted ? 'fine' : 'none' } };
  }

  function positionNow() {
    if (!world.fix) return undefined;
    const { lat: latitude, lon: longitude, accuracyM: accuracy = 3 } = world.fix;
    return { coords: { latitude, longitude, accuracy }, timestamp: Date.now() - CLOCK_AHEAD_MS };
  }

  const report = app.async(() => {
    const position = positionNow();
    if (!position) return;
    for (const watchId of watchIds) {
      module.emit('Expo.locationChanged', { watchId, location: position });
    }
  });

  const module = emitting({
    hasServicesEnabledAsync: app.async(() => true),
    getForegroundPermissionsAsync: app.async(permission),
    requestForegroundPermissionsAsync: app.async(() => {
      world.ask('location');
      return permission();
    }),
    watchPositionImplAsync: app.async((watchId: number, { accuracy, distanceInterval }) => {
      if (!permission().granted) throw nativeError('ERR_LOCATION_UNAUTHORIZED', 'Not authorized');
      // At every other accuracy Android says nothing until the phone has moved 25 m or more.
      const filtered = accuracy !== BEST_FOR_NAVIGATION && distanceInterval !== 0;
      if (platform === 'android' && filtered) return;
      watchIds.add(watchId);
      void report();
    }),
    getCurrentPositionAsync: app.async(
      () => positionNow() ?? Promise.reject(nativeError('ERR_LOCATION_UNAVAILABLE', 'No location')),
    ),
    removeWatchAsync: app.async((watchId: number) => void watchIds.delete(watchId)),
  });

  app.follow('moved', report);
  if (platform === 'android') {
    const timer = setInterval(report, ANDROID_INTERVAL_MS).unref();
    app.onKill(() => clearInterval(timer));
  }
  return module;
}
