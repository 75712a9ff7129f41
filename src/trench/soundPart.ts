import uniqBy from 'lodash/uniqBy';
import { mended } from './edits/deletion';
import { revise } from './edits/rows';
import { nearest } from './geometry';
import { invalidField } from './integrity';
import type { Loss } from './Kind';
import { layoutOf } from './layout';
import { withFreeNames } from './merge/freeNames';
import { kindOf, mapTables, tables, type AnyRow, type Table, type TrenchRecords } from './records';
import type { Line, Point } from './schema';

/** A branch looks for its new parent among this many points, so that thousands stay quick. */
const MOST_SEARCHED = 500;

/** Points are worth more than the rows that say how they hang together, so those are made anew. */
function withLinesJoined(records: TrenchRecords): TrenchRecords {
  const trenchId = records.trench.id;
  const byId = new Map(records.lines.map((line) => [line.id, line]));
  const lost = new Set(records.points.map(({ lineId }) => lineId).filter((id) => !byId.has(id)));
  const given = records.lines.find(({ kind }) => kind === 'main');
  const main: Line = {
    ...(given ?? { id: [...lost][0] ?? `main-${trenchId}`.slice(0, 64), trenchId, label: 'Main' }),
    ...{ kind: 'main', parentPointId: undefined },
  };
  for (const id of lost) byId.set(id, { id, trenchId, kind: 'branch', label: '' });
  byId.set(main.id, given && !given.parentPointId ? given : main);

  const laid = layoutOf({ lines: [...byId.values()], points: records.points }).lines;
  const pointsOf = new Map(laid.map(({ line, points }) => [line.id, points]));
  const branchesAt = new Map<string | undefined, string[]>();
  for (const { id, kind, parentPointId } of byId.values()) {
    if (kind === 'main') continue;
    if (branchesAt.has(parentPointId)) branchesAt.get(parentPointId)!.push(id);
    else branchesAt.set(parentPointId, [id]);
  }
  const [joined, reached] = [new Set<string>(), [] as Point[]];
  function reach(lineId: string): void {
    const next = new Set([lineId]);
    for (const id of next) {
      if (joined.size === joined.add(id).size) continue;
      for (const point of pointsOf.get(id)!) {
        reached.push(point);
        branchesAt.get(point.id)?.forEach((branchId) => next.add(branchId));
      }
    }
  }
  reach(main.id);
  let { points } = records;
  // A line whose parent is gone comes before those that hang on it.
  const { pointById } = layoutOf(records);
  const hasParent = (line: Line): number => Number(pointById.has(line.parentPointId!));
  for (const line of [...byId.values()].sort((a, b) => hasParent(a) - hasParent(b))) {
    const [first] = pointsOf.get(line.id)!;
    if (joined.has(line.id) || !first) continue;
    const parent = nearest(reached.slice(0, MOST_SEARCHED), first)?.item;
    if (parent) byId.set(line.id, { ...line, kind: 'branch', parentPointId: parent.id });
    else {
      byId.delete(line.id);
      points = points.map((own) => (own.lineId === line.id ? { ...own, lineId: main.id } : own));
    }
    reach(line.id);
  }
  return { ...records, points, lines: [...byId.values()].filter(({ id }) => joined.has(id)) };
}

/** A trench with records missing or spoilt, less what cannot stand without them. */
export function soundPart(
  damaged: TrenchRecords,
  isValid = (table: Table, row: AnyRow): boolean => invalidField(table, row) === undefined,
): TrenchRecords {
  const { trench } = damaged;
  const valid = mapTables((table) => {
    const rows = (damaged[table] as readonly AnyRow[]).filter(
      (row) => row.trenchId === trench.id && isValid(table, row),
    );
    return uniqBy(rows, 'id').slice(0, kindOf(table).most);
  });
  const joined = withLinesJoined({ ...valid, trench });
  const before = { ...joined, points: withFreeNames(joined.points, trench.lastPointNo).points };
  const kept = new Map(tables.map((table) => [table, new Set(before[table].map(({ id }) => id))]));
  const cornerCounts = new Map(before.areas.map(({ id, corners }) => [id, corners.length]));
  const loss: Loss = {
    before,
    isGone: (table, id) => id !== undefined && !kept.get(table)!.has(id),
    holds: (anchor) =>
      'pointId' in anchor
        ? kept.get('points')!.has(anchor.pointId)
        : anchor.corner < (cornerCounts.get(anchor.areaId) ?? 0),
  };
  // A kind refers only to kinds before it, but for the lines, which are whole by now.
  const sound = mapTables((table) =>
    revise<AnyRow>(before[table], (row) => {
      const whole = table === 'lines' ? row : mended(table, row, loss);
      if (!whole) kept.get(table)!.delete(row.id);
      return whole;
    }),
  );
  return { ...sound, trench };
}

export const recordCount = (records: TrenchRecords): number =>
  tables.reduce((sum, table) => sum + (table === 'deletions' ? 0 : records[table].length), 0);
