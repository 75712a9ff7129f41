import sortBy from 'lodash/sortBy';
import * as z from 'zod';
import { dayOf } from '@/i18n/format';
import type { ReadingInput } from './edits/readings';
import { figureOf } from './fit/figures';
import { distanceM, sideOf } from './geometry';
import { parallelTurns, typedCorners, wallReadings } from './house';
import { anchorId, anchorPosition, laidLine, layoutOf } from './layout';
import { isSame, misfitM, SHOWN_MISFIT_M } from './readings';
import type { Row, Tables, TrenchRecords } from './records';
import { anchorSchema, tapeDistanceSchema, type Area, type Point, type Reading } from './schema';
import { SAME_SPOT_M } from './taped';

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

type Old<T extends keyof typeof version1Fields> = Row<T> &
  z.infer<z.ZodObject<(typeof version1Fields)[T]>>;

/** What a turn at `from` was measured against: the nearest point behind it that was there then. */
function pointBehind(
  records: Tables,
  from: Point,
  point: Point,
  order: Map<Point, number>,
): Point | undefined {
  const path = laidLine(records, from.lineId)?.path ?? [];
  const step = from.lineId === point.lineId && point.seq < from.seq ? 1 : -1;
  for (let i = path.indexOf(from) + step; path[i]; i += step) {
    const behind = path[i]!;
    if (order.get(behind)! < order.get(point)! && distanceM(behind, from) > SAME_SPOT_M)
      return behind;
  }
  return undefined;
}

function readingsTo(
  records: Tables,
  point: Old<'points'>,
  order: Map<Point, number>,
): ReadingInput[] {
  const to = { pointId: point.id };
  return (point.measurements ?? []).flatMap(
    ({ from: at, distanceM: lengthM, turnDeg }): ReadingInput[] => {
      if (!anchorPosition(records, at) || isSame(at, to)) return [];
      const length = { kind: 'distance', from: at, to, distanceM: lengthM } as const;
      const start = layoutOf(records).pointById.get(anchorId(at));
      const behind = turnDeg !== undefined && start && pointBehind(records, start, point, order);
      return behind
        ? [length, { kind: 'turn', from: { pointId: behind.id }, at, to, turnDeg }]
        : [length];
    },
  );
}

const isRectangle = ({ taped, corners }: Old<'areas'>): boolean => !!taped && corners.length === 4;

function wallsOf(area: Old<'areas'>): ReadingInput[] {
  if (!isRectangle(area)) return [];
  const [a, b, c] = area.corners;
  const turnDeg = sideOf(c!, a!, b!) === 'right' ? 90 : -90;
  return wallReadings(area, [area.taped!.wallM, area.taped!.depthM], parallelTurns(turnDeg));
}

/** Two devices that upgrade the same trench must give a reading the same id. */
const ownedBy = ({ id, trenchId }: Point | Area, inputs: ReadingInput[]): Reading[] =>
  inputs.map((input, i) => ({ ...input, id: `${id.slice(-58)}-r${i}`, trenchId }));

/** Holds back the fit from each figure that is not drawn as its readings say. */
function withMisfitsMarked(records: TrenchRecords): TrenchRecords {
  const figureOfReading = ({ to }: Reading): unknown => figureOf(records, anchorId(to));
  const atOdds = new Set(
    records.readings.filter((each) => misfitM(records, each) > SHOWN_MISFIT_M).map(figureOfReading),
  );
  const readings = records.readings.map((reading) =>
    atOdds.has(figureOfReading(reading)) ? { ...reading, unfitted: true } : reading,
  );
  return { ...records, readings };
}

/** A trench from a version 1 database or backup, as it is kept today. No position changes. */
export function fromVersion1(records: TrenchRecords): TrenchRecords {
  const { trench } = records;
  const points: readonly Old<'points'>[] = inRecordingOrder(records.points);
  const areas: readonly Old<'areas'>[] = records.areas;
  const order = new Map(points.map((point, index) => [point, index]));
  return withMisfitsMarked({
    ...records,
    trench: trench.closedAt ? { ...trench, filledOn: dayOf(trench.closedAt) } : trench,
    points: points.map(({ measurements: _, ...point }) => point),
    areas: areas.map((old) => {
      const { taped: _, ...area } = old;
      return isRectangle(old) ? { ...area, corners: typedCorners(area.corners) } : area;
    }),
    readings: [
      ...areas.flatMap((area) => ownedBy(area, wallsOf(area))),
      ...points.flatMap((point) => ownedBy(point, readingsTo(records, point, order))),
    ],
  });
}
