import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { tapeTexts } from '@/i18n/texts/tape';
import { anchorPosition } from '@/trench/layout';
import type { Anchor } from '@/trench/schema';
import { Button } from '@/ui/Button';
import { useTexts } from '@/ui/useTexts';
import { useEditor } from '../useEditor';

export function FigureButton({ anchor }: { anchor: Anchor }): ReactElement {
  const editor = useEditor();
  const label = useTexts(tapeTexts).moveFigure;

  function begin(): void {
    editor.map?.centreOn(anchorPosition(editor.records, anchor)!);
    editor.begin({ kind: 'figure', anchor, turnDeg: 0 });
  }

  return <Button icon={RotateCw} label={label} disabled={!editor.entitled} onPress={begin} />;
}
