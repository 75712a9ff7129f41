import type { LineString, MultiLineString, Point, Polygon } from 'geojson';
import { crossingsOf } from '@/trench/crossings';
import { planeAt } from '@/trench/geometry';
import { layoutOf, routeOf } from '@/trench/layout';
import type { Row, Tables } from '@/trench/records';
import type { Corner, PointInstallation, Position } from '@/trench/schema';
import { shapeFault } from '@/trench/shape';
import { roundDegrees } from './facts';

export type Geometry = Point | LineString | MultiLineString | Polygon;

type ShapedTable = 'lines' | 'linearInstallations' | 'backfillStretches' | 'areas';

/** A record that runs along the ground. */
export type Shaped = { [T in ShapedTable]: { table: T; row: Row<T> } }[ShapedTable] & {
  /** Worked out when asked for, since a long route takes a while. */
  path(): readonly Corner[];
  closed?: boolean;
};

export function shapedIn(records: Tables): Shaped[] {
  return [
    ...layoutOf(records).lines.map(({ line, path }): Shaped => ({
      table: 'lines',
      row: line,
      path: () => path,
    })),
    ...records.linearInstallations.map((row): Shaped => ({
      table: 'linearInstallations',
      row,
      path: () => routeOf(records, row),
    })),
    ...records.backfillStretches.map((row): Shaped => ({
      table: 'backfillStretches',
      row,
      path: () => routeOf(records, row),
    })),
    ...records.areas.map((row): Shaped => ({
      table: 'areas',
      row,
      path: () => row.corners,
      closed: row.kind !== 'existing',
    })),
  ];
}

const CROSSING_REACH_M = 1;

/** A short line for each crossing whose direction was recorded. */
export function crossingLinesIn(records: Tables): { part: PointInstallation; ends: Position[] }[] {
  return crossingsOf(records)
    .filter(({ part }) => part.crossingDeg !== undefined)
    .map(({ part, point, headingDeg }) => {
      const radians = (headingDeg * Math.PI) / 180;
      const end = (metres: number): Position =>
        planeAt(point).toPosition({
          eastM: metres * Math.sin(radians),
          northM: metres * Math.cos(radians),
        });
      return { part, ends: [end(-CROSSING_REACH_M), end(CROSSING_REACH_M)] };
    });
}

/** A valid figure: a ring that bounds an area, or a line of some length. */
export interface Outline<Place> {
  /** No two in a row are on one spot, and a ring's first is not repeated. */
  places: Place[];
  ring: boolean;
}

/**
 * What can be drawn of a path whose places are `same` when a format cannot tell them apart. Corners
 * that bound no area, as a bow tie's, give the line round them. With no length there is nothing.
 */
export function outlineOf<Place extends Position>(
  path: readonly Place[],
  closed: boolean | undefined,
  same: (a: Place, b: Place) => boolean,
): Outline<Place> | undefined {
  const walked = closed ? path.concat(path.slice(0, 1)) : path;
  const places = walked.filter((place, i) => i === 0 || !same(place, walked[i - 1]!));
  if (places.length < 2) return undefined;
  const corners = places.slice(0, -1);
  const ring = closed && !shapeFault({ kind: 'outline', corners });
  return ring ? { places: corners, ring: true } : { places, ring: false };
}

const rounded = ({ lat, lon }: Position): Position => ({
  lat: roundDegrees(lat),
  lon: roundDegrees(lon),
});
const coordinateOf = ({ lat, lon }: Position): number[] => [lon, lat];
const sameSpot = (a: Position, b: Position): boolean => a.lat === b.lat && a.lon === b.lon;

export function pointAt(position: Position): Point {
  return { type: 'Point', coordinates: coordinateOf(rounded(position)) };
}

/** RFC 7946 has a line cut where it crosses 180°, or it would be drawn round the world. */
function cutAtAntimeridian(path: readonly Position[]): Position[][] {
  const parts: Position[][] = [[]];
  path.forEach((to, i) => {
    const from = path[i - 1];
    if (from && Math.abs(to.lon - from.lon) > 180) {
      const edge = 180 * Math.sign(from.lon);
      const share = (edge - from.lon) / (to.lon + 2 * edge - from.lon) || 0;
      const lat = roundDegrees(from.lat + share * (to.lat - from.lat));
      parts.at(-1)!.push({ lat, lon: edge });
      parts.push([{ lat, lon: -edge }]);
    }
    parts.at(-1)!.push(to);
  });
  return parts;
}

/** In degrees, for GeoJSON and KML. A polygon goes anticlockwise from its first corner. */
export function geometryOf({
  path,
  closed,
}: Pick<Shaped, 'path' | 'closed'>): LineString | MultiLineString | Polygon | undefined {
  const outline = outlineOf(path().map(rounded), closed, sameSpot);
  if (!outline) return undefined;
  const { places, ring } = outline;
  const walked = ring ? [...places, places[0]!] : places;
  const parts = cutAtAntimeridian(walked);
  if (parts.length > 1) {
    const lines = parts.flatMap((part) => outlineOf(part, false, sameSpot) ?? []);
    const coordinates = lines.map((line) => line.places.map(coordinateOf));
    return lines.length > 0 ? { type: 'MultiLineString', coordinates } : undefined;
  }
  if (!ring) return { type: 'LineString', coordinates: walked.map(coordinateOf) };
  const turning = places.reduce(
    (sum, { lat, lon }, i) => sum + (walked[i + 1]!.lon - lon) * (walked[i + 1]!.lat + lat),
    0,
  );
  return {
    type: 'Polygon',
    coordinates: [(turning > 0 ? walked.reverse() : walked).map(coordinateOf)],
  };
}
