import Check from 'lucide-react-native/icons/check';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { DeletableTable } from '@/actions/records';
import { joined } from '@/i18n/format';
import { controlTexts } from '@/i18n/texts';
import type { TrenchRecords } from '@/trench/records';
import { Button, IconButton, type ButtonProps } from '@/ui/Button';
import { WrongFieldContext } from '@/ui/Field';
import { confirm } from '@/ui/messages';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useTexts } from '@/ui/useTexts';
import { EntitlementNotice } from '../../subscription/EntitlementNotice';
import { useAttempt } from '../commands/useAction';
import { useDeletion } from '../commands/useDeletion';
import { useRecording } from '../commands/useRecording';
import { goBack } from '../navigation/routes';
import type { DraftForm } from './useDraftForm';

/** The record that a form edits. `name` completes "Delete …?". */
interface Deletable {
  table: DeletableTable;
  id: string;
  name: string;
}

interface SaveAnd<Input, Saved> extends Pick<ButtonProps, 'label' | 'icon'> {
  /** The form stays open, cleared for the next record. */
  stay?: boolean;
  next(input: Input, result: Saved): void;
}

interface Props<Input, Saved> {
  title: string;
  records?: TrenchRecords;
  form: DraftForm<object, Input>;
  save(input: Input): Promise<Saved>;
  /** Takes the place of `save` when the changes only delete, which needs no subscription. */
  deletion?(): Promise<Saved>;
  saveLabel?: string;
  /** The words that confirm the save. */
  saved?: string | ((result: Saved) => string);
  /** A second way to save, that goes on to something else. */
  saveAnd?: SaveAnd<NoInfer<Input>, NoInfer<Saved>>;
  deletable?: Deletable;
  /** The form opens on what is stored, as one with `deletable` does. */
  edits?: boolean;
  /** Where Back leads when nothing is behind. */
  parentPath: string;
  /** Where to go after saving, if not back. */
  onSaved?(result: Saved): void;
  /** Takes back what was stored before the form opened. */
  onCancel?(): Promise<unknown>;
  children: ReactNode;
}

function DeleteButton(props: Deletable & { records: TrenchRecords; onGone(): void }): ReactElement {
  const remove = useDeletion(props.records);
  const onPress = async (): Promise<void> => {
    if (await remove(props.table, props.id, props.name)) props.onGone();
  };
  const label = useTexts(controlTexts).delete;
  return <IconButton kind="quiet" icon={Trash} label={label} onPress={onPress} />;
}

/** Back keeps what was typed for next time. Only Cancel throws it away, and it asks first. */
export function FormScreen<Input, Saved>(props: Props<Input, Saved>): ReactElement {
  const { records, form, saveAnd, deletable, parentPath } = props;
  const t = useTexts(controlTexts);
  const { entitled, busy, record } = useRecording(records);
  const attempt = useAttempt();
  const finished = useRef(false);
  // The field may be scrolled away or under the keyboard, so the footer names it.
  const [wrongLabels, setWrongLabels] = useState<string[]>([]);
  const markWrong = (label: string): (() => void) => {
    setWrongLabels((labels) => [...labels, label]);
    return () => setWrongLabels((labels) => labels.filter((other) => other !== label));
  };

  function finish(leave?: () => void): void {
    finished.current = true;
    if (leave) leave();
    else goBack(parentPath);
    form.discard();
  }

  async function submit(and?: SaveAnd<Input, Saved>): Promise<void> {
    const input = finished.current ? undefined : form.read();
    if (input === undefined) return;
    // Looking at a record and tapping Save is no edit, and must not reopen a closed trench.
    if ((deletable || props.edits) && !form.changed) return finish();
    const result = await record(props.deletion ?? (() => props.save(input)), {
      saved: props.saved,
    });
    if (result === undefined) return;
    if (and?.stay) form.discard();
    else finish(props.onSaved && (() => props.onSaved?.(result)));
    and?.next(input, result);
  }

  async function cancel(): Promise<void> {
    const question = { title: t.discardQuestion, confirmLabel: t.discard, danger: true };
    if (form.changed && !(await confirm({ ...question, cancelLabel: t.keepTyping }))) return;
    finish();
    if (props.onCancel) await attempt(props.onCancel);
  }

  return (
    <Screen
      title={props.title}
      subtitle={joined([form.changed && t.notSavedYet, records?.trench.name], ' · ')}
      onBack={() => goBack(parentPath)}
      actions={
        records && deletable && <DeleteButton {...deletable} records={records} onGone={finish} />
      }
      footer={
        <>
          {wrongLabels.length > 0 && (
            <Text variant="label" tone="red" numberOfLines={2}>
              {t.problem.see(wrongLabels.join(', '))}
            </Text>
          )}
          {saveAnd && <Button {...saveAnd} disabled={!entitled} onPress={() => submit(saveAnd)} />}
          <Button
            kind="main"
            icon={Check}
            label={props.saveLabel ?? t.save}
            disabled={!entitled && !props.deletion}
            onPress={submit}
          />
        </>
      }
    >
      <EntitlementNotice />
      {form.resumed && <Notice icon={PencilLine} text={t.resumed} />}
      {/* A choice made during the save would be cleared with the draft. */}
      <Stack gap="l" style={busy && styles.saving}>
        <WrongFieldContext value={markWrong}>{props.children}</WrongFieldContext>
      </Stack>
      <Button kind="quiet" label={t.cancel} onPress={cancel} />
    </Screen>
  );
}

const styles = StyleSheet.create({ saving: { pointerEvents: 'none' } });
