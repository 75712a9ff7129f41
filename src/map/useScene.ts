import { useMemo } from 'react';
import { creditTexts } from '@/i18n/texts/credits';
import { centreOf } from '@/trench/geometry';
import type { Size } from './camera';
import { extentOf, type Extent } from './extent';
import { gridSheet } from './gridSheet';
import type { Camera, MapViewProps } from './MapViewProps';
import { markersIn } from './markersIn';
import { phoneSheet } from './phoneSheet';
import { emptySheet } from './Sheet';
import type { SurfaceProps } from './SurfaceProps';
import { apple, layerShown, tileServices } from './tileServices';
import { trenchSheet, withWhiteEdges } from './trenchSheet';
import { useBundledSheet } from './useBundledSheet';
import { useSame } from './useSame';
import { useTiles } from './useTiles';

interface Scene extends Pick<SurfaceProps, 'layer' | 'tileRound' | 'sheets' | 'markers' | 'phone'> {
  extent: Extent;
  credit: string;
}

/** All that a surface draws. Each part stays the same object for as long as it looks the same. */
export function useScene(props: MapViewProps, camera: Camera, size: Size): Scene {
  const { areas, lines, points, phone, language, layer: chosen } = props;
  const extent = useSame(useMemo(() => extentOf(camera, size), [camera, size]));
  const layer = useMemo(() => layerShown(chosen, centreOf(extent)), [chosen, extent]);
  const service = tileServices[layer];
  const { reach, round } = useTiles(service);

  const bundled = useBundledSheet(reach === 'no' ? extent : undefined);
  const grid = useMemo(() => (reach === 'yes' ? emptySheet : gridSheet(extent)), [reach, extent]);
  const trench = useMemo(() => {
    const sheet = trenchSheet(areas, lines, extent);
    return layer === 'satellite' ? withWhiteEdges(sheet) : sheet;
  }, [areas, lines, extent, layer]);
  const samePhone = useSame(phone);
  const accuracy = useMemo(() => phoneSheet(samePhone), [samePhone]);

  // Cached tiles show without signal too, so their credit stays unless the bundled map is drawn.
  const tileCredit = service && service !== apple ? service.credit : '';
  return {
    extent,
    layer,
    tileRound: round,
    sheets: useMemo(
      () => ({ bundled, grid, phone: accuracy, trench }),
      [bundled, grid, accuracy, trench],
    ),
    phone: samePhone,
    markers: useMemo(() => markersIn(points, extent), [points, extent]),
    credit: bundled === emptySheet ? tileCredit : creditTexts[language].streets,
  };
}
