import type { Preference } from '@/actions/preferences';
import type { Slot } from '@/trench/edits/points';
import type { Anchor, Area, Position } from '@/trench/schema';
import type { Side } from '@/trench/tape';

export interface BranchTask {
  kind: 'branch';
  pointId: string;
}

export interface AreaTask {
  kind: 'area';
  areaKind: Area['kind'];
  corners: Position[];
}

/** Moves a point, or an area's corner, to the crosshair. */
export interface MoveTask {
  kind: 'move';
  anchor: Anchor;
}

/** Adds a point at typed coordinates. */
export interface CoordinatesTask {
  kind: 'coordinates';
  text: string;
}

/** Lengths and angles are kept as typed. */
export interface TapeTask {
  kind: 'tape';
  /** The point to correct. Without it, points are added. */
  pointId?: string;
  method: 'turn' | 'distances';
  length: string;
  turn: 'straight' | 'left' | 'right' | 'back';
  angle: string;
  first: { from?: Anchor; length: string };
  second: { from?: Anchor; length: string };
  side: Side;
}

export interface HouseTask {
  kind: 'house';
  wall: string;
  depth: string;
  headingDeg: number;
}

/** Slides a taped figure until `anchor` is under the crosshair, and turns it about there. */
export interface FigureTask {
  kind: 'figure';
  anchor: Anchor;
  turnDeg: number;
}

export interface RenameTask {
  kind: 'rename';
  lineId: string;
  /** Absent until something is typed. */
  text?: string;
}

/** Something begun on the map, which has the controls until it is finished or cancelled. */
export type Task =
  | BranchTask
  | AreaTask
  | MoveTask
  | CoordinatesTask
  | TapeTask
  | HouseTask
  | FigureTask
  | RenameTask;

export interface EditorState {
  /** Where points have been going, the latest last. Undo falls back along it. */
  slots: Slot[];
  crosshair: boolean;
  task?: Task;
}

const fresh: EditorState = { slots: [], crosshair: false };

export function editorPreference(trenchId: string): Preference<EditorState> {
  return { key: `${trenchId}/editor`, fallback: fresh };
}
