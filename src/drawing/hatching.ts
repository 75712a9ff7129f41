import { segment } from './paths';
import type { Box } from './shapes';

type Mark = (x: number, y: number) => string;

function scattered(mark: Mark, stepX: number, stepY: number): (box: Box) => string {
  return ({ x, y, width, height }) => {
    let d = '';
    for (let row = 0; row * stepY < height; row++) {
      for (let along = ((row % 2) * stepX) / 2; along < width; along += stepX) {
        d += mark(Math.round(x + along), Math.round(y + (row + 0.5) * stepY));
      }
    }
    return d;
  };
}

function slanted(step: number, lean: 1 | -1): (box: Box) => string {
  return ({ x, y, width, height }) => {
    let d = '';
    for (let along = -height; along < width + height; along += step) {
      d += segment(x + along, y + height, x + along + lean * height, y);
    }
    return d;
  };
}

const hatches = {
  stone: scattered((x, y) => `M${x} ${y - 2}L${x + 3} ${y + 2}L${x - 2} ${y + 2}Z`, 16, 10),
  sand: scattered((x, y) => `M${x} ${y}L${x + 1} ${y}`, 9, 7),
  topsoil: scattered((x, y) => `M${x - 2} ${y - 2}L${x} ${y + 2}L${x + 2} ${y - 2}`, 18, 10),
  soil: slanted(9, 1),
  bound: slanted(4, -1),
  unnamed: scattered((x, y) => `M${x} ${y}L${x + 7} ${y}`, 16, 8),
};

const namedHatches: [RegExp, keyof typeof hatches][] = [
  [/sand/i, 'sand'],
  [/pukk|singel|grus|stein|stone|gravel|fundament|bedding|side ?f|omfyll/i, 'stone'],
  [/matjord|topsoil|plen|lawn/i, 'topsoil'],
  [/asfalt|asphalt|betong|concrete/i, 'bound'],
  [/masse|jord|leire|soil|clay|backfill|gjenfyll/i, 'soil'],
];

/** A path that covers the box, and more, with the draughtsman's pattern for a fill material. */
export function hatching(material: string, box: Box): string {
  const name = namedHatches.find(([words]) => words.test(material))?.[1] ?? 'unnamed';
  return hatches[name](box);
}
