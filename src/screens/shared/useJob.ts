import { useCallback, useEffect, useRef, useState } from 'react';
import { Cancelled, type Progress } from '@/trench/Progress';
import { useAction } from './useAction';

/** The longest that a job keeps the screen from drawing. */
const SLICE_MS = 40;

export interface Job {
  /** How far the running job has come, from 0 to 1. Nothing when none runs. */
  fraction: number | undefined;
  run<Result>(work: (progress: Progress) => Promise<Result>): Promise<Result | undefined>;
  cancel(): void;
}

const letScreenDraw = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

/** Long work, with progress. Leaving the screen cancels it. */
export function useJob(): Job {
  const { run: runOnce, busy } = useAction();
  const [fraction, setFraction] = useState(0);
  const cancelled = useRef(false);
  const cancel = useCallback(() => void (cancelled.current = true), []);
  useEffect(() => cancel, [cancel]);

  const run = useCallback<Job['run']>(
    (work) =>
      runOnce(async () => {
        cancelled.current = false;
        setFraction(0);
        await letScreenDraw();
        let drawnAtMs = performance.now();
        return work(async (done) => {
          if (performance.now() - drawnAtMs > SLICE_MS) {
            setFraction(done);
            await letScreenDraw();
            drawnAtMs = performance.now();
          }
          if (cancelled.current) throw new Cancelled();
        });
      }),
    [runOnce],
  );
  return { fraction: busy ? fraction : undefined, run, cancel };
}
