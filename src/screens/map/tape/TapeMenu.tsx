import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Task } from '@/actions/editorState';
import { tapeTexts } from '@/i18n/texts';
import { positionsOf } from '@/trench/layout';
import { tapeStart } from '@/trench/taped';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { useTexts } from '@/ui/useTexts';
import { useEditor } from '../useEditor';
import { blankHouse } from './readHouse';
import { blankTape } from './readTape';

export function TapeMenu({ onClose }: { onClose(): void }): ReactElement {
  const editor = useEditor();
  const t = useTexts(tapeTexts);
  const { records, slot } = editor;
  const newest = records.points.at(-1);
  const hasTwo = positionsOf(records).length > 1;
  const ways: [keyof typeof t.method, Task, string | false][] = [
    ['house', blankHouse, false],
    ['wall', blankTape('wall'), records.areas.length === 0 && t.needsWall],
    ['distances', blankTape('distances'), !hasTwo && t.needsPlaces],
    ['turn', blankTape('turn'), !tapeStart(records, slot) && t.needsPoint],
  ];
  const choose = (task: Task) => (): void => {
    onClose();
    editor.begin(task);
  };
  return (
    <Sheet title={t.title} onClose={onClose}>
      <View>
        {newest && hasTwo && (
          <Row
            title={t.measureTo(newest.name)}
            details={[t.about.measure]}
            onPress={choose({ ...blankTape('distances'), to: { pointId: newest.id } })}
          />
        )}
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
