import { expect, test } from 'vitest';
import { hasFeatures } from '@/basemap/Basemap';
import { Cancelled } from '@/trench/Progress';
import { boxAround, fills, noProgress } from '~testing/mapChecks';
import { nodeAssets } from '~testing/nodeAssets';
import { berlin, oslo } from '~testing/seededTrench';
import { bundledBackground } from './bundledBackground';

const background = bundledBackground(nodeAssets());
const planAt = (lat, lon) => background.plan(boxAround({ lat, lon }, 40), noProgress);

test('one point in Norway is enough for a map', () => {
  expect(background.covers([berlin, oslo])).toBe(true);
  expect(background.covers([berlin])).toBe(false);
  expect(background.covers([])).toBe(false);
});

test('the location map of Oslo has its fjord, roads, town and name, cut to the box', async () => {
  const bounds = boxAround(oslo, 15_000);
  const { areas, lines, places } = await background.locationMap(bounds, noProgress);
  expect(fills(areas.water, { lat: 59.86, lon: 10.6 })).toBe(true);
  expect(fills(areas.water, oslo)).toBe(false);
  expect(fills(areas.builtUp, { lat: 59.93, lon: 10.78 })).toBe(true);
  expect(lines.mainRoad.length).toBeGreaterThan(0);
  expect(places.filter(({ name }) => name === 'Oslo')).toHaveLength(1);
  const outside = ({ lat, lon }) =>
    lat < bounds.south - 1e-9 ||
    lat > bounds.north + 1e-9 ||
    lon < bounds.west - 1e-9 ||
    lon > bounds.east + 1e-9;
  expect([areas.water, lines.shore, lines.mainRoad].flat(3).filter(outside)).toEqual([]);
});

test.each([
  ['Lindesnes', 57.98, 7.05],
  ['Vardø', 70.37, 31.11],
  ['Longyearbyen', 78.22, 15.63],
  ['Jan Mayen', 70.92, -8.72],
  ['Bjørnøya', 74.44, 19.03],
])('the location map reaches %s', async (_name, lat, lon) => {
  const map = await background.locationMap(boxAround({ lat, lon }, 15_000), noProgress);
  expect(map.lines.shore.length).toBeGreaterThan(0);
});

test('the border with Sweden is not drawn as water', async () => {
  const map = await background.locationMap(boxAround({ lat: 66.3, lon: 15.4 }, 8000), noProgress);
  expect(map.lines.shore).toEqual([]);
});

test('without a street level, a plan shows only ground that is far from any edge', async () => {
  expect(await planAt(59.93, 10.78)).toEqual({ level: 'coarse', ground: 'builtUp' });
  expect(await planAt(62.0, 9.0)).toEqual({ level: 'coarse', ground: 'land' });
  // The Opera stands on the shore, and the other two are in the fjord and in Berlin.
  expect(await planAt(59.9075, 10.7531)).toEqual({ level: 'none' });
  expect(await planAt(59.3, 10.58)).toEqual({ level: 'none' });
  expect(await planAt(berlin.lat, berlin.lon)).toEqual({ level: 'none' });
});

test('a box as large as the world gives an empty map at once', async () => {
  const world = { west: -180, south: -90, east: 180, north: 90 };
  expect(hasFeatures(await background.locationMap(world, noProgress))).toBe(false);
});

test('a plan too wide to be read claims no ground', async () => {
  expect(await background.plan(boxAround({ lat: 63, lon: 10 }, 600_000), noProgress)).toEqual({
    level: 'none',
  });
});

test('reading can be cancelled, and a file that failed to open is tried again', async () => {
  const assets = nodeAssets();
  let failures = 1;
  const { locationMap } = bundledBackground({
    open: async (name) => (failures-- > 0 ? Promise.reject(new Error('busy')) : assets.open(name)),
  });
  const bounds = boxAround(oslo, 10_000);
  await expect(locationMap(bounds, noProgress)).rejects.toThrow('busy');
  await expect(locationMap(bounds, () => Promise.reject(new Cancelled()))).rejects.toThrow(
    Cancelled,
  );
  expect(hasFeatures(await locationMap(bounds, noProgress))).toBe(true);
});
