import fs from 'node:fs';
import range from 'lodash/range';
import { landOrWater } from '@/basemap/sureGround';
import { addLayer, gdal, inProject } from './gdal';

export type Box = [west: number, south: number, east: number, north: number];

/** In degrees: about 5 km. */
const CELL = { lon: 0.1, lat: 0.05 };
/** A cell looks for coast this share of its size beyond itself. */
const LOOK = 0.25;
/** Its sea reaches this share beyond it, so that no hairline shows between two. */
const OVERLAP = 0.001;

const cellBox = (grow: number): string =>
  `BuildMbr((x - ${grow}) * ${CELL.lon}, (y - ${grow}) * ${CELL.lat},
            (x + 1 + ${grow}) * ${CELL.lon}, (y + 1 + ${grow}) * ${CELL.lat}, 4326)`;

/** The cell's surroundings, as far as the extract's coast can be trusted. */
const windowIn = (extent: Box): string =>
  `ST_Intersection(${cellBox(LOOK)}, BuildMbr(${extent.join(', ')}, 4326))`;

/** Each stretch of coast, with every cell whose window its box reaches. */
const piecesIn = (extent: Box): string => `
  WITH RECURSIVE
    reach AS (
      SELECT rowid AS id,
        CAST(floor(MbrMinX(geom) / ${CELL.lon} - ${LOOK}) AS INTEGER) AS x0,
        CAST(floor(MbrMinY(geom) / ${CELL.lat} - ${LOOK}) AS INTEGER) AS y0,
        MbrMaxX(geom) / ${CELL.lon} + ${LOOK} - 1 AS x1,
        MbrMaxY(geom) / ${CELL.lat} + ${LOOK} - 1 AS y1
      FROM shore),
    columns(id, x, x1, y0, y1) AS (
      SELECT id, x0, x1, y0, y1 FROM reach UNION ALL SELECT id, x + 1, x1, y0, y1 FROM columns WHERE x < x1),
    cells(id, x, y, y1) AS (
      SELECT id, x, y0, y1 FROM columns UNION ALL SELECT id, x, y + 1, y1 FROM cells WHERE y < y1)
  SELECT * FROM (
    SELECT CollectionExtract(ST_Intersection(geom, ${windowIn(extent)}), 2) AS geom, x, y
    FROM cells JOIN shore ON shore.rowid = cells.id
  ) WHERE geom IS NOT NULL`;

/** The frame lies a hair inside the window, so that rounding leaves no piece short of it. */
const facesIn = (extent: Box): string => `
  SELECT ST_Polygonize(edges) AS geom, x, y FROM (
    SELECT ST_Union(ST_Collect(geom), ST_Boundary(ST_Buffer(${windowIn(extent)}, -1e-7))) AS edges, x, y
    FROM pieces GROUP BY x, y
  ) GROUP BY x, y`;

/** A spot just to the right (1) and left (-1) of each piece's first segment. */
const probes = `
  SELECT MakePoint((lon1 + lon2) / 2 + side * (lat2 - lat1) / 1000,
                   (lat1 + lat2) / 2 - side * (lon2 - lon1) / 1000, 4326) AS geom,
         x, y, side
  FROM (SELECT x, y, ST_X(ST_PointN(geom, 1)) AS lon1, ST_Y(ST_PointN(geom, 1)) AS lat1,
                     ST_X(ST_PointN(geom, 2)) AS lon2, ST_Y(ST_PointN(geom, 2)) AS lat2 FROM pieces),
       (SELECT 1 AS side UNION SELECT -1)`;

const sea = `
  SELECT * FROM (
    SELECT CollectionExtract(ST_Intersection(geom, ${cellBox(OVERLAP)}), 3) AS geom FROM faces
    WHERE 1 = (SELECT MIN(side) FROM probes
               WHERE probes.x = faces.x AND probes.y = faces.y AND ST_Contains(faces.geom, probes.geom))
  ) WHERE geom IS NOT NULL`;

/**
 * OpenStreetMap's coast is open lines with the sea on their right. Cell by cell, the lines cut the
 * ground into faces, and a face is sea if it lies only to their right. Where the coast has a gap,
 * one face lies on both sides of it, and stays unfilled.
 */
export function addSea(layers: string, extent: Box, scratch: string): void {
  addLayer(scratch, 'pieces', layers, piecesIn(extent));
  addLayer(scratch, 'faces', scratch, facesIn(extent));
  addLayer(scratch, 'probes', scratch, probes);
  gdal('ogrinfo', [scratch, '-sql', 'CREATE INDEX probes_by_cell ON probes (x, y)']);
  addLayer(layers, 'sea', scratch, sea);
}

const cellsBetween = (from: number, to: number, size: number): number[] =>
  range(Math.floor(from / size), Math.ceil(to / size));

/** Fills the cells in which `addSea` found no coast, and that the overview has well out at sea. */
export async function addOpenSea(layers: string, extent: Box, scratch: string): Promise<void> {
  const overview = fs.readFileSync(inProject('assets/basemap/overview.db'));
  const read = async (at: number, length: number) => overview.subarray(at, at + length);
  const files = { open: async () => ({ size: overview.length, read }) };
  const cells: number[][] = [];
  for (const y of cellsBetween(extent[1], extent[3], CELL.lat)) {
    for (const x of cellsBetween(extent[0], extent[2], CELL.lon)) {
      const [west, south] = [x * CELL.lon, y * CELL.lat];
      const cell = { west, south, east: west + CELL.lon, north: south + CELL.lat };
      if ((await landOrWater(files, cell, async () => {})) === 'water') cells.push([x, y]);
    }
  }
  const openSea = `
    SELECT ST_Intersection(${cellBox(OVERLAP)}, BuildMbr(${extent.join(', ')}, 4326)) AS geom FROM (
      SELECT value ->> 0 AS x, value ->> 1 AS y FROM json_each('${JSON.stringify(cells)}')
      EXCEPT SELECT x, y FROM pieces)`;
  addLayer(layers, 'sea', scratch, openSea);
}
