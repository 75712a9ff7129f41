import booleanPointInPolygon from '@turf/boolean-point-in-polygon';
import { movePoint } from '@/actions/points';
import { formatNumber, joined } from '@/i18n/format';
import { editorTexts } from '@/i18n/texts/editor';
import type { MapViewProps } from '@/map/MapViewProps';
import { distanceM } from '@/trench/geometry';
import { layoutOf } from '@/trench/layout';
import type { Area, Position } from '@/trench/schema';
import { confirm } from '@/ui/messages';
import { useLanguage } from '@/ui/useTexts';
import { useCore } from '../../shared/useCore';
import { addCorner } from '../tasks/addCorner';
import type { Editor } from '../useEditor';

function holds({ corners }: Area, { lat, lon }: Position): boolean {
  const ring = [...corners, corners[0]!].map((corner) => [corner.lon, corner.lat]);
  return booleanPointInPolygon([lon, lat], { type: 'Polygon', coordinates: [ring] });
}

/** What a tap and a drag on the map mean. */
export function useGestures(editor: Editor): Pick<MapViewProps, 'onTap' | 'onDrag'> {
  const { records, task } = editor;
  const core = useCore();
  const language = useLanguage();
  const t = editorTexts[language];
  const { pointById } = layoutOf(records);

  function onTap(position: Position, pointId = ''): void {
    const point = pointById.get(pointId);
    if (task?.kind === 'area') addCorner(editor, position);
    else if (task?.kind === 'branch' && point) editor.update({ task: { ...task, pointId } });
    else if (!task) {
      // A tap on nothing closes nothing: rain makes them too.
      const hit = point ?? records.areas.findLast((area) => holds(area, position));
      if (hit) editor.select(hit.id);
    }
  }

  async function onDrag(pointId: string, to: Position): Promise<void> {
    const point = pointById.get(pointId)!;
    const title = t.moveQuestion(point.name, formatNumber(distanceM(point, to), language, 2));
    const text = joined([t.moveConsequence, point.measurements && t.moveLosesTape], ' ');
    if (!(await confirm({ title, text, confirmLabel: t.move }))) return;
    const move = (): Promise<unknown> => movePoint(core, records.trench.id, pointId, to);
    await editor.record(move, { saved: t.saved(point.name) });
  }

  return { onTap, onDrag };
}
