import fs from 'node:fs';
import * as fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { anyInNorway, countryOf } from './countryOf';

test.each([
  ['Trondheim', 63.4305, 10.3951, 'NO'],
  ['Utsira, far out at sea', 59.306, 4.886, 'NO'],
  ['Ny-Ålesund', 78.925, 11.922, 'NO'],
  ['Svinesund, north of the bridge', 59.103, 11.272, 'NO'],
  ['Svinesund, south of the bridge', 59.085, 11.262, undefined],
  ['Bouvet Island', -54.42, 3.36, undefined],
  ['Stockholm', 59.33, 18.07, undefined],
])('%s', (_name, lat, lon, country) => {
  expect(countryOf({ lat, lon })).toBe(country);
});

const places = '../shared/files/norway/inside-norway.csv';

test.skipIf(!fs.existsSync(places))('every listed place gets the right answer', () => {
  const { data } = Papa.parse(fs.readFileSync(places, 'utf8').trim(), {
    header: true,
    dynamicTyping: true,
  });
  expect(data.length).toBeGreaterThan(20);
  expect(data.filter((place) => (countryOf(place) === 'NO') !== place.expected)).toEqual([]);
});

test('anyInNorway agrees with asking for each position, on both sides of the Swedish border', () => {
  const within = (min, max) =>
    fc.noBias(fc.integer({ min: min * 1e4, max: max * 1e4 })).map((n) => n / 1e4);
  const positions = fc.array(fc.record({ lat: within(58, 64), lon: within(11, 15) }), {
    maxLength: 3,
  });
  fc.assert(
    fc.property(positions, (some) => {
      expect(anyInNorway(some)).toBe(some.some((position) => countryOf(position) === 'NO'));
    }),
    { seed: 1, numRuns: 200 },
  );
});
