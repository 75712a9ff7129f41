import type { ReactElement } from 'react';
import * as z from 'zod';
import { saveLayer } from '@/actions/contents';
import { formTexts } from '@/i18n/texts/forms';

import { terms } from '@/i18n/texts/terms';
import { layersOf } from '@/trench/backfill';
import { type TrenchRecords } from '@/trench/records';
import { backfillLayerSchema } from '@/trench/schema';
import { Choices, choicesOf } from '@/ui/Choices';
import { TextField } from '@/ui/TextField';
import { useLanguage } from '@/ui/useTexts';
import { FormScreen } from '../shared/FormScreen';
import { RecordGone } from '../shared/RecordGone';
import { trenchPath } from '../shared/routes';
import type { TrenchScreenProps } from '../shared/trenchRoute';
import { typedNumber, typedText } from '../shared/typed';
import { useCore } from '../shared/useCore';
import { draftOf, useDraftForm } from '../shared/useDraftForm';
import { useSubject } from '../shared/useSubject';
import { useSuggestions } from '../shared/useSuggestions';

const { shape } = backfillLayerSchema;
const schema = z.object({
  material: typedText(shape.material),
  thicknessCm: typedNumber(shape.thicknessCm, 'cm'),
  compaction: typedText(shape.compaction),
  warningTape: z.string().transform((answer) => answer === 'yes'),
});

export function LayerScreen(props: TrenchScreenProps): ReactElement {
  const { records } = props;
  const { trench } = records;
  const core = useCore();
  const language = useLanguage();
  const t = formTexts[language].layer;
  const { field, warningTape } = terms[language];
  const layers = layersOf(records);
  const { record: layer, gone } = useSubject(props, layers);
  const title = t.numbered(layers.findIndex(({ id }) => id === layer?.id) + 1 || layers.length + 1);
  const materials = useSuggestions('layer', t.suggestions);
  const form = useDraftForm({
    ...draftOf(trench, title, 'layer', { record: layer?.id }),
    schema,
    initial: {
      material: layer?.material ?? '',
      thicknessCm: String(layer?.thicknessCm ?? ''),
      compaction: layer?.compaction ?? '',
      warningTape: layer?.warningTape ? 'yes' : 'no',
    },
  });

  async function save(input: z.output<typeof schema>): Promise<TrenchRecords> {
    const saved = await saveLayer(core, trench.id, { ...input, id: layer?.id });
    materials.remember(input.material);
    return saved;
  }

  if (gone) return <RecordGone {...props} />;
  return (
    <FormScreen
      title={title}
      records={records}
      form={form}
      save={save}
      deletable={layer && { table: 'backfillLayers', id: layer.id, name: t.this }}
      parentPath={trenchPath(trench.id, 'backfill')}
    >
      <TextField label={field.material} suggestions={materials.list} {...form.field('material')} />
      <TextField
        keypad="whole"
        unit="cm"
        label={field.thickness}
        hint={t.fabricHint}
        {...form.field('thicknessCm')}
      />
      <Choices<string>
        label={t.hasTape}
        choices={choicesOf({ yes: warningTape.yes, no: warningTape.no })}
        {...form.field('warningTape')}
      />
      <TextField optional keypad="note" label={field.compaction} {...form.field('compaction')} />
    </FormScreen>
  );
}
