import type { ReactElement } from 'react';
import { terms } from '@/i18n/texts';
import type { Firm } from '@/trench/schema';
import { TextField, type TextFieldProps } from '@/ui/TextField';
import { useTexts } from '@/ui/useTexts';

interface Props {
  field(name: keyof Firm): Pick<TextFieldProps, 'value' | 'error' | 'onChange'>;
}

export function FirmFields({ field }: Props): ReactElement {
  const t = useTexts(terms).field;
  return (
    <>
      <TextField label={t.firm} {...field('name')} />
      <TextField label={t.orgNo} {...field('orgNo')} />
      <TextField keypad="phone" label={t.phone} {...field('phone')} />
      <TextField keypad="email" label={t.email} {...field('email')} />
      <TextField label={t.recordedBy} {...field('recordedBy')} />
    </>
  );
}
