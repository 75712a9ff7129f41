import Move from 'lucide-react-native/icons/move';
import type { ReactElement } from 'react';
import { movePoint } from '@/actions/points';
import { saveArea } from '@/actions/records';
import { editorTexts } from '@/i18n/texts/editor';
import { rowById } from '@/trench/edits/rows';
import { anchorId } from '@/trench/layout';
import { anchorName } from '@/trench/names';
import type { TrenchRecords } from '@/trench/records';
import { Text } from '@/ui/Text';
import { useLanguage, useTexts } from '@/ui/useTexts';
import { useCore } from '../../shared/useCore';
import { underCrosshair } from '../aim';
import type { TaskProps } from '../useEditor';
import { TaskDock } from './TaskDock';

export function MoveDock({ editor, task: { anchor } }: TaskProps<'move'>): ReactElement {
  const { records } = editor;
  const core = useCore();
  const t = useTexts(editorTexts);
  const name = anchorName(records, anchor, useLanguage());

  async function save(): Promise<TrenchRecords> {
    const to = await underCrosshair(editor);
    if ('pointId' in anchor) return movePoint(core, records.trench.id, anchor.pointId, to);
    const area = rowById(records, 'areas', anchor.areaId);
    const corners = area.corners.map((corner, i) => (i === anchor.corner ? to : corner));
    // With a corner moved, the taped lengths no longer describe it.
    return saveArea(core, records.trench.id, { ...area, corners, taped: undefined });
  }

  async function move(): Promise<void> {
    if (!(await editor.record(save, { saved: t.saved(name) }))) return;
    editor.begin(undefined);
    editor.select(anchorId(anchor));
  }

  return (
    <TaskDock
      editor={editor}
      title={t.moveToCrosshair}
      main={{ icon: Move, label: t.moveHere(name), onPress: move }}
    >
      <Text tone="pencil">{t.moveHint(name)}</Text>
    </TaskDock>
  );
}
