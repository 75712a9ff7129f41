import { useEffect, useState } from 'react';
import type { LoadedTrench } from '@/actions/Core';
import {
  editorPreference,
  holdsWork,
  isStillPossible,
  updateEditor,
  type EditorState,
} from '@/actions/editorState';
import { activeSlot, lineOfSlot } from '@/actions/nextPoint';
import { readPreference } from '@/actions/preferences';
import { useMap } from '@/map/MapView';
import type { Slot } from '@/trench/edits/points';
import { layoutOf } from '@/trench/layout';
import type { TrenchRecords } from '@/trench/records';
import { useRecording } from '../shared/commands/useRecording';
import { useUndo } from '../shared/commands/useUndo';
import { useGpsIs } from '../shared/gps/useGps';
import { useCore, usePreference } from '../shared/state/useCore';
import { withoutVersion1 } from './tape/correction';
import type { Editor } from './useEditor';

/** It is not stored, so it ends with the visit to the map. */
interface Insertion {
  slot: Slot;
  /** It waits for as long as no point has been named since. So Undo brings it back. */
  lastPointNo: number | undefined;
}

function waiting(insertion: Insertion | undefined, records: TrenchRecords): Slot | undefined {
  if (!insertion || insertion.lastPointNo !== records.trench.lastPointNo) return undefined;
  return lineOfSlot(records, insertion.slot) && insertion.slot;
}

export function useEditorOf(trench: LoadedTrench, pointId?: string): Editor {
  const { records } = trench;
  const trenchId = records.trench.id;
  const core = useCore();
  const map = useMap();
  const preference = editorPreference(trenchId);
  const state = usePreference(preference);
  const [insertion, setInsertion] = useState<Insertion>();
  const slot = waiting(insertion, records) ?? activeSlot(records, state.slots);
  const [selection, setSelection] = useState({ id: pointId, linkedId: pointId });
  const wantedId = selection.linkedId === pointId ? selection.id : pointId;
  const exists =
    layoutOf(records).pointById.has(wantedId ?? '') ||
    records.areas.some(({ id }) => id === wantedId);
  const gpsUsable = useGpsIs('fix', 'searching');

  const select = (id: string | undefined): void => setSelection({ id, linkedId: pointId });
  const update = (changes: Partial<EditorState>): void => updateEditor(core, trenchId, changes);

  // Leaving the map ends a move, or any other task that has nothing to lose.
  useEffect(
    () => () => {
      const { task } = readPreference(core, editorPreference(trenchId));
      if (task && !holdsWork(task)) updateEditor(core, trenchId, { task: undefined });
    },
    [core, trenchId],
  );

  function swapControls(changes: Partial<EditorState>, selectedId?: string): void {
    select(selectedId);
    update(changes);
  }

  return {
    ...useRecording(records),
    records,
    map,
    undo: useUndo(trench),
    slot,
    task:
      state.task && isStillPossible(records, state.task)
        ? withoutVersion1(records, state.task)
        : undefined,
    selectedId: exists ? wantedId : undefined,
    byCrosshair: state.crosshair || !gpsUsable,
    gpsUsable,
    places: state.places,
    hiddenSiteMap: state.hiddenSiteMap,
    lengthsOffered: state.lengthsOffered,
    select,
    read: () => readPreference(core, preference),
    update,
    begin: (task) => swapControls({ task }),
    returnTo: (id) => swapControls({ task: undefined }, id),
    continueAt(next, task) {
      setInsertion(undefined);
      swapControls({ slots: [next], task });
    },
    insertAt(between) {
      setInsertion({ slot: between, lastPointNo: records.trench.lastPointNo });
      select(undefined);
    },
    insertion: () => waiting(insertion, core.state.getState().trenches.get(trenchId)!.records),
  };
}
