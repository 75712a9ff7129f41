import notIn from 'lodash/difference';
import sumBy from 'lodash/sumBy';
import { layoutOf } from '@/trench/layout';
import { ROWS_PER_PAUSE } from '@/trench/Progress';
import {
  difference,
  emptyTables,
  filePathsOf,
  tables,
  type AnyRow,
  type Table,
  type TrenchRecords,
} from '@/trench/records';
import { sketchOf } from '@/trench/sketch';
import { checksumOf, knownChecksums } from './damage';
import { markLoose, unmarkLoose } from './looseFiles';
import type { Sql } from './Sql';
import { foldForSearch } from './trenchList';

function rowChecksum(table: Table, row: AnyRow, body?: string): number {
  const checksum = knownChecksums.get(row) ?? checksumOf(table, body ?? JSON.stringify(row));
  knownChecksums.set(row, checksum);
  return checksum;
}

/**
 * A row's place is the order it was inserted in. So where a record is put back between others, as
 * by an undo, it and those after it are inserted again.
 */
function idsOutOfPlace(before: readonly AnyRow[], after: readonly AnyRow[]): string[] {
  if (before === after) return [];
  const gone = new Set(difference(before, after).goneIds);
  const kept = gone.size ? before.filter(({ id }) => !gone.has(id)) : before;
  const from = kept.findIndex((row, index) => row.id !== after[index]!.id);
  return from < 0 ? [] : after.slice(from).map(({ id }) => id);
}

const summary = [
  'updatedMs',
  'searchText',
  'pointCount',
  'lat',
  'lon',
  'sketch',
  'body',
  'checksum',
];
const upsertSummary = `INSERT INTO trenches (id, ${summary}, rowSum) VALUES (?, ${summary.map(() => '?')}, ?)
  ON CONFLICT DO UPDATE SET (${summary}) = (${summary.map((column) => `excluded.${column}`)}),
    rowSum = rowSum + excluded.rowSum, editNo = editNo + 1`;

function writeSummary(sql: Sql, records: TrenchRecords, rowSumChange: number): Promise<void> {
  const { trench } = records;
  const [first] = layoutOf(records).points;
  const body = JSON.stringify(trench);
  const words = [trench.name, trench.address, trench.jobRef, trench.propertyNo, trench.caseNo];
  return sql.run(upsertSummary, [
    trench.id,
    Date.parse(trench.updatedAt),
    foldForSearch(words.join(' ')),
    records.points.length,
    first?.lat ?? null,
    first?.lon ?? null,
    JSON.stringify(sketchOf(records)),
    body,
    checksumOf('trenches', body),
    rowSumChange,
  ]);
}

/** Writes what differs from `before`, and pauses between the slices of a large change. Call it inside a transaction. */
export async function writeTrench(
  sql: Sql,
  after: TrenchRecords,
  before = emptyTables,
  pause?: () => Promise<void>,
): Promise<void> {
  const trenchId = after.trench.id;
  const changes = tables.map((table) => ({ table, ...difference(before[table], after[table]) }));
  const gone = changes.flatMap(({ table, goneIds }) => goneIds.map((id) => [table, id]));
  if (gone.length > 0) {
    await sql.run(
      `DELETE FROM records WHERE trenchId = ?
        AND (kind, id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
      [trenchId, JSON.stringify(gone)],
    );
  }
  let rowSumChange = -sumBy(changes, ({ table, old }) =>
    sumBy(old, (row) => rowChecksum(table, row)),
  );
  const put = changes.flatMap(({ table, put: rows }) => rows.map((row) => ({ table, row })));
  for (let at = 0; at < put.length; at += ROWS_PER_PAUSE) {
    await pause?.();
    const slice = put.slice(at, at + ROWS_PER_PAUSE).map(({ table, row }) => {
      const body = JSON.stringify(row);
      return [table, row.id, rowChecksum(table, row, body), body] as const;
    });
    rowSumChange += sumBy(slice, (row) => row[2]);
    await sql.run(
      `INSERT INTO records SELECT NULL, ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3
        FROM json_each(?) WHERE true
        ON CONFLICT DO UPDATE SET checksum = excluded.checksum, body = excluded.body`,
      [trenchId, JSON.stringify(slice)],
    );
  }
  for (const table of tables) {
    const ids = idsOutOfPlace(before[table], after[table]);
    if (ids.length === 0) continue;
    await sql.run(
      `REPLACE INTO records SELECT NULL, trenchId, kind, value, checksum, body
        FROM json_each(?) CROSS JOIN records ON trenchId = ? AND kind = ? AND records.id = value
        ORDER BY key`,
      [JSON.stringify(ids), trenchId, table],
    );
  }
  await writeSummary(sql, after, rowSumChange);
  if (after.photos === before.photos && after.attachments === before.attachments) return;
  const [had, has] = [filePathsOf(before), filePathsOf(after)];
  await markLoose(sql, notIn(had, has));
  await unmarkLoose(sql, notIn(has, had));
}
