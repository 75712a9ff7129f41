import { describe, expect, it } from 'vitest';
import { emptyTables } from '@/trench/records';
import { crossSection } from './crossSection';

const layer = (order, material, thicknessCm, warningTape = false) => ({
  order,
  material,
  thicknessCm,
  warningTape,
});
const water = (warningTape) => ({ type: 'water', sizeMm: 32, warningTape });

/** Each text of the drawing, from the top down. */
function wordsOf(backfillLayers, linearInstallations = []) {
  const { shapes } = crossSection({ ...emptyTables, backfillLayers, linearInstallations }, 'en');
  const texts = shapes.filter(({ kind, text }) => kind === 'text' && !/^\d+( cm)?$/.test(text));
  return texts.sort((a, b) => a.y - b.y).map(({ text }) => text);
}

describe('the cross-section', () => {
  it('puts layer 1 at the bottom, and the tape in its own layer above the pipe', () => {
    const layers = [
      layer(3, 'Soil', 90, true),
      layer(0, 'Fabric', 0),
      layer(1, 'Gravel', 15),
      layer(2, 'Sand', 30),
    ];
    const words = wordsOf(layers, [water('yes')]);
    expect(words.filter((word) => word !== 'Sand')).toEqual([
      'Warning tape',
      'Soil',
      'W 32',
      'Gravel',
      'Fabric',
      'Not to scale',
    ]);
  });

  it('shows the pipes before there is any layer, and tape only where it was recorded', () => {
    expect(wordsOf([], [water('yes')])).toEqual(['Warning tape', 'W 32', 'Not to scale']);
    expect(wordsOf([], [water('unknown')])).toEqual(['W 32', 'Not to scale']);
  });
});
