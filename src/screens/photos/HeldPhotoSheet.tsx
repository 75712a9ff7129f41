import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { inboxPath, removeWaiting, type WaitingPhoto } from '@/actions/photos/inbox';
import { camera } from '@/device/camera';
import { controlTexts } from '@/i18n/texts/controls';
import { photoTexts } from '@/i18n/texts/photos';
import { Button } from '@/ui/Button';
import { confirm } from '@/ui/messages';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { useTexts } from '@/ui/useTexts';
import { useAction } from '../shared/useAction';
import { useCore } from '../shared/useCore';
import { putOff } from './saveWaitingPhotos';
import { StoredPicture } from './StoredPicture';

interface Props {
  title: string;
  trenchName: string;
  photos: readonly WaitingPhoto[];
  footer: ReactNode;
  children: ReactNode;
}

/** Closing it keeps the photos. Only "Throw away" lets them go, and it asks first. */
export function HeldPhotoSheet({ photos, trenchName, children, ...sheet }: Props): ReactElement {
  const core = useCore();
  const t = useTexts(photoTexts);
  const { discard, keepTyping } = useTexts(controlTexts);
  const { run } = useAction();
  const ids = photos.map(({ id }) => id);
  const shown = photos.find(({ original }) => !original);

  async function throwAway(): Promise<void> {
    const question = { confirmLabel: discard, cancelLabel: keepTyping, danger: true };
    if (!(await confirm({ ...question, title: t.discardQuestion(ids.length) }))) return;
    putOff(ids);
    for (const id of ids) await removeWaiting(core, camera, id);
  }

  return (
    <Sheet sudden {...sheet} onClose={() => putOff(ids)}>
      <View style={styles.summary}>
        {shown && (
          <View style={styles.picture}>
            <StoredPicture filePath={inboxPath(shown)} />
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
      <Button kind="quiet" label={discard} onPress={() => run(throwAway)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  picture: { width: 112, height: 84 },
});
