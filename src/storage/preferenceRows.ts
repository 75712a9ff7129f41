import type { Sql } from './Sql';

export async function selectPreferences(sql: Sql): Promise<Record<string, unknown>> {
  const rows = await sql.all<{ key: string; body: string }>('SELECT * FROM preferences', []);
  return Object.fromEntries(rows.map(({ key, body }) => [key, JSON.parse(body)]));
}

export function writePreference(sql: Sql, key: string, value: unknown): Promise<void> {
  return value === undefined
    ? sql.run('DELETE FROM preferences WHERE key = ?', [key])
    : sql.run('INSERT OR REPLACE INTO preferences VALUES (?, ?)', [key, JSON.stringify(value)]);
}
