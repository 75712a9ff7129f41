import clamp from 'lodash/clamp';
import type { Xy } from '@/drawing/shapes';
import type { Position } from '@/trench/schema';

const EQUATOR_M = 40_075_016.686;
const RADIANS = Math.PI / 180;
/** Where Web Mercator's square ends. */
const MAX_LAT = 85.051;

/** Zoom as MapLibre counts it: at 0 the world is 512 dp wide. */
const worldDp = (zoom: number): number => 512 * 2 ** zoom;
const parallelM = (lat: number): number =>
  EQUATOR_M * Math.cos(clamp(lat, -MAX_LAT, MAX_LAT) * RADIANS);

export const metresPerDpAt = (lat: number, zoom: number): number => parallelM(lat) / worldDp(zoom);

export const zoomAt = (lat: number, metresPerDp: number): number =>
  Math.log2(parallelM(lat) / metresPerDp / worldDp(0));

/** Between positions and dp from the world's north-west corner. */
export interface Mercator {
  toXy(position: Position): Xy;
  toPosition(xy: Xy): Position;
}

export function mercatorAt(zoom: number): Mercator {
  const size = worldDp(zoom);
  return {
    toXy({ lat, lon }) {
      const onMap = Math.max(-MAX_LAT, Math.min(MAX_LAT, lat));
      const north = Math.asinh(Math.tan(onMap * RADIANS)) / (2 * Math.PI);
      return [(lon / 360 + 0.5) * size, (0.5 - north) * size];
    },
    toPosition: ([x, y]) => ({
      lat: Math.atan(Math.sinh((0.5 - y / size) * 2 * Math.PI)) / RADIANS,
      lon: (x / size - 0.5) * 360,
    }),
  };
}
