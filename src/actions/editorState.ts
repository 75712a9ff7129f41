import * as z from 'zod';
import type { Language } from '@/i18n/language';
import { editorTexts } from '@/i18n/texts';
import type { Slot } from '@/trench/edits/points';
import { anchorPosition, laidLine } from '@/trench/layout';
import { anchorName } from '@/trench/names';
import type { Tables, TrenchRecords } from '@/trench/records';
import { anchorSchema, areaSchema, cornerSchema, positionSchema } from '@/trench/schema';
import type { Core, CoreState } from './Core';
import { preferenceIn, readPreference, savePreference, type Preference } from './preferences';

/** Lengths and angles are kept as typed. */
const typed = z.string();
const side = z.enum(['left', 'right']);
const distance = z.object({ from: anchorSchema.optional(), length: typed });

/** Something begun on the map, which has the controls until it is finished or cancelled. */
const taskSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('branch'), pointId: z.string() }),
  z.object({
    kind: z.literal('area'),
    areaKind: areaSchema.shape.kind,
    label: typed.optional(),
    corners: z.array(cornerSchema),
  }),
  /** Moves a point, or an area's corner, to the crosshair. */
  z.object({ kind: z.literal('move'), anchor: anchorSchema }),
  /** Adds a point at typed coordinates. */
  z.object({
    kind: z.literal('coordinates'),
    text: typed,
    height: typed.optional(),
    /** An EPSG code. */
    zone: z.int().optional(),
    /** What the text was read as. */
    position: positionSchema.optional(),
  }),
  z.object({
    kind: z.literal('tape'),
    /** What is measured to. Without it, points are added. */
    to: anchorSchema.optional(),
    /** The point that version 1 was correcting. */
    pointId: z.string().optional(),
    method: z.enum(['turn', 'distances', 'wall']),
    length: typed,
    turn: z.enum(['straight', 'left', 'right', 'back']),
    angle: typed,
    /** What a first leg is reckoned from. */
    way: z.enum(['out', 'along', 'back', 'compass']).optional(),
    first: distance,
    second: distance,
    /** The distance whose place the last tap on the map chose. */
    tapped: z.enum(['first', 'second']).optional(),
    side: side.optional(),
    wall: z.object({ from: anchorSchema, toward: anchorSchema }).optional(),
    along: typed.default(''),
    out: typed.default(''),
  }),
  /** Corrects one reading, or all that lead to `anchor`. Only what has been changed is in `typed`. */
  z.object({
    kind: z.literal('correct'),
    anchor: anchorSchema,
    readingId: z.string().optional(),
    typed: z.record(z.string(), typed),
  }),
  z.object({
    kind: z.literal('house'),
    /** `turn` and `angle` lead into the wall. */
    walls: z.array(z.object({ length: typed, turn: side, angle: typed.optional() })),
    headingDeg: z.number(),
    /** A building from the map, which takes the place of the walls. */
    traced: z.object({ corners: z.array(positionSchema), lengths: z.array(typed) }).optional(),
  }),
  /** Slides a figure until `anchor` is under the crosshair, and turns it about there. */
  z.object({ kind: z.literal('figure'), anchor: anchorSchema, turnDeg: z.number() }),
  z.object({ kind: z.literal('rename'), lineId: z.string(), text: typed.optional() }),
]);

export type Task = z.infer<typeof taskSchema>;
export type TaskOf<Kind extends Task['kind']> = Extract<Task, { kind: Kind }>;

/** Version 1 drew only rectangles. */
const rectangleSchema = z
  .object({ kind: z.literal('house'), wall: typed, depth: typed, headingDeg: z.number() })
  .transform(({ kind, wall, depth, headingDeg }): Task => {
    return { kind, headingDeg, walls: [wall, depth].map((length) => ({ length, turn: 'right' })) };
  });

const slotSchema: z.ZodType<Slot> = z.union([
  z.object({ at: z.enum(['end', 'start']), lineId: z.string() }),
  z.object({ at: z.enum(['after', 'branch']), pointId: z.string() }),
]);

/** A part that cannot be read gives way alone. */
const editorSchema = z.object({
  /** Where points have been going, the latest last. Undo falls back along it. */
  slots: z.array(slotSchema).catch([]),
  crosshair: z.boolean().catch(false),
  /** The last two that were measured from. */
  places: z.array(anchorSchema).optional().catch(undefined),
  lengthsOffered: z.boolean().optional().catch(undefined),
  /** The attachment's id, so that one which is pinned later shows. */
  hiddenSiteMap: z.string().optional().catch(undefined),
  task: z.union([taskSchema, rectangleSchema]).optional().catch(undefined),
});

export type EditorState = z.infer<typeof editorSchema>;

const fresh: EditorState = { slots: [], crosshair: false };

export function editorPreference(trenchId: string): Preference<EditorState> {
  return { key: `${trenchId}/editor`, fallback: fresh, schema: editorSchema };
}

/** What the disk refuses is still in memory, and the next save will name the cause. */
export function updateEditor(core: Core, trenchId: string, changes: Partial<EditorState>): void {
  const preference = editorPreference(trenchId);
  const state = { ...readPreference(core, preference), ...changes };
  savePreference(core, preference, state).catch(() => undefined);
}

/** A task ends by itself when the point, area or line that it is about is deleted or undone. */
export function isStillPossible(records: Tables, task: Task): boolean {
  if (task.kind === 'correct' && task.readingId) {
    return records.readings.some(({ id }) => id === task.readingId);
  }
  if ('anchor' in task) return !!anchorPosition(records, task.anchor);
  if (task.kind === 'tape' && task.to) return !!anchorPosition(records, task.to);
  if ('lineId' in task) return !!laidLine(records, task.lineId);
  const pointId = 'pointId' in task && task.pointId;
  return !pointId || !!anchorPosition(records, { pointId });
}

/** Whether cancelling would lose something measured or typed. */
export function holdsWork(task: Task): boolean {
  switch (task.kind) {
    case 'area':
      return task.corners.length > 0;
    case 'coordinates':
      return !!(task.text || task.height);
    case 'rename':
      return !!task.text;
    case 'tape':
      return !!(task.length || task.first.length || task.second.length || task.along || task.out);
    case 'correct':
      return Object.keys(task.typed).length > 0;
    case 'house':
      return task.walls.some(({ length }) => length) || !!task.traced?.lengths.some(Boolean);
    default:
      return false;
  }
}

/** What to call the work that waits on a trench's map, if any does. */
export function unfinishedTask(
  state: CoreState,
  records: TrenchRecords,
  language: Language,
): string | undefined {
  const { task } = preferenceIn(state, editorPreference(records.trench.id));
  if (!task || !holdsWork(task) || !isStillPossible(records, task)) return undefined;
  const { unfinished, corners } = editorTexts[language];
  if (task.kind === 'area') return unfinished.area(corners(task.corners.length));
  if (task.kind === 'correct')
    return unfinished.correct(anchorName(records, task.anchor, language));
  const { kind } = task;
  return kind === 'house' || kind === 'coordinates' || kind === 'rename'
    ? unfinished[kind]
    : unfinished.tape;
}
