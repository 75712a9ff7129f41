import { describe, expect, it } from 'vitest';
import { stretchesOf } from '@/trench/backfill';
import { emptyTables } from '@/trench/records';
import { seededRandom } from '../../testing/seededRandom';
import { crossSection } from './crossSection';

const points = ['P1', 'P2', 'P3'].map((id, seq) => ({ id, name: id, seq, lineId: 'main' }));
const site = { ...emptyTables, lines: [{ id: 'main', kind: 'main' }], points };
const stack = (...layers) =>
  layers.map(([material, thicknessCm, more], order) => ({ order, material, thicknessCm, ...more }));
const pipe = (id, type, sizeMm, more) => ({ id, type, sizeMm, wholeLineId: 'main', ...more });
const depth = (installationId, depthCm, more) => ({
  ...{ pointId: 'P1', reference: 'top_of_pipe', measuredFrom: 'ground' },
  ...{ installationId, depthCm, ...more },
});
const water = pipe('w', 'water', 32, { warningTape: 'yes' });
const three = [water, pipe('s', 'sewer', 110), pipe('o', 'stormwater', 125)];

function section(fields, stretch = 0) {
  const records = { ...site, ...fields };
  const { shapes } = crossSection(records, 'en', stretchesOf(records)[stretch]);
  const texts = shapes.filter(({ kind }) => kind === 'text');
  const yOf = (words) => texts.find(({ text }) => text === words)?.y;
  // The clip of each layer's hatching is its band, from the bottom layer up.
  const bands = (shapes[0].shapes ?? [])
    .filter(({ clip }) => clip)
    .map(({ clip }) => clip.match(/[\d.]+/g).map(Number))
    .map((corners) => ({ top: corners[1], bottom: corners[5] }));
  const layerOf = (words) =>
    bands.findIndex(({ top, bottom }) => top < yOf(words) && yOf(words) < bottom) + 1;
  return { words: texts.map(({ text }) => text), yOf, layerOf, bands };
}

describe('the cross-section', () => {
  const thin = stack(['Gravel', 40], ['Asphalt', 5]);

  it('draws like ducts one by one, and level', () => {
    const ducts = ['a', 'b', 'c'].map((id) => pipe(id, 'duct', 40));
    const { yOf } = section({ linearInstallations: ducts, backfillLayers: thin });
    expect(yOf('DU 40 (1)')).toBeGreaterThan(0);
    expect([yOf('DU 40 (2)'), yOf('DU 40 (3)')]).toEqual([yOf('DU 40 (1)'), yOf('DU 40 (1)')]);
  });

  it('keeps a pipe out of the layers until the user or its depths say which', () => {
    const fields = { linearInstallations: [water], backfillLayers: thin };
    expect(section(fields).layerOf('W 32')).toBe(0);
    expect(section(fields).words).toContain('Layer not recorded');
    expect(section({ ...fields, depths: [depth('w', 30)] }).layerOf('W 32')).toBe(1);
    expect(section({ ...fields, depths: [depth('w', 180)] }).layerOf('W 32')).toBe(0);
    const disagreeing = [depth('w', 30), depth('w', 1, { pointId: 'P2' })];
    expect(section({ ...fields, depths: disagreeing }).layerOf('W 32')).toBe(0);
    const fromWall = [depth('w', 30, { measuredFrom: 'foundation_top' })];
    expect(section({ ...fields, depths: fromWall }).layerOf('W 32')).toBe(0);
    const said = stack(['Gravel', 15], ['Sand', 30, { holdsPipes: true }], ['Soil', 90]);
    expect(section({ ...fields, backfillLayers: said }).layerOf('W 32')).toBe(2);
  });

  it('counts from the bottom of the trench where that was measured', () => {
    const { layerOf } = section({
      linearInstallations: [water],
      backfillLayers: stack(['Gravel', 15], ['Sand', 30]),
      depths: [
        depth('w', 175),
        depth('w', 160, { pointId: 'P2' }),
        depth(undefined, 200, { reference: 'trench_bottom' }),
      ],
    });
    expect(layerOf('W 32')).toBe(2);
  });

  it.each([[stack(['Gravel', 15], ['Sand', 45], ['Soil', 200])], [thin], [[]]])(
    'draws a deeper pipe lower',
    (backfillLayers) => {
      const depths = [depth('o', 215), depth('w', 180), depth('s', 230)];
      const { yOf, layerOf } = section({ linearInstallations: three, backfillLayers, depths });
      expect(yOf('W 32')).toBeLessThan(yOf('SW 125'));
      expect(yOf('SW 125')).toBeLessThan(yOf('S 110'));
      if (backfillLayers.length === 3) {
        expect(['W 32', 'SW 125', 'S 110'].map(layerOf)).toEqual([3, 2, 2]);
      }
    },
  );

  it('has tape only in a layer that has it', () => {
    const linearInstallations = [water];
    expect(section({ linearInstallations, backfillLayers: thin }).words).not.toContain(
      'Warning tape',
    );
    const backfillLayers = stack(['Gravel', 15], ['Soil', 90, { warningTape: true }]);
    expect(section({ linearInstallations, backfillLayers }).layerOf('Warning tape')).toBe(2);
  });

  it('shows a stretch its own layers, and the pipes that run in it', () => {
    const fields = {
      linearInstallations: [water, { id: 'c', type: 'cable', fromPointId: 'P2', toPointId: 'P3' }],
      backfillStretches: [{ id: 'drive', name: 'Driveway', fromPointId: 'P1', toPointId: 'P2' }],
      backfillLayers: stack(['Asphalt', 5, { stretchId: 'drive' }], ['Topsoil', 20]),
    };
    const among = ({ words }) =>
      ['Asphalt', 'Topsoil', 'W 32', 'C'].filter((w) => words.includes(w));
    expect(among(section(fields, 0))).toEqual(['Asphalt', 'W 32']);
    expect(among(section(fields, 1))).toEqual(['Topsoil', 'W 32', 'C']);
  });

  it('gives the ends of a pipe that runs in only a part of the stretch', () => {
    const cable = { id: 'c', type: 'cable', fromPointId: 'P2', toPointId: 'P3' };
    const { words } = section({ linearInstallations: [water, cable], backfillLayers: thin });
    expect(words.filter((word) => word.startsWith('P'))).toEqual(['P2–P3']);
  });

  it('writes a long label in full', () => {
    const material = 'Crushed stone 8–16 mm from the quarry, compacted in two passes';
    expect(section({ backfillLayers: stack([material, 5]) }).words.join(' ')).toContain(material);
  });

  it('never draws a thicker layer thinner', () => {
    const random = seededRandom(15);
    for (let run = 0; run < 50; run++) {
      const backfillLayers = stack(
        ...Array.from({ length: 6 }, (_, index) => [
          'Fill '.repeat(1 + Math.floor(random() * 20)),
          1 + Math.floor(random() ** 3 * 400),
          { warningTape: random() < 0.3, holdsPipes: index === run % 6 },
        ]),
      );
      const { bands } = section({ linearInstallations: three, backfillLayers });
      const heights = bands
        .map(({ top, bottom }, index) => [backfillLayers[index].thicknessCm, bottom - top])
        .sort(([a], [b]) => a - b)
        .map(([, height]) => height);
      heights.slice(1).forEach((height, i) => expect(height).toBeGreaterThan(heights[i] - 0.02));
    }
  });
});
