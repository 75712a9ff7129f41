import { refusal } from '@/i18n/Refusal';
import { refusalTexts } from '@/i18n/texts/refusals';
import { routeOf } from '../layout';
import type { TrenchRecords } from '../records';
import { putRow, revise, rowById, type Input, type Stamp } from './rows';

export function withLinearInstallation(
  records: TrenchRecords,
  input: Input<'linearInstallations'>,
  stamp: Stamp,
): TrenchRecords {
  if (input.wholeLineId) {
    rowById(records, 'lines', input.wholeLineId);
  } else {
    for (const end of [input.fromPointId, input.toPointId]) rowById(records, 'points', end ?? '');
    if (input.fromPointId === input.toPointId) throw refusal(refusalTexts, (t) => t.samePoint);
  }
  const route = routeOf(records, input);
  for (const change of input.changes) {
    const point = rowById(records, 'points', change.pointId);
    if (!route.includes(point)) throw refusal(refusalTexts, (t) => t.changeOffRoute(point.name));
  }
  return putRow(records, 'linearInstallations', input, stamp);
}

/** Moves the ends of whole-line installations to where their lines now begin and end. */
export function withEndsFollowingLines(records: TrenchRecords): TrenchRecords {
  const linearInstallations = revise(records.linearInstallations, (pipe) => {
    if (!pipe.wholeLineId) return pipe;
    const route = routeOf(records, pipe);
    const [fromPointId, toPointId] = [route[0]?.id, route.at(-1)?.id];
    const unmoved = fromPointId === pipe.fromPointId && toPointId === pipe.toPointId;
    return unmoved ? pipe : { ...pipe, fromPointId, toPointId };
  });
  return { ...records, linearInstallations };
}
