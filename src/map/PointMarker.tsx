import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colour, font } from '@/ui/tokens';
import type { Marker } from './markersIn';

interface Props {
  point: Marker;
}

/** Its middle is the point. */
export function PointGlyph({ point: { symbol, selected } }: Props): ReactElement {
  const pen = { stroke: colour.ink, strokeWidth: 1.6 };
  return (
    <View style={[styles.glyph, selected && styles.halo]}>
      {symbol ? (
        <Svg width={24} height={24} viewBox="-12 -12 24 24">
          <Path d={symbol.outline} fill={colour.paper} {...pen} />
          <Path d={symbol.mark} fill={colour.ink} {...pen} />
        </Svg>
      ) : (
        <View style={styles.dot} />
      )}
    </View>
  );
}

/** A flag, whose pole stands on the point. */
export function PointName({ point: { name, selected } }: Props): ReactElement {
  return (
    <View style={[styles.pole, selected && styles.tallPole]}>
      <Text allowFontScaling={false} style={[styles.name, selected && styles.selectedName]}>
        {name}
      </Text>
    </View>
  );
}

/** As large as the glyph. The name hangs outside, where it takes no taps. */
export function PointMarker({ point }: Props): ReactElement {
  return (
    // Flattened away, it would leave a native marker with no size.
    <View testID={`map-point-${point.name}`} aria-hidden collapsable={false} style={styles.marker}>
      {point.showsName && (
        <View style={styles.nameRoom}>
          <PointName point={point} />
        </View>
      )}
      <PointGlyph point={point} />
    </View>
  );
}

export const PhoneMarker = memo(function PhoneMarker(): ReactElement {
  return <View testID="map-phone" collapsable={false} style={styles.phone} />;
});

const disc = (sizeDp: number, borderWidth: number, borderColor: string) =>
  ({ width: sizeDp, height: sizeDp, borderRadius: sizeDp / 2, borderWidth, borderColor }) as const;

const styles = StyleSheet.create({
  marker: { alignSelf: 'flex-start' },
  glyph: { alignItems: 'center', justifyContent: 'center' },
  dot: { ...disc(14, 3, colour.ink), backgroundColor: colour.paper },
  halo: { ...disc(36, 2, colour.ink), backgroundColor: colour.marker },
  phone: { ...disc(18, 3, colour.paper), backgroundColor: '#1A73E8' },
  nameRoom: {
    position: 'absolute',
    left: '50%',
    bottom: '50%',
    width: 200,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
  pole: { borderLeftWidth: 1, borderColor: colour.ink, paddingBottom: 14 },
  tallPole: { paddingBottom: 21 },
  name: {
    fontFamily: font.mono,
    fontSize: 14,
    lineHeight: 18,
    paddingHorizontal: 3,
    color: colour.ink,
    backgroundColor: colour.paper,
  },
  selectedName: { backgroundColor: colour.marker },
});
