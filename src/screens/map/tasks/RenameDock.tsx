import type { ReactElement } from 'react';
import { renameLine } from '@/actions/records';
import { controlTexts, editorTexts } from '@/i18n/texts';
import { rowById } from '@/trench/edits/rows';
import { lineName } from '@/trench/names';
import { lineSchema } from '@/trench/schema';
import { TextField } from '@/ui/TextField';
import { useLanguage, useTexts } from '@/ui/useTexts';
import { describeIssue, typedText } from '../../shared/forms/typed';
import { useCore } from '../../shared/state/useCore';
import { useEditor, type TaskProps } from '../useEditor';
import { TaskDock } from './TaskDock';

const typedLabel = typedText(lineSchema.shape.label);

export function RenameDock({ task }: TaskProps<'rename'>): ReactElement {
  const editor = useEditor();
  const core = useCore();
  const language = useLanguage();
  const t = useTexts(editorTexts);
  const line = rowById(editor.records, 'lines', task.lineId);
  const text = task.text ?? lineName(line, language);
  const { data: label, error } = typedLabel.safeParse(text);

  async function save(): Promise<void> {
    if (label === undefined) return;
    const rename = (): Promise<unknown> => renameLine(core, line.trenchId, { id: line.id, label });
    if (task.text === undefined || (await editor.record(rename))) editor.begin(undefined);
  }

  return (
    <TaskDock title={t.rename} main={{ label: controlTexts[language].save, onPress: save }}>
      <TextField
        autoFocus
        label={t.branchName}
        value={text}
        error={error && describeIssue(error.issues[0]!, language)}
        onChange={(typed) => editor.update({ task: { ...task, text: typed } })}
        onSubmit={save}
      />
    </TaskDock>
  );
}
