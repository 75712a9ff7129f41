import { expect, it } from 'vitest';
import { berlin, seededTrench } from '~testing/seededTrench';
import { openingView } from './openingView';

const { records } = seededTrench(1, { points: 3 });
const empty = seededTrench(1, { points: 0, bare: true }).records;
const lastView = { centre: { lat: 63.4, lon: 10.4 }, metresPerDp: 0.5 };
const editor = (state) => ({ records, ...state });

it('opens on the trench, also when the phone is somewhere else', () => {
  expect(openingView(editor({}), lastView, berlin)).toEqual({
    start: records.points,
    awaitsPosition: false,
  });
});

it('opens on the point that a link names', () => {
  const [, point] = records.points;
  expect(openingView(editor({ selectedId: point.id }), lastView).start.centre).toBe(point);
});

it('opens an empty trench at the phone, else the last view, else Norway', () => {
  expect(openingView(editor({ records: empty }), lastView, berlin).start.centre).toBe(berlin);
  expect(openingView(editor({ records: empty }), lastView)).toEqual({
    start: lastView,
    awaitsPosition: true,
  });
  expect(openingView(editor({ records: empty }), undefined).start).toEqual([]);
});

it('goes on with a move at its own point, whatever site the map showed last', () => {
  const task = { kind: 'move', anchor: { pointId: records.points[0].id } };
  expect(openingView(editor({ task }), lastView, berlin).start.centre).toBe(records.points[0]);
});

it('puts a half-drawn house back where it was aimed, but not at another site', () => {
  const drawing = editor({ task: { kind: 'house' } });
  const own = { ...lastView, trench: records.trench };
  expect(openingView(drawing, own).start).toBe(own);
  expect(openingView(drawing, { ...lastView, trench: { id: 'other' } }).start).toEqual(
    records.points,
  );
});
