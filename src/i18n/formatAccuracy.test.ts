import { expect, it } from 'vitest';
import { formatAccuracy } from './formatAccuracy';

it.each([
  [0.02, '±2 cm'],
  [Math.fround(0.05), '±5 cm'],
  [0.0004, '±1 cm'],
  [0.994, '±1 m'],
  [4.3, '±4,3 m'],
  [10, '±10 m'],
  [10.02, '±10,1 m'],
])('gives an accuracy of %d m as %s', (accuracyM, text) => {
  expect(formatAccuracy(accuracyM, 'nb')).toBe(text);
});
