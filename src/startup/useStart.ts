import { useEffect, useState } from 'react';
import type { Core } from '@/actions/Core';
import { sweep } from '@/actions/sweep';
import { startCore } from './startCore';

/** The list is drawn before the files are looked through. */
const SWEEP_DELAY_MS = 3000;

export type Start =
  | { state: 'starting' }
  | { state: 'ready'; core: Core }
  | { state: 'failed'; error: unknown; retry(): void };

export function useStart(): Start {
  const [start, setStart] = useState<Start>({ state: 'starting' });
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const started = startCore();
    const retry = (): void => setAttempt(attempt + 1);
    started.then(
      ({ core }) => setStart({ state: 'ready', core }),
      (error: unknown) => setStart({ state: 'failed', error, retry }),
    );
    // What a failed sweep leaves, the next start's takes.
    const sweepLater = setTimeout(
      () => started.then(({ core }) => sweep(core)).catch(() => undefined),
      SWEEP_DELAY_MS,
    );
    return () => {
      clearTimeout(sweepLater);
      started.then(({ stop }) => stop()).catch(() => undefined);
    };
  }, [attempt]);

  return start;
}
