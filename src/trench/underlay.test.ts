import { expect, it } from 'vitest';
import { destination, distanceM } from './geometry';
import { emptyTables } from './records';
import { underlaysOf } from './underlay';

const topLeft = { lat: 63.43, lon: 10.39 };
/** 2000 × 1000 px at 5 cm, its top 30° east of north. */
const onGround = (x, y) => destination(destination(topLeft, x * 100, 120), y * 50, 210);

function site(point) {
  const pins = [
    { x: 0.2, y: 0.8, lat: 0, lon: 0, anchor: { pointId: 'p' } },
    { x: 0.7, y: 0.3, ...onGround(0.7, 0.3) },
  ];
  return {
    ...emptyTables,
    points: [{ id: 'p', ...point }],
    attachments: [{ id: 'plain' }, { underlay: { widthPx: 2000, heightPx: 1000, pins } }],
  };
}

it('lays the picture where its pins are now, turned and never mirrored', () => {
  const [underlay, ...others] = underlaysOf(site(onGround(0.2, 0.8)));
  const expected = [onGround(0, 0), onGround(1, 0), onGround(1, 1), onGround(0, 1)];
  for (const [i, corner] of underlay.corners.entries()) {
    expect(distanceM(corner, expected[i])).toBeLessThan(0.01);
  }
  expect(underlay.turnDeg).toBeCloseTo(30, 1);
  expect(underlay.metresPerPx).toBeCloseTo(0.05, 4);
  expect(others).toEqual([]);
});

it('lays nothing once both pins are on one spot', () => {
  expect(underlaysOf(site(onGround(0.7, 0.3)))).toEqual([]);
});
