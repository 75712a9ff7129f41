import chunk from 'lodash/chunk';
import { ROWS_PER_PAUSE } from '@/trench/Progress';
import { mapTables, type AnyRow, type Table, type TrenchRecords } from '@/trench/records';
import type { Trench } from '@/trench/schema';
import { Damaged, knownChecksums, parseChecked } from './damage';
import type { Sql } from './Sql';

const LINE_FEED = 10;

/** Every row is held to its checksum, and their sum shows that none is missing or out of date. */
export async function selectTrench(
  sql: Sql,
  trenchId: string,
  pause?: () => Promise<void>,
): Promise<TrenchRecords | undefined> {
  // One text crosses from SQLite's thread far faster than a row at a time. Going by `place`
  // spares SQLite from sorting the bodies.
  const [found] = await sql.all<{ body: string; checksum: number; rowSum: number; rows: string }>(
    `SELECT body, checksum, rowSum, (SELECT coalesce(group_concat(line, char(10)), '') FROM (
        SELECT kind || ' ' || checksum || ' ' || body AS line FROM records
        WHERE place IN (SELECT place FROM records WHERE trenchId = trenches.id) ORDER BY place)) AS rows
      FROM trenches WHERE id = ?`,
    [trenchId],
  );
  if (!found) {
    // The index may have lost a trench that the table still has.
    if ((await selectEditNos(sql)).has(trenchId)) throw new Damaged('An index has changed');
    return undefined;
  }
  const trench = parseChecked<Trench>('trenches', found.body, found.checksum);
  const rows = mapTables(() => []);
  let rowSum = 0;
  for (const lines of chunk(found.rows ? found.rows.split('\n') : [], ROWS_PER_PAUSE)) {
    await pause?.();
    // One call for many rows costs far less than one for each.
    const bytes = new TextEncoder().encode(`${lines.join('\n')}\n`);
    let at = 0;
    for (const line of lines) {
      const space = line.indexOf(' ');
      const start = line.indexOf('{');
      const end = bytes.indexOf(LINE_FEED, at);
      const table = line.slice(0, space) as Table;
      const checksum = Number(line.slice(space, start));
      const body = bytes.subarray(at + start, end);
      const row = parseChecked<AnyRow>(table, line.slice(start), checksum, body);
      (rows[table] as AnyRow[]).push(row);
      knownChecksums.set(row, checksum);
      rowSum += checksum;
      at = end + 1;
    }
  }
  if (rowSum !== found.rowSum || trench.id !== trenchId) throw new Damaged('A row is missing');
  return { ...rows, trench };
}

export interface TrenchState {
  /** Another whenever anything in the trench is, whatever the clock does. */
  fingerprint: string;
  /** The example trench, as it was made. It is nobody's work. */
  isExample: boolean;
}

/** Every stored trench by its id, the last edited last. */
export async function selectTrenchStates(sql: Sql): Promise<Map<string, TrenchState>> {
  const rows = await sql.all<{ id: string; fingerprint: string; isExample: number }>(
    `SELECT id, printf('%x', checksum + rowSum) AS fingerprint,
        iif(json_valid(body), body ->> 'example' AND body ->> 'createdAt' = body ->> 'updatedAt', 0)
          AS isExample
      FROM trenches ORDER BY updatedMs, id`,
    [],
  );
  return new Map(
    rows.map(({ id, fingerprint, isExample }) => [id, { fingerprint, isExample: !!isExample }]),
  );
}

/** Of every trench, or of the one named. */
export async function selectEditNos(
  sql: Sql,
  trenchId?: string,
): Promise<Map<string, { editNo: number; copiedNo: number | null }>> {
  const rows = await sql.all<{ id: string; editNo: number; copiedNo: number | null }>(
    `SELECT id, editNo, copiedNo FROM trenches ${trenchId ? 'WHERE id = ?' : 'NOT INDEXED'}`,
    trenchId ? [trenchId] : [],
  );
  return new Map(rows.map(({ id, ...numbers }) => [id, numbers]));
}

export function markCopied(sql: Sql, trenchId: string, editNo: number): Promise<void> {
  return sql.run('UPDATE trenches SET editNo = ?, copiedNo = ? WHERE id = ?', [
    editNo,
    editNo,
    trenchId,
  ]);
}

/** Call it inside a transaction. */
export async function deleteTrenchRows(sql: Sql, trenchId: string): Promise<void> {
  await sql.run('DELETE FROM records WHERE trenchId = ?', [trenchId]);
  await sql.run('DELETE FROM trenches WHERE id = ?', [trenchId]);
}

export async function selectFilePaths(sql: Sql): Promise<string[]> {
  const rows = await sql.all<{ kind: string; body: string; checksum: number }>(
    `SELECT kind, body, checksum FROM records WHERE kind IN ('photos', 'attachments')`,
    [],
  );
  return rows.map(
    (row) => parseChecked<{ filePath: string }>(row.kind, row.body, row.checksum).filePath,
  );
}
