import Move from 'lucide-react-native/icons/move';
import type { ReactElement } from 'react';
import { movePoint } from '@/actions/points';
import { editCorner } from '@/actions/areas';
import { joined } from '@/i18n/format';
import { editorTexts } from '@/i18n/texts/editor';

import { anchorId, layoutOf } from '@/trench/layout';
import { anchorName } from '@/trench/names';
import type { TrenchRecords } from '@/trench/records';
import { Text } from '@/ui/Text';
import { useLanguage, useTexts } from '@/ui/useTexts';
import { useCore } from '../../shared/useCore';
import { underCrosshair } from '../aim';
import { useEditor, type TaskProps } from '../useEditor';
import { CornerCommands } from './CornerCommands';
import { TaskDock } from './TaskDock';

export function MoveDock({ task: { anchor } }: TaskProps<'move'>): ReactElement {
  const editor = useEditor();
  const { records } = editor;
  const core = useCore();
  const t = useTexts(editorTexts);
  const name = anchorName(records, anchor, useLanguage());
  const taped = layoutOf(records).pointById.get(anchorId(anchor))?.measurements;

  async function save(): Promise<TrenchRecords> {
    const to = await underCrosshair(editor);
    if ('pointId' in anchor) return movePoint(core, records.trench.id, anchor.pointId, to);
    return editCorner(core, records.trench.id, { ...anchor, kind: 'move', to });
  }

  async function move(): Promise<void> {
    if (await editor.record(save, { saved: t.saved(name) })) editor.returnTo(anchorId(anchor));
  }

  return (
    <TaskDock
      title={t.moveToCrosshair}
      main={{ icon: Move, label: t.moveHere(name), onPress: move }}
    >
      {'corner' in anchor ? (
        <CornerCommands anchor={anchor} />
      ) : (
        <Text tone="pencil">{joined([t.moveHint(name), taped && t.moveLosesTape], ' ')}</Text>
      )}
    </TaskDock>
  );
}
