import { tables, type TrenchRecords } from '@/trench/records';
import type { Sql } from './Sql';

const selectTables = tables
  .map(
    (table) => `(SELECT '[' || coalesce(group_concat(body), '') || ']'
      FROM (SELECT body FROM ${table} WHERE trenchId = trenches.id ORDER BY id)) AS ${table}`,
  )
  .join();

/** Each table comes in the order of its ids, which is the order the records were made in. */
export async function selectTrench(sql: Sql, trenchId: string): Promise<TrenchRecords | undefined> {
  const [row] = await sql.all<Record<keyof TrenchRecords, string>>(
    `SELECT body AS trench, ${selectTables} FROM trenches WHERE id = ?`,
    [trenchId],
  );
  if (!row) return undefined;
  const parsed = Object.entries(row).map(([key, json]) => [key, JSON.parse(json)]);
  return Object.fromEntries(parsed) as TrenchRecords;
}

export function deleteTrenchRows(sql: Sql, trenchId: string): Promise<void> {
  return sql.run('DELETE FROM trenches WHERE id = ?', [trenchId]);
}

export async function selectFilePaths(sql: Sql): Promise<string[]> {
  const rows = await sql.all<{ path: string }>(
    `SELECT body ->> 'filePath' AS path FROM photos
      UNION ALL SELECT body ->> 'filePath' FROM attachments`,
    [],
  );
  return rows.map((row) => row.path);
}
