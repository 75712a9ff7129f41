import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { editCorner } from '@/actions/records';
import { controlTexts } from '@/i18n/texts/controls';
import { editorTexts } from '@/i18n/texts/editor';
import { withCornerEdited } from '@/trench/edits/areas';
import { anchorName, cornerLetter } from '@/trench/names';
import { Button } from '@/ui/Button';
import { toast } from '@/ui/messages';
import { useLanguage } from '@/ui/useTexts';
import { useAction } from '../../shared/useAction';
import { useCore } from '../../shared/useCore';
import { confirmDeletion } from '../../shared/useDeletion';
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
  const { run } = useAction();
  const [t, letter] = [editorTexts[language], cornerLetter(anchor.corner)];

  function backToArea(): void {
    editor.begin(undefined);
    editor.select(anchor.areaId);
  }

  async function addAfter(): Promise<void> {
    const to = await underCrosshair(editor);
    const add = (): Promise<unknown> =>
      editCorner(core, records.trench.id, { ...anchor, kind: 'addAfter', to });
    if (await editor.record(add)) backToArea();
  }

  async function remove(): Promise<void> {
    const edit = { ...anchor, kind: 'remove' } as const;
    const name = anchorName(records, anchor, language);
    if (!(await confirmDeletion(records, withCornerEdited(records, edit), name, language))) return;
    await editCorner(core, records.trench.id, edit);
    toast(controlTexts[language].deleted);
    backToArea();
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
        onPress={() => run(remove)}
      />
    </ToolRow>
  );
}
