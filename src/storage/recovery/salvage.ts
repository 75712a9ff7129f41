import { invalidField } from '@/trench/integrity';
import { mapTables, tables, type AnyRow, type Table, type Tables } from '@/trench/records';
import { trenchSchema, type Trench } from '@/trench/schema';
import { parseChecked, parseStored, unlessDamaged } from '../damage';
import type { Sql } from '../Sql';
import { selectVersion1Bodies, version1Tables } from '../version1Rows';

/** What could still be read of one trench. */
export interface Salvaged {
  trench?: Trench;
  editNo?: number;
  rows: Tables;
  /** How many of its rows were there, and were not as they were written. */
  unreadable: number;
  /** Every row is accounted for. */
  isWhole: boolean;
  isVersion1?: boolean;
}

const LAST_ROWID = 2 ** 40;
/** After this many failed reads the search is half as fine, so a table that is all gone ends it soon. */
const FAILURES_PER_STEP = 100;

/** Reads round the damaged pages of a table, by halving each range of rows that fails. */
async function readableRows<Row>(sql: Sql, table: string): Promise<Row[]> {
  let failures = 0;
  async function between(from: number, to: number): Promise<Row[]> {
    const query = `SELECT * FROM ${table} WHERE rowid >= ? AND rowid < ? ORDER BY rowid`;
    const rows = await unlessDamaged(() => sql.all<Row>(query, [from, to]));
    if (rows || to - from <= 2 ** Math.floor(++failures / FAILURES_PER_STEP)) return rows ?? [];
    const middle = (from + to) / 2;
    return (await between(from, middle)).concat(await between(middle, to));
  }
  const isThere = await unlessDamaged(() => sql.all(`SELECT * FROM ${table} LIMIT 0`, []));
  return isThere ? between(0, LAST_ROWID) : [];
}

const blank = (): Salvaged => ({ rows: mapTables(() => []), unreadable: 0, isWhole: false });

interface Stored {
  id: string;
  body: string;
  checksum: number;
}

async function salvageVersion1(sql: Sql, summaries: Stored[]): Promise<Map<string, Salvaged>> {
  const found = new Map<string, Salvaged>();
  for (const { id, body } of summaries) {
    const trench = trenchSchema.safeParse(await unlessDamaged(() => parseStored(body))).data;
    const salvaged = { ...blank(), trench, isWhole: !!trench, isVersion1: true };
    for (const table of version1Tables) {
      const bodies = await unlessDamaged(() => selectVersion1Bodies(sql, table, id));
      salvaged.isWhole &&= !!bodies;
      for (const text of bodies ?? []) {
        const row = await unlessDamaged(() => parseStored<AnyRow>(text));
        if (row && invalidField(table, row) === undefined)
          (salvaged.rows[table] as AnyRow[]).push(row);
        else salvaged.unreadable++;
      }
    }
    found.set(trench?.id ?? id, { ...salvaged, isWhole: salvaged.isWhole && !salvaged.unreadable });
  }
  return found;
}

/** All that a damaged database still holds as it was written, by trench. */
export async function salvage(sql: Sql): Promise<Map<string, Salvaged>> {
  type Summary = Stored & { rowSum: number; editNo: number };
  const summaries = await readableRows<Summary>(sql, 'trenches');
  const isVersion1 = await unlessDamaged(() => sql.all('SELECT 1 FROM backfillLayers LIMIT 0', []));
  if (isVersion1) return salvageVersion1(sql, summaries);

  const found = new Map<string, Salvaged>();
  const of = (id: string): Salvaged => found.get(id) ?? found.set(id, blank()).get(id)!;
  const sums = new Map<string, number>();
  const spoilt: string[] = [];
  for (const stored of await readableRows<Stored & { kind: Table; trenchId: string }>(
    sql,
    'records',
  )) {
    const { kind, body, checksum } = stored;
    const row = await unlessDamaged(() => parseChecked<AnyRow>(kind, body, checksum));
    if (row && tables.includes(kind)) {
      (of(row.trenchId).rows[kind] as AnyRow[]).push(row);
      sums.set(row.trenchId, (sums.get(row.trenchId) ?? 0) + checksum);
    } else spoilt.push(stored.trenchId);
  }
  for (const { id, body, checksum, rowSum, editNo } of summaries) {
    const trench = await unlessDamaged(() => parseChecked<Trench>('trenches', body, checksum));
    const isWhole = !!trench && rowSum === (sums.get(trench.id) ?? 0);
    if (trench || found.has(id)) Object.assign(of(trench?.id ?? id), { trench, editNo, isWhole });
  }
  for (const id of spoilt) if (found.has(id)) of(id).unreadable++;
  return found;
}
