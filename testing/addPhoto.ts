import { cleanPhoto, storePhoto } from '@/actions/photos';

/** A picked picture made a record, without the wait in the inbox that a capture has. */
export async function addPhoto(core, trenchId, pointId, picked) {
  return storePhoto(core, trenchId, pointId, await cleanPhoto(core, picked));
}
