import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { holdsWork } from '@/actions/editorState';
import { controlTexts, editorTexts } from '@/i18n/texts';
import { anchorId } from '@/trench/layout';
import { Button, type ButtonProps } from '@/ui/Button';
import { confirm } from '@/ui/messages';
import { useTexts } from '@/ui/useTexts';
import { Dock } from '../controls/Dock';
import { useEditor } from '../useEditor';

interface Props {
  title: string;
  main: ButtonProps;
  /** Right above the main action, where it cannot be scrolled away. */
  notice?: ReactNode;
  /** Beside the title. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The controls of a task. Cancel asks before it throws anything away. */
export function TaskDock({ title, main, notice, actions, children }: Props): ReactElement {
  const editor = useEditor();
  const t = useTexts(controlTexts);
  const { discardCorners } = useTexts(editorTexts);

  async function cancel(): Promise<void> {
    const task = editor.task!;
    const question = {
      title: task.kind === 'area' ? discardCorners : t.discardQuestion,
      confirmLabel: t.discard,
      cancelLabel: t.keepTyping,
      danger: true,
    };
    if (holdsWork(task) && !(await confirm(question))) return;
    const subject = task.kind === 'tape' ? task.to : task.kind === 'correct' && task.anchor;
    if (subject) editor.returnTo(anchorId(subject));
    else editor.begin(undefined);
  }

  const footer = (
    <>
      {notice}
      <Button kind="main" icon={Check} {...main} disabled={!editor.entitled || main.disabled} />
    </>
  );
  return (
    <Dock
      title={title}
      actions={actions}
      close={{ label: t.cancel, onPress: cancel }}
      footer={footer}
    >
      {children}
    </Dock>
  );
}
