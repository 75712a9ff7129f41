import Copy from 'lucide-react-native/icons/copy';
import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { crossSection } from '@/drawing/crossSection';
import { formTexts } from '@/i18n/texts/forms';
import { terms } from '@/i18n/texts/terms';
import { Button } from '@/ui/Button';
import { Drawing } from '@/ui/Drawing';
import { Empty } from '@/ui/Empty';
import { Stack } from '@/ui/Stack';
import { space } from '@/ui/tokens';
import { useLanguage } from '@/ui/useTexts';
import { useWide } from '@/ui/useWide';
import { openPage } from '../shared/routes';
import { SectionScreen } from '../shared/SectionScreen';
import type { TrenchScreenProps } from '../shared/trenchRoute';
import { useEntitled } from '../shared/useCore';
import { CopyBackfill } from './CopyBackfill';
import { LayerList } from './LayerList';

export function BackfillScreen({ records }: TrenchScreenProps): ReactElement {
  const { trench } = records;
  const language = useLanguage();
  const [t, words] = [formTexts[language].layer, terms[language]];
  const wide = useWide();
  const [copying, setCopying] = useState(false);
  const copy = (
    <Button icon={Copy} label={t.copy} disabled={!useEntitled()} onPress={() => setCopying(true)} />
  );
  return (
    <SectionScreen
      trench={trench}
      title={words.section.backfill}
      body={wide ? 'wide' : 'column'}
      add={{ label: t.add, onPress: () => openPage(trench.id, 'layer') }}
    >
      {records.backfillLayers.length === 0 ? (
        <Empty icon={Layers} title={t.none} text={t.noneHint}>
          {copy}
        </Empty>
      ) : (
        <Stack gap="l" style={wide && styles.columns}>
          <View style={wide && styles.column}>
            <Drawing
              drawing={crossSection(records, language)}
              label={`${words.crossSection}. ${words.notToScale}`}
            />
          </View>
          <Stack gap="l" style={wide && styles.column}>
            <LayerList records={records} />
            {copy}
          </Stack>
        </Stack>
      )}
      {copying && <CopyBackfill records={records} onClose={() => setCopying(false)} />}
    </SectionScreen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row-reverse', gap: space.xl },
  column: { flex: 1 },
});
