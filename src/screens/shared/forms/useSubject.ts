import { useState } from 'react';
import type { Point } from '@/trench/schema';
import type { TrenchScreenProps } from '../navigation/trenchRoute';

interface Subject<Row> {
  /** The record to edit, as it was when the form opened. Nothing for a new one. */
  record: Row | undefined;
  /** The point that the address names, or else the newest. */
  point: Point | undefined;
  /** The address names a record or a point that is not there. */
  gone: boolean;
}

/** What a form is about. The record is held, so deleting it does not blank the form as it leaves. */
export function useSubject<Row extends { id: string }>(
  { records, params }: TrenchScreenProps,
  rows: readonly Row[],
): Subject<Row> {
  const found = rows.find(({ id }) => id === params.record);
  const [held] = useState(found);
  const record = found ?? (held?.id === params.record ? held : undefined);
  const { points } = records;
  const point = params.point ? points.find(({ id }) => id === params.point) : points.at(-1);
  return { record, point, gone: params.record ? !record : !!params.point && !point };
}
