import { refusal } from '@/i18n/Refusal';
import { refusalTexts } from '@/i18n/texts';
import { figureOf } from '../fit/figures';
import { laidLine, layoutOf } from '../layout';
import { limits } from '../limits';
import { highestNumber } from '../merge/freeNames';
import type { TrenchRecords } from '../records';
import type { Point, Position, Tie } from '../schema';
import { withFitAgreed } from './readings';
import { existing, putRow, revise, rowById, type Stamp } from './rows';

/** Where in the trench the next point goes. A branch comes into being with its first point. */
export type Slot =
  { at: 'end' | 'start'; lineId: string } | { at: 'after' | 'branch'; pointId: string };

export type Placement = Position & Pick<Point, 'source' | 'accuracyM' | 'heightM'>;

export function mainLineEnd(records: TrenchRecords): Slot {
  return { at: 'end', lineId: existing(layoutOf(records).lines[0]).line.id };
}

function nextPointNo(records: TrenchRecords): number {
  const { points, trench } = records;
  const number = (trench.lastPointNo ?? 0) + 1;
  const name = `P${number}`;
  // An imported trench may have no count, or one that lags behind its names.
  const trusted = trench.lastPointNo !== undefined && !points.some((point) => point.name === name);
  return trusted ? number : highestNumber(points.map((point) => point.name)) + 1;
}

function addBranch(records: TrenchRecords, parentPointId: string, stamp: Stamp): TrenchRecords {
  rowById(records, 'points', parentPointId);
  const label = String(highestNumber(records.lines.map((line) => line.label)) + 1);
  return putRow(records, 'lines', { kind: 'branch', parentPointId, label }, stamp);
}

/** Numbers the line's points from 1, leaving a gap at `index`. */
function makeRoom(records: TrenchRecords, own: readonly Point[], index: number): TrenchRecords {
  const seqs = new Map(own.map((point, i) => [point, i < index ? i + 1 : i + 2]));
  const points = revise(records.points, (point) => {
    const seq = seqs.get(point) ?? point.seq;
    return seq === point.seq ? point : { ...point, seq };
  });
  return { ...records, points };
}

/** The new point is the last of `points`. */
export function withPoint(
  records: TrenchRecords,
  slot: Slot,
  placement: Placement,
  stamp: Stamp,
): TrenchRecords {
  if (records.points.length >= limits.points) {
    throw refusal(refusalTexts, (t) => t.tooManyPoints(limits.points));
  }
  if (slot.at === 'branch') {
    const branched = addBranch(records, slot.pointId, stamp);
    return withPoint(branched, { at: 'end', lineId: branched.lines.at(-1)!.id }, placement, stamp);
  }
  const lineId = 'lineId' in slot ? slot.lineId : rowById(records, 'points', slot.pointId).lineId;
  const own = existing(laidLine(records, lineId)).points;
  const index = 'pointId' in slot ? own.findIndex(({ id }) => id === slot.pointId) + 1 : 0;
  const roomy = slot.at === 'end' ? records : makeRoom(records, own, index);
  const seq = slot.at === 'end' ? (own.at(-1)?.seq ?? 0) + 1 : index + 1;
  const lastPointNo = nextPointNo(records);
  const point = {
    ...placement,
    // Devices report 0, or less, when they do not know.
    accuracyM: (placement.accuracyM ?? 0) > 0 ? placement.accuracyM : undefined,
    lineId,
    seq,
    name: `P${lastPointNo}`,
    createdAt: stamp.now,
  };
  return { ...putRow(roomy, 'points', point, stamp), trench: { ...records.trench, lastPointNo } };
}

/** Where the point after `added` goes, so that a run of taps goes on in the same direction. */
export function slotAfter(slot: Slot, added: Point): Slot {
  if (slot.at === 'branch') return { at: 'end', lineId: added.lineId };
  return slot.at === 'after' ? { at: 'after', pointId: added.id } : slot;
}

export type Survey = Position & { source: 'survey' | 'gps' } & Pick<
    Point,
    'accuracyM' | 'heightM' | 'code' | 'importedFrom'
  >;

/** Gives recorded points, by id, new positions as found. The fit then pulls their figures along. */
export function withPointsSurveyed(
  records: TrenchRecords,
  surveys: ReadonlyMap<string, Survey>,
): TrenchRecords {
  for (const id of surveys.keys()) existing(layoutOf(records).pointById.get(id));
  const points = revise(records.points, (point) => {
    const survey = surveys.get(point.id);
    if (!survey) return point;
    const { lat, lon, source, accuracyM, heightM, code, importedFrom } = survey;
    const given = { source, accuracyM, heightM, code, importedFrom, carriedTo: undefined };
    // A side that the user chose is read off the plan, so the point waits there for the fit.
    return figureOf(records, point.id)
      ? { ...point, ...given, found: { lat, lon } }
      : { ...point, ...given, lat, lon };
  });
  return withFitAgreed({ ...records, points }, [...surveys.keys()]);
}

export function withTies(
  records: TrenchRecords,
  pointId: string,
  ties: Tie[],
  stamp: Stamp,
): TrenchRecords {
  const point = rowById(records, 'points', pointId);
  return putRow(records, 'points', { ...point, ties: ties.length ? ties : undefined }, stamp);
}

export function withRing(
  records: TrenchRecords,
  lineId: string,
  ring: boolean,
  stamp: Stamp,
): TrenchRecords {
  const { line, path } = existing(laidLine(records, lineId));
  if (ring && path.length < 3) throw refusal(refusalTexts, (t) => t.ringNeedsThree);
  return putRow(records, 'lines', { ...line, ring: ring || undefined }, stamp);
}
