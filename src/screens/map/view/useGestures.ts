import booleanPointInPolygon from '@turf/boolean-point-in-polygon';
import CheapRuler from 'cheap-ruler';
import type { MapCamera, MapViewProps } from '@/map/MapViewProps';
import { distanceM } from '@/trench/geometry';
import { fewestCorners, type Area, type Position } from '@/trench/schema';
import { useLanguage } from '@/ui/useTexts';
import { useCore } from '../../shared/useCore';
import { anchorOfMark } from '../content/editorShapes';
import { addCorner, finishDrawing } from '../tasks/DrawDock';
import { beginMove, useMove } from '../tasks/MoveDock';
import type { Editor } from '../useEditor';

/** Less than a thumb's reach, so that the last corner of a small pit can lie near its first. */
const CLOSING_DP = 20;
const LINE_REACH_DP = 20;

const xy = ({ lat, lon }: Position): [number, number] => [lon, lat];

function isHit({ kind, corners }: Area, tap: Position, metresPerDp: number): boolean {
  const path = corners.map(xy);
  if (kind !== 'existing') {
    return booleanPointInPolygon(xy(tap), { type: 'Polygon', coordinates: [[...path, path[0]!]] });
  }
  const ruler = new CheapRuler(tap.lat, 'meters');
  const { point } = ruler.pointOnLine(path, xy(tap));
  return ruler.distance(point, xy(tap)) < LINE_REACH_DP * metresPerDp;
}

/** What a tap and a drag on the map mean. */
export function useGestures(
  editor: Editor,
  camera: MapCamera | undefined,
): Pick<MapViewProps, 'onTap' | 'onDrag'> {
  const { records, task } = editor;
  const core = useCore();
  const language = useLanguage();
  const move = useMove(editor);
  const metresPerDp = camera?.metresPerDp ?? 0;

  function onTap(position: Position, markId = ''): void {
    const anchor = anchorOfMark(records, markId);
    const pointId = anchor && 'pointId' in anchor ? anchor.pointId : undefined;
    if (task?.kind === 'area') {
      const { corners, areaKind: kind } = task;
      const onFirst = corners[0] && distanceM(corners[0], position) < CLOSING_DP * metresPerDp;
      if (onFirst && kind !== 'existing' && corners.length >= fewestCorners({ kind })) {
        void finishDrawing(core, editor, language);
      } else addCorner(editor, position, language);
    } else if (task?.kind === 'branch') {
      if (pointId) editor.update({ task: { ...task, pointId } });
    } else if (!task) {
      if (anchor && !pointId) return beginMove(editor, anchor);
      // A tap on nothing closes nothing: rain makes them too.
      const id = pointId ?? records.areas.findLast((a) => isHit(a, position, metresPerDp))?.id;
      if (id) editor.select(id);
    }
  }

  return { onTap, onDrag: (pointId, to) => void move({ pointId }, to, { alwaysAsks: true }) };
}
