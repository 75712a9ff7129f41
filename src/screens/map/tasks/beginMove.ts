import { anchorPosition } from '@/trench/layout';
import type { Anchor } from '@/trench/schema';
import type { Editor } from '../useEditor';

/** A crosshair that is already out has been aimed. Otherwise it starts on what is to be moved. */
export function beginMove(editor: Editor, anchor: Anchor): void {
  if (!editor.byCrosshair) editor.map?.centreOn(anchorPosition(editor.records, anchor)!);
  editor.begin({ kind: 'move', anchor });
}
