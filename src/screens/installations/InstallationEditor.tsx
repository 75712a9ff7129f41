import type { ReactElement } from 'react';
import type * as z from 'zod';
import { saveLinearInstallation, savePointInstallation } from '@/actions/contents';
import { deleteEntries } from '@/actions/records';
import { formTexts } from '@/i18n/texts/forms';
import { terms } from '@/i18n/texts/terms';
import { installationName } from '@/trench/names';
import type { TrenchRecords } from '@/trench/records';
import type { LinearInstallation, PointInstallation } from '@/trench/schema';
import { Choices, choicesOf } from '@/ui/Choices';
import { TextField } from '@/ui/TextField';
import { useLanguage } from '@/ui/useTexts';
import { FormScreen } from '../shared/FormScreen';
import { onlyRemoved } from '../shared/listIn';
import { NeedsPoint } from '../shared/NeedsPoint';
import { PointPicker } from '../shared/PointPicker';
import { trenchPath, type PageParams } from '../shared/routes';
import { useCore } from '../shared/useCore';
import { draftOf, useDraftForm } from '../shared/useDraftForm';
import { useSuggestions } from '../shared/useSuggestions';
import { installationForm, type InstallationValues } from './installationForm';
import { LinearFields } from './LinearFields';
import { usualProducts } from './usualProducts';

interface Props {
  records: TrenchRecords;
  params: PageParams;
  edited: LinearInstallation | PointInstallation | undefined;
  initial: InstallationValues;
}

export function InstallationEditor({ records, params, edited, initial }: Props): ReactElement {
  const { trench } = records;
  const core = useCore();
  const language = useLanguage();
  const t = formTexts[language].installation;
  const { field, linearType, pointKind } = terms[language];
  const form = useDraftForm({
    ...draftOf(trench, field.installation, 'installation', edited ? { record: edited.id } : params),
    schema: installationForm,
    initial,
    pinned: edited ? [] : ['pointId', 'fromPointId', 'toPointId'],
  });
  const linear = form.values.shape === 'linear';
  const removed = onlyRemoved(initial, form.values, 'changes');
  const product = linear ? form.values.type : form.values.kind;
  const usual = usualProducts(product, language);
  const sizes = useSuggestions(`size/${product}`, usual.sizesMm);
  const materials = useSuggestions(`material/${product}`, usual.materials);

  async function save(input: z.output<typeof installationForm>): Promise<TrenchRecords> {
    const saved = await ('type' in input
      ? saveLinearInstallation(core, trench.id, { ...input, id: edited?.id })
      : savePointInstallation(core, trench.id, { ...input, id: edited?.id }));
    sizes.remember(input.sizeMm);
    materials.remember(input.material);
    return saved;
  }

  return (
    <FormScreen
      title={field.installation}
      records={records}
      form={form}
      save={save}
      deletion={
        edited &&
        removed &&
        (() =>
          deleteEntries(core, trench.id, { table: 'linearInstallations', id: edited.id }, removed))
      }
      deletable={
        edited && {
          table: linear ? 'linearInstallations' : 'pointInstallations',
          id: edited.id,
          name: installationName(edited, language),
        }
      }
      parentPath={trenchPath(trench.id, 'installations')}
    >
      {!edited && <Choices label={t.where} choices={choicesOf(t.shape)} {...form.field('shape')} />}
      {linear ? (
        <Choices<string>
          label={field.type}
          choices={choicesOf(linearType)}
          {...form.field('type')}
        />
      ) : (
        <>
          {records.points.length === 0 && <NeedsPoint trenchId={trench.id} />}
          <PointPicker label={field.point} records={records} {...form.field('pointId')} />
          <Choices<string>
            label={field.kind}
            choices={choicesOf(pointKind)}
            {...form.field('kind')}
          />
        </>
      )}
      <TextField
        optional
        keypad="whole"
        unit="mm"
        label={field.size}
        suggestions={sizes.list}
        {...form.field('sizeMm')}
      />
      <TextField
        optional
        label={field.material}
        suggestions={materials.list}
        {...form.field('material')}
      />
      {linear && <LinearFields records={records} form={form} />}
      <TextField optional keypad="note" label={field.note} {...form.field('note')} />
    </FormScreen>
  );
}
