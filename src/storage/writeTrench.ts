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
import type { Sql, SqlValue } from './Sql';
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
const newSummary = summary.map((column) => `NEW.${column}`);
const lists = ['gone', 'put', 'moved', 'loosened', 'held'];
const columns = ['id', ...summary, 'rowSumChange', ...lists];

const putRows = (trenchId: string, rows: string): string => `
  INSERT INTO records SELECT NULL, ${trenchId}, value ->> 0, value ->> 1, value ->> 2, value ->> 3
    FROM json_each(${rows}) WHERE true
    ON CONFLICT DO UPDATE SET checksum = excluded.checksum, body = excluded.body`;

/**
 * Makes an edit one statement: all or nothing by itself, and one trip to SQLite's thread instead of
 * four or more. The view lasts as long as the connection, and is no part of the stored format.
 */
export const editsView = `
  CREATE TEMP VIEW IF NOT EXISTS edits (${columns}) AS VALUES (${columns.map(() => 'NULL')});
  CREATE TEMP TRIGGER IF NOT EXISTS applyEdit INSTEAD OF INSERT ON edits BEGIN
    DELETE FROM records WHERE trenchId = NEW.id
      AND (kind, id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(NEW.gone));
    ${putRows('NEW.id', 'NEW.put')};
    REPLACE INTO records SELECT NULL, trenchId, kind, records.id, checksum, body
      FROM json_each(NEW.moved) CROSS JOIN records
      ON trenchId = NEW.id AND kind = value ->> 0 AND records.id = value ->> 1 ORDER BY key;
    INSERT INTO trenches (id, ${summary}, rowSum) VALUES (NEW.id, ${newSummary}, NEW.rowSumChange)
      ON CONFLICT DO UPDATE SET (${summary}) = (${newSummary}),
        rowSum = rowSum + NEW.rowSumChange, editNo = editNo + 1;
    INSERT OR IGNORE INTO looseFiles SELECT value FROM json_each(NEW.loosened);
    DELETE FROM looseFiles WHERE path IN (SELECT value FROM json_each(NEW.held));
  END;`;

function summaryOf(records: TrenchRecords): SqlValue[] {
  const { trench } = records;
  const [first] = layoutOf(records).points;
  const body = JSON.stringify(trench);
  const words = [trench.name, trench.address, trench.jobRef, trench.propertyNo, trench.caseNo];
  return [
    Date.parse(trench.updatedAt),
    foldForSearch(words.join(' ')),
    records.points.length,
    first?.lat ?? null,
    first?.lon ?? null,
    JSON.stringify(sketchOf(records)),
    body,
    checksumOf('trenches', body),
  ];
}

/**
 * Writes what differs from `before`, all of it or none. With `pause`, a large change goes in slices,
 * and the caller must hold a transaction.
 */
export async function writeTrench(
  sql: Sql,
  after: TrenchRecords,
  before = emptyTables,
  pause?: () => Promise<void>,
): Promise<void> {
  const trenchId = after.trench.id;
  const changes = tables.map((table) => ({ table, ...difference(before[table], after[table]) }));
  let rowSumChange = -sumBy(changes, ({ table, old }) =>
    sumBy(old, (row) => rowChecksum(table, row)),
  );
  function stored({ table, row }: { table: Table; row: AnyRow }): SqlValue[] {
    const body = JSON.stringify(row);
    const checksum = rowChecksum(table, row, body);
    rowSumChange += checksum;
    return [table, row.id, checksum, body];
  }

  const waiting = changes.flatMap(({ table, put }) => put.map((row) => ({ table, row })));
  await pause?.();
  while (pause && waiting.length > ROWS_PER_PAUSE) {
    const slice = waiting.splice(0, ROWS_PER_PAUSE).map(stored);
    await sql.run(putRows('?', '?'), [trenchId, JSON.stringify(slice)]);
    await pause();
  }

  const put = waiting.map(stored);
  const gone = changes.flatMap(({ table, goneIds }) => goneIds.map((id) => [table, id]));
  const moved = tables.flatMap((table) =>
    idsOutOfPlace(before[table], after[table]).map((id) => [table, id]),
  );
  const keepsFiles = after.photos === before.photos && after.attachments === before.attachments;
  const [had, has] = keepsFiles ? [[], []] : [filePathsOf(before), filePathsOf(after)];
  await sql.run(`INSERT INTO edits VALUES (${columns.map(() => '?')})`, [
    trenchId,
    ...summaryOf(after),
    rowSumChange,
    ...[gone, put, moved, notIn(had, has), notIn(has, had)].map((list) => JSON.stringify(list)),
  ]);
}
