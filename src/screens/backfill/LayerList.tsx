import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { moveLayer } from '@/actions/contents';
import { formTexts, terms } from '@/i18n/texts';
import type { TrenchRecords } from '@/trench/records';
import type { BackfillLayer } from '@/trench/schema';
import { IconButton } from '@/ui/Button';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { useTextScale } from '@/ui/textScale';
import { space } from '@/ui/tokens';
import { useTexts } from '@/ui/useTexts';
import { useRecording } from '../shared/commands/useRecording';
import { openPage } from '../shared/navigation/routes';
import { useCore } from '../shared/state/useCore';

interface Props {
  records: TrenchRecords;
  layers: readonly BackfillLayer[];
}

/** The layers as they lie: the top one first. */
export function LayerList({ records, layers }: Props): ReactElement {
  const trenchId = records.trench.id;
  const core = useCore();
  const t = useTexts(formTexts).layer;
  const { field } = useTexts(terms);
  const { entitled, record } = useRecording(records);
  const textScale = useTextScale();
  const rows = layers.map(
    ({ id, material, thicknessCm, compaction, warningTape, holdsPipes }, index) => (
      <View key={id} style={styles.layer}>
        <View style={[styles.words, { flexBasis: 200 * textScale }]}>
          <Row
            leading={
              <Text variant="figure" tone="blue">
                {index + 1}
              </Text>
            }
            title={material}
            details={[
              `${thicknessCm} cm`,
              compaction,
              warningTape && field.warningTape,
              holdsPipes && t.holdsPipes,
            ]}
            onPress={() => openPage(trenchId, 'layer', { record: id })}
          />
        </View>
        <IconButton
          icon={ArrowUp}
          label={t.moveUp(index + 1)}
          disabled={!entitled || index === layers.length - 1}
          onPress={() => record(() => moveLayer(core, trenchId, id, 'up'))}
        />
        <IconButton
          icon={ArrowDown}
          label={t.moveDown(index + 1)}
          disabled={!entitled || index === 0}
          onPress={() => record(() => moveLayer(core, trenchId, id, 'down'))}
        />
      </View>
    ),
  );
  return <View>{rows.reverse()}</View>;
}

const styles = StyleSheet.create({
  layer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: space.xs,
  },
  // Yoga ignores the basis of a row's only child that can both grow and shrink.
  words: { flexGrow: 1, maxWidth: '100%' },
});
