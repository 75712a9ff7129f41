import { WORKING_METRES_PER_DP } from '@/map/camera';
import type { MapCamera, MapViewProps } from '@/map/MapViewProps';
import { layoutOf, positionsOf } from '@/trench/layout';
import type { Position } from '@/trench/schema';
import { needsCrosshair } from '../state/tasks';
import type { Editor } from '../useEditor';

export interface OpeningView {
  start: MapViewProps['start'];
  /** The view is a guess, which the phone's position should replace. */
  awaitsPosition: boolean;
}

const at = (centre: Position): MapCamera => ({ centre, metresPerDp: WORKING_METRES_PER_DP });

/** The point asked for, else the trench, else the phone's position, the last view or Norway. */
export function openingView(editor: Editor, lastView: MapCamera | undefined): OpeningView {
  const { records, task, selectedId = '' } = editor;
  const point = layoutOf(records).pointById.get(selectedId);
  const positions = positionsOf(records).concat(task?.kind === 'area' ? task.corners : []);
  const fix = editor.gps.currentFix();
  // An interrupted task goes on with the crosshair where it was aimed.
  const start =
    (needsCrosshair(task) && lastView) ||
    (point && at(point)) ||
    (positions.length > 0 && positions) ||
    (fix && at(fix));
  return { start: start || (lastView ?? []), awaitsPosition: !start };
}
