import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import GitBranch from 'lucide-react-native/icons/git-branch';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { controlTexts } from '@/i18n/texts/controls';
import { terms } from '@/i18n/texts/terms';
import { laidLine, layoutOf } from '@/trench/layout';
import { lineName } from '@/trench/names';
import type { Point } from '@/trench/schema';
import { accuracyText, positionText } from '@/trench/wording';
import { IconButton, type ButtonProps } from '@/ui/Button';
import { Across } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { colour, space } from '@/ui/tokens';
import { useLanguage, useTexts } from '@/ui/useTexts';
import { PointTools, Tool, ToolRow } from '../controls/tools';
import { useEditor } from '../useEditor';
import { PointCommands } from './PointCommands';
import { PointRecords } from './PointRecords';
import { SelectionDock } from './SelectionDock';

/** Where a point is, and how that was found. */
function PointFacts({ point }: { point: Point }): ReactElement {
  const language = useLanguage();
  const accuracy = accuracyText(point, language);
  return (
    <Across style={styles.facts}>
      <Text selectable variant="smallFigure">
        {positionText(point)}
      </Text>
      <Across>
        <Text variant="label">{terms[language].source[point.source]}</Text>
        {!!accuracy && <Text variant="smallFigure">{accuracy}</Text>}
      </Across>
    </Across>
  );
}

interface Props {
  point: Point;
  roomy: boolean;
}

export function PointDock({ point, roomy }: Props): ReactElement {
  const editor = useEditor();
  const { records } = editor;
  const language = useLanguage();
  const t = useTexts(controlTexts);
  const { points } = layoutOf(records);
  const stepTo = (step: number): Omit<ButtonProps, 'label' | 'icon'> => {
    const other = points[points.indexOf(point) + step];
    return { repeats: true, disabled: !other, onPress: () => editor.select(other!.id) };
  };
  return (
    <SelectionDock
      roomy={roomy}
      title={`${point.name} · ${lineName(laidLine(records, point.lineId)!.line, language)}`}
      actions={
        <>
          <IconButton kind="quiet" icon={ChevronLeft} label={t.previousPoint} {...stepTo(-1)} />
          <IconButton kind="quiet" icon={ChevronRight} label={t.nextPoint} {...stepTo(1)} />
        </>
      }
    >
      <ToolRow>
        <PointTools pointId={point.id} />
        <Tool
          name="branch"
          icon={GitBranch}
          disabled={!editor.entitled}
          onPress={() => editor.continueAt({ at: 'branch', pointId: point.id })}
        />
      </ToolRow>
      <PointFacts point={point} />
      <PointRecords records={records} point={point} />
      <PointCommands point={point} />
    </SelectionDock>
  );
}

const styles = StyleSheet.create({
  facts: { justifyContent: 'space-between', padding: space.s, backgroundColor: colour.wash },
});
