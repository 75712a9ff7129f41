import { useEffect, useState } from 'react';
import type { LoadedTrench } from '@/actions/Core';
import { readTrench } from '@/actions/readTrench';
import { useCore, useCoreState } from './useCore';

/** Follows a trench through every commit. */
export function useTrench(trenchId: string): LoadedTrench | 'loading' | 'missing' {
  const core = useCore();
  const loaded = useCoreState((state) => state.trenches.get(trenchId));
  const [read, setRead] = useState<{ trenchId: string; error?: unknown }>();
  const isLoaded = !!loaded;
  useEffect(() => {
    if (isLoaded) return;
    readTrench(core, trenchId).then(
      () => setRead({ trenchId }),
      (error: unknown) => setRead({ trenchId, error }),
    );
  }, [core, trenchId, isLoaded]);
  if (read?.error) throw read.error;
  return loaded ?? (read?.trenchId === trenchId ? 'missing' : 'loading');
}
