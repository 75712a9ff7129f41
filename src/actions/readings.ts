import { say } from '@/i18n/language';
import { readingTexts, stepTexts } from '@/i18n/texts';
import type { Slot } from '@/trench/edits/points';
import { withFitAgreed, withReadings, type ReadingChanges } from '@/trench/edits/readings';
import { withFlipped } from '@/trench/fit/fit';
import { withHouse, type House } from '@/trench/house';
import { anchorName } from '@/trench/names';
import type { TrenchRecords } from '@/trench/records';
import type { Anchor, Area, Point } from '@/trench/schema';
import { withTapedPoint, type Taping } from '@/trench/taped';
import type { Core } from './Core';
import { editTrench } from './writePath';

/** Adds, corrects and deletes readings as one step. Deleting alone needs no subscription. */
export function saveReadings(
  core: Core,
  trenchId: string,
  changes: ReadingChanges,
): Promise<TrenchRecords> {
  const { put = [] } = changes;
  const verb = put.length === 0 ? 'delete' : put.some(({ id }) => id) ? 'edit' : 'add';
  return editTrench(core, trenchId, {
    isDeletion: put.length === 0,
    apply: (records, stamp) => withReadings(records, changes, stamp),
    name: () => say(stepTexts, (t) => t[verb](t.noun.readings)),
  });
}

export async function addTapedPoint(
  core: Core,
  trenchId: string,
  slot: Slot,
  taping: Taping,
): Promise<Point> {
  const { points } = await editTrench(core, trenchId, {
    apply: (records, stamp) => withTapedPoint(records, slot, taping, stamp),
    name: (after) => say(stepTexts, (t) => t.add(after.points.at(-1)!.name)),
  });
  return points.at(-1)!;
}

export async function addHouse(core: Core, trenchId: string, house: House): Promise<Area> {
  const { areas } = await editTrench(core, trenchId, {
    apply: (records, stamp) => withHouse(records, house, stamp),
    name: () => say(stepTexts, (t) => t.add(house.label || t.noun.areas)),
  });
  return areas.at(-1)!;
}

/** Takes the other of two places that fit. */
export function flip(core: Core, trenchId: string, anchor: Anchor): Promise<TrenchRecords> {
  return editTrench(core, trenchId, {
    apply: (records) => withFlipped(records, anchor),
    name: (after) =>
      say(readingTexts, (t, language) => t.flip(anchorName(after, anchor, language))),
  });
}

/** Fits version 1 figures that were at odds with their readings: those of these members, or all. */
export function agreeToFit(
  core: Core,
  trenchId: string,
  memberIds?: readonly string[],
): Promise<TrenchRecords> {
  return editTrench(core, trenchId, {
    apply: (records) => withFitAgreed(records, memberIds),
    name: () => say(readingTexts, (t) => t.fitStep),
  });
}
