import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { expect, it, vi } from 'vitest';
import { baseStyle } from './baseStyle';
import { sheetPart } from './sheetPart';
import { streetLayers } from './streetLayers';

vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));

const path = [
  { lat: 60, lon: 10 },
  { lat: 60.001, lon: 10 },
  { lat: 60.001, lon: 10.001 },
];
const sewer = { path, colour: '#0A7D32', widthDp: 3, dashDp: [21, 6] };
const sheet = { fills: [{ rings: [path], colour: '#12379B33' }], strokes: [sewer, sewer] };

it('makes a style that MapLibre accepts, of the street map and a sheet', () => {
  const { id, source, layers } = sheetPart('trench', sheet);
  const style = {
    ...baseStyle,
    sources: { [id]: source, streets: { type: 'vector', url: 'tiles.json' } },
    layers: [...baseStyle.layers, ...streetLayers('streets'), ...layers],
  };
  expect(validateStyleMin(style)).toEqual([]);
});

it('gives dashes in line widths, and opacity apart from colour', () => {
  expect(sheetPart('trench', sheet).layers.map(({ paint }) => paint)).toMatchObject([
    { 'fill-color': '#12379B', 'fill-opacity': 0.2 },
    { 'line-color': '#0A7D32', 'line-opacity': 1, 'line-dasharray': [7, 2] },
  ]);
});

it('keeps its id, and so its layers, while a line only grows', () => {
  const longer = { ...sheet, strokes: [{ ...sewer, path: [...path, path[0]] }] };
  expect(sheetPart('trench', longer).id).toBe(sheetPart('trench', sheet).id);
});
