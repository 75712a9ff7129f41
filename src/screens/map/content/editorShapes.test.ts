import { expect, it } from 'vitest';
import { pointSymbols } from '@/drawing/installationStyle';
import { mainLineEnd } from '@/trench/edits/points';
import { bearingDeg, destination, distanceM } from '@/trench/geometry';
import { seededTrench } from '~testing/seededTrench';
import { blankTape } from '../tape/readTape';
import { editorShapes } from './editorShapes';

const { records } = seededTrench(1, { points: 4 });
const [water, sewer] = records.linearInstallations;
const [p1, p2, , p4] = records.points;
const shapes = (situation = {}) =>
  editorShapes({
    records,
    slot: mainLineEnd(records),
    entitled: true,
    language: 'en',
    ...situation,
  });
const names = (points, flag) => points.filter((point) => point[flag]).map(({ name }) => name);

it('draws pipes side by side only where they share the trench', () => {
  const short = { ...sewer, wholeLineId: undefined, fromPointId: p1.id, toPointId: p2.id };
  const { lines } = shapes({ records: { ...records, linearInstallations: [water, short] } });
  const pipes = lines
    .slice(1)
    .map(({ path, offsetDp }) => [path.map((p) => p.name).join(' '), offsetDp]);
  expect(pipes).toEqual([
    ['P1 P2', -2.5],
    ['P2 P3 P4', 0],
    ['P1 P2', 2.5],
  ]);
});

it('gives a point the symbol of what is there', () => {
  const symbols = shapes().points.map(({ symbol }) => symbol);
  expect(symbols).toEqual([pointSymbols.chamber, undefined, undefined, undefined]);
});

it('marks the newest point, but lets only one whose sheet is open be dragged', () => {
  expect(names(shapes().points, 'selected')).toEqual(['P4']);
  expect(names(shapes().points, 'draggable')).toEqual([]);
  expect(names(shapes({ selectedId: p2.id }).points, 'draggable')).toEqual(['P2']);
  expect(names(shapes({ selectedId: p2.id, entitled: false }).points, 'draggable')).toEqual([]);
});

it.each(['10,4', '10.40', ' 10,4 m'])('previews a taped %j at its distance', (length) => {
  const draft = shapes({ task: { ...blankTape('turn'), length } }).points[4];
  expect(distanceM(p4, draft.position)).toBeCloseTo(10.4, 3);
});

it.each([
  { length: '' },
  { length: '0' },
  { length: '1,5,2' },
  { length: '1001' },
  { length: '5', turn: 'left', angle: '200' },
])('previews nothing for %j', (typed) =>
  expect(shapes({ task: { ...blankTape('turn'), ...typed } }).points).toHaveLength(4),
);

it('draws what was there already as an open, named line, and a crossing across the trench', () => {
  const corners = [p1, p4].map(({ lat, lon }) => ({ lat, lon }));
  const kerb = { id: 'kerb', kind: 'existing', label: 'Kerb', corners };
  const crossing = { id: 'x', pointId: p1.id, kind: 'crossing', crossingDeg: 45 };
  const drawn = shapes({ records: { ...records, areas: [kerb], pointInstallations: [crossing] } });
  expect(drawn.areas).toEqual([]);
  expect(drawn.lines[0]).toMatchObject({ label: 'Kerb', path: corners });
  expect(drawn.points[0].bar.headingDeg).toBeCloseTo(bearingDeg(p1, p2) + 45);
});

it('has shapes in step with the size, with branches 200 deep and a pipe to each', () => {
  function drawnPositions(depth) {
    const lines = [...records.lines];
    const points = [...records.points];
    const pipes = [];
    for (let i = 0; i < depth; i++) {
      const parent = points.at(-1);
      const [id, lineId] = [`point${i}`, `line${i}`];
      lines.push({ id: lineId, kind: 'branch', parentPointId: parent.id, label: '' });
      points.push({ ...parent, ...destination(parent, 3, i * 7), id, lineId, seq: 1 });
      pipes.push({ ...water, id: `pipe${i}`, wholeLineId: undefined, toPointId: id });
    }
    const drawn = shapes({ records: { ...records, lines, points, linearInstallations: pipes } });
    return drawn.lines.reduce((sum, { path }) => sum + path.length, drawn.points.length);
  }
  expect(drawnPositions(200)).toBeLessThan(10 * drawnPositions(20));
});
