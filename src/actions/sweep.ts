import { selectFilePaths } from '@/storage/trenchRows';
import type { Core } from './Core';
import { filesHeldBy } from './releaseFiles';

/** "photos/abc.jpg" and "cache/abc.thumbnail.jpg" both give "abc". */
const stemOf = (path: string): string => /([^/.]*)[^/]*$/.exec(path)![1]!;

/** Rows and undo steps are read in one turn, so no deletion or undo can slip between them. */
function heldPaths(core: Core): Promise<Set<string>> {
  return core.database(async (sql) => {
    const stored = await selectFilePaths(sql);
    const loaded = [...core.state.getState().trenches.values()];
    return new Set(stored.concat(...loaded.map((trench) => [...filesHeldBy(trench)])));
  });
}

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
