import type { TrenchRecords } from '@/trench/records';
import type { Core } from './Core';
import { changeTrench, requireEntitlement, touched } from './writePath';

export function undo(core: Core, trenchId: string): Promise<TrenchRecords> {
  return changeTrench(core, trenchId, (loaded, stamp) => {
    const step = loaded.undoSteps.at(-1);
    if (!step) return loaded;
    if (!step.isDeletion) requireEntitlement(core);
    return { records: touched(step.before, stamp.now), undoSteps: loaded.undoSteps.slice(0, -1) };
  });
}
