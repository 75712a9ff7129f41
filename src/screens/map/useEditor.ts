import { createContext, use } from 'react';
import type { EditorState, Task, TaskOf } from '@/actions/editorState';
import type { MapHandle } from '@/map/MapView';
import type { Slot } from '@/trench/edits/points';
import type { TrenchRecords } from '@/trench/records';
import type { Recording } from '../shared/commands/useRecording';
import type { Undo } from '../shared/commands/useUndo';

/** What every part of the map editor works with. */
export interface Editor
  extends Recording, Pick<EditorState, 'places' | 'hiddenSiteMap' | 'lengthsOffered'> {
  records: TrenchRecords;
  map: MapHandle;
  undo: Undo;
  /** Where the next point goes. */
  slot: Slot;
  task: Task | undefined;
  /** The point or area whose sheet is open. */
  selectedId: string | undefined;
  /** Whether new points and corners come from the crosshair, by choice or for want of a position. */
  byCrosshair: boolean;
  gpsUsable: boolean;
  select(id: string | undefined): void;
  /** The state as it is this instant, which quick taps may have changed since the last render. */
  read(): EditorState;
  update(changes: Partial<EditorState>): void;
  /** Hands the controls to a task, or with none takes them back. */
  begin(task: Task | undefined): void;
  /** Ends the task, and opens the sheet of the point or area that it was about. */
  returnTo(id: string): void;
  /** Sends the next points to this place, and clears the way for adding them. */
  continueAt(slot: Slot, keptTask?: Task): void;
  /** Sends one point to this place. Those after it go where they were going. */
  insertAt(slot: Slot): void;
  /** The place between two points that waits for its one point. */
  insertion(): Slot | undefined;
}

export interface TaskProps<Kind extends Task['kind']> {
  task: TaskOf<Kind>;
}

export const EditorContext = createContext<Editor | undefined>(undefined);

/** It changes with every point, so what only lays parts out does without it. */
export function useEditor(): Editor {
  return use(EditorContext)!;
}
