import type { ReactElement, ReactNode } from 'react';
import { Stack } from './Stack';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  error?: string;
}

/** A control with its label above and its error below. */
export function Field(props: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Stack gap="xs">
      <Text variant="label" tone="pencil">
        {props.label}
      </Text>
      {props.children}
      {!!props.error && (
        <Text role="alert" aria-live="assertive" variant="strong" tone="red">
          {props.error}
        </Text>
      )}
    </Stack>
  );
}
