import { useMemo, useState } from 'react';
import type { LoadedTrench } from '@/actions/Core';
import { readPreference, savePreference } from '@/actions/preferences';
import type { MapHandle } from '@/map/MapViewProps';
import { layoutOf } from '@/trench/layout';
import { holdTaps } from '@/ui/Touch';
import { useCore, usePreference } from '../shared/useCore';
import { useGps } from '../shared/useGps';
import { useRecording } from '../shared/useRecording';
import { useUndo } from '../shared/useUndo';
import { editorPreference, type EditorState } from './state/EditorState';
import { activeSlot } from './state/slots';
import { isStillPossible } from './state/tasks';
import type { Editor } from './useEditor';

export function useEditorOf(trench: LoadedTrench, map: MapHandle | null, pointId?: string): Editor {
  const { records } = trench;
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

  function swapControls(changes: Partial<EditorState>, selectedId?: string): void {
    holdTaps();
    select(selectedId);
    update(changes);
  }

  return {
    ...useRecording(records),
    records,
    map,
    gps,
    undo: useUndo(trench),
    slot,
    task: state.task && isStillPossible(records, state.task) ? state.task : undefined,
    selectedId: exists ? wantedId : undefined,
    byCrosshair: state.crosshair || !gpsUsable,
    gpsUsable,
    select,
    read,
    update,
    begin: (task) => swapControls({ task }),
    returnTo: (id) => swapControls({ task: undefined }, id),
    continueAt: (next) => swapControls({ slots: [next], task: undefined }),
  };
}
