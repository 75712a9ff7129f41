import type { ReactElement } from 'react';
import { layoutOf } from '@/trench/layout';
import { AreaSheet } from '../sheets/AreaSheet';
import { PointSheet } from '../sheets/PointSheet';
import { FigureDock } from '../tape/FigureDock';
import { HouseDock } from '../tape/HouseDock';
import { TapeDock } from '../tape/TapeDock';
import { AreaDock } from '../tasks/AreaDock';
import { BranchDock } from '../tasks/BranchDock';
import { CoordinatesDock } from '../tasks/CoordinatesDock';
import { MoveDock } from '../tasks/MoveDock';
import { RenameDock } from '../tasks/RenameDock';
import type { Editor } from '../useEditor';
import { RecordingDock } from './RecordingDock';

/** The controls of the task under way, else the open sheet, else those for recording. */
export function Controls({ editor, roomy }: { editor: Editor; roomy: boolean }): ReactElement {
  const { task, records, selectedId = '' } = editor;
  switch (task?.kind) {
    case 'area':
      return <AreaDock editor={editor} task={task} />;
    case 'branch':
      return <BranchDock editor={editor} task={task} />;
    case 'coordinates':
      return <CoordinatesDock editor={editor} task={task} />;
    case 'figure':
      return <FigureDock editor={editor} task={task} />;
    case 'house':
      return <HouseDock editor={editor} task={task} />;
    case 'move':
      return <MoveDock editor={editor} task={task} />;
    case 'rename':
      return <RenameDock editor={editor} task={task} />;
    case 'tape':
      return <TapeDock editor={editor} task={task} />;
  }
  const point = layoutOf(records).pointById.get(selectedId);
  if (point) return <PointSheet editor={editor} point={point} roomy={roomy} />;
  const area = records.areas.find(({ id }) => id === selectedId);
  if (area) return <AreaSheet editor={editor} area={area} roomy={roomy} />;
  return <RecordingDock editor={editor} roomy={roomy} />;
}
