import type { Sql } from './Sql';

// A file is loose while the app has given it up, or has not yet made its record. Only such a file
// is ever swept away: one that merely has no row may have lost it to a damaged database.

export async function markLoose(sql: Sql, paths: readonly string[]): Promise<void> {
  if (paths.length === 0) return;
  await sql.run('INSERT OR IGNORE INTO looseFiles SELECT value FROM json_each(?)', [
    JSON.stringify(paths),
  ]);
}

export async function unmarkLoose(sql: Sql, paths: readonly string[]): Promise<void> {
  if (paths.length === 0) return;
  await sql.run('DELETE FROM looseFiles WHERE path IN (SELECT value FROM json_each(?))', [
    JSON.stringify(paths),
  ]);
}

export async function selectLoose(sql: Sql): Promise<string[]> {
  const rows = await sql.all<{ path: string }>('SELECT path FROM looseFiles', []);
  return rows.map(({ path }) => path);
}
