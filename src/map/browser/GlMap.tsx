import 'maplibre-gl/dist/maplibre-gl.css';
import { Map as MapLibre, setWorkerUrl, type GeoJSONSource } from 'maplibre-gl';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, type ReactElement } from 'react';
import { mapTexts } from '@/i18n/texts';
import { cameraAt, MAX_ZOOM, MIN_ZOOM } from '../camera';
import { baseStyle, positionOf, stopAt } from '../maplibre/baseStyle';
import { partsOf, type Part } from '../maplibre/parts';
import type { MapCamera } from '../MapViewProps';
import type { BrowserMapProps } from './FlatMap';

export interface GlMapProps extends BrowserMapProps {
  onDrawn(): void;
  onNoWebGl(): void;
}

const cameraOf = (map: MapLibre): MapCamera =>
  cameraAt(positionOf(map.getCenter().toArray()), map.getZoom());

function open(container: HTMLElement, { live, language }: BrowserMapProps): MapLibre {
  setWorkerUrl('/vendor/maplibre-gl-worker.mjs');
  const map = new MapLibre({
    container,
    style: baseStyle,
    ...stopAt(live.getState()),
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxPitch: 0,
    dragRotate: false,
    doubleClickZoom: false,
    attributionControl: false,
    fadeDuration: 0,
    // It would shrink to nothing and redraw each time that another screen covers it.
    trackResize: false,
    validateStyle: false,
    locale: { 'Map.Title': mapTexts[language].background },
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  return map;
}

function fillView(map: MapLibre): void {
  const [{ clientWidth, clientHeight }, canvas] = [map.getContainer(), map.getCanvas()];
  const fits = clientWidth === canvas.clientWidth && clientHeight === canvas.clientHeight;
  if (!fits) map.resize();
}

function changeParts(map: MapLibre, before: Part[], parts: Part[]): void {
  const layerIds = new Set(parts.flatMap(({ layers }) => layers.map(({ id }) => id)));
  for (const { id, layers } of before) {
    for (const layer of layers) if (!layerIds.has(layer.id)) map.removeLayer(layer.id);
    if (!parts.some((part) => part.id === id)) map.removeSource(id);
  }
  for (const part of parts.filter((each) => !before.includes(each))) {
    const { id, source, layers, slot } = part;
    if (!map.getSource(id)) map.addSource(id, source);
    else if (source.type === 'geojson') void map.getSource<GeoJSONSource>(id)!.setData(source.data);
    for (const layer of layers) if (!map.getLayer(layer.id)) map.addLayer(layer, slot);
  }
}

export function GlMap(props: GlMapProps): ReactElement {
  const { live, size, isShown } = props;
  const container = useRef<HTMLDivElement>(null);
  /** Absent until the style has loaded, and once it has gone with a lost WebGL context. */
  const styled = useRef<{ map: MapLibre; parts: Part[] }>(undefined);
  const latest = useEffectEvent(() => props);

  const draw = useEffectEvent(() => {
    if (!styled.current) return;
    const parts = partsOf(props);
    changeParts(styled.current.map, styled.current.parts, parts);
    styled.current.parts = parts;
  });

  useEffect(() => {
    let map: MapLibre;
    try {
      map = open(container.current!, latest());
    } catch {
      return latest().onNoWebGl();
    }
    const isTile = ({ sourceId }: { sourceId?: string }): boolean =>
      styled.current?.parts.find(({ id }) => id === sourceId)?.slot === 'tiles';
    map.once('style.load', () => {
      styled.current = { map, parts: [] };
      fillView(map);
      draw();
    });
    map.on('render', () => {
      if (latest().isShown || !styled.current) return;
      const own = styled.current.parts.filter(({ slot }) => slot !== 'tiles');
      if (own.every(({ id }) => map.isSourceLoaded(id))) latest().onDrawn();
    });
    map.on('error', (event) => isTile(event as object) && latest().onTile(false));
    map.on('sourcedata', (event) => event.tile && isTile(event) && latest().onTile(true));
    map.on('webglcontextlost', () => {
      styled.current = undefined;
      latest().onNoWebGl();
    });
    map.on('click', ({ lngLat }) => latest().onTap(positionOf(lngLat.wrap().toArray())));

    let isTelling = false;
    const tell = (change: () => unknown): void => {
      if (isTelling) return;
      isTelling = true;
      change();
      isTelling = false;
    };
    map.on('move', () => tell(() => live.setState(cameraOf(map))));
    const unfollow = live.subscribe((camera) => tell(() => map.jumpTo(stopAt(camera))));
    return () => {
      unfollow();
      styled.current = undefined;
      map.remove();
    };
  }, [live]);

  // After the frame that shows the tap's answer. The shapes go by way of a worker in any case.
  useEffect(() => void requestAnimationFrame(() => setTimeout(() => draw())));
  useLayoutEffect(() => styled.current && fillView(styled.current.map), [size]);

  const visibility = isShown ? undefined : 'hidden';
  return <div ref={container} style={{ position: 'absolute', inset: 0, visibility }} />;
}
