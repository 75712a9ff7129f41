import { refusal, Refusal } from '@/i18n/Refusal';
import { pictureTexts } from '@/i18n/texts/pictures';
import { readFile, writeFile } from '@/storage/storeFile';
import { layoutOf } from '@/trench/layout';
import { pointName } from '@/trench/names';
import type { TrenchRecords } from '@/trench/records';
import type { Photo } from '@/trench/schema';
import type { Camera } from './Camera';
import type { Core } from '../Core';
import {
  changeWaiting,
  inboxPath,
  removeWaiting,
  type PhotoTarget,
  type WaitingPhoto,
} from './inbox';
import { cleanPhoto, photoPath, storePhoto, type CleanPhoto } from '.';
import { readTrench } from '../readTrench';

export type Outcome =
  | { kind: 'saved'; photo: Photo; pointName: string }
  /** It was saved before a kill, or its trench has been deleted. */
  | { kind: 'done' }
  | { kind: 'needsPoint' }
  /** No retry can help, so the picture has been let go. */
  | { kind: 'refused'; refusal: Refusal }
  /** The picture still waits. */
  | { kind: 'failed'; error: unknown };

export function takeAgain(records: TrenchRecords, { pointId }: PhotoTarget): Refusal {
  return refusal(pictureTexts, (t) => t.takeAgain(pointName(records, pointId)));
}

/** The original carries its position, so it goes as soon as a clean picture is on disk. */
async function clean(
  core: Core,
  camera: Camera,
  waiting: WaitingPhoto,
): Promise<CleanPhoto | undefined> {
  if (!waiting.original) {
    const jpeg = await readFile(core.files, inboxPath(waiting));
    return jpeg && { jpeg, takenAt: waiting.takenAt };
  }
  const picked = camera.open(waiting.original);
  if (!picked) return undefined;
  const { jpeg, takenAt = waiting.takenAt } = await cleanPhoto(core, picked);
  await writeFile(core.files, inboxPath(waiting), jpeg);
  await changeWaiting(core, [waiting], { original: undefined, takenAt });
  picked.release?.();
  return { jpeg, takenAt };
}

async function attempt(core: Core, camera: Camera, waiting: WaitingPhoto): Promise<Outcome> {
  const { id, trenchId, pointId = '' } = waiting;
  const records = await readTrench(core, trenchId);
  const filePath = photoPath(id);
  if (!records || records.photos.some((photo) => photo.filePath === filePath)) {
    return { kind: 'done' };
  }
  let cleaned: CleanPhoto | undefined;
  try {
    cleaned = await clean(core, camera, waiting);
  } catch (error) {
    if (error instanceof Refusal) return { kind: 'refused', refusal: error };
    throw error;
  }
  if (!cleaned) return { kind: 'refused', refusal: takeAgain(records, waiting) };
  const point = layoutOf(records).pointById.get(pointId);
  if (!point) return { kind: 'needsPoint' };
  const photo = await storePhoto(core, trenchId, pointId, cleaned, id);
  return { kind: 'saved', photo, pointName: point.name };
}

/** Takes a waiting picture as far as it can go. Call it for one picture at a time. */
export async function saveWaitingPhoto(
  core: Core,
  camera: Camera,
  waiting: WaitingPhoto,
): Promise<Outcome> {
  try {
    const outcome = await attempt(core, camera, waiting);
    if (outcome.kind !== 'needsPoint') await removeWaiting(core, camera, waiting.id);
    return outcome;
  } catch (error) {
    return { kind: 'failed', error };
  }
}
