import 'maplibre-gl/dist/maplibre-gl.css';
import { Map as MapLibre, setWorkerUrl, type GeoJSONSource } from 'maplibre-gl';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { mapTexts } from '@/i18n/texts/map';
import { cameraAt, MAX_ZOOM, MIN_ZOOM } from '../camera';
import { DomOverlay } from '../flat/DomOverlay';
import type { Camera } from '../MapViewProps';
import type { SurfaceProps } from '../SurfaceProps';
import { baseStyle, positionOf, stopAt, type Part } from './baseStyle';
import { useBackgroundParts } from './useParts';

export interface BrowserSurfaceProps extends SurfaceProps {
  onNoWebGl(): void;
}

const cameraOf = (map: MapLibre): Camera =>
  cameraAt(positionOf(map.getCenter().toArray()), map.getZoom());

function open(container: HTMLElement, { camera, language }: SurfaceProps): MapLibre {
  setWorkerUrl('/vendor/maplibre-gl-worker.mjs');
  const map = new MapLibre({
    container,
    style: baseStyle,
    ...stopAt(camera),
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxPitch: 0,
    dragRotate: false,
    doubleClickZoom: false,
    attributionControl: false,
    fadeDuration: 0,
    validateStyle: false,
    locale: { 'Map.Title': mapTexts[language].background },
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  // Tiles fail whenever there is no signal. Unheard, each failure is logged.
  map.on('error', () => undefined);
  return map;
}

function PartView({ map, part }: { map: MapLibre; part: Part }): null {
  const added = useRef<Part>(undefined);

  useLayoutEffect(() => {
    const { id, source, layers, slot } = part;
    if (!added.current) {
      map.addSource(id, source);
      for (const layer of layers) map.addLayer(layer, slot);
    } else if (source.type === 'geojson')
      void map.getSource<GeoJSONSource>(id)?.setData(source.data);
    added.current = part;
  }, [map, part]);

  useLayoutEffect(
    () => () => {
      const { id, layers } = added.current!;
      added.current = undefined;
      // The style is gone with a lost WebGL context.
      if (!map.getSource(id)) return;
      for (const layer of layers) map.removeLayer(layer.id);
      map.removeSource(id);
    },
    [map],
  );
  return null;
}

export function BrowserSurface(props: BrowserSurfaceProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibre>();
  // The overlay follows every frame, while the rest of the app hears of the camera now and then.
  const [camera, setCamera] = useState<Camera>();
  const parts = useBackgroundParts(props);

  const start = useEffectEvent((): MapLibre | undefined => {
    let opened: MapLibre;
    try {
      opened = open(container.current!, props);
    } catch {
      props.onNoWebGl();
      return undefined;
    }
    opened.once('style.load', () => setMap(opened));
    opened.on('webglcontextlost', props.onNoWebGl);
    opened.on('click', ({ lngLat }) => props.onTap(positionOf(lngLat.wrap().toArray())));
    opened.on('move', () => {
      setCamera(cameraOf(opened));
      props.onMove();
    });
    props.onReady({
      read: async () => cameraOf(opened),
      jumpTo: (to) => opened.jumpTo(stopAt(to)),
    });
    return opened;
  });

  useEffect(() => {
    const opened = start();
    return () => opened?.remove();
  }, []);
  useLayoutEffect(() => void map?.resize(), [map, props.size]);

  return (
    <>
      <div ref={container} style={{ position: 'absolute', inset: 0 }} />
      {map && parts.map((part) => <PartView key={part.id} map={map} part={part} />)}
      <DomOverlay {...props} camera={camera ?? props.camera} />
    </>
  );
}
