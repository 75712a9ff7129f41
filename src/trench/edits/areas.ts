import { mapAnchors } from '../Kind';
import { kindOf, mapTables, type AnyRow, type TrenchRecords } from '../records';
import type { Anchor, Area, Corner } from '../schema';
import { shapeFault, shapeRefusal } from '../shape';
import { withLoss } from './deletion';
import { withPlaceMoved } from './moves';
import { existing, putRow, revise, rowById, type Input, type Stamp } from './rows';

/** One that was stored with a fault, as version 1 allowed, can be mended a corner at a time. */
function requireShape(area: Pick<Area, 'kind' | 'corners'>, old: Area | undefined): void {
  const isExcused = old && shapeFault(old) && shapeFault(area)?.cause !== 'tooFew';
  const refused = !isExcused && shapeRefusal(area);
  if (refused) throw refused;
}

/** An area that is already there keeps its corners, which a fit may have moved since it was read. */
export function withArea(
  records: TrenchRecords,
  input: Input<'areas'>,
  stamp: Stamp,
): TrenchRecords {
  const old = input.id ? rowById(records, 'areas', input.id) : undefined;
  const area = { ...input, corners: old?.corners ?? input.corners };
  requireShape(area, old);
  return putRow(records, 'areas', area, stamp);
}

/** A corner is added at the start of an open line as after corner -1. */
export type CornerEdit = { areaId: string; corner: number } & (
  { kind: 'move' | 'addAfter'; to: Corner } | { kind: 'remove' }
);

/** Later corners get new letters, and whatever names them keeps to its corner. */
function withCornersSpliced(records: TrenchRecords, edit: CornerEdit): TrenchRecords {
  const { areaId, corner } = edit;
  const corners = [...rowById(records, 'areas', areaId).corners];
  if (edit.kind === 'remove') corners.splice(corner, 1);
  else corners.splice(corner + 1, 0, edit.to);
  const isLost = (id: string, index: number): boolean =>
    edit.kind === 'remove' && id === areaId && index === corner;
  const left = withLoss(records, () => false, isLost);
  const renumbered = (anchor: Anchor): Anchor =>
    'areaId' in anchor && anchor.areaId === areaId && anchor.corner > corner
      ? { areaId, corner: anchor.corner + (edit.kind === 'remove' ? -1 : 1) }
      : anchor;
  const tables = mapTables((table) =>
    Object.entries(kindOf(table).references)
      .filter(([, { to }]) => to === 'anchors')
      .reduce(
        (rows, [field]) =>
          revise(rows, (row) => {
            const value = mapAnchors(row[field], renumbered);
            return value === row[field] ? row : { ...row, [field]: value };
          }),
        left[table] as readonly AnyRow[],
      ),
  );
  const areas = tables.areas.map((area) => (area.id === areaId ? { ...area, corners } : area));
  return { ...left, ...tables, areas };
}

export function withCornerEdited(records: TrenchRecords, edit: CornerEdit): TrenchRecords {
  const { areaId, corner } = edit;
  const old = rowById(records, 'areas', areaId);
  existing(old.corners[edit.kind === 'addAfter' ? Math.max(corner, 0) : corner]);
  const edited =
    edit.kind === 'move'
      ? withPlaceMoved(records, { areaId, corner }, edit.to)
      : withCornersSpliced(records, edit);
  requireShape(rowById(edited, 'areas', areaId), old);
  return edited;
}
