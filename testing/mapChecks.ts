import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import CheapRuler from 'cheap-ruler';
import { planeAt } from '@/trench/geometry';

export const noProgress = async () => undefined;

export function boxAround(centre, halfM) {
  const corner = (m) => planeAt(centre).toPosition({ eastM: m, northM: m });
  const [low, high] = [corner(-halfM), corner(halfM)];
  return { west: low.lon, south: low.lat, east: high.lon, north: high.lat };
}

const coordinatesOf = (path) => path.map(({ lat, lon }) => [lon, lat]);

export const fills = (polygons, { lat, lon }) =>
  polygons.some((rings) =>
    booleanPointInPolygon([lon, lat], { type: 'Polygon', coordinates: rings.map(coordinatesOf) }),
  );

/** How far the position farthest from any of the paths is from them, in metres. */
export function farthestM(positions, paths) {
  const ruler = new CheapRuler(positions[0].lat, 'meters');
  const lines = paths.map(coordinatesOf);
  const apart = (spot) =>
    Math.min(...lines.map((line) => ruler.distance(spot, ruler.pointOnLine(line, spot).point)));
  return Math.max(...coordinatesOf(positions).map(apart));
}

/** The paths' corners, and the middle of each stretch between two. */
export const spotsOn = (paths) =>
  paths.flatMap((path) =>
    path.flatMap((to, i) => {
      const from = path[i - 1] ?? to;
      return [to, { lat: (from.lat + to.lat) / 2, lon: (from.lon + to.lon) / 2 }];
    }),
  );
