import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';
import type { Sql, SqlValue } from '@/storage/Sql';

export const DATABASE_NAME = 'trenches.db';

/** With a log ahead, a commit flushes one file once. The lock spares it shared memory, which a browser lacks. */
const JOURNAL =
  'PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL; PRAGMA temp_store = MEMORY';

/** An edit's few statements are shorter. Those that grow with their rows are not worth keeping. */
const MOST_KEPT_CHARS = 500;

export interface DatabaseFile {
  open(): Promise<SQLiteDatabase>;
  /** Takes the closed file and its log out of the way. */
  setAside(): Promise<void>;
}

export async function sqlOn(file: DatabaseFile): Promise<Sql> {
  let database = await file.open();
  let hasJournal = false;
  /** Prepared statements not in use. Preparing and finalizing each cost a trip to another thread. */
  const kept = new Map<string, SQLiteStatement>();

  /** Done by the first statement, so that a damaged file fails where that can be answered. */
  async function connection(): Promise<SQLiteDatabase> {
    if (!hasJournal) await database.execAsync(JOURNAL);
    hasJournal = true;
    return database;
  }

  async function all<Result>(query: string, parameters: SqlValue[]): Promise<Result[]> {
    const idle = kept.get(query);
    kept.delete(query);
    const statement = idle ?? (await (await connection()).prepareAsync(query));
    try {
      const rows = await (await statement.executeAsync<Result>(parameters)).getAllAsync();
      if (query.length <= MOST_KEPT_CHARS && !kept.has(query)) kept.set(query, statement);
      return rows;
    } finally {
      // It fails when the statement did, and in `runAsync` that hides the cause, such as a full disk.
      if (kept.get(query) !== statement) await statement.finalizeAsync().catch(() => undefined);
    }
  }

  return {
    exec: async (script) => (await connection()).execAsync(script),
    run: async (statement, parameters) => void (await all(statement, parameters)),
    all,
    async startOver() {
      for (const statement of kept.values()) await statement.finalizeAsync().catch(() => undefined);
      kept.clear();
      await database.closeAsync();
      hasJournal = false;
      try {
        await file.setAside();
      } finally {
        database = await file.open();
      }
    },
  };
}
