import { say } from '@/i18n/language';
import { stepTexts } from '@/i18n/texts/steps';
import type { Stamp } from '@/trench/edits/rows';
import type { Row, TrenchRecords } from '@/trench/records';
import type { StoredFile } from '@/trench/schema';
import type { Core } from './Core';
import { editTrench } from './writePath';

/** Adds the row of a file that was just stored. When the row is refused, the file goes too. */
export async function addFileRecord<T extends 'photos' | 'attachments'>(
  core: Core,
  trenchId: string,
  table: T,
  stored: StoredFile,
  apply: (records: TrenchRecords, stamp: Stamp) => TrenchRecords,
): Promise<Row<T>> {
  try {
    const records = await editTrench(core, trenchId, {
      apply,
      name: () => say(stepTexts, (t) => t.add(t.noun[table])),
    });
    return records[table].at(-1) as Row<T>;
  } catch (error) {
    await core.files.remove(stored.filePath).catch(() => undefined);
    throw error;
  }
}
