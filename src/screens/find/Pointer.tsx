import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { findTexts } from '@/i18n/texts/find';
import type { Position } from '@/trench/schema';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { useLanguage, useTexts } from '@/ui/useTexts';
import { GpsBadge } from '../shared/GpsBadge';
import { GpsNotice } from '../shared/GpsNotice';
import { useGps } from '../shared/useGps';
import { Dial } from './Dial';
import { useHeading } from './useHeading';
import { distanceText, sectorOf, wayTo } from './wayTo';

/** The way from the phone to `target`. It alone is drawn again as the phone moves and turns. */
export function Pointer({ target }: { target: Position }): ReactElement {
  const t = useTexts(findTexts);
  const language = useLanguage();
  const gps = useGps();
  const way = gps.status.kind === 'fix' ? wayTo(target, gps.status.fix) : undefined;
  const headingDeg = useHeading(way !== undefined);
  const hasCompass = headingDeg !== undefined;
  const northDeg = hasCompass ? -headingDeg : 0;
  const bearingDeg = way?.bearingDeg;

  const { words, hint } = !way
    ? gps.status.kind === 'fix'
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
  if (gps.status.kind !== 'fix' && gps.status.kind !== 'searching')
    return <GpsNotice gps={gps} onlyObstacles />;

  return (
    <Stack>
      <View style={styles.figures}>
        <View accessible style={styles.distance}>
          {way && <Text variant="bigFigure">{distanceText(way.distanceM, language)}</Text>}
          <Text variant="strong">{words}</Text>
        </View>
        <GpsBadge status={gps.status} />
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
