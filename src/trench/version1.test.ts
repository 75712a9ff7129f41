import { expect, it } from 'vitest';
import { at, distance, drawing } from '~testing/tapedJobs';
import { movedBetween } from './edits/moves';
import { withFitAgreed } from './edits/readings';
import { checkChanges } from './integrity';
import { positionsOf } from './layout';
import { readingText } from './planWording';
import { fromVersion1 } from './version1';

/** A taped house, a point from two of its corners, and two more by length and turn. */
function oldTrench(last = at(8, 9)) {
  const d = drawing();
  const point = (no, position, ...measurements) => ({
    ...{ id: `p${no}`, trenchId: 't', lineId: 'main', seq: no, name: `P${no}`, source: 'tape' },
    ...{ ...position, measurements, createdAt: d.stamp.now },
  });
  const corners = [at(0, 0), at(6, 0), at(6, -8), at(0, -8)];
  const house = { id: 'h', trenchId: 't', kind: 'outline', label: 'House', corners };
  const old = {
    ...d.records,
    areas: [{ ...house, taped: { wallM: 6, depthM: 8 } }],
    points: [
      point(
        1,
        at(3, 4),
        ...[0, 1].map((corner) => ({ from: { areaId: 'h', corner }, distanceM: 5 })),
      ),
      point(2, at(3, 9), { from: { pointId: 'p1' }, distanceM: 5 }),
      point(3, last, { from: { pointId: 'p2' }, distanceM: 5, turnDeg: 90 }),
    ],
  };
  d.records = fromVersion1(old);
  return {
    d,
    old,
    texts: () => d.records.readings.map((each) => readingText(d.records, each, 'en')),
  };
}

const exactly = (records) => positionsOf(records).map(({ lat, lon }) => [lat, lon]);

it('carries the tape over as readings, alike on every device, and moves nothing', () => {
  const { d, old, texts } = oldTrench();
  expect(checkChanges(d.records)).toBeUndefined();
  expect(exactly(d.records)).toEqual(exactly(old));
  expect(d.records).toEqual(oldTrench().d.records);
  expect(JSON.stringify(d.records)).not.toMatch(/measurements|taped|unfitted/);
  expect(texts()).toEqual([
    'House, wall A–B: 6.00 m',
    'House, wall B–C: 8.00 m',
    'At House, corner B, from A to C: 90° right',
    'At House, corner C, from B to D: 90° right',
    'At House, corner A, from D to B: 90° right',
    'House, corner A to P1: 5.00 m',
    'House, corner B to P1: 5.00 m',
    'P1 to P2: 5.00 m',
    'P2 to P3: 5.00 m',
    'At P2, from P1 to P3: 90° right',
  ]);
  const before = d.records;
  d.read({ ...before.readings[8], distanceM: 6 });
  expect(movedBetween(before, d.records)).toEqual({ points: 1, corners: 0 });
});

it('shows a misfit that was there, and lets no edit move the plan until that is agreed', () => {
  const { d, old, texts } = oldTrench(at(3 + 5 * Math.cos(Math.PI / 6), 6.5));
  expect(texts().at(-1)).toBe('At P2, from P1 to P3: 90° right (on the plan: 120° right)');
  d.read(distance({ areaId: 'h', corner: 0 }, { pointId: 'p2' }, Math.hypot(3, 9)));
  expect(exactly(d.records)).toEqual(exactly(old));
  d.edit((records) => withFitAgreed(records));
  expect(texts().join()).not.toContain('on the plan');
  expect(movedBetween(old, d.records)).toEqual({ points: 1, corners: 0 });
});

it('stops waiting once the reading that was at odds is corrected', () => {
  const { d, old } = oldTrench(at(3 + 5 * Math.cos(Math.PI / 6), 6.5));
  d.read({ ...d.records.readings.at(-1), turnDeg: 120 });
  expect(d.records.readings.filter(({ unfitted }) => unfitted)).toEqual([]);
  expect(exactly(d.records)).toEqual(exactly(old));
});
