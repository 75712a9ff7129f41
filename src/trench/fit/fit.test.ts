import { describe, expect, it } from 'vitest';
import { at, distance, drawing, metresOf, turn } from '~testing/tapedJobs';
import { withCornerEdited } from '../edits/areas';
import { without } from '../edits/deletion';
import { movedBetween, withFigureMoved, withPlaceMoved } from '../edits/moves';
import { mainLineEnd, withPointsSurveyed } from '../edits/points';
import { withReadings } from '../edits/readings';
import { bearingDeg, distanceM } from '../geometry';
import { anchorPosition } from '../layout';
import { trenchLength } from '../lengths';
import { findingTexts, lengthText, readingText, sourceText } from '../planWording';
import { distanceBetween, misfitM } from '../readings';
import { onWall, withTapedPoint } from '../taped';
import { toCheck } from '../toCheck';
import { withFlipped } from './fit';
import { canFlip, circleM, holdOf } from './holds';

const cm = (position) => metresOf(position).map((metres) => Math.round(metres * 100) / 100 + 0);
const place = (d, anchor) => anchorPosition(d.records, anchor);
const points = (d) => d.records.points.map(cm);
const corners = (d) => d.records.areas[0].corners.map(cm);
const worstMisfitM = (d) => Math.max(...d.records.readings.map((each) => misfitM(d.records, each)));
const byHand = { source: 'crosshair', accuracyM: undefined };

function tape(d, taping, slot = mainLineEnd(d.records)) {
  d.edit((records, stamp) => withTapedPoint(records, slot, taping, stamp));
  return { pointId: d.records.points.at(-1).id };
}
const onward = (d, lengthM, turnDeg, slot?) => tape(d, { method: 'turn', lengthM, turnDeg }, slot);
const correct = (d, a, b, distanceM) => d.read({ ...distanceBetween(d.records, a, b), distanceM });

/** A house 10 m east and 8 m south of the origin, and a valve at 4, 12 whose fix is 5 m off. */
function valveJob() {
  const d = drawing();
  const house = d.house();
  const valve = d.point(8, 15);
  d.read(
    distance(house[0], valve, Math.hypot(4, 12)),
    distance(house[1], valve, Math.hypot(6, 12)),
  );
  return { d, house, valve };
}

describe('who gives way', () => {
  it('moves a GPS point to the house, and keeps the fix and the house', () => {
    const { d, valve } = valveJob();
    expect(cm(place(d, valve))).toEqual([4, 12]);
    expect(place(d, valve).found).toEqual(at(8, 15));
    expect(d.records.areas[0].corners[0]).toEqual(at(0, 0));
    expect(sourceText(place(d, valve), 'en')).toBe('GPS ±5 m, fitted to tape');
    expect([holdOf(d.records, valve), circleM(d.records, valve)]).toEqual(['fixed', undefined]);
  });

  it('moves a point placed by hand to meet the tape, and not the points it was taped from', () => {
    const d = drawing();
    const [a, b, c] = [d.point(0, 0, byHand), d.point(8, 0, byHand), d.point(5, 5, byHand)];
    d.read(distance(a, c, 5), distance(b, c, 5));
    expect(points(d)).toEqual([
      [0, 0],
      [8, 0],
      [4, 3],
    ]);
  });

  it('pulls the whole figure to a surveyed point without turning the house', () => {
    const { d, valve } = valveJob();
    const survey = { ...at(6, 11), source: 'survey' as const, heightM: 12.3 };
    d.edit((records) => withPointsSurveyed(records, new Map([[valve.pointId, survey]])));
    expect(place(d, valve)).toMatchObject({ ...survey, found: undefined });
    expect(corners(d)).toEqual([
      [2, -1],
      [12, -1],
      [12, -9],
      [2, -9],
    ]);
    expect(d.records.areas[0].corners[0].found).toEqual(at(0, 0));
  });

  it('keeps the shape of a traced house that a survey pulls by two of its corners', () => {
    const d = drawing();
    const traced = [at(0, 0), at(10, 0), at(10, -8), at(0, -8)];
    d.edit((records) => ({
      ...records,
      areas: [{ id: 'h', trenchId: 't', kind: 'outline', label: '', corners: traced }],
    }));
    const valve = d.point(7, 12, { source: 'survey' });
    d.read(
      ...[4, 6].map((eastM, corner) =>
        distance({ areaId: 'h', corner }, valve, Math.hypot(eastM, 12)),
      ),
    );
    expect(corners(d)).toEqual([
      [3, 0],
      [13, 0],
      [13, -8],
      [3, -8],
    ]);
  });

  it('never moves a surveyed point, and shows the tape beside the plan instead', () => {
    const d = drawing();
    const [a, b] = [d.point(0, 0, { source: 'survey' }), d.point(10, 0, { source: 'survey' })];
    const { points: before } = d.records;
    d.read(distance(a, b, 10.12));
    expect(d.records.points).toBe(before);
    expect(readingText(d.records, d.records.readings[0], 'nb')).toBe(
      'P1 til P2: 10,12 m (på tegningen: 10,00 m)',
    );
  });

  it('shares the way between fixes by their accuracy', () => {
    const d = drawing();
    d.read(distance(d.point(0, 0, { accuracyM: 3 }), d.point(15, 0, { accuracyM: 6 }), 10));
    expect(points(d)).toEqual([
      [1, 0],
      [11, 0],
    ]);
  });

  it('puts a point back where it was found when its last reading goes', () => {
    const { d, valve } = valveJob();
    d.edit((records) => without(records, 'areas', records.areas[0].id));
    expect(place(d, valve)).toMatchObject({ ...at(8, 15), found: undefined });
  });

  it('leaves other figures and other points untouched', () => {
    const { d, house, valve } = valveJob();
    d.read(distance(d.point(40, 0), d.point(50, 0), 7));
    d.point(60, 0);
    const others = d.records.points.slice(1);
    correct(d, house[0], valve, 13);
    others.forEach((point, i) => expect(d.records.points[i + 1]).toBe(point));
  });
});

describe('two places that fit', () => {
  it('takes the one outside the house, though the fix is inside', () => {
    const d = drawing();
    const [a, b] = d.house();
    d.read(
      distance(a, d.point(3, -4), 5),
      distance(b, { pointId: d.records.points[0].id }, Math.hypot(7, 4)),
    );
    expect(points(d)).toEqual([[3, 4]]);
  });

  it('leaves a bend in doubt until it is flipped or measured, and keeps a flip', () => {
    const { d, house, valve } = valveJob();
    const [wall, bend] = [d.point(5, 2), d.point(5, 6)];
    const leg = Math.hypot(3, 6);
    d.read(onWall(d.records, { from: house[0], toward: house[1] }, wall, 4, 0));
    d.read(distance(wall, bend, leg), distance(bend, valve, leg));
    const state = () => [cm(place(d, bend)), holdOf(d.records, bend), canFlip(d.records, bend)];
    expect(state()).toEqual([[7, 6], 'gps', true]);

    d.edit((records) => withFlipped(records, bend));
    d.read(distance(valve, d.point(4, 20), 5));
    expect(state()).toEqual([[1, 6], 'fixed', true]);

    d.read(distance(house[1], bend, leg));
    expect(state()).toEqual([[7, 6], 'fixed', false]);
    expect(() => withFlipped(d.records, bend)).toThrow('no other place');
  });

  it('fixes a bend that only a mirror of the whole job could put elsewhere', () => {
    const d = drawing();
    const [a, b] = d.house();
    const fixes = [
      [9, -2],
      [-2, 6],
      [-1, 11],
      [9, 9],
      [13, 13],
      [10, 23],
    ];
    const path = fixes.map(([eastM, northM]) => d.point(eastM, northM, { accuracyM: 8 }));
    d.read(
      ...[4, 4, 4, 5, 5].map((lengthM, i) => distance(path[i], path[i + 1], lengthM)),
      ...[1, 2, 4].map((i) => turn(path[i - 1], path[i], path[i + 1])),
      ...[distance(a, path[4], 17), distance(b, path[4], 15.13), distance(a, path[3], 12.65)],
      onWall(d.records, { from: a, toward: b }, path[0], 4, 0),
    );
    expect(path.map((point) => holdOf(d.records, point))).toEqual(Array(6).fill('fixed'));
  });

  it('is not sure of a spot behind a house that was never turned to the map', () => {
    const d = drawing();
    const house = d.house();
    const valve = d.point(5, -17);
    d.read(distance(house[0], valve, 17), distance(house[1], valve, Math.hypot(2, 15)));
    expect([holdOf(d.records, valve), canFlip(d.records, valve)]).toEqual(['gps', true]);
  });

  it('does not run the trench through a house that was drawn far from its fixes', () => {
    const d = drawing();
    const [a, b] = d.house([11, 9]);
    const line = [-19, -14, -10, -6, -9].map((northM) => d.point(5, northM, { accuracyM: 7 }));
    d.read(
      onWall(d.records, { from: a, toward: b }, line[0], 3, 0),
      ...[3.5, 4.5, 3, 5].map((lengthM, i) => distance(line[i], line[i + 1], lengthM)),
      turn(line[0], line[1], line[2]),
      turn(line[1], line[2], line[3]),
      distance(b, line[3], Math.hypot(8, 11)),
      distance(a, line[4], 15),
      distance(b, line[4], Math.hypot(11, 15)),
    );
    expect(points(d).map(([, northM]) => northM)).toEqual([0, 3.5, 8, 11, 15]);
    expect(holdOf(d.records, line[4])).toBe('fixed');
  });

  it('keeps the side of a taped point while its distances do not meet', () => {
    const d = drawing();
    const [a, b] = [d.point(0, 0, byHand), d.point(8, 0, byHand)];
    const [first, second] = [
      { from: a, distanceM: 5 },
      { from: b, distanceM: 2.9 },
    ];
    const point = tape(d, { method: 'distances', first, second, side: 'right' });
    correct(d, b, point, 5);
    expect(points(d)).toEqual([
      [0, 0],
      [8, 0],
      [4, -3],
    ]);
  });
});

describe('taping', () => {
  function line() {
    const d = drawing();
    const house = d.house();
    const wall = { from: house[0], toward: house[1] };
    const path = [
      tape(d, { method: 'wall', wall, alongM: 4, outM: 0 }),
      tape(d, { method: 'leg', wall, way: 'out', lengthM: 6 }),
      onward(d, 5, 90),
      onward(d, 2, -90),
    ];
    return { d, house, path };
  }

  it('goes from the wall, square out, and on by turns', () => {
    const { d } = line();
    expect(points(d)).toEqual([
      [4, 0],
      [4, 6],
      [9, 6],
      [9, 8],
    ]);
    expect(d.records.readings.slice(5).map((each) => readingText(d.records, each, 'en'))).toEqual([
      'P1, House, wall A–B: 4.00 m along from A',
      'P1 to P2: 6.00 m',
      'P1 to P2: Square to House, wall A–B',
      'P2 to P3: 5.00 m',
      'At P2, from P1 to P3: 90° right',
      'P3 to P4: 2.00 m',
      'At P3, from P2 to P4: 90° left',
    ]);
  });

  it('measures out from a wall whichever corner it starts at', () => {
    const d = drawing();
    const [a, b] = d.house();
    tape(d, { method: 'wall', wall: { from: b, toward: a }, alongM: 3, outM: 1.2 });
    expect(points(d)).toEqual([[7, 1.2]]);
    expect(findingTexts(d.records, d.records.points[0], 'en')).toEqual([
      'House, wall B–A: 3.00 m along from B, 1.20 m out',
    ]);
  });

  it('carries a corrected length and turn on to the points after it', () => {
    const { d, path } = line();
    correct(d, path[1], path[2], 7);
    d.read({
      ...d.records.readings.find((each) => each.at?.pointId === path[1].pointId),
      turnDeg: -90,
    });
    expect(points(d)).toEqual([
      [4, 0],
      [4, 6],
      [-3, 6],
      [-3, 4],
    ]);
  });

  it('redraws a house from corner A when a wall is corrected', () => {
    const { d, house } = line();
    correct(d, house[0], house[1], 30);
    expect(corners(d)).toEqual([
      [0, 0],
      [30, 0],
      [30, -8],
      [0, -8],
    ]);
    expect(points(d)[3]).toEqual([9, 8]);
  });

  it('closes a house of any shape by itself, also when the last wall is typed', () => {
    for (const walls of [
      [10, 5, -4, 3, 6],
      [10, 5, -4, 3, 6, 8],
    ]) {
      const d = drawing();
      d.house(walls);
      expect(corners(d)).toEqual([
        [0, 0],
        [10, 0],
        [10, -5],
        [6, -5],
        [6, -8],
        [0, -8],
      ]);
    }
  });

  it('turns from north, from the last stretch with a length, outwards and into a branch', () => {
    const d = drawing();
    d.point(0, 0);
    const second = onward(d, 5, 90);
    d.point(5, 0);
    onward(d, 3, 0);
    onward(d, 2, 0, { at: 'start', lineId: 'main' });
    onward(d, 2, 90, { at: 'branch', ...second });
    expect(points(d)).toEqual([
      [0, 0],
      [5, 0],
      [5, 0],
      [8, 0],
      [-2, 0],
      [5, -2],
    ]);
  });

  it.each([58, 70, 79])(
    'closes a drain taped round a house to a centimetre at %d° north',
    (lat) => {
      const d = drawing();
      const [from, toward] = d.house([10, 12], { origin: { lat, lon: 179.9999 }, headingDeg: 37 });
      const first = tape(d, {
        method: 'wall',
        wall: { from: toward, toward: from },
        alongM: 11,
        outM: 1,
      });
      tape(d, { method: 'leg', wall: { from, toward }, way: 'along', lengthM: 12 });
      const last = [14, 12, 14].map((lengthM) => onward(d, lengthM, 90)).at(-1);
      expect(distanceM(place(d, first), place(d, last))).toBeLessThan(0.01);
      expect(worstMisfitM(d)).toBeLessThan(0.002);
    },
  );

  it('drops the turns that a deleted point was part of, and moves nothing', () => {
    const { d, path } = line();
    d.edit((records) => without(records, 'points', path[2].pointId));
    expect(d.records.readings).toHaveLength(8);
    expect(points(d)).toEqual([
      [4, 0],
      [4, 6],
      [9, 8],
    ]);
  });

  it('keeps a distance true of its own two points when another is put between them', () => {
    const { d, path } = line();
    d.point(6, 9, {}, { at: 'after', ...path[1] });
    expect(worstMisfitM(d)).toBeLessThan(0.002);
    expect(trenchLength(d.records)).toBeUndefined();
  });

  it('keeps readings and pins to their corners as corners come and go', () => {
    const { d, house, valve } = valveJob();
    const pins = [1, 2].map((corner) => ({ x: 0, y: 0, lat: 0, lon: 0, anchor: house[corner] }));
    d.edit((records) => ({ ...records, attachments: [{ id: 'map', underlay: { pins } }] }));
    const edit = (kind, corner) =>
      d.edit((records) =>
        withCornerEdited(records, { kind, corner, areaId: house[0].areaId, to: at(5, 1) }),
      );
    const named = () => [
      findingTexts(d.records, place(d, valve), 'en')
        .map((words) => words.at(-1))
        .join(''),
      d.records.attachments[0].underlay.pins.map(({ anchor }) => anchor?.corner),
    ];
    edit('addAfter', 0);
    expect(named()).toEqual(['AC', [2, 3]]);
    edit('remove', 2);
    expect(named()).toEqual(['A', [undefined, 2]]);
    expect(cm(d.records.attachments[0].underlay.pins[0])).toEqual([10, 0]);
    expect(corners(d)).toEqual([
      [0, 0],
      [5, 1],
      [10, -8],
      [0, -8],
    ]);
  });
});

describe('moving by hand', () => {
  const move = (d, anchor, eastM, northM) =>
    d.edit((records) => withPlaceMoved(records, anchor, at(eastM, northM)));

  it('takes a taped point along, without turning', () => {
    const d = drawing();
    const first = d.point(0, 0);
    onward(d, 5, 90);
    const before = d.records;
    move(d, first, 0, 9);
    expect(points(d)).toEqual([
      [0, 9],
      [5, 9],
    ]);
    expect(movedBetween(before, d.records)).toEqual({ points: 2, corners: 0 });
  });

  it.each([0, 2])(
    'takes the house and its points along by corner %d, with every reading',
    (corner) => {
      const { d, house, valve } = valveJob();
      const { readings } = d.records;
      const [eastM, northM] = corners(d)[corner];
      move(d, house[corner], eastM + 9, northM + 1);
      expect(corners(d)).toEqual([
        [9, 1],
        [19, 1],
        [19, -7],
        [9, -7],
      ]);
      expect(d.records.readings).toBe(readings);
      expect(cm(place(d, valve))).toEqual([13, 13]);
      expect(place(d, valve)).toMatchObject({ source: 'gps', found: at(8, 15) });
    },
  );

  it('slides a loose GPS figure, which then stays; a second hold turns it', () => {
    const d = drawing();
    const path = [d.point(0, 0), d.point(6, 2), d.point(8, -1)];
    d.read(distance(path[0], path[1], 5), distance(path[1], path[2], 5), turn(...path));
    const before = d.records.points.map(metresOf);
    move(d, path[0], 20, 20);
    d.read(distance(path[0], path[2], 10));
    const [eastM, northM] = metresOf(d.records.points[2]);
    expect(eastM - 20).toBeCloseTo(before[2][0] - before[0][0], 2);
    expect(northM - 20).toBeCloseTo(before[2][1] - before[0][1], 2);
    move(d, path[2], 20, 30);
    expect(points(d)).toEqual([
      [20, 20],
      [20, 25],
      [20, 30],
    ]);
  });

  it('lets a point swing on its one reading while the house stays', () => {
    const d = drawing();
    const [a] = d.house();
    const point = d.point(0, 6);
    d.read(distance(a, point, 5));
    move(d, point, 3, 4);
    expect([points(d), corners(d)[1]]).toEqual([[[3, 4]], [10, 0]]);
  });

  it('keeps a house as it was turned, through later fits, and the fixes as they were found', () => {
    const { d, house, valve } = valveJob();
    const move = { from: at(0, 0), to: at(1, 1), turnDeg: 90 };
    d.edit((records) => withFigureMoved(records, house[0].areaId, move));
    correct(d, house[1], house[2], 9);
    expect(corners(d)).toEqual([
      [1, 1],
      [1, -9],
      [-8, -9],
      [-8, 1],
    ]);
    expect([cm(place(d, valve)), place(d, valve).found]).toEqual([[13, -3], at(8, 15)]);
  });

  it('turns a figure about a GPS point, which stays what it was', () => {
    const d = drawing();
    const first = d.point(0, 0);
    onward(d, 5, 0);
    onward(d, 5, 90);
    const [pivot] = d.records.points;
    d.edit((records) =>
      withFigureMoved(records, first.pointId, { from: pivot, to: pivot, turnDeg: 30 }),
    );
    expect(d.records.points[0]).toBe(pivot);
    expect(bearingDeg(pivot, d.records.points[1])).toBeCloseTo(30, 2);
    expect(worstMisfitM(d)).toBeLessThan(0.002);
  });
});

describe('readings that disagree', () => {
  it('calls no point fixed that a slip may have put in its place', () => {
    const d = drawing();
    const [a, b] = d.house();
    const [entry, valve] = [d.point(4, 1), d.point(5, 12)];
    d.read(
      onWall(d.records, { from: a, toward: b }, entry, 4, 0),
      distance(a, valve, Math.hypot(4, 12)),
      distance(b, valve, Math.hypot(6, 12)),
    );
    const holds = () => [entry, valve].map((point) => holdOf(d.records, point));
    expect(holds()).toEqual(['fixed', 'fixed']);
    d.read(distance(entry, valve, 13));
    expect(holds()).toEqual(['gps', 'gps']);
  });

  it('asks about the length with the lost comma, not the readings that it strains', () => {
    const { d, house, valve } = valveJob();
    const line = [d.point(4, 1), d.point(3, 5), d.point(6, 7), valve];
    const before = d.read(onWall(d.records, { from: house[0], toward: house[1] }, line[0], 4, 0));
    const after = d.read(
      ...[3.5, 45, 4].map((lengthM, i) => distance(line[i], line[i + 1], lengthM)),
      turn(line[0], line[1], line[2]),
      turn(line[1], line[2], line[3]),
    );
    const { plan, reading } = toCheck(before, after);
    expect(readingText(plan, reading, 'en')).toBe('P3 to P4: 45.00 m (on the plan: 4.50 m)');
  });

  it('trusts “straight on” for a few metres past the last tie, and no further', () => {
    const holds = [4, 8].map((lengthM) => {
      const { d, house, valve } = valveJob();
      const [entry, end] = [d.point(4, 1), d.point(4, 20)];
      d.read(
        onWall(d.records, { from: house[0], toward: house[1] }, entry, 4, 0),
        distance(valve, end, lengthM),
        turn(entry, valve, end),
      );
      return [holdOf(d.records, end), circleM(d.records, end)];
    });
    expect(holds).toEqual([
      ['fixed', undefined],
      ['hand', expect.closeTo(0.85, 1)],
    ]);
  });

  it('keeps two that miss by 12 cm, and gives the plan’s figure beside them', () => {
    const d = drawing();
    const [a, b] = d.house();
    const point = d.point(5, 3);
    d.read(distance(a, point, 4), distance(b, point, 5.86));
    expect(findingTexts(d.records, place(d, point), 'en')).toEqual([
      expect.stringMatching(/^4.00 m from House, corner A \(on the plan: 4.0[5-7] m\)$/),
      expect.stringMatching(/^5.86 m from House, corner B \(on the plan: 5.9[1-3] m\)$/),
    ]);
  });

  it('does not let one that is ten times too long bend the house', () => {
    const { d, house, valve } = valveJob();
    correct(d, house[0], valve, 126.5);
    expect(distanceM(place(d, house[0]), place(d, house[1]))).toBeCloseTo(10, 1);
    expect(worstMisfitM(d)).toBeGreaterThan(40);
    correct(d, house[0], valve, Math.hypot(4, 12));
    expect(points(d)).toEqual([[4, 12]]);
  });

  it('parts points that lie on one spot, and joins those with no length between', () => {
    const d = drawing();
    const path = [0, 1, 2, 3].map(() => d.point(0, 0));
    d.read(
      ...[4, 5, 0].map((lengthM, i) => distance(path[i], path[i + 1], lengthM)),
      turn(...path.slice(0, 3)),
    );
    expect(worstMisfitM(d)).toBeLessThan(0.005);
  });

  it('refuses a distance from a point to itself', () => {
    const d = drawing();
    const point = d.point(0, 0);
    expect(() => withReadings(d.records, { put: [distance(point, point, 1)] }, d.stamp)).toThrow(
      'two different',
    );
  });
});

it('gives a length only where it means something', () => {
  const d = drawing();
  const path = [d.point(0, 0), d.point(4, 7), d.point(9, -2)];
  const length = () => lengthText(trenchLength(d.records), 'en');
  expect(length()).toBe('');
  d.read(turn(...path), distance(path[0], path[2], 8.5));
  expect(length()).toBe('8.5 m');
  d.point(metresOf(d.records.points[2])[0] + 30, metresOf(d.records.points[2])[1]);
  expect(length()).toMatch(/^about 3[89] m$/);
});
