import type { PointFile } from '@/exchange/points/PointFile';
import { POINT_FILE_BYTES, readPointFile } from '@/exchange/points/readPointFile';
import { say } from '@/i18n/language';
import { refusal } from '@/i18n/Refusal';
import { importPointTexts, pointFileTexts } from '@/i18n/texts';
import type { PickedFile } from '@/storage/Files';
import { withImported, type Run } from '@/trench/edits/imported';
import type { Progress } from '@/trench/Progress';
import type { TrenchRecords } from '@/trench/records';
import type { Core } from './Core';
import { editTrench } from './writePath';

/** Reads a surveyor's file, and changes nothing. */
export async function openPointFile(picked: PickedFile, progress: Progress): Promise<PointFile> {
  const source = await picked.open(progress);
  try {
    if (source.size > POINT_FILE_BYTES)
      throw refusal(pointFileTexts, (t) => t.tooLarge(POINT_FILE_BYTES / 1e6));
    return await readPointFile(await source.read(0, source.size), progress);
  } finally {
    await source.close();
  }
}

/** All of it is one undo step. */
export function importPoints(
  core: Core,
  trenchId: string,
  runs: readonly Run[],
): Promise<TrenchRecords> {
  return editTrench(core, trenchId, {
    apply: (records, stamp) => withImported(records, runs, stamp).records,
    name: () => say(importPointTexts, (t) => t.step),
  });
}
