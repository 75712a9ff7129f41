import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import type { LoadedTrench } from '@/actions/Core';
import { deleteTrench, setStatus } from '@/actions/trenches';
import { controlTexts } from '@/i18n/texts/controls';
import { editorTexts } from '@/i18n/texts/editor';
import { trenchTexts } from '@/i18n/texts/trenches';
import { lossesBetween } from '@/trench/edits/deletion';
import { emptyTables } from '@/trench/records';
import { Button } from '@/ui/Button';
import { confirm, toast } from '@/ui/messages';
import { Across } from '@/ui/Stack';
import { useLanguage } from '@/ui/useTexts';
import { useAction } from '../shared/useAction';
import { useCore } from '../shared/useCore';
import { describeLosses } from '../shared/useDeletion';
import { useRecording } from '../shared/useRecording';
import { useUndo } from '../shared/useUndo';

export function TrenchActions(trench: LoadedTrench): ReactElement {
  const { records } = trench;
  const { id, name, status } = records.trench;
  const core = useCore();
  const language = useLanguage();
  const [t, controls] = [trenchTexts[language], controlTexts[language]];
  const { entitled, record } = useRecording();
  const { run } = useAction();
  const { step, undo } = useUndo(trench);
  const open = status === 'open';

  function toggleStatus(): void {
    void record(() => setStatus(core, id, open ? 'closed' : 'open'), {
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
      {!!step && (
        <Button grow icon={Undo2} label={`${editorTexts[language].undo}: ${step}`} onPress={undo} />
      )}
      <Button
        grow
        icon={open ? Lock : LockOpen}
        label={open ? t.closeTrench : t.reopenTrench}
        disabled={!entitled}
        onPress={toggleStatus}
      />
      <Button
        grow
        icon={Send}
        label={t.exportOne}
        onPress={() => router.navigate({ pathname: '/backup', params: { trench: id } })}
      />
      <Button grow kind="danger" icon={Trash} label={controls.delete} onPress={() => run(remove)} />
    </Across>
  );
}
