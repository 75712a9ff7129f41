import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { watchOptions } from './positions';

/** Of 0 to 3. Below this iOS is unsure by more than 35°, and Android asks to be calibrated. */
const LEAST_ACCURACY = 2;
const WALKING_M_PER_S = 0.7;
const AT_ODDS_DEG = 45;
const AT_ODDS_TIMES = 4;

/**
 * Reports where the top of an upright phone points, clockwise from true north, or nothing while
 * the compass cannot be trusted. It needs location permission. Returns the way to stop.
 */
export function watchCompass(report: (headingDeg: number | undefined) => void): () => void {
  let headingDeg: number | undefined;
  let timesAtOdds = 0;
  function tell(latestDeg: number | undefined): void {
    headingDeg = latestDeg;
    report(timesAtOdds < AT_ODDS_TIMES ? headingDeg : undefined);
  }

  // On Android the accelerometer's accuracy overwrites the compass's, so a bad compass can pass for
  // a good one. Someone who follows the arrow walks the way that the phone points, which shows it up.
  function checkAgainstCourse({ coords: { heading, speed } }: Location.LocationObject): void {
    if (headingDeg === undefined || !heading || (speed ?? 0) < WALKING_M_PER_S) return;
    const apartDeg = Math.abs(((heading - headingDeg + 540) % 360) - 180);
    timesAtOdds = apartDeg > AT_ODDS_DEG ? timesAtOdds + 1 : 0;
    tell(headingDeg);
  }

  const subscriptions = [
    Location.watchHeadingAsync(
      ({ trueHeading, accuracy }) =>
        // -1 is unknown. Android gives other negative headings just west of north.
        tell(trueHeading !== -1 && accuracy >= LEAST_ACCURACY ? trueHeading : undefined),
      () => tell(undefined),
    ),
    ...(Platform.OS === 'android'
      ? [Location.watchPositionAsync(watchOptions, checkAgainstCourse)]
      : []),
  ].map((starting) => starting.catch(() => undefined));
  return () => subscriptions.forEach((each) => void each.then((running) => running?.remove()));
}
