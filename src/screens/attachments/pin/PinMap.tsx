import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapView, type MapHandle } from '@/map/MapView';
import type { MapPoint } from '@/map/MapViewProps';
import { anchorPosition, layoutOf, positionsOf } from '@/trench/layout';
import { cornerLetter } from '@/trench/names';
import type { Tables } from '@/trench/records';
import type { Anchor, Position } from '@/trench/schema';
import { size, space } from '@/ui/tokens';
import { useLanguage } from '@/ui/useTexts';
import { trenchShapes } from '../../map/content/trenchShapes';
import { LayerButton, layerPreference } from '../../map/view/LayerButton';
import { useUnderlay } from '../../photos/useStoredPicture';
import { usePreference } from '../../shared/state/useCore';
import { ZoomButtons } from '../../viewer/ZoomButtons';

/** The corners, which a site map shows best, and then the points. */
export function anchorsOf(records: Tables): Anchor[] {
  return [
    ...records.areas.flatMap(({ id, corners }) =>
      corners.map((_, corner) => ({ areaId: id, corner })),
    ),
    ...layoutOf(records).points.map(({ id }) => ({ pointId: id })),
  ];
}

interface Props {
  records: Tables;
  /** Shown besides the trench when the map opens. */
  including: readonly Position[];
  phone: Position | undefined;
  map: MapHandle;
  /** Given while a place is being chosen, by a tap or by the crosshair. */
  onAnchor?(anchor: Anchor): void;
}

export function PinMap({ records, including, phone, map, onAnchor }: Props): ReactElement {
  const shapes = trenchShapes(records, { draggable: false });
  const corners = anchorsOf(records).filter((anchor) => 'areaId' in anchor);
  const cornerPoints = corners.map((anchor, index): MapPoint => ({
    id: `corner ${index}`,
    position: anchorPosition(records, anchor)!,
    name: cornerLetter(anchor.corner),
  }));
  const positions = positionsOf(records).concat(including);

  function tap(_: Position, id: string | undefined): void {
    const corner = corners[cornerPoints.findIndex((point) => point.id === id)];
    if (corner) onAnchor?.(corner);
    else if (id && layoutOf(records).pointById.has(id)) onAnchor?.({ pointId: id });
  }

  return (
    <View style={styles.map}>
      <MapView
        map={map}
        {...shapes}
        points={shapes.points.concat(cornerPoints)}
        start={positions.length === 0 && phone ? [phone] : positions}
        layer={usePreference(layerPreference)}
        language={useLanguage()}
        phone={phone}
        underlay={useUnderlay(records)}
        insetsDp={{ right: size.touch + space.m }}
        crosshair={!!onAnchor}
        onTap={tap}
      />
      <View style={styles.layers}>
        <LayerButton map={map} />
      </View>
      <ZoomButtons onZoom={(steps) => map.zoomBy(steps)} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  layers: { position: 'absolute', top: space.s, left: space.s },
});
