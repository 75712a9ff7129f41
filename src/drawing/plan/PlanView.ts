import { planeAt, type Bounds, type LocalPlane } from '@/trench/geometry';
import type { Position } from '@/trench/schema';
import type { Xy } from '../shapes';

export const POINTS_PER_METRE = 72 / 0.0254;

export interface Size {
  width: number;
  height: number;
}

/** A piece of ground on paper, north up. */
export interface PlanView extends Size {
  /** The n of 1:n. */
  scale: number;
  bounds: Bounds;
  toPaper(position: Position): Xy;
}

export function planView(centre: Position, scale: number, { width, height }: Size): PlanView {
  const plane: LocalPlane = planeAt(centre);
  const perMetre = POINTS_PER_METRE / scale;
  const [eastM, northM] = [width / 2 / perMetre, height / 2 / perMetre];
  const northEast = plane.toPosition({ eastM, northM });
  const southWest = plane.toPosition({ eastM: -eastM, northM: -northM });
  return {
    width,
    height,
    scale,
    bounds: {
      west: southWest.lon,
      south: southWest.lat,
      east: northEast.lon,
      north: northEast.lat,
    },
    toPaper(position) {
      const offset = plane.toOffset(position);
      return [width / 2 + offset.eastM * perMetre, height / 2 - offset.northM * perMetre];
    },
  };
}

export function isOnPaper({ width, height }: Size, at: Xy): boolean {
  return at[0] >= 0 && at[0] <= width && at[1] >= 0 && at[1] <= height;
}

/** 0 inside the box. Two positions whose codes share a bit lie beyond the same edge. */
export function sideOf({ west, south, east, north }: Bounds, { lat, lon }: Position): number {
  return (lon < west ? 1 : lon > east ? 2 : 0) | (lat < south ? 4 : lat > north ? 8 : 0);
}
