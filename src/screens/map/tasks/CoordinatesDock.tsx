import { useState, type ReactElement } from 'react';
import { editorTexts } from '@/i18n/texts/editor';
import { parseCoordinates } from '@/trench/parseCoordinates';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { useTexts } from '@/ui/useTexts';
import { useAddPoint } from '../useAddPoint';
import { useEditor, type TaskProps } from '../useEditor';
import { bringIntoView } from '../view/bringIntoView';
import { TaskDock } from './TaskDock';

export function CoordinatesDock({ task }: TaskProps<'coordinates'>): ReactElement {
  const editor = useEditor();
  const t = useTexts(editorTexts);
  const addPoint = useAddPoint(editor);
  const [tried, setTried] = useState(false);
  const read = parseCoordinates(task.text);

  function type(text: string): void {
    editor.update({ task: { ...task, text } });
    const position = parseCoordinates(text);
    if (typeof position !== 'string') void bringIntoView(editor.map, position);
  }

  async function add(): Promise<void> {
    setTried(true);
    if (typeof read === 'string') return;
    if (await addPoint(() => ({ ...read, source: 'crosshair' }))) editor.begin(undefined);
  }

  const error = tried && typeof read === 'string' ? t.coordinateFault[read] : undefined;
  return (
    <TaskDock title={t.typeCoordinates} main={{ label: t.addPoint, onPress: add }}>
      <TextField
        autoFocus
        label={t.coordinates}
        keypad="signed"
        value={task.text}
        error={error}
        onChange={type}
        onSubmit={add}
      />
      {!error && (
        <Text variant="small" tone="pencil">
          {t.coordinatesHint}
        </Text>
      )}
    </TaskDock>
  );
}
