import { offsetLine } from '@/drawing/offsetLine';
import type { Position } from '@/trench/schema';
import type { Extent } from './extent';
import type { MapArea, MapLine } from './MapViewProps';
import { mercatorAt } from './mercator';
import type { Sheet, Stroke } from './Sheet';

const AREA_EDGE_DP = 2;
/** A bend smaller than this is lost in the width of the line. */
const FINEST_DP = 2;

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

export function trenchSheet(
  areas: readonly MapArea[],
  lines: readonly MapLine[],
  extent: Extent,
): Sheet {
  const edges = areas.map(({ id, corners, colour }): MapLine => {
    return { id, colour, widthDp: AREA_EDGE_DP, path: [...corners, ...corners.slice(0, 1)] };
  });
  return {
    fills: areas.flatMap(({ corners, fill }) =>
      fill && corners.length > 2 ? [{ rings: [corners], colour: fill }] : [],
    ),
    strokes: [...edges, ...lines].flatMap((line) => strokesOf(line, extent)),
  };
}

/** Dark lines are lost on a photograph without them. */
export function withWhiteEdges({ fills, strokes }: Sheet): Sheet {
  const edges = strokes.map(({ path, widthDp }) => ({
    path,
    colour: '#FFFFFF',
    widthDp: widthDp + 3,
  }));
  return { fills, strokes: [...edges, ...strokes] };
}
