import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { DomMarkers } from './browser/DomMarkers';
import { FlatMap } from './browser/FlatMap';
import type { GlMapProps } from './browser/GlMap';
import type { MapCamera } from './MapViewProps';
import type { SurfaceProps } from './SurfaceProps';

/** Starting WebGL holds the page up, so the flat map is painted first. */
const GL_AFTER_MS = 150;

const fetchGlMap = (): Promise<typeof import('./browser/GlMap')> => import('./browser/GlMap');

/**
 * MapLibre draws the same layers as on Android. A flat map in SVG serves until it has drawn them,
 * and for good where it cannot run.
 */
export function Surface(props: SurfaceProps): ReactElement {
  const { onReady, onMove } = props;
  // The markers follow every frame, while the rest of the app hears of the camera now and then.
  const [live] = useState(() => createStore(() => props.camera));
  const camera = useStore(live);
  const [GlMap, setGlMap] = useState<ComponentType<GlMapProps>>();
  const [isDrawn, setDrawn] = useState(false);

  useEffect(() => {
    const jumpTo = (to: MapCamera): void => live.setState(to, true);
    onReady({ read: async () => live.getState(), jumpTo });
    return live.subscribe(onMove);
  }, [live, onReady, onMove]);

  useEffect(() => {
    const load = (): Promise<void> =>
      fetchGlMap().then(
        (loaded) => setGlMap(() => loaded.GlMap),
        () => undefined,
      );
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => (timer = setTimeout(load, GL_AFTER_MS)));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, []);

  const showsGl = isDrawn && !!GlMap;
  return (
    <>
      {GlMap && (
        <GlMap
          {...props}
          live={live}
          isShown={isDrawn}
          onDrawn={() => setDrawn(true)}
          onNoWebGl={() => setGlMap(undefined)}
        />
      )}
      <FlatMap {...props} camera={camera} live={live} isShown={!showsGl} />
      <DomMarkers {...props} camera={camera} />
    </>
  );
}
