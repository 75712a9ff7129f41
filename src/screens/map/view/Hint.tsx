import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { editorTexts } from '@/i18n/texts/editor';
import { tapeTexts } from '@/i18n/texts/tape';
import { CREDIT_BOTTOM_DP } from '@/map/credit';
import { Text } from '@/ui/Text';
import { box, colour, size, space } from '@/ui/tokens';
import { useLanguage } from '@/ui/useTexts';
import { usesGps } from '../aim';
import { needsCrosshair } from '../state/tasks';
import { useEditor } from '../useEditor';

/** One line on the map about what to do next. Taps go through it. */
export function Hint({ aimingFarOut }: { aimingFarOut: boolean }): ReactElement | null {
  const editor = useEditor();
  const { task, gps } = editor;
  const language = useLanguage();
  const t = editorTexts[language];
  const waiting = usesGps(editor) && gps.status.kind === 'searching';
  const hint =
    (aimingFarOut && t.zoomHint) ||
    (task?.kind === 'area' && task.corners.length === 0 && t.areaHint) ||
    (task?.kind === 'house' && !task.depth && tapeTexts[language].houseHint) ||
    (waiting && editor.entitled && !editor.selectedId && t.waiting);
  if (!hint) return null;
  return (
    <View role="status" style={[styles.hint, needsCrosshair(task) ? styles.top : styles.bottom]}>
      <Text variant="small" maxFontSizeMultiplier={1.4}>
        {hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    ...box,
    position: 'absolute',
    left: space.s,
    right: space.s,
    padding: space.s,
    borderWidth: size.rule,
    backgroundColor: colour.markerWash,
    pointerEvents: 'none',
  },
  // Those tasks have no chips there, and on a low map the crosshair is where the hint would be.
  top: { top: space.s },
  bottom: { bottom: CREDIT_BOTTOM_DP + size.touch + space.xl + space.s },
});
