import type { LoadedTrench } from '@/actions/Core';
import { undo } from '@/actions/undo';
import { controlTexts } from '@/i18n/texts/controls';
import { editorTexts } from '@/i18n/texts/editor';
import { lossesBetween } from '@/trench/edits/deletion';
import { confirm } from '@/ui/messages';
import { holdTaps } from '@/ui/Touch';
import { useLanguage } from '@/ui/useTexts';
import { useAction } from './useAction';
import { useCore } from './useCore';
import { describeLosses } from './useDeletion';
import { useRecording } from './useRecording';

export interface Undo {
  /** What would be taken back, such as "add P7". Absent when nothing can be. */
  step: string | undefined;
  undo(): void;
}

/** Asks first when a photo or an attachment would go, since nothing brings those back. */
export function useUndo({ records, undoSteps }: LoadedTrench): Undo {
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
      danger: true,
    };
    if (files.length > 0 && !(await confirm(question))) return;
    // There is no redo, so a bouncing thumb must not take two steps.
    holdTaps();
    await record(() => undo(core, records.trench.id, last), { saved: t.undone(name) });
  }

  return {
    step: last && (entitled || last.isDeletion) ? last.name[language] : undefined,
    undo: () => void run(takeBack),
  };
}
