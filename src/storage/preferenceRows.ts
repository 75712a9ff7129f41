import attempt from 'lodash/attempt';
import type * as z from 'zod';
import type { Sql } from './Sql';

/** A value as an earlier run stored it, which may have been an older version of the app. */
export class Unchecked {
  private checked?: { value: unknown };

  constructor(readonly json: string) {}

  /** Nothing when it does not fit. The same object each time. */
  read<Value>(schema: z.ZodType<Value>): Value | undefined {
    this.checked ??= { value: schema.safeParse(attempt(JSON.parse, this.json)).data };
    return this.checked.value as Value | undefined;
  }
}

/** Each preference's JSON, by its key. */
export async function selectPreferenceBodies(sql: Sql): Promise<Record<string, string>> {
  const rows = await sql.all<{ key: string; body: string }>(
    'SELECT key, body FROM preferences',
    [],
  );
  return Object.fromEntries(rows.map(({ key, body }) => [key, String(body)]));
}

export function writePreferenceBody(sql: Sql, key: string, body: string): Promise<void> {
  return sql.run('INSERT OR REPLACE INTO preferences VALUES (?, ?)', [key, body]);
}

export function writePreference(sql: Sql, key: string, value: unknown): Promise<void> {
  return value === undefined
    ? sql.run('DELETE FROM preferences WHERE key = ?', [key])
    : writePreferenceBody(sql, key, JSON.stringify(value));
}
