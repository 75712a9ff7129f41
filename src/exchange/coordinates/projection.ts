import proj4, { type Converter } from 'proj4';
import type { Offset } from '@/trench/geometry';
import type { Position } from '@/trench/schema';
import { partsOf, type Grid } from './grids';

/** West, east, south and north, in kilometres. Far outside, a projection gives nonsense or infinity. */
const reaches = {
  ntm: { west: 0, east: 200, south: 900, north: 2600 },
  euref: { west: -900, east: 1900, south: 3000, north: 9500 },
  north: { west: -900, east: 1900, south: -1000, north: 10_000 },
  south: { west: -900, east: 1900, south: 0, north: 11_000 },
};

interface Projection {
  converter: Converter;
  isOn(spot: Offset): boolean;
}

/**
 * EUREF89 is taken as WGS 84, as PROJ does by default: they have drifted under a metre apart, far
 * less than a phone's error.
 */
function projectionOf(grid: Grid): Projection {
  const { family, zone } = partsOf(grid)!;
  const { west, east, south, north } = reaches[family];
  return {
    converter: proj4(
      family === 'ntm'
        ? `+proj=tmerc +lat_0=58 +lon_0=${zone + 0.5} +k=1 +x_0=100000 +y_0=1000000 +datum=WGS84`
        : `+proj=utm +zone=${zone}${family === 'south' ? ' +south' : ''} +datum=WGS84`,
    ),
    isOn: ({ eastM, northM }) =>
      eastM >= west * 1000 &&
      eastM <= east * 1000 &&
      northM >= south * 1000 &&
      northM <= north * 1000,
  };
}

const projections: Record<Grid, Projection> = {};

/** Easting and northing, to the millimetre. Nothing for a position that the grid does not reach. */
export function toGrid(grid: Grid, { lat, lon }: Position): Offset | undefined {
  const { converter, isOn } = (projections[grid] ??= projectionOf(grid));
  const { x, y } = converter.forward({ x: lon, y: lat });
  const spot = { eastM: Math.round(x * 1000) / 1000, northM: Math.round(y * 1000) / 1000 };
  return isOn(spot) ? spot : undefined;
}

export function fromGrid(grid: Grid, spot: Offset): Position | undefined {
  const { converter, isOn } = (projections[grid] ??= projectionOf(grid));
  if (!isOn(spot)) return undefined;
  const { x, y } = converter.inverse({ x: spot.eastM, y: spot.northM });
  return { lat: y, lon: x };
}
