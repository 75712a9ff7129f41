import type { Bounds } from '@/trench/geometry';
import type { Position } from '@/trench/schema';
import { zoomOf, type Size } from './camera';
import type { MapCamera } from './MapViewProps';
import { mercatorAt } from './mercator';

/** The part of the world that is drawn: what is in view, and a margin to be dragged into view. */
export interface Extent extends Bounds {
  zoom: number;
}

const SNAP_DP = 128;
const MARGIN_DP = 192;
/** The zoom is rounded to halves, so the view can be this much larger than it seems. */
const ROUNDING = 2 ** 0.25;

export const holds = ({ west, south, east, north }: Bounds, { lat, lon }: Position): boolean =>
  lat >= south && lat <= north && lon >= west && lon <= east;

/** It moves in steps, so most moves of the camera leave it, and all that is drawn, as it was. */
export function extentOf(camera: MapCamera, { width, height }: Size): Extent {
  const zoom = Math.round(zoomOf(camera) * 2) / 2;
  const world = mercatorAt(zoom);
  const [x, y] = world.toXy(camera.centre);
  const edge = (middle: number, lengthDp: number, side: -1 | 1): number =>
    SNAP_DP *
    (Math.round(middle / SNAP_DP) +
      side * Math.ceil(((lengthDp / 2) * ROUNDING + MARGIN_DP) / SNAP_DP));
  const from = world.toPosition([edge(x, width, -1), edge(y, height, -1)]);
  const to = world.toPosition([edge(x, width, 1), edge(y, height, 1)]);
  return { zoom, west: from.lon, north: from.lat, east: to.lon, south: to.lat };
}
