import Layers from 'lucide-react-native/icons/layers';
import Pencil from 'lucide-react-native/icons/pencil';
import Split from 'lucide-react-native/icons/square-split-horizontal';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { crossSection } from '@/drawing/crossSection';
import { joined } from '@/i18n/format';
import { formTexts, terms } from '@/i18n/texts';
import {
  routesLeft,
  stretchesOf,
  stretchExtent,
  stretchName,
  type Stretch,
} from '@/trench/backfill';
import type { TrenchRecords } from '@/trench/records';
import { Button } from '@/ui/Button';
import { Choices } from '@/ui/Choices';
import { Drawing } from '@/ui/Drawing';
import { Empty } from '@/ui/Empty';
import { Notice } from '@/ui/Notice';
import { Stack } from '@/ui/Stack';
import { space } from '@/ui/tokens';
import { useLanguage } from '@/ui/useTexts';
import { useWide } from '@/ui/useWide';
import { openPage } from '../shared/navigation/routes';
import { SectionScreen } from '../shared/navigation/SectionScreen';
import type { TrenchScreenProps } from '../shared/navigation/trenchRoute';
import { useEntitled } from '../shared/state/useCore';
import { CopyBackfill } from './CopyBackfill';
import { LayerList } from './LayerList';

const idOf = ({ named }: Stretch): string => named?.id ?? '';

/** The rest of the trench is a choice before it has layers, so that it can get them. */
function stretchesToFill(records: TrenchRecords): Stretch[] {
  const [stretches, routes] = [stretchesOf(records), routesLeft(records)];
  const lacksRest = routes.length > 0 && stretches.every(({ named }) => named);
  return lacksRest ? [...stretches, { named: undefined, layers: [], routes }] : stretches;
}

export function BackfillScreen({ records }: TrenchScreenProps): ReactElement {
  const { trench } = records;
  const language = useLanguage();
  const [t, words] = [formTexts[language], terms[language]];
  const wide = useWide();
  const entitled = useEntitled();
  const stretches = stretchesToFill(records);
  // A stretch that has just been added is the one to show.
  const newestId = records.backfillStretches.at(-1)?.id ?? '';
  const [chosen, setChosen] = useState({ id: idOf(stretches[0]!), newestId });
  const shownId = chosen.newestId === newestId ? chosen.id : newestId;
  const stretch = stretches.find((each) => idOf(each) === shownId) ?? stretches[0]!;
  const { named } = stretch;

  const commands = (
    <Stack>
      <CopyBackfill records={records} stretch={stretch} />
      {named && (
        <Button
          icon={Pencil}
          label={t.stretch.edit}
          onPress={() => openPage(trench.id, 'stretch', { record: named.id })}
        />
      )}
      {records.points.length > 1 && (
        <Button
          icon={Split}
          label={t.stretch.add}
          disabled={!entitled}
          onPress={() => openPage(trench.id, 'stretch')}
        />
      )}
    </Stack>
  );

  return (
    <SectionScreen
      trench={trench}
      title={words.section.backfill}
      body={wide ? 'wide' : 'column'}
      add={{
        label: t.layer.add,
        onPress: () => openPage(trench.id, 'layer', { stretch: named?.id }),
      }}
    >
      {!!newestId && (
        <Choices
          label={words.field.stretch}
          choices={stretches.map((each) => ({
            value: idOf(each),
            label: joined([stretchName(records, each, language), stretchExtent(each)]),
          }))}
          value={idOf(stretch)}
          onChange={(id) => setChosen({ id, newestId })}
        />
      )}
      {!!newestId && stretch.routes.length === 0 && <Notice text={t.stretch.nowhere} />}
      {stretch.layers.length === 0 ? (
        <Empty icon={Layers} title={t.layer.none} text={t.layer.noneHint}>
          {commands}
        </Empty>
      ) : (
        <Stack gap="l" style={wide && styles.columns}>
          <View style={wide && styles.column}>
            <Drawing
              drawing={crossSection(records, language, stretch)}
              label={`${words.crossSection}. ${words.notToScale}`}
            />
          </View>
          <Stack gap="l" style={wide && styles.column}>
            <LayerList records={records} layers={stretch.layers} />
            {commands}
          </Stack>
        </Stack>
      )}
    </SectionScreen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row-reverse', gap: space.xl },
  column: { flex: 1 },
});
