import type { TapeTask } from '../state/EditorState';
import type { TaskProps } from '../useEditor';

export interface TapeFieldsProps extends TaskProps<'tape'> {
  /** Faults are shown only once saving has been tried. */
  tried: boolean;
  set(changes: Partial<TapeTask>): void;
}
