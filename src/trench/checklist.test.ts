import { expect, it } from 'vitest';
import { checklistOf } from './checklist';
import { emptyTables } from './records';

const listFor = (purpose, tables = {}) =>
  checklistOf({ ...emptyTables, ...tables, trench: { purpose } });

it.each([
  ['water_sewer', 8],
  ['drainage', 7],
  ['cable', 6],
  ['other', 4],
])('has for %s %i items, none recorded at first', (purpose, length) => {
  expect(listFor(purpose).map(({ count }) => count)).toEqual(Array(length).fill(0));
});

it.each([
  ['a fall of 0', 'drainage', { fallPct: 0 }, 'fall', 1],
  ['no fall', 'drainage', {}, 'fall', 0],
  ['tape answered no', 'cable', { warningTape: 'no' }, 'warningTape', 1],
  ['tape unknown', 'cable', { warningTape: 'unknown' }, 'warningTape', 0],
  ['a duct', 'cable', { type: 'duct' }, 'cable', 1],
  ['a combined sewer', 'water_sewer', { type: 'combined' }, 'sewer', 1],
  ['stormwater', 'water_sewer', { type: 'stormwater' }, 'sewer', 0],
])('counts %s', (_, purpose, pipe, key, count) => {
  expect(listFor(purpose, { linearInstallations: [pipe] })).toContainEqual({ key, count });
});
