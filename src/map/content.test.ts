import { describe, expect, it } from 'vitest';
import { seededTrench } from '~testing/seededTrench';
import { destination, distanceM, planeAt } from '@/trench/geometry';
import { cameraAt, cameraFitting, screenOf } from './camera';
import { extentOf } from './extent';
import { gridLinework, squareM } from './gridLinework';
import { labelsIn, markersIn, pointAt, MAX_MARKERS } from './markers';
import { trenchLinework } from './trenchLinework';

const size = { width: 360, height: 400 };
const oslo = { lat: 59.9139, lon: 10.7522 };
const extentAt = (centre, metresPerDp = 0.1) => extentOf({ centre, metresPerDp }, size);
const long = seededTrench(1, { points: 2000 }).records.points;
const asMarkers = (points) => points.map((p) => ({ id: p.id, name: p.name, position: p }));
const lineAlong = (path, more = {}) => ({
  id: 'line',
  colour: '#000000',
  widthDp: 3,
  path,
  ...more,
});

const only = (line) => ({ areas: [], points: [], lines: [line] });

describe('what is drawn', () => {
  it.each([2.2, 11.74, 19.26, 23])('covers the view with room to spare at zoom %d', (zoom) => {
    const camera = cameraAt(oslo, zoom);
    const { west, north, east, south } = extentOf(camera, size);
    const { toXy } = screenOf(camera, size);
    const [right, bottom] = toXy({ lat: south, lon: east });
    expect(Math.max(...toXy({ lat: north, lon: west }))).toBeLessThan(-100);
    expect(Math.min(right - size.width, bottom - size.height)).toBeGreaterThan(100);
  });

  it('is a small part of a 2,000-point line at working scale', () => {
    const { strokes } = trenchLinework(only(lineAlong(long)), extentAt(long.at(-1)));
    expect(strokes.flatMap(({ path }) => path).length).toBeLessThan(150);
    expect(strokes.at(-1).path.at(-1)).toBe(long.at(-1));
  });

  it('keeps a stretch that crosses the view with both ends outside', () => {
    const path = [destination(oslo, 900, 30), destination(oslo, 900, 210)];
    expect(trenchLinework(only(lineAlong(path)), extentAt(oslo)).strokes[0].path).toEqual(path);
  });

  it('lays a pipe to the right of the way that the line runs', () => {
    const line = lineAlong([oslo, destination(oslo, 10, 0)], { offsetDp: 10 });
    const [start] = trenchLinework(only(line), extentAt(oslo)).strokes[0].path;
    expect(planeAt(oslo).toOffset(start).eastM).toBeCloseTo(1, 0);
  });
});

describe('markers', () => {
  const whole = extentOf(cameraFitting(long, size), size);

  it('are few however many points are in view, and keep the selected and the newest', () => {
    const points = asMarkers(long);
    points[1234].selected = true;
    const markers = markersIn(points, whole);
    expect(markers.length).toBeLessThanOrEqual(MAX_MARKERS + 2);
    expect(markers.slice(0, 2)).toMatchObject([points[1234], points[1999]]);
  });

  it('stay as they were when a point is added', () => {
    const idsOf = (points) => markersIn(asMarkers(points), whole).map(({ id }) => id);
    const before = idsOf(long.slice(0, -1)).slice(1);
    expect(idsOf(long)).toEqual(expect.arrayContaining(before));
  });

  it('show two points on one spot, under the newer name', () => {
    const points = asMarkers(['P1', 'P2'].map((name) => ({ ...oslo, id: name, name })));
    expect(
      markersIn(points, extentAt(oslo)).map(({ name, showsName }) => showsName && name),
    ).toEqual(['P2', false]);
  });
});

describe('labels and taps', () => {
  const camera = { centre: oslo, metresPerDp: 0.1 };
  const { toXy, toPosition } = screenOf(camera, size);
  const pointsAt = (spots) =>
    Object.entries(spots).map(([id, xy]) => ({ id, name: id, position: toPosition(xy) }));
  const lineFrom = (from, to, label) => lineAlong([from, to].map(toPosition), { id: label, label });

  it('names a long main on the part in view, clear of a point, and leaves out what is crowded', () => {
    const markers = markersIn(pointsAt({ P1: [180, 300] }), extentAt(oslo));
    const lines = [
      lineFrom([-9000, 300], [500, 300], 'Main'),
      lineFrom([20, 100], [120, 100], '10.00 m'),
      lineFrom([20, 102], [120, 102], '10.01 m'),
      lineFrom([200, 50], [210, 50], '1.00 m'),
    ];
    const labels = labelsIn({ lines }, markers, camera, size);
    expect(labels.map(({ text, position }) => [text, ...toXy(position).map(Math.round)])).toEqual([
      ['Main', 126, 300],
      ['10.00 m', 70, 100],
    ]);
  });

  it('takes a tap on a name for its point, unless another point lies right under it', () => {
    const points = pointsAt({ P2: [120, 180], 'Stop valve': [100, 200] });
    const tapped = (xy) =>
      pointAt(points, markersIn(points, extentAt(oslo)), toPosition(xy), camera);
    expect([tapped([170, 180]), tapped([122, 181])]).toEqual(['Stop valve', 'P2']);
  });

  it('draws a point’s accuracy as a circle in metres, and a crossing as a bar', () => {
    const bar = { headingDeg: 90, colour: '#555555' };
    const points = [{ id: 'a', name: 'P1', position: oslo, accuracyM: 6, bar }];
    const [circle, stroke] = trenchLinework(
      { areas: [], lines: [], points },
      extentAt(oslo),
    ).strokes;
    for (const position of circle.path) expect(distanceM(oslo, position)).toBeCloseTo(6, 2);
    expect(stroke.path.map((end) => Math.round(toXy(end)[1]))).toEqual([200, 200]);
  });
});

describe('the grid', () => {
  it.each([oslo, { lat: 78.22, lon: 15.65 }, { lat: -33.9, lon: -70.6 }])(
    'has true squares at %o',
    (centre) => {
      const extent = extentAt(centre);
      const starts = gridLinework(extent).strokes.map(({ path }) => path[0]);
      expect([5, 10]).toContain(squareM(extent));
      expect(distanceM(starts[0], starts[1]) / squareM(extent)).toBeCloseTo(1, 2);
      expect(distanceM(starts.at(-2), starts.at(-1)) / squareM(extent)).toBeCloseTo(1, 2);
    },
  );

  it('stays put on the ground as the map is dragged', () => {
    const meridians = (centre) =>
      gridLinework(extentAt(centre))
        .strokes.filter(({ path }) => path[0].lon === path[1].lon)
        .map(({ path }) => path[0].lon);
    expect(meridians(oslo)).toContain(meridians(destination(oslo, 23, 80))[0]);
  });
});
