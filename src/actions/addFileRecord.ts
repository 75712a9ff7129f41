import { say } from '@/i18n/language';
import { stepTexts } from '@/i18n/texts';
import type { ByteSource } from '@/storage/Files';
import { storeFile } from '@/storage/storeFile';
import type { Stamp } from '@/trench/edits/rows';
import type { Progress } from '@/trench/Progress';
import type { Row, TrenchRecords } from '@/trench/records';
import type { StoredFile } from '@/trench/schema';
import type { Core } from './Core';
import { announceFiles } from './releaseFiles';
import { editTrench, requireEntitlement } from './writePath';

interface NewFile {
  filePath: string;
  bytes: Uint8Array | ByteSource;
  progress?: Progress;
}

/** Stores a file and then adds its row. When the row is refused, the file goes too. */
export async function addFileRecord<T extends 'photos' | 'attachments'>(
  core: Core,
  trenchId: string,
  table: T,
  { filePath, bytes, progress }: NewFile,
  add: (records: TrenchRecords, stored: StoredFile, stamp: Stamp) => TrenchRecords,
): Promise<Row<T>> {
  requireEntitlement(core);
  await announceFiles(core, [filePath]);
  const stored = await storeFile(core.files, filePath, bytes, progress);
  try {
    const records = await editTrench(core, trenchId, {
      apply: (before, stamp) => add(before, stored, stamp),
      name: () => say(stepTexts, (t) => t.add(t.noun[table])),
    });
    return records[table].at(-1) as Row<T>;
  } catch (error) {
    await core.files.remove(filePath).catch(() => undefined);
    throw error;
  }
}
