import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { assets } from '@/device/assets';
import { Cancelled } from '@/trench/Progress';
import type { Extent } from './extent';
import { emptySheet, type Sheet } from './Sheet';

/** On MapKit each shape is a native view. */
const MAX_SHAPES = Platform.OS === 'ios' ? 600 : 20_000;
/** Short, because a point may be added while the map is being read. */
const SLICE_MS = 12;
const AT_REST_MS = 120;

/** The bundled map of the extent, once it has been read. Its code is loaded on first need. */
export function useBundledSheet(extent: Extent | undefined): Sheet {
  const [sheet, setSheet] = useState(emptySheet);

  useEffect(() => {
    if (!extent) return undefined;
    let isWanted = true;
    let restedAtMs = 0;
    async function progress(): Promise<void> {
      if (Date.now() - restedAtMs > SLICE_MS) {
        await new Promise((resolve) => setTimeout(resolve));
        restedAtMs = Date.now();
      }
      if (!isWanted) throw new Cancelled();
    }
    const timer = setTimeout(async () => {
      // A background that cannot be read leaves the grid, and is no reason to stop recording.
      const read = await import('./bundledSheet')
        .then(({ bundledSheet }) => bundledSheet(assets, extent, MAX_SHAPES, progress))
        .catch(() => emptySheet);
      if (isWanted) setSheet(read);
    }, AT_REST_MS);
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [extent]);

  return extent ? sheet : emptySheet;
}
