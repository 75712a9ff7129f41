import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { joined } from '@/i18n/format';
import { editorTexts } from '@/i18n/texts/editor';
import { terms } from '@/i18n/texts/terms';
import { layoutOf } from '@/trench/layout';
import { areaName, lineName, pointName } from '@/trench/names';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Row';
import { useLanguage, useTexts } from '@/ui/useTexts';
import { lineOfSlot } from '@/actions/nextPoint';
import { useEditor } from '../useEditor';
import { LineCommands } from './LineCommands';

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
              editor.map?.fit(area.corners);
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
