import { router } from 'expo-router';
import Ruler from 'lucide-react-native/icons/ruler';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInputInstance } from 'react-native';
import { saveReadings } from '@/actions/readings';
import { controlTexts, readingTexts, terms } from '@/i18n/texts';
import { withReadings, type ReadingChanges } from '@/trench/edits/readings';
import { layoutOf, type LaidLine } from '@/trench/layout';
import { lineName } from '@/trench/names';
import { readingText, readingWords } from '@/trench/planWording';
import { Cancelled } from '@/trench/Progress';
import { misfitM, SHOWN_MISFIT_M, type Turn } from '@/trench/readings';
import type { TrenchRecords } from '@/trench/records';
import { Button, IconButton } from '@/ui/Button';
import { Checkbox, Choices } from '@/ui/Choices';
import { Empty } from '@/ui/Empty';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { space } from '@/ui/tokens';
import { useLanguage } from '@/ui/useTexts';
import { useDeletion } from '../shared/commands/useDeletion';
import { FormScreen } from '../shared/forms/FormScreen';
import { draftOf, useDraftForm } from '../shared/forms/useDraftForm';
import { goBack, trenchPath } from '../shared/navigation/routes';
import type { TrenchScreenProps } from '../shared/navigation/trenchRoute';
import { useCore, useEntitled } from '../shared/state/useCore';
import { AwaitsFitNotice } from './AwaitsFitNotice';
import { changesSchema, legsOf, otherReadings, savedValues } from './lengthsForm';
import { useReadingQuestions } from './useReadingQuestions';

const LEGS_AT_A_TIME = 40;
/** With more lines than this, the line is chosen on the map. */
const MOST_LINES_OFFERED = 8;

export function LengthsScreen({ records, params }: TrenchScreenProps): ReactElement {
  const t = readingTexts[useLanguage()].lengths;
  const lines = layoutOf(records).lines.filter(({ path }) => path.length > 1);
  const laid = lines.find(({ line }) => line.id === params.line) ?? lines[0];
  if (laid) return <LengthsForm key={laid.line.id} records={records} laid={laid} lines={lines} />;
  return (
    <Screen title={t.title} onBack={() => goBack(trenchPath(records.trench.id, 'map'))}>
      <Empty icon={Ruler} title={t.tooFewTitle} text={t.tooFew} />
    </Screen>
  );
}

interface Props {
  records: TrenchRecords;
  laid: LaidLine;
  lines: LaidLine[];
}

function LengthsForm({ records, laid, lines }: Props): ReactElement {
  const { trench } = records;
  const core = useCore();
  const language = useLanguage();
  const { lengths: t, between, onPlan } = readingTexts[language];
  const ask = useReadingQuestions(records);
  const inputs = useRef<(TextInputInstance | null)[]>([]);
  const legs = legsOf(records, laid);
  const others = otherReadings(records, legs);
  const remove = useDeletion(records);
  const initial = savedValues(legs, language);
  const schema = changesSchema(legs);
  const form = useDraftForm({
    ...draftOf(trench, t.title, 'lengths', { line: laid.line.id }),
    schema,
    initial,
  });
  const [firstBlank] = useState(() => legs.findIndex(({ field }) => !form.values[field]));
  const [shown, setShown] = useState(() => {
    const typed = legs.map(({ field }) => form.values[field] !== initial[field]);
    return Math.max(firstBlank, typed.lastIndexOf(true), 0) + LEGS_AT_A_TIME;
  });
  // Without a subscription, fields can still be emptied.
  const changes = !useEntitled() && form.changed ? schema.safeParse(form.values).data : undefined;

  async function save(typed: ReadingChanges): Promise<TrenchRecords> {
    if (!(await ask((old, stamp) => withReadings(old, typed, stamp)))) throw new Cancelled();
    return saveReadings(core, trench.id, typed);
  }
  const needsWords = (turn: Turn): boolean =>
    turn.turnDeg !== 0 || misfitM(records, turn) > SHOWN_MISFIT_M;

  return (
    <FormScreen
      title={t.title}
      records={records}
      form={form}
      save={save}
      deletion={
        changes?.put.length === 0 ? () => saveReadings(core, trench.id, changes) : undefined
      }
      edits
      parentPath={trenchPath(trench.id, 'map')}
    >
      <AwaitsFitNotice records={records} />
      {lines.length > 1 && (
        <Choices
          label={terms[language].field.line}
          choices={(lines.length > MOST_LINES_OFFERED ? [laid] : lines).map(({ line }) => ({
            value: line.id,
            label: lineName(line, language),
          }))}
          value={laid.line.id}
          onChange={(line) => router.setParams({ line })}
        />
      )}
      <Text tone="pencil">{t.hint}</Text>
      <Stack>
        {legs.slice(0, shown).map(({ from, to, field, taped, onward }, index) => {
          const figure = taped && readingWords(records, taped, language).onPlan;
          return (
            <Stack key={field}>
              <TextField
                ref={(input) => void (inputs.current[index] = input)}
                label={between(from.name, to.name)}
                hint={figure && onPlan(figure)}
                keypad="decimal"
                unit="m"
                autoFocus={index === firstBlank}
                value={form.values[field] as string}
                error={form.errors[field]}
                onChange={(text) => form.set({ [field]: text })}
                onSubmit={() => inputs.current[index + 1]?.focus()}
              />
              {onward && (
                <View style={styles.between}>
                  <Checkbox
                    label={t.straightAt(to.name)}
                    value={form.values[onward.field] as boolean}
                    onChange={(isStraight) => form.set({ [onward.field]: isStraight })}
                  />
                  {onward.turn && needsWords(onward.turn) && (
                    <Text variant="small" tone="pencil">
                      {readingText(records, onward.turn, language, onward.turn.at)}
                    </Text>
                  )}
                </View>
              )}
            </Stack>
          );
        })}
      </Stack>
      {legs.length > shown && (
        <Button label={t.more} onPress={() => setShown(shown + LEGS_AT_A_TIME)} />
      )}
      {others.length > 0 && (
        <Section title={t.others}>
          {others.slice(0, shown).map((reading) => {
            const words = readingText(records, reading, language);
            return (
              <View key={reading.id} style={styles.other}>
                <Text style={styles.words}>{words}</Text>
                <IconButton
                  icon={Trash}
                  label={`${controlTexts[language].delete} ${words}`}
                  onPress={() => remove('readings', reading.id, words)}
                />
              </View>
            );
          })}
        </Section>
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  between: { marginLeft: space.xl, gap: space.xs },
  other: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  words: { flex: 1 },
});
