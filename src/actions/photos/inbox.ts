import type { Camera, Original, PhotoSource } from './Camera';
import type { Core } from '../Core';
import { readPreference, savePreference, type Preference } from '../preferences';

/** Where a photo is to go. Without a point, the user is asked for one. */
export interface PhotoTarget {
  trenchId: string;
  pointId?: string;
}

export interface Capture extends PhotoTarget {
  id: string;
  source: PhotoSource;
}

/** A picture that has been taken and is not yet a record. Its id becomes its file's name. */
export interface WaitingPhoto extends PhotoTarget {
  id: string;
  takenAt: string;
  /** Present until the clean picture is at `inboxPath`. */
  original?: Original;
}

/** One value, so that a kill finds a picture in the camera or waiting, never both or neither. */
export interface PhotoInbox {
  openCapture?: Capture;
  waiting: WaitingPhoto[];
}

export const inboxPreference: Preference<PhotoInbox> = {
  key: 'photoInbox',
  fallback: { waiting: [] },
};

export const INBOX_FOLDER = 'inbox';
export const inboxPath = ({ id }: WaitingPhoto): string => `${INBOX_FOLDER}/${id}.jpg`;

export const readInbox = (core: Core): PhotoInbox => readPreference(core, inboxPreference);

/** On a full disk the change still holds while the app runs, which is what a retry needs. */
export async function changeInbox(
  core: Core,
  change: (inbox: PhotoInbox) => Partial<PhotoInbox>,
): Promise<void> {
  const inbox = readInbox(core);
  await savePreference(core, inboxPreference, { ...inbox, ...change(inbox) }).catch(
    () => undefined,
  );
}

export function changeWaiting(
  core: Core,
  photos: readonly WaitingPhoto[],
  change: Partial<WaitingPhoto>,
): Promise<void> {
  const ids = new Set(photos.map(({ id }) => id));
  return changeInbox(core, ({ waiting }) => ({
    waiting: waiting.map((photo) => (ids.has(photo.id) ? { ...photo, ...change } : photo)),
  }));
}

/** A file that resists goes at the next start. */
export async function removeWaiting(core: Core, camera: Camera, id: string): Promise<void> {
  const photo = readInbox(core).waiting.find((other) => other.id === id);
  if (!photo) return;
  await changeInbox(core, ({ waiting }) => ({
    waiting: waiting.filter((other) => other !== photo),
  }));
  await core.files.remove(inboxPath(photo)).catch(() => undefined);
  if (photo.original) camera.open(photo.original)?.release?.();
}
