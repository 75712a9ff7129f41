import { say } from '@/i18n/language';
import { refusal } from '@/i18n/Refusal';
import { refusalTexts, stepTexts } from '@/i18n/texts';
import type { PickedFile } from '@/storage/Files';
import type { pictureDate } from '@/storage/picture/pictureDate';
import { readPicture, reencode } from '@/storage/picture/readPicture';
import { putRow, rowById } from '@/trench/edits/rows';
import { limits } from '@/trench/limits';
import type { TrenchRecords } from '@/trench/records';
import type { Photo, StoredFile } from '@/trench/schema';
import { addFileRecord } from '../addFileRecord';
import type { Core } from '../Core';
import { editTrench } from '../writePath';

const PHOTO_OPTIONS = { maxEdgePx: limits.photoEdgePx, quality: 0.82 };

export interface CleanPhoto extends Pick<Photo, 'takenAt' | 'undated'> {
  jpeg: Uint8Array;
}

export const photoPath = (fileId: string): string => `photos/${fileId}.jpg`;

/** Its parsers are large, so launch does not wait for them. */
export const loadDateReader = (): Promise<{ pictureDate: typeof pictureDate }> =>
  import('@/storage/picture/pictureDate');

export async function cleanPhoto(core: Core, picked: PickedFile): Promise<CleanPhoto> {
  const picture = await readPicture(picked, 'notAPicture');
  const reader = await loadDateReader();
  const now = core.now();
  const ownDate = await reader.pictureDate(picture.bytes, now);
  const jpeg = await reencode(core.images, picture, PHOTO_OPTIONS);
  return { jpeg, takenAt: ownDate ?? now, undated: !ownDate };
}

export function storePhoto(
  core: Core,
  trenchId: string,
  pointId: string,
  { jpeg, takenAt = core.now(), undated }: Partial<CleanPhoto> & Pick<CleanPhoto, 'jpeg'>,
  fileId = core.newId(),
): Promise<Photo> {
  const file = { filePath: photoPath(fileId), bytes: jpeg };
  return addFileRecord(core, trenchId, 'photos', file, (records, stored, stamp) => {
    if (records.photos.length >= limits.photos) {
      throw refusal(refusalTexts, (t) => t.tooManyPhotos(limits.photos));
    }
    const date = { takenAt, ...(undated && { undated }) };
    return putRow(records, 'photos', { ...stored, pointId, ...date }, stamp);
  });
}

type PhotoChange = Pick<Photo, 'id'> & Partial<Omit<Photo, 'trenchId' | keyof StoredFile>>;

/** Changes what is said of one photo or several, as one step. Their files stay untouched. */
export function editPhotos(
  core: Core,
  trenchId: string,
  changes: readonly PhotoChange[],
): Promise<TrenchRecords> {
  return editTrench(core, trenchId, {
    apply: (before, stamp) =>
      changes.reduce(
        (records, change) =>
          putRow(records, 'photos', { ...rowById(records, 'photos', change.id), ...change }, stamp),
        before,
      ),
    name: () => say(stepTexts, (t) => t.edit(t.noun.photos)),
  });
}
