import Crosshair from 'lucide-react-native/icons/crosshair';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactElement } from 'react';
import { editorTexts } from '@/i18n/texts/editor';
import { useTexts } from '@/ui/useTexts';
import { aim, canAim } from '../aim';
import { bringIntoView } from '../view/bringIntoView';
import { useAddPoint } from '../useAddPoint';
import { useEditor } from '../useEditor';
import { SteadyButton } from './steady';

export function AddPointButton(): ReactElement {
  const editor = useEditor();
  const t = useTexts(editorTexts);
  const addPoint = useAddPoint(editor);

  async function add(): Promise<void> {
    const point = await addPoint(() => aim(editor), { repeatable: true });
    if (!point) return;
    if (editor.selectedId) editor.select(point.id);
    if (point.source === 'gps') await bringIntoView(editor.map, point);
  }

  return (
    <SteadyButton
      kind="main"
      icon={editor.byCrosshair ? Crosshair : MapPinPlus}
      label={editor.byCrosshair ? t.addAtCrosshair : t.addHere}
      disabled={!canAim(editor)}
      onPress={add}
    />
  );
}
