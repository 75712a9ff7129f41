import { createContext, use, useEffect, type ReactElement, type ReactNode } from 'react';
import { controlTexts } from '@/i18n/texts/controls';
import { Stack } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useTexts } from './useTexts';

export interface FieldProps {
  label: string;
  optional?: boolean;
  hint?: string;
  error?: string;
}

/** Tells a form that a field is wrong, until the returned function is called. */
export const WrongFieldContext = createContext<((label: string) => () => void) | undefined>(
  undefined,
);

/** A control with its label above and its error below. */
export function Field(props: FieldProps & { children: ReactNode }): ReactElement {
  const t = useTexts(controlTexts);
  useAnnouncement(props.error && `${props.label}: ${props.error}`);
  const markWrong = use(WrongFieldContext);
  const wrongLabel = props.error && props.label;
  useEffect(() => (wrongLabel ? markWrong?.(wrongLabel) : undefined), [markWrong, wrongLabel]);
  return (
    <Stack gap="xs">
      <Text variant="label" tone="pencil">
        {props.label}
        {props.optional && <Text variant="small" tone="pencil">{` (${t.optional})`}</Text>}
      </Text>
      {props.children}
      {!!props.hint && (
        <Text variant="small" tone="pencil">
          {props.hint}
        </Text>
      )}
      {!!props.error && (
        <Text role="alert" aria-live="assertive" variant="strong" tone="red">
          {props.error}
        </Text>
      )}
    </Stack>
  );
}
