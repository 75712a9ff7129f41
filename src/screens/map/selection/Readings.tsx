import FlipHorizontal2 from 'lucide-react-native/icons/flip-horizontal-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { flip } from '@/actions/readings';
import { readingTexts, tapeTexts } from '@/i18n/texts';
import { canFlip } from '@/trench/fit/holds';
import { anchorId } from '@/trench/layout';
import { readingWords } from '@/trench/planWording';
import type { Anchor, Reading } from '@/trench/schema';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Row';
import { useLanguage, useTexts } from '@/ui/useTexts';
import { AwaitsFitNotice } from '../../lengths/AwaitsFitNotice';
import { useCore } from '../../shared/state/useCore';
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
  const { records, begin } = useEditor();
  const language = useLanguage();
  const t = readingTexts[language];
  if (readings.length === 0) return null;
  return (
    <>
      <AwaitsFitNotice records={records} />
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
