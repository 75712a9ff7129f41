import { mapAnchors } from '../Kind';
import { kindOf, mapTables, type AnyRow, type Table, type TrenchRecords } from '../records';

/** The record under another id, with every reference that its kind declares changed alike. */
export function rekeyedRow(table: Table, row: AnyRow, idFor: (id: string) => string): AnyRow {
  const copy: AnyRow = { ...row, id: idFor(row.id), trenchId: idFor(row.trenchId) };
  for (const [field, { to }] of Object.entries(kindOf(table).references)) {
    const value = row[field];
    if (value === undefined) continue;
    copy[field] =
      to === 'anchors'
        ? mapAnchors(value, (anchor) =>
            'pointId' in anchor
              ? { ...anchor, pointId: idFor(anchor.pointId) }
              : { ...anchor, areaId: idFor(anchor.areaId) },
          )
        : idFor(value as string);
  }
  return copy;
}

/** `theirs` as a state of the trench `ours`: with its id, and its main line's. */
export function asStateOf(ours: TrenchRecords, theirs: TrenchRecords): TrenchRecords {
  const mainOf = ({ lines }: TrenchRecords): string => lines.find((l) => l.kind === 'main')!.id;
  const ids = new Map([
    [theirs.trench.id, ours.trench.id],
    [mainOf(theirs), mainOf(ours)],
  ]);
  if ([...ids].every(([from, to]) => from === to)) return theirs;
  const idFor = (id: string): string => ids.get(id) ?? id;
  return {
    ...mapTables((table) => theirs[table].map((row) => rekeyedRow(table, row, idFor))),
    trench: { ...theirs.trench, id: ours.trench.id },
  };
}
