import { type ReactElement } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { formatNumber } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import { mapTexts } from '@/i18n/texts';
import { colour, font, size, space } from '@/ui/tokens';

/** The credit lies this far up, because Apple's logo and legal link must stay in sight. */
const CREDIT_BOTTOM_DP = Platform.OS === 'ios' ? 32 : 0;
const ARMS = 'M-34 0H-5M5 0H34M0 -34V-5M0 5V34';

export function Crosshair(): ReactElement {
  return (
    <View aria-hidden style={styles.middle}>
      <Svg testID="crosshair" width={72} height={72} viewBox="-36 -36 72 72" fill="none">
        <Path d={ARMS} stroke={colour.paper} strokeWidth={6} />
        <Circle r={20} stroke={colour.paper} strokeWidth={6} />
        <Path d={ARMS} stroke={colour.ink} strokeWidth={2} />
        <Circle r={20} stroke={colour.ink} strokeWidth={2} />
      </Svg>
    </View>
  );
}

interface Props {
  lengthM: number;
  metresPerDp: number;
  credit: string;
  language: Language;
}

export function ScaleAndCredit(props: Props): ReactElement {
  const { lengthM, metresPerDp, credit, language } = props;
  const length = lengthM < 1000 ? `${formatNumber(lengthM, language)} m` : `${lengthM / 1000} km`;
  return (
    <View style={styles.foot}>
      <View
        accessible
        role="img"
        aria-label={mapTexts[language].scale(length)}
        style={styles.scale}
      >
        <Text maxFontSizeMultiplier={1.4} style={styles.length}>
          {length}
        </Text>
        <View testID="map-scale" style={[styles.bar, { width: lengthM / metresPerDp }]} />
      </View>
      {!!credit && (
        <Text allowFontScaling={false} style={styles.credit}>
          {credit}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  middle: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  foot: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: CREDIT_BOTTOM_DP,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
  scale: { margin: space.s, padding: space.xs, paddingTop: 0, backgroundColor: colour.paper },
  length: { fontFamily: font.mono, fontSize: 14, color: colour.ink },
  bar: { height: 6, borderWidth: size.heavyRule, borderTopWidth: 0, borderColor: colour.ink },
  credit: {
    fontFamily: font.regular,
    fontSize: 11,
    paddingHorizontal: space.xs,
    color: colour.pencil,
    backgroundColor: colour.paper,
  },
});
