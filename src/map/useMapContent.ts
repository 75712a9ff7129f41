import { useEffect, useMemo, useState } from 'react';
import { fileUri, releaseUri } from '@/device/files';
import { creditTexts } from '@/i18n/texts';
import { centreOf } from '@/trench/geometry';
import type { Viewport } from './cameraControl';
import { gridLinework } from './gridLinework';
import { noLinework } from './Linework';
import type { MapUnderlay, MapViewProps } from './MapViewProps';
import { labelsIn, markersIn } from './markers';
import type { ShownUnderlay, SurfaceProps } from './SurfaceProps';
import { apple, layerShown, tileServices } from './tileServices';
import { phoneLinework, trenchLinework, withWhiteEdges } from './trenchLinework';
import { useBackground } from './useBackground';

type Drawn = 'layer' | 'tileRound' | 'onTile' | 'lineworks' | 'underlay' | 'markers' | 'labels';

/** Nothing until the file is open, or if it is missing. */
function useShownUnderlay(underlay: MapUnderlay | undefined): ShownUnderlay | undefined {
  const filePath = underlay?.filePath;
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    if (!filePath) return undefined;
    const address = fileUri(filePath).catch(() => undefined);
    void address.then(setUri);
    return () =>
      void address.then((opened) => {
        setUri((shown) => (shown === opened ? undefined : shown));
        if (opened) releaseUri(opened);
      });
  }, [filePath]);
  return underlay && uri ? { uri, corners: underlay.corners } : undefined;
}

/** All that a surface draws. The native maps draw a linework anew when it is another object. */
export function useMapContent(
  props: MapViewProps,
  { camera, size, extent }: Required<Viewport>,
): Pick<SurfaceProps, Drawn> & { credit: string } {
  const { areas, lines, points, phone, language, layer: chosen } = props;
  const layer = useMemo(() => layerShown(chosen, centreOf(extent)), [chosen, extent]);
  const service = tileServices[layer];
  const { bundled, tileRound, onTile } = useBackground(service, extent);
  const markers = useMemo(() => markersIn(points, extent), [points, extent]);
  // Always drawn: no map says for sure that its tiles came, and a garden is blank on them anyway.
  const grid = useMemo(() => gridLinework(extent), [extent]);
  const accuracy = useMemo(() => phoneLinework(phone, extent), [phone, extent]);
  const trench = useMemo(() => {
    const linework = trenchLinework({ areas, lines, points: markers }, extent);
    return layer === 'satellite' ? withWhiteEdges(linework) : linework;
  }, [areas, lines, markers, extent, layer]);

  // Cached tiles show without signal too, so their credit stays unless the bundled map is drawn.
  const tileCredit = service && service !== apple ? service.credit : '';
  return {
    layer,
    tileRound,
    onTile,
    lineworks: { bundled, grid, phone: accuracy, trench },
    underlay: useShownUnderlay(props.underlay),
    markers,
    labels: labelsIn(props, markers, camera, size),
    credit: bundled === noLinework ? tileCredit : creditTexts[language].streets,
  };
}
