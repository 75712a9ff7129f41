import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { FlatSurface } from './flat/FlatSurface';
import type { BrowserSurfaceProps } from './maplibre/BrowserSurface';
import type { SurfaceProps } from './SurfaceProps';

/** The flat map serves until MapLibre has been fetched, and for good where that cannot run. */
export function Surface(props: SurfaceProps): ReactElement {
  const [Drawn, setDrawn] = useState<ComponentType<BrowserSurfaceProps>>(() => FlatSurface);

  useEffect(() => {
    import('./maplibre/BrowserSurface').then(
      ({ BrowserSurface }) => setDrawn(() => BrowserSurface),
      () => undefined,
    );
  }, []);

  return <Drawn {...props} onNoWebGl={() => setDrawn(() => FlatSurface)} />;
}
