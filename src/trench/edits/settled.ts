import type { TrenchRecords } from '../records';
import { withEndsFollowingLines } from './installations';

/** What follows from any edit by itself. The write path applies it, so no edit can forget to. */
export function settled(after: TrenchRecords, _before: TrenchRecords): TrenchRecords {
  return withEndsFollowingLines(after);
}
