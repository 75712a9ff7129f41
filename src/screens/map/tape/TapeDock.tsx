import { useState, type ReactElement } from 'react';
import { retapePoint } from '@/actions/points';
import { controlTexts } from '@/i18n/texts/controls';
import { editorTexts } from '@/i18n/texts/editor';
import { tapeTexts } from '@/i18n/texts/tape';
import { anchorPosition } from '@/trench/layout';
import { pointName } from '@/trench/names';
import { Notice } from '@/ui/Notice';
import { useLanguage, useTexts } from '@/ui/useTexts';
import { useCore } from '../../shared/useCore';
import type { TapeTask } from '../state/tasks';
import { blankTape } from '../state/tasks';
import { TaskDock } from '../tasks/TaskDock';
import { useAddPoint } from '../useAddPoint';
import { useEditor, type TaskProps } from '../useEditor';
import { tapeSetting } from './correction';
import { DistanceFields } from './DistanceFields';
import { readTape } from './readTape';
import { TurnFields } from './TurnFields';

/** Adds one taped point after another, or corrects one, previewed on the map before it is saved. */
export function TapeDock({ task }: TaskProps<'tape'>): ReactElement {
  const editor = useEditor();
  const { records, slot } = editor;
  const { pointId } = task;
  const core = useCore();
  const language = useLanguage();
  const t = useTexts(tapeTexts);
  const addPoint = useAddPoint(editor);
  const [tried, setTried] = useState(false);
  const { placement, refusal } = readTape(records, slot, task);

  function set(changes: Partial<TapeTask>): void {
    const changed = { ...task, ...changes };
    editor.update({ task: changed });
    const next = readTape(records, slot, changed).placement;
    const held = next?.measurements?.map(({ from }) => anchorPosition(records, from)!) ?? [];
    if (next) editor.map?.fit([next, ...held]);
  }

  async function add(): Promise<void> {
    setTried(!placement);
    if (!placement || !(await addPoint(() => placement))) return;
    const [first, second] = [task.first, task.second].map(({ from }) => ({ from, length: '' }));
    editor.begin({ ...blankTape(task.method), first: first!, second: second!, side: task.side });
  }

  async function correct(id: string): Promise<void> {
    setTried(!placement);
    if (!placement) return;
    const saved = editorTexts[language].saved(pointName(records, id));
    const save = (): Promise<unknown> => retapePoint(core, records.trench.id, id, placement);
    if (await editor.record(save, { saved })) editor.returnTo(id);
  }

  const main = pointId
    ? { label: controlTexts[language].save, onPress: () => correct(pointId) }
    : { label: editorTexts[language].addPoint, onPress: add };
  const Fields = task.method === 'turn' ? TurnFields : DistanceFields;
  return (
    <TaskDock
      title={pointId ? t.correct(pointName(records, pointId)) : t.method[task.method]}
      notice={tried && refusal && <Notice tone="error" text={refusal.words[language]} />}
      main={main}
    >
      <Fields
        editor={{ ...editor, ...tapeSetting(records, slot, task) }}
        task={task}
        tried={tried}
        set={set}
      />
    </TaskDock>
  );
}
