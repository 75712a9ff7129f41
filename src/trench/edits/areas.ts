import isEqual from 'lodash/isEqual';
import { refusal } from '@/i18n/Refusal';
import { refusalTexts } from '@/i18n/texts/refusals';
import { bearingDeg } from '../geometry';
import type { TrenchRecords } from '../records';
import type { Position } from '../schema';
import { rectangleCorners } from '../tape';
import { sideOf } from '../taping';
import { withTapedFollowing } from './retape';
import { putRow, revise, rowById, type Input, type Stamp } from './rows';

/** New lengths redraw a taped house from its corner A, with all that was taped from it. */
export function withArea(
  records: TrenchRecords,
  input: Input<'areas'>,
  stamp: Stamp,
): TrenchRecords {
  const old = input.id ? rowById(records, 'areas', input.id) : undefined;
  if (!old || !input.taped || isEqual(input.taped, old.taped)) {
    return putRow(records, 'areas', input, stamp);
  }
  const [a, b, c] = old.corners as [Position, Position, Position];
  const place = { origin: a, headingDeg: bearingDeg(a, b), side: sideOf(c, a, b) };
  const corners = rectangleCorners({ ...place, ...input.taped });
  return withTapedFollowing(putRow(records, 'areas', { ...input, corners }, stamp), records, stamp);
}

export type CornerEdit = { areaId: string; corner: number } & (
  { kind: 'move' | 'addAfter'; to: Position } | { kind: 'remove' }
);

/** Later corners get new letters, and the measurements from them keep to their corners. */
export function withCornerEdited(records: TrenchRecords, edit: CornerEdit): TrenchRecords {
  const area = rowById(records, 'areas', edit.areaId);
  const corners = [...area.corners];
  if (edit.kind === 'remove') corners.splice(edit.corner, 1);
  else if (edit.kind === 'addAfter') corners.splice(edit.corner + 1, 0, edit.to);
  else corners[edit.corner] = edit.to;
  if (corners.length < 3) throw refusal(refusalTexts, (t) => t.areaNeedsThree);

  const shift = corners.length - area.corners.length;
  const points = revise(records.points, (point) => {
    const measurements = point.measurements?.flatMap((measurement) => {
      const { from } = measurement;
      if (!('areaId' in from) || from.areaId !== area.id) return measurement;
      if (from.corner === edit.corner && edit.kind === 'remove') return [];
      if (from.corner <= edit.corner) return measurement;
      return { ...measurement, from: { ...from, corner: from.corner + shift } };
    });
    if (isEqual(measurements, point.measurements)) return point;
    return { ...point, measurements: measurements?.length ? measurements : undefined };
  });
  // The taped lengths no longer describe it.
  const edited = { ...area, corners, taped: undefined };
  return {
    ...records,
    points,
    areas: records.areas.map((each) => (each === area ? edited : each)),
  };
}
