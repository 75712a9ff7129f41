import { planeAt } from './geometry';
import { layoutOf } from './layout';
import type { Tables } from './records';
import type { Position } from './schema';

/** Runs of metres east and north, as x, y, x, y … */
export interface Sketch {
  lines: number[][];
  areas: number[][];
}

const MOST_RUNS = 8;
const MOST_STEPS = 24;

/** The trench's shape in a few hundred bytes, for the list to draw without loading it. */
export function sketchOf(records: Tables): Sketch {
  const paths = layoutOf(records)
    .lines.slice(0, MOST_RUNS)
    .map(({ path }) => path);
  const outlines = records.areas
    .slice(0, MOST_RUNS)
    .map(({ kind, corners }) => (kind === 'existing' ? corners : [...corners, corners[0]!]));
  const origin = paths[0]?.[0] ?? outlines[0]?.[0];
  if (!origin) return { lines: [], areas: [] };
  const { toOffset } = planeAt(origin);
  function run(path: readonly Position[]): number[] {
    const steps = Math.min(MOST_STEPS, path.length - 1);
    return Array.from({ length: steps + 1 }, (_, step) => {
      const { eastM, northM } = toOffset(
        path[Math.round((step * (path.length - 1)) / (steps || 1))]!,
      );
      return [Math.round(eastM * 10) / 10, Math.round(northM * 10) / 10];
    }).flat();
  }
  return { lines: paths.map(run), areas: outlines.map(run) };
}
