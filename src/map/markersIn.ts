import type { Xy } from '@/drawing/shapes';
import type { Extent } from './extent';
import type { MapPoint } from './MapViewProps';
import { mercatorAt } from './mercator';

/** Each marker is a view of the platform's, so their number is what a crowded map costs. */
export const MAX_MARKERS = 60;
const FIRST_CELL_DP = 32;
const NAME_DP = { width: 44, height: 20 };

interface Placed {
  point: MapPoint;
  at: Xy;
}

/** One to a cell, in cells that grow until few enough are left. */
function thinned(placed: Placed[], cellDp: number): Placed[] {
  if (placed.length <= MAX_MARKERS) return placed;
  const taken = new Set<string>();
  const kept = placed.filter(({ at }) => {
    const cell = `${Math.floor(at[0] / cellDp)} ${Math.floor(at[1] / cellDp)}`;
    return !taken.has(cell) && taken.add(cell);
  });
  return thinned(kept, cellDp * 2);
}

/**
 * The points that get a marker. In a crowd the selected one comes first, then those with a symbol,
 * then the earliest, so that a new point displaces none. A name that would cover another is blank.
 */
export function markersIn(points: readonly MapPoint[], extent: Extent): MapPoint[] {
  const { toXy } = mercatorAt(extent.zoom);
  const selected: Placed[] = [];
  const symbols: Placed[] = [];
  const dots: Placed[] = [];
  for (const point of points) {
    const { lat, lon } = point.position;
    if (lat < extent.south || lat > extent.north || lon < extent.west || lon > extent.east)
      continue;
    const rank = point.selected ? selected : point.symbol ? symbols : dots;
    rank.push({ point, at: toXy(point.position) });
  }
  const named: Xy[] = [];
  return selected.concat(thinned(symbols.concat(dots), FIRST_CELL_DP)).map(({ point, at }) => {
    const covers = ([x, y]: Xy): boolean =>
      Math.abs(x - at[0]) < NAME_DP.width && Math.abs(y - at[1]) < NAME_DP.height;
    if (!point.selected && named.some(covers)) return { ...point, name: '' };
    named.push(at);
    return point;
  });
}
