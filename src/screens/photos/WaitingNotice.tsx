import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { inboxPreference } from '@/actions/photos/inbox';
import { photoTexts } from '@/i18n/texts/photos';
import { Notice } from '@/ui/Notice';
import { useLanguage } from '@/ui/useTexts';
import { useCore, usePreference } from '../shared/useCore';
import { saveWaitingPhotos, usePhotoSaving } from './saveWaitingPhotos';

/** The trench's photos that are being saved, or that the user put off. */
export function WaitingNotice({ trenchId }: { trenchId: string }): ReactElement | null {
  const core = useCore();
  const language = useLanguage();
  const t = photoTexts[language];
  const { savingIds } = usePhotoSaving();
  const ids = usePreference(inboxPreference)
    .waiting.filter((photo) => photo.trenchId === trenchId)
    .map(({ id }) => id);
  if (ids.length === 0) return null;
  if (savingIds.length > 0) {
    return <Notice tone="quiet" icon={Clock} text={t.saving(savingIds.length)} />;
  }
  const action = { label: t.saveNow, onPress: () => saveWaitingPhotos(core, ids, language) };
  return <Notice icon={Clock} text={t.notSaved(ids.length)} action={action} />;
}
