import { readBackup, type Backup } from '@/exchange/backup/readBackup';
import { selectEditTimes } from '@/storage/backupRows';
import type { PickedFile } from '@/storage/Files';
import type { Progress } from '@/trench/Progress';
import type { Core } from '../Core';

export interface BackupPreview {
  backup: Backup;
  /** The trenches that this device has too, by id, and whether the backup's copy is newer. */
  duplicates: ReadonlyMap<string, { isNewer: boolean }>;
  /** Lets go of the picked file. Call it once the import is done or declined. */
  close(): Promise<void>;
}

/** Reads and checks a backup, and changes nothing. */
export async function previewBackup(
  core: Core,
  picked: PickedFile,
  progress: Progress,
): Promise<BackupPreview> {
  const source = await picked.open();
  const close = (): Promise<void> => source.close().finally(picked.release);
  try {
    const backup = await readBackup(source, core.newId, progress);
    const editTimes = await core.database(selectEditTimes);
    const duplicates = new Map<string, { isNewer: boolean }>();
    for (const { trench } of backup.trenches) {
      const hereMs = editTimes.get(trench.id);
      if (hereMs === undefined) continue;
      duplicates.set(trench.id, { isNewer: Date.parse(trench.updatedAt) > hereMs });
    }
    return { backup, duplicates, close };
  } catch (error) {
    await close();
    throw error;
  }
}
