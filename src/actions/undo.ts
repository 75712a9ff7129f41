import { refusal } from '@/i18n/Refusal';
import { refusalTexts } from '@/i18n/texts/refusals';
import type { TrenchRecords } from '@/trench/records';
import type { Core, UndoStep } from './Core';
import { changeTrench, requireEntitlement, touched } from './writePath';

/** `meant` is the step the user saw. A photo that lands after it must not go in its place. */
export function undo(core: Core, trenchId: string, meant?: UndoStep): Promise<TrenchRecords> {
  return changeTrench(core, trenchId, (loaded, stamp) => {
    const step = loaded.undoSteps.at(-1);
    if (!step) return loaded;
    if (meant && step !== meant) throw refusal(refusalTexts, (t) => t.undoOvertaken);
    if (!step.isDeletion) requireEntitlement(core);
    return { records: touched(step.before, stamp.now), undoSteps: loaded.undoSteps.slice(0, -1) };
  });
}
