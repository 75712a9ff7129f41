import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { FlatSurface } from './flat/FlatSurface';
import type { BrowserSurfaceProps } from './maplibre/BrowserSurface';
import type { SurfaceProps } from './SurfaceProps';

type Drawn = ComponentType<BrowserSurfaceProps>;

let fetched: Drawn | undefined;

/** The flat map serves until MapLibre has been fetched, and for good where that cannot run. */
export function Surface(props: SurfaceProps): ReactElement {
  const [Shown, setShown] = useState<Drawn>(() => fetched ?? FlatSurface);

  useEffect(() => {
    import('./maplibre/BrowserSurface').then(
      ({ BrowserSurface }) => {
        if (!fetched) setShown(() => BrowserSurface);
        fetched = BrowserSurface;
      },
      () => undefined,
    );
  }, []);

  return <Shown {...props} onNoWebGl={() => setShown(() => FlatSurface)} />;
}
