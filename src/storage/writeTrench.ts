import { layoutOf } from '@/trench/layout';
import { emptyTables, tables, type Table, type Tables, type TrenchRecords } from '@/trench/records';
import type { Sql } from './Sql';
import { foldForSearch } from './trenchList';

/** A phone's engine turns this many rows of each table into text in a few milliseconds. */
const ROWS_PER_SLICE = 500;

const summary = ['updatedMs', 'searchText', 'pointCount', 'lat', 'lon', 'body'];
const columns = ['id', ...summary, ...tables];
const newSummary = summary.map((column) => `NEW.${column}`);

const applyChanges = (table: Table): string => `
  DELETE FROM ${table} WHERE trenchId = NEW.id
    AND id IN (SELECT value FROM json_each(NEW.${table}) WHERE type = 'text');
  INSERT OR REPLACE INTO ${table}
    SELECT NEW.id, value ->> 'id', value FROM json_each(NEW.${table}) WHERE type = 'object';`;

/**
 * Makes a whole edit one statement: all or nothing by itself, and one trip to SQLite's thread. The
 * view lasts as long as the connection, and is no part of the stored format.
 */
export function prepareWrites(sql: Sql): Promise<void> {
  return sql.exec(`
    CREATE TEMP VIEW edits (${columns}) AS VALUES (${columns.map(() => 'NULL')});
    CREATE TEMP TRIGGER applyEdit INSTEAD OF INSERT ON edits BEGIN
      INSERT INTO trenches VALUES (NEW.id, ${newSummary})
        ON CONFLICT DO UPDATE SET (${summary}) = (${newSummary});
      ${tables.map(applyChanges).join('')}
    END`);
}

type Rows = readonly { id: string }[];
/** A row to store, or the id of one to delete. */
type Change = Rows[number] | string;

const insertEdit = `INSERT INTO edits VALUES (${columns.map(() => '?')})`;

function write(
  sql: Sql,
  records: TrenchRecords,
  changesIn: (table: Table) => readonly Change[],
): Promise<void> {
  const { trench } = records;
  const [first] = layoutOf(records).points;
  return sql.run(insertEdit, [
    trench.id,
    Date.parse(trench.updatedAt),
    foldForSearch([trench.name, trench.address, trench.jobRef, trench.propertyNo].join(' ')),
    records.points.length,
    first?.lat ?? null,
    first?.lon ?? null,
    JSON.stringify(trench),
    ...tables.map((table) => JSON.stringify(changesIn(table))),
  ]);
}

/** Records are never changed in place, so an unchanged one is the same object. */
function difference(before: Rows, after: Rows): Change[] {
  if (before === after) return [];
  let same = 0;
  while (same < before.length && before[same] === after[same]) same++;
  const [old, current] = [before.slice(same), after.slice(same)];
  const [oldRows, currentIds] = [new Set(old), new Set(current.map((row) => row.id))];
  return [
    ...current.filter((row) => !oldRows.has(row)),
    ...old.map((row) => row.id).filter((id) => !currentIds.has(id)),
  ];
}

/** Writes what differs from `before`, all of it or none. */
export function writeTrench(
  sql: Sql,
  after: TrenchRecords,
  before: Tables = emptyTables,
): Promise<void> {
  return write(sql, after, (table) => difference(before[table], after[table]));
}

/** Writes a new trench of any size, with pauses. Call it inside a transaction. */
export async function writeTrenchInSlices(
  sql: Sql,
  records: TrenchRecords,
  pause: () => Promise<void>,
): Promise<void> {
  const mostRows = Math.max(1, ...tables.map((table) => records[table].length));
  for (let at = 0; at < mostRows; at += ROWS_PER_SLICE) {
    await pause();
    await write(sql, records, (table) => records[table].slice(at, at + ROWS_PER_SLICE));
  }
}
