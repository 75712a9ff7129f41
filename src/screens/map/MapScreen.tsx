import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactElement } from 'react';
import type { MapHandle } from '@/map/MapViewProps';
import type { TrenchScreenProps } from '../shared/trenchRoute';
import { EditorFrame } from './EditorFrame';
import { EditorContext } from './useEditor';
import { useEditorOf } from './useEditorOf';

export function MapScreen({ params, ...trench }: TrenchScreenProps): ReactElement {
  const { id, name } = trench.records.trench;
  const [map, setMap] = useState<MapHandle | null>(null);
  const editor = useEditorOf(trench, map, params.point);
  const busy = !!editor.task || !!editor.selectedId;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <EditorContext value={editor}>
      <EditorFrame trenchId={id} name={name} busy={busy} map={map} mapRef={setMap} />
    </EditorContext>
  );
}
