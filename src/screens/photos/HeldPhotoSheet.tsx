import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WaitingPhoto } from '@/actions/photos/inbox';
import { putOff, throwAway } from '@/actions/photos/saving';
import { camera } from '@/device/camera';
import { controlTexts, photoTexts } from '@/i18n/texts';
import { Button } from '@/ui/Button';
import { confirm } from '@/ui/messages';
import { Sheet } from '@/ui/Sheet';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { useTexts } from '@/ui/useTexts';
import { useAction } from '../shared/commands/useAction';
import { useCore } from '../shared/state/useCore';
import { StoredPicture } from './StoredPicture';

interface Props {
  title: string;
  trenchName: string;
  photos: readonly WaitingPhoto[];
  footer: ReactNode;
  /** Lists the photos itself, and ends with what it is given. */
  list?(ending: ReactElement): ReactElement;
  children?: ReactNode;
}

/** Closing it keeps the photos. Only "Throw away" lets them go, and it asks first. */
export function HeldPhotoSheet(props: Props): ReactElement {
  const { title, trenchName, photos, footer, list, children } = props;
  const core = useCore();
  const t = useTexts(photoTexts);
  const { discard, keepTyping } = useTexts(controlTexts);
  const { run } = useAction();
  const ids = photos.map(({ id }) => id);
  const shownPath = list ? undefined : photos.find(({ cleanPath }) => cleanPath)?.cleanPath;

  async function askAndThrowAway(): Promise<void> {
    const question = { confirmLabel: discard, cancelLabel: keepTyping, danger: true };
    if (await confirm({ ...question, title: t.discardQuestion(ids.length) })) {
      await throwAway(core, camera, ids);
    }
  }

  const body = (
    <Stack gap="m">
      <View style={styles.summary}>
        {!!shownPath && (
          <View style={styles.picture}>
            <StoredPicture filePath={shownPath} />
          </View>
        )}
        <Text variant="strong" numberOfLines={2}>
          {trenchName}
        </Text>
      </View>
      {children}
      <Text variant="small" tone="pencil">
        {t.keptUnderPhotos}
      </Text>
      <Button kind="quiet" label={discard} onPress={() => run(askAndThrowAway)} />
    </Stack>
  );
  return (
    <Sheet sudden list={!!list} title={title} footer={footer} onClose={() => putOff(core, ids)}>
      {list ? list(body) : body}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  picture: { width: 112, height: 84 },
});
