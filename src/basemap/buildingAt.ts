import booleanPointInPolygon from '@turf/boolean-point-in-polygon';
import minBy from 'lodash/minBy';
import { boundsOf, destination, distanceM, nearest, pathLengthM } from '@/trench/geometry';
import type { Position } from '@/trench/schema';
import { readStreets } from './readBasemap';
import type { BasemapFiles } from './tileArchive';

/** A building that reaches further from the spot is not found. */
const REACH_M = 200;
/** Two tiles round the place where a wall crosses their edge each in their own way. */
const SEAM_M = 1;
/** A seam that makes the way round this much longer is a corner too. */
const DETOUR_M = 0.05;

const isClosed = (path: Position[]): boolean => distanceM(path[0]!, path.at(-1)!) === 0;

/** Joins the walls of buildings that tile edges have cut. The rings do not repeat a corner. */
function mended(pieces: Position[][]): Position[][] {
  const rings: Position[][] = [];
  const left = new Set(pieces);
  for (const first of left) {
    const ring = first.slice(0, -1);
    const seams = [0];
    for (let last = first; ;) {
      const next = nearest(
        [...left].map((path) => ({ ...path[0]!, path })),
        last.at(-1)!,
      );
      if (!next || next.distanceM > SEAM_M) break;
      last = next.item.path;
      left.delete(last);
      if (last === first) {
        const isOnWall = (i: number): boolean => {
          const [from, to] = [ring.at(i - 1)!, ring[(i + 1) % ring.length]!];
          return pathLengthM([from, ring[i]!, to]) - distanceM(from, to) < DETOUR_M;
        };
        rings.push(ring.filter((_, i) => !seams.includes(i) || !isOnWall(i)));
        break;
      }
      seams.push(ring.length);
      ring.push(...last.slice(0, -1));
    }
    left.delete(first);
  }
  return rings;
}

/** The corners of the street map's building at `spot`. */
export async function buildingAt(
  files: BasemapFiles,
  spot: Position,
): Promise<Position[] | undefined> {
  const box = boundsOf([0, 90, 180, 270].map((deg) => destination(spot, REACH_M, deg)))!;
  const walls = (await readStreets(files, box, async () => {}))?.lines.buildingEdge ?? [];
  const rings = [
    ...walls.filter(isClosed).map((ring) => ring.slice(1)),
    ...mended(walls.filter((path) => !isClosed(path))),
  ];
  const holding = rings.filter((ring) => {
    const coordinates = [[...ring, ring[0]!].map(({ lon, lat }) => [lon, lat])];
    return (
      ring.length > 2 &&
      booleanPointInPolygon([spot.lon, spot.lat], { type: 'Polygon', coordinates })
    );
  });
  return minBy(holding, pathLengthM);
}
