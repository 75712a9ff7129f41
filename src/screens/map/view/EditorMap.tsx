import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { holdsWork } from '@/actions/editorState';
import { joined } from '@/i18n/format';
import { editorTexts, tapeTexts } from '@/i18n/texts';
import { MapView } from '@/map/MapView';
import { planeAt } from '@/trench/geometry';
import type { Position } from '@/trench/schema';
import { positionText } from '@/trench/wording';
import { Text } from '@/ui/Text';
import { colour, size, space } from '@/ui/tokens';
import { useLanguage } from '@/ui/useTexts';
import { useUnderlay } from '../../photos/useStoredPicture';
import { useFix, useGpsIs } from '../../shared/gps/useGps';
import { usePreference } from '../../shared/state/useCore';
import { usesCrosshair, usesGps } from '../aim';
import { editorShapes } from '../content/editorShapes';
import { useEditor } from '../useEditor';
import { isFarOut } from './bringIntoView';
import { layerPreference } from './LayerButton';
import { useGestures } from './useGestures';
import { useMapCamera } from './useMapCamera';
import { buttonsThatFit, ViewButtons } from './ViewButtons';

/** Lets the platform's map learn its new size. */
const RESIZE_MS = 100;
/** On a lower map than this, a point at the edge has none of its surroundings. */
const LOW_DP = 250;
const NAME_DP = 36;
const SCALE_BAR_DP = 40;

/** The metres per dp at which all of them, with their names, are clear of the edges and the buttons. */
function scaleShowing(
  positions: Position[],
  centre: Position,
  width: number,
  height: number,
): number {
  const acrossDp = Math.max(width / 2 - size.touch - NAME_DP, NAME_DP);
  const upDp = Math.max(height / 2 - NAME_DP, NAME_DP);
  return positions
    .map(planeAt(centre).toOffset)
    .reduce(
      (most, { eastM, northM }) =>
        Math.max(most, Math.abs(eastM) / acrossDp, Math.abs(northM) / upDp),
      0,
    );
}

/** The map with the trench on it. Only the zoom buttons and a hint lie over it. */
export function EditorMap(): ReactElement {
  const editor = useEditor();
  const { map, records, slot, task, selectedId, entitled, places, hiddenSiteMap } = editor;
  const language = useLanguage();
  const t = editorTexts[language];
  const { width = 0, height = 0 } = useStore(map.viewport, (viewport) => viewport.size) ?? {};
  const { start, camera, guess } = useMapCamera(editor);
  const phone = useFix();
  const isSearching = useGpsIs('searching');
  const crosshair = usesCrosshair(editor);
  const centre = task?.kind === 'house' || task?.kind === 'figure' ? camera?.centre : undefined;
  const situation = { records, slot, task, selectedId, entitled, places, centre, language };
  const { asked, ...shapes } = editorShapes(situation);
  const siteMap = useUnderlay(records);
  const hidesSiteMap = records.attachments.some(
    (each) => each.underlay && each.id === hiddenSiteMap,
  );

  // Controls take room from the map, and must not push out what they ask about.
  const showAsked = useEffectEvent(() => {
    if (!crosshair && asked.length > 1) map.fit(asked);
    else if (!crosshair && asked[0] && height < LOW_DP) map.centreOn(asked[0]);
    else if (!crosshair && asked[0]) map.reveal(asked[0]);
    // An aimed map stays put, but makes room for a house as it grows from the crosshair.
    else if (task?.kind === 'house' && camera) {
      const needed = scaleShowing(asked, camera.centre, width, height);
      if (needed > camera.metresPerDp) map.centreOn(camera.centre, needed);
    }
  });
  const askedKey = crosshair ? task : asked.map(({ lat, lon }) => `${lat} ${lon}`).join();
  useEffect(() => {
    const timer = setTimeout(() => showAsked(), RESIZE_MS);
    return () => clearTimeout(timer);
  }, [askedKey, width, height]);

  const idle = entitled && !selectedId && !task;
  const hint =
    (crosshair && camera && isFarOut(camera) && t.zoomHint) ||
    (task?.kind === 'house' && !holdsWork(task) && !task.traced && tapeTexts[language].houseHint) ||
    (idle &&
      guess &&
      camera &&
      joined(
        [guess.trenchName && t.lastSeen(guess.trenchName), t.mapIsAt(positionText(camera.centre))],
        ' ',
      )) ||
    (entitled && !selectedId && usesGps(editor) && isSearching && t.waiting);
  const buttons = buttonsThatFit(height);
  return (
    <View style={styles.map}>
      <MapView
        map={map}
        {...shapes}
        {...useGestures(editor, camera)}
        start={start}
        layer={usePreference(layerPreference)}
        language={language}
        phone={phone}
        underlay={hidesSiteMap ? undefined : siteMap}
        insetsDp={{ right: size.touch, bottom: SCALE_BAR_DP }}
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
