import { expect, it } from 'vitest';
import { colour } from './tokens';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

const pairs = [
  ...['ink', 'pencil', 'blue', 'red'].flatMap((text) =>
    ['paper', 'wash', 'tint', 'markerWash'].map((ground) => [text, ground]),
  ),
  ['ink', 'marker'],
  ['blue', 'marker'],
];

it.each(pairs)('keeps 7:1 between %s and %s', (dark, light) => {
  expect((luminance(colour[light]) + 0.05) / (luminance(colour[dark]) + 0.05)).toBeGreaterThan(7);
});
