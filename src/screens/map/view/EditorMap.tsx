import { useEffect, useEffectEvent, useMemo, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapView } from '@/map/MapView';
import type { MapHandle } from '@/map/MapViewProps';
import { layoutOf } from '@/trench/layout';
import { useLanguage } from '@/ui/useTexts';
import { usePreference } from '../../shared/useCore';
import { usesCrosshair } from '../aim';
import { editorShapes } from '../content/editorShapes';
import { useEditor } from '../useEditor';
import { isFarOut } from './bringIntoView';
import { Chips } from './Chips';
import { Hint } from './Hint';
import { layerPreference } from './LayerButton';
import { useCamera } from './useCamera';
import { useGestures } from './useGestures';
import { ViewButtons } from './ViewButtons';

/** On a lower map than this, only the middle is clear of the chips. */
const LOW_DP = 250;
/** Below this the chips and the zoom buttons would meet. */
const LOWEST_DP = 180;
/** Lets the platform's map learn its new size. */
const RESIZE_MS = 100;

/** The map with the trench on it, and the few controls that lie over it. */
export function EditorMap({ mapRef }: { mapRef: Ref<MapHandle> }): ReactElement {
  const editor = useEditor();
  const { records, slot, task, selectedId, entitled, gps } = editor;
  const [heightDp, setHeightDp] = useState(0);
  const { start, camera, onCamera } = useCamera(editor);
  const low = heightDp < LOW_DP;
  const crosshair = usesCrosshair(editor);
  const centre = task?.kind === 'house' || task?.kind === 'figure' ? camera?.centre : undefined;
  const shapes = useMemo(
    () => editorShapes({ records, slot, task, selectedId, entitled, centre }),
    [records, slot, task, selectedId, entitled, centre],
  );

  // A sheet takes room from the map, and must not push its own point out. An aimed map stays put.
  const revealSelected = useEffectEvent(() => {
    const point = layoutOf(records).pointById.get(selectedId ?? '');
    const area = records.areas.find(({ id }) => id === selectedId);
    if (crosshair) return;
    if (point && low) editor.map?.centreOn(point);
    else if (point) editor.map?.reveal(point);
    else if (area && low) editor.map?.fit(area.corners);
  });
  useEffect(() => {
    const timer = setTimeout(() => revealSelected(), RESIZE_MS);
    return () => clearTimeout(timer);
  }, [selectedId, heightDp]);

  const addsPoints =
    !task || (task.kind === 'tape' && !task.pointId) || task.kind === 'coordinates';
  return (
    <View style={styles.map} onLayout={({ nativeEvent }) => setHeightDp(nativeEvent.layout.height)}>
      <MapView
        ref={mapRef}
        {...shapes}
        {...useGestures(editor)}
        start={start}
        onCamera={onCamera}
        layer={usePreference(layerPreference)}
        language={useLanguage()}
        phone={gps.status.kind === 'fix' ? gps.status.fix : undefined}
        crosshair={crosshair}
      />
      <Hint aimingFarOut={crosshair && !!camera && isFarOut(camera)} />
      <Chips undo={addsPoints || task?.kind === 'area'} line={addsPoints} compact={low || !!task} />
      {camera && (!low || (crosshair && heightDp >= LOWEST_DP)) && (
        <ViewButtons camera={camera} zoomOnly={low} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, overflow: 'hidden' } });
