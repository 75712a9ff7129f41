import { mainLineEnd, slotAfter, type Placement, type Slot } from '@/trench/edits/points';
import { laidLine, layoutOf, type LaidLine } from '@/trench/layout';
import type { TrenchRecords } from '@/trench/records';
import type { Point } from '@/trench/schema';
import type { Taping } from '@/trench/taped';
import type { Core } from './Core';
import { editorPreference, updateEditor } from './editorState';
import { addPoint } from './points';
import { readPreference } from './preferences';
import { addTapedPoint } from './readings';
import { readTrench } from './readTrench';

/** Longer than Undo reaches. */
const SLOTS_KEPT = 40;

/** The line that a slot lies on, or that its branch will leave from. */
export function lineOfSlot(records: TrenchRecords, slot: Slot): LaidLine | undefined {
  const lineId =
    'lineId' in slot ? slot.lineId : layoutOf(records).pointById.get(slot.pointId)?.lineId;
  return laidLine(records, lineId ?? '');
}

/**
 * The latest slot whose point or line still exists, else the end of the main line. A place between
 * two points is for one point only, so one that version 1 left behind is passed over.
 */
export function activeSlot(records: TrenchRecords, slots: readonly Slot[]): Slot {
  const usable = (slot: Slot): boolean => slot.at !== 'after' && !!lineOfSlot(records, slot);
  return slots.findLast(usable) ?? mainLineEnd(records);
}

export type Placing = Placement | Taping;

export function addPointAt(
  core: Core,
  trenchId: string,
  slot: Slot,
  placing: Placing,
): Promise<Point> {
  return 'method' in placing
    ? addTapedPoint(core, trenchId, slot, placing)
    : addPoint(core, trenchId, slot, placing);
}

/** Adds a point to the line that gets the next one. After a branch's first point, that is the branch. */
export async function addNextPoint(core: Core, trenchId: string, placing: Placing): Promise<Point> {
  const records =
    core.state.getState().trenches.get(trenchId)?.records ?? (await readTrench(core, trenchId))!;
  const { slots } = readPreference(core, editorPreference(trenchId));
  const slot = activeSlot(records, slots);
  const point = await addPointAt(core, trenchId, slot, placing);
  if (slot.at === 'branch') {
    updateEditor(core, trenchId, { slots: [...slots, slotAfter(slot, point)].slice(-SLOTS_KEPT) });
  }
  return point;
}
