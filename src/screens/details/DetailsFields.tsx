import type { ReactElement } from 'react';
import { terms } from '@/i18n/texts';
import { Choices, choicesOf } from '@/ui/Choices';
import { TextField } from '@/ui/TextField';
import { useTexts } from '@/ui/useTexts';
import type { DraftForm } from '../shared/forms/useDraftForm';
import { purposeIcons } from '../trenchList/purposeIcons';
import type { DetailsValues } from './detailsForm';

export function DetailsFields({ form }: { form: DraftForm<DetailsValues, unknown> }): ReactElement {
  const { field, purpose } = useTexts(terms);
  const purposes = choicesOf(purpose).map((each) => ({ ...each, icon: purposeIcons[each.value] }));
  return (
    <>
      <TextField autoFocus={!form.values.name} label={field.name} {...form.field('name')} />
      <Choices<string> list label={field.purpose} choices={purposes} {...form.field('purpose')} />
      <TextField optional label={field.address} {...form.field('address')} />
      <TextField optional label={field.propertyNo} {...form.field('propertyNo')} />
      <TextField optional label={field.jobRef} {...form.field('jobRef')} />
      <TextField optional keypad="note" label={field.siteNote} {...form.field('note')} />
    </>
  );
}
