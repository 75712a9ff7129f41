import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { setRing } from '@/actions/points';
import { editorTexts } from '@/i18n/texts/editor';
import type { LaidLine } from '@/trench/layout';
import { lineName } from '@/trench/names';
import { Button } from '@/ui/Button';
import { useLanguage, useTexts } from '@/ui/useTexts';
import { useCore } from '../../shared/useCore';
import { useDeletion } from '../../shared/useDeletion';
import { useEditor } from '../useEditor';

interface Props {
  laid: LaidLine;
  /** Makes a command close the list that it is in. */
  leaving(command: () => unknown): () => void;
}

export function LineCommands({ laid, leaving }: Props): ReactElement {
  const editor = useEditor();
  const { line, points, path } = laid;
  const core = useCore();
  const t = useTexts(editorTexts);
  const name = lineName(line, useLanguage());
  const remove = useDeletion(editor.records);
  const disabled = !editor.entitled;

  async function deleteBranch(): Promise<void> {
    if (await remove('lines', line.id, name)) editor.update({ slots: [] });
  }

  return (
    <>
      <Button
        icon={ArrowLeftToLine}
        label={t.prepend}
        disabled={disabled || points.length === 0}
        onPress={leaving(() => editor.continueAt({ at: 'start', lineId: line.id }))}
      />
      <Button
        icon={RefreshCw}
        label={line.ring ? t.openRing : t.closeRing}
        disabled={disabled || path.length < 3}
        onPress={leaving(() =>
          editor.record(() => setRing(core, line.trenchId, line.id, !line.ring)),
        )}
      />
      {line.kind === 'branch' && (
        <>
          <Button
            icon={Pencil}
            label={t.rename}
            disabled={disabled}
            onPress={leaving(() => editor.begin({ kind: 'rename', lineId: line.id }))}
          />
          <Button kind="danger" icon={Trash} label={t.deleteBranch} onPress={deleteBranch} />
        </>
      )}
    </>
  );
}
