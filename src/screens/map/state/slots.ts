import { mainLineEnd, slotAfter, type Slot } from '@/trench/edits/points';
import { laidLine, layoutOf, type LaidLine } from '@/trench/layout';
import type { TrenchRecords } from '@/trench/records';
import type { Point } from '@/trench/schema';

/** Longer than Undo reaches. */
const SLOTS_KEPT = 40;

/** The line that a slot lies on, or that its branch will leave from. */
export function lineOfSlot(records: TrenchRecords, slot: Slot): LaidLine | undefined {
  const lineId =
    'lineId' in slot ? slot.lineId : layoutOf(records).pointById.get(slot.pointId)?.lineId;
  return laidLine(records, lineId ?? '');
}

/** The latest slot whose point or line still exists, else the end of the main line. */
export function activeSlot(records: TrenchRecords, slots: readonly Slot[]): Slot {
  return [...slots].reverse().find((slot) => lineOfSlot(records, slot)) ?? mainLineEnd(records);
}

export function slotsAfter(slots: Slot[], used: Slot, added: Point): Slot[] {
  const next = slotAfter(used, added);
  return next === used ? slots : [...slots, next].slice(-SLOTS_KEPT);
}

export function isMainEnd(records: TrenchRecords, slot: Slot): boolean {
  return slot.at === 'end' && lineOfSlot(records, slot)?.line.kind === 'main';
}

/** The slot that puts the next point straight after this one. */
export function slotFollowing(records: TrenchRecords, point: Point): Slot {
  const isLast = laidLine(records, point.lineId)?.points.at(-1) === point;
  return isLast ? { at: 'end', lineId: point.lineId } : { at: 'after', pointId: point.id };
}
