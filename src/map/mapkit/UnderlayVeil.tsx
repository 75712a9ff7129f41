import { Image } from 'expo-image';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { cornerMatrix, type Size } from '../camera';
import type { MapCamera } from '../MapViewProps';
import { UNDERLAY_OPACITY, type ShownUnderlay } from '../SurfaceProps';

const SIDE_DP = 1024;

interface Props {
  underlay: ShownUnderlay;
  size: Size;
  read(size: Size): Promise<MapCamera>;
  /** Calls the listener as the map moves, until the returned function is called. */
  follow(listener: () => void): () => void;
}

/**
 * On Apple's map the library can neither turn nor dim an overlay, and puts one over the trench when
 * its picture has loaded. So the picture is a view that follows the camera. It is multiplied with
 * the map, which looks the same from above as from beneath.
 */
export function UnderlayVeil({ underlay, size, read, follow }: Props): ReactElement | null {
  const [camera, setCamera] = useState<MapCamera>();
  const look = useEffectEvent(() => void read(size).then(setCamera, () => undefined));
  useEffect(() => follow(() => look()), [follow]);
  useEffect(() => look(), [size]);
  if (!camera) return null;
  const [a, b, c, d, e, f] = cornerMatrix(underlay.corners, SIDE_DP, camera, size);
  return (
    <View aria-hidden style={styles.veil}>
      <Image
        source={{ uri: underlay.uri }}
        contentFit="fill"
        allowDownscaling={false}
        // A disk cache would keep a copy of a deleted attachment.
        cachePolicy="none"
        style={[
          styles.picture,
          { transform: [{ matrix: [a, b, 0, 0, c, d, 0, 0, 0, 0, 1, 0, e, f, 0, 1] }] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  veil: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    opacity: UNDERLAY_OPACITY,
    mixBlendMode: 'multiply',
    pointerEvents: 'none',
  },
  // Its middle, which a transform turns about, lies on the view's top left corner.
  picture: { left: -SIDE_DP / 2, top: -SIDE_DP / 2, width: SIDE_DP, height: SIDE_DP },
});
