import House from 'lucide-react-native/icons/house';
import { useState, type ReactElement } from 'react';
import { saveArea } from '@/actions/areas';
import { editorTexts } from '@/i18n/texts/editor';
import { tapeTexts } from '@/i18n/texts/tape';
import { Across } from '@/ui/Stack';
import { useTexts } from '@/ui/useTexts';
import { useCore } from '../../shared/useCore';
import { underCrosshair } from '../aim';
import type { HouseTask } from '../state/tasks';
import { TaskDock } from '../tasks/TaskDock';
import { useEditor, type TaskProps } from '../useEditor';
import { Half } from './Half';
import { LengthField } from './LengthField';
import { readHouse } from './readTape';
import { TurnButtons } from './TurnButtons';

export function HouseDock({ task }: TaskProps<'house'>): ReactElement {
  const editor = useEditor();
  const { records } = editor;
  const core = useCore();
  const t = useTexts(tapeTexts);
  const { saved } = useTexts(editorTexts);
  const [tried, setTried] = useState(false);
  const set = (changes: Partial<HouseTask>): void =>
    editor.update({ task: { ...task, ...changes } });

  async function add(): Promise<void> {
    setTried(true);
    const house = readHouse(task, await underCrosshair(editor));
    if (!house) return;
    const others = records.areas.filter((area) => area.taped).length;
    const label = others ? `${t.method.house} ${others + 1}` : t.method.house;
    const save = (): Promise<unknown> =>
      saveArea(core, records.trench.id, { kind: 'outline', label, ...house });
    if (!(await editor.record(save, { saved: saved(label) }))) return;
    editor.begin(undefined);
    editor.map?.fit(house.corners);
  }

  return (
    <TaskDock title={t.method.house} main={{ icon: House, label: t.addHouse, onPress: add }}>
      <Across>
        <Half>
          <LengthField
            label={t.wall}
            tried={tried}
            value={task.wall}
            onChange={(wall) => set({ wall })}
          />
        </Half>
        <Half>
          <LengthField
            label={t.houseDepth}
            tried={tried}
            value={task.depth}
            onChange={(depth) => set({ depth })}
          />
        </Half>
      </Across>
      <TurnButtons onTurn={(degrees) => set({ headingDeg: task.headingDeg + degrees })} />
    </TaskDock>
  );
}
