import { useState, type ReactElement } from 'react';
import { editorTexts } from '@/i18n/texts/editor';
import { tapeTexts } from '@/i18n/texts/tape';
import { anchorPosition } from '@/trench/layout';
import { Notice } from '@/ui/Notice';
import { useLanguage, useTexts } from '@/ui/useTexts';
import type { TapeTask } from '../state/EditorState';
import { blankTape } from '../state/tasks';
import { TaskDock } from '../tasks/TaskDock';
import { useAddPoint } from '../useAddPoint';
import type { TaskProps } from '../useEditor';
import { DistanceFields } from './DistanceFields';
import { readTape } from './readTape';
import { TurnFields } from './TurnFields';

/** Adds one taped point after another, each previewed on the map before it is saved. */
export function TapeDock({ editor, task }: TaskProps<'tape'>): ReactElement {
  const { records, slot } = editor;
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

  const Fields = task.method === 'turn' ? TurnFields : DistanceFields;
  return (
    <TaskDock
      editor={editor}
      title={t.method[task.method]}
      notice={tried && refusal && <Notice tone="error" text={refusal.words[language]} />}
      main={{ label: editorTexts[language].addPoint, onPress: add }}
    >
      <Fields editor={editor} task={task} tried={tried} set={set} />
    </TaskDock>
  );
}
