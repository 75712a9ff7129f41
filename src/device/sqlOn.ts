import type { SQLiteDatabase } from 'expo-sqlite';
import type { Sql, SqlValue } from '@/storage/Sql';

export const DATABASE_NAME = 'trenches.db';

export function sqlOn(database: SQLiteDatabase): Sql {
  async function all<Result>(query: string, parameters: SqlValue[]): Promise<Result[]> {
    const statement = await database.prepareAsync(query);
    try {
      return await (await statement.executeAsync<Result>(parameters)).getAllAsync();
    } finally {
      // It fails when the statement did, and in `runAsync` that hides the cause, such as a full disk.
      await statement.finalizeAsync().catch(() => undefined);
    }
  }
  return {
    exec: (script) => database.execAsync(script),
    run: async (statement, parameters) => void (await all(statement, parameters)),
    all,
  };
}
