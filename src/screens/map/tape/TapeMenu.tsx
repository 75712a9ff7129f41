import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tapeTexts } from '@/i18n/texts/tape';
import { positionsOf } from '@/trench/layout';
import { tapeStart } from '@/trench/tape';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { useTexts } from '@/ui/useTexts';
import type { Task } from '@/actions/editorState';
import { blankTape } from '../state/tasks';
import { useEditor } from '../useEditor';

export function TapeMenu({ onClose }: { onClose(): void }): ReactElement {
  const editor = useEditor();
  const t = useTexts(tapeTexts);
  const { records, slot } = editor;
  const ways: [keyof typeof t.method, Task, string | false][] = [
    ['turn', blankTape('turn'), !tapeStart(records, slot) && t.needsPoint],
    ['distances', blankTape('distances'), positionsOf(records).length < 2 && t.needsPlaces],
    ['house', { kind: 'house', wall: '', depth: '', headingDeg: 90 }, false],
  ];
  const choose = (task: Task) => (): void => {
    onClose();
    editor.begin(task);
  };
  return (
    <Sheet title={t.title} onClose={onClose}>
      <View>
        {ways.map(([way, task, lacking]) => (
          <Row
            key={way}
            title={t.method[way]}
            details={[lacking || t.about[way]]}
            onPress={lacking ? undefined : choose(task)}
          />
        ))}
      </View>
    </Sheet>
  );
}
