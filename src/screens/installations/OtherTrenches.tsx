import { FlashList } from '@shopify/flash-list';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { readTrench } from '@/actions/readTrench';
import { existing } from '@/trench/edits/rows';
import type { Table, TrenchRecords } from '@/trench/records';
import { Empty } from '@/ui/Empty';
import { useAction } from '../shared/commands/useAction';
import { useCore } from '../shared/state/useCore';
import { useTrenchList } from '../shared/state/useTrenchList';
import { TrenchRow } from '../trenchList/TrenchRow';

interface Props {
  trenchId: string;
  having: Table;
  /** What to say when there is none. */
  none: string;
  onChoose(other: TrenchRecords): void;
}

/** The trenches that have something to copy, as the list of a sheet. */
export function OtherTrenches({ trenchId, having, none, onChoose }: Props): ReactElement {
  const core = useCore();
  const { run } = useAction();
  const { summaries, loadMore } = useTrenchList({ having });
  return (
    <FlashList
      data={summaries?.filter(({ trench }) => trench.id !== trenchId)}
      keyExtractor={({ trench }) => trench.id}
      onEndReached={loadMore}
      ListEmptyComponent={summaries && <Empty icon={Copy} title={none} />}
      renderItem={({ item }) => (
        <TrenchRow
          summary={item}
          onPress={() =>
            run(async () => onChoose(existing(await readTrench(core, item.trench.id))))
          }
        />
      )}
    />
  );
}
