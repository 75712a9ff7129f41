import { expect, it } from 'vitest';
import { editorPreference, holdsWork } from '@/actions/editorState';
import { mainLineEnd } from '@/trench/edits/points';
import { withReadings } from '@/trench/edits/readings';
import { previewOf } from '@/trench/edits/settled';
import { destination, planeAt } from '@/trench/geometry';
import { withHouse } from '@/trench/house';
import { oslo, seededTrench } from '~testing/seededTrench';
import { typedNow, withoutVersion1 } from './correction';
import { placesOf, withPlaceTapped } from './places';
import { blankHouse, cornersSoFar, readHouse, withBuilding } from './readHouse';
import { blankTape, readingsOf, tapeForm } from './readTape';

const walls = [10, 8].map((lengthM) => ({ lengthM, turnDeg: 90 }));
const house = { label: 'House', origin: destination(oslo, 20, 180), headingDeg: 90, walls };
const records = previewOf(seededTrench(1, { points: 3, bare: true }).records, (old, stamp) =>
  withHouse(old, house, stamp),
);
const [p1, p2, p3] = records.points.map(({ id }) => ({ pointId: id }));
const [a, b, c, d] = [0, 1, 2, 3].map((corner) => ({ areaId: records.areas[0].id, corner }));
const measure = { ...blankTape('distances'), to: p3 };
const read = (task) =>
  editorPreference('t').schema.parse({ slots: [], crosshair: false, task }).task;

it('offers the last two places, else the nearest corners, and never the point itself', () => {
  expect(placesOf(records, measure)).toEqual([a, b]);
  expect(placesOf(records, measure, [d, p1])).toEqual([d, p1]);
  expect(placesOf(records, measure, [p3, p1])).toEqual([p1, a]);
});

it('gives taps on the map to the two rows in turn, and leaves a typed distance with its place', () => {
  const tap = (task, from) => withPlaceTapped(task, placesOf(records, task), from);
  expect(placesOf(records, tap(tap(measure, c), p1))).toEqual([c, p1]);
  expect(placesOf(records, tap(tap(measure, b), c))).toEqual([b, c]);
  const typed = { ...measure, first: { from: a, length: '4' } };
  expect(tap(tap(typed, c), d)).toMatchObject({ first: typed.first, second: { from: d } });
  expect(tap(typed, a)).toBe(typed);
});

it.each([
  ['4,2 m', '', [4.2]],
  ['', '420cm', [4.2]],
  ['4.2', ' 7 ', [4.2, 7]],
  ['4.2', '1,5,2', []],
  ['0', '', []],
])('reads the distances %j and %j', (first, second, metres) => {
  const task = { ...measure, first: { length: first }, second: { length: second } };
  const form = tapeForm({ records, slot: mainLineEnd(records) }, task);
  expect(readingsOf(records, form, p3).map(({ distanceM }) => distanceM)).toEqual(metres);
});

it('starts a house from a building with no length filled in, and keeps it once one is', () => {
  const { corners } = records.areas[0];
  const traced = withBuilding(blankHouse, corners);
  expect(readHouse(traced, oslo)).toEqual({ corners, lengthsM: Array(4).fill(undefined) });
  const taped = { ...traced, traced: { corners, lengths: ['', '8,1', '', ''] } };
  expect(readHouse(withBuilding(taped, corners.slice(1)), oslo).lengthsM[1]).toBe(8.1);
});

it('opens version 1’s half-typed house and half-walked area', () => {
  const task = read({ kind: 'house', wall: '10', depth: '12,5', headingDeg: 90 });
  const { eastM, northM } = planeAt(oslo).toOffset(cornersSoFar(task, oslo)[2]);
  expect([eastM, northM].map((m) => m.toFixed(2))).toEqual(['10.00', '-12.50']);
  const area = { kind: 'area', areaKind: 'outline', corners: [oslo] };
  expect(read(area)).toEqual(area);
});

it('opens version 1’s half-typed correction on the reading that it was about', () => {
  const put = [{ kind: 'distance', from: p1, to: p2, distanceM: 3 }];
  const taped = previewOf(records, (old, stamp) => withReadings(old, { put }, stamp));
  const blank = { length: '' };
  const old = { kind: 'tape', ...p2, method: 'turn', length: '3,4', turn: 'straight', angle: '90' };
  const task = withoutVersion1(taped, read({ ...old, first: blank, second: blank, side: 'left' }));
  expect(holdsWork(task)).toBe(true);
  expect(typedNow(taped.readings.at(-1), task, 'nb').length).toBe('3,4');
});

it.each([{ kind: 'area', corners: 3 }, { kind: 'later' }, null, 'move'])(
  'drops a stored task like %j, and keeps the branch under way',
  (task) => {
    const slots = [{ at: 'branch', pointId: 'p' }];
    expect(editorPreference('t').schema.parse({ slots, task })).toEqual({
      slots,
      crosshair: false,
    });
  },
);
