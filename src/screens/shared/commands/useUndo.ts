import type { LoadedTrench, UndoStep } from '@/actions/Core';
import { redo, undo } from '@/actions/undo';
import { controlTexts, editorTexts } from '@/i18n/texts';
import { lossesBetween } from '@/trench/edits/deletion';
import { confirm } from '@/ui/messages';
import { useLanguage } from '@/ui/useTexts';
import { useCore } from '../state/useCore';
import { useAction } from './useAction';
import { describeLosses } from './useDeletion';
import { useRecording } from './useRecording';

export interface Undo {
  /** What would be taken back, such as "add P7". Absent when nothing can be. */
  step: string | undefined;
  undo(): void;
  /** The step that was last undone, until the next edit. */
  redoStep: string | undefined;
  redo(): void;
}

/** Asks first when a photo or an attachment would go, or with `asks`, where the step is not in sight. */
export function useUndo({ records, undoSteps, redoSteps }: LoadedTrench, asks = false): Undo {
  const core = useCore();
  const language = useLanguage();
  const { run } = useAction();
  const { entitled, record } = useRecording(records);
  const last = undoSteps.at(-1);
  const t = editorTexts[language];

  async function takeBack(): Promise<void> {
    if (!last) return;
    const name = last.name[language];
    const files = lossesBetween(records, last.before).filter(
      ({ what }) => what === 'photos' || what === 'attachments',
    );
    const question = {
      title: t.undoQuestion(name),
      text: describeLosses(files, language),
      confirmLabel: controlTexts[language].undo,
      danger: files.length > 0,
    };
    if ((asks || files.length > 0) && !(await confirm(question))) return;
    await record(() => undo(core, records.trench.id, last), { saved: t.undone(name) });
  }

  const undone = redoSteps.at(-1);
  const nameOf = (step?: UndoStep): string | undefined =>
    step && (entitled || step.isDeletion) ? step.name[language] : undefined;
  const saved = controlTexts[language].redone(nameOf(undone) ?? '');
  return {
    step: nameOf(last),
    undo: () => void run(takeBack),
    redoStep: nameOf(undone),
    redo: () => void record(() => redo(core, records.trench.id, undone), { saved }),
  };
}
