import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { figureOf, withFigureMoved } from './edits/figure';
import { withPoint } from './edits/points';
import { putRow } from './edits/rows';
import { bearingDeg, destination, distanceM, planeAt } from './geometry';
import { emptyTables } from './records';
import { placeByDistances, placeByTurn, rectangleCorners } from './tape';

const oslo = { lat: 59.9075, lon: 10.7531 };
let ids = 0;
const stamp = { now: '2027-01-06T08:00:00Z', newId: () => `id${++ids}` };
const end = { at: 'end', lineId: 'main' };
const empty = { ...emptyTables, trench: { id: 't' }, lines: [{ id: 'main', kind: 'main' }] };

const add = (records, placement, slot = end) => withPoint(records, slot, placement, stamp);
const at = (eastM, northM) => ({ ...planeAt(oslo).toPosition({ eastM, northM }), source: 'gps' });
const twoPoints = add(add(empty, at(0, 0)), at(0, 8));
const from = (index, distanceM) => ({ from: { pointId: twoPoints.points[index].id }, distanceM });

function houseWithDrain(origin, headingDeg) {
  const corners = rectangleCorners({ origin, headingDeg, wallM: 10, depthM: 12, side: 'right' });
  let records = putRow(empty, 'areas', { kind: 'outline', label: '', corners }, stamp);
  const corner = (corner, distanceM) => ({
    from: { areaId: records.areas[0].id, corner },
    distanceM,
  });
  const [near, far] = [Math.hypot(1, 1), Math.hypot(11, 1)];
  records = add(records, placeByDistances(records, corner(0, near), corner(1, far), 'left'));
  records = add(records, placeByDistances(records, corner(0, far), corner(1, near), 'left'));
  for (const lengthM of [14, 12, 14])
    records = add(records, placeByTurn(records, end, lengthM, 90));
  return records;
}

it('closes a drain taped 1 m outside a house to a centimetre, from Lindesnes to Svalbard', () => {
  const place = fc.record({
    lat: fc.integer({ min: 58, max: 79 }),
    lon: fc.integer({ min: 4, max: 31 }),
  });
  const closes = fc.property(place, fc.integer({ min: 0, max: 359 }), (origin, headingDeg) => {
    const { points, areas } = houseWithDrain(origin, headingDeg);
    expect(distanceM(points[0], points[4])).toBeLessThan(0.01);
    areas[0].corners.forEach((corner, i) =>
      expect(distanceM(corner, points[i])).toBeCloseTo(Math.SQRT2, 2),
    );
  });
  fc.assert(closes, { seed: 7 });
});

it('turns from the last stretch, and from north when there is none', () => {
  expect(distanceM(placeByTurn(twoPoints, end, 3, -90), at(-3, 8))).toBeLessThan(0.001);
  const alone = placeByTurn(add(empty, at(0, 0)), end, 3, 90);
  expect(distanceM(alone, at(3, 0))).toBeLessThan(0.001);
  expect(alone.measurements[0].turnDeg).toBeUndefined();
});

it('tapes outwards before the first point, and onwards from a branch point', () => {
  const before = placeByTurn(twoPoints, { at: 'start', lineId: 'main' }, 2, 0);
  expect(distanceM(before, at(0, -2))).toBeLessThan(0.001);
  const branch = placeByTurn(twoPoints, { at: 'branch', pointId: twoPoints.points[1].id }, 2, 90);
  expect(distanceM(branch, at(2, 8))).toBeLessThan(0.001);
});

it('turns from the last stretch that has a length', () => {
  const doubled = add(add(add(empty, at(0, 0)), at(5, 0)), at(5, 0));
  expect(distanceM(placeByTurn(doubled, end, 3, 0), at(8, 0))).toBeLessThan(0.001);
});

it('puts a point from two distances on the chosen side', () => {
  const place = (side) => placeByDistances(twoPoints, from(0, 5), from(1, 5), side);
  expect(distanceM(place('left'), at(-3, 4))).toBeLessThan(0.001);
  expect(distanceM(place('right'), at(3, 4))).toBeLessThan(0.001);
});

it('explains distances that cannot meet, and accepts a miss of a centimetre', () => {
  const place = (a, b) => placeByDistances(twoPoints, from(0, a), from(1, b), 'left');
  expect(() => place(3, 4)).toThrow('They add up to 7 m, and the two places are 8 m apart.');
  expect(() => place(1, 12)).toThrow('They differ by 11 m');
  expect(() => placeByDistances(twoPoints, from(0, 1), from(0, 1), 'left')).toThrow('same spot');
  expect(distanceM(place(3, 4.99), at(0, 3))).toBeLessThan(0.001);
});

it('slides and turns a figure as one, and leaves other points where they are', () => {
  const before = add(houseWithDrain(oslo, 20), at(50, 50));
  const [house] = before.areas;
  expect(figureOf(before, house.id).size).toBe(6);

  const to = destination(oslo, 30, 100);
  const after = withFigureMoved(before, before.points[2].id, { from: oslo, to, turnDeg: 45 });
  const [a, b] = after.areas[0].corners;
  expect(distanceM(a, to)).toBeLessThan(0.001);
  expect(bearingDeg(a, b)).toBeCloseTo(65, 2);
  for (const i of [0, 1, 2, 3, 4]) {
    expect(distanceM(b, after.points[i])).toBeCloseTo(
      distanceM(house.corners[1], before.points[i]),
      3,
    );
    expect(after.points[i].source).toBe('tape');
  }
  expect(after.points[5]).toBe(before.points[5]);
});
