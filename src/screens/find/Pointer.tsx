import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { watchCompass } from '@/device/location/compass';
import { findTexts } from '@/i18n/texts';
import type { Position } from '@/trench/schema';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { useLanguage, useTexts } from '@/ui/useTexts';
import { GpsBadge } from '../shared/gps/GpsBadge';
import { GpsNotice } from '../shared/gps/GpsNotice';
import { useGps } from '../shared/gps/useGps';
import { Dial } from './Dial';
import { distanceText, sectorOf, wayTo } from './wayTo';

const TABLET_FROM_DP = 600;

/**
 * Where the top of the screen points. The compass goes by the device's own top edge, which is
 * sure to be the screen's only on an upright phone.
 */
function useHeading(hasPosition: boolean): number | undefined {
  const { width, height } = useWindowDimensions();
  const [headingDeg, setHeadingDeg] = useState<number>();
  const isUsable = hasPosition && height > width && width < TABLET_FROM_DP;

  useEffect(() => {
    if (!isUsable) return undefined;
    const stop = watchCompass((latest) => setHeadingDeg(latest && Math.round(latest)));
    return () => {
      stop();
      setHeadingDeg(undefined);
    };
  }, [isUsable]);

  return headingDeg;
}

/** The way from the phone to `target`. It alone is drawn again as the phone moves and turns. */
export function Pointer({ target }: { target: Position }): ReactElement {
  const t = useTexts(findTexts);
  const language = useLanguage();
  const status = useGps();
  const way = status.kind === 'fix' ? wayTo(target, status.fix) : undefined;
  const headingDeg = useHeading(way !== undefined);
  const hasCompass = headingDeg !== undefined;
  const northDeg = hasCompass ? -headingDeg : 0;
  const bearingDeg = way?.bearingDeg;

  const { words, hint } = !way
    ? status.kind === 'fix'
      ? { words: t.tooPoor, hint: t.tooPoorHint }
      : { words: t.waiting, hint: undefined }
    : bearingDeg === undefined
      ? { words: t.near, hint: t.nearHint }
      : {
          words: t.towards(t.directions[sectorOf(bearingDeg, t.directions.length)]!),
          hint: hasCompass ? t.byCompass : t.northUp,
        };
  const needle = bearingDeg === undefined ? way && 'here' : bearingDeg + northDeg;
  const spoken =
    hasCompass && typeof needle === 'number' && t.onTheClock(sectorOf(needle, 12) || 12);

  // With no position to wait for, the notice says all there is, and the sketch gets the room.
  if (status.kind !== 'fix' && status.kind !== 'searching')
    return <GpsNotice status={status} onlyObstacles />;

  return (
    <Stack>
      <View style={styles.figures}>
        <View accessible style={styles.distance}>
          {way && <Text variant="bigFigure">{distanceText(way.distanceM, language)}</Text>}
          <Text variant="strong">{words}</Text>
        </View>
        <GpsBadge status={status} />
      </View>
      {way && (
        <View accessible role="img" aria-label={spoken || words} style={styles.dial}>
          <Dial northDeg={northDeg} northLetter={t.north} needle={needle} />
        </View>
      )}
      {hint && (
        <Text variant="small" tone="pencil" style={styles.hint}>
          {hint}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  distance: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  dial: { alignSelf: 'center' },
  hint: { textAlign: 'center' },
});
