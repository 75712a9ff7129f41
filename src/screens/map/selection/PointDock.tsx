import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { controlTexts, readingTexts } from '@/i18n/texts';
import { holdOf } from '@/trench/fit/holds';
import { laidLine, layoutOf } from '@/trench/layout';
import { lineName } from '@/trench/names';
import { sourceText } from '@/trench/planWording';
import { readingsAt } from '@/trench/readings';
import type { Point } from '@/trench/schema';
import { positionText } from '@/trench/wording';
import { IconButton, type ButtonProps } from '@/ui/Button';
import { Across } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { colour, space } from '@/ui/tokens';
import { useLanguage, useTexts } from '@/ui/useTexts';
import { MeasureTool, PointTools, ToolRow } from '../controls/tools';
import { useEditor } from '../useEditor';
import { PointCommands } from './PointCommands';
import { PointRecords } from './PointRecords';
import { FlipButton, Readings } from './Readings';
import { SelectionDock } from './SelectionDock';

/** Where a point is, and how that was found. */
function PointFacts({ point }: { point: Point }): ReactElement {
  const language = useLanguage();
  const hold = holdOf(useEditor().records, { pointId: point.id });
  return (
    <Across style={styles.facts}>
      <Text selectable variant="smallFigure">
        {positionText(point)}
      </Text>
      <Text variant="label">{sourceText(point, language)}</Text>
      {hold !== 'hand' && <Text variant="small">{readingTexts[language].hold[hold]}</Text>}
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
  const anchor = { pointId: point.id };
  const stepTo = (step: number): Omit<ButtonProps, 'label' | 'icon'> => {
    const other = points[points.indexOf(point) + step];
    return { repeats: true, disabled: !other, onPress: () => editor.select(other?.id) };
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
        <MeasureTool to={anchor} />
      </ToolRow>
      <FlipButton anchor={anchor} />
      <PointFacts point={point} />
      <PointRecords records={records} point={point} />
      <Readings anchor={anchor} readings={readingsAt(records, anchor)} />
      <PointCommands point={point} />
    </SelectionDock>
  );
}

const styles = StyleSheet.create({
  facts: {
    justifyContent: 'space-between',
    rowGap: 0,
    padding: space.s,
    backgroundColor: colour.wash,
  },
});
