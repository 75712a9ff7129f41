import type { SQLiteDatabase } from 'expo-sqlite';
import type { Sql } from '@/storage/Sql';

export const DATABASE_NAME = 'trenches.db';

export function sqlOn(database: SQLiteDatabase): Sql {
  return {
    exec: (script) => database.execAsync(script),
    run: async (statement, parameters) => void (await database.runAsync(statement, parameters)),
    all: (query, parameters) => database.getAllAsync(query, parameters),
  };
}
