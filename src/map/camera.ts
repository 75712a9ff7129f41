import clamp from 'lodash/clamp';
import { boundsOf } from '@/trench/geometry';
import type { Position } from '@/trench/schema';
import type { Camera } from './MapViewProps';
import { mercatorAt, metresPerDpAt, zoomAt, type Mercator } from './mercator';

export interface Size {
  width: number;
  height: number;
}

/** A house and its garden fill a phone's screen. */
export const WORKING_METRES_PER_DP = 0.1;
export const MIN_ZOOM = 2;
/** Half a metre is then 54 dp at the equator, and over 100 dp in Norway. */
export const MAX_ZOOM = 23;

/** Room for a marker and its name, and for the controls along the map's top and bottom. */
const EDGE_DP = { width: 56, height: 104 };
/** A fitted trench is shown no larger than this, so that its surroundings show too. */
const CLOSEST_FIT_METRES_PER_DP = 0.04;
const norway: Position[] = [
  { lat: 58, lon: 5 },
  { lat: 71, lon: 31 },
];

export const zoomOf = ({ centre, metresPerDp }: Camera): number => zoomAt(centre.lat, metresPerDp);

export function cameraAt({ lat, lon }: Position, zoom: number): Camera {
  // A map dragged round the world counts on past 180°.
  const wrapped = lon - 360 * Math.round(lon / 360);
  const metresPerDp = metresPerDpAt(lat, clamp(zoom, MIN_ZOOM, MAX_ZOOM));
  return { centre: { lat, lon: wrapped }, metresPerDp };
}

/** Between positions and dp from the view's top left corner. */
export function screenOf(camera: Camera, { width, height }: Size): Mercator {
  const world = mercatorAt(zoomOf(camera));
  const [x, y] = world.toXy(camera.centre);
  const [left, top] = [x - width / 2, y - height / 2];
  return {
    toXy(position) {
      const xy = world.toXy(position);
      return [xy[0] - left, xy[1] - top];
    },
    toPosition: (xy) => world.toPosition([xy[0] + left, xy[1] + top]),
  };
}

const innerDp = (size: Size, side: keyof Size): number =>
  Math.max(size[side] - 2 * EDGE_DP[side], size[side] * 0.45);

export function cameraFitting(positions: readonly Position[], size: Size): Camera {
  const { west, south, east, north } = boundsOf(positions) ?? boundsOf(norway)!;
  const world = mercatorAt(0);
  const [left, top] = world.toXy({ lat: north, lon: west });
  const [right, bottom] = world.toXy({ lat: south, lon: east });
  const centre = world.toPosition([(left + right) / 2, (top + bottom) / 2]);
  const scale = Math.min(
    innerDp(size, 'width') / (right - left),
    innerDp(size, 'height') / (bottom - top),
  );
  const closest = scale === Infinity ? WORKING_METRES_PER_DP : CLOSEST_FIT_METRES_PER_DP;
  return cameraAt(centre, Math.min(Math.log2(scale), zoomAt(centre.lat, closest)));
}

export function isWellInView(position: Position, camera: Camera, size: Size): boolean {
  const [x, y] = screenOf(camera, size).toXy(position);
  return (
    Math.abs(2 * x - size.width) <= innerDp(size, 'width') &&
    Math.abs(2 * y - size.height) <= innerDp(size, 'height')
  );
}

/** The least of 1, 2, 5, 10, 20 … m (or tenths of them) that takes at least `minDp` on screen. */
export function roundLengthM(metresPerDp: number, minDp: number): number {
  const leastM = metresPerDp * minDp;
  const power = 10 ** Math.floor(Math.log10(leastM));
  return power * ([1, 2, 5].find((step) => step * power >= leastM) ?? 10);
}
