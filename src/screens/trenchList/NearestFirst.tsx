import { useEffect, type ReactElement } from 'react';
import type { Position } from '@/trench/schema';
import { GpsBadge } from '../shared/GpsBadge';
import { useGps } from '../shared/useGps';

/** Reports the first position it gets. A list that followed every step would shift under the thumb. */
export function NearestFirst({ onFound }: { onFound(position: Position): void }): ReactElement {
  const { status } = useGps();
  useEffect(() => {
    if (status.kind === 'fix') onFound(status.fix);
  }, [status, onFound]);
  return <GpsBadge status={status} />;
}
