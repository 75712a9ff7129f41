import { useRef, useState } from 'react';
import { buzz } from '@/device/haptics';
import { Cancelled } from '@/trench/Progress';
import { tell } from '@/ui/messages';
import { useLanguage } from '@/ui/useTexts';
import { explain } from './explain';

export type Attempt = <Result>(work: () => Promise<Result>) => Promise<Result | undefined>;

/** Runs work and shows its failure, which then gives `undefined`. */
export function useAttempt(): Attempt {
  const language = useLanguage();
  return async (work) => {
    try {
      return await work();
    } catch (error) {
      if (error instanceof Cancelled) return undefined;
      buzz('failed');
      void tell(explain(error, language));
      return undefined;
    }
  };
}

/** As `useAttempt`, and taps made while the work runs do nothing. */
export function useAction(): { run: Attempt; busy: boolean } {
  const attempt = useAttempt();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const run: Attempt = async (work) => {
    if (running.current) return undefined;
    running.current = true;
    setBusy(true);
    const result = await attempt(work);
    running.current = false;
    setBusy(false);
    return result;
  };
  return { run, busy };
}
