import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { editorTexts } from '@/i18n/texts/editor';
import { WORKING_METRES_PER_DP } from '@/map/camera';
import type { Camera } from '@/map/MapViewProps';
import { distanceM } from '@/trench/geometry';
import { positionsOf } from '@/trench/layout';
import { size, space } from '@/ui/tokens';
import { useTexts } from '@/ui/useTexts';
import { SteadyButton } from '../controls/steady';
import type { Editor } from '../useEditor';
import { isFarOut } from './bringIntoView';
import { OnMap } from './Chip';

interface Props {
  editor: Editor;
  camera: Camera;
  zoomOnly: boolean;
}

/** Gloves cannot pinch. The third button goes to the phone, and from there to the whole trench. */
export function ViewButtons({ editor, camera, zoomOnly }: Props): ReactElement {
  const { map, gps, records } = editor;
  const t = useTexts(editorTexts);
  const fix = gps.status.kind === 'fix' ? gps.status.fix : undefined;
  const away = fix && distanceM(fix, camera.centre) / camera.metresPerDp > size.touch / 2;
  const closer = isFarOut(camera) ? WORKING_METRES_PER_DP : undefined;
  const empty = records.points.length + records.areas.length === 0;
  const buttons = [
    { icon: Plus, label: t.zoomIn, onPress: () => map?.zoomBy(1) },
    { icon: Minus, label: t.zoomOut, onPress: () => map?.zoomBy(-1) },
    fix && (away || empty)
      ? { icon: LocateFixed, label: t.showMe, onPress: () => map?.centreOn(fix, closer) }
      : {
          icon: Scan,
          label: t.showTrench,
          disabled: empty,
          onPress: () => map?.fit(positionsOf(records)),
        },
  ].slice(0, zoomOnly ? 2 : 3);
  return (
    <OnMap>
      <View style={styles.buttons}>
        {buttons.map((button, index) => (
          <SteadyButton layout="icon" key={index} {...button} />
        ))}
      </View>
    </OnMap>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: space.xs } });
