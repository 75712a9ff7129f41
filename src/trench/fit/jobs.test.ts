import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { Refusal } from '@/i18n/Refusal';
import { at, distance, drawing, tapedJob, turn } from '~testing/tapedJobs';
import { withCornerEdited } from '../edits/areas';
import { without } from '../edits/deletion';
import { withFigureMoved, withPlaceMoved } from '../edits/moves';
import { mainLineEnd, withPoint, withPointsSurveyed } from '../edits/points';
import { withReadings } from '../edits/readings';
import { distanceM, planeAt } from '../geometry';
import { checkChanges } from '../integrity';
import { anchorPosition } from '../layout';
import { readingWords } from '../planWording';
import { onWall, withTapedPoint } from '../taped';
import { readingsNaming } from './figures';
import { withFlipped } from './fit';
import { canFlip, holdOf } from './holds';

it('brings 9 jobs in 10 within 15 cm, and at no time calls a point fixed that is 50 cm off', () => {
  let [within, fixed, total] = [0, 0, 0];
  for (let seed = 1; seed <= 200; seed++) {
    const job = tapedJob(seed);
    const isFixed = ({ anchor }) => holdOf(job.records, anchor) === 'fixed';
    for (const reading of job.shuffled()) {
      job.read(reading);
      expect(
        job.errorsM().filter((point) => point.offM > 0.5 && isFixed(point)),
        `seed ${seed}`,
      ).toEqual([]);
    }
    const errors = job.errorsM();
    if (errors.every(({ offM }) => offM <= 0.15)) within++;
    fixed += errors.filter(isFixed).length;
    total += errors.length;
  }
  expect(within).toBeGreaterThanOrEqual(180);
  expect(fixed / total).toBeGreaterThan(0.95);
}, 120_000);

it('draws the same plan in whatever order the readings come, also with too few of them', () => {
  for (let seed = 1; seed <= 40; seed++) {
    const [one, other] = [tapedJob(seed), tapedJob(seed)];
    const readings = one.shuffled().slice(seed % 8);
    for (const reading of readings) one.read(reading);
    for (const reading of readings.reverse()) other.read(reading);
    one.records.points.forEach((point, i) =>
      expect(distanceM(point, other.records.points[i]), `seed ${seed}`).toBeLessThan(0.01),
    );
  }
}, 60_000);

it('moves every point that it offers to flip', () => {
  let flips = 0;
  for (let seed = 1; seed <= 60; seed++) {
    const job = tapedJob(seed);
    const before = job.read(...job.shuffled().slice(seed % 4));
    for (const [i, point] of before.points.entries()) {
      if (!canFlip(before, { pointId: point.id })) continue;
      job.records = before;
      const after = job.edit((records) => withFlipped(records, { pointId: point.id }));
      expect(distanceM(point, after.points[i]), `seed ${seed}`).toBeGreaterThan(0.25);
      flips++;
    }
  }
  expect(flips).toBeGreaterThan(50);
}, 60_000);

/** Worked out apart from the app's own measure of a misfit. */
function holdsOnPlan(records, reading) {
  const { toOffset } = planeAt(anchorPosition(records, reading.from));
  const leg = (from, to) => {
    const [a, b] = [from, to].map((anchor) => toOffset(anchorPosition(records, anchor)));
    return [b.eastM - a.eastM, b.northM - a.northM];
  };
  const { from, toward = reading.at, at: start = from, to } = reading;
  const [x, y] = leg(start, to);
  if (reading.kind === 'distance')
    return Math.abs(Math.hypot(x, y) - reading.distanceM) < 0.06 + reading.distanceM / 2000;
  const [wayX, wayY] = leg(from, toward);
  const angle = Math.atan2(x, y) - Math.atan2(wayX, wayY);
  if (reading.kind === 'turn')
    return Math.cos(angle - (reading.turnDeg * Math.PI) / 180) > Math.cos(0.051);
  const reach = Math.hypot(x, y);
  return (
    Math.hypot(reach * Math.cos(angle) - reading.alongM, reach * Math.sin(angle) - reading.outM) <
    0.06
  );
}

const metres = fc.oneof(
  fc.integer({ min: 0, max: 12 }),
  fc.integer({ min: 0, max: 15_000 }).map((cm) => cm / 100),
);
const step = fc.record({
  kind: fc.constantFrom(
    ...'point point point distance distance distance turn wall taped twoDistances correct unread'.split(
      ' ',
    ),
    ...'move turnFigure flip delete addCorner removeCorner survey undo'.split(' '),
  ),
  picks: fc.array(fc.nat(), { minLength: 3, maxLength: 3 }),
  lengths: fc.tuple(metres, metres),
  // Few spots, so that points often share one, or lie on one line.
  spot: fc.tuple(fc.integer({ min: -2, max: 2 }), fc.integer({ min: 0, max: 2 })),
  turnDeg: fc.constantFrom(0, 0, 90, -90, 180, 33),
});

function editOf({ kind, picks, lengths: [first, second], spot, turnDeg }) {
  return (records, stamp) => {
    const pick = (from, which = 0) => from[picks[which] % from.length];
    const [{ id: areaId, corners }] = records.areas;
    const anchors = [
      ...records.points.map(({ id }) => ({ pointId: id })),
      ...corners.map((_, corner) => ({ areaId, corner })),
    ];
    const [a, b, c] = [0, 1, 2].map((which) => pick(anchors, which));
    const [to, end] = [at(spot[0] * 6, spot[1] * 6), mainLineEnd(records)];
    const read = (reading) => withReadings(records, { put: [reading] }, stamp);
    const [reading, point] = [pick(records.readings), pick(records.points)];
    const corner = { areaId, corner: picks[0] % corners.length };
    const source = pick(['gps', 'gps', 'crosshair'], 1);
    const taped = { first: { from: a, distanceM: first }, second: { from: b, distanceM: second } };
    const edits = {
      point: () =>
        withPoint(
          records,
          point && picks[2] % 4 === 0 ? { at: 'after', pointId: point.id } : end,
          { ...to, source },
          stamp,
        ),
      distance: () => read(distance(a, b, first)),
      turn: () => read(turn(a, b, c, turnDeg)),
      wall: () => read(onWall(records, { from: a, toward: b }, c, first, second)),
      taped: () => withTapedPoint(records, end, { method: 'turn', lengthM: first, turnDeg }, stamp),
      twoDistances: () =>
        withTapedPoint(records, end, { method: 'distances', ...taped, side: 'left' }, stamp),
      correct: () => reading && read({ ...reading, distanceM: first, turnDeg }),
      unread: () => reading && without(records, 'readings', reading.id),
      move: () => withPlaceMoved(records, a, to),
      turnFigure: () => withFigureMoved(records, areaId, { from: corners[0], to, turnDeg }),
      flip: () => withFlipped(records, a),
      delete: () => point && without(records, 'points', point.id),
      addCorner: () => withCornerEdited(records, { kind: 'addAfter', ...corner, to }),
      removeCorner: () => withCornerEdited(records, { kind: 'remove', ...corner }),
      survey: () =>
        point &&
        withPointsSurveyed(records, new Map([[point.id, { ...to, source: 'survey' as const }]])),
    };
    return edits[kind]() ?? records;
  };
}

it('after any edits, prints every reading true or with the plan’s figure, and keeps every fix', () => {
  const stays = fc.property(fc.array(step, { minLength: 10, maxLength: 40 }), (steps) => {
    const d = drawing();
    d.house();
    const [history, asFound] = [[d.records], new Map()];
    for (const each of steps) {
      const before = d.records;
      try {
        if (each.kind === 'undo') d.records = history.pop() ?? before;
        else if (d.edit(editOf(each))) history.push(before);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }
      const { records } = d;
      expect(checkChanges(records, before)).toBeUndefined();
      for (const reading of records.readings) {
        expect(holdsOnPlan(records, reading) || !!readingWords(records, reading, 'en').onPlan).toBe(
          true,
        );
      }
      for (const point of records.points) {
        const { lat, lon } = point.found ?? point;
        if (!asFound.has(point.id)) asFound.set(point.id, { lat, lon });
        if (point.source === 'gps') expect({ lat, lon }).toEqual(asFound.get(point.id));
        holdOf(records, { pointId: point.id });
        if (readingsNaming(records, point.id).length > 0) continue;
        expect(point.found).toBeUndefined();
        const old = before.points.find(({ id }) => id === point.id);
        const isByUser = ['move', 'survey', 'undo'].includes(each.kind);
        if (old && !isByUser) expect(distanceM(point, old.found ?? old)).toBe(0);
      }
    }
  });
  fc.assert(stays, {
    seed: Number(process.env.FIT_SEED ?? 13),
    numRuns: Number(process.env.FIT_RUNS ?? 120),
  });
}, 120_000);
