import type { Core } from './Core';
import { readPreference, type Preference } from './preferences';

/** When the records in the last backup of everything were read. */
export const lastBackupPreference: Preference<string | undefined> = {
  key: 'lastBackupAt',
  fallback: undefined,
};

/** The example trench is nobody's work. */
export function hasWorkSinceBackup(core: Core): Promise<boolean> {
  const lastBackupAt = readPreference(core, lastBackupPreference);
  return core.database(async (sql) => {
    const newer = await sql.all(
      `SELECT 1 FROM trenches WHERE updatedMs > ? AND body ->> 'example' IS NOT 1 LIMIT 1`,
      [lastBackupAt ? Date.parse(lastBackupAt) : 0],
    );
    return newer.length > 0;
  });
}
