import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { System } from '@/exchange/coordinates/systems';
import { systemName } from '@/exchange/coordinates/wording';
import { noPicks, type Picks, type PlacedGroup } from '@/exchange/points/placing';
import type { PointFile } from '@/exchange/points/PointFile';
import { matchedByName, previewImport, remarksOn } from '@/exchange/points/preview';
import { formatNumber } from '@/i18n/format';
import { importPointTexts, terms } from '@/i18n/texts';
import { MapView, useMap } from '@/map/MapView';
import { positionsOf } from '@/trench/layout';
import type { TrenchRecords } from '@/trench/records';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { colour, size, space } from '@/ui/tokens';
import { useLanguage } from '@/ui/useTexts';
import { useWide } from '@/ui/useWide';
import { trenchShapes } from '../map/content/trenchShapes';
import { layerPreference } from '../map/view/LayerButton';
import { useRecording } from '../shared/commands/useRecording';
import { goBack, trenchPath } from '../shared/navigation/routes';
import { SectionScreen } from '../shared/navigation/SectionScreen';
import { useCore, usePreference } from '../shared/state/useCore';
import { ImportList } from './ImportList';
import { loadPointFiles } from './startImport';

interface Props {
  records: TrenchRecords;
  name: string;
  file: PointFile;
  system: System;
  groups: PlacedGroup[];
  onChangeSystem?(): void;
}

/** The trench as it will be, above the file's points and what can be said of each. */
export function ImportPreview({
  records,
  name,
  file,
  system,
  groups,
  onChangeSystem,
}: Props): ReactElement {
  const core = useCore();
  const language = useLanguage();
  const map = useMap();
  const wide = useWide();
  const layer = usePreference(layerPreference);
  const { record, busy } = useRecording(records);
  const t = importPointTexts[language];
  const [preview, setPreview] = useState(() => previewImport(records, groups, name, noPicks));
  const pick = (picks: Picks): void => setPreview(previewImport(records, groups, name, picks));
  const { picks, runs, refusal } = preview;
  const count = terms[language].count.points;

  async function save(): Promise<void> {
    const { id } = records.trench;
    const saved = t.imported(count(runs.reduce((sum, { places }) => sum + places.length, 0)));
    const write = async (): Promise<unknown> =>
      (await loadPointFiles()).importPoints(core, id, runs);
    if (await record(write, { saved })) goBack(trenchPath(id));
  }

  const shapes = trenchShapes(preview.after, { draggable: false });
  const highlights = runs
    .filter(({ places }) => places.length > 1)
    .map(({ places }, i) => ({
      id: `imported/${i}`,
      path: places,
      colour: colour.marker,
      widthDp: 20,
    }));
  const byName = matchedByName(records, groups, picks);
  const systemText =
    system === 'latLon' && !onChangeSystem ? t.degrees : systemName(system, language);
  const header = (
    <Stack style={styles.header}>
      <Row title={name} details={[systemText]} onPress={onChangeSystem} />
      {byName.size > 0 && (
        <Notice
          text={t.sameNames(new Set(byName.values()).size)}
          action={{
            label: t.matchByName,
            onPress: () => pick({ ...picks, sameAs: new Map([...picks.sameAs, ...byName]) }),
          }}
        />
      )}
      {remarksOn(preview, file, language).map((text) => (
        <Notice key={text} tone="quiet" text={text} />
      ))}
    </Stack>
  );
  const far =
    preview.far &&
    t.far(
      preview.far.row.name ?? t.onLine(preview.far.row.line),
      formatNumber(preview.far.apartM / 1000, language, 1),
    );
  return (
    <SectionScreen
      title={t.title}
      trench={records.trench}
      body="fill"
      add={{
        label: busy ? t.importing : t.import,
        icon: Check,
        onPress: save,
        ...((busy || refusal || runs.length === 0) && { disabled: true }),
      }}
      footer={
        refusal ? (
          <Notice tone="error" text={refusal.words[language]} />
        ) : (
          far && <Notice text={far} />
        )
      }
    >
      <View style={[styles.fill, wide && styles.across]}>
        <View style={wide ? styles.mapBeside : styles.mapAbove}>
          <MapView
            map={map}
            {...shapes}
            lines={[...highlights, ...shapes.lines]}
            start={preview.far ? groups.flatMap(({ rows }) => rows) : positionsOf(preview.after)}
            layer={layer}
            language={language}
          />
        </View>
        <View style={wide ? styles.listBeside : styles.listBelow}>
          <ImportList
            records={records}
            groups={groups}
            picks={picks}
            onPick={pick}
            header={header}
          />
        </View>
      </View>
    </SectionScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  across: { flexDirection: 'row' },
  mapAbove: { flex: 2, borderBottomWidth: size.heavyRule, borderColor: colour.ink },
  mapBeside: { flex: 1, borderRightWidth: size.heavyRule, borderColor: colour.ink },
  listBelow: { flex: 3 },
  listBeside: { width: size.sidePane + size.touch },
  header: { paddingHorizontal: space.l },
});
