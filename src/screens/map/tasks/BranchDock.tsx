import GitBranch from 'lucide-react-native/icons/git-branch';
import type { ReactElement } from 'react';
import { editorTexts } from '@/i18n/texts';
import { pointName } from '@/trench/names';
import { useTexts } from '@/ui/useTexts';
import { PointPicker } from '../../shared/forms/PointPicker';
import { useEditor, type TaskProps } from '../useEditor';
import { TaskDock } from './TaskDock';

export function BranchDock({ task }: TaskProps<'branch'>): ReactElement {
  const editor = useEditor();
  const { records } = editor;
  const t = useTexts(editorTexts);
  const main = {
    icon: GitBranch,
    label: t.branchFrom(pointName(records, task.pointId)),
    onPress: () => editor.continueAt({ at: 'branch', pointId: task.pointId }),
  };

  const choose = (pointId: string): void => editor.update({ task: { ...task, pointId } });
  return (
    <TaskDock title={t.tool.branch[1]} main={main}>
      <PointPicker records={records} label={t.branchHint} value={task.pointId} onChange={choose} />
    </TaskDock>
  );
}
