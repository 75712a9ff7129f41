import type { Language } from '@/i18n/language';
import type { MapLine, MapPoint, MapShapes } from '@/map/MapViewProps';
import { withFigureMoved } from '@/trench/edits/figure';
import type { Slot } from '@/trench/edits/points';
import { anchorId, anchorPosition } from '@/trench/layout';
import { cornerLetter } from '@/trench/names';
import type { TrenchRecords } from '@/trench/records';
import type { Anchor, Area, Position } from '@/trench/schema';
import { colour } from '@/ui/tokens';
import type { Task } from '@/actions/editorState';
import { lineOfSlot } from '@/actions/nextPoint';
import { readHouse, readTape } from '../tape/readTape';
import { areaShape, existingLine, trenchShapes } from './trenchShapes';

export interface Situation {
  records: TrenchRecords;
  slot: Slot;
  task?: Task;
  /** The point or area whose sheet is open. */
  selectedId?: string;
  entitled: boolean;
  language: Language;
  /** What is under the crosshair. */
  centre?: Position;
}

function guide(id: string, path: readonly Position[]): MapLine {
  return { id, path, colour: colour.blue, widthDp: 2, dashDp: [6, 4] };
}

function cornerMarks(id: string, corners: readonly Position[]): MapPoint[] {
  const symbol = { outline: 'M-5 -5L5 -5L5 5L-5 5Z', mark: '' };
  return corners.map((position, i) => ({
    id: `${id}/${i}`,
    position,
    name: cornerLetter(i),
    symbol,
    keepsName: true,
  }));
}

/** The point or the lettered corner that a marker stands for. */
export function anchorOfMark(records: TrenchRecords, markId: string): Anchor | undefined {
  const [id = '', corner] = markId.split('/');
  const anchor = corner ? { areaId: id, corner: Number(corner) } : { pointId: id };
  return anchorPosition(records, anchor) && anchor;
}

function draftArea(kind: Area['kind'], corners: Position[]): Partial<MapShapes> {
  if (kind === 'existing') {
    return {
      lines: [existingLine({ id: 'draft', label: '', corners })],
      points: cornerMarks('draft', corners),
    };
  }
  return {
    areas: corners.length > 2 ? [areaShape({ id: 'draft', kind, corners })] : [],
    lines: corners.length === 2 ? [guide('draft', corners)] : [],
    points: cornerMarks('draft', corners),
  };
}

const draftPoint = (position: Position): MapPoint => ({
  id: 'draft',
  position,
  name: '?',
  selected: true,
});

/** What the task would add if it were finished now. */
function preview({ records, slot, task, centre }: Situation): Partial<MapShapes> {
  if (task?.kind === 'area') return draftArea(task.areaKind, task.corners);
  if (task?.kind === 'house' && centre) {
    return draftArea('outline', readHouse(task, centre)?.corners ?? []);
  }
  if (task?.kind === 'coordinates') return { points: task.position && [draftPoint(task.position)] };
  const placement = task?.kind === 'tape' && readTape(records, slot, task).placement;
  if (!placement) return {};
  return {
    points: [draftPoint(placement)],
    lines: placement.measurements?.map(({ from }, i) =>
      guide(`tape/${i}`, [anchorPosition(records, from)!, placement]),
    ),
  };
}

function recordsShown({ records, task, centre }: Situation): TrenchRecords {
  if (task?.kind !== 'figure' || !centre) return records;
  const move = { from: anchorPosition(records, task.anchor)!, to: centre, turnDeg: task.turnDeg };
  return withFigureMoved(records, anchorId(task.anchor), move);
}

/** With nothing else to mark, it is the newest point, which Depth and Photo apply to. */
function markedId({ records, task, selectedId }: Situation): string | undefined {
  if (task?.kind === 'branch') return task.pointId;
  if (task) return 'anchor' in task ? anchorId(task.anchor) : undefined;
  return selectedId ?? records.points.at(-1)?.id;
}

/** The trench, with what is selected marked and what is under way previewed. */
export function editorShapes(situation: Situation): MapShapes {
  const { slot, task } = situation;
  const [records, marked] = [recordsShown(situation), markedId(situation)];
  const lineId = slot.at === 'branch' ? undefined : lineOfSlot(records, slot)?.line.id;
  const trench = trenchShapes(records, {
    pointId: marked,
    draggable: !task && situation.entitled && marked === situation.selectedId,
    lineId,
  });
  const { areas = [], lines = [], points = [] } = preview(situation);
  const lettered = records.areas.filter(({ id }) => id === marked || task?.kind === 'tape');
  return {
    areas: trench.areas.concat(areas),
    lines: trench.lines.concat(lines),
    points: trench.points.concat(...lettered.map((a) => cornerMarks(a.id, a.corners)), points),
  };
}

/** What the controls are about, which the map keeps in view. */
export function placesAskedAbout({
  records,
  task,
  selectedId = '',
}: Pick<Situation, 'records' | 'slot' | 'task' | 'selectedId'>): Position[] {
  const point = anchorPosition(records, {
    pointId: task?.kind === 'branch' ? task.pointId : selectedId,
  });
  return point ? [point] : (records.areas.find(({ id }) => id === selectedId)?.corners ?? []);
}
