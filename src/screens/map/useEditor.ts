import { useMemo, useState } from 'react';
import { readPreference, savePreference } from '@/actions/preferences';
import type { MapHandle } from '@/map/MapViewProps';
import type { Slot } from '@/trench/edits/points';
import { layoutOf } from '@/trench/layout';
import type { TrenchRecords } from '@/trench/records';
import { holdTaps } from '@/ui/Touch';
import { useCore, usePreference } from '../shared/useCore';
import { useGps, type Gps } from '../shared/useGps';
import { useRecording, type Recording } from '../shared/useRecording';
import { editorPreference, type EditorState, type Task } from './state/EditorState';
import { activeSlot } from './state/slots';
import { isStillPossible } from './state/tasks';

/** What every part of the map editor works with. */
export interface Editor extends Recording {
  records: TrenchRecords;
  /** Absent until the map is mounted. */
  map: MapHandle | null;
  gps: Gps;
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
  /** Sends the next points to this place, and clears the way for adding them. */
  continueAt(slot: Slot): void;
}

export interface TaskProps<Kind extends Task['kind']> {
  editor: Editor;
  task: Extract<Task, { kind: Kind }>;
}

export function useEditor(records: TrenchRecords, map: MapHandle | null, pointId?: string): Editor {
  const core = useCore();
  const gps = useGps();
  const preference = editorPreference(records.trench.id);
  const state = usePreference(preference);
  const slot = useMemo(() => activeSlot(records, state.slots), [records, state.slots]);
  const [selection, setSelection] = useState({ id: pointId, linkedId: pointId });
  const wantedId = selection.linkedId === pointId ? selection.id : pointId;
  const exists =
    layoutOf(records).pointById.has(wantedId ?? '') ||
    records.areas.some(({ id }) => id === wantedId);
  const gpsUsable = gps.status.kind === 'fix' || gps.status.kind === 'searching';

  const select = (id: string | undefined): void => setSelection({ id, linkedId: pointId });
  const read = (): EditorState => readPreference(core, preference);
  // What the disk refuses is still in memory, and the next save will name the cause.
  const update = (changes: Partial<EditorState>): void =>
    void savePreference(core, preference, { ...read(), ...changes }).catch(() => undefined);

  function swapControls(changes: Partial<EditorState>): void {
    holdTaps();
    select(undefined);
    update(changes);
  }

  return {
    ...useRecording(records),
    records,
    map,
    gps,
    slot,
    task: state.task && isStillPossible(records, state.task) ? state.task : undefined,
    selectedId: exists ? wantedId : undefined,
    byCrosshair: state.crosshair || !gpsUsable,
    gpsUsable,
    select,
    read,
    update,
    begin: (task) => swapControls({ task }),
    continueAt: (next) => swapControls({ slots: [next], task: undefined }),
  };
}
