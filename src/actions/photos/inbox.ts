import * as z from 'zod';
import type { PickedFile } from '@/storage/Files';
import { copyPath } from '@/storage/picture/copyPath';
import { id, time } from '@/trench/schema/fields';
import type { Core, CoreState } from '../Core';
import { preferenceIn, readPreference, savePreference, type Preference } from '../preferences';

const sourceSchema = z.enum(['camera', 'library']);
export type PhotoSource = z.infer<typeof sourceSchema>;

/** The picker's own copy of a picture, with all its metadata. It can be kept across a restart. */
const originalSchema = z.object({
  name: z.string(),
  uri: z.string(),
  /** Where it is known. The library still has its picture, but a camera's is the only one. */
  source: sourceSchema.optional(),
});
export type Original = z.infer<typeof originalSchema>;

/** The system's camera and photo library. */
export interface Camera {
  /** False once the user has refused the camera for good. Asks nothing. */
  isAllowed(): Promise<boolean>;
  /** Shows the system's question, if the system still lets the app ask. */
  askPermission(): Promise<boolean>;
  /** None when the user backs out. */
  pick(source: PhotoSource): Promise<Original[]>;
  /** The originals that earlier runs left behind, apart from these. */
  leftBehind(known: readonly Original[]): Promise<Original[]>;
  /** Nothing when the original is gone. Releasing the file removes it. */
  open(original: Original): PickedFile | undefined;
}

/** Where a photo is to go. Without a point, the user is asked for one. */
const targetSchema = z.object({ trenchId: id, pointId: id.optional() });
export type PhotoTarget = z.infer<typeof targetSchema>;

const captureSchema = targetSchema.extend({ id, source: sourceSchema, openedAt: time.optional() });
export type Capture = z.infer<typeof captureSchema>;

/** A picture that has been taken and is not yet safely a record. Its id becomes its file's name. */
const waitingSchema = targetSchema.extend({
  id,
  takenAt: time,
  undated: z.boolean().optional(),
  original: originalSchema.optional(),
  /** Where the picture lies without its metadata, once it does. */
  cleanPath: z.string().optional(),
  /** It was found with no word of where it belongs, so its trench is a guess. */
  found: z.boolean().optional(),
  /** It is a record, whose file the system may not have written out yet. */
  saved: z.boolean().optional(),
});
export type WaitingPhoto = z.infer<typeof waitingSchema>;

/** One value, so that a kill finds a picture in the camera or waiting, never both or neither. */
interface Inbox {
  openCapture?: Capture;
  waiting: WaitingPhoto[];
}

export const inboxPath = (photoId: string): string => `inbox/${photoId}.jpg`;

/** The files of an entry that cannot be read stay where they are, and are offered as found. */
function readable(entry: unknown): WaitingPhoto[] {
  const photo = waitingSchema.safeParse(entry).data;
  if (!photo) return [];
  // Version 1 told a clean picture by its having no original.
  return [photo.original ? photo : { cleanPath: inboxPath(photo.id), ...photo }];
}

export const inboxPreference: Preference<Inbox> = {
  key: 'photoInbox',
  fallback: { waiting: [] },
  schema: z.object({
    openCapture: captureSchema.optional().catch(undefined),
    waiting: z.array(z.unknown()).transform((entries) => entries.flatMap(readable)),
  }),
};

export const readInbox = (core: Core): Inbox => readPreference(core, inboxPreference);

export const waitingIn = ({ waiting }: Inbox, trenchId: string): WaitingPhoto[] =>
  waiting.filter((photo) => photo.trenchId === trenchId && !photo.saved);

export function waitingPhotosIn(state: CoreState, trenchId: string): number {
  return waitingIn(preferenceIn(state, inboxPreference), trenchId).length;
}

const cleanPathOf = (photo: WaitingPhoto): string => photo.cleanPath ?? inboxPath(photo.id);

export const inboxFilesHeld = (core: Core): string[] => readInbox(core).waiting.map(cleanPathOf);

const stored = new WeakMap<Core, Inbox>();

/** What the next start would find. After a failed write it is behind `readInbox`. */
export const storedInbox = (core: Core): Inbox => stored.get(core) ?? readInbox(core);

/** Rejects on a full disk. The change then holds while the app runs, which is what a retry needs. */
export async function changeInbox(
  core: Core,
  change: (inbox: Inbox) => Partial<Inbox>,
): Promise<void> {
  stored.set(core, storedInbox(core));
  const inbox = { ...readInbox(core), ...change(readInbox(core)) };
  await savePreference(core, inboxPreference, inbox);
  stored.set(core, inbox);
}

/** `changes` goes by the photos' ids. */
export function changeWaiting(
  core: Core,
  changes: Record<string, Partial<WaitingPhoto>>,
): Promise<void> {
  return changeInbox(core, ({ waiting }) => ({
    waiting: waiting.map((photo) => ({ ...photo, ...changes[photo.id] })),
  }));
}

/** The files go first: that needs no room, and none is then left to be taken for a lost photo. */
export async function removeWaiting(core: Core, camera: Camera, photoId: string): Promise<void> {
  const photo = readInbox(core).waiting.find((other) => other.id === photoId);
  if (!photo) return;
  if (photo.original) camera.open(photo.original)?.release?.();
  await core.files.remove(cleanPathOf(photo));
  if (photo.cleanPath) await core.files.remove(copyPath(photo.cleanPath, 'thumbnail'));
  await changeInbox(core, ({ waiting }) => ({
    waiting: waiting.filter((other) => other.id !== photoId),
  }));
}
