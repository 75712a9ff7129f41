import { expect, it } from 'vitest';
import { linearStyles, pointSymbols } from './installationStyle';

it('tells every type and kind apart without colour', () => {
  const dashes = Object.values(linearStyles).map(({ dash }) => String(dash));
  const symbols = Object.values(pointSymbols).map(({ outline, mark }) => outline + mark);
  expect([...new Set(dashes)]).toEqual(dashes);
  expect([...new Set(symbols)]).toEqual(symbols);
});
