import { useEffect, useEffectEvent, useMemo, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { CREDIT_BOTTOM_DP } from '@/map/credit';
import { MapView } from '@/map/MapView';
import type { MapHandle } from '@/map/MapViewProps';
import { layoutOf } from '@/trench/layout';
import { space } from '@/ui/tokens';
import { useLanguage } from '@/ui/useTexts';
import { usePreference } from '../../shared/useCore';
import type { Undo } from '../../shared/useUndo';
import { usesCrosshair } from '../aim';
import { editorShapes } from '../content/editorShapes';
import type { Editor } from '../useEditor';
import { isFarOut } from './bringIntoView';
import { Hint } from './Hint';
import { layerPreference } from './LayerButton';
import { LineChip } from './LineChip';
import { UndoChip } from './UndoChip';
import { useCamera } from './useCamera';
import { useGestures } from './useGestures';
import { ViewButtons } from './ViewButtons';

interface Props {
  editor: Editor;
  undo: Undo;
  mapRef: Ref<MapHandle>;
}

/** On a lower map than this, only the middle is clear of the chips. */
const LOW_DP = 250;
/** Below this the chips and the zoom buttons would meet. */
const LOWEST_DP = 180;
/** Lets the platform's map learn its new size. */
const RESIZE_MS = 100;

/** The map with the trench on it, and the few controls that lie over it. */
export function EditorMap({ editor, undo, mapRef }: Props): ReactElement {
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
      <Hint editor={editor} aimingFarOut={crosshair && !!camera && isFarOut(camera)} />
      <View style={styles.chips}>
        <View style={styles.undo}>
          {(addsPoints || task?.kind === 'area') && <UndoChip editor={editor} undo={undo} />}
        </View>
        {addsPoints && <LineChip editor={editor} compact={low || !!task} />}
      </View>
      <View style={styles.viewButtons}>
        {camera && (!low || (crosshair && heightDp >= LOWEST_DP)) && (
          <ViewButtons editor={editor} camera={camera} zoomOnly={low} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  chips: {
    position: 'absolute',
    top: space.s,
    left: space.s,
    right: space.s,
    flexDirection: 'row-reverse',
    justifyContent: 'space-between',
    alignItems: 'flex-start',
    gap: space.s,
    pointerEvents: 'box-none',
  },
  undo: { maxWidth: '50%' },
  viewButtons: { position: 'absolute', right: space.s, bottom: CREDIT_BOTTOM_DP + space.xl },
});
