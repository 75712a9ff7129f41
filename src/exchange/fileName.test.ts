import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { exportFileName, safeName } from './fileName';

const nameFor = (name) =>
  exportFileName({ name, updatedAt: new Date(2027, 0, 6, 0, 30).toISOString() }, 'csv');

test.each([
  ['Åsveien 3 – Олена', 'Åsveien 3 – Олена 2027-01-06.csv'],
  ['Gnr 12/345: "Lot [3]"?', 'Gnr 12 345 Lot 3 2027-01-06.csv'],
  ['../../secret', 'secret 2027-01-06.csv'],
  ['🚧', '2027-01-06.csv'],
])('%s', (name, fileName) => {
  expect(nameFor(name)).toBe(fileName);
});

test('a name that Windows keeps for a device is changed', () => {
  expect(['con', 'NUL.old', 'Concrete'].map(safeName)).toEqual(['con_', 'NUL_.old', 'Concrete']);
});

test('any name gives one visible file name of at most 255 bytes', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 200, size: 'max' }), (name) => {
      const fileName = nameFor(name);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
      expect(fileName).toMatch(/^[^./\\][^/\\]*$/);
      expect(decodeURIComponent(encodeURI(fileName))).toBe(fileName);
    }),
    { seed: 1 },
  );
});
