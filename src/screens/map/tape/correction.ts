import { formatNumber } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import type { Slot } from '@/trench/edits/points';
import { layoutOf } from '@/trench/layout';
import type { TrenchRecords } from '@/trench/records';
import type { Measurement, Point } from '@/trench/schema';
import { beforePoint, tapingOf } from '@/trench/taping';
import type { TapeTask } from '../state/tasks';
import { blankTape } from '../state/tasks';

/** The tape form, filled in as it was for this point. */
export function correctionOf(
  records: TrenchRecords,
  point: Point,
  language: Language,
): TapeTask | undefined {
  const taping = tapingOf(records, point);
  if (!taping) return undefined;
  const task = { ...blankTape(taping.method), pointId: point.id };
  if (taping.method === 'distances') {
    const typed = ({ from, distanceM }: Measurement): TapeTask['first'] => ({
      from,
      length: formatNumber(distanceM, language),
    });
    return { ...task, first: typed(taping.first), second: typed(taping.second), side: taping.side };
  }
  const length = formatNumber(taping.lengthM, language);
  const angle = formatNumber(Math.abs(taping.turnDeg), language, 1);
  if (angle === '0' || angle === '180') {
    return { ...task, length, turn: angle === '0' ? 'straight' : 'back' };
  }
  return { ...task, length, angle, turn: taping.turnDeg > 0 ? 'right' : 'left' };
}

/** What a tape form measures from. A correction sees the trench as it was before its point. */
export function tapeSetting(
  records: TrenchRecords,
  slot: Slot,
  { pointId = '' }: TapeTask,
): { records: TrenchRecords; slot: Slot } {
  const point = layoutOf(records).pointById.get(pointId);
  if (!point) return { records, slot };
  const taping = tapingOf(records, point);
  return {
    records: beforePoint(records, pointId),
    slot: taping?.method === 'turn' ? taping.slot : slot,
  };
}
