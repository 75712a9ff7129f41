import { FlashList } from '@shopify/flash-list';
import FileText from 'lucide-react-native/icons/file-text';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Images from 'lucide-react-native/icons/images';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import xor from 'lodash/xor';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { adoptStrays, deleteStrays, isStrayPdf, packStrays } from '@/actions/strays';
import { shareFile } from '@/device/share';
import { controlTexts, recoveryTexts, trenchTexts } from '@/i18n/texts';
import { Button, IconButton } from '@/ui/Button';
import { Empty } from '@/ui/Empty';
import { Icon } from '@/ui/Icon';
import { confirm } from '@/ui/messages';
import { Screen } from '@/ui/Screen';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { colour, space } from '@/ui/tokens';
import { Touch } from '@/ui/Touch';
import { useTexts } from '@/ui/useTexts';
import { useWide } from '@/ui/useWide';
import { StoredPicture } from '../photos/StoredPicture';
import { JobProgress } from '../shared/commands/JobProgress';
import { useJob } from '../shared/commands/useJob';
import { goBack, openPage } from '../shared/navigation/routes';
import { useCore, useCoreState, useEntitled } from '../shared/state/useCore';
import { useTrenchList } from '../shared/state/useTrenchList';
import { TrenchRow } from '../trenchList/TrenchRow';

function ChooseTrench(props: { onChoose(trenchId: string): void; onClose(): void }): ReactElement {
  const { summaries, loadMore } = useTrenchList({});
  const { none } = useTexts(trenchTexts);
  return (
    <Sheet list title={useTexts(recoveryTexts).add} onClose={props.onClose}>
      <FlashList
        data={summaries}
        onEndReached={loadMore}
        ListEmptyComponent={summaries && <Empty icon={FolderInput} title={none} />}
        renderItem={({ item }) => (
          <TrenchRow summary={item} onPress={() => props.onChoose(item.trench.id)} />
        )}
      />
    </Sheet>
  );
}

export function StraysScreen(): ReactElement {
  const core = useCore();
  const [t, controls, { forGood }] = [
    useTexts(recoveryTexts),
    useTexts(controlTexts),
    useTexts(trenchTexts),
  ];
  const job = useJob();
  const entitled = useEntitled();
  const columns = useWide() ? 5 : 3;
  const paths = useCoreState(({ strayPaths }) => strayPaths);
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const [choosing, setChoosing] = useState(false);
  const chosen = paths.filter((path) => !leftOut.includes(path));
  const disabled = chosen.length === 0 || job.fraction !== undefined;

  async function addTo(trenchId: string): Promise<void> {
    setChoosing(false);
    await job.run(async (progress) => {
      await adoptStrays(core, trenchId, chosen, progress);
      openPage(trenchId);
    });
  }

  const share = (): unknown =>
    job.run(async (progress) => {
      const path = await packStrays(core, chosen, t.zipName, progress);
      await shareFile(path, { fileName: t.zipName, mimeType: 'application/zip' });
    });

  async function remove(): Promise<void> {
    const title = controls.deleteQuestion(t.files(chosen.length));
    if (await confirm({ title, text: forGood, confirmLabel: controls.delete, danger: true })) {
      await job.run(() => deleteStrays(core, chosen));
    }
  }

  return (
    <Screen
      title={t.title}
      onBack={goBack}
      body={paths.length ? 'fill' : 'column'}
      actions={
        paths.length > 0 && (
          <>
            <IconButton
              kind="quiet"
              icon={Share}
              label={t.share}
              disabled={disabled}
              onPress={share}
            />
            <IconButton
              kind="quiet"
              icon={Trash}
              label={controls.delete}
              disabled={disabled}
              onPress={remove}
            />
          </>
        )
      }
      footer={
        paths.length > 0 && (
          <>
            <JobProgress job={job} label={t.files(chosen.length)} />
            <Button
              kind="main"
              icon={FolderInput}
              label={t.add}
              disabled={disabled || !entitled}
              onPress={() => setChoosing(true)}
            />
          </>
        )
      }
    >
      {paths.length === 0 ? (
        <Empty icon={Images} title={t.none} />
      ) : (
        <FlashList
          data={paths}
          extraData={leftOut}
          numColumns={columns}
          ListHeaderComponent={<Text style={styles.hint}>{t.hint}</Text>}
          renderItem={({ item, index }) => (
            <Touch
              role="checkbox"
              aria-label={t.file(index + 1)}
              aria-checked={!leftOut.includes(item)}
              onPress={() => setLeftOut(xor(leftOut, [item]))}
              style={[styles.tile, !leftOut.includes(item) && styles.chosen]}
            >
              <View style={styles.picture}>
                {isStrayPdf(item) ? (
                  <Icon glyph={FileText} size={40} />
                ) : (
                  <StoredPicture thumbnail filePath={item} />
                )}
              </View>
            </Touch>
          )}
        />
      )}
      {choosing && <ChooseTrench onChoose={addTo} onClose={() => setChoosing(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { padding: space.l },
  tile: { margin: space.xs, padding: space.s },
  chosen: { backgroundColor: colour.marker },
  picture: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center' },
});
