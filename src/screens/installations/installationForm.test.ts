import { expect, it } from 'vitest';
import { formatFall } from '@/trench/fall';
import { installationForm, installationValues } from './installationForm';

const blank = installationValues('linear', { type: 'drain', wholeLineId: 'line' }, 'en');
const read = (typed) => installationForm.safeParse({ ...blank, ...typed });

it.each([
  ['1,5', 'percent', 1.5, '1,5 %'],
  ['17', 'permille', 1.7, '17 ‰'],
  ['200', 'ratio', 0.5, '1:200'],
  ['60', 'ratio', 100 / 60, '1:60'],
  ['0', 'percent', 0, '0 %'],
  ['1 : 200', 'percent', 0.5, '1:200'],
  ['17‰', 'ratio', 1.7, '17 ‰'],
  ['17 promille', 'percent', 1.7, '17 ‰'],
  ['17 mm/m', 'percent', 1.7, '17 ‰'],
  [' ', 'percent', undefined, ''],
])('stores the fall %j in %s, and shows it as typed', (fall, fallUnit, fallPct, shown) => {
  const { data } = read({ fall, fallUnit });
  expect(data.fallPct).toBe(fallPct);
  expect(formatFall(data, 'nb')).toBe(shown);
});

it.each([
  [{ fall: '0', fallUnit: 'ratio' }, 'fall'],
  [{ type: '' }, 'type'],
  [{ laidOn: '31.02.2026' }, 'laidOn'],
  [{ shape: 'point', pointId: 'a', kind: 'crossing', depthCm: '0,55' }, 'depthCm'],
  [{ extent: '', fromPointId: 'a', toPointId: 'a' }, 'toPointId'],
  [{ changes: [{ pointId: '', note: 'Insulated' }] }, 'changes.0.pointId'],
  [{ shape: 'point', pointId: 'a' }, 'kind'],
])('marks the field that is wrong in %j', (typed, path) => {
  expect(read(typed).error.issues.map((issue) => issue.path.join('.'))).toEqual([path]);
});
