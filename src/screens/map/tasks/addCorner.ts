import { buzz } from '@/device/haptics';
import type { Position } from '@/trench/schema';
import type { Editor } from '../useEditor';

/** Adds a corner to the area being drawn, if one still is. */
export function addCorner(editor: Editor, { lat, lon }: Position): void {
  const { task } = editor.read();
  if (task?.kind !== 'area' || !editor.entitled) return;
  editor.update({ task: { ...task, corners: [...task.corners, { lat, lon }] } });
  buzz('saved');
}
