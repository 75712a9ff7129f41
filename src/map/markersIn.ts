import type { Xy } from '@/drawing/shapes';
import type { Extent } from './extent';
import type { MapPoint } from './MapViewProps';
import { mercatorAt } from './mercator';

/** Each marker is a view of the platform's, so their number is what a crowded map costs. */
export const MAX_MARKERS = 60;
const FIRST_CELL_DP = 32;
const NAME_HEIGHT_DP = 20;
const LETTER_DP = 8.4;
const NAME_MARGIN_DP = 16;

export interface Marker extends MapPoint {
  /** Not where it would cover another name. */
  showsName: boolean;
}

interface Placed {
  point: MapPoint;
  at: Xy;
}

function namesCollide(a: Placed, b: Placed): boolean {
  const [left, right] = a.at[0] < b.at[0] ? [a, b] : [b, a];
  return (
    Math.abs(a.at[1] - b.at[1]) < NAME_HEIGHT_DP &&
    right.at[0] - left.at[0] < left.point.name.length * LETTER_DP + NAME_MARGIN_DP
  );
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
 * The points that get a marker. In a crowd the selected and the newest always do; then those with
 * a symbol, then the earliest, so that the choice holds still as the trench grows.
 */
export function markersIn(points: readonly MapPoint[], extent: Extent): Marker[] {
  const { toXy } = mercatorAt(extent.zoom);
  const newest = points.at(-1);
  const certain: Placed[] = [];
  const symbols: Placed[] = [];
  const dots: Placed[] = [];
  for (const point of points) {
    const { lat, lon } = point.position;
    if (lat < extent.south || lat > extent.north || lon < extent.west || lon > extent.east)
      continue;
    const placed = { point, at: toXy(point.position) };
    if (point.selected) certain.unshift(placed);
    else (point === newest ? certain : point.symbol ? symbols : dots).push(placed);
  }
  const named: Placed[] = [];
  return certain.concat(thinned(symbols.concat(dots), FIRST_CELL_DP)).map((placed) => {
    const showsName = !!placed.point.name && !named.some((other) => namesCollide(placed, other));
    if (showsName) named.push(placed);
    return { ...placed.point, showsName };
  });
}
