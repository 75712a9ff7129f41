import { expect, it } from 'vitest';
import { at, drawing } from '~testing/tapedJobs';
import { withArea, withCornerEdited } from './edits/areas';
import { boundsOf, centreOf } from './geometry';
import { shapeRefusal } from './shape';

const cornersOf = (text) => text.split(' ').map((pair) => at(...pair.split(',').map(Number)));

it.each([
  ['0,0 4,0 4,4 0,4', undefined],
  ['0,0 2,0 4,0 4,4 2,1 0,4', undefined],
  ['0,0 4,0', 'at least three'],
  ['0,0 4,0 4,0 0,4', 'Corners B and C are on the same spot'],
  ['0,0 4,0 4,4 0,0', 'Corners A and D are on the same spot'],
  ['1,1 1,1 1,1', 'same spot'],
  ['0,0 4,4 4,0 0,4', 'Side A–B crosses side C–D'],
  ['0,0 2,0 4,0', 'crosses'],
  ['0,0 4,0 4,4 2,0 0,4', 'crosses'],
])('judges the area %s', (text, cause) => {
  const refusal = shapeRefusal({ kind: 'dug_out', corners: cornersOf(text) });
  expect(refusal?.message).toEqual(cause && expect.stringContaining(cause));
});

it('lets an existing line have two corners and cross itself, but not repeat a corner', () => {
  const fault = (text) => shapeRefusal({ kind: 'existing', corners: cornersOf(text) })?.message;
  expect([fault('0,0 4,0'), fault('0,0 4,4 4,0 0,4')]).toEqual([undefined, undefined]);
  expect(fault('0,0 0,0')).toContain('same spot');
});

it('refuses to draw a bow tie or edit an area into one, and lets an old one be mended', () => {
  const { records, stamp } = drawing();
  const area = (text) => ({ kind: 'dug_out' as const, label: '', corners: cornersOf(text) });
  const move = (from, corner, to) =>
    withCornerEdited(from, { kind: 'move', areaId: from.areas[0].id, corner, to });
  expect(() => withArea(records, area('0,0 4,4 4,0 0,4'), stamp)).toThrow('crosses');
  expect(() => move(withArea(records, area('0,0 4,0 4,4 0,4'), stamp), 0, at(6, 2))).toThrow(
    'crosses',
  );

  const old = { ...records, areas: [{ id: 'old', trenchId: 't', ...area('0,0 4,4 4,0 0,4') }] };
  expect(withArea(old, { ...old.areas[0], label: 'Pit' }, stamp).areas[0].label).toBe('Pit');
  expect(shapeRefusal(move(move(old, 1, at(5, 0)), 2, at(4, 4)).areas[0])).toBeUndefined();
});

it('bounds a trench across the antimeridian the short way', () => {
  const bounds = boundsOf([179.999, -179.997].map((lon) => ({ lat: -16.8, lon })));
  expect(bounds.east - bounds.west).toBeCloseTo(0.004, 9);
  expect(centreOf(bounds).lon).toBeCloseTo(-179.999, 9);
  expect(centreOf(boundsOf([-1, 3].map((lon) => ({ lat: 51, lon })))).lon).toBe(1);
});
