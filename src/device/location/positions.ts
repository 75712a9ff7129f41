import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import type { Obstacle, Report } from './gpsStatus';
import { readingOf, type Locator } from './Locator';

/** Neither system tells the app that location was switched on or off, so it has to look. */
const LOOK_EVERY_MS = 2000;

const options: Location.LocationOptions = {
  // The one level at which Android has no distance filter.
  accuracy: Location.Accuracy.BestForNavigation,
  // Otherwise declining Google's network location ends the watch.
  mayShowUserSettingsDialog: false,
};

const isApproximate = ({ ios, android }: Location.LocationPermissionResponse): boolean =>
  ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';

let hasAsked = false;

async function obstacleNow(): Promise<Obstacle | undefined> {
  // First, because iOS answers "denied" for every app while location is switched off.
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  let permission = await Location.getForegroundPermissionsAsync();
  // Once a run: Android's prompt sends the app to the background, which begins a new watch.
  if (!permission.granted && permission.canAskAgain && !hasAsked) {
    hasAsked = true;
    permission = await Location.requestForegroundPermissionsAsync();
  }
  if (!permission.granted) return 'denied';
  return isApproximate(permission) ? 'approximate' : undefined;
}

function watch(report: (report: Report) => void): () => void {
  let stopped = false;
  let subscription: Location.LocationSubscription | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function end(why: Report): void {
    subscription?.remove();
    subscription = undefined;
    report(why);
  }

  async function look(): Promise<void> {
    try {
      const obstacle = await obstacleNow();
      if (obstacle) end(obstacle);
      else if (!subscription && !stopped) {
        report('searching');
        subscription = await Location.watchPositionAsync(
          options,
          // iOS marks coordinates as invalid with a negative accuracy.
          (position) =>
            report((position.coords.accuracy ?? 0) < 0 ? 'searching' : readingOf(position)),
          // On iOS an error ends the stream. The next look begins another.
          () => end('searching'),
        );
      }
    } catch {
      end('searching');
    }
    if (stopped) subscription?.remove();
    else timer = setTimeout(look, LOOK_EVERY_MS);
  }

  void look();
  return () => {
    stopped = true;
    clearTimeout(timer);
    subscription?.remove();
    subscription = undefined;
  };
}

async function remedy(obstacle: Obstacle): Promise<void> {
  if (obstacle === 'off' && Platform.OS === 'android') {
    return Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
  }
  if (obstacle === 'denied' && (await Location.getForegroundPermissionsAsync()).canAskAgain) {
    await Location.requestForegroundPermissionsAsync();
    return;
  }
  return Linking.openSettings();
}

export const positions: Locator = { quietWhenStill: Platform.OS === 'ios', watch, remedy };
