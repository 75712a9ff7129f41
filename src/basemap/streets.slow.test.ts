import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { boxAround, farthestM, fills, noProgress, spotsOn } from '~testing/mapChecks';
import { nodeAssets } from '~testing/nodeAssets';
import { nearQuay, quay, smallExtract, smallWays } from '~testing/smallExtract';
import { scratchFolder } from '~testing/testCore';
import { nearest } from '@/trench/geometry';
import { buildStreets } from '../../tools/basemap/buildStreets';
import { buildingAt } from './buildingAt';
import { readStreets } from './readBasemap';

/** The first build on a machine installs GDAL. */
const BUILD_MS = 600_000;
const folder = scratchFolder();

describe('a small extract, fetched from a URL', () => {
  const streets = path.join(folder, 'quay.db');
  const pages = {
    '/quay.osm': smallExtract(),
    '/empty.osm': smallExtract([]),
    '/page.html': '<html>Sign in to the Wi-Fi</html>',
  };
  const server = http.createServer(({ url }, response) => {
    if (url === '/latest') response.writeHead(302, { location: '/quay.osm' }).end();
    else if (url === '/cut')
      response.writeHead(200, { 'content-length': 9999 }).write('<osm>', () => response.destroy());
    else response.writeHead(pages[url] ? 200 : 404).end(pages[url]);
  });
  const urlOf = (page) => `http://127.0.0.1:${server.address().port}${page}`;
  const sourceOf = (...names) =>
    names.map((name) => smallWays[name].path.map((spot) => nearQuay(...spot)));
  let map;

  beforeAll(async () => {
    await new Promise((listening) => server.listen(0, '127.0.0.1', listening));
    await buildStreets(urlOf('/latest'), streets);
    map = await readStreets(nodeAssets({ streets }), boxAround(quay, 100), noProgress);
  }, BUILD_MS);
  afterAll(() => server.close());

  test.each([
    ['buildingEdge', ['house']],
    ['road', ['road']],
    ['path', ['footway']],
    ['shore', ['westCoast', 'eastCoast', 'islet', 'pond']],
  ])('draws %s where the source has it, with no line along a tile edge', (layer, names) => {
    expect(farthestM(spotsOn(map.lines[layer]), sourceOf(...names))).toBeLessThan(0.5);
  });

  test('fills the house in all four tiles, the pond and the town', () => {
    for (const spot of [
      [-20, -3],
      [-20, 10],
      [30, -3],
      [30, 10],
    ]) {
      expect(fills(map.areas.building, nearQuay(...spot))).toBe(true);
    }
    expect(fills(map.areas.water, nearQuay(60, 40))).toBe(true);
    expect(fills(map.areas.builtUp, nearQuay(0, 60))).toBe(true);
  });

  test('fills the sea on the right of the coast, but not an islet in it', () => {
    expect(fills(map.areas.water, nearQuay(60, -60))).toBe(true);
    expect(fills(map.areas.water, nearQuay(-60, -30))).toBe(true);
    expect(fills(map.areas.water, nearQuay(-10, -60))).toBe(false);
    expect(fills(map.areas.water, nearQuay(60, -15))).toBe(false);
  });

  test('gives the four corners of a house that four tiles share, and none beside it', async () => {
    const corners = await buildingAt(nodeAssets({ streets }), nearQuay(-20, 10));
    const trueCorners = sourceOf('house')[0].slice(1);
    expect(corners).toHaveLength(4);
    for (const corner of trueCorners) expect(nearest(corners, corner).distanceM).toBeLessThan(0.5);
    expect(await buildingAt(nodeAssets({ streets }), nearQuay(-40, 10))).toBeUndefined();
  });

  test('leaves out a road in a tunnel', () => {
    expect(map.lines.mainRoad).toEqual([]);
  });

  test('has nothing for a box outside the extract', async () => {
    const far = boxAround(nearQuay(0, 900), 50);
    expect(await readStreets(nodeAssets({ streets }), far, noProgress)).toBeUndefined();
  });

  test.each([
    ['/gone.osm', /Could not download .* 404/],
    ['/cut', /Could not download/],
    ['/page.html', /not an OpenStreetMap extract/],
    ['/empty.osm', /no roads, water or buildings/],
  ])('refuses %s with the cause, and keeps the file that was there', async (page, cause) => {
    const before = fs.readFileSync(streets);
    await expect(buildStreets(urlOf(page), streets)).rejects.toThrow(cause);
    expect(fs.readFileSync(streets)).toEqual(before);
  });
});

test(
  'fills the open sea within the extract, but not the islands before it',
  async () => {
    const [extract, streets] = [path.join(folder, 'seaward.osm'), path.join(folder, 'seaward.db')];
    fs.writeFileSync(extract, smallExtract(undefined, -36_000));
    await buildStreets(extract, streets);
    async function isSea(eastM) {
      const spot = nearQuay(eastM, 100);
      const map = await readStreets(nodeAssets({ streets }), boxAround(spot, 50), noProgress);
      return !!map && fills(map.areas.water, spot);
    }
    const [sotra, northSea, beyond] = [-16_500, -34_000, -38_000];
    expect(await Promise.all([sotra, northSea, beyond].map(isSea))).toEqual([false, true, false]);
  },
  BUILD_MS,
);

const opera = path.resolve('../shared/files/norway/opera.osm.pbf');

describe.skipIf(!fs.existsSync(opera))('beside the Oslo Opera', () => {
  const bounds = boxAround({ lat: 59.9078, lon: 10.7526 }, 120);
  const inBox = ({ lat, lon }) =>
    lat > bounds.south && lat < bounds.north && lon > bounds.west && lon < bounds.east;
  let map;

  /** Straight from the extract, by the system's GDAL and none of the tool's queries. */
  function sourceOf(layer, where) {
    const json = execFileSync('ogr2ogr', [
      '-f',
      'GeoJSON',
      '/vsistdout/',
      opera,
      layer,
      '-where',
      where,
    ]);
    return JSON.parse(json.toString())
      .features.flatMap(({ geometry: { coordinates } }) =>
        layer === 'lines' ? [coordinates] : coordinates.flat(),
      )
      .map((line) => line.map(([lon, lat]) => ({ lat, lon })));
  }

  beforeAll(async () => {
    const streets = path.join(folder, 'opera.db');
    await buildStreets(opera, streets);
    map = await readStreets(nodeAssets({ streets }), bounds, noProgress);
  }, BUILD_MS);

  test.each([
    ['buildingEdge', 'multipolygons', 'building IS NOT NULL'],
    [
      'path',
      'lines',
      `highway IN ('footway', 'steps', 'cycleway', 'pedestrian') AND (other_tags IS NULL OR other_tags NOT LIKE '%tunnel%')`,
    ],
    ['shore', 'lines', `other_tags LIKE '%coastline%'`],
  ])('every %s of the source is drawn, within a metre', (layer, table, where) => {
    const spots = spotsOn(sourceOf(table, where)).filter(inBox);
    expect(spots.length).toBeGreaterThan(20);
    expect(farthestM(spots, map.lines[layer])).toBeLessThan(1);
  });

  test('no building is drawn that the source lacks', () => {
    const buildings = sourceOf('multipolygons', 'building IS NOT NULL');
    expect(farthestM(spotsOn(map.lines.buildingEdge), buildings)).toBeLessThan(1);
  });

  test('the Opera stands on land, with the fjord before it', () => {
    const [stage, fjord] = [
      { lat: 59.9075, lon: 10.7531 },
      { lat: 59.907, lon: 10.7508 },
    ];
    expect([fills(map.areas.building, stage), fills(map.areas.water, stage)]).toEqual([
      true,
      false,
    ]);
    expect(fills(map.areas.water, fjord)).toBe(true);
  });
});
