import CheapRuler from 'cheap-ruler';
import type { Position } from './schema';

/** Metres east and north of some origin. */
export interface Offset {
  eastM: number;
  northM: number;
}

export interface LocalPlane {
  toOffset(position: Position): Offset;
  toPosition(offset: Offset): Position;
}

const rulerAt = (lat: number): CheapRuler => new CheapRuler(lat, 'meters');
const wrapLon = (lon: number): number => (Math.abs(lon) > 180 ? ((lon + 540) % 360) - 180 : lon);

/** A flat frame on the WGS84 ellipsoid, true to a millimetre or two within 100 m of `origin`. */
export function planeAt(origin: Position): LocalPlane {
  const { kx, ky } = rulerAt(origin.lat);
  return {
    toOffset: ({ lat, lon }) => ({
      eastM: wrapLon(lon - origin.lon) * kx,
      northM: (lat - origin.lat) * ky,
    }),
    toPosition: ({ eastM, northM }) => ({
      lat: origin.lat + northM / ky,
      lon: wrapLon(origin.lon + eastM / kx),
    }),
  };
}

const EARTH_RADIUS_M = 6_390_000;

/** As `planeAt`, but the meridians draw together, so lengths and angles hold over kilometres. */
export function tangentPlaneAt(origin: Position): LocalPlane {
  const flat = planeAt(origin);
  const bend = Math.tan((Math.max(-85, Math.min(85, origin.lat)) * Math.PI) / 180) / EARTH_RADIUS_M;
  return {
    toOffset(position) {
      const { eastM, northM } = flat.toOffset(position);
      return { eastM: eastM * (1 - northM * bend), northM: northM + (eastM * eastM * bend) / 2 };
    },
    toPosition(offset) {
      let { eastM, northM } = offset;
      for (let round = 0; round < 3; round++) {
        eastM = offset.eastM / (1 - northM * bend);
        northM = offset.northM - (eastM * eastM * bend) / 2;
      }
      return flat.toPosition({ eastM, northM });
    },
  };
}

export function distanceM(a: Position, b: Position): number {
  return rulerAt((a.lat + b.lat) / 2).distance([a.lon, a.lat], [b.lon, b.lat]);
}

/** Clockwise from north, between -180 and 180. */
export function bearingDeg(from: Position, to: Position): number {
  return rulerAt(from.lat).bearing([from.lon, from.lat], [to.lon, to.lat]);
}

/** The same direction, from -180 to 180. */
export const signedDeg = (angleDeg: number): number => angleDeg - 360 * Math.round(angleDeg / 360);

/** As seen from the first place, looking at the second. */
export type Side = 'left' | 'right';

export function sideOf(position: Position, a: Position, b: Position): Side {
  return signedDeg(bearingDeg(a, position) - bearingDeg(a, b)) > 0 ? 'right' : 'left';
}

export function destination(from: Position, lengthM: number, headingDeg: number): Position {
  const [lon, lat] = rulerAt(from.lat).destination([from.lon, from.lat], lengthM, headingDeg);
  return { lat, lon: wrapLon(lon) };
}

export function pathLengthM(path: readonly Position[]): number {
  return path.reduce((sum, position, i) => sum + distanceM(path[i - 1] ?? position, position), 0);
}

export function nearest<P extends Position>(
  positions: readonly P[],
  to: Position,
): { item: P; distanceM: number } | undefined {
  const ruler = rulerAt(to.lat);
  let best: { item: P; distanceM: number } | undefined;
  for (const item of positions) {
    const apartM = ruler.distance([to.lon, to.lat], [item.lon, item.lat]);
    // On a tie the later one wins: it is the one just added.
    if (!best || apartM <= best.distanceM) best = { item, distanceM: apartM };
  }
  return best;
}

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** Across the antimeridian it takes the short way, and `east` is then past 180. */
export function boundsOf(positions: readonly Position[]): Bounds | undefined {
  if (positions.length === 0) return undefined;
  const bounds = { west: 180, south: 90, east: -180, north: -90 };
  const across = { west: 360, east: 0 };
  for (const { lat, lon } of positions) {
    bounds.west = Math.min(bounds.west, lon);
    bounds.east = Math.max(bounds.east, lon);
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
    across.west = Math.min(across.west, lon < 0 ? lon + 360 : lon);
    across.east = Math.max(across.east, lon < 0 ? lon + 360 : lon);
  }
  const isAcross = bounds.east - bounds.west > 180 && across.east - across.west < 180;
  return isAcross ? { ...bounds, ...across } : bounds;
}

export function centreOf({ west, south, east, north }: Bounds): Position {
  return { lat: (south + north) / 2, lon: wrapLon((west + east) / 2) };
}
