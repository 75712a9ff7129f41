import { useRef } from 'react';
import { addNextPoint, addPointAt, type Placing } from '@/actions/nextPoint';
import { editorTexts } from '@/i18n/texts';
import type { Point } from '@/trench/schema';
import { useLanguage } from '@/ui/useTexts';
import { askIfFar } from '../placing/askIfFar';
import { useCore } from '../shared/state/useCore';
import { useEditor } from './useEditor';

/** `repeatable` makes a point of each tap; otherwise a double tap makes one. */
export type AddPoint = (
  place: () => Promise<Placing> | Placing,
  options?: { repeatable: boolean },
) => Promise<Point | undefined>;

export function useAddPoint(): AddPoint {
  const editor = useEditor();
  const core = useCore();
  const language = useLanguage();
  const t = editorTexts[language];
  const previous = useRef<Promise<unknown>>(undefined);

  // Where a point goes depends on the one before it, which may still be on its way to the disk.
  async function addAfter(before: unknown, placed: Promise<Placing> | Placing): Promise<Point> {
    const trenchId = editor.records.trench.id;
    const [placing] = await Promise.all([placed, before]);
    const { records } = core.state.getState().trenches.get(trenchId)!;
    if ('lat' in placing) await askIfFar(records, placing, language);
    const slot = editor.insertion();
    return slot ? addPointAt(core, trenchId, slot, placing) : addNextPoint(core, trenchId, placing);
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
