import { markLoose } from '@/storage/looseFiles';
import { copyPath, copySizes } from '@/storage/picture/copyPath';
import { selectFilePaths } from '@/storage/trenchRows';
import { filePathsOf } from '@/trench/records';
import type { Core, LoadedTrench } from './Core';

/** Call it before storing files for new records. If the records never come, the sweep takes them. */
export function announceFiles(core: Core, paths: readonly string[]): Promise<void> {
  return core.database((sql) => markLoose(sql, paths));
}

/** The files that the trench has now, or would have again after an undo or a redo. */
function filesHeldBy({ records, undoSteps, redoSteps }: LoadedTrench): Set<string> {
  const states = [records, ...[...undoSteps, ...redoSteps].map((step) => step.before)];
  const distinct = states.filter(
    ({ photos, attachments }, i) =>
      photos !== states[i - 1]?.photos || attachments !== states[i - 1]?.attachments,
  );
  return new Set(distinct.flatMap(filePathsOf));
}

/** Rows and undo steps are read in one turn, so no deletion or undo can slip between them. */
export function heldPaths(core: Core): Promise<Set<string>> {
  return core.database(async (sql) => {
    const stored = await selectFilePaths(sql);
    const loaded = [...core.state.getState().trenches.values()];
    return new Set(stored.concat(...loaded.map((trench) => [...filesHeldBy(trench)])));
  });
}

/** Removes the files that nothing can bring back. One that resists goes in the next start's sweep. */
export async function releaseFiles(
  core: Core,
  before: LoadedTrench,
  after?: LoadedTrench,
): Promise<void> {
  const held = after ? filesHeldBy(after) : new Set<string>();
  for (const path of filesHeldBy(before)) {
    if (held.has(path)) continue;
    for (const file of [path, ...copySizes.map((size) => copyPath(path, size))]) {
      await core.files.remove(file).catch(() => undefined);
    }
  }
}
