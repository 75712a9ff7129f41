import { refusal, type Refusal } from '@/i18n/Refusal';
import { refusalTexts } from '@/i18n/texts';
import { anchorsIn } from './Kind';
import { layoutOf } from './layout';
import {
  difference,
  emptyTables,
  kindOf,
  tables,
  type AnyRow,
  type Table,
  type Tables,
  type TrenchRecords,
} from './records';
import { trenchSchema, type Anchor, type Line } from './schema';

export interface Fault {
  table: Table | 'trenches';
  id: string;
  field: string;
  cause: 'invalid' | 'dangling' | 'repeated' | 'tooMany';
}

const indexes = new WeakMap<readonly AnyRow[], ReadonlyMap<string, AnyRow>>();

function byId(records: Tables, table: Table): ReadonlyMap<string, AnyRow> {
  if (table === 'points') return layoutOf(records).pointById;
  const rows: readonly AnyRow[] = records[table];
  if (!indexes.has(rows)) indexes.set(rows, new Map(rows.map((row) => [row.id, row])));
  return indexes.get(rows)!;
}

/** Gives the first of a row's references that leads to nothing. */
function danglingIn(records: Tables, table: Table): (row: AnyRow) => string | undefined {
  const holds = (anchor: Anchor): boolean =>
    'pointId' in anchor
      ? byId(records, 'points').has(anchor.pointId)
      : anchor.corner < ((byId(records, 'areas').get(anchor.areaId)?.corners as [])?.length ?? 0);
  const references = Object.entries(kindOf(table).references).map(([field, { to }]) => ({
    field,
    targets: to === 'anchors' ? undefined : byId(records, to),
  }));
  return (row) =>
    references.find(({ field, targets }) => {
      const value = row[field];
      if (value === undefined) return false;
      return targets ? !targets.has(`${value}`) : !anchorsIn(value).every(holds);
    })?.field;
}

function firstRepeated<R>(rows: readonly R[], key: (row: R) => string): R | undefined {
  const seen = new Set<string>();
  return rows.find((row) => seen.size === seen.add(key(row)).size);
}

/** There is one main line, and every branch leads back to it. */
function lineFault(records: Tables): Fault | undefined {
  const [, second] = records.lines.filter((line) => line.kind === 'main');
  if (second) return { table: 'lines', id: second.id, field: 'kind', cause: 'repeated' };
  const [lineById, { pointById }] = [byId(records, 'lines'), layoutOf(records)];
  const joined = new Set<Line | undefined>(
    records.lines.filter((line) => line.kind === 'main' && !line.parentPointId),
  );
  const loose = records.lines.find((start) => {
    const way = new Set<Line>();
    let line: Line | undefined = start;
    while (line?.kind === 'branch' && !joined.has(line) && !way.has(line)) {
      way.add(line);
      line = lineById.get(pointById.get(line.parentPointId ?? '')?.lineId ?? '') as Line;
    }
    if (!joined.has(line)) return true;
    way.forEach((each) => joined.add(each));
  });
  return loose && { table: 'lines', id: loose.id, field: 'parentPointId', cause: 'dangling' };
}

/** The field of a record that its kind does not allow, if it has one. */
export function invalidField(table: Table, row: AnyRow): string | undefined {
  const kind = kindOf(table);
  return kind.schema.safeParse(row).error?.issues[0]!.path.join('.') ?? kind.invalidField?.(row);
}

/** The first broken reference, repeated identity or passed limit in what differs from `before`. */
export function findFault(records: TrenchRecords, before: Tables = emptyTables): Fault | undefined {
  const changes = tables.map((table) => ({ table, ...difference(before[table], records[table]) }));
  // Then a record that is itself unchanged may have lost what it refers to.
  const anyGone = records.areas !== before.areas || changes.some(({ goneIds }) => goneIds.length);
  for (const { table, put } of changes) {
    const rows: readonly AnyRow[] = records[table];
    if (rows.length > (kindOf(table).most ?? Infinity)) {
      return { table, id: rows.at(-1)!.id, field: 'id', cause: 'tooMany' };
    }
    if (put.length > 0 && byId(records, table).size < rows.length) {
      return { table, id: firstRepeated(rows, ({ id }) => id)!.id, field: 'id', cause: 'repeated' };
    }
    const suspects = anyGone ? rows : put;
    if (suspects.length === 0) continue;
    const danglingField = danglingIn(records, table);
    for (const row of suspects) {
      const field = row.trenchId === records.trench.id ? danglingField(row) : 'trenchId';
      if (field) return { table, id: row.id, field, cause: 'dangling' };
    }
  }
  const newNames = new Set(difference(before.points, records.points).put.map(({ name }) => name));
  const namesakes = newNames.size ? records.points.filter(({ name }) => newNames.has(name)) : [];
  const twin = firstRepeated(namesakes, ({ name }) => name);
  if (twin) return { table: 'points', id: twin.id, field: 'name', cause: 'repeated' };
  return lineFault(records);
}

/** As `findFault`, and holds each changed record to its schema too. What passes can be imported. */
export function checkChanges(
  records: TrenchRecords,
  before: Tables = emptyTables,
): Fault | undefined {
  const { trench } = records;
  const wrong = trenchSchema.safeParse(trench).error?.issues[0]!.path.join('.');
  if (wrong) return { table: 'trenches', id: trench.id, field: wrong, cause: 'invalid' };
  for (const table of tables) {
    for (const row of difference(before[table], records[table]).put) {
      const field = invalidField(table, row);
      if (field !== undefined) return { table, id: row.id, field, cause: 'invalid' };
    }
  }
  return findFault(records, before);
}

export function faultRefusal({ table, field, cause }: Fault): Refusal {
  // A form can outlive the point or the pipe that it is about.
  return refusal(refusalTexts, (t) =>
    cause === 'dangling' ? t.recordGone : t.cannotStore(`${table}.${field}`),
  );
}

/** Refuses whatever a backup could not hold and give back. */
export function requireSound(records: TrenchRecords, before?: Tables): void {
  const fault = checkChanges(records, before);
  if (fault) throw faultRefusal(fault);
}
