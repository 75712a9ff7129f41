import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { loadDateReader } from '@/actions/photos';
import { recoverCapture } from '@/actions/photos/capture';
import { inboxPreference, readInbox } from '@/actions/photos/inbox';
import { takeAgain } from '@/actions/photos/saveWaiting';
import { saveWaiting } from '@/actions/photos/saving';
import { readTrench } from '@/actions/readTrench';
import { camera } from '@/device/camera';
import { photoTexts } from '@/i18n/texts';
import { Button } from '@/ui/Button';
import { tell } from '@/ui/messages';
import { Notice } from '@/ui/Notice';
import { useLanguage } from '@/ui/useTexts';
import { explain } from '../shared/commands/explain';
import { useAttempt } from '../shared/commands/useAction';
import { useCore, useCoreState, usePreference } from '../shared/state/useCore';
import { HeldPhotoSheet } from './HeldPhotoSheet';
import { useAnnounce, useSaving } from './useSaving';
import { WhichPointSheet } from './WhichPointSheet';

function useRecovery(): void {
  const core = useCore();
  const language = useLanguage();
  const attempt = useAttempt();
  const announce = useAnnounce();
  const recover = useEffectEvent(() =>
    attempt(async () => {
      const lost = await recoverCapture(core, camera);
      const records = lost && (await readTrench(core, lost.trenchId));
      if (lost && records) void tell(takeAgain(records, lost).words[language]);
      const ids = readInbox(core).waiting.map(({ id }) => id);
      announce(await saveWaiting(core, camera, ids));
      // A browser on its first visit may lose its signal before the first photo.
      await loadDateReader().catch(() => undefined);
    }),
  );
  useEffect(() => void recover(), []);
}

/** Mounted once. Finishes what a kill interrupted, and asks about photos that are not saved yet. */
export function PendingPhoto(): ReactElement | null {
  useRecovery();
  const core = useCore();
  const language = useLanguage();
  const announce = useAnnounce();
  const { held, savingIds } = useSaving();
  const waiting = usePreference(inboxPreference).waiting.filter(({ saved }) => !saved);
  const trenchOf = new Map(waiting.map(({ id, trenchId }) => [id, trenchId]));
  // A photo whose trench has been deleted must not stand in the way of the next.
  const first = useCoreState(({ trenches }) =>
    held.find(({ id }) => trenches.has(trenchOf.get(id) ?? '')),
  );
  const trenchId = trenchOf.get(first?.id ?? '') ?? '';
  const records = useCoreState(({ trenches }) => trenches.get(trenchId)?.records);
  if (!first || !records) return null;

  const alike = new Set(held.filter(({ error }) => !error === !first.error).map(({ id }) => id));
  const photos = waiting.filter((photo) => photo.trenchId === trenchId && alike.has(photo.id));
  if (!first.error)
    return <WhichPointSheet key={trenchId + first.id} records={records} photos={photos} />;

  const t = photoTexts[language];
  const ids = photos.map(({ id }) => id);
  return (
    <HeldPhotoSheet
      title={t.notSaved(photos.length)}
      trenchName={records.trench.name}
      photos={photos}
      footer={
        <Button
          kind="main"
          icon={RotateCw}
          label={t.tryAgain}
          disabled={savingIds.length > 0}
          onPress={() => saveWaiting(core, camera, ids).then(announce)}
        />
      }
    >
      <Notice tone="error" text={explain(first.error, language)} />
    </HeldPhotoSheet>
  );
}
