import Check from 'lucide-react-native/icons/check';
import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import Spline from 'lucide-react-native/icons/spline';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { saveArea } from '@/actions/areas';
import type { Core } from '@/actions/Core';
import type { TaskOf } from '@/actions/editorState';
import { buzz } from '@/device/haptics';
import type { Language } from '@/i18n/language';
import { controlTexts, editorTexts, terms } from '@/i18n/texts';
import { distanceM } from '@/trench/geometry';
import { areaSchema, fewestCorners, type Corner } from '@/trench/schema';
import { Button } from '@/ui/Button';
import { toast } from '@/ui/messages';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { useLanguage } from '@/ui/useTexts';
import { askIfFar } from '../../placing/askIfFar';
import { useAttempt } from '../../shared/commands/useAction';
import { describeIssue, typedText } from '../../shared/forms/typed';
import { useCore } from '../../shared/state/useCore';
import { aim, useCanAim } from '../aim';
import { CrosshairTool, ToolRow } from '../controls/tools';
import { useEditor, type Editor, type TaskProps } from '../useEditor';
import { bringIntoView } from '../view/bringIntoView';
import { TaskDock } from './TaskDock';

const SAME_SPOT_M = 0.01;
const typedLabel = typedText(areaSchema.shape.label.default(''));

/** Adds a corner to what is being drawn, if anything still is. */
export function addCorner(editor: Editor, corner: Corner, language: Language): void {
  const { task } = editor.read();
  if (task?.kind !== 'area' || !editor.entitled) return;
  if (task.corners.some((other) => distanceM(other, corner) < SAME_SPOT_M)) {
    return toast(editorTexts[language].cornerThere);
  }
  editor.update({ task: { ...task, corners: [...task.corners, corner] } });
  buzz('saved');
}

export async function finishDrawing(core: Core, editor: Editor, language: Language): Promise<void> {
  const { records } = editor;
  const { task } = editor.read();
  if (task?.kind !== 'area') return;
  const { areaKind: kind, corners, label = '' } = task;
  const saved = await editor.record(async () => {
    await askIfFar(records, corners[0]!, language);
    return saveArea(core, records.trench.id, { kind, corners, label });
  });
  if (saved) editor.begin(undefined);
}

function NameSheet(props: { onName(label: string): void; onClose(): void }): ReactElement {
  const language = useLanguage();
  const t = editorTexts[language];
  const [text, setText] = useState('');
  const { data: label, error } = typedLabel.safeParse(text);
  const done = (): void => void (label !== undefined && props.onName(label));
  return (
    <Sheet
      title={t.existingQuestion}
      onClose={props.onClose}
      footer={<Button kind="main" label={controlTexts[language].done} onPress={done} />}
    >
      <View>
        {t.existingNames.map((name) => (
          <Row key={name} title={name} onPress={() => props.onName(name)} />
        ))}
      </View>
      <TextField
        label={t.otherName}
        value={text}
        error={error && describeIssue(error.issues[0]!, language)}
        onChange={setText}
        onSubmit={done}
      />
    </Sheet>
  );
}

/** Draws an area, or an open line for what was there already, corner by corner. */
export function DrawDock({ task }: TaskProps<'area'>): ReactElement {
  const editor = useEditor();
  const { areaKind: kind, corners } = task;
  const core = useCore();
  const attempt = useAttempt();
  const language = useLanguage();
  const t = editorTexts[language];
  const { areaKind } = terms[language];
  const canAim = useCanAim(editor);
  const [naming, setNaming] = useState(false);

  function drawAs(next: TaskOf<'area'>['areaKind'], label?: string): void {
    setNaming(false);
    editor.update({ task: { ...task, areaKind: next, label } });
  }

  async function addAimed(): Promise<void> {
    const { lat, lon, source, accuracyM } = await aim(editor);
    const found = source === 'gps' && { source, accuracyM: accuracyM || undefined };
    addCorner(editor, { lat, lon, ...found }, language);
    if (found) await bringIntoView(editor.map, { lat, lon });
  }

  const main = {
    icon: Plus,
    label: editor.byCrosshair ? t.cornerAtCrosshair : t.cornerHere,
    disabled: !canAim,
    onPress: () => attempt(addAimed),
  };
  const choice = { grow: true, kind: 'choice', layout: 'stacked' } as const;
  const closes = corners.length > 2 && kind !== 'existing';
  return (
    <TaskDock title={`${task.label || areaKind[kind]} · ${t.corners(corners.length)}`} main={main}>
      <ToolRow>
        <CrosshairTool kind="choice" />
        <Button
          {...choice}
          icon={House}
          label={areaKind.outline}
          selected={kind === 'outline'}
          onPress={() => drawAs(kind === 'outline' ? 'dug_out' : 'outline')}
        />
        <Button
          {...choice}
          icon={Spline}
          label={areaKind.existing}
          selected={kind === 'existing'}
          onPress={() => (kind === 'existing' ? drawAs('dug_out') : setNaming(true))}
        />
        <Button
          grow
          layout="stacked"
          icon={Check}
          label={t.finish}
          disabled={!editor.entitled || corners.length < fewestCorners({ kind })}
          onPress={() => finishDrawing(core, editor, language)}
        />
      </ToolRow>
      {/* Always one line, so that the map holds still between two taps. */}
      <Text variant="small" tone="pencil" numberOfLines={1}>
        {closes ? t.closeHint : t.areaHint}
      </Text>
      {naming && (
        <NameSheet onName={(label) => drawAs('existing', label)} onClose={() => setNaming(false)} />
      )}
    </TaskDock>
  );
}
