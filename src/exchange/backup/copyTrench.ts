import { tables, type TrenchRecords } from '@/trench/records';

const STEP_ROWS = 500;

/** Ids and references are the fields named `id` or `…Id`, at any depth. */
function withNewIds(value: unknown, ids: ReadonlyMap<string, string>): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map((item) => withNewIds(item, ids));
  const copy: Record<string, unknown> = { ...value };
  for (const key in copy) {
    const isId = key === 'id' || key.endsWith('Id');
    copy[key] = isId ? ids.get(copy[key] as string) : withNewIds(copy[key], ids);
  }
  return copy;
}

/** The same trench under new ids. They sort as the old ones did, for records are listed by id. */
export async function copyTrench(
  records: TrenchRecords,
  newId: () => string,
  pause: () => Promise<void>,
): Promise<TrenchRecords> {
  const oldIds = tables.flatMap((table) => records[table].map((row) => row.id));
  const ids = new Map<string, string>();
  for (const id of [records.trench.id, ...oldIds].sort()) {
    if (ids.size % STEP_ROWS === 0) await pause();
    ids.set(id, newId());
  }
  const copy: Record<string, unknown> = { trench: withNewIds(records.trench, ids) };
  for (const table of tables) {
    const rows: unknown[] = [];
    for (const row of records[table]) {
      if (rows.push(withNewIds(row, ids)) % STEP_ROWS === 0) await pause();
    }
    copy[table] = rows;
  }
  return copy as TrenchRecords;
}
