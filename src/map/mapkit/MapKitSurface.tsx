import isEqual from 'lodash/isEqual';
import { memo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapKit, {
  Marker,
  UrlTile,
  type MapPressEvent,
  type MarkerPressEvent,
} from 'react-native-maps';
import { cameraAt, MAX_ZOOM } from '../camera';
import type { Camera } from '../MapViewProps';
import type { Marker as Point } from '../markersIn';
import { PhoneMarker, PointMarker } from '../PointMarker';
import type { SurfaceProps } from '../SurfaceProps';
import { kartverket } from '../tileServices';
import { useSteady } from '../useSteady';
import { latLngOf, positionOf, regionOf } from './coordinates';
import { Overlays } from './Overlays';

/** Both ends must be given: a missing one reaches MapKit as 0. */
const cameraZoomRange = { minCenterCoordinateDistance: 3, maxCenterCoordinateDistance: 2e7 };
/** A tap on a marker can reach the map as well, once it is sure not to be a double tap. */
const ECHO_MS = 600;

interface PointProps extends Pick<SurfaceProps, 'onDrag'> {
  point: Point;
  onPress(event: MarkerPressEvent): void;
}

const PointView = memo(function PointView({ point, onPress, onDrag }: PointProps): ReactElement {
  // A dragged marker stays where it was dropped, until it is made anew.
  const [drags, setDrags] = useState(0);
  return (
    <Marker
      // One that changes height is shifted off its point, as if it were a pin.
      key={`${drags} ${point.selected} ${!!point.symbol}`}
      coordinate={latLngOf(point.position)}
      zIndex={point.selected ? 2 : 1}
      draggable={point.draggable}
      onPress={onPress}
      onDragEnd={({ nativeEvent }) => {
        setDrags(drags + 1);
        onDrag(point.id, positionOf(nativeEvent.coordinate));
      }}
    >
      <PointMarker point={point} />
    </Marker>
  );
}, isEqual);

export function MapKitSurface(props: SurfaceProps): ReactElement {
  const { layer, size, phone, onMove, onTap } = props;
  const map = useRef<MapKit>(null);
  const markerTapAtMs = useRef(0);
  const [initialRegion] = useState(() => regionOf(props.camera, size));

  const onMarkerPress = useSteady(({ nativeEvent }: MarkerPressEvent) => {
    markerTapAtMs.current = Date.now();
    onTap(positionOf(nativeEvent.coordinate));
  });

  function onPress({ nativeEvent }: MapPressEvent): void {
    if (Date.now() - markerTapAtMs.current > ECHO_MS) onTap(positionOf(nativeEvent.coordinate));
  }

  // Not the camera's centre, which MapKit shifts by the safe area.
  const read = useSteady(async (): Promise<Camera> => {
    const y = size.height / 2;
    const [centre, edge] = await Promise.all([
      map.current!.coordinateForPoint({ x: size.width / 2, y }),
      map.current!.coordinateForPoint({ x: 0, y }),
    ]);
    const degreesPerDp = ((centre.longitude - edge.longitude + 360) % 360) / (size.width / 2);
    return cameraAt(positionOf(centre), Math.log2(360 / 512 / degreesPerDp));
  });
  const jumpTo = useSteady((to: Camera) => map.current?.animateToRegion(regionOf(to, size), 0));

  return (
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
      onMapReady={() => props.onReady({ read, jumpTo })}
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
      <Overlays key={`over ${layer} ${props.tileRound}`} sheets={props.sheets} />
      {phone && (
        <Marker coordinate={latLngOf(phone)} onPress={onMarkerPress}>
          <PhoneMarker />
        </Marker>
      )}
      {props.markers.map((point) => (
        <PointView key={point.id} point={point} onPress={onMarkerPress} onDrag={props.onDrag} />
      ))}
    </MapKit>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
