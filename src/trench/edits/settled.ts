import { withFiguresFitted } from '../fit/fit';
import type { TrenchRecords } from '../records';
import { withEndsFollowingLines } from './installations';
import type { Stamp } from './rows';

/** What follows from any edit by itself. The write path applies it, so no edit can forget to. */
export function settled(after: TrenchRecords, before: TrenchRecords): TrenchRecords {
  return withFiguresFitted(withEndsFollowingLines(after), before);
}

export type PureEdit = (records: TrenchRecords, stamp: Stamp) => TrenchRecords;

let previewIds = 0;

/** The trench as an edit would leave it, to show or to ask about before it is saved. */
export function previewOf(records: TrenchRecords, edit: PureEdit): TrenchRecords {
  const stamp = { now: records.trench.updatedAt, newId: () => `preview-${++previewIds}` };
  return settled(edit(records, stamp), records);
}
