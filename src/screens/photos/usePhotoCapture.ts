import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { capturePhotos } from '@/actions/photos/capture';
import type { PhotoSource } from '@/actions/photos/inbox';
import type { Outcome } from '@/actions/photos/saveWaiting';
import { saveWaiting } from '@/actions/photos/saving';
import { camera } from '@/device/camera';
import { refusal } from '@/i18n/Refusal';
import { photoTexts, refusalTexts } from '@/i18n/texts';
import { limits } from '@/trench/limits';
import type { TrenchRecords } from '@/trench/records';
import { confirm } from '@/ui/messages';
import { useLanguage } from '@/ui/useTexts';
import { useAttempt } from '../shared/commands/useAction';
import { useRecording } from '../shared/commands/useRecording';
import { useCore } from '../shared/state/useCore';
import { useAnnounce } from './useSaving';

interface PhotoCapture {
  /** Without a point, the user is asked for one afterwards. The caller may unmount at once. */
  takePhoto(pointId?: string): Promise<Outcome[]>;
  chooseFromLibrary(pointId?: string): Promise<Outcome[]>;
  cameraAllowed: boolean;
}

/** The system's picker takes a moment to cover the button that opened it. */
const OPENING_MS = 1500;
/** A time and not a lock, because a browser does not always say that its picker was closed. */
let openingUntilMs = 0;

const useCameraAllowed = create(() => true);

async function cameraPermitted(check: () => Promise<boolean>): Promise<boolean> {
  const allowed = await check();
  useCameraAllowed.setState(allowed);
  return allowed;
}

export function usePhotoCapture(records: TrenchRecords): PhotoCapture {
  const core = useCore();
  const language = useLanguage();
  const attempt = useAttempt();
  const announce = useAnnounce();
  const { mayEdit } = useRecording(records);
  const trenchId = records.trench.id;

  useEffect(() => {
    const refresh = (): void => void cameraPermitted(camera.isAllowed).catch(() => undefined);
    refresh();
    // The user may come back from the system's settings.
    const subscription = AppState.addEventListener('change', refresh);
    return () => subscription.remove();
  }, []);

  async function pick(source: PhotoSource, pointId: string | undefined): Promise<string[]> {
    // A form that saves and then takes a photo has just reopened the trench that it rendered.
    const { trench, photos } = core.state.getState().trenches.get(trenchId)?.records ?? records;
    if (photos.length >= limits.photos) {
      throw refusal(refusalTexts, (t) => t.tooManyPhotos(limits.photos));
    }
    if (trench.status === 'closed' && !(await mayEdit())) return [];
    if (source === 'library' || (await cameraPermitted(camera.askPermission))) {
      return capturePhotos(core, camera, source, { trenchId, pointId });
    }
    const { cameraDenied, chooseFromLibrary } = photoTexts[language];
    const agreed = await confirm({ title: cameraDenied, confirmLabel: chooseFromLibrary });
    return agreed ? capturePhotos(core, camera, 'library', { trenchId, pointId }) : [];
  }

  async function capture(source: PhotoSource, pointId?: string): Promise<Outcome[]> {
    if (Date.now() < openingUntilMs) return [];
    openingUntilMs = Date.now() + OPENING_MS;
    const ids = await attempt(() => pick(source, pointId));
    openingUntilMs = 0;
    const outcomes = await saveWaiting(core, camera, ids ?? []);
    announce(outcomes);
    return outcomes;
  }

  return {
    takePhoto: (pointId) => capture('camera', pointId),
    chooseFromLibrary: (pointId) => capture('library', pointId),
    cameraAllowed: useCameraAllowed(),
  };
}
