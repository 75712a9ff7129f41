import { useNetworkState } from 'expo-network';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { assets } from '@/device/assets';
import { Cancelled, type Progress } from '@/trench/Progress';
import type { Extent } from './extent';
import { noLinework, type Linework } from './Linework';
import type { TileService } from './tileServices';

/** With one bar of signal a request may neither fail nor finish. */
const PATIENCE_MS = 4000;
const RETRY_MS = 10_000;
const RECHECK_MS = 120_000;
/** On MapKit each shape is a native view. */
const MAX_SHAPES = Platform.OS === 'ios' ? 600 : 20_000;
/** Short, because a point may be added while the map is being read. */
const SLICE_MS = 12;
const AT_REST_MS = 120;

async function answers(url: string): Promise<boolean> {
  const patience = new AbortController();
  const timer = setTimeout(() => patience.abort(), PATIENCE_MS);
  // Expo's fetch ignores `cache`, and only a new address keeps a phone from answering from disk.
  const address = Platform.OS === 'web' ? url : `${url}?at=${Date.now()}`;
  try {
    return (await fetch(address, { cache: 'no-store', signal: patience.signal })).ok;
  } catch {
    return false;
  } finally {
    clearTimeout(timer);
  }
}

/** A background that cannot be read leaves the grid, and is no reason to stop recording. */
const readBundled = (extent: Extent, progress: Progress): Promise<Linework> =>
  import('./bundledLinework')
    .then(({ bundledLinework }) => bundledLinework(assets, extent, MAX_SHAPES, progress))
    .catch(() => noLinework);

/** The bundled map of the extent, once it has been read. */
function useBundled(extent: Extent | undefined): Linework {
  const [linework, setLinework] = useState(noLinework);

  useEffect(() => {
    if (!extent) return undefined;
    let isWanted = true;
    let restedAtMs = 0;
    async function progress(): Promise<void> {
      if (Date.now() - restedAtMs > SLICE_MS) {
        await new Promise((resolve) => setTimeout(resolve));
        restedAtMs = Date.now();
      }
      if (!isWanted) throw new Cancelled();
    }
    const timer = setTimeout(async () => {
      const read = await readBundled(extent, progress);
      if (isWanted) setLinework(read);
    }, AT_REST_MS);
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [extent]);

  return extent ? linework : noLinework;
}

interface Background {
  /** Drawn while tiles cannot be had. */
  bundled: Linework;
  /** Counts the times that tiles were worth asking for again. */
  tileRound: number;
  onTile(came: boolean): void;
}

/** The native maps do not say whether tiles can be had, and the browser's never tries again. */
export function useBackground(service: TileService | undefined, extent: Extent): Background {
  const { isConnected } = useNetworkState();
  const [inReach, setInReach] = useState(true);
  const [tilesCome, onTile] = useState(true);
  const [tileRound, setTileRound] = useState(0);

  const hear = useEffectEvent((answered: boolean, isFirst: boolean) => {
    if (answered && (!inReach || !(tilesCome || isFirst))) setTileRound(tileRound + 1);
    setInReach(answered);
  });

  useEffect(() => {
    if (isConnected === undefined) return undefined;
    const url = isConnected ? service?.probeUrl : undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isCurrent = true;
    async function look(isFirst: boolean): Promise<void> {
      const answered = !!url && (await answers(url));
      if (!isCurrent) return;
      hear(answered, isFirst);
      if (url) timer = setTimeout(look, answered && tilesCome ? RECHECK_MS : RETRY_MS, false);
    }
    // Not at once, which would hold up the screen's first frame.
    timer = setTimeout(look, AT_REST_MS, true);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [service, isConnected, tilesCome]);

  return { bundled: useBundled(inReach && tilesCome ? undefined : extent), tileRound, onTile };
}
