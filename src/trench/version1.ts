import sortBy from 'lodash/sortBy';
import { dayOf } from '@/i18n/format';
import type { TrenchRecords } from './records';
import type { Point } from './schema';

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
