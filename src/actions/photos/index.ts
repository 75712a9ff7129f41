import { refusal } from '@/i18n/Refusal';
import { refusalTexts } from '@/i18n/texts/refusals';
import type { PickedFile } from '@/storage/Files';
import { pictureDate } from '@/storage/picture/pictureDate';
import { readPicture, reencode } from '@/storage/picture/readPicture';
import { storeFile } from '@/storage/storeFile';
import { putRow, rowById } from '@/trench/edits/rows';
import { limits } from '@/trench/limits';
import type { Photo } from '@/trench/schema';
import { addFileRecord } from '../addFileRecord';
import type { Core } from '../Core';
import { saving } from '../records';
import { requireEntitlement } from '../writePath';

const PHOTO_OPTIONS = { maxEdgePx: limits.photoEdgePx, quality: 0.82 };

export interface CleanPhoto {
  jpeg: Uint8Array;
  /** The original's own date, if it had one. */
  takenAt: string | undefined;
}

export const photoPath = (fileId: string): string => `photos/${fileId}.jpg`;

export async function cleanPhoto(core: Core, picked: PickedFile): Promise<CleanPhoto> {
  const picture = await readPicture(picked, 'notAPicture');
  const takenAt = await pictureDate(picture.bytes);
  return { jpeg: await reencode(core.images, picture, PHOTO_OPTIONS), takenAt };
}

export async function storePhoto(
  core: Core,
  trenchId: string,
  pointId: string,
  { jpeg, takenAt }: CleanPhoto,
  fileId = core.newId(),
): Promise<Photo> {
  requireEntitlement(core);
  const stored = await storeFile(core.files, photoPath(fileId), jpeg);
  return addFileRecord(core, trenchId, 'photos', stored, (records, stamp) => {
    if (records.photos.length >= limits.photos) {
      throw refusal(refusalTexts, (t) => t.tooManyPhotos(limits.photos));
    }
    return putRow(records, 'photos', { ...stored, pointId, takenAt: takenAt ?? stamp.now }, stamp);
  });
}

/** Changes the caption or the time, or moves the photo to another point. */
export const editPhoto = saving(
  'photos',
  (
    records,
    input: Pick<Photo, 'id' | 'pointId' | 'caption'> & Partial<Pick<Photo, 'takenAt'>>,
    stamp,
  ) => putRow(records, 'photos', { ...rowById(records, 'photos', input.id), ...input }, stamp),
);
