import clamp from 'lodash/clamp';
import type { Xy } from '@/drawing/shapes';
import { boundsOf } from '@/trench/geometry';
import type { Position } from '@/trench/schema';
import type { MapCamera, Insets, MapUnderlay } from './MapViewProps';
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

/** Room for a marker and its name, and for the credit along the foot. */
const MARGIN_DP: Insets = { top: 36, right: 36, bottom: 34, left: 20 };
/** A fitted trench is shown no larger than this, so that its surroundings show too. */
const CLOSEST_FIT_METRES_PER_DP = 0.04;
const norway: Position[] = [
  { lat: 58, lon: 5 },
  { lat: 71, lon: 31 },
];

export const zoomOf = ({ centre, metresPerDp }: MapCamera): number =>
  zoomAt(centre.lat, metresPerDp);

export function cameraAt({ lat, lon }: Position, zoom: number): MapCamera {
  // A map dragged round the world counts on past 180°.
  const wrapped = lon - 360 * Math.round(lon / 360);
  const metresPerDp = metresPerDpAt(lat, clamp(zoom, MIN_ZOOM, MAX_ZOOM));
  return { centre: { lat, lon: wrapped }, metresPerDp };
}

/** Between positions and dp from the view's top left corner. */
export function screenOf(camera: MapCamera, { width, height }: Size): Mercator {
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

/** The matrix that lays a square of this side, centred on the origin, on a picture's corners. */
export function cornerMatrix(
  corners: MapUnderlay['corners'],
  side: number,
  camera: MapCamera,
  size: Size,
): [number, number, number, number, number, number] {
  const { toXy } = screenOf(camera, size);
  const [[x, y], right, down] = [toXy(corners[0]), toXy(corners[1]), toXy(corners[3])];
  return [
    (right[0] - x) / side,
    (right[1] - y) / side,
    (down[0] - x) / side,
    (down[1] - y) / side,
    (right[0] + down[0]) / 2,
    (right[1] + down[1]) / 2,
  ];
}

/** The part of the view where a point and its name can be seen. It is never less than a third. */
function clearPart(size: Size, insets: Partial<Insets> = {}): Size & { middle: Xy } {
  const span = (lengthDp: number, ...edges: (keyof Insets)[]): [middle: number, length: number] => {
    const [before = 0, after = 0] = edges.map((edge) => (insets[edge] ?? 0) + MARGIN_DP[edge]);
    const share = Math.min(1, (lengthDp * (2 / 3)) / (before + after));
    return [(lengthDp + (before - after) * share) / 2, lengthDp - (before + after) * share];
  };
  const [x, width] = span(size.width, 'left', 'right');
  const [y, height] = span(size.height, 'top', 'bottom');
  return { middle: [x, y], width, height };
}

/** As near the middle, where the crosshair is and a zoom leads, as the controls allow. */
export function cameraFitting(
  positions: readonly Position[],
  size: Size,
  insets?: Partial<Insets>,
): MapCamera {
  const { west, south, east, north } = boundsOf(positions) ?? boundsOf(norway)!;
  const world = mercatorAt(0);
  const [left, top] = world.toXy({ lat: north, lon: west });
  const [right, bottom] = world.toXy({ lat: south, lon: east });
  const [x, y] = [(left + right) / 2, (top + bottom) / 2];
  const clear = clearPart(size, insets);
  const fitting = Math.min(clear.width / (right - left), clear.height / (bottom - top));
  const closest = fitting === Infinity ? WORKING_METRES_PER_DP : CLOSEST_FIT_METRES_PER_DP;
  const scale = Math.min(fitting, 2 ** zoomAt(world.toPosition([x, y]).lat, closest));
  const shift = (side: keyof Size, middleDp: number, length: number): number => {
    const [offDp, spareDp] = [size[side] / 2 - middleDp, (clear[side] - length * scale) / 2];
    return (offDp - clamp(offDp, -spareDp, spareDp)) / scale;
  };
  const centre = world.toPosition([
    x + shift('width', clear.middle[0], right - left),
    y + shift('height', clear.middle[1], bottom - top),
  ]);
  return cameraAt(centre, Math.log2(scale));
}

export function isWellInView(
  position: Position,
  camera: MapCamera,
  size: Size,
  insets?: Partial<Insets>,
): boolean {
  const [x, y] = screenOf(camera, size).toXy(position);
  const { middle, width, height } = clearPart(size, insets);
  return Math.abs(x - middle[0]) <= width / 2 && Math.abs(y - middle[1]) <= height / 2;
}

/** The least of 1, 2, 5, 10, 20 … m (or tenths of them) that takes at least `minDp` on screen. */
export function roundLengthM(metresPerDp: number, minDp: number): number {
  const leastM = metresPerDp * minDp;
  const power = 10 ** Math.floor(Math.log10(leastM));
  return power * ([1, 2, 5].find((step) => step * power >= leastM) ?? 10);
}
