import GitBranch from 'lucide-react-native/icons/git-branch';
import Pentagon from 'lucide-react-native/icons/pentagon';
import Ruler from 'lucide-react-native/icons/ruler';
import { useState, type ReactElement } from 'react';
import { layoutOf } from '@/trench/layout';
import { TapeMenu } from '../tape/TapeMenu';
import { useEditor } from '../useEditor';
import { CrosshairTool, Tool, ToolRow } from './Tool';

export function Toolbar(): ReactElement {
  const editor = useEditor();
  const { records, entitled, begin } = editor;
  const [choosingTape, setChoosingTape] = useState(false);
  const latest = records.points.at(-1);
  // An open Point sheet has its own Start branch.
  const pointOpen = layoutOf(records).pointById.has(editor.selectedId ?? '');
  return (
    <ToolRow>
      <CrosshairTool kind="quiet" />
      {!pointOpen && (
        <Tool
          name="branch"
          kind="quiet"
          icon={GitBranch}
          disabled={!entitled || !latest}
          onPress={() => {
            begin({ kind: 'branch', pointId: latest!.id });
            editor.map?.reveal(latest!);
          }}
        />
      )}
      <Tool
        name="area"
        kind="quiet"
        icon={Pentagon}
        disabled={!entitled}
        onPress={() => begin({ kind: 'area', areaKind: 'dug_out', corners: [] })}
      />
      <Tool
        name="tape"
        kind="quiet"
        icon={Ruler}
        disabled={!entitled}
        onPress={() => setChoosingTape(true)}
      />
      {choosingTape && <TapeMenu onClose={() => setChoosingTape(false)} />}
    </ToolRow>
  );
}
