import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextField, type TextFieldProps } from '@/ui/TextField';
import { useLanguage } from '@/ui/useTexts';
import { lengthFault } from './readTape';

/** A tape reading. It shares its row, and shows its fault once saving has been `tried`. */
export function LengthField({
  tried,
  ...field
}: TextFieldProps & { tried: boolean }): ReactElement {
  const fault = lengthFault(field.value, useLanguage());
  return (
    <View style={styles.field}>
      <TextField keypad="decimal" unit="m" error={tried ? fault : undefined} {...field} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: 140 } });
