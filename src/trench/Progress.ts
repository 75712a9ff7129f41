/**
 * Long work awaits this as often as it can, with how far it has come from 0 to 1. The caller lets
 * the screen draw when that is due, and throws `Cancelled` once the work is no longer wanted.
 */
export type Progress = (fraction: number) => Promise<void>;

export class Cancelled extends Error {}

/** A phone's engine checks, parses or writes this many records in 10 to 20 ms. */
export const ROWS_PER_PAUSE = 500;

/** How long a job may go on before the screen gets to draw. */
export const SLICE_MS = 40;

/** The progress that screens give a job: it waits for `draw` once a slice has passed. */
export function inSlices(draw: Progress, isCancelled: () => boolean): Progress {
  let drawnAtMs = performance.now();
  return async (fraction) => {
    if (performance.now() - drawnAtMs > SLICE_MS) {
      await draw(fraction);
      drawnAtMs = performance.now();
    }
    if (isCancelled()) throw new Cancelled();
  };
}
