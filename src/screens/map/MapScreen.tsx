import { useKeepAwake } from 'expo-keep-awake';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapIcon from 'lucide-react-native/icons/map';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { editorTexts, terms } from '@/i18n/texts';
import { underlaysOf } from '@/trench/underlay';
import { Screen, useTight } from '@/ui/Screen';
import { colour, size } from '@/ui/tokens';
import { useLargeText } from '@/ui/useLargeText';
import { useTexts } from '@/ui/useTexts';
import { useWide } from '@/ui/useWide';
import { GpsBadge } from '../shared/gps/GpsBadge';
import { GpsNotice } from '../shared/gps/GpsNotice';
import { useGps } from '../shared/gps/useGps';
import { goBack, openPage, trenchPath } from '../shared/navigation/routes';
import type { TrenchScreenProps } from '../shared/navigation/trenchRoute';
import { EntitlementNotice } from '../subscription/EntitlementNotice';
import { usesGps } from './aim';
import { Controls } from './controls/Controls';
import { LengthsOffer } from './controls/LengthsOffer';
import { StatusStrip } from './controls/StatusStrip';
import { EditorContext, useEditor } from './useEditor';
import { useEditorOf } from './useEditorOf';
import { EditorMap } from './view/EditorMap';
import { LayerButton } from './view/LayerButton';

/** A narrower window is an upright phone, however low its keyboard makes it. */
const LYING_PHONE_DP = 560;
/** Below this height, a pane beside the map has room for the tools and no more. */
const ROOMY_HEIGHT_DP = 560;
/** A title, one field with its error, and the main action. A keyboard squeezes the map first. */
const LEAST_BUSY_DP = 300;
const BUSY_SHARE = 0.6;
const BUSY_SHARE_IN_LARGE_TEXT = 0.75;

const Accuracy = (): ReactElement => <GpsBadge status={useGps()} />;

function Layers(): ReactElement {
  const { map, records, hiddenSiteMap, update } = useEditor();
  const t = useTexts(editorTexts);
  const siteMapId = underlaysOf(records).at(-1)?.attachment.id;
  const pin = (): void => openPage(records.trench.id, 'attachments');
  const command = !siteMapId
    ? { icon: MapIcon, label: t.pinSiteMap, onPress: pin }
    : siteMapId === hiddenSiteMap
      ? { icon: Eye, label: t.showSiteMap, onPress: () => update({ hiddenSiteMap: undefined }) }
      : { icon: EyeOff, label: t.hideSiteMap, onPress: () => update({ hiddenSiteMap: siteMapId }) };
  return <LayerButton kind="quiet" map={map} command={command} />;
}

/** The accuracy matters only while GPS is in use, and a small map cannot spare a banner. */
function GpsTrouble({ hasRoom }: { hasRoom: boolean }): ReactElement | null {
  const editor = useEditor();
  const status = useGps();
  const matters = editor.entitled && (editor.gpsUsable ? usesGps(editor) : hasRoom);
  return matters ? <GpsNotice status={status} /> : null;
}

interface SplitProps {
  /** Something is selected or under way, and its controls may take more than half. */
  busy: boolean;
}

/** The map, with its controls below or beside it. Turning the device remounts neither. */
function Split({ busy }: SplitProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const beside = useWide() || (width > height && width >= LYING_PHONE_DP);
  const roomy = beside && height >= ROOMY_HEIGHT_DP;
  const [bodyDp, setBodyDp] = useState(0);
  const share = useLargeText() ? BUSY_SHARE_IN_LARGE_TEXT : BUSY_SHARE;
  const maxHeight = busy ? Math.max(LEAST_BUSY_DP, bodyDp * share) : '50%';
  // Hiding the map in any other way would take the platform's own down.
  const coversMap = useTight();
  return (
    <View
      style={[styles.fill, beside && styles.across]}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setBodyDp(layout.height)}
    >
      <View style={styles.fill}>
        <StatusStrip />
        <ScrollView style={styles.notices}>
          <EntitlementNotice pinned />
          <LengthsOffer />
          <GpsTrouble hasRoom={roomy || !busy} />
        </ScrollView>
        <EditorMap />
      </View>
      <View
        style={coversMap ? styles.over : beside ? styles.beside : [styles.below, { maxHeight }]}
      >
        <Controls roomy={roomy} />
      </View>
    </View>
  );
}

export function MapScreen({ params, ...trench }: TrenchScreenProps): ReactElement {
  const { id, name } = trench.records.trench;
  const editor = useEditorOf(trench, params.point);
  const title = useTexts(terms).section.map;
  const busy = !!editor.task || !!editor.selectedId;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <EditorContext value={editor}>
      <Screen
        body="fill"
        title={title}
        subtitle={name}
        onBack={() => goBack(trenchPath(id))}
        actions={
          <>
            <View>
              <Accuracy />
            </View>
            <Layers />
          </>
        }
      >
        <Split busy={busy} />
      </Screen>
    </EditorContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  over: { position: 'absolute', inset: 0, backgroundColor: colour.paper },
  across: { flexDirection: 'row' },
  notices: { flexGrow: 0, maxHeight: '40%' },
  below: { flexShrink: 1, borderTopWidth: size.heavyRule, borderColor: colour.ink },
  beside: { width: size.sidePane, borderLeftWidth: size.heavyRule, borderColor: colour.ink },
});
