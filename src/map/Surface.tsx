import {
  Camera,
  GeoJSONSource,
  ImageSource,
  Layer,
  Map as MapLibre,
  RasterSource,
  VectorSource,
  type CameraRef,
  type LayerProps,
  type MapRef,
} from '@maplibre/maplibre-react-native';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { buzz } from '@/device/haptics';
import type { Position } from '@/trench/schema';
import { cameraAt, MAX_ZOOM, MIN_ZOOM } from './camera';
import { Annotations } from './maplibre/Annotations';
import { baseStyle, positionOf, stopAt } from './maplibre/baseStyle';
import { partsOf, type Part } from './maplibre/parts';
import { pointAt } from './markers';
import type { SurfaceProps } from './SurfaceProps';

const mapStyle = JSON.stringify(baseStyle);

function PartView({ part }: { part: Part }): ReactElement {
  const { id, source } = part;
  const children = part.layers.map((layer) => (
    <Layer key={layer.id} {...(layer as LayerProps)} beforeId={part.slot} />
  ));
  switch (source.type) {
    case 'geojson':
      return <GeoJSONSource {...{ id, children }} data={source.data} maxzoom={source.maxzoom} />;
    case 'vector':
      return <VectorSource {...{ id, children }} url={source.url} />;
    case 'image':
      return (
        <ImageSource {...{ id, children }} url={source.url} coordinates={source.coordinates} />
      );
    case 'raster': {
      const { tiles, tileSize, maxzoom } = source;
      return <RasterSource {...{ id, children, tiles, tileSize, maxzoom }} />;
    }
  }
}

/** Android's map. */
export function Surface(props: SurfaceProps): ReactElement {
  const { onMove } = props;
  const map = useRef<MapRef>(null);
  const camera = useRef<CameraRef>(null);
  const finger = useRef<[number, number]>(undefined);
  const [initialViewState] = useState(() => stopAt(props.camera));
  const [heldId, setHeldId] = useState<string>();

  function onLoaded(): void {
    props.onReady({
      async read() {
        const { center, zoom } = await map.current!.getViewState();
        return cameraAt(positionOf(center), zoom);
      },
      jumpTo: (to) => camera.current?.jumpTo(stopAt(to)),
    });
  }

  function onTouchStart({ nativeEvent }: GestureResponderEvent): void {
    finger.current = [nativeEvent.locationX, nativeEvent.locationY];
  }

  /** An annotation's press bubbles up to the map, with its own position and not the finger's. */
  async function onPress(pressed: { lngLat: [number, number] }): Promise<void> {
    const touched = 'id' in pressed && finger.current;
    const lngLat = touched && (await map.current?.unproject(touched).catch(() => undefined));
    props.onTap(positionOf(lngLat || pressed.lngLat));
  }

  function onHold(position: Position): void {
    const draggables = props.markers.filter(({ draggable }) => draggable);
    const pointId = pointAt(draggables, draggables, position, props.camera);
    setHeldId(pointId);
    if (pointId) buzz('saved');
  }

  return (
    <View style={styles.map} onTouchStart={onTouchStart} onTouchEnd={() => setHeldId(undefined)}>
      <MapLibre
        ref={map}
        mapStyle={mapStyle}
        // A surface view shows through the screens that slide over it.
        androidView="texture"
        touchRotate={false}
        touchPitch={false}
        doubleTapZoom={false}
        attribution={false}
        logo={false}
        compass={false}
        onDidFinishLoadingStyle={onLoaded}
        onRegionIsChanging={onMove}
        onRegionDidChange={onMove}
        onPress={({ nativeEvent }) => void onPress(nativeEvent)}
        onLongPress={({ nativeEvent }) => onHold(positionOf(nativeEvent.lngLat))}
      >
        <Camera
          ref={camera}
          initialViewState={initialViewState}
          minZoom={MIN_ZOOM}
          maxZoom={MAX_ZOOM}
        />
        {partsOf(props).map((part) => (
          <PartView key={part.id} part={part} />
        ))}
        <Annotations {...props} heldId={heldId} />
      </MapLibre>
    </View>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
