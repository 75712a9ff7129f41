import { createContext, use, useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { controlTexts } from '@/i18n/texts';
import { Stack } from './Stack';
import { Text } from './Text';
import { space } from './tokens';
import { useAnnouncement } from './useAnnouncement';
import { useTexts } from './useTexts';

export interface FieldProps {
  label: string;
  /** Stands before the label, such as a pipe's colour. */
  leading?: ReactNode;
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
  const label = (
    <Text variant="label" tone="pencil">
      {props.label}
      {props.optional && <Text variant="small" tone="pencil">{` (${t.optional})`}</Text>}
    </Text>
  );
  return (
    <Stack gap="xs">
      {props.leading ? (
        <View style={styles.labelled}>
          {props.leading}
          {label}
        </View>
      ) : (
        label
      )}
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

const styles = StyleSheet.create({
  labelled: { flexDirection: 'row', alignItems: 'center', gap: space.s },
});
