import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import GitBranch from 'lucide-react-native/icons/git-branch';
import type { ReactElement } from 'react';
import { formatFixed, formatNumber } from '@/i18n/format';
import { controlTexts } from '@/i18n/texts/controls';
import { editorTexts } from '@/i18n/texts/editor';
import { terms } from '@/i18n/texts/terms';
import { laidLine, layoutOf } from '@/trench/layout';
import { lineName } from '@/trench/names';
import type { Point } from '@/trench/schema';
import { IconButton } from '@/ui/Button';
import { TitleBlock } from '@/ui/TitleBlock';
import { useLanguage, useTexts } from '@/ui/useTexts';
import { Tool, ToolRow } from '../controls/Tool';
import { PointTools } from '../controls/PointTools';
import type { Editor } from '../useEditor';
import { PointCommands } from './PointCommands';
import { PointRecords } from './PointRecords';
import { SheetDock } from './SheetDock';

interface Props {
  editor: Editor;
  point: Point;
  roomy: boolean;
}

function PointFacts({ point }: { point: Point }): ReactElement {
  const language = useLanguage();
  const { field, source } = useTexts(terms);
  const unknown = point.source === 'gps' ? editorTexts[language].unknown : undefined;
  const accuracy = point.accuracyM ? `±${formatNumber(point.accuracyM, language, 1)} m` : unknown;
  return (
    <TitleBlock
      facts={[
        { label: field.latitude, value: formatFixed(point.lat, language, 7), figure: true },
        { label: field.longitude, value: formatFixed(point.lon, language, 7), figure: true },
        { label: field.source, value: source[point.source] },
        { label: field.accuracy, value: accuracy, figure: true },
      ]}
    />
  );
}

export function PointSheet({ editor, point, roomy }: Props): ReactElement {
  const { records } = editor;
  const language = useLanguage();
  const t = useTexts(controlTexts);
  const { points } = layoutOf(records);
  const stepTo = (step: number): { disabled: boolean; onPress(): void } => {
    const other = points[points.indexOf(point) + step];
    return {
      disabled: !other,
      onPress() {
        editor.select(other!.id);
        editor.map?.reveal(other!);
      },
    };
  };
  return (
    <SheetDock
      editor={editor}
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
        <PointTools editor={editor} pointId={point.id} />
        <Tool
          name="branch"
          icon={GitBranch}
          disabled={!editor.entitled}
          onPress={() => editor.continueAt({ at: 'branch', pointId: point.id })}
        />
      </ToolRow>
      <PointFacts point={point} />
      <PointRecords records={records} point={point} />
      <PointCommands editor={editor} point={point} />
    </SheetDock>
  );
}
