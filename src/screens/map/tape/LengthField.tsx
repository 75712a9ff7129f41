import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from '@/ui/TextField';
import { useLanguage } from '@/ui/useTexts';
import { lengthFault } from './readTape';

/** A tape reading. It shows its fault once saving has been `tried`. */
export function LengthField({
  tried,
  ...field
}: TextFieldProps & { tried: boolean }): ReactElement {
  const fault = lengthFault(field.value, useLanguage());
  return <TextField keypad="decimal" unit="m" error={tried ? fault : undefined} {...field} />;
}
