import { refusal, Refusal } from '@/i18n/Refusal';
import { refusalTexts } from '@/i18n/texts/refusals';
import { anchorPosition } from '../layout';
import type { TrenchRecords } from '../records';
import type { Point, Position } from '../schema';
import { placeByDistances, placeByTurn, tapeStart } from '../tape';
import { beforePoint, tapingOf, type Taping } from '../taping';
import type { Placement } from './points';
import { putRow, rowById, type Stamp } from './rows';

function placesHeld(records: TrenchRecords, taping: Taping): (Position | undefined)[] {
  return taping.method === 'turn'
    ? Object.values(tapeStart(records, taping.slot)!)
    : [taping.first, taping.second].map(({ from }) => anchorPosition(records, from));
}

function placeAgain(records: TrenchRecords, { name }: Point, taping: Taping): Position {
  try {
    return taping.method === 'turn'
      ? placeByTurn(records, taping.slot, taping.lengthM, taping.turnDeg)
      : placeByDistances(records, taping.first, taping.second, taping.side);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    throw refusal(
      refusalTexts,
      (t, language) => `${t.cannotFollow(name)} ${error.words[language]}`,
    );
  }
}

/** Moves each point taped from something that has moved, so that its readings still hold. */
export function withTapedFollowing(
  after: TrenchRecords,
  before: TrenchRecords,
  stamp: Stamp,
): TrenchRecords {
  return before.points.reduce((records, point, index) => {
    const taping = records.points[index] === point && tapingOf(before, point);
    if (!taping) return records;
    const earlier = beforePoint(records, point.id);
    const held = placesHeld(beforePoint(before, point.id), taping);
    if (placesHeld(earlier, taping).every((place, i) => place === held[i])) return records;
    const { lat, lon } = placeAgain(earlier, point, taping);
    return putRow(records, 'points', { ...point, lat, lon }, stamp);
  }, after);
}

/** Gives a taped point corrected readings. */
export function withPointRetaped(
  records: TrenchRecords,
  pointId: string,
  placement: Placement,
  stamp: Stamp,
): TrenchRecords {
  const point = { ...rowById(records, 'points', pointId), ...placement };
  return withTapedFollowing(putRow(records, 'points', point, stamp), records, stamp);
}
