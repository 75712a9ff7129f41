import BrickWall from 'lucide-react-native/icons/brick-wall';
import Ruler from 'lucide-react-native/icons/ruler';
import { useState, type ReactElement } from 'react';
import { holdsWork } from '@/actions/editorState';
import { saveReadings } from '@/actions/readings';
import { controlTexts, editorTexts, tapeTexts } from '@/i18n/texts';
import { withReadings } from '@/trench/edits/readings';
import { anchorId } from '@/trench/layout';
import { anchorName } from '@/trench/names';
import { Cancelled } from '@/trench/Progress';
import type { Anchor } from '@/trench/schema';
import { withTapedPoint } from '@/trench/taped';
import { Button } from '@/ui/Button';
import { useLanguage } from '@/ui/useTexts';
import { useReadingQuestions } from '../../lengths/useReadingQuestions';
import { useCore } from '../../shared/state/useCore';
import { TaskDock } from '../tasks/TaskDock';
import { useAddPoint } from '../useAddPoint';
import { useEditor, type TaskProps } from '../useEditor';
import { wallsOf } from './places';
import { blankTape, readingsOf, tapeForm, tapingOf, type TapeTask } from './readTape';
import { DistanceFields, TurnFields, WallFields } from './TapeFields';

const fieldsOf = { turn: TurnFields, distances: DistanceFields, wall: WallFields };

/** Measures to a point or a corner, or adds one taped point after another. */
export function TapeDock({ task }: TaskProps<'tape'>): ReactElement {
  const editor = useEditor();
  const { records, slot } = editor;
  const { to, method } = task;
  const core = useCore();
  const language = useLanguage();
  const t = tapeTexts[language];
  const addPoint = useAddPoint();
  const mayBeSaved = useReadingQuestions(records);
  const [tried, setTried] = useState(false);
  const form = tapeForm(editor, task);
  const set = (changes: Partial<TapeTask>): void =>
    editor.update({ task: { ...task, ...changes } });

  function rememberPlaces(): void {
    const { places, wall } = form;
    const used = method === 'wall' && wall ? [wall.from, wall.toward] : places;
    if (used.length > 0) editor.update({ places: used });
  }

  async function add(): Promise<void> {
    const taping = tapingOf(form);
    setTried(!taping);
    if (!taping) return;
    const added = await addPoint(async () => {
      if (await mayBeSaved((old, stamp) => withTapedPoint(old, slot, taping, stamp))) return taping;
      throw new Cancelled();
    });
    if (!added) return;
    rememberPlaces();
    editor.begin({ ...blankTape(method), wall: task.wall, side: task.side });
  }

  async function measure(subject: Anchor): Promise<void> {
    const put = readingsOf(records, form, subject);
    setTried(put.length === 0);
    if (put.length === 0) return;
    const saved = await editor.record(async () => {
      if (!(await mayBeSaved((old, stamp) => withReadings(old, { put }, stamp))))
        throw new Cancelled();
      return saveReadings(core, records.trench.id, { put });
    });
    if (!saved) return;
    rememberPlaces();
    // What was typed for the other way of measuring is not saved yet, so that form stays.
    const { first, second, wall, along, out } = task;
    const left: TapeTask =
      method === 'wall'
        ? { ...blankTape('distances'), to, first, second }
        : { ...blankTape('wall'), to, wall, along, out };
    if (holdsWork(left)) editor.begin(left);
    else editor.returnTo(anchorId(subject));
  }

  const otherWay = to && wallsOf(records, to).length > 0 && (
    <Button
      kind="quiet"
      layout="stacked"
      icon={method === 'wall' ? Ruler : BrickWall}
      label={method === 'wall' ? t.byDistances : t.byWall}
      onPress={() => set({ method: method === 'wall' ? 'distances' : 'wall' })}
    />
  );
  const main = to
    ? { label: controlTexts[language].save, onPress: () => measure(to) }
    : { label: editorTexts[language].addPoint, onPress: add };
  const Fields = fieldsOf[method];
  return (
    <TaskDock
      title={to ? t.measureTo(anchorName(records, to, language)) : t.method[method]}
      actions={otherWay}
      main={main}
    >
      <Fields form={form} tried={tried} set={set} />
    </TaskDock>
  );
}
