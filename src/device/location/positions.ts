import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { FIX_LIFE_MS, stampedFixOf, type GpsNews, type Locator, type Obstacle } from './gpsStatus';

/** Neither system tells the app that location was switched on or off, so it has to look. */
const LOOK_EVERY_MS = 2000;
/** iOS is as silent about a lost signal as about a phone at rest. Asked, it answers in 10 s. */
const LONG_SILENCE_MS = 15_000;

const quietWhenStill = Platform.OS === 'ios';

export const watchOptions: Location.LocationOptions = {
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

function watch(tell: (news: GpsNews) => void): () => void {
  let stopped = false;
  let subscription: Location.LocationSubscription | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  let silence: ReturnType<typeof setTimeout> | undefined;

  function hear(position: Location.LocationObject | undefined): void {
    clearTimeout(silence);
    if (quietWhenStill && !stopped) silence = setTimeout(askAfresh, LONG_SILENCE_MS);
    // iOS marks coordinates as invalid with a negative accuracy.
    tell(position && (position.coords.accuracy ?? 0) >= 0 ? stampedFixOf(position) : 'searching');
  }

  async function askAfresh(): Promise<void> {
    const askedAtMs = Date.now();
    const unanswered = (silence = setTimeout(hear, LONG_SILENCE_MS, undefined));
    const answer = await Location.getCurrentPositionAsync(watchOptions).catch(() => undefined);
    if (silence !== unanswered) return;
    hear(answer && askedAtMs - answer.timestamp <= FIX_LIFE_MS ? answer : undefined);
  }

  function unsubscribe(): void {
    clearTimeout(silence);
    subscription?.remove();
    subscription = silence = undefined;
  }

  function end(why: GpsNews): void {
    unsubscribe();
    tell(why);
  }

  async function look(): Promise<void> {
    try {
      const obstacle = await obstacleNow();
      if (obstacle) end(obstacle);
      else if (!subscription && !stopped) {
        tell('searching');
        subscription = await Location.watchPositionAsync(
          watchOptions,
          hear,
          // On iOS an error ends the stream. The next look begins another.
          () => end('searching'),
        );
      }
    } catch {
      end('searching');
    }
    if (stopped) unsubscribe();
    else timer = setTimeout(look, LOOK_EVERY_MS);
  }

  void look();
  return () => {
    stopped = true;
    clearTimeout(timer);
    unsubscribe();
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

export const positions: Locator = { quietWhenStill, watch, remedy };
