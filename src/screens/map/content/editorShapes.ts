import { lineOfSlot } from '@/actions/nextPoint';
import { formatTaped } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import type { MapLine, MapPoint, MapShapes } from '@/map/MapViewProps';
import { withFigureMoved } from '@/trench/edits/moves';
import { previewOf } from '@/trench/edits/settled';
import { anchorsOfReading, readingsNaming } from '@/trench/fit/figures';
import { circleM } from '@/trench/fit/holds';
import { anchorId, anchorKey, anchorPosition, layoutOf } from '@/trench/layout';
import { cornerLetter } from '@/trench/names';
import { readingsAt } from '@/trench/readings';
import type { TrenchRecords } from '@/trench/records';
import type { Anchor, Area, Position, Reading } from '@/trench/schema';
import { tapedPosition } from '@/trench/taped';
import { colour } from '@/ui/tokens';
import { readingsCorrected } from '../tape/correction';
import { cornersSoFar } from '../tape/readHouse';
import { heldTo, tapeForm, tapingOf } from '../tape/readTape';
import type { Editor } from '../useEditor';
import { areaShape, existingLine, trenchShapes } from './trenchShapes';

export interface Situation extends Pick<
  Editor,
  'records' | 'slot' | 'task' | 'selectedId' | 'entitled' | 'places'
> {
  language: Language;
  /** What is under the crosshair. */
  centre?: Position;
}

/** What the controls are about. */
interface Subject {
  /** The one that is highlighted. */
  marked?: Anchor;
  /** What it is measured from. */
  from: Anchor[];
  readings: readonly Reading[];
  /** A point that is not saved yet. */
  draft?: Position;
}

const CORNER = { outline: 'M-5 -5L5 -5L5 5L-5 5Z', mark: '' };

function subjectOf(situation: Situation): Subject {
  const { records, slot, task, selectedId = '' } = situation;
  const none = { from: [], readings: [] };
  if (task?.kind === 'tape') {
    const form = tapeForm(situation, task);
    const taping = task.to ? undefined : tapingOf(form);
    const draft = taping && tapedPosition(records, slot, taping);
    return { ...none, marked: task.to, from: heldTo(form), draft };
  }
  if (task?.kind === 'correct') {
    const readings = readingsCorrected(records, task);
    const marked = 'pointId' in task.anchor ? task.anchor : undefined;
    return { marked, readings, from: readings.flatMap(anchorsOfReading) };
  }
  if (task?.kind === 'coordinates') return { ...none, draft: task.position };
  if (task?.kind === 'branch') return { ...none, marked: { pointId: task.pointId } };
  if (task) return { ...none, marked: 'anchor' in task ? task.anchor : undefined };
  if (!layoutOf(records).pointById.has(selectedId)) {
    return { ...none, readings: readingsNaming(records, selectedId) };
  }
  const marked = { pointId: selectedId };
  return { ...none, marked, readings: readingsAt(records, marked) };
}

function guide(id: string, path: readonly Position[], label?: string): MapLine {
  return { id, path, colour: colour.blue, widthDp: label ? 1 : 2, dashDp: [6, 4], label };
}

function cornerMarks(id: string, corners: readonly Position[]): MapPoint[] {
  return corners.map((position, i) => {
    return { id: `${id}/${i}`, position, name: cornerLetter(i), symbol: CORNER };
  });
}

/** The point or the lettered corner that a marker stands for. */
export function anchorOfMark(records: TrenchRecords, markId: string): Anchor | undefined {
  const [id = '', corner] = markId.split('/');
  const anchor = corner ? { areaId: id, corner: Number(corner) } : { pointId: id };
  return anchorPosition(records, anchor) && anchor;
}

function draftShape({ task, centre }: Situation): Pick<Area, 'kind' | 'corners'> {
  if (task?.kind === 'area') return { kind: task.areaKind, corners: task.corners };
  const corners = task?.kind === 'house' && centre ? cornersSoFar(task, centre) : [];
  return { kind: 'outline', corners };
}

function recordsShown({ records, task, centre }: Situation): TrenchRecords {
  if (task?.kind !== 'figure' || !centre) return records;
  const move = { from: anchorPosition(records, task.anchor)!, to: centre, turnDeg: task.turnDeg };
  return previewOf(records, (old) => withFigureMoved(old, anchorId(task.anchor), move));
}

export interface EditorShapes extends MapShapes {
  /** What the controls ask about, which the map must keep in view. */
  asked: Position[];
}

/** The trench, with what is selected marked and what is under way previewed. */
export function editorShapes(situation: Situation): EditorShapes {
  const { slot, task, selectedId, language } = situation;
  const records = recordsShown(situation);
  const at = (anchor: Anchor): Position => anchorPosition(records, anchor)!;
  const { marked, from, readings, draft } = subjectOf(situation);
  const named = [...from, ...readings.flatMap(anchorsOfReading)];
  const trench = trenchShapes(records, {
    // With nothing else to mark, it is the newest point, which Depth and Photo apply to.
    pointId: task || selectedId ? marked && anchorId(marked) : records.points.at(-1)?.id,
    draggable: !task && situation.entitled && !!selectedId,
    lineId: slot.at === 'branch' ? undefined : lineOfSlot(records, slot)?.line.id,
    namedIds: new Set(named.map(anchorId)),
  });

  const keys = new Set(named.map(anchorKey));
  const letteredIds = new Set([...named, ...(marked ? [marked] : [])].map(anchorId));
  const corners = records.areas
    .filter(({ id }) => task?.kind === 'tape' || id === selectedId || letteredIds.has(id))
    .flatMap((area) =>
      cornerMarks(area.id, area.corners).map((mark, corner) => {
        const anchor = { areaId: area.id, corner };
        const selected = !!marked && anchorKey(marked) === anchorKey(anchor);
        const keepsName = keys.has(anchorKey(anchor)) || area.corners.length <= 26;
        return { ...mark, selected, keepsName, accuracyM: circleM(records, anchor) };
      }),
    );

  const target = draft ?? (marked && at(marked));
  const tapes = [
    ...readings.flatMap((reading) => {
      if (reading.kind !== 'distance') return [];
      const label = `${formatTaped(reading.distanceM, language)} m`;
      return guide(reading.id, [at(reading.from), at(reading.to)], label);
    }),
    ...(task?.kind !== 'tape'
      ? []
      : task.method === 'wall'
        ? [{ ...guide('wall', from.map(at)), widthDp: 5, dashDp: undefined }]
        : (task.method === 'turn' ? from.slice(0, 1) : from).flatMap((anchor, i) =>
            target ? guide(`tape/${i}`, [at(anchor), target]) : [],
          )),
  ];

  const shape = { id: 'draft', label: '', ...draftShape(situation) };
  const isOpen = shape.kind === 'existing' || shape.corners.length < 3;
  const outline = shape.kind === 'existing' ? existingLine(shape) : guide('draft', shape.corners);
  const drafts = cornerMarks('draft', shape.corners).map((mark) => ({ ...mark, keepsName: true }));
  const area = records.areas.find(({ id }) => id === selectedId && !task);
  // A form that measures to or from a house shows the whole of it, or its letters say little.
  const house = records.areas.find(({ id, kind }) => kind === 'outline' && letteredIds.has(id));
  return {
    areas: trench.areas.concat(isOpen ? [] : areaShape(shape)),
    lines: trench.lines.concat(tapes, isOpen ? outline : []).filter(({ path }) => path.length > 1),
    points: trench.points.concat(
      corners,
      drafts,
      draft ? { id: 'draft', position: draft, name: '?', selected: true } : [],
    ),
    asked: [
      ...(target ? [target] : []),
      ...from.map(at),
      ...(area?.corners ?? []),
      ...(task?.kind === 'tape' && house ? house.corners : []),
      ...(task?.kind === 'house' ? shape.corners : []),
    ],
  };
}
