import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { lineOfSlot } from '@/actions/nextPoint';
import { setRing } from '@/actions/points';
import { joined } from '@/i18n/format';
import { editorTexts, terms } from '@/i18n/texts';
import { layoutOf, type LaidLine } from '@/trench/layout';
import { areaName, lineName, pointName } from '@/trench/names';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Row';
import { useLanguage, useTexts } from '@/ui/useTexts';
import { useDeletion } from '../../shared/commands/useDeletion';
import { useCore } from '../../shared/state/useCore';
import { useEditor } from '../useEditor';

interface LineProps {
  laid: LaidLine;
  /** Makes a command close the list that it is in. */
  leaving(command: () => unknown): () => void;
}

function LineCommands({ laid, leaving }: LineProps): ReactElement {
  const editor = useEditor();
  const { line, points, path } = laid;
  const core = useCore();
  const t = useTexts(editorTexts);
  const name = lineName(line, useLanguage());
  const remove = useDeletion(editor.records);
  const disabled = !editor.entitled;

  async function deleteBranch(): Promise<void> {
    if (await remove('lines', line.id, name)) editor.update({ slots: [] });
  }

  return (
    <>
      <Button
        icon={ArrowLeftToLine}
        label={t.prepend}
        disabled={disabled || points.length === 0}
        onPress={leaving(() => editor.continueAt({ at: 'start', lineId: line.id }))}
      />
      <Button
        icon={RefreshCw}
        label={line.ring ? t.openRing : t.closeRing}
        disabled={disabled || path.length < 3}
        onPress={leaving(() =>
          editor.record(() => setRing(core, line.trenchId, line.id, !line.ring)),
        )}
      />
      {line.kind === 'branch' && (
        <>
          <Button
            icon={Pencil}
            label={t.rename}
            disabled={disabled}
            onPress={leaving(() => editor.begin({ kind: 'rename', lineId: line.id }))}
          />
          <Button kind="danger" icon={Trash} label={t.deleteBranch} onPress={deleteBranch} />
        </>
      )}
    </>
  );
}

interface Props {
  /** Called when the user has chosen something to do on the map. */
  onDone?(): void;
}

/** Chooses the line that gets the next point, and reaches every area without aiming at it. */
export function LinesAndAreas({ onDone }: Props): ReactElement {
  const editor = useEditor();
  const { records, slot } = editor;
  const language = useLanguage();
  const t = useTexts(editorTexts);
  const { count } = useTexts(terms);
  const active = slot.at === 'branch' ? undefined : lineOfSlot(records, slot);
  const leaving = (command: () => unknown) => (): void => {
    onDone?.();
    command();
  };
  return (
    <>
      <View>
        {layoutOf(records).lines.map(({ line, points }) => (
          <Row
            key={line.id}
            inset
            title={lineName(line, language)}
            details={[
              joined(
                [
                  count.points(points.length),
                  line.parentPointId && t.from(pointName(records, line.parentPointId)),
                ],
                ' ',
              ),
            ]}
            selected={line === active?.line}
            onPress={leaving(() => editor.continueAt({ at: 'end', lineId: line.id }))}
          />
        ))}
        {records.areas.map((area) => (
          <Row
            key={area.id}
            inset
            title={areaName(area, language)}
            details={[t.corners(area.corners.length)]}
            onPress={leaving(() => {
              editor.select(area.id);
              editor.map.fit(area.corners);
            })}
          />
        ))}
      </View>
      {active && <LineCommands laid={active} leaving={leaving} />}
      <Button
        icon={Keyboard}
        label={t.typeCoordinates}
        disabled={!editor.entitled}
        onPress={leaving(() => editor.begin({ kind: 'coordinates', text: '' }))}
      />
    </>
  );
}
