import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { editorTexts } from '@/i18n/texts/editor';
import { WORKING_METRES_PER_DP } from '@/map/camera';
import { CREDIT_BOTTOM_DP } from '@/map/credit';
import type { MapCamera } from '@/map/MapViewProps';
import { distanceM } from '@/trench/geometry';
import { positionsOf } from '@/trench/layout';
import { size, space } from '@/ui/tokens';
import { useTexts } from '@/ui/useTexts';
import { SteadyButton } from '../controls/steady';
import { useEditor } from '../useEditor';
import { isFarOut } from './bringIntoView';
import { OnMap } from './Chip';

function ZoomButton({ steps }: { steps: 1 | -1 }): ReactElement {
  const { map } = useEditor();
  const t = useTexts(editorTexts);
  const look = steps > 0 ? { icon: Plus, label: t.zoomIn } : { icon: Minus, label: t.zoomOut };
  return <SteadyButton layout="icon" {...look} onPress={() => map?.zoomBy(steps)} />;
}

/** Goes to the phone, and from there to the whole trench. */
function ShowButton({ camera }: { camera: MapCamera }): ReactElement {
  const { map, gps, records } = useEditor();
  const t = useTexts(editorTexts);
  const fix = gps.status.kind === 'fix' ? gps.status.fix : undefined;
  const away = fix && distanceM(fix, camera.centre) / camera.metresPerDp > size.touch / 2;
  const closer = isFarOut(camera) ? WORKING_METRES_PER_DP : undefined;
  const empty = records.points.length + records.areas.length === 0;
  const button =
    fix && (away || empty)
      ? { icon: LocateFixed, label: t.showMe, onPress: () => map?.centreOn(fix, closer) }
      : {
          icon: Scan,
          label: t.showTrench,
          disabled: empty,
          onPress: () => map?.fit(positionsOf(records)),
        };
  return <SteadyButton layout="icon" {...button} />;
}

interface Props {
  camera: MapCamera;
  zoomOnly: boolean;
}

/** Gloves cannot pinch. */
export const ViewButtons = memo(function ViewButtons({ camera, zoomOnly }: Props): ReactElement {
  return (
    <View style={styles.corner}>
      <OnMap>
        <View style={styles.buttons}>
          <ZoomButton steps={1} />
          <ZoomButton steps={-1} />
          {!zoomOnly && <ShowButton camera={camera} />}
        </View>
      </OnMap>
    </View>
  );
});

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: space.s, bottom: CREDIT_BOTTOM_DP + space.xl },
  buttons: { flexDirection: 'row', gap: space.xs },
});
