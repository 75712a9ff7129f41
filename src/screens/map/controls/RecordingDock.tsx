import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { editorTexts } from '@/i18n/texts/editor';
import { Text } from '@/ui/Text';
import { box, colour, size, space } from '@/ui/tokens';
import { Touch } from '@/ui/Touch';
import { useLargeText } from '@/ui/useLargeText';
import { useTexts } from '@/ui/useTexts';
import { LinesAndAreas } from '../sheets/LinesAndAreas';
import type { Editor } from '../useEditor';
import { AddPointButton } from './AddPointButton';
import { Dock } from './Dock';
import { PointTools } from './PointTools';
import { ToolRow } from './Tool';
import { Toolbar } from './Toolbar';

function LatestPoint({ editor }: { editor: Editor }): ReactElement {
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
      <PointTools editor={editor} pointId={point.id} />
    </ToolRow>
  );
}

/** The controls while nothing is selected or under way. `roomy` also lists the lines and areas. */
export function RecordingDock({ editor, roomy }: { editor: Editor; roomy: boolean }): ReactElement {
  const t = useTexts(editorTexts);
  // In large text the rows scroll, and Depth and Photo are the ones to keep in sight.
  const largeText = useLargeText();
  const tools = (
    <>
      {!largeText && <Toolbar editor={editor} />}
      <LatestPoint editor={editor} />
      {largeText && <Toolbar editor={editor} />}
    </>
  );
  return (
    <Dock
      title={roomy ? t.linesAndAreas : undefined}
      footer={
        <>
          {roomy && tools}
          <AddPointButton editor={editor} />
        </>
      }
    >
      {roomy ? <LinesAndAreas editor={editor} /> : tools}
    </Dock>
  );
}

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
