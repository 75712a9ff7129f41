import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { terms } from '@/i18n/texts/terms';
import type { MapHandle } from '@/map/MapViewProps';
import { Screen } from '@/ui/Screen';
import { colour, size } from '@/ui/tokens';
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
import { useEditor } from './useEditor';
import { EditorMap } from './view/EditorMap';
import { LayerButton } from './view/LayerButton';

/** Below this height, a pane beside the map has room for the tools and no more. */
const ROOMY_HEIGHT_DP = 560;

export function MapScreen({ params, ...trench }: TrenchScreenProps): ReactElement {
  const { id, name } = trench.records.trench;
  const [map, setMap] = useState<MapHandle | null>(null);
  const editor = useEditor(trench.records, map, params.point);
  const undo = useUndo(trench);
  const { width, height } = useWindowDimensions();
  const beside = useWide() || width > height;
  const roomy = beside && height >= ROOMY_HEIGHT_DP;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  // The accuracy matters only while GPS is in use, and a small map cannot spare a banner.
  const mapHasRoom = roomy || (!editor.task && !editor.selectedId);
  const gpsMatters = editor.entitled && (editor.gpsUsable ? usesGps(editor) : mapHasRoom);

  return (
    <Screen
      body="fill"
      title={useTexts(terms).section.map}
      subtitle={name}
      onBack={() => goBack(trenchPath(id))}
      actions={
        <>
          <GpsBadge status={editor.gps.status} />
          <LayerButton map={map} />
        </>
      }
    >
      <View style={[styles.fill, beside && styles.across]}>
        <View style={styles.fill}>
          <ScrollView style={styles.notices}>
            <EntitlementNotice />
            {gpsMatters && <GpsNotice gps={editor.gps} />}
          </ScrollView>
          <EditorMap editor={editor} undo={undo} mapRef={setMap} />
        </View>
        <View style={beside ? styles.beside : styles.below}>
          <Controls editor={editor} roomy={roomy} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  across: { flexDirection: 'row' },
  notices: { flexGrow: 0, maxHeight: '40%' },
  below: { maxHeight: '62%', borderTopWidth: size.heavyRule, borderColor: colour.ink },
  beside: { width: size.sidePane + 20, borderLeftWidth: size.heavyRule, borderColor: colour.ink },
});
