import { findFault, invalidField } from './integrity';
import { layoutOf } from './layout';
import { kindOf, mapTables, tables, type AnyRow, type TrenchRecords } from './records';

/** Points are worth more than the row that says they form the main line. */
function withMainLine(records: TrenchRecords): TrenchRecords {
  const { trench, lines, points } = records;
  if (lines.some(({ kind }) => kind === 'main')) return records;
  const id =
    points.find(({ lineId }) => !lines.some((line) => line.id === lineId))?.lineId ?? 'main';
  return {
    ...records,
    lines: [{ id, trenchId: trench.id, kind: 'main', label: 'Main' }, ...lines],
  };
}

/** Where a point is gone for good nothing knows the way past it, so a pipe keeps to the line. */
function withEndsOnTheLine(records: TrenchRecords): TrenchRecords {
  const { pointById, lines } = layoutOf(records);
  const linearInstallations = records.linearInstallations.map((pipe) => {
    const path = lines.find(({ line }) => line.id === pipe.wholeLineId)?.path;
    const changes = pipe.changes.filter(({ pointId }) => pointById.has(pointId));
    return {
      ...pipe,
      changes,
      ...(path && { fromPointId: path[0]?.id, toPointId: path.at(-1)?.id }),
    };
  });
  return { ...records, linearInstallations };
}

/** A trench with records missing or spoilt, less what cannot stand without them. */
export function soundPart(damaged: TrenchRecords): TrenchRecords {
  const valid = mapTables((table) =>
    (damaged[table] as readonly AnyRow[]).filter((row) => invalidField(table, row) === undefined),
  );
  let records = withMainLine({ ...damaged, ...valid });
  for (let fault; (fault = findFault((records = withEndsOnTheLine(records))));) {
    const { table, id, field } = fault;
    if (table === 'trenches') break;
    const rows: readonly AnyRow[] = records[table];
    const row = rows.findLast((each) => each.id === id)!;
    const isOptional =
      kindOf(table).references[field]?.whenGone === 'clear' || field === 'underlay';
    const kept = rows.flatMap((each) =>
      each !== row ? each : isOptional ? { ...row, [field]: undefined } : [],
    );
    records = withMainLine({ ...records, [table]: kept });
  }
  return records;
}

export const recordCount = (records: TrenchRecords): number =>
  tables.reduce((sum, table) => sum + (table === 'deletions' ? 0 : records[table].length), 0);
