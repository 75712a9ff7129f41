import type { ReactElement } from 'react';
import { moveFigure } from '@/actions/points';
import { tapeTexts } from '@/i18n/texts/tape';
import { anchorId, anchorPosition } from '@/trench/layout';
import { anchorName } from '@/trench/names';
import type { TrenchRecords } from '@/trench/records';
import { Text } from '@/ui/Text';
import { useLanguage, useTexts } from '@/ui/useTexts';
import { useCore } from '../../shared/useCore';
import { underCrosshair } from '../aim';
import { TaskDock } from '../tasks/TaskDock';
import { useEditor, type TaskProps } from '../useEditor';
import { TurnButtons } from './TurnButtons';

export function FigureDock({ task }: TaskProps<'figure'>): ReactElement {
  const editor = useEditor();
  const { records } = editor;
  const { anchor, turnDeg } = task;
  const core = useCore();
  const language = useLanguage();
  const t = useTexts(tapeTexts);

  async function save(): Promise<TrenchRecords> {
    const [from, to] = [anchorPosition(records, anchor)!, await underCrosshair(editor)];
    return moveFigure(core, records.trench.id, anchorId(anchor), { from, to, turnDeg });
  }

  async function place(): Promise<void> {
    if (await editor.record(save)) editor.begin(undefined);
  }

  return (
    <TaskDock title={t.moveFigure} main={{ label: t.placeFigure, onPress: place }}>
      <Text variant="small" tone="pencil">
        {t.figureHint(anchorName(records, anchor, language))}
      </Text>
      <TurnButtons
        onTurn={(degrees) => editor.update({ task: { ...task, turnDeg: turnDeg + degrees } })}
      />
    </TaskDock>
  );
}
