import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { editorTexts } from '@/i18n/texts/editor';
import { cornerLetter } from '@/trench/names';
import { useTexts } from '@/ui/useTexts';
import { useEditor } from '../useEditor';
import { Chip } from './Chip';

/** While an area is being drawn it takes back corners, and nothing that is saved. */
export function UndoChip(): ReactElement {
  const { task, undo, update } = useEditor();
  const t = useTexts(editorTexts);
  if (task?.kind !== 'area') {
    return <Chip icon={Undo2} label={t.undo} value={undo.step} onPress={undo.undo} />;
  }
  const { corners } = task;
  return (
    <Chip
      icon={Undo2}
      label={t.undo}
      value={corners.length ? t.undoCorner(cornerLetter(corners.length - 1)) : undefined}
      onPress={() => update({ task: { ...task, corners: corners.slice(0, -1) } })}
    />
  );
}
