import type { Table } from '@/trench/records';
import type { Sql } from './Sql';

const PAGE_ROWS = 500;

/**
 * Gives `each` the records of a table a page at a time, as the JSON that they are stored as. Without
 * `trenchId` it goes through every trench.
 */
export async function selectBodies(
  sql: Sql,
  table: Table | 'trenches',
  trenchId: string | undefined,
  each: (bodies: string[]) => Promise<void>,
): Promise<void> {
  const from =
    table === 'trenches'
      ? 'id AS owner, body FROM trenches WHERE true'
      : `trenchId AS owner, body FROM records WHERE kind = '${table}'`;
  for (let last = 0; ;) {
    const rows = await sql.all<{ at: number; body: string }>(
      `SELECT rowid AS at, ${from} AND owner = coalesce(?, owner) AND at > ? ORDER BY at LIMIT ${PAGE_ROWS}`,
      [trenchId ?? null, last],
    );
    if (rows.length === 0) return;
    await each(rows.map((row) => row.body));
    last = rows.at(-1)!.at;
  }
}

/** When each stored trench was last edited, by its id. */
export async function selectEditTimes(sql: Sql): Promise<Map<string, number>> {
  const rows = await sql.all<{ id: string; updatedMs: number }>(
    'SELECT id, updatedMs FROM trenches',
    [],
  );
  return new Map(rows.map(({ id, updatedMs }) => [id, updatedMs]));
}

/** The example trench is nobody's work. */
export async function isEditedAfter(sql: Sql, timeMs: number): Promise<boolean> {
  const rows = await sql.all(
    `SELECT 1 FROM trenches WHERE updatedMs > ? AND body ->> 'example' IS NOT 1 LIMIT 1`,
    [timeMs],
  );
  return rows.length > 0;
}
