import { memo, type ReactElement, type Ref } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { terms } from '@/i18n/texts/terms';
import type { MapHandle } from '@/map/MapViewProps';
import { Screen } from '@/ui/Screen';
import { useTexts } from '@/ui/useTexts';
import { useWide } from '@/ui/useWide';
import { GpsBadge } from '../shared/GpsBadge';
import { GpsNotice } from '../shared/GpsNotice';
import { goBack, trenchPath } from '../shared/routes';
import { EntitlementNotice } from '../subscription/EntitlementNotice';
import { usesGps } from './aim';
import { Controls } from './controls/Controls';
import { Split } from './Split';
import { useEditor } from './useEditor';
import { EditorMap } from './view/EditorMap';
import { LayerButton } from './view/LayerButton';

/** A narrower window is an upright phone, however low its keyboard makes it. */
const LYING_PHONE_DP = 560;
/** Below this height, a pane beside the map has room for the tools and no more. */
const ROOMY_HEIGHT_DP = 560;

const Accuracy = (): ReactElement => <GpsBadge status={useEditor().gps.status} />;

/** The accuracy matters only while GPS is in use, and a small map cannot spare a banner. */
function GpsTrouble({ hasRoom }: { hasRoom: boolean }): ReactElement | null {
  const editor = useEditor();
  const matters = editor.entitled && (editor.gpsUsable ? usesGps(editor) : hasRoom);
  return matters ? <GpsNotice gps={editor.gps} /> : null;
}

interface Props {
  trenchId: string;
  name: string;
  /** A sheet or a task is open. */
  busy: boolean;
  map: MapHandle | null;
  mapRef: Ref<MapHandle>;
}

export const EditorFrame = memo(function EditorFrame(props: Props): ReactElement {
  const { trenchId, name, busy, map, mapRef } = props;
  const { width, height } = useWindowDimensions();
  const beside = useWide() || (width > height && width >= LYING_PHONE_DP);
  const roomy = beside && height >= ROOMY_HEIGHT_DP;
  return (
    <Screen
      body="fill"
      title={useTexts(terms).section.map}
      subtitle={name}
      onBack={() => goBack(trenchPath(trenchId))}
      actions={
        <>
          <View>
            <Accuracy />
          </View>
          <LayerButton map={map} />
        </>
      }
    >
      <Split beside={beside} busy={busy} controls={<Controls roomy={roomy} />}>
        <ScrollView style={styles.notices}>
          <EntitlementNotice pinned />
          <GpsTrouble hasRoom={roomy || !busy} />
        </ScrollView>
        <EditorMap mapRef={mapRef} />
      </Split>
    </Screen>
  );
});

const styles = StyleSheet.create({ notices: { flexGrow: 0, maxHeight: '40%' } });
