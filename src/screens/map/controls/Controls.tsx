import GitBranch from 'lucide-react-native/icons/git-branch';
import type { ReactElement } from 'react';
import { editorTexts } from '@/i18n/texts';
import { layoutOf } from '@/trench/layout';
import { pointName } from '@/trench/names';
import { useTexts } from '@/ui/useTexts';
import { PointPicker } from '../../shared/forms/PointPicker';
import { AreaDock } from '../selection/AreaDock';
import { PointDock } from '../selection/PointDock';
import { CorrectDock } from '../tape/CorrectDock';
import { FigureDock } from '../tape/FigureDock';
import { HouseDock } from '../tape/HouseDock';
import { TapeDock } from '../tape/TapeDock';
import { CoordinatesDock } from '../tasks/CoordinatesDock';
import { DrawDock } from '../tasks/DrawDock';
import { MoveDock } from '../tasks/MoveDock';
import { RenameDock } from '../tasks/RenameDock';
import { TaskDock } from '../tasks/TaskDock';
import { useEditor, type TaskProps } from '../useEditor';
import { RecordingDock } from './RecordingDock';

function BranchDock({ task }: TaskProps<'branch'>): ReactElement {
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

/** The controls of the task under way, else those of what is selected, else those for recording. */
export function Controls({ roomy }: { roomy: boolean }): ReactElement {
  const { task, records, selectedId = '' } = useEditor();
  switch (task?.kind) {
    case 'area':
      return <DrawDock task={task} />;
    case 'branch':
      return <BranchDock task={task} />;
    case 'coordinates':
      return <CoordinatesDock task={task} />;
    case 'correct':
      return <CorrectDock task={task} />;
    case 'figure':
      return <FigureDock task={task} />;
    case 'house':
      return <HouseDock task={task} />;
    case 'move':
      return <MoveDock task={task} />;
    case 'rename':
      return <RenameDock task={task} />;
    case 'tape':
      return <TapeDock task={task} />;
  }
  const point = layoutOf(records).pointById.get(selectedId);
  if (point) return <PointDock point={point} roomy={roomy} />;
  const area = records.areas.find(({ id }) => id === selectedId);
  if (area) return <AreaDock area={area} roomy={roomy} />;
  return <RecordingDock roomy={roomy} />;
}
