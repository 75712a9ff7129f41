import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { terms } from '@/i18n/texts/terms';
import type { MapHandle } from '@/map/MapViewProps';
import { Screen } from '@/ui/Screen';
import { useTexts } from '@/ui/useTexts';
import { useWide } from '@/ui/useWide';
import { GpsBadge } from '../shared/GpsBadge';
import { GpsNotice } from '../shared/GpsNotice';
import { goBack, trenchPath } from '../shared/routes';
import type { TrenchScreenProps } from '../shared/trenchRoute';
import { useUndo } from '../shared/useUndo';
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

export function MapScreen({ params, ...trench }: TrenchScreenProps): ReactElement {
  const { id, name } = trench.records.trench;
  const [map, setMap] = useState<MapHandle | null>(null);
  const editor = useEditor(trench.records, map, params.point);
  const undo = useUndo(trench);
  const { width, height } = useWindowDimensions();
  const beside = useWide() || (width > height && width >= LYING_PHONE_DP);
  const roomy = beside && height >= ROOMY_HEIGHT_DP;
  const busy = !!editor.task || !!editor.selectedId;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  // The accuracy matters only while GPS is in use, and a small map cannot spare a banner.
  const gpsMatters = editor.entitled && (editor.gpsUsable ? usesGps(editor) : roomy || !busy);

  return (
    <Screen
      body="fill"
      title={useTexts(terms).section.map}
      subtitle={name}
      onBack={() => goBack(trenchPath(id))}
      actions={
        <>
          <View>
            <GpsBadge status={editor.gps.status} />
          </View>
          <LayerButton map={map} />
        </>
      }
    >
      <Split beside={beside} busy={busy} controls={<Controls editor={editor} roomy={roomy} />}>
        <ScrollView style={styles.notices}>
          <EntitlementNotice pinned />
          {gpsMatters && <GpsNotice gps={editor.gps} />}
        </ScrollView>
        <EditorMap editor={editor} undo={undo} mapRef={setMap} />
      </Split>
    </Screen>
  );
}

const styles = StyleSheet.create({ notices: { flexGrow: 0, maxHeight: '40%' } });
