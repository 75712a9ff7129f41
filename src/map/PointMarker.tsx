import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colour, font } from '@/ui/tokens';
import type { MapLabel } from './MapViewProps';
import { FLAG, LABEL, TEXT_PADDING_DP, textWidthDp, type Marker } from './markers';

/** Every point's marker is this wide and high, with the point in its middle. */
export const MARKER_DP = 36;

/** All of a marker that shows. Its position is left out, so that a move draws nothing anew. */
export const lookOf = ({ name, showsName, symbol, selected, fixed }: Marker): unknown[] => [
  name,
  showsName,
  symbol,
  selected,
  fixed,
];

/** The name is a flag that hangs outside the marker's own box, above and to the right. */
export function PointMarker({ point }: { point: Marker }): ReactElement {
  const { name, showsName, symbol, selected, fixed } = point;
  const pen = { stroke: colour.ink, strokeWidth: 1.6 };
  return (
    <View testID={`map-point-${name}`} aria-hidden style={[styles.marker, selected && styles.halo]}>
      {showsName && (
        <View style={[styles.pole, selected && styles.tallPole]}>
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={[styles.name, selected && styles.selected, { width: textWidthDp(name, FLAG) }]}
          >
            {name}
          </Text>
        </View>
      )}
      {symbol ? (
        <Svg width={24} height={24} viewBox="-12 -12 24 24" style={styles.symbol}>
          <Path d={symbol.outline} fill={colour.paper} {...pen} />
          <Path d={symbol.mark} fill={colour.ink} {...pen} />
        </Svg>
      ) : (
        <View style={[styles.dot, fixed && styles.fixed]} />
      )}
    </View>
  );
}

export function LabelMarker({ label }: { label: MapLabel }): ReactElement {
  const { text, colour: color = colour.pencil } = label;
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.label, { color, width: textWidthDp(text, LABEL) }]}
    >
      {text}
    </Text>
  );
}

export const PhoneMarker = (): ReactElement => <View testID="map-phone" style={styles.phone} />;

const disc = (sizeDp: number, borderWidth: number, borderColor: string) =>
  ({ width: sizeDp, height: sizeDp, borderRadius: sizeDp / 2, borderWidth, borderColor }) as const;

const lettering = ({ fontSize, heightDp }: typeof LABEL): TextStyle => ({
  fontFamily: font.mono,
  fontSize,
  lineHeight: heightDp,
  paddingHorizontal: TEXT_PADDING_DP,
  backgroundColor: `${colour.paper}D0`,
});

const styles = StyleSheet.create({
  marker: { width: MARKER_DP, height: MARKER_DP, alignItems: 'center', justifyContent: 'center' },
  halo: { ...disc(MARKER_DP, 2, colour.ink), backgroundColor: colour.marker },
  symbol: { position: 'relative' },
  dot: { ...disc(14, 3, colour.ink), backgroundColor: colour.paper },
  fixed: { backgroundColor: colour.ink, borderColor: colour.paper, borderWidth: 1 },
  phone: { ...disc(18, 3, colour.paper), backgroundColor: '#1A73E8' },
  pole: {
    position: 'absolute',
    left: '50%',
    bottom: '50%',
    borderLeftWidth: 1,
    borderColor: colour.ink,
    paddingBottom: FLAG.poleDp,
    pointerEvents: 'none',
  },
  tallPole: { paddingBottom: FLAG.tallPoleDp },
  name: { ...lettering(FLAG), color: colour.ink, maxWidth: 300 },
  selected: { backgroundColor: colour.marker },
  label: { ...lettering(LABEL), maxWidth: 300 },
});
