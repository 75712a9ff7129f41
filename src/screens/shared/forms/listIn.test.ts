import { expect, it } from 'vitest';
import { onlyRemoved } from './listIn';

const form = (letters, note = '') => ({ note, rows: [...letters].map((letter) => ({ letter })) });

it.each([
  [form('ac'), [1, 2]],
  [form(''), [0, 1, 2, 3]],
  [form('abbc'), undefined],
  [form('ax'), undefined],
  [form('ca'), undefined],
  [form('ac', 'Typed'), undefined],
])('tells a deletion from an edit in %j', (values, removed) => {
  expect(onlyRemoved(form('abbc'), values, 'rows')).toEqual(removed);
});
