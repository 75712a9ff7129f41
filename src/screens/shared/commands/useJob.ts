import { useEffect, useRef, useState } from 'react';
import { inSlices, type Progress } from '@/trench/Progress';
import { useAction } from './useAction';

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
  const cancel = (): void => void (cancelled.current = true);
  useEffect(() => () => void (cancelled.current = true), []);

  const run: Job['run'] = (work) =>
    runOnce(async () => {
      cancelled.current = false;
      setFraction(0);
      await letScreenDraw();
      return work(
        inSlices(
          async (done) => {
            setFraction(done);
            await letScreenDraw();
          },
          () => cancelled.current,
        ),
      );
    });
  return { fraction: busy ? fraction : undefined, run, cancel };
}
