import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { saveReadings } from '@/actions/readings';
import { controlTexts, tapeTexts } from '@/i18n/texts';
import { withReadings } from '@/trench/edits/readings';
import { previewOf } from '@/trench/edits/settled';
import { anchorId } from '@/trench/layout';
import { anchorName } from '@/trench/names';
import { readingText, readingWords } from '@/trench/planWording';
import { Cancelled } from '@/trench/Progress';
import { isSame } from '@/trench/readings';
import type { Reading } from '@/trench/schema';
import { IconButton } from '@/ui/Button';
import { Choices, choicesOf } from '@/ui/Choices';
import { Across } from '@/ui/Stack';
import { useLanguage } from '@/ui/useTexts';
import { useReadingQuestions } from '../../lengths/useReadingQuestions';
import { useRemoval } from '../../shared/commands/useDeletion';
import { useCore } from '../../shared/state/useCore';
import { TaskDock } from '../tasks/TaskDock';
import { useEditor, type TaskProps } from '../useEditor';
import {
  asTyped,
  corrected,
  fieldKey,
  readingsCorrected,
  typedNow,
  type TypedReading,
} from './correction';
import { AngleField, Half, LengthField } from './fields';
import { markOf } from './places';

interface FieldsProps extends TaskProps<'correct'> {
  reading: Reading;
  tried: boolean;
}

function ReadingFields({ task, reading, tried }: FieldsProps): ReactElement {
  const editor = useEditor();
  const { records } = editor;
  const core = useCore();
  const language = useLanguage();
  const t = tapeTexts[language];
  const removal = useRemoval(records);
  const typed = typedNow(reading, task, language);
  const { what } = readingWords(records, reading, language);

  function field<Name extends keyof TypedReading>(
    name: Name,
  ): { value: TypedReading[Name]; onChange(text: string): void } {
    const key = fieldKey(reading, name);
    function onChange(text: string): void {
      const isAsBefore = text === asTyped(reading, language)[name];
      const changes = isAsBefore ? omit(task.typed, [key]) : { ...task.typed, [key]: text };
      editor.update({ task: { ...task, typed: changes } });
    }
    return { value: typed[name], onChange };
  }

  async function remove(): Promise<void> {
    const changes = { remove: [reading.id] };
    const removed = await removal(
      t.theReading(readingText(records, reading, language)),
      () => previewOf(records, (old, stamp) => withReadings(old, changes, stamp)),
      () => saveReadings(core, records.trench.id, changes),
    );
    if (removed && readingsCorrected(records, task).length === 1)
      editor.returnTo(anchorId(task.anchor));
  }

  const { from, to } = reading;
  const other = isSame(to, task.anchor) ? from : isSame(from, task.anchor) ? to : undefined;
  const distanceLabel =
    other && 'pointId' in task.anchor ? t.distanceFrom(markOf(records, other, language)) : what;
  const isAngled = typed.turn === 'left' || typed.turn === 'right';
  const trash = (
    <IconButton
      kind="quiet"
      icon={Trash}
      label={t.deleteReading(what)}
      style={styles.trash}
      onPress={remove}
    />
  );
  if (reading.kind === 'turn') {
    const label = reading.toward ? what : t.turnAt(markOf(records, reading.at, language));
    return (
      <>
        <Choices label={label} choices={choicesOf(t.turn)} {...field('turn')} />
        <Across style={styles.row}>
          <Half>
            {isAngled && <AngleField label={t.angle} tried={tried} {...field('angle')} />}
          </Half>
          {trash}
        </Across>
      </>
    );
  }
  return (
    <Across style={styles.row}>
      {reading.kind === 'distance' ? (
        <Half>
          <LengthField label={distanceLabel} tried={tried} {...field('length')} />
        </Half>
      ) : (
        <>
          <Half>
            <LengthField
              mayBeZero
              label={t.alongFrom(markOf(records, from, language))}
              tried={tried}
              {...field('along')}
            />
          </Half>
          <Half>
            <LengthField mayBeBlank mayBeZero label={t.squareOff} tried={tried} {...field('out')} />
          </Half>
        </>
      )}
      {trash}
    </Across>
  );
}

/** Corrects or deletes readings. Deleting needs no subscription. */
export function CorrectDock({ task }: TaskProps<'correct'>): ReactElement {
  const editor = useEditor();
  const { records } = editor;
  const core = useCore();
  const language = useLanguage();
  const t = tapeTexts[language];
  const mayBeSaved = useReadingQuestions(records);
  const [tried, setTried] = useState(false);
  const readings = readingsCorrected(records, task);

  async function save(): Promise<void> {
    setTried(true);
    const changed = readings
      .filter((each) => !isEqual(typedNow(each, task, language), asTyped(each, language)))
      .map((each) => corrected(records, each, typedNow(each, task, language)));
    const put = changed.filter((each) => !!each);
    if (put.length < changed.length) return;
    async function write(): Promise<unknown> {
      if (!(await mayBeSaved((old, stamp) => withReadings(old, { put }, stamp))))
        throw new Cancelled();
      return saveReadings(core, records.trench.id, { put });
    }
    if (put.length === 0 || (await editor.record(write))) editor.returnTo(anchorId(task.anchor));
  }

  return (
    <TaskDock
      title={
        task.readingId ? t.correctReading : t.correct(anchorName(records, task.anchor, language))
      }
      main={{ label: controlTexts[language].save, onPress: save }}
    >
      {readings.map((reading) => (
        <ReadingFields key={reading.id} task={task} reading={reading} tried={tried} />
      ))}
    </TaskDock>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'nowrap' },
  trash: { alignSelf: 'flex-end' },
});
