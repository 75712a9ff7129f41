import * as z from 'zod';
import type { Preference } from '@/actions/preferences';
import { WORKING_METRES_PER_DP } from '@/map/camera';
import type { MapCamera, MapViewProps } from '@/map/MapViewProps';
import { anchorPosition, layoutOf, positionsOf } from '@/trench/layout';
import { positionSchema, type Position } from '@/trench/schema';
import type { Editor } from '../useEditor';

const lastViewSchema = z.object({
  centre: positionSchema,
  metresPerDp: z.number().positive(),
  /** The last trench that had something to show there. */
  trench: z.object({ id: z.string(), name: z.string() }).optional(),
});

export type LastView = z.infer<typeof lastViewSchema>;

export const lastViewPreference: Preference<LastView | undefined> = {
  key: 'lastView',
  fallback: undefined,
  schema: lastViewSchema,
};

export interface OpeningView {
  start: MapViewProps['start'];
  /** The view is a guess, which the phone's position should replace. */
  awaitsPosition: boolean;
}

const at = (centre: Position): MapCamera => ({ centre, metresPerDp: WORKING_METRES_PER_DP });

/** What is being moved or asked for, else the trench, the phone's position, the last view or Norway. */
export function openingView(
  editor: Editor,
  lastView: LastView | undefined,
  fix?: Position,
): OpeningView {
  const { records, task, selectedId = '' } = editor;
  const subject =
    task && 'anchor' in task
      ? anchorPosition(records, task.anchor)
      : layoutOf(records).pointById.get(selectedId);
  const positions = positionsOf(records).concat(task?.kind === 'area' ? task.corners : []);
  // A house goes on where it was aimed, unless the map has been to another site since.
  const start =
    (task?.kind === 'house' && lastView?.trench?.id === records.trench.id && lastView) ||
    (subject && at(subject)) ||
    (positions.length > 1 && positions) ||
    (positions[0] && at(positions[0])) ||
    (fix && at(fix));
  return { start: start || (lastView ?? []), awaitsPosition: !start };
}
