import Check from 'lucide-react-native/icons/check';
import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { saveArea } from '@/actions/areas';
import { editorTexts } from '@/i18n/texts/editor';
import { terms } from '@/i18n/texts/terms';
import { Button } from '@/ui/Button';
import { useTexts } from '@/ui/useTexts';
import { useAttempt } from '../../shared/useAction';
import { useCore } from '../../shared/useCore';
import { aim, canAim } from '../aim';
import { CrosshairTool, ToolRow } from '../controls/Tool';
import { useEditor, type TaskProps } from '../useEditor';
import { bringIntoView } from '../view/bringIntoView';
import { addCorner } from './addCorner';
import { TaskDock } from './TaskDock';

export function AreaDock({ task }: TaskProps<'area'>): ReactElement {
  const editor = useEditor();
  const { areaKind: kind, corners } = task;
  const core = useCore();
  const attempt = useAttempt();
  const t = useTexts(editorTexts);
  const { areaKind } = useTexts(terms);
  const outline = kind === 'outline';

  async function addAimed(): Promise<void> {
    const place = await aim(editor);
    addCorner(editor, place);
    if (place.source === 'gps') await bringIntoView(editor.map, place);
  }

  async function finish(): Promise<void> {
    const save = (): Promise<unknown> =>
      saveArea(core, editor.records.trench.id, { kind, corners, label: '' });
    if (await editor.record(save)) editor.begin(undefined);
  }

  const main = {
    icon: Plus,
    label: editor.byCrosshair ? t.cornerAtCrosshair : t.cornerHere,
    disabled: !canAim(editor),
    onPress: () => attempt(addAimed),
  };
  return (
    <TaskDock title={`${areaKind[kind]} · ${t.corners(corners.length)}`} main={main}>
      <ToolRow>
        <CrosshairTool />
        <Button
          grow
          layout="stacked"
          icon={House}
          label={areaKind.outline}
          selected={outline}
          onPress={() =>
            editor.update({ task: { ...task, areaKind: outline ? 'dug_out' : 'outline' } })
          }
        />
        <Button
          grow
          icon={Check}
          label={t.finish}
          disabled={!editor.entitled || corners.length < 3}
          onPress={finish}
        />
      </ToolRow>
    </TaskDock>
  );
}
