import { openDatabaseAsync } from 'expo-sqlite';
import type { Sql } from '@/storage/Sql';
import { excludeFromCloud } from './excludeFromCloud';
import { appFolder } from './nativeFile';
import { DATABASE_NAME, sqlOn } from './sqlOn';

/** The database lies in the folder that holds the files, so one mark keeps both off the cloud. */
export async function openSql(): Promise<Sql> {
  const folder = appFolder();
  folder.create({ intermediates: true, idempotent: true });
  await excludeFromCloud(folder.uri);
  return sqlOn(await openDatabaseAsync(DATABASE_NAME, undefined, folder.uri));
}
