import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { editorTexts } from '@/i18n/texts';
import { WORKING_METRES_PER_DP } from '@/map/camera';
import type { MapCamera } from '@/map/MapViewProps';
import { distanceM } from '@/trench/geometry';
import { positionsOf } from '@/trench/layout';
import { Button } from '@/ui/Button';
import { colour, size } from '@/ui/tokens';
import { useTexts } from '@/ui/useTexts';
import { useFix } from '../../shared/gps/useGps';
import { useEditor } from '../useEditor';
import { isFarOut } from './bringIntoView';

function ZoomButton({ steps }: { steps: 1 | -1 }): ReactElement {
  const { map } = useEditor();
  const t = useTexts(editorTexts);
  const look = steps > 0 ? { icon: Plus, label: t.zoomIn } : { icon: Minus, label: t.zoomOut };
  return (
    <Button
      repeats
      layout="icon"
      style={styles.button}
      {...look}
      onPress={() => map.zoomBy(steps)}
    />
  );
}

/** Goes to the phone, and from there to the whole trench. */
function ShowButton({ camera }: { camera: MapCamera }): ReactElement {
  const { map, records } = useEditor();
  const t = useTexts(editorTexts);
  const fix = useFix();
  const empty = records.points.length + records.areas.length === 0;
  const isAway = !!fix && distanceM(fix, camera.centre) / camera.metresPerDp > size.touch / 2;
  const toPhone = isAway || (!!fix && empty);
  const closer = isFarOut(camera) ? WORKING_METRES_PER_DP : undefined;

  function show(): void {
    if (toPhone) map.centreOn(fix, closer);
    else map.fit(positionsOf(records));
  }

  return (
    <Button
      layout="icon"
      icon={toPhone ? LocateFixed : Scan}
      label={toPhone ? t.showMe : t.showTrench}
      disabled={empty && !toPhone}
      style={styles.button}
      onPress={show}
    />
  );
}

interface Props {
  camera: MapCamera;
  zoomOnly: boolean;
}

export const buttonsThatFit = (heightDp: number): number =>
  heightDp < 2 * size.touch ? 0 : Math.floor(heightDp / size.touch);

/** Gloves cannot pinch. They stand along the edge, where `fit` and `reveal` put nothing. */
export function ViewButtons({ camera, zoomOnly }: Props): ReactElement {
  return (
    // A disabled button lets taps through, and the map beneath would take them for corners.
    <View collapsable={false} style={styles.column}>
      <ZoomButton steps={1} />
      <ZoomButton steps={-1} />
      {!zoomOnly && <ShowButton camera={camera} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', top: 0, right: 0, pointerEvents: 'auto' },
  button: {
    borderRadius: 0,
    borderTopWidth: 0,
    borderRightWidth: 0,
    borderColor: colour.rule,
    backgroundColor: `${colour.paper}D9`,
  },
});
