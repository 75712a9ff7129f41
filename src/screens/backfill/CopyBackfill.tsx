import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactElement } from 'react';
import { copyBackfill } from '@/actions/contents';
import { controlTexts, formTexts, terms } from '@/i18n/texts';
import { stretchesOf, stretchName, type Stretch } from '@/trench/backfill';
import type { TrenchRecords } from '@/trench/records';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useLanguage } from '@/ui/useTexts';
import { OtherTrenches } from '../installations/OtherTrenches';
import { useRecording } from '../shared/commands/useRecording';
import { useCore } from '../shared/state/useCore';

/** What the sheet asks. A question with only one answer is passed over. */
type Step =
  | { asks: 'trench' }
  | { asks: 'stretch'; from: TrenchRecords }
  | { asks: 'addOrReplace'; from: TrenchRecords; source: Stretch };

const filledStretches = (records: TrenchRecords): Stretch[] =>
  stretchesOf(records).filter(({ layers }) => layers.length > 0);

/** Buttons that copy layers into `stretch`, from this trench's other stretches or another trench. */
export function CopyBackfill(props: { records: TrenchRecords; stretch: Stretch }): ReactElement {
  const { records, stretch } = props;
  const core = useCore();
  const language = useLanguage();
  const { layer: t, copy: fromAnother } = formTexts[language];
  const { entitled, record } = useRecording(records);
  const [step, setStep] = useState<Step>();
  const close = (): void => setStep(undefined);

  async function copy(from: TrenchRecords, source: Stretch, replace?: boolean): Promise<void> {
    if (replace === undefined && stretch.layers.length > 0) {
      return setStep({ asks: 'addOrReplace', from, source });
    }
    const places = { fromStretchId: source.named?.id, stretchId: stretch.named?.id, replace };
    if (await record(() => copyBackfill(core, records.trench.id, from.trench.id, places))) close();
  }

  function chooseTrench(from: TrenchRecords): void {
    const [only, second] = filledStretches(from);
    if (only && !second) void copy(from, only);
    else setStep({ asks: 'stretch', from });
  }

  const titleOf = (asked: Step): string => {
    if (asked.asks === 'trench') return fromAnother;
    const isOwn = asked.asks === 'addOrReplace' && asked.from.trench.id === records.trench.id;
    return t.copyFrom(
      isOwn ? stretchName(records, asked.source, language) : asked.from.trench.name,
    );
  };

  return (
    <>
      {filledStretches(records)
        .filter(({ named }) => named !== stretch.named)
        .map((source) => (
          <Button
            key={source.named?.id ?? ''}
            icon={Copy}
            label={t.copyFrom(stretchName(records, source, language))}
            disabled={!entitled}
            onPress={() => copy(records, source)}
          />
        ))}
      <Button
        icon={Copy}
        label={fromAnother}
        disabled={!entitled}
        onPress={() => setStep({ asks: 'trench' })}
      />
      {step && (
        <Sheet list={step.asks === 'trench'} title={titleOf(step)} onClose={close}>
          {step.asks === 'trench' && (
            <OtherTrenches
              trenchId={records.trench.id}
              having="backfillLayers"
              none={t.nothingToCopy}
              onChoose={chooseTrench}
            />
          )}
          {step.asks === 'stretch' &&
            filledStretches(step.from).map((source) => (
              <Row
                key={source.named?.id ?? ''}
                title={stretchName(step.from, source, language)}
                details={[source.layers.map(({ material }) => material).join(', ')]}
                onPress={() => copy(step.from, source)}
              />
            ))}
          {step.asks === 'addOrReplace' && (
            <>
              <Text>
                {t.hasLayers(
                  stretchName(records, stretch, language),
                  terms[language].count.layers(stretch.layers.length),
                )}
              </Text>
              <Button label={t.addOnTop} onPress={() => copy(step.from, step.source, false)} />
              <Button
                kind="danger"
                label={t.replace}
                onPress={() => copy(step.from, step.source, true)}
              />
              <Button kind="quiet" label={controlTexts[language].cancel} onPress={close} />
            </>
          )}
        </Sheet>
      )}
    </>
  );
}
