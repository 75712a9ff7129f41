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
  const owner = table === 'trenches' ? 'id' : 'trenchId';
  const rest = trenchId === undefined ? `(${owner}, id) > (?, ?)` : `${owner} = ? AND id > ?`;
  let last = { owner: trenchId ?? '', id: '' };
  for (;;) {
    const rows = await sql.all<typeof last & { body: string }>(
      `SELECT ${owner} AS owner, id, body FROM ${table} WHERE ${rest}
        ORDER BY ${owner}, id LIMIT ${PAGE_ROWS}`,
      [last.owner, last.id],
    );
    if (rows.length === 0) return;
    await each(rows.map((row) => row.body));
    last = rows.at(-1)!;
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
