import FlipHorizontal2 from 'lucide-react-native/icons/flip-horizontal-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { agreeToFit, flip } from '@/actions/readings';
import { readingTexts } from '@/i18n/texts/readings';
import { tapeTexts } from '@/i18n/texts/tape';
import { movedBetween } from '@/trench/edits/moves';
import { withFitAgreed } from '@/trench/edits/readings';
import { previewOf } from '@/trench/edits/settled';
import { awaitsFit, figureOf } from '@/trench/fit/figures';
import { canFlip } from '@/trench/fit/holds';
import { anchorId } from '@/trench/layout';
import { movedText, readingWords } from '@/trench/planWording';
import type { Anchor, Reading } from '@/trench/schema';
import { Button } from '@/ui/Button';
import { confirm } from '@/ui/messages';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { useLanguage, useTexts } from '@/ui/useTexts';
import { useCore } from '../../shared/useCore';
import { useEditor } from '../useEditor';

/** Shown only where another place fits the readings as well. */
export function FlipButton({ anchor }: { anchor: Anchor }): ReactElement | null {
  const { records, entitled, record, returnTo } = useEditor();
  const core = useCore();
  const label = useTexts(tapeTexts).flip;
  if (!canFlip(records, anchor)) return null;

  async function onPress(): Promise<void> {
    if (await record(() => flip(core, records.trench.id, anchor))) returnTo(anchorId(anchor));
  }

  return <Button icon={FlipHorizontal2} label={label} disabled={!entitled} onPress={onPress} />;
}

interface Props {
  /** The point, or any corner of the area, whose readings these are. */
  anchor: Anchor;
  readings: readonly Reading[];
}

/** Each row opens its reading, to be corrected or deleted. */
export function Readings({ anchor, readings }: Props): ReactElement | null {
  const { records, entitled, record, begin } = useEditor();
  const core = useCore();
  const language = useLanguage();
  const t = readingTexts[language];
  const id = anchorId(anchor);
  const figure = figureOf(records, id);
  if (!figure) return null;

  async function fit(): Promise<void> {
    const after = previewOf(records, (old) => withFitAgreed(old, [id]));
    const moved = movedText(movedBetween(records, after), language);
    const question = { title: t.fitTitle, text: t.fitText(moved), confirmLabel: t.fit };
    if (!moved || (await confirm(question)))
      await record(() => agreeToFit(core, records.trench.id, [id]));
  }

  return (
    <>
      {awaitsFit(figure) && (
        <Notice text={t.awaitsFit} action={{ label: t.fit, disabled: !entitled, onPress: fit }} />
      )}
      <View>
        {readings.map((reading) => {
          const { what, value, onPlan } = readingWords(records, reading, language);
          return (
            <Row
              key={reading.id}
              title={value}
              details={[what, onPlan && t.onPlan(onPlan)]}
              onPress={() => begin({ kind: 'correct', anchor, readingId: reading.id, typed: {} })}
            />
          );
        })}
      </View>
    </>
  );
}
