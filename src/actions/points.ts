import { say } from '@/i18n/language';
import { stepTexts } from '@/i18n/texts';
import { withFigureMoved, withPlaceMoved, type FigureMove } from '@/trench/edits/moves';
import { withPoint, withRing, withTies, type Placement, type Slot } from '@/trench/edits/points';

import { pointName } from '@/trench/names';
import type { TrenchRecords } from '@/trench/records';
import type { Point, Position, Tie } from '@/trench/schema';
import type { Core } from './Core';
import { editTrench } from './writePath';

export async function addPoint(
  core: Core,
  trenchId: string,
  slot: Slot,
  placement: Placement,
): Promise<Point> {
  const { points } = await editTrench(core, trenchId, {
    apply: (records, stamp) => withPoint(records, slot, placement, stamp),
    name: (after) => say(stepTexts, (t) => t.add(after.points.at(-1)!.name)),
  });
  return points.at(-1)!;
}

export function movePoint(
  core: Core,
  trenchId: string,
  pointId: string,
  to: Position,
): Promise<TrenchRecords> {
  return editTrench(core, trenchId, {
    apply: (records) => withPlaceMoved(records, { pointId }, to),
    name: (after) => say(stepTexts, (t) => t.move(pointName(after, pointId))),
  });
}

/** `memberId` is any point or area of the taped figure. */
export function moveFigure(
  core: Core,
  trenchId: string,
  memberId: string,
  move: FigureMove,
): Promise<TrenchRecords> {
  return editTrench(core, trenchId, {
    apply: (records) => withFigureMoved(records, memberId, move),
    name: () => say(stepTexts, (t) => t.move(t.noun.figure)),
  });
}

export function saveTies(
  core: Core,
  trenchId: string,
  pointId: string,
  ties: Tie[],
): Promise<TrenchRecords> {
  return editTrench(core, trenchId, {
    apply: (records, stamp) => withTies(records, pointId, ties, stamp),
    name: () => say(stepTexts, (t) => t.edit(t.noun.ties)),
  });
}

export function setRing(
  core: Core,
  trenchId: string,
  lineId: string,
  ring: boolean,
): Promise<TrenchRecords> {
  return editTrench(core, trenchId, {
    apply: (records, stamp) => withRing(records, lineId, ring, stamp),
    name: () => say(stepTexts, (t) => (ring ? t.closeRing : t.openRing)),
  });
}
