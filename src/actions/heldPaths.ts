import { selectFilePaths } from '@/storage/trenchRows';
import type { Core } from './Core';
import { filesHeldBy } from './releaseFiles';

/** Rows and undo steps are read in one turn, so no deletion or undo can slip between them. */
export function heldPaths(core: Core): Promise<Set<string>> {
  return core.database(async (sql) => {
    const stored = await selectFilePaths(sql);
    const loaded = [...core.state.getState().trenches.values()];
    return new Set(stored.concat(...loaded.map((trench) => [...filesHeldBy(trench)])));
  });
}
