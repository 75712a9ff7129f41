import type { TapeTask } from '../state/tasks';
import type { Editor, TaskProps } from '../useEditor';

export interface TapeFieldsProps extends TaskProps<'tape'> {
  /** With the records and the slot that the tape is read against. */
  editor: Editor;
  /** Faults are shown only once saving has been tried. */
  tried: boolean;
  set(changes: Partial<TapeTask>): void;
}
