import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { centreOf, distanceM, planeAt, type Bounds } from '@/trench/geometry';
import type { Progress } from '@/trench/Progress';
import type { Position } from '@/trench/schema';
import type { Polygon } from './Basemap';
import { countryOf } from './countryOf';
import { readOverview } from './readBasemap';
import type { BasemapFiles } from './tileArchive';

/** The overview's coast is off by up to some 160 m. Its towns are far coarser. */
const COAST_MARGIN_M = 300;
const TOWN_MARGIN_M = 700;
/** Over a wider box, the lakes that the overview lacks would be shown as land. */
const WIDEST_M = 10_000;

function grown({ west, south, east, north }: Bounds, marginM: number): Bounds {
  const low = planeAt({ lat: south, lon: west }).toPosition({ eastM: -marginM, northM: -marginM });
  const high = planeAt({ lat: north, lon: east }).toPosition({ eastM: marginM, northM: marginM });
  return { west: low.lon, south: low.lat, east: high.lon, north: high.lat };
}

/** The corners, the middles of the sides and the centre. */
function probesOf(bounds: Bounds): Position[] {
  const centre = centreOf(bounds);
  return [bounds.south, centre.lat, bounds.north].flatMap((lat) =>
    [bounds.west, centre.lon, bounds.east].map((lon) => ({ lat, lon })),
  );
}

function isWithin(polygons: Polygon[], { lat, lon }: Position): boolean {
  return polygons.some((rings) => {
    const coordinates = rings.map((ring) => ring.map((corner) => [corner.lon, corner.lat]));
    return booleanPointInPolygon([lon, lat], { type: 'Polygon', coordinates });
  });
}

/** What all of a box in Norway is, by the overview level. Nothing near a shore. */
export async function landOrWater(
  files: BasemapFiles,
  bounds: Bounds,
  progress: Progress,
): Promise<'land' | 'water' | undefined> {
  const centre = centreOf(bounds);
  if (!countryOf(centre)) return undefined;
  const near = await readOverview(files, grown(bounds, COAST_MARGIN_M), progress);
  if (near.lines.shore.length > 0) return undefined;
  return isWithin(near.areas.water, centre) ? 'water' : 'land';
}

/** The ground that the whole box lies well inside, by the overview level. Nothing near water. */
export async function sureGround(
  files: BasemapFiles,
  bounds: Bounds,
  progress: Progress,
): Promise<'land' | 'builtUp' | undefined> {
  const diagonalM = 2 * distanceM(centreOf(bounds), { lat: bounds.south, lon: bounds.west });
  if (diagonalM > WIDEST_M) return undefined;
  if ((await landOrWater(files, bounds, progress)) !== 'land') return undefined;

  const wide = grown(bounds, TOWN_MARGIN_M);
  const { builtUp } = (await readOverview(files, grown(wide, 1), progress)).areas;
  return probesOf(wide).every((probe) => isWithin(builtUp, probe)) ? 'builtUp' : 'land';
}
