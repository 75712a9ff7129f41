import { refusal } from '@/i18n/Refusal';
import { refusalTexts } from '@/i18n/texts';
import type { TrenchRecords } from '@/trench/records';
import type { Core, UndoStep } from './Core';
import { changeTrench, requireEntitlement } from './writePath';

type Stack = 'undoSteps' | 'redoSteps';

/** The trench becomes as the step has it, closed or open, and the step back goes on the other stack. */
function takeStep(from: Stack, to: Stack) {
  return (core: Core, trenchId: string, meant?: UndoStep): Promise<TrenchRecords> =>
    changeTrench(core, trenchId, (loaded, { now }) => {
      const step = loaded[from].at(-1);
      if (!step) return loaded;
      if (meant && step !== meant) throw refusal(refusalTexts, (t) => t.undoOvertaken);
      if (!step.isDeletion) requireEntitlement(core);
      return {
        ...loaded,
        records: { ...step.before, trench: { ...step.before.trench, updatedAt: now } },
        [from]: loaded[from].slice(0, -1),
        [to]: [...loaded[to], { ...step, before: loaded.records }],
      };
    });
}

/** `meant` is the step the user saw. A photo that lands after it must not go in its place. */
export const undo = takeStep('undoSteps', 'redoSteps');
export const redo = takeStep('redoSteps', 'undoSteps');
