import { expect, it } from 'vitest';
import { berlin, seededTrench } from '~testing/seededTrench';
import { openingView } from './openingView';

const { records } = seededTrench(1, { points: 3 });
const empty = seededTrench(1, { points: 0, bare: true }).records;
const lastView = { centre: { lat: 63.4, lon: 10.4 }, metresPerDp: 0.5 };
const editor = (state, fix) => ({ records, gps: { currentFix: () => fix }, ...state });

it('opens on the trench, also when the phone is somewhere else', () => {
  expect(openingView(editor({}, berlin), lastView)).toEqual({
    start: records.points,
    awaitsPosition: false,
  });
});

it('opens on the point that a link names', () => {
  const [, point] = records.points;
  expect(openingView(editor({ selectedId: point.id }), lastView).start.centre).toBe(point);
});

it('opens an empty trench at the phone, else the last view, else Norway', () => {
  expect(openingView(editor({ records: empty }, berlin), lastView).start.centre).toBe(berlin);
  expect(openingView(editor({ records: empty }), lastView)).toEqual({
    start: lastView,
    awaitsPosition: true,
  });
  expect(openingView(editor({ records: empty }), undefined).start).toEqual([]);
});

it('puts the crosshair back where an interrupted move had it', () => {
  const task = { kind: 'move', anchor: { pointId: records.points[0].id } };
  expect(openingView(editor({ task }, berlin), lastView).start).toBe(lastView);
});
