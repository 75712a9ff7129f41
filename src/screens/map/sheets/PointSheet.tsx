import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import GitBranch from 'lucide-react-native/icons/git-branch';
import type { ReactElement } from 'react';
import { controlTexts } from '@/i18n/texts/controls';
import { laidLine, layoutOf } from '@/trench/layout';
import { lineName } from '@/trench/names';
import type { Point } from '@/trench/schema';
import { IconButton } from '@/ui/Button';
import { useLanguage, useTexts } from '@/ui/useTexts';
import { Tool, ToolRow } from '../controls/Tool';
import { PointTools } from '../controls/PointTools';
import { useEditor } from '../useEditor';
import { PointCommands } from './PointCommands';
import { PointFacts } from './PointFacts';
import { PointRecords } from './PointRecords';
import { SheetDock } from './SheetDock';

interface Props {
  point: Point;
  roomy: boolean;
}

export function PointSheet({ point, roomy }: Props): ReactElement {
  const editor = useEditor();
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
    </SheetDock>
  );
}
