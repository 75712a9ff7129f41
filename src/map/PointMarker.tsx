import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colour, font } from '@/ui/tokens';
import type { MapPoint } from './MapViewProps';

const MARKER_DP = 24;
const NAME_WIDTH_DP = 180;

/** Its middle is the point. The name hangs outside, where it takes no taps. */
export function PointMarker({ point }: { point: MapPoint }): ReactElement {
  const { name, symbol, selected } = point;
  const pen = { stroke: colour.ink, strokeWidth: 1.6 };
  return (
    <View
      testID={`map-point-${name}`}
      aria-hidden
      // Flattened away, it would leave a native marker with no size.
      collapsable={false}
      style={styles.marker}
    >
      {selected && <View style={styles.halo} />}
      {symbol ? (
        <View>
          <Svg width={MARKER_DP} height={MARKER_DP} viewBox="-12 -12 24 24">
            <Path d={symbol.outline} fill={colour.paper} {...pen} />
            <Path d={symbol.mark} fill={colour.ink} {...pen} />
          </Svg>
        </View>
      ) : (
        <View style={styles.dot} />
      )}
      {!!name && (
        <View style={[styles.nameRoom, selected && styles.clearOfHalo]}>
          <Text allowFontScaling={false} style={[styles.name, selected && styles.selectedName]}>
            {name}
          </Text>
        </View>
      )}
    </View>
  );
}

export function PhoneMarker(): ReactElement {
  return <View testID="map-phone" collapsable={false} style={styles.phone} />;
}

/** What is dragged where the platform can drag only a picture. */
export function DragHandle(): ReactElement {
  return <View collapsable={false} style={styles.handle} />;
}

const disc = (sizeDp: number, borderWidth: number, borderColor: string) =>
  ({ width: sizeDp, height: sizeDp, borderRadius: sizeDp / 2, borderWidth, borderColor }) as const;

const styles = StyleSheet.create({
  marker: { width: MARKER_DP, height: MARKER_DP, alignItems: 'center', justifyContent: 'center' },
  dot: { ...disc(14, 3, colour.ink), backgroundColor: colour.paper },
  halo: { ...disc(36, 2, colour.ink), position: 'absolute', backgroundColor: colour.marker },
  handle: disc(52, 2, colour.ink),
  phone: { ...disc(18, 3, colour.paper), backgroundColor: '#1A73E8' },
  nameRoom: {
    position: 'absolute',
    left: MARKER_DP - 2,
    top: -10,
    width: NAME_WIDTH_DP,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
  clearOfHalo: { left: MARKER_DP + 5, top: -14 },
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
