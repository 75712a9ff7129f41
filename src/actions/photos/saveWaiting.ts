import { buf as crc32Of } from 'crc-32';
import { cleanPhoto, photoPath, storePhoto, type CleanPhoto } from '.';
import { refusal, Refusal } from '@/i18n/Refusal';
import { pictureTexts } from '@/i18n/texts';
import { isWholeJpeg } from '@/storage/picture/sniff';
import { fillFile, readFile, storeFile } from '@/storage/storeFile';
import { layoutOf } from '@/trench/layout';
import { pointName } from '@/trench/names';
import type { TrenchRecords } from '@/trench/records';
import type { Photo } from '@/trench/schema';
import type { Core } from '../Core';
import { readTrench } from '../readTrench';
import {
  changeWaiting,
  inboxPath,
  removeWaiting,
  type Camera,
  type PhotoTarget,
  type WaitingPhoto,
} from './inbox';

/** Android writes a file out within about 35 s, and no installed library can make it do so sooner. */
export const WRITTEN_OUT_MS = 60_000;

export type Outcome =
  | { kind: 'saved'; photo: Photo; pointName: string }
  /** It was saved before, or its trench has been deleted. */
  | { kind: 'done' }
  | { kind: 'needsPoint' }
  /** No retry can help, and nothing is lost by letting the file go. */
  | { kind: 'refused'; refusal: Refusal }
  /** The picture still waits. */
  | { kind: 'failed'; error: unknown };

export function takeAgain(records: TrenchRecords, { pointId }: PhotoTarget): Refusal {
  return refusal(pictureTexts, (t) => t.takeAgain(pointName(records, pointId)));
}

/** Nothing when no file holds the picture any more. */
async function readWaiting(
  core: Core,
  camera: Camera,
  { original, cleanPath, takenAt, undated }: WaitingPhoto,
): Promise<(CleanPhoto & { isKept: boolean }) | undefined> {
  const kept = cleanPath ? await readFile(core.files, cleanPath) : undefined;
  if (kept && isWholeJpeg(kept)) return { jpeg: kept, takenAt, undated, isKept: true };
  const picked = original && camera.open(original);
  if (!picked && kept?.length) throw refusal(pictureTexts, (t) => t.cutShort);
  if (!picked) return undefined;
  const cleaned = await cleanPhoto(core, picked);
  const noDate = cleaned.undated ? { takenAt, undated: original.source !== 'camera' } : undefined;
  return { ...cleaned, ...noDate, isKept: false };
}

/** The original carries its position and lies in a cache, so a photo that must wait moves in. */
async function keepClean(
  core: Core,
  camera: Camera,
  { id, original }: WaitingPhoto,
  { jpeg, takenAt, undated }: CleanPhoto,
): Promise<void> {
  const cleanPath = inboxPath(id);
  await fillFile(core.files, cleanPath, (sink) => sink.write(jpeg), { flush: true });
  await changeWaiting(core, { [id]: { cleanPath, takenAt, undated } });
  if (original && core.files.flush) camera.open(original)?.release?.();
}

/** A power cut may have left the record with a file that was never written out. */
async function mend(
  core: Core,
  camera: Camera,
  waiting: WaitingPhoto,
  photo: Photo,
): Promise<void> {
  const isIt = (bytes?: Uint8Array): boolean => !!bytes && crc32Of(bytes) >>> 0 === photo.crc32;
  if (isIt(await readFile(core.files, photo.filePath))) return;
  const earlier = await readWaiting(core, camera, waiting).catch(() => undefined);
  if (earlier && isIt(earlier.jpeg)) await storeFile(core.files, photo.filePath, earlier.jpeg);
}

/** The earlier copies go once the record's file is on the disk. What fails is done at next start. */
async function finish(core: Core, camera: Camera, id: string): Promise<void> {
  const remove = (): Promise<void> => removeWaiting(core, camera, id).catch(() => undefined);
  if (core.files.flush) return remove();
  await changeWaiting(core, { [id]: { saved: true } }).catch(() => undefined);
  setTimeout(remove, WRITTEN_OUT_MS);
}

async function attempt(core: Core, camera: Camera, waiting: WaitingPhoto): Promise<Outcome> {
  const { id, trenchId, pointId = '' } = waiting;
  const records = await readTrench(core, trenchId);
  const saved = records?.photos.find(({ filePath }) => filePath === photoPath(id));
  if (saved) await mend(core, camera, waiting, saved);
  if (!records || saved || waiting.saved) return { kind: 'done' };
  const cleaned = await readWaiting(core, camera, waiting).catch((error: unknown) => {
    if (error instanceof Refusal && waiting.original?.source === 'library') return error;
    throw error;
  });
  if (!cleaned || cleaned instanceof Refusal) {
    return { kind: 'refused', refusal: cleaned ?? takeAgain(records, waiting) };
  }
  const keep = async (): Promise<void> => {
    if (!cleaned.isKept) await keepClean(core, camera, waiting, cleaned);
  };
  const point = layoutOf(records).pointById.get(pointId);
  if (!point) return keep().then(() => ({ kind: 'needsPoint' }));
  try {
    const photo = await storePhoto(core, trenchId, pointId, cleaned, id);
    return { kind: 'saved', photo, pointName: point.name };
  } catch (error) {
    await keep();
    throw error;
  }
}

/** Takes a waiting picture as far as it can go. Call it for one picture at a time. */
export async function saveWaitingPhoto(
  core: Core,
  camera: Camera,
  waiting: WaitingPhoto,
): Promise<Outcome> {
  try {
    const outcome = await attempt(core, camera, waiting);
    if (outcome.kind === 'refused') await removeWaiting(core, camera, waiting.id);
    else if (outcome.kind !== 'needsPoint') await finish(core, camera, waiting.id);
    return outcome;
  } catch (error) {
    return { kind: 'failed', error };
  }
}
