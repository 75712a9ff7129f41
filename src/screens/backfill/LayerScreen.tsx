import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import { useRef, type ReactElement } from 'react';
import type { TextInputInstance } from 'react-native';
import * as z from 'zod';
import { saveLayer } from '@/actions/contents';
import type { Preference } from '@/actions/preferences';
import { joined } from '@/i18n/format';
import { formTexts, terms } from '@/i18n/texts';
import { layersIn } from '@/trench/backfill';
import type { TrenchRecords } from '@/trench/records';
import { backfillLayerSchema, type Trench } from '@/trench/schema';
import { Choices, choicesOf } from '@/ui/Choices';
import { TextField } from '@/ui/TextField';
import { useLanguage } from '@/ui/useTexts';
import { FormScreen } from '../shared/forms/FormScreen';
import { typedNumber, typedText } from '../shared/forms/typed';
import { draftOf, useDraftForm } from '../shared/forms/useDraftForm';
import { useSubject } from '../shared/forms/useSubject';
import { keepHabit, useSuggestions } from '../shared/forms/useSuggestions';
import { RecordGone } from '../shared/navigation/Gone';
import { trenchPath } from '../shared/navigation/routes';
import type { TrenchScreenProps } from '../shared/navigation/trenchRoute';
import { useCore, usePreference } from '../shared/state/useCore';

const { shape } = backfillLayerSchema;
const schema = z.object({
  material: typedText(shape.material),
  thicknessCm: typedNumber(shape.thicknessCm, 'cm'),
  compaction: typedText(shape.compaction),
  warningTape: z.string().transform((answer) => answer === 'yes'),
  holdsPipes: z.string().transform((answer) => answer === 'yes' || undefined),
});

const habitsSchema = z.array(z.object({ below: z.string(), above: z.string() }));
const noHabits: z.infer<typeof habitsSchema> = [];
const HABITS_KEPT = 30;

/** Which material this user last laid on which, in such a job. `below` is empty for the bottom. */
const habitsFor = ({ purpose }: Trench): Preference<typeof noHabits> => ({
  key: `layerOrder/${purpose}`,
  fallback: noHabits,
  schema: habitsSchema,
});

export function LayerScreen(props: TrenchScreenProps): ReactElement {
  const { records, params } = props;
  const { trench } = records;
  const core = useCore();
  const language = useLanguage();
  const t = formTexts[language].layer;
  const { field, warningTape } = terms[language];
  const { record: layer, gone } = useSubject(props, records.backfillLayers);
  const stretchId = layer ? layer.stretchId : params.stretch;
  const stretch = records.backfillStretches.find(({ id }) => id === stretchId);
  const layers = layersIn(records, stretchId);
  const number = layers.findIndex(({ id }) => id === layer?.id) + 1 || layers.length + 1;
  const title = joined([t.numbered(number), stretch?.name]);
  const materials = useSuggestions('layer', t.suggestions);
  const habits = usePreference(habitsFor(trench));
  const usuallyOn = (material: string): string =>
    habits.find((habit) => habit.below === material)?.above ?? '';
  const below = layers.at(-1)?.material ?? '';
  const thickness = useRef<TextInputInstance>(null);
  const form = useDraftForm({
    ...draftOf(trench, title, 'layer', layer ? { record: layer.id } : { stretch: stretchId }),
    schema,
    initial: {
      material: layer?.material ?? usuallyOn(below),
      thicknessCm: String(layer?.thicknessCm ?? ''),
      compaction: layer?.compaction ?? '',
      warningTape: layer?.warningTape ? 'yes' : 'no',
      holdsPipes: layer?.holdsPipes ? 'yes' : 'no',
    },
    pinned: layer ? [] : ['material'],
  });
  const { material } = form.values;
  const yesOrNo = choicesOf({ yes: warningTape.yes, no: warningTape.no });

  async function save(input: z.output<typeof schema>): Promise<TrenchRecords> {
    const saved = await saveLayer(core, trench.id, { ...input, stretchId, id: layer?.id });
    materials.remember(input.material);
    if (layer || below === input.material) return saved;
    const others = habits.filter((habit) => habit.below !== below).slice(0, HABITS_KEPT);
    keepHabit(core, habitsFor(trench), [{ below, above: input.material }, ...others]);
    return saved;
  }

  if (gone || (!layer && stretchId && !stretch)) return <RecordGone />;
  return (
    <FormScreen
      title={title}
      records={records}
      form={form}
      save={save}
      saved={t.saved(number)}
      saveAnd={
        layer
          ? undefined
          : {
              label: t.saveAndNext,
              icon: ArrowUpFromLine,
              stay: true,
              next: (saved) => usuallyOn(saved.material) && thickness.current?.focus(),
            }
      }
      deletable={layer && { table: 'backfillLayers', id: layer.id, name: t.this }}
      parentPath={trenchPath(trench.id, 'backfill')}
    >
      <TextField
        label={field.material}
        suggestions={materials.list}
        onSuggestion={layer ? undefined : () => thickness.current?.focus()}
        {...form.field('material')}
      />
      <TextField
        ref={thickness}
        autoFocus={!layer && material !== ''}
        keypad="whole"
        unit="cm"
        label={field.thickness}
        // The keyboard may push the material out of sight.
        hint={joined([material, t.fabricHint], '. ')}
        {...form.field('thicknessCm')}
      />
      <Choices<string> label={t.hasTape} choices={yesOrNo} {...form.field('warningTape')} />
      {(records.linearInstallations.length > 0 || layer?.holdsPipes) && (
        <Choices<string>
          label={t.holdsPipes}
          choices={[yesOrNo[0]!, { value: 'no', label: formTexts[language].notGiven }]}
          {...form.field('holdsPipes')}
        />
      )}
      <TextField optional keypad="note" label={field.compaction} {...form.field('compaction')} />
    </FormScreen>
  );
}
