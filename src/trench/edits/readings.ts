import { refusal } from '@/i18n/Refusal';
import { readingTexts } from '@/i18n/texts';
import { figureOf } from '../fit/figures';
import { anchorId } from '../layout';
import { isSame } from '../readings';
import type { TrenchRecords } from '../records';
import type { Anchor, Reading } from '../schema';
import { existing, putRow, revise, type Input, type Stamp } from './rows';

export type ReadingInput = Input<'readings'>;

export interface ReadingChanges {
  /** One with an id corrects that reading, and one without is added. */
  put?: readonly ReadingInput[];
  /** Ids. */
  remove?: readonly string[];
}

/** The pairs that must be two places for it to mean anything. */
function endsOf(reading: Reading): [Anchor, Anchor][] {
  const { from, to } = reading;
  if (reading.kind === 'distance') return [[from, to]];
  if (reading.kind === 'turn')
    return [
      [from, reading.toward ?? reading.at],
      [reading.at, to],
    ];
  return [
    [from, reading.toward],
    [from, to],
    [reading.toward, to],
  ];
}

/** Only stores them. The fit follows every edit, in `settled`. */
export function withReadings(
  records: TrenchRecords,
  { put = [], remove = [] }: ReadingChanges,
  stamp: Stamp,
): TrenchRecords {
  const gone = new Set(remove);
  const byId = new Map(records.readings.map((reading) => [reading.id, reading]));
  for (const { id, ...input } of put) {
    // Parsed on its own, so that a form of a thousand lengths copies the table once.
    const [parsed] = putRow({ ...records, readings: [] }, 'readings', input, stamp).readings;
    if (endsOf(parsed!).some(([a, b]) => isSame(a, b))) {
      throw refusal(readingTexts, (t) => t.samePlace);
    }
    const unfitted = id !== undefined && existing(byId.get(id)).unfitted;
    byId.set(id ?? parsed!.id, { ...parsed!, id: id ?? parsed!.id, ...(unfitted && { unfitted }) });
  }
  return { ...records, readings: [...byId.values()].filter(({ id }) => !gone.has(id)) };
}

/** Lets the fit move version 1 figures: those of these points and areas, or all. */
export function withFitAgreed(
  records: TrenchRecords,
  memberIds?: readonly string[],
): TrenchRecords {
  const figures = memberIds && new Set(memberIds.map((id) => figureOf(records, id)));
  const readings = revise(records.readings, (reading) => {
    const isMeant =
      reading.unfitted && (figures?.has(figureOf(records, anchorId(reading.to))) ?? true);
    return isMeant ? { ...reading, unfitted: undefined } : reading;
  });
  return { ...records, readings };
}
