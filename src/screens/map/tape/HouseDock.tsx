import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import House from 'lucide-react-native/icons/house';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { addHouse } from '@/actions/readings';
import { editorTexts, tapeTexts } from '@/i18n/texts';
import { withHouse } from '@/trench/house';
import { cornerLetter } from '@/trench/names';
import { Cancelled } from '@/trench/Progress';
import { Button, IconButton } from '@/ui/Button';
import { Across } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { useLanguage, useTexts } from '@/ui/useTexts';
import { useReadingQuestions } from '../../lengths/useReadingQuestions';
import { askIfFar } from '../../placing/askIfFar';
import { useCore } from '../../shared/state/useCore';
import { underCrosshair } from '../aim';
import { ToolRow } from '../controls/tools';
import { TaskDock } from '../tasks/TaskDock';
import { useEditor, type TaskProps } from '../useEditor';
import { AngleField, Half, LengthField, TurnButtons } from './fields';
import { cornersSoFar, readHouse, wallsMeant, type HouseTask } from './readHouse';

interface Props {
  task: HouseTask;
  tried: boolean;
  set(changes: Partial<HouseTask>): void;
}

const turnIcons = { left: CornerUpLeft, right: CornerUpRight };

function WallByWall({ task, tried, set }: Props): ReactElement {
  const t = useTexts(tapeTexts);
  const { walls } = task;
  const hasAngles = walls.some(({ angle }) => angle !== undefined);
  const needed = wallsMeant(task).length;
  const firstBlank = walls.findIndex(({ length }) => !length);
  const setWall = (index: number, changes: Partial<HouseTask['walls'][number]>): void =>
    set({ walls: walls.map((wall, i) => (i === index ? { ...wall, ...changes } : wall)) });
  return (
    <>
      <Across>
        {walls.map(({ length, turn, angle = '90' }, i) => (
          <Half key={i}>
            <View style={styles.wall}>
              {i > 0 && (
                <IconButton
                  kind="choice"
                  icon={turnIcons[turn]}
                  label={t.turnAtCorner(cornerLetter(i), t.side[turn])}
                  style={styles.turn}
                  onPress={() => setWall(i, { turn: turn === 'left' ? 'right' : 'left' })}
                />
              )}
              <View style={styles.length}>
                <LengthField
                  autoFocus={i > 1 && i === firstBlank}
                  label={t.wall(cornerLetter(i), cornerLetter(i + 1))}
                  tried={tried}
                  mayBeBlank={i >= needed}
                  value={length}
                  onChange={(typed) => setWall(i, { length: typed })}
                />
              </View>
            </View>
            {hasAngles && i > 0 && (
              <AngleField
                label={t.angleAt(cornerLetter(i))}
                tried={tried}
                value={angle}
                onChange={(typed) => setWall(i, { angle: typed })}
              />
            )}
          </Half>
        ))}
      </Across>
      <TurnButtons onTurn={(degrees) => set({ headingDeg: task.headingDeg + degrees })} />
      <Text variant="small" tone="pencil">
        {t.closesItself}
      </Text>
      {!hasAngles && (
        <Button kind="quiet" label={t.otherAngles} onPress={() => setWall(1, { angle: '90' })} />
      )}
    </>
  );
}

function NextWall({ task: { walls }, set }: Omit<Props, 'tried'>): ReactElement {
  const t = useTexts(tapeTexts);
  return (
    <ToolRow>
      {(['left', 'right'] as const).map((turn) => (
        <Button
          key={turn}
          grow
          layout="stacked"
          icon={turnIcons[turn]}
          label={t.nextWall[turn]}
          disabled={walls.some(({ length }) => !length)}
          onPress={() => set({ walls: [...walls, { length: '', turn }] })}
        />
      ))}
    </ToolRow>
  );
}

function TracedWalls({ task, tried, set }: Props): ReactElement {
  const t = useTexts(tapeTexts);
  const { corners, lengths } = task.traced!;
  return (
    <>
      <Text variant="small" tone="pencil">
        {t.tracedHint}
      </Text>
      <Across>
        {lengths.map((length, i) => (
          <Half key={i}>
            <LengthField
              mayBeBlank
              label={t.wall(cornerLetter(i), cornerLetter((i + 1) % lengths.length))}
              tried={tried}
              value={length}
              onChange={(typed) =>
                set({
                  traced: { corners, lengths: lengths.map((old, j) => (j === i ? typed : old)) },
                })
              }
            />
          </Half>
        ))}
      </Across>
      <Button kind="quiet" label={t.byTapeInstead} onPress={() => set({ traced: undefined })} />
    </>
  );
}

export function HouseDock({ task }: TaskProps<'house'>): ReactElement {
  const editor = useEditor();
  const { records } = editor;
  const core = useCore();
  const language = useLanguage();
  const t = tapeTexts[language];
  const mayBeSaved = useReadingQuestions(records);
  const [tried, setTried] = useState(false);
  const set = (changes: Partial<HouseTask>): void =>
    editor.update({ task: { ...task, ...changes } });

  async function add(): Promise<void> {
    const origin = await underCrosshair(editor);
    const shape = readHouse(task, origin);
    setTried(!shape);
    if (!shape) return;
    const others = records.areas.filter(({ label }) => label.startsWith(t.method.house)).length;
    const house = { ...shape, label: others ? `${t.method.house} ${others + 1}` : t.method.house };
    const added = await editor.record(
      async () => {
        await askIfFar(records, cornersSoFar(task, origin)[0]!, language);
        if (!(await mayBeSaved((old, stamp) => withHouse(old, house, stamp))))
          throw new Cancelled();
        return addHouse(core, records.trench.id, house);
      },
      { saved: editorTexts[language].saved(house.label) },
    );
    if (!added) return;
    editor.begin(undefined);
    editor.map.fit([...added.corners, ...records.points.slice(-1)]);
  }

  const Walls = task.traced ? TracedWalls : WallByWall;
  return (
    <TaskDock
      title={t.method.house}
      notice={!task.traced && <NextWall task={task} set={set} />}
      main={{ icon: House, label: t.addHouse, onPress: add }}
    >
      <Walls task={task} tried={tried} set={set} />
    </TaskDock>
  );
}

const styles = StyleSheet.create({
  wall: { flexDirection: 'row', gap: space.xs },
  turn: { alignSelf: 'flex-end' },
  length: { flex: 1 },
});
