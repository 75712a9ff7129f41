import { copyPath, copySizes } from '@/storage/picture/copyPath';
import { filePathsOf } from '@/trench/records';
import type { Core, LoadedTrench } from './Core';

/** The files that the trench has now, or would have again after an undo. */
export function filesHeldBy({ records, undoSteps }: LoadedTrench): Set<string> {
  const states = [records, ...undoSteps.map((step) => step.before)];
  const distinct = states.filter(
    ({ photos, attachments }, i) =>
      photos !== states[i - 1]?.photos || attachments !== states[i - 1]?.attachments,
  );
  return new Set(distinct.flatMap(filePathsOf));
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
