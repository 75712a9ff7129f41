import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { moveFigure } from '@/actions/points';
import { tapeTexts } from '@/i18n/texts';
import { membersOf } from '@/trench/edits/moves';
import { figureOf } from '@/trench/fit/figures';
import { anchorId, anchorPosition } from '@/trench/layout';
import { anchorName } from '@/trench/names';
import { movedText } from '@/trench/planWording';
import type { TrenchRecords } from '@/trench/records';
import type { Anchor } from '@/trench/schema';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { useLanguage, useTexts } from '@/ui/useTexts';
import { askIfFar } from '../../placing/askIfFar';
import { useCore } from '../../shared/state/useCore';
import { underCrosshair } from '../aim';
import { TaskDock } from '../tasks/TaskDock';
import { useEditor, type TaskProps } from '../useEditor';
import { TurnButtons } from './fields';

export function FigureButton({ anchor }: { anchor: Anchor }): ReactElement | null {
  const editor = useEditor();
  const label = useTexts(tapeTexts).moveFigure;
  if (!figureOf(editor.records, anchorId(anchor))) return null;

  function begin(): void {
    editor.map.centreOn(anchorPosition(editor.records, anchor)!);
    editor.begin({ kind: 'figure', anchor, turnDeg: 0 });
  }

  return <Button icon={RotateCw} label={label} disabled={!editor.entitled} onPress={begin} />;
}

export function FigureDock({ task }: TaskProps<'figure'>): ReactElement {
  const editor = useEditor();
  const { records } = editor;
  const { anchor, turnDeg } = task;
  const core = useCore();
  const language = useLanguage();
  const t = tapeTexts[language];
  const members = membersOf(records, anchorId(anchor));
  const points = members.filter((member) => 'pointId' in member).length;
  const count = movedText({ points, corners: members.length - points }, language);

  async function save(): Promise<TrenchRecords> {
    const [from, to] = [anchorPosition(records, anchor)!, await underCrosshair(editor)];
    await askIfFar(records, to, language);
    return moveFigure(core, records.trench.id, anchorId(anchor), { from, to, turnDeg });
  }

  async function place(): Promise<void> {
    if (await editor.record(save)) editor.begin(undefined);
  }

  return (
    <TaskDock title={t.moveFigure} main={{ label: t.placeFigure, onPress: place }}>
      <Text variant="small" tone="pencil">
        {t.figureHint(anchorName(records, anchor, language), count)}
      </Text>
      <TurnButtons
        onTurn={(degrees) => editor.update({ task: { ...task, turnDeg: turnDeg + degrees } })}
      />
    </TaskDock>
  );
}
