import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Route from 'lucide-react-native/icons/route';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { lineOfSlot } from '@/actions/nextPoint';
import type { Language } from '@/i18n/language';
import { controlTexts, editorTexts, terms } from '@/i18n/texts';
import { mainLineEnd } from '@/trench/edits/points';
import { cornerLetter, lineName, pointName } from '@/trench/names';
import { Button } from '@/ui/Button';
import { Icon, type Glyph } from '@/ui/Icon';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { colour, size, space } from '@/ui/tokens';
import { Touch } from '@/ui/Touch';
import { useLanguage } from '@/ui/useTexts';
import { useEditor, type Editor } from '../useEditor';
import { LinesAndAreas } from './LinesAndAreas';

interface CellProps {
  /** Left out where the strip is crowded. */
  icon?: Glyph;
  label: string;
  /** What the label applies to just now. Without it the cell is disabled. */
  value: string | undefined;
  marked?: boolean;
  onPress(): void;
}

/** A button that also says how things stand. */
function Cell(props: CellProps): ReactElement {
  const { icon, label, value } = props;
  const oneLine = { numberOfLines: 1, maxFontSizeMultiplier: 1.4 };
  return (
    <Touch
      aria-label={value ? `${label}: ${value}` : label}
      disabled={!value}
      onPress={() => props.onPress()}
      style={[styles.cell, props.marked && styles.marked]}
    >
      {icon && <Icon glyph={icon} size={20} tone={value ? 'blue' : 'pencil'} />}
      <View style={styles.words}>
        <Text variant="small" tone="pencil" {...oneLine}>
          {label}
        </Text>
        {!!value && (
          <Text variant="label" {...oneLine} numberOfLines={2} style={styles.value}>
            {value}
          </Text>
        )}
      </View>
    </Touch>
  );
}

function slotName({ records, slot }: Editor, language: Language): string {
  const t = editorTexts[language];
  if ('pointId' in slot) {
    return (slot.at === 'branch' ? t.newBranch : t.after)(pointName(records, slot.pointId));
  }
  const name = lineName(lineOfSlot(records, slot)!.line, language);
  return slot.at === 'start' ? t.atStart(name) : name;
}

/** Where the next point goes, the way back to the main line, and Undo. It covers none of the map. */
export function StatusStrip(): ReactElement | null {
  const editor = useEditor();
  const { records, slot, task, undo } = editor;
  const language = useLanguage();
  const t = editorTexts[language];
  const [listing, setListing] = useState(false);
  const close = (): void => setListing(false);

  // While an area is being drawn, Undo takes back corners and nothing that is saved.
  if (task?.kind === 'area') {
    const { corners } = task;
    return (
      <View style={styles.strip}>
        <Cell
          icon={Undo2}
          label={t.undo}
          value={corners.length ? t.undoCorner(cornerLetter(corners.length - 1)) : undefined}
          onPress={() => editor.update({ task: { ...task, corners: corners.slice(0, -1) } })}
        />
      </View>
    );
  }
  const addsPoints = !task || task.kind === 'coordinates' || (task.kind === 'tape' && !task.to);
  if (!addsPoints) return null;

  const elsewhere = slot.at !== 'end' || lineOfSlot(records, slot)?.line.kind !== 'main';
  return (
    <View style={styles.strip}>
      <Cell
        icon={elsewhere ? undefined : Route}
        label={t.nextPoint}
        value={slotName(editor, language)}
        marked={elsewhere}
        onPress={() => setListing(true)}
      />
      {elsewhere && (
        <Button
          kind="quiet"
          layout={undo.redoStep ? 'icon' : 'stacked'}
          icon={CornerUpLeft}
          label={terms[language].lineKind.main}
          spokenLabel={t.toMain}
          style={styles.button}
          onPress={() => editor.continueAt(mainLineEnd(records), task)}
        />
      )}
      <Cell
        icon={elsewhere ? undefined : Undo2}
        label={t.undo}
        value={undo.step}
        onPress={undo.undo}
      />
      {!!undo.redoStep && (
        <Button
          kind="quiet"
          layout="icon"
          icon={Redo2}
          label={`${controlTexts[language].redo}: ${undo.redoStep}`}
          style={styles.button}
          onPress={undo.redo}
        />
      )}
      {listing && (
        <Sheet title={t.linesAndAreas} onClose={close}>
          <LinesAndAreas onDone={close} />
        </Sheet>
      )}
    </View>
  );
}

const divided = { borderRightWidth: size.rule, borderRightColor: colour.rule } as const;

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    marginRight: -size.rule,
    borderBottomWidth: size.rule,
    borderColor: colour.rule,
  },
  cell: {
    ...divided,
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.s,
  },
  marked: { backgroundColor: colour.marker },
  words: { flex: 1 },
  value: { marginTop: -size.rule },
  button: { ...divided, borderRadius: 0, paddingVertical: 0 },
});
