import { router } from 'expo-router';
import FileInput from 'lucide-react-native/icons/file-input';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Merge from 'lucide-react-native/icons/merge';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import type { LoadedTrench } from '@/actions/Core';
import { deleteTrench, setStatus } from '@/actions/trenches';
import {
  backupTexts,
  controlTexts,
  editorTexts,
  importPointTexts,
  trenchTexts,
} from '@/i18n/texts';
import { lossesBetween } from '@/trench/edits/deletion';
import { emptyTables } from '@/trench/records';
import { Button } from '@/ui/Button';
import { confirm, toast } from '@/ui/messages';
import { Across } from '@/ui/Stack';
import { useLanguage, useTexts } from '@/ui/useTexts';
import { SendToColleague } from '../backup/SendToColleague';
import { startImport } from '../importPoints/startImport';
import { useAction, useAttempt } from '../shared/commands/useAction';
import { describeLosses } from '../shared/commands/useDeletion';
import { useRecording } from '../shared/commands/useRecording';
import { useUndo } from '../shared/commands/useUndo';
import { openPage } from '../shared/navigation/routes';
import { useCore } from '../shared/state/useCore';
import { useUnfinished } from '../unfinished/UnfinishedNotice';

/** The step is not in sight here, so Undo asks first. */
export function UndoAndRedo(trench: LoadedTrench): ReactElement | null {
  const { step, undo, redoStep, redo } = useUndo(trench, true);
  const [undoLabel, redoLabel] = [useTexts(editorTexts).undo, useTexts(controlTexts).redo];
  if (!step && !redoStep) return null;
  return (
    <Across>
      {!!step && (
        <Button kind="quiet" icon={Undo2} label={`${undoLabel}: ${step}`} onPress={undo} />
      )}
      {!!redoStep && (
        <Button kind="quiet" icon={Redo2} label={`${redoLabel}: ${redoStep}`} onPress={redo} />
      )}
    </Across>
  );
}

export function TrenchActions({ records }: Pick<LoadedTrench, 'records'>): ReactElement {
  const { id, name, status } = records.trench;
  const core = useCore();
  const language = useLanguage();
  const [t, controls] = [trenchTexts[language], controlTexts[language]];
  const { entitled, record } = useRecording();
  const { run } = useAction();
  const attempt = useAttempt();
  const unfinished = useUnfinished(records).map(({ title }) => title);
  const open = status === 'open';

  async function toggleStatus(): Promise<void> {
    const question = {
      title: t.closeQuestion,
      text: t.unfinished(unfinished.join(', ')),
      confirmLabel: t.closeTrench,
    };
    if (open && unfinished.length > 0 && !(await confirm(question))) return;
    await record(() => setStatus(core, id, open ? 'closed' : 'open'), {
      saved: open ? t.closed : t.reopened,
    });
  }

  async function remove(): Promise<void> {
    const losses = describeLosses(lossesBetween(records, emptyTables), language);
    const agreed = await confirm({
      title: controls.deleteQuestion(t.quoted(name)),
      text: `${losses} ${t.forGood}`.trim(),
      confirmLabel: controls.delete,
      danger: true,
    });
    if (!agreed) return;
    await deleteTrench(core, id);
    router.dismissTo('/');
    toast(controls.deleted);
  }

  return (
    <Across>
      <Button
        grow
        icon={open ? Lock : LockOpen}
        label={open ? t.closeTrench : t.reopenTrench}
        disabled={!entitled}
        onPress={toggleStatus}
      />
      <SendToColleague trenchId={id} />
      <Button
        grow
        icon={FileInput}
        label={importPointTexts[language].title}
        disabled={!entitled}
        onPress={() => attempt(() => startImport(id))}
      />
      <Button
        grow
        icon={Merge}
        label={backupTexts[language].join}
        disabled={!entitled}
        onPress={() => openPage(id, 'join')}
      />
      <Button grow kind="danger" icon={Trash} label={controls.delete} onPress={() => run(remove)} />
    </Across>
  );
}
