import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { refusal } from '@/i18n/Refusal';
import { storageTexts } from '@/i18n/texts';
import type { Sql } from '@/storage/Sql';
import { DATABASE_NAME, sqlOn } from './sqlOn';

/** After a reload, the page before lets go of its lock and its files a moment late. */
const HANDOVER_MS = 2000;
const RETRY_MS = 100;

let isOnlyTab = false;

/** Holds a lock for as long as the page lives: only one tab can have the database open. */
function becomeOnlyTab(): Promise<void> {
  return new Promise((resolve, reject) => {
    const hold = (): Promise<never> => new Promise(() => resolve());
    navigator.locks
      .request(DATABASE_NAME, { signal: AbortSignal.timeout(HANDOVER_MS) }, hold)
      .catch(() => reject(refusal(storageTexts, (t) => t.otherTab)));
  });
}

async function openWhenFree(untilMs: number): Promise<SQLiteDatabase> {
  try {
    return await openDatabaseAsync(DATABASE_NAME);
  } catch (error) {
    if (Date.now() > untilMs) throw error;
    await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    return openWhenFree(untilMs);
  }
}

/** When a private window is full it writes less than it was given, which SQLite calls an I/O error. */
function nameShortWrite(error: Error): never {
  const isShort = error.message.includes('disk I/O error');
  throw isShort ? new DOMException(error.message, 'QuotaExceededError') : error;
}

export async function openSql(): Promise<Sql> {
  try {
    await navigator.storage.getDirectory();
  } catch {
    throw refusal(storageTexts, (t) => t.noStorage);
  }
  if (!isOnlyTab) await becomeOnlyTab();
  isOnlyTab = true;
  // Without this the browser may clear the trenches to make room. Firefox asks the user: don't wait.
  void navigator.storage.persist();
  const sql = await sqlOn({
    open: () => openWhenFree(Date.now() + HANDOVER_MS),
    // The browser's SQLite keeps its files in a pool of its own, where none can be renamed.
    async setAside() {
      for (const suffix of ['', '-wal', '-journal'])
        await deleteDatabaseAsync(DATABASE_NAME + suffix);
    },
  });
  return {
    ...sql,
    exec: (script) => sql.exec(script).catch(nameShortWrite),
    run: (statement, parameters) => sql.run(statement, parameters).catch(nameShortWrite),
  };
}
