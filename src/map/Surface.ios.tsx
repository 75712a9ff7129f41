import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapKit, { UrlTile, type MapPressEvent } from 'react-native-maps';
import { createStore } from 'zustand/vanilla';
import type { Position } from '@/trench/schema';
import { cameraAt, MAX_ZOOM } from './camera';
import { positionOf, regionOf } from './mapkit/coordinates';
import { Markers } from './mapkit/Markers';
import { Overlays } from './mapkit/Overlays';
import { UnderlayVeil } from './mapkit/UnderlayVeil';
import type { SurfaceHandle, SurfaceProps } from './SurfaceProps';
import { kartverket } from './tileServices';

/** Both ends must be given: a missing one reaches MapKit as 0. */
const cameraZoomRange = { minCenterCoordinateDistance: 3, maxCenterCoordinateDistance: 2e7 };
/** A tap on a marker can reach the map as well, once it is sure not to be a double tap. */
const ECHO_MS = 600;

export function Surface(props: SurfaceProps): ReactElement {
  const { layer, size, underlay, onTap } = props;
  const map = useRef<MapKit>(null);
  const markerTapAtMs = useRef(0);
  const [initialRegion] = useState(() => regionOf(props.camera, size));
  const [moves] = useState(() => createStore(() => 0));
  const [isReady, setReady] = useState(false);

  function onMarkerPress(position: Position): void {
    markerTapAtMs.current = Date.now();
    onTap(position);
  }

  function onPress({ nativeEvent }: MapPressEvent): void {
    // The press of each polygon and marker under the finger bubbles up to here too.
    const isOwn = (nativeEvent.action as string) === 'press';
    if (isOwn && Date.now() - markerTapAtMs.current > ECHO_MS)
      onTap(positionOf(nativeEvent.coordinate));
  }

  // Not the camera's centre, which MapKit shifts by the safe area.
  const read: SurfaceHandle['read'] = async ({ width, height }) => {
    const [centre, edge] = await Promise.all([
      map.current!.coordinateForPoint({ x: width / 2, y: height / 2 }),
      map.current!.coordinateForPoint({ x: 0, y: height / 2 }),
    ]);
    const degreesPerDp = ((centre.longitude - edge.longitude + 360) % 360) / (width / 2);
    return cameraAt(positionOf(centre), Math.log2(360 / 512 / degreesPerDp));
  };

  function onMapReady(): void {
    setReady(true);
    props.onReady({ read, jumpTo: (...to) => map.current?.animateToRegion(regionOf(...to), 0) });
  }

  function onMove(): void {
    moves.setState((count) => count + 1);
    props.onMove();
  }

  return (
    <>
      <MapKit
        ref={map}
        style={styles.map}
        initialRegion={initialRegion}
        mapType={layer === 'satellite' ? 'hybrid' : 'standard'}
        userInterfaceStyle="light"
        cameraZoomRange={cameraZoomRange}
        // Whatever the range says, the library pulls back to this level, which is 20 unless given.
        maxZoomLevel={MAX_ZOOM + 3}
        rotateEnabled={false}
        pitchEnabled={false}
        showsCompass={false}
        showsBuildings={false}
        showsPointsOfInterests={false}
        onMapReady={onMapReady}
        onRegionChange={onMove}
        onRegionChangeComplete={onMove}
        onPress={onPress}
      >
        {(layer === 'topo' || layer === 'plain') && (
          // Offline, it hides Apple's map and fetches nothing.
          <UrlTile
            key={`${layer} ${props.tileRound}`}
            urlTemplate={kartverket.tileUrl}
            tileSize={256}
            maximumNativeZ={kartverket.maxZoom}
            maximumZ={kartverket.maxZoom + 8}
            offlineMode={layer === 'plain'}
            shouldReplaceMapContent
          />
        )}
        <Overlays key={`over ${layer} ${props.tileRound}`} {...props.lineworks} />
        <Markers {...props} onPress={onMarkerPress} />
      </MapKit>
      {underlay && isReady && (
        <UnderlayVeil underlay={underlay} size={size} read={read} follow={moves.subscribe} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
