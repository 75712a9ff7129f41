import { isEditedAfter } from '@/storage/backupRows';
import type { Core } from '../Core';
import { readPreference, type Preference } from '../preferences';

/** When the records in the last backup of everything were read. */
export const lastBackupPreference: Preference<string | undefined> = {
  key: 'lastBackupAt',
  fallback: undefined,
};

export function hasWorkSinceBackup(core: Core): Promise<boolean> {
  const lastBackupAt = readPreference(core, lastBackupPreference);
  return core.database((sql) => isEditedAfter(sql, lastBackupAt ? Date.parse(lastBackupAt) : 0));
}
