import House from 'lucide-react-native/icons/house';
import Repeat from 'lucide-react-native/icons/repeat';
import Rows3 from 'lucide-react-native/icons/rows-3';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { addDepths } from '@/actions/contents';
import { editorTexts, formTexts } from '@/i18n/texts';
import { lastDepthAgain } from '@/trench/depths';
import { pointName } from '@/trench/names';
import type { TrenchRecords } from '@/trench/records';
import type { Point } from '@/trench/schema';
import { Button, type ButtonProps } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { box, colour, size, space } from '@/ui/tokens';
import { Touch } from '@/ui/Touch';
import { useLargeText } from '@/ui/useLargeText';
import { useTexts } from '@/ui/useTexts';
import { useRecording } from '../../shared/commands/useRecording';
import { openPage } from '../../shared/navigation/routes';
import { useCore } from '../../shared/state/useCore';
import { blankHouse } from '../tape/readHouse';
import { useEditor } from '../useEditor';
import { Dock } from './Dock';
import { LinesAndAreas } from './LinesAndAreas';
import { AddPointButton, PointTools, StackedButton, Tool, Toolbar, ToolRow } from './tools';

type Chip = Pick<ButtonProps, 'label' | 'spokenLabel' | 'onPress'>;

/** A button that records the last depth at this point too, when there is one to repeat. */
function useDepthAgain(records: TrenchRecords, pointId: string): Chip | undefined {
  const core = useCore();
  const t = useTexts(formTexts);
  const { entitled, record } = useRecording(records);
  const depths = lastDepthAgain(records, pointId);
  if (!entitled || !depths[0]) return undefined;
  const [label, point] = [`${depths[0].depthCm} cm`, pointName(records, pointId)];
  return {
    label,
    spokenLabel: t.depth.again(label, point),
    onPress: () =>
      record(() => addDepths(core, records.trench.id, depths), { saved: t.savedAt(label, point) }),
  };
}

function NewestPoint({ point }: { point: Point }): ReactElement {
  const { records, entitled, select } = useEditor();
  const t = useTexts(editorTexts);
  const depthAgain = useDepthAgain(records, point.id);
  return (
    <ToolRow>
      <Touch aria-label={t.open(point.name)} style={styles.name} onPress={() => select(point.id)}>
        <Text variant="figure">{point.name}</Text>
      </Touch>
      <PointTools pointId={point.id} />
      {depthAgain ? (
        <StackedButton kind="choice" icon={Repeat} {...depthAgain} />
      ) : (
        records.linearInstallations.length === 0 && (
          <Tool
            name="pipes"
            icon={Rows3}
            disabled={!entitled}
            onPress={() => openPage(records.trench.id, 'pipes')}
          />
        )
      )}
    </ToolRow>
  );
}

function NewestOrStart(): ReactElement {
  const { records, entitled, begin } = useEditor();
  const t = useTexts(editorTexts);
  const point = records.points.at(-1);
  if (point) return <NewestPoint point={point} />;
  return (
    <View style={styles.start}>
      <Text variant="small" tone="pencil" style={styles.hint}>
        {t.firstPoint}
      </Text>
      {records.areas.length === 0 && (
        <Button
          layout="stacked"
          icon={House}
          label={t.startFromHouse}
          disabled={!entitled}
          onPress={() => begin(blankHouse)}
        />
      )}
    </View>
  );
}

interface Props {
  /** Lists the lines and areas too. */
  roomy: boolean;
}

/** The controls while nothing is selected or under way. */
export function RecordingDock({ roomy }: Props): ReactElement {
  const t = useTexts(editorTexts);
  // In large text the rows scroll, and Depth and Photo are the ones to keep in sight.
  const largeText = useLargeText();
  const tools = (
    <>
      {!largeText && <Toolbar />}
      <NewestOrStart />
      {largeText && <Toolbar />}
    </>
  );
  return (
    <Dock
      title={roomy ? t.linesAndAreas : undefined}
      footer={
        <>
          {roomy && tools}
          <AddPointButton />
        </>
      }
    >
      {roomy ? <LinesAndAreas /> : tools}
    </Dock>
  );
}

const styles = StyleSheet.create({
  start: {
    minHeight: size.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.s,
  },
  hint: { flexGrow: 1, flexBasis: 120, paddingLeft: space.xs },
  name: {
    ...box,
    borderWidth: size.rule,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    backgroundColor: colour.marker,
  },
});
