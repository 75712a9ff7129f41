import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyInNorway } from './anyInNorway';
import { countryOf } from './countryOf';

test('agrees with asking for each position, on both sides of the Swedish border', () => {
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
