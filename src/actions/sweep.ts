import { stemOf } from '@/storage/stemOf';
import type { Core } from './Core';
import { heldPaths } from './heldPaths';

/**
 * Removes what earlier runs left behind: exports, files that no record holds, and their cached
 * copies. It is safe beside any other work, as it leaves all that this run has made.
 */
export async function sweep(core: Core): Promise<void> {
  const { files } = core;
  async function clear(folder: string, isWanted: (path: string) => boolean): Promise<void> {
    for (const path of await files.list(folder)) {
      if (!isWanted(path) && !files.isNew(path)) await files.remove(path).catch(() => undefined);
    }
  }
  await clear('outbox', () => false);
  const held = await heldPaths(core);
  await clear('photos', (path) => held.has(path));
  await clear('attachments', (path) => held.has(path));
  const stems = new Set([...held].map(stemOf));
  await clear('cache', (path) => stems.has(stemOf(path)));
}
