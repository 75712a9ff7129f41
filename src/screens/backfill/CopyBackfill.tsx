import { FlashList } from '@shopify/flash-list';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { copyBackfill } from '@/actions/contents';
import { formTexts } from '@/i18n/texts/forms';
import type { TrenchRecords } from '@/trench/records';
import { Empty } from '@/ui/Empty';
import { Sheet } from '@/ui/Sheet';
import { holdTaps } from '@/ui/Touch';
import { useTexts } from '@/ui/useTexts';
import { TrenchRow } from '../shared/TrenchRow';
import { useCore } from '../shared/useCore';
import { useRecording } from '../shared/useRecording';
import { useTrenchList } from '../shared/useTrenchList';

export function CopyBackfill(props: { records: TrenchRecords; onClose(): void }): ReactElement {
  const { records, onClose } = props;
  const core = useCore();
  const t = useTexts(formTexts).layer;
  const { record } = useRecording(records);
  const { summaries, loadMore } = useTrenchList({ withBackfill: true });

  async function copyFrom(trenchId: string): Promise<void> {
    if (!(await record(() => copyBackfill(core, records.trench.id, trenchId)))) return;
    holdTaps();
    onClose();
  }

  return (
    <Sheet list title={t.copy} onClose={onClose}>
      <FlashList
        data={summaries?.filter(({ trench }) => trench.id !== records.trench.id)}
        keyExtractor={({ trench }) => trench.id}
        onEndReached={loadMore}
        ListEmptyComponent={summaries && <Empty icon={Layers} title={t.nothingToCopy} />}
        renderItem={({ item }) => (
          <TrenchRow summary={item} onPress={() => copyFrom(item.trench.id)} />
        )}
      />
    </Sheet>
  );
}
