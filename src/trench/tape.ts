import { formatNumber } from '@/i18n/format';
import { refusal } from '@/i18n/Refusal';
import { refusalTexts } from '@/i18n/texts/refusals';
import type { Placement, Slot } from './edits/points';
import { existing } from './edits/rows';
import { bearingDeg, destination, distanceM } from './geometry';
import { anchorPosition, laidLine, layoutOf } from './layout';
import type { Tables } from './records';
import type { Measurement, Point, Position } from './schema';

/** As seen from the first place, looking at the second. */
export type Side = 'left' | 'right';

const clockwise = (side: Side): number => (side === 'right' ? 1 : -1);

/** A tape is read to the centimetre, so two readings that miss by no more than this do meet. */
const SLACK_M = 0.02;

/** The point that the tape starts from, and the heading that leads into it. */
export function tapeStart(
  records: Tables,
  slot: Slot,
): { from: Point; behind: Point | undefined } | undefined {
  const pointOfSlot = 'pointId' in slot ? layoutOf(records).pointById.get(slot.pointId) : undefined;
  const laid = laidLine(records, 'lineId' in slot ? slot.lineId : (pointOfSlot?.lineId ?? ''));
  if (!laid) return undefined;
  const path = laid.line.ring ? laid.path.slice(0, -1) : laid.path;
  const index = pointOfSlot ? path.indexOf(pointOfSlot) : path.length - 1;
  // Before a branch's first point comes its parent, so the tape starts there.
  const atStart = laid.line.kind === 'main' ? path : path.slice(0, 1);
  const [from, ...wayBack] = slot.at === 'start' ? atStart : path.slice(0, index + 1).reverse();
  // Two points on one spot give no heading.
  return from && { from, behind: wayBack.find((point) => distanceM(point, from) > SLACK_M) };
}

/** The turn is from the stretch that leads into the last point, or from north if there is none. */
export function placeByTurn(
  records: Tables,
  slot: Slot,
  lengthM: number,
  turnDeg: number,
): Placement {
  const { from, behind } = existing(tapeStart(records, slot));
  const headingDeg = (behind ? bearingDeg(behind, from) : 0) + turnDeg;
  return {
    ...destination(from, lengthM, headingDeg),
    source: 'tape',
    measurements: [{ from: { pointId: from.id }, distanceM: lengthM, ...(behind && { turnDeg }) }],
  };
}

export function placeByDistances(
  records: Tables,
  first: Measurement,
  second: Measurement,
  side: Side,
): Placement {
  const a = existing(anchorPosition(records, first.from));
  const b = existing(anchorPosition(records, second.from));
  const apartM = distanceM(a, b);
  const sumM = first.distanceM + second.distanceM;
  const differenceM = Math.abs(first.distanceM - second.distanceM);
  if (apartM < SLACK_M) throw refusal(refusalTexts, (t) => t.anchorsCoincide);
  if (sumM < apartM - SLACK_M || differenceM > apartM + SLACK_M) {
    throw refusal(refusalTexts, (t, language) => {
      const metres = (value: number): string => formatNumber(value, language, 2);
      return sumM < apartM
        ? t.tapeTooShort(metres(sumM), metres(apartM))
        : t.tapeTooLong(metres(differenceM), metres(apartM));
    });
  }
  const alongM = (first.distanceM ** 2 - second.distanceM ** 2 + apartM ** 2) / (2 * apartM);
  const acrossM = Math.sqrt(Math.max(0, first.distanceM ** 2 - alongM ** 2));
  const angleDeg = (Math.atan2(acrossM, alongM) * 180) / Math.PI;
  return {
    ...destination(a, first.distanceM, bearingDeg(a, b) + clockwise(side) * angleDeg),
    source: 'tape',
    measurements: [first, second],
  };
}

export interface Rectangle {
  /** Corner A. */
  origin: Position;
  /** The way the wall runs, from A to B. */
  headingDeg: number;
  wallM: number;
  depthM: number;
  /** The side of the wall that the house lies on. */
  side: Side;
}

export function rectangleCorners(rectangle: Rectangle): Position[] {
  const { origin, headingDeg, wallM, depthM, side } = rectangle;
  const wallEnd = destination(origin, wallM, headingDeg);
  const behind = (corner: Position): Position =>
    destination(corner, depthM, headingDeg + clockwise(side) * 90);
  return [{ lat: origin.lat, lon: origin.lon }, wallEnd, behind(wallEnd), behind(origin)];
}
