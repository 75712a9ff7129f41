import {
  areaLayers,
  hasFeatures,
  lineLayers,
  type Basemap,
  type BasemapLayer,
} from '@/basemap/Basemap';
import { areaColours, lineStyles } from '@/basemap/basemapStyle';
import { readOverview, readStreets } from '@/basemap/readBasemap';
import type { BasemapFiles } from '@/basemap/tileArchive';
import { centreOf } from '@/trench/geometry';
import type { Progress } from '@/trench/Progress';
import border from '../../assets/basemap/border.json';
import type { Extent } from './extent';
import { noLinework, type Linework } from './Linework';
import { metresPerDpAt } from './mercator';

export { buildingAt } from '@/basemap/buildingAt';

/** Further out, a town's streets take seconds to read and cannot be told apart. */
const STREETS_UP_TO_METRES_PER_DP = 2;
/** Closer in, the overview's errors of some hundred metres would mislead. */
const OVERVIEW_FROM_METRES_PER_DP = 30;
/** The report's lines are made for paper, and too fine for a screen in the sun. */
const BOLDER = 1.6;

const leastNeededFirst: BasemapLayer[] = [
  'builtUp',
  'path',
  'building',
  'stream',
  'railway',
  'buildingEdge',
  'road',
  'shore',
  'mainRoad',
  'water',
];

function lineworkOf({ areas, lines }: Basemap, maxShapes: number): Linework {
  const shapes = { ...areas, ...lines };
  const kept = [...leastNeededFirst];
  while (kept.reduce((sum, layer) => sum + shapes[layer].length, 0) > maxShapes) kept.shift();
  const isKept = (layer: BasemapLayer): boolean => kept.includes(layer);
  const fills = areaLayers
    .filter(isKept)
    .flatMap((layer) => areas[layer].map((rings) => ({ rings, colour: areaColours[layer] })));
  const strokes = lineLayers.filter(isKept).flatMap((layer) => {
    const { colour, width, dash } = lineStyles[layer];
    const pen = { colour, widthDp: width * BOLDER, dashDp: dash?.map((each) => each * BOLDER) };
    return lines[layer].map((path) => ({ path, ...pen }));
  });
  return fills.length + strokes.length > 0 ? { fills, strokes } : noLinework;
}

/** For a view too wide for the overview. */
function borderLinework(): Linework {
  const rings = border.map((ring) => ring.map(([lon, lat]) => ({ lat: lat!, lon: lon! })));
  return {
    fills: rings.map((ring) => ({ rings: [ring], colour: areaColours.builtUp })),
    strokes: rings.map((path) => ({ path, colour: lineStyles.buildingEdge.colour, widthDp: 1 })),
  };
}

/** The report's map of Norway. Past `maxShapes`, whole layers are left out. */
export async function bundledLinework(
  files: BasemapFiles,
  extent: Extent,
  maxShapes: number,
  progress: Progress,
): Promise<Linework> {
  const metresPerDp = metresPerDpAt(centreOf(extent).lat, extent.zoom);
  if (metresPerDp >= OVERVIEW_FROM_METRES_PER_DP) {
    const overview = await readOverview(files, extent, progress);
    return hasFeatures(overview) ? lineworkOf(overview, maxShapes) : borderLinework();
  }
  if (metresPerDp > STREETS_UP_TO_METRES_PER_DP) return noLinework;
  const streets = await readStreets(files, extent, progress);
  return streets ? lineworkOf(streets, maxShapes) : noLinework;
}
