import { useRef } from 'react';
import { addPoint } from '@/actions/points';
import { editorTexts } from '@/i18n/texts/editor';
import type { Placement } from '@/trench/edits/points';
import type { Point } from '@/trench/schema';
import { useLanguage } from '@/ui/useTexts';
import { useCore } from '../shared/useCore';
import { addNextPoint } from '@/actions/nextPoint';
import { askIfFar } from './aim';
import type { Editor } from './useEditor';

/** `repeatable` makes a point of each tap; otherwise a double tap makes one. */
export type AddPoint = (
  place: () => Promise<Placement> | Placement,
  options?: { repeatable: boolean },
) => Promise<Point | undefined>;

export function useAddPoint(editor: Editor): AddPoint {
  const core = useCore();
  const language = useLanguage();
  const t = editorTexts[language];
  const trenchId = editor.records.trench.id;
  const previous = useRef<Promise<unknown>>(undefined);

  // Where a point goes depends on the one before it, which may still be on its way to the disk.
  async function addAfter(before: unknown, placed: Promise<Placement> | Placement): Promise<Point> {
    const [placement] = await Promise.all([placed, before]);
    await askIfFar(core.state.getState().trenches.get(trenchId)!.records, placement, language);
    const slot = editor.insertion();
    return slot
      ? addPoint(core, trenchId, slot, placement)
      : addNextPoint(core, trenchId, placement);
  }

  return (place, options) =>
    editor.record(
      () => {
        const added = addAfter(previous.current, place());
        previous.current = added.catch(() => undefined);
        return added;
      },
      { ...options, saved: (point) => t.saved(point.name) },
    );
}
