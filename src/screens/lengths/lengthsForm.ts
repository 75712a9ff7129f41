import * as z from 'zod';
import { formatNumber } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import type { ReadingChanges, ReadingInput } from '@/trench/edits/readings';
import { anchorsOfReading } from '@/trench/fit/figures';
import { anchorId, type LaidLine } from '@/trench/layout';
import { distanceBetween, turnBetween, type Distance, type Turn } from '@/trench/readings';
import type { Tables } from '@/trench/records';
import { tapeDistanceSchema, type Anchor, type Point, type Reading } from '@/trench/schema';
import { typedNumber } from '../shared/forms/typed';

/** A stretch, and the point at its end where the line goes on. A field is named by its points. */
export interface Leg {
  from: Point;
  to: Point;
  field: string;
  taped: Distance | undefined;
  onward?: { next: Point; field: string; turn: Turn | undefined };
}

const anchorOf = ({ id }: Point): Anchor => ({ pointId: id });

export function legsOf(records: Tables, { line, path }: LaidLine): Leg[] {
  return path.slice(1).map((to, i) => {
    const from = path[i]!;
    const next = path[i + 2] ?? (line.ring ? path[1] : undefined);
    const field = `${from.id} ${to.id}`;
    const turn = next && turnBetween(records, anchorOf(from), anchorOf(to), anchorOf(next));
    const taped = distanceBetween(records, anchorOf(from), anchorOf(to));
    return { from, to, field, taped, onward: next && { next, field: `${field} ${next.id}`, turn } };
  });
}

type Values = Record<string, string | boolean>;

export function savedValues(legs: readonly Leg[], language: Language): Values {
  const values: Values = {};
  for (const { field, taped, onward } of legs) {
    values[field] = taped ? formatNumber(taped.distanceM, language, 6) : '';
    if (onward) values[onward.field] = onward.turn?.turnDeg === 0;
  }
  return values;
}

const length = typedNumber(tapeDistanceSchema.optional(), 'm');

/** Gives only what differs from the readings. A field that was emptied deletes its reading. */
export function changesSchema(legs: readonly Leg[]): z.ZodType<Required<ReadingChanges>, unknown> {
  const shape: Record<string, z.ZodType<number | boolean | undefined>> = {};
  for (const { field, onward } of legs) {
    shape[field] = length;
    if (onward) shape[onward.field] = z.boolean();
  }
  return z.object(shape).transform((values) => {
    const [put, remove] = [[] as ReadingInput[], [] as string[]];
    for (const { field, taped, onward, ...ends } of legs) {
      const [from, to] = [anchorOf(ends.from), anchorOf(ends.to)];
      const distanceM = values[field] as number | undefined;
      if (distanceM === undefined) remove.push(...(taped ? [taped.id] : []));
      else if (distanceM !== taped?.distanceM)
        put.push({ kind: 'distance', from, to, ...taped, distanceM });

      if (!onward || values[onward.field] === (onward.turn?.turnDeg === 0)) continue;
      if (!values[onward.field]) remove.push(onward.turn!.id);
      else
        put.push({
          kind: 'turn',
          from,
          at: to,
          to: anchorOf(onward.next),
          ...onward.turn,
          turnDeg: 0,
        });
    }
    return { put, remove };
  });
}

/** Readings among the line's points that no field shows, as when a point was put between two. */
export function otherReadings(records: Tables, legs: readonly Leg[]): Reading[] {
  const shown = new Set<Reading | undefined>(
    legs.flatMap(({ taped, onward }) => [taped, onward?.turn]),
  );
  const ids = new Set(legs.flatMap(({ from, to }) => [from.id, to.id]));
  return records.readings.filter(
    (reading) =>
      !shown.has(reading) && anchorsOfReading(reading).every((end) => ids.has(anchorId(end))),
  );
}
