import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { editCorner } from '@/actions/areas';
import { editorTexts } from '@/i18n/texts/editor';
import { withCornerEdited } from '@/trench/edits/areas';
import { anchorName, cornerLetter } from '@/trench/names';
import { Button } from '@/ui/Button';
import { useLanguage } from '@/ui/useTexts';
import { useCore } from '../../shared/useCore';
import { useRemoval } from '../../shared/useDeletion';
import { underCrosshair } from '../aim';
import { ToolRow } from '../controls/Tool';
import { useEditor } from '../useEditor';

interface Props {
  anchor: { areaId: string; corner: number };
}

/** What can be done at an area's corner, besides moving it. */
export function CornerCommands({ anchor }: Props): ReactElement {
  const editor = useEditor();
  const { records } = editor;
  const core = useCore();
  const language = useLanguage();
  const removal = useRemoval(records);
  const [t, letter] = [editorTexts[language], cornerLetter(anchor.corner)];

  async function addAfter(): Promise<void> {
    const to = await underCrosshair(editor);
    const add = (): Promise<unknown> =>
      editCorner(core, records.trench.id, { ...anchor, kind: 'addAfter', to });
    if (await editor.record(add)) editor.returnTo(anchor.areaId);
  }

  async function remove(): Promise<void> {
    const edit = { ...anchor, kind: 'remove' } as const;
    const removed = await removal(
      anchorName(records, anchor, language),
      () => withCornerEdited(records, edit),
      () => editCorner(core, records.trench.id, edit),
    );
    if (removed) editor.returnTo(anchor.areaId);
  }

  return (
    <ToolRow>
      <Button
        grow
        layout="stacked"
        icon={Plus}
        label={t.addCornerAfter(letter)}
        disabled={!editor.entitled}
        onPress={addAfter}
      />
      <Button
        grow
        layout="stacked"
        kind="danger"
        icon={Trash}
        label={t.deleteCorner(letter)}
        onPress={remove}
      />
    </ToolRow>
  );
}
