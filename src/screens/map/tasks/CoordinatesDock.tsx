import { useState, type ReactElement } from 'react';
import type { TaskOf } from '@/actions/editorState';
import type { Candidate } from '@/exchange/coordinates/systems';
import { readTyped, type CoordinateFault } from '@/exchange/coordinates/typed';
import { systemName, withCompass } from '@/exchange/coordinates/wording';
import { formatNumber, joined } from '@/i18n/format';
import { coordinateTexts, terms } from '@/i18n/texts';
import { positionsOf } from '@/trench/layout';
import { heightSchema } from '@/trench/schema';
import { Choices } from '@/ui/Choices';
import { Notice } from '@/ui/Notice';
import { TextField } from '@/ui/TextField';
import { useLanguage } from '@/ui/useTexts';
import { describeIssue, typedNumber } from '../../shared/forms/typed';
import { useFix } from '../../shared/gps/useGps';
import { useAddPoint } from '../useAddPoint';
import { useEditor, type TaskProps } from '../useEditor';
import { bringIntoView } from '../view/bringIntoView';
import { TaskDock } from './TaskDock';

type Typed = TaskOf<'coordinates'>;

interface Understood {
  fault?: CoordinateFault;
  read?: Candidate;
  candidates: Candidate[];
  heightM?: number;
}

export function CoordinatesDock({ task }: TaskProps<'coordinates'>): ReactElement {
  const editor = useEditor();
  const language = useLanguage();
  const t = coordinateTexts[language];
  const addPoint = useAddPoint();
  const [tried, setTried] = useState(false);

  const fix = useFix();
  const near = positionsOf(editor.records)[0] ?? fix;

  function understand({ text, zone }: Typed): Understood {
    const typed = readTyped(text, near);
    if (typeof typed === 'string') return { fault: typed, candidates: [] };
    return { ...typed, read: typed.candidates.find(({ system }) => system === zone) ?? typed.read };
  }

  function change(changes: Partial<Typed>): void {
    const position = understand({ ...task, ...changes }).read?.position;
    editor.update({ task: { ...task, ...changes, position } });
    if (position) void bringIntoView(editor.map, position);
  }

  const { fault, read, candidates, heightM } = understand(task);
  const heightText = task.height?.trim() || String(heightM ?? '');
  const height = typedNumber(heightSchema.optional(), 'm').safeParse(heightText);

  async function add(): Promise<void> {
    setTried(true);
    if (!read || !height.success) return;
    const placement = { ...read.position, heightM: height.data, source: 'crosshair' } as const;
    if (await addPoint(() => placement)) editor.begin(undefined);
  }

  const readAs =
    read &&
    joined([
      t.readAs(withCompass(read.position, language)),
      height.data !== undefined && t.height(formatNumber(height.data, language)),
    ]) + (read.system === 'latLon' ? '' : ` (${systemName(read.system, language)})`);
  return (
    <TaskDock
      title={t.title}
      main={{ label: t.addPoint, onPress: add }}
      notice={readAs && <Notice tone="quiet" text={readAs} />}
    >
      <TextField
        autoFocus
        label={t.coordinates}
        keypad="signed"
        value={task.text}
        hint={fault && !tried ? t.hint : undefined}
        error={tried && fault ? t.fault[fault] : undefined}
        onChange={(text) => change({ text })}
        onSubmit={add}
      />
      {candidates.length > 0 && (!read || task.zone !== undefined) && (
        <Choices
          label={t.system}
          choices={candidates.map(({ system }) => ({
            value: Number(system),
            label: systemName(system, language),
          }))}
          value={task.zone}
          error={tried && !read ? t.chooseSystem : undefined}
          onChange={(zone) => change({ zone })}
        />
      )}
      <TextField
        optional
        label={terms[language].field.height}
        unit="m"
        keypad="signed"
        value={task.height ?? ''}
        error={tried && height.error ? describeIssue(height.error.issues[0]!, language) : undefined}
        onChange={(typed) => change({ height: typed })}
        onSubmit={add}
      />
    </TaskDock>
  );
}
