import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { editorTexts } from '@/i18n/texts/editor';
import { Text } from '@/ui/Text';
import { box, colour, size, space } from '@/ui/tokens';
import { Touch } from '@/ui/Touch';
import { useLargeText } from '@/ui/useLargeText';
import { useTexts } from '@/ui/useTexts';
import { LinesAndAreas } from '../sheets/LinesAndAreas';
import { useEditor } from '../useEditor';
import { AddPointButton } from './AddPointButton';
import { Dock } from './Dock';
import { PointTools } from './PointTools';
import { ToolRow } from './Tool';
import { Toolbar } from './Toolbar';

function LatestPoint(): ReactElement {
  const editor = useEditor();
  const t = useTexts(editorTexts);
  const point = editor.records.points.at(-1);
  if (!point) {
    return (
      <View style={styles.hint}>
        <Text tone="pencil">{t.firstPoint}</Text>
      </View>
    );
  }
  return (
    <ToolRow>
      <Touch
        aria-label={t.open(point.name)}
        style={styles.name}
        onPress={() => editor.select(point.id)}
      >
        <Text variant="figure">{point.name}</Text>
      </Touch>
      <PointTools pointId={point.id} />
    </ToolRow>
  );
}

interface Props {
  /** Lists the lines and areas too. */
  roomy: boolean;
}

/** The controls while nothing is selected or under way. */
export const RecordingDock = memo(function RecordingDock({ roomy }: Props): ReactElement {
  const t = useTexts(editorTexts);
  // In large text the rows scroll, and Depth and Photo are the ones to keep in sight.
  const largeText = useLargeText();
  const tools = (
    <>
      {!largeText && <Toolbar />}
      <LatestPoint />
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
});

const styles = StyleSheet.create({
  hint: { minHeight: size.touch, justifyContent: 'center', paddingHorizontal: space.xs },
  name: {
    ...box,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    backgroundColor: colour.marker,
  },
});
