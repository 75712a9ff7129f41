import sortBy from 'lodash/sortBy';
import * as z from 'zod';
import { dayOf } from '@/i18n/format';
import type { TrenchRecords } from './records';
import { anchorSchema, tapeDistanceSchema, type Point } from './schema';

const measurementSchema = z.object({
  from: anchorSchema,
  distanceM: tapeDistanceSchema,
  /** The turn made before this distance; right is positive. */
  turnDeg: z.number().min(-180).max(180).optional(),
});

/** What version 1 had in place of readings. */
export const version1Fields = {
  points: { measurements: z.array(measurementSchema).optional() },
  /** A taped rectangle: the wall from corner A to B, and the depth from B to C. */
  areas: { taped: z.object({ wallM: tapeDistanceSchema, depthM: tapeDistanceSchema }).optional() },
};

/** Version 1 kept no order. The app numbered its points as they came, and others have only times. */
function inRecordingOrder(points: readonly Point[]): Point[] {
  const numberOf = ({ name }: Point): number => Number(/^P(\d+)$/.exec(name)?.[1]);
  const isNumbered = points.every((point) => numberOf(point) >= 0);
  return sortBy(points, isNumbered ? numberOf : (point) => Date.parse(point.createdAt));
}

/** A trench from a version 1 database or backup, as it is kept today. No position changes. */
export function fromVersion1(records: TrenchRecords): TrenchRecords {
  const { trench } = records;
  return {
    ...records,
    trench: trench.closedAt ? { ...trench, filledOn: dayOf(trench.closedAt) } : trench,
    points: inRecordingOrder(records.points),
  };
}
