import range from 'lodash/range';
import { centreOf, planeAt } from '@/trench/geometry';
import type { Position } from '@/trench/schema';
import { roundLengthM } from './camera';
import type { Extent } from './extent';
import { noLinework, type Linework, type Stroke } from './Linework';
import { metresPerDpAt } from './mercator';

const LEAST_SQUARE_DP = 48;
/** Past this the earth's curve would make the squares untrue. */
const MAX_SQUARE_M = 5000;
const COLOUR = '#3E486240';

/** The side of a square of the grid, and the length of the scale bar. */
export function squareM(extent: Extent): number {
  return roundLengthM(metresPerDpAt(centreOf(extent).lat, extent.zoom), LEAST_SQUARE_DP);
}

export function gridLinework(extent: Extent): Linework {
  const { west, south, east, north } = extent;
  const stepM = squareM(extent);
  if (stepM > MAX_SQUARE_M) return noLinework;
  // The grid hangs on a fixed spot nearby, so that it stays put on the ground.
  const { lat, lon } = centreOf(extent);
  const plane = planeAt({ lat: Math.round(lat * 10) / 10, lon: Math.round(lon * 10) / 10 });
  const from = plane.toOffset({ lat: south, lon: west });
  const to = plane.toOffset({ lat: north, lon: east });
  const steps = (fromM: number, toM: number): number[] =>
    range(Math.ceil(fromM / stepM), toM / stepM, 1).map((step) => step * stepM);
  const at = (eastM: number, northM: number): Position => plane.toPosition({ eastM, northM });
  const paths = [
    ...steps(from.eastM, to.eastM).map((eastM) => [at(eastM, from.northM), at(eastM, to.northM)]),
    ...steps(from.northM, to.northM).map((northM) => [
      at(from.eastM, northM),
      at(to.eastM, northM),
    ]),
  ];
  return {
    fills: [],
    strokes: paths.map((path): Stroke => ({ path, colour: COLOUR, widthDp: 1 })),
  };
}
