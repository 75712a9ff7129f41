import clamp from 'lodash/clamp';
import range from 'lodash/range';
import { offsetLine } from '@/drawing/offsetLine';
import { destination, planeAt } from '@/trench/geometry';
import type { Position } from '@/trench/schema';
import type { Extent } from './extent';
import { noLinework, type Linework, type Stroke } from './Linework';
import type { MapLine, MapPoint, MapShapes, PhonePosition } from './MapViewProps';
import { mercatorAt, metresPerDpAt } from './mercator';

const AREA_EDGE_DP = 2;
/** A bend smaller than this is lost in the width of the line. */
const FINEST_DP = 2;
const BAR_DP = 44;
/** A smaller circle would only blur its point. */
const LEAST_CIRCLE_DP = 12;

/** The unbroken runs of a path that touch the extent, less the points too close to tell apart. */
function runsIn(path: readonly Position[], extent: Extent): Position[][] {
  const { west, south, east, north, zoom } = extent;
  const finestLon = (FINEST_DP * 360) / (512 * 2 ** zoom);
  const finestLat = finestLon * Math.cos(((south + north) / 2) * (Math.PI / 180));
  const runs: Position[][] = [];
  let run: Position[] | undefined;
  for (let i = 1; i < path.length; i++) {
    const from = path[i - 1]!;
    const to = path[i]!;
    const isOutside =
      (from.lon < west && to.lon < west) ||
      (from.lon > east && to.lon > east) ||
      (from.lat < south && to.lat < south) ||
      (from.lat > north && to.lat > north);
    if (isOutside) {
      run = undefined;
      continue;
    }
    if (!run) runs.push((run = [from]));
    const kept = run[run.length - 1]!;
    const isApart =
      Math.abs(to.lon - kept.lon) > finestLon || Math.abs(to.lat - kept.lat) > finestLat;
    if (isApart || i === path.length - 1) run.push(to);
  }
  return runs;
}

function strokesOf({ path, offsetDp, colour, widthDp, dashDp }: MapLine, extent: Extent): Stroke[] {
  const { toXy, toPosition } = mercatorAt(extent.zoom);
  const beside = (run: Position[], byDp: number): Position[] =>
    offsetLine(run.map(toXy), Array(run.length).fill(byDp)).map(toPosition);
  return runsIn(path, extent)
    .map((run) => (offsetDp ? beside(run, offsetDp) : run))
    .filter((run) => run.length > 1)
    .map((run) => ({ path: run, colour, widthDp, dashDp }));
}

/** In as few sides as look round at this zoom, since every corner is sent to the map at each edit. */
function circle(centre: Position, radiusM: number, zoom: number): Position[] {
  const radiusDp = radiusM / metresPerDpAt(centre.lat, zoom);
  const sides = clamp(Math.ceil(4.5 * Math.sqrt(radiusDp)), 12, 60);
  const { toPosition } = planeAt(centre);
  return range(sides + 1).map((side) => {
    const turn = (2 * Math.PI * side) / sides;
    return toPosition({ eastM: radiusM * Math.sin(turn), northM: radiusM * Math.cos(turn) });
  });
}

/** The circle that the phone says it is within. */
export function phoneLinework(phone: PhonePosition | undefined, { zoom }: Extent): Linework {
  if (!phone?.accuracyM) return noLinework;
  const path = circle(phone, phone.accuracyM, zoom);
  return {
    fills: [{ rings: [path], colour: '#1A73E812' }],
    strokes: [{ path, colour: '#1A73E866', widthDp: 1 }],
  };
}

function circleOf({ position, accuracyM = 0 }: MapPoint, zoom: number): Stroke[] {
  if (accuracyM < LEAST_CIRCLE_DP * metresPerDpAt(position.lat, zoom)) return [];
  return [{ path: circle(position, accuracyM, zoom), colour: '#3E486266', widthDp: 1 }];
}

function barOf({ position, bar }: MapPoint, zoom: number): Stroke[] {
  if (!bar) return [];
  const halfM = (BAR_DP / 2) * metresPerDpAt(position.lat, zoom);
  const path = [0, 180].map((turnDeg) => destination(position, halfM, bar.headingDeg + turnDeg));
  return [{ path, colour: bar.colour, widthDp: 3 }];
}

/** `points` are those that have a marker. */
export function trenchLinework({ areas, lines, points }: MapShapes, extent: Extent): Linework {
  const edges = areas.map(({ id, corners, colour }): MapLine => {
    return { id, colour, widthDp: AREA_EDGE_DP, path: [...corners, ...corners.slice(0, 1)] };
  });
  return {
    fills: areas.flatMap(({ corners, fill }) =>
      fill && corners.length > 2 ? [{ rings: [corners], colour: fill }] : [],
    ),
    strokes: [
      ...points.flatMap((point) => circleOf(point, extent.zoom)),
      ...[...edges, ...lines].flatMap((line) => strokesOf(line, extent)),
      ...points.flatMap((point) => barOf(point, extent.zoom)),
    ],
  };
}

/** Dark lines are lost on a photograph without them. */
export function withWhiteEdges({ fills, strokes }: Linework): Linework {
  const edges = strokes.map(({ path, widthDp }) => ({
    path,
    colour: '#FFFFFF',
    widthDp: widthDp + 3,
  }));
  return { fills, strokes: [...edges, ...strokes] };
}
