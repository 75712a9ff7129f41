import { useEffect, useEffectEvent, useMemo, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { joined } from '@/i18n/format';
import { editorTexts } from '@/i18n/texts/editor';
import { MapView } from '@/map/MapView';
import type { MapHandle, MapUnderlay } from '@/map/MapViewProps';
import { underlaysOf } from '@/trench/underlay';
import { positionText } from '@/trench/wording';
import { Text } from '@/ui/Text';
import { colour, size, space } from '@/ui/tokens';
import { useLanguage } from '@/ui/useTexts';
import { usePreference } from '../../shared/useCore';
import { usesCrosshair, usesGps } from '../aim';
import { editorShapes, placesAskedAbout } from '../content/editorShapes';
import { useEditor } from '../useEditor';
import { isFarOut } from './bringIntoView';
import { layerPreference } from './LayerButton';
import { useGestures } from './useGestures';
import { useMapCamera } from './useMapCamera';
import { buttonsThatFit, ViewButtons } from './ViewButtons';

/** Lets the platform's map learn its new size. */
const RESIZE_MS = 100;
const BESIDE_BUTTONS = { right: size.touch };
const NO_INSETS = {};

/** The map with the trench on it. Only the zoom buttons and a hint lie over it. */
export function EditorMap({ mapRef }: { mapRef: Ref<MapHandle> }): ReactElement {
  const editor = useEditor();
  const { records, slot, task, selectedId, entitled, gps, hidesSiteMap } = editor;
  const language = useLanguage();
  const t = editorTexts[language];
  const [heightDp, setHeightDp] = useState(0);
  const { start, camera, onCamera, guess } = useMapCamera(editor);
  const crosshair = usesCrosshair(editor);
  const centre = task?.kind === 'house' || task?.kind === 'figure' ? camera?.centre : undefined;
  const shapes = useMemo(
    () => editorShapes({ records, slot, task, selectedId, entitled, centre, language }),
    [records, slot, task, selectedId, entitled, centre, language],
  );
  const siteMap = hidesSiteMap ? undefined : underlaysOf(records).at(-1);
  const underlay: MapUnderlay | undefined = siteMap && {
    filePath: siteMap.attachment.filePath,
    corners: siteMap.corners,
  };

  // Controls take room from the map, and must not push out what they are about. An aimed map stays put.
  const asked = crosshair ? [] : placesAskedAbout({ records, slot, task, selectedId });
  const askedKey = asked.map(({ lat, lon }) => `${lat} ${lon}`).join();
  const showAsked = useEffectEvent(() => {
    if (asked.length > 1) editor.map?.fit(asked);
    else if (asked[0]) editor.map?.reveal(asked[0]);
  });
  useEffect(() => {
    const timer = setTimeout(() => showAsked(), RESIZE_MS);
    return () => clearTimeout(timer);
  }, [askedKey, heightDp]);

  const idle = entitled && !selectedId && !task;
  const hint =
    (crosshair && camera && isFarOut(camera) && t.zoomHint) ||
    (idle &&
      guess &&
      camera &&
      joined(
        [guess.trenchName && t.lastSeen(guess.trenchName), t.mapIsAt(positionText(camera.centre))],
        ' ',
      )) ||
    (entitled && !selectedId && usesGps(editor) && gps.status.kind === 'searching' && t.waiting);
  const buttons = buttonsThatFit(heightDp);
  return (
    <View style={styles.map} onLayout={({ nativeEvent }) => setHeightDp(nativeEvent.layout.height)}>
      <MapView
        ref={mapRef}
        {...shapes}
        {...useGestures(editor, camera)}
        start={start}
        onCamera={onCamera}
        layer={usePreference(layerPreference)}
        language={language}
        phone={gps.status.kind === 'fix' ? gps.status.fix : undefined}
        underlay={underlay}
        insetsDp={buttons > 0 || heightDp === 0 ? BESIDE_BUTTONS : NO_INSETS}
        crosshair={crosshair}
      />
      {!!hint && (
        <View role="status" style={styles.hint}>
          <Text variant="small" maxFontSizeMultiplier={1.4}>
            {hint}
          </Text>
        </View>
      )}
      {camera && buttons > 0 && <ViewButtons camera={camera} zoomOnly={buttons < 3} />}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  hint: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: size.touch,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    backgroundColor: colour.markerWash,
    pointerEvents: 'none',
  },
});
