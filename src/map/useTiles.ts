import { useNetworkState } from 'expo-network';
import { useEffect, useState } from 'react';
import type { TileService } from './tileServices';

/** With one bar of signal a request may neither fail nor finish. */
const PATIENCE_MS = 4000;
const RETRY_MS = 10_000;
const RECHECK_MS = 120_000;

export interface Tiles {
  reach: 'unknown' | 'yes' | 'no';
  /** Counts the times that tiles came back into reach. */
  round: number;
}

async function answers(url: string): Promise<boolean> {
  const patience = new AbortController();
  const timer = setTimeout(() => patience.abort(), PATIENCE_MS);
  try {
    return (await fetch(url, { cache: 'no-store', signal: patience.signal })).ok;
  } catch {
    return false;
  } finally {
    clearTimeout(timer);
  }
}

/** Whether tiles can be had. The native maps do not say, and the browser's never tries again. */
export function useTiles(service: TileService | undefined): Tiles {
  const { isConnected } = useNetworkState();
  const [tiles, setTiles] = useState<Tiles>({ reach: 'unknown', round: 0 });

  useEffect(() => {
    if (isConnected === undefined) return undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isCurrent = true;
    async function look(): Promise<void> {
      const url = isConnected ? service?.probeUrl : undefined;
      const inReach = url ? await answers(url) : isConnected && !!service;
      if (!isCurrent) return;
      const reach = inReach ? 'yes' : 'no';
      setTiles((last) =>
        last.reach === reach ? last : { reach, round: last.round + Number(last.reach === 'no') },
      );
      if (url) timer = setTimeout(look, inReach ? RECHECK_MS : RETRY_MS);
    }
    void look();
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [service, isConnected]);

  return tiles;
}
