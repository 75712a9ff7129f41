import memoize from 'lodash/memoize';
import proj4 from 'proj4';
import type { Offset } from '@/trench/geometry';
import type { Position } from '@/trench/schema';
import { partsOf, type Grid } from './grids';

/**
 * EUREF89 is taken as WGS 84, as PROJ does by default: they have drifted under a metre apart, far
 * less than a phone's error.
 */
const projectionOf = memoize((grid: Grid) => {
  const { family, zone } = partsOf(grid)!;
  return proj4(
    family === 'ntm'
      ? `+proj=tmerc +lat_0=58 +lon_0=${zone + 0.5} +k=1 +x_0=100000 +y_0=1000000 +datum=WGS84`
      : `+proj=utm +zone=${zone}${family === 'south' ? ' +south' : ''} +datum=WGS84`,
  );
});

/** West, east, south and north, in kilometres. Far outside, a projection gives nonsense or infinity. */
const reaches = {
  ntm: [0, 200, 900, 2600],
  euref: [-900, 1900, 3000, 9500],
  north: [-900, 1900, -1000, 10_000],
  south: [-900, 1900, 0, 11_000],
} as const;

function isOn(grid: Grid, { eastM, northM }: Offset): boolean {
  const [west, east, south, north] = reaches[partsOf(grid)!.family];
  const [eastKm, northKm] = [eastM / 1000, northM / 1000];
  return eastKm >= west && eastKm <= east && northKm >= south && northKm <= north;
}

/** Easting and northing, to the millimetre. Nothing for a position that the grid does not reach. */
export function toGrid(grid: Grid, { lat, lon }: Position): Offset | undefined {
  const [east, north] = projectionOf(grid).forward<[number, number]>([lon, lat]);
  const spot = { eastM: Math.round(east * 1000) / 1000, northM: Math.round(north * 1000) / 1000 };
  return isOn(grid, spot) ? spot : undefined;
}

export function fromGrid(grid: Grid, spot: Offset): Position | undefined {
  if (!isOn(grid, spot)) return undefined;
  const [lon, lat] = projectionOf(grid).inverse<[number, number]>([spot.eastM, spot.northM]);
  return { lat, lon };
}
