import maxBy from 'lodash/maxBy';
import { previewOf } from './edits/settled';
import { figureOf } from './fit/figures';
import { anchorId } from './layout';
import { CHECKED_MISFIT_M, misfitM } from './readings';
import { difference, type TrenchRecords } from './records';
import type { Reading } from './schema';

/** Each takes a fit of its own. */
const MOST_LEFT_OUT = 12;

interface Suspect {
  reading: Reading;
  /** The plan to hold it against. */
  plan: TrenchRecords;
}

/** The reading to ask about, if the edit leaves one far from the plan that was not so before. */
export function toCheck(before: TrenchRecords, after: TrenchRecords): Suspect | undefined {
  const typed = difference(before.readings, after.readings).put as Reading[];
  const figures = new Set(typed.map(({ to }) => figureOf(after, anchorId(to))!));
  const isOff = (plan: TrenchRecords, reading: Reading): boolean =>
    misfitM(plan, reading) > CHECKED_MISFIT_M;
  const watched = [...figures]
    .flatMap(({ readings }) => readings)
    .filter((reading) => typed.includes(reading) || !isOff(before, reading));
  const off = watched.filter((reading) => isOff(after, reading));
  if (off.length === 0) return undefined;

  // A slip often shows on another reading. It is the one without which all the others agree.
  const taped = typed.filter(({ kind }) => kind !== 'turn');
  const slips = (taped.length > MOST_LEFT_OUT ? [] : taped).flatMap((reading) => {
    const readings = after.readings.filter((other) => other !== reading);
    const plan = previewOf(after, (records) => ({ ...records, readings }));
    const isAlone = watched.every((other) => isOff(plan, other) === (other === reading));
    return isAlone ? { reading, plan } : [];
  });
  if (slips.length === 1) return slips[0];
  const own = off.filter((reading) => typed.includes(reading));
  const reading = maxBy(own.length > 0 ? own : off, (each) => misfitM(after, each))!;
  return { reading, plan: after };
}
