import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import FileText from 'lucide-react-native/icons/file-text';
import Navigation from 'lucide-react-native/icons/navigation';
import SearchX from 'lucide-react-native/icons/search-x';
import Shovel from 'lucide-react-native/icons/shovel';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { listTrenches } from '@/actions/readTrench';
import { formatDate } from '@/i18n/format';
import { backupTexts, trenchTexts } from '@/i18n/texts';
import type { TrenchSummary } from '@/storage/trenchList';
import type { Position } from '@/trench/schema';
import { Button, IconButton } from '@/ui/Button';
import { Empty } from '@/ui/Empty';
import { Notice } from '@/ui/Notice';
import { Scroll } from '@/ui/Scroll';
import { Stack } from '@/ui/Stack';
import { TextField } from '@/ui/TextField';
import { space } from '@/ui/tokens';
import { useLanguage, useTexts } from '@/ui/useTexts';
import { useWorkSinceBackup } from '../backup/useWorkSinceBackup';
import { RecoveryNotice } from '../recovery/RecoveryNotice';
import { useAction } from '../shared/commands/useAction';
import { GpsBadge } from '../shared/gps/GpsBadge';
import { useGps } from '../shared/gps/useGps';
import { openPage } from '../shared/navigation/routes';
import { useCore } from '../shared/state/useCore';
import { useTrenchList } from '../shared/state/useTrenchList';
import { EntitlementNotice } from '../subscription/EntitlementNotice';
import { TrenchRow } from './TrenchRow';
import { Unfinished } from './Unfinished';

function BackupReminder(): ReactElement | null {
  const [t, language] = [useTexts(backupTexts), useLanguage()];
  const { lastBackupAt, hasWork } = useWorkSinceBackup();
  if (!hasWork) return null;
  return (
    <Notice
      tone="quiet"
      icon={Archive}
      text={lastBackupAt ? t.reminderSince(formatDate(lastBackupAt, language)) : t.reminderNever}
      action={{ label: t.backUp, onPress: () => router.navigate('/backup') }}
    />
  );
}

const loadExample = (): Promise<typeof import('@/actions/example')> => import('@/actions/example');

function NoTrenches(): ReactElement {
  const core = useCore();
  const language = useLanguage();
  const { run, busy } = useAction();
  const t = trenchTexts[language];
  const openExample = (): Promise<void> =>
    run(async () => {
      const { addExample } = await loadExample();
      openPage((await addExample(core, language)).trench.id);
    });
  return (
    <Empty icon={Shovel} title={t.none} text={t.noneHint}>
      <Button icon={FileText} label={t.openExample} disabled={busy} onPress={openExample} />
    </Empty>
  );
}

/** Reports the first position it gets. A list that followed every step would shift under the thumb. */
function NearestFirst({ onFound }: { onFound(position: Position): void }): ReactElement {
  const status = useGps();
  useEffect(() => {
    if (status.kind === 'fix') onFound(status.fix);
  }, [status, onFound]);
  return <GpsBadge status={status} />;
}

interface Props {
  selectedId?: string;
  onOpen(trenchId: string): void;
}

interface ListView {
  search: string;
  order: 'lastEdited' | 'locating' | Position;
}

/** On a tablet the list is drawn anew beside each overview, and must stay as it was. */
const useListView = create<ListView>(() => ({ search: '', order: 'lastEdited' }));
const setSearch = (search: string): void => useListView.setState({ search });
const setOrder = (order: ListView['order']): void => useListView.setState({ order });

/** Whether there is no trench at all, and not only none that matches. */
function useIsEmpty(matches: TrenchSummary[] | undefined): boolean | undefined {
  const core = useCore();
  const [isEmpty, setEmpty] = useState<boolean>();
  if (matches?.length && isEmpty !== false) setEmpty(false);
  useEffect(() => {
    if (matches?.length !== 0) return;
    listTrenches(core, { limit: 1 }).then(
      ([any]) => setEmpty(!any),
      () => setEmpty(false),
    );
  }, [core, matches]);
  useEffect(() => (isEmpty ? setSearch('') : undefined), [isEmpty]);
  return isEmpty;
}

export function TrenchList({ selectedId, onOpen }: Props): ReactElement | null {
  const t = useTexts(trenchTexts);
  const { search, order } = useListView();
  const near = typeof order === 'string' ? undefined : order;
  const { summaries, loadMore } = useTrenchList({ search, near });
  const isEmpty = useIsEmpty(summaries);
  const row = ({ item }: { item: TrenchSummary }): ReactElement => (
    <TrenchRow
      summary={item}
      from={near}
      selected={item.trench.id === selectedId}
      onPress={() => onOpen(item.trench.id)}
    />
  );
  if (!summaries || isEmpty === undefined) return null;

  const notices = (
    <>
      <EntitlementNotice />
      <RecoveryNotice />
      <Unfinished besideId={selectedId} />
    </>
  );
  if (isEmpty) {
    return (
      <Scroll contentContainerStyle={[styles.top, styles.grow]}>
        {notices}
        <NoTrenches />
      </Scroll>
    );
  }

  const header = (
    <Stack style={styles.top}>
      {notices}
      <View style={styles.search}>
        <View style={styles.fill}>
          <TextField keypad="search" label={t.search} value={search} onChange={setSearch} />
        </View>
        <IconButton
          icon={Navigation}
          label={t.nearest}
          selected={order !== 'lastEdited'}
          onPress={() => setOrder(order === 'lastEdited' ? 'locating' : 'lastEdited')}
        />
      </View>
      {order === 'locating' && <NearestFirst onFound={setOrder} />}
      <BackupReminder />
    </Stack>
  );
  return (
    <FlashList
      data={summaries}
      keyExtractor={({ trench }) => trench.id}
      renderScrollComponent={Scroll}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadMore}
      ListHeaderComponent={header}
      ListEmptyComponent={<Empty icon={SearchX} title={t.noMatch} text={t.noMatchHint} />}
      renderItem={row}
    />
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: space.l, paddingVertical: space.m, gap: space.s },
  grow: { flexGrow: 1 },
  fill: { flex: 1 },
  search: { flexDirection: 'row', alignItems: 'flex-end', gap: space.s },
});
