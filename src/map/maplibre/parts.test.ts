import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { expect, it, vi } from 'vitest';
import { noLinework } from '../Linework';
import { baseStyle } from './baseStyle';
import { partsOf } from './parts';

vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));

const path = [
  { lat: 60, lon: 10 },
  { lat: 60.001, lon: 10 },
  { lat: 60.001, lon: 10.001 },
];
const sewer = { path, colour: '#0A7D32', widthDp: 3, dashDp: [21, 6] };
const fill = { rings: [path], colour: '#12379B33' };
const parts = partsOf({
  layer: 'streets',
  tileRound: 0,
  underlay: { uri: 'file:///map.jpg', corners: [...path, { lat: 60, lon: 10.001 }] },
  lineworks: {
    bundled: noLinework,
    grid: noLinework,
    phone: noLinework,
    trench: { fills: [fill, fill], strokes: [sewer, sewer] },
  },
});
const layers = parts.flatMap((part) => part.layers);
const trench = parts.find(({ id }) => id === 'trench');

it('makes a style that MapLibre accepts', () => {
  const sources = Object.fromEntries(parts.map(({ id, source }) => [id, source]));
  const style = { ...baseStyle, sources, layers: [...baseStyle.layers, ...layers] };
  expect(validateStyleMin(style)).toEqual([]);
});

it('gives dashes in line widths', () => {
  expect(trench.layers.at(-1).paint['line-dasharray']).toEqual([7, 2]);
});

it('gives each fill a feature of its own, so that an overlap is no hole on Android', () => {
  const fills = trench.source.data.features.filter(({ properties }) => properties.fill);
  const each = { geometry: { type: 'Polygon' }, properties: { fill: 'rgba(18,55,155,0.20)' } };
  expect(fills).toMatchObject([each, each]);
});

it('lays no names along lines past zoom 20', () => {
  const along = layers.filter(({ layout }) => layout?.['symbol-placement'] === 'line');
  expect(along.map(({ maxzoom }) => maxzoom)).toEqual([20]);
});
