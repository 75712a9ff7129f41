import type { ReactElement } from 'react';
import { layoutOf } from '@/trench/layout';
import { AreaDock } from '../selection/AreaDock';
import { PointDock } from '../selection/PointDock';
import { CorrectDock } from '../tape/CorrectDock';
import { FigureDock } from '../tape/FigureDock';
import { HouseDock } from '../tape/HouseDock';
import { TapeDock } from '../tape/TapeDock';
import { BranchDock } from '../tasks/BranchDock';
import { CoordinatesDock } from '../tasks/CoordinatesDock';
import { DrawDock } from '../tasks/DrawDock';
import { MoveDock } from '../tasks/MoveDock';
import { RenameDock } from '../tasks/RenameDock';
import { useEditor } from '../useEditor';
import { RecordingDock } from './RecordingDock';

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
