import chunk from 'lodash/chunk';
import { layoutOf } from '@/trench/layout';
import { emptyTables, tables, type Tables, type TrenchRecords } from '@/trench/records';
import type { Sql } from './Sql';
import { foldForSearch } from './trenchList';

/** Keeps each statement's parameters far below SQLite's limit of 32,766. */
const ROWS_PER_STATEMENT = 500;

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

async function writeSummary(sql: Sql, records: TrenchRecords): Promise<void> {
  const { trench } = records;
  const [first] = layoutOf(records).points;
  await sql.run(
    `INSERT INTO trenches VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7) ON CONFLICT DO UPDATE
      SET (updatedMs, searchText, pointCount, lat, lon, body) = (?2, ?3, ?4, ?5, ?6, ?7)`,
    [
      trench.id,
      Date.parse(trench.updatedAt),
      foldForSearch([trench.name, trench.address, trench.jobRef, trench.propertyNo].join(' ')),
      records.points.length,
      first?.lat ?? null,
      first?.lon ?? null,
      JSON.stringify(trench),
    ],
  );
}

type Rows = readonly { id: string }[];

/** Records are never changed in place, so an unchanged one is the same object. */
function difference(before: Rows, after: Rows): { put: Rows; removed: Rows } {
  let same = 0;
  while (same < before.length && before[same] === after[same]) same++;
  const [old, current] = [before.slice(same), after.slice(same)];
  const [oldRows, currentIds] = [new Set(old), new Set(current.map((row) => row.id))];
  return {
    put: current.filter((row) => !oldRows.has(row)),
    removed: old.filter((row) => !currentIds.has(row.id)),
  };
}

/** Writes what differs from `before`. Call it inside a transaction. */
export async function writeTrench(
  sql: Sql,
  after: TrenchRecords,
  before: Tables = emptyTables,
): Promise<void> {
  const trenchId = after.trench.id;
  await writeSummary(sql, after);
  for (const table of tables) {
    if (before[table] === after[table]) continue;
    const { put, removed } = difference(before[table], after[table]);
    for (const rows of chunk(removed, ROWS_PER_STATEMENT)) {
      await sql.run(`DELETE FROM ${table} WHERE trenchId = ? AND id IN (${rows.map(() => '?')})`, [
        trenchId,
        ...rows.map((row) => row.id),
      ]);
    }
    for (const rows of chunk(put, ROWS_PER_STATEMENT)) {
      await sql.run(
        `INSERT OR REPLACE INTO ${table} VALUES ${rows.map(() => '(?, ?, ?)')}`,
        rows.flatMap((row) => [trenchId, row.id, JSON.stringify(row)]),
      );
    }
  }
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
