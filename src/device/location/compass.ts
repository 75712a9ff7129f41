import * as Location from 'expo-location';

/** Of 0 to 3. Below this iOS is unsure by more than 35°, and Android asks to be calibrated. */
const LEAST_ACCURACY = 2;

/**
 * Reports where the top of an upright phone points, clockwise from true north, or nothing while
 * the compass cannot be trusted. It needs location permission. Returns the way to stop.
 */
export function watchCompass(report: (headingDeg: number | undefined) => void): () => void {
  const subscription = Location.watchHeadingAsync(
    ({ trueHeading, accuracy }) =>
      // -1 is unknown. Android gives other negative headings just west of north.
      report(trueHeading !== -1 && accuracy >= LEAST_ACCURACY ? trueHeading : undefined),
    () => report(undefined),
  ).catch(() => undefined);
  return () => void subscription.then((running) => running?.remove());
}
