import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { tapeTexts } from '@/i18n/texts';
import { needsLengths } from '@/trench/lengths';
import { IconButton } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { colour, space } from '@/ui/tokens';
import { Touch } from '@/ui/Touch';
import { useTexts } from '@/ui/useTexts';
import { openPage } from '../../shared/navigation/routes';
import { useEditor } from '../useEditor';
import { lineToMeasure } from './tools';

/** A long line is looked at where it is growing, so that a new point takes no longer. */
const POINTS_LOOKED_AT = 50;

/** Offered during one visit to the map, until it is taken or put away, and never again. */
export function LengthsOffer(): ReactElement | null {
  const editor = useEditor();
  const { records, task, selectedId, entitled } = editor;
  const t = useTexts(tapeTexts);
  const [isOver, setOver] = useState(!!editor.lengthsOffered);
  const laid = isOver || !entitled || task || selectedId ? undefined : lineToMeasure(editor);
  const isShown = !!laid && needsLengths(records, laid.path.slice(-POINTS_LOOKED_AT));
  const noteOffered = useEffectEvent(() => editor.update({ lengthsOffered: true }));
  useEffect(() => void (isShown && noteOffered()), [isShown]);
  if (!isShown) return null;

  function take(): void {
    setOver(true);
    openPage(records.trench.id, 'lengths', { line: laid?.line.id });
  }

  return (
    <View style={styles.offer}>
      <Touch style={styles.words} onPress={take}>
        <Icon glyph={MoveHorizontal} size={20} />
        <Text variant="label" tone="blue" aria-live="polite">
          {t.offerLengths}
        </Text>
      </Touch>
      <IconButton
        kind="quiet"
        icon={X}
        label={t.notNow}
        style={styles.close}
        onPress={() => setOver(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { flexDirection: 'row', backgroundColor: colour.markerWash },
  words: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingLeft: space.s,
  },
  close: { borderWidth: 0, backgroundColor: colour.markerWash },
});
