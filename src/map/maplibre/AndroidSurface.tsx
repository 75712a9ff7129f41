import {
  Camera,
  GeoJSONSource,
  Layer,
  Map as MapLibre,
  RasterSource,
  VectorSource,
  type CameraRef,
  type LayerProps,
  type MapRef,
} from '@maplibre/maplibre-react-native';
import { memo, useRef, useState, type ReactElement } from 'react';
import { cameraAt, MAX_ZOOM, MIN_ZOOM } from '../camera';
import type { SurfaceProps } from '../SurfaceProps';
import { Annotations } from './Annotations';
import { baseStyle, positionOf, stopAt, type Part } from './baseStyle';
import { useBackgroundParts, useForegroundParts } from './useParts';

const mapStyle = JSON.stringify(baseStyle);

const PartView = memo(function PartView({ part }: { part: Part }): ReactElement {
  const { id, source } = part;
  const layers = part.layers.map((layer) => (
    <Layer key={layer.id} {...(layer as LayerProps)} beforeId={part.slot} />
  ));
  if (source.type === 'geojson') {
    return (
      <GeoJSONSource id={id} data={source.data} maxzoom={source.maxzoom}>
        {layers}
      </GeoJSONSource>
    );
  }
  if (source.type === 'vector')
    return (
      <VectorSource id={id} url={source.url}>
        {layers}
      </VectorSource>
    );
  return (
    <RasterSource id={id} tiles={source.tiles} tileSize={source.tileSize} maxzoom={source.maxzoom}>
      {layers}
    </RasterSource>
  );
});

export function AndroidSurface(props: SurfaceProps): ReactElement {
  const { onTap, onMove } = props;
  const map = useRef<MapRef>(null);
  const camera = useRef<CameraRef>(null);
  const [initialViewState] = useState(() => stopAt(props.camera));
  const parts = [...useBackgroundParts(props), ...useForegroundParts(props)];

  function onLoaded(): void {
    props.onReady({
      async read() {
        const { center, zoom } = await map.current!.getViewState();
        return cameraAt(positionOf(center), zoom);
      },
      jumpTo: (to) => camera.current?.jumpTo(stopAt(to)),
    });
  }

  return (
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
      onPress={({ nativeEvent }) => onTap(positionOf(nativeEvent.lngLat))}
    >
      <Camera
        ref={camera}
        initialViewState={initialViewState}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
      />
      {parts.map((part) => (
        <PartView key={part.id} part={part} />
      ))}
      <Annotations {...props} />
    </MapLibre>
  );
}
