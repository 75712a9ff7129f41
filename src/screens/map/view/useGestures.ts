import booleanPointInPolygon from '@turf/boolean-point-in-polygon';
import { tapeTexts } from '@/i18n/texts';
import type { MapCamera, MapViewProps } from '@/map/MapViewProps';
import { distanceM } from '@/trench/geometry';
import { fewestCorners, type Anchor, type Area, type Position } from '@/trench/schema';
import { toast } from '@/ui/messages';
import { useLanguage } from '@/ui/useTexts';
import { useCore } from '../../shared/state/useCore';
import { anchorOfMark } from '../content/editorShapes';
import { distanceToPathM, wallTapped, withPlaceTapped } from '../tape/places';
import { blankHouse, withBuilding } from '../tape/readHouse';
import { tapeForm, type TapeTask } from '../tape/readTape';
import { addCorner, finishDrawing } from '../tasks/DrawDock';
import { beginMove, useMove } from '../tasks/MoveDock';
import type { Editor } from '../useEditor';

/** Less than a thumb's reach, so that the last corner of a small pit can lie near its first. */
const CLOSING_DP = 20;
const LINE_REACH_DP = 20;

function isHit({ kind, corners }: Area, tap: Position, metresPerDp: number): boolean {
  if (kind === 'existing') return distanceToPathM(tap, corners) < LINE_REACH_DP * metresPerDp;
  const ring = [...corners, corners[0]!].map(({ lat, lon }) => [lon, lat]);
  return booleanPointInPolygon([tap.lon, tap.lat], { type: 'Polygon', coordinates: [ring] });
}

/** A tap chooses what a tape form measures from. */
function tapeTapped(
  editor: Editor,
  task: TapeTask,
  tap: Position,
  anchor: Anchor | undefined,
): TapeTask {
  const { places, wall, way } = tapeForm(editor, task);
  if (task.method === 'distances') return anchor ? withPlaceTapped(task, places, anchor) : task;
  // What has been typed belongs to the wall that it was typed for.
  const mayChange =
    wall && (task.method === 'wall' ? !task.along : way !== 'compass' && !task.length);
  return mayChange ? { ...task, wall: wallTapped(editor.records, task, tap) } : task;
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
  const isEmpty = records.points.length + records.areas.length === 0;
  const metresPerDp = camera?.metresPerDp ?? 0;

  async function startFromBuilding(tap: Position): Promise<void> {
    const corners = await editor.map.buildingAt(tap).catch(() => undefined);
    const house = editor.read().task ?? blankHouse;
    if (house.kind !== 'house') return;
    if (corners) editor.begin(withBuilding(house, corners));
    else if (task) toast(tapeTexts[language].noBuilding);
  }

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
    } else if (task?.kind === 'tape') {
      editor.update({ task: tapeTapped(editor, task, position, anchor) });
    } else if (task?.kind === 'house' || (!task && isEmpty)) {
      if (editor.entitled) void startFromBuilding(position);
    } else if (!task) {
      if (anchor && !pointId) return beginMove(editor, anchor);
      // A tap on nothing closes nothing: rain makes them too.
      const id = pointId ?? records.areas.findLast((a) => isHit(a, position, metresPerDp))?.id;
      if (id) editor.select(id);
    }
  }

  return { onTap, onDrag: (pointId, to) => void move({ pointId }, to, { alwaysAsks: true }) };
}
