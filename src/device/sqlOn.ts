import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';
import type { Sql, SqlValue } from '@/storage/Sql';

export const DATABASE_NAME = 'trenches.db';

/** An edit's few statements are shorter. Those that grow with their rows are not worth keeping. */
const MOST_KEPT_CHARS = 250;

export function sqlOn(database: SQLiteDatabase): Sql {
  /** Prepared statements not in use. Preparing and finalizing each cost a trip to another thread. */
  const kept = new Map<string, SQLiteStatement>();

  async function all<Result>(query: string, parameters: SqlValue[]): Promise<Result[]> {
    const idle = kept.get(query);
    kept.delete(query);
    const statement = idle ?? (await database.prepareAsync(query));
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
    exec: (script) => database.execAsync(script),
    run: async (statement, parameters) => void (await all(statement, parameters)),
    all,
  };
}
