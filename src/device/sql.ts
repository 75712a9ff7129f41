import { openDatabaseAsync } from 'expo-sqlite';
import type { Sql } from '@/storage/Sql';
import { excludeFromCloud } from './excludeFromCloud';
import { appFolder, fileAt } from './nativeFile';
import { DATABASE_NAME, sqlOn } from './sqlOn';

/** The database lies in the folder that holds the files, so one mark keeps both off the cloud. */
export async function openSql(): Promise<Sql> {
  const folder = appFolder();
  folder.create({ intermediates: true, idempotent: true });
  await excludeFromCloud(folder.uri);
  return sqlOn({
    open: () => openDatabaseAsync(DATABASE_NAME, undefined, folder.uri),
    // The last damaged file is kept, as an expert may get more out of it.
    async setAside() {
      // The database goes first: with its log alone gone, it would look sound and be out of date.
      for (const suffix of ['', '-wal', '-journal']) {
        const file = fileAt(DATABASE_NAME + suffix);
        if (file.exists) await file.move(fileAt(`damaged.db${suffix}`), { overwrite: true });
      }
    },
  });
}
