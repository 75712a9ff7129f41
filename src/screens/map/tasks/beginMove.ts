import { anchorPosition } from '@/trench/layout';
import type { Anchor } from '@/trench/schema';
import type { Editor } from '../useEditor';

/** The crosshair starts on what is to be moved, unless it was already out and aimed for a point. */
export function beginMove(editor: Editor, anchor: Anchor): void {
  const aimed = editor.byCrosshair && 'pointId' in anchor;
  if (!aimed) editor.map?.centreOn(anchorPosition(editor.records, anchor)!);
  editor.begin({ kind: 'move', anchor });
}
