import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { checklistTexts } from '@/i18n/texts';
import type { ChecklistItem } from '@/trench/checklist';
import { Across, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { box, colour, space } from '@/ui/tokens';
import { useTexts } from '@/ui/useTexts';

export function ChecklistProgress(props: { label: string; items: ChecklistItem[] }): ReactElement {
  const { label, items } = props;
  const done = items.filter(({ count }) => count > 0).length;
  return (
    <Stack accessible gap="xs">
      <Across style={styles.words}>
        <Text variant="strong">{label}</Text>
        <Text variant="figure">{useTexts(checklistTexts).progress(done, items.length)}</Text>
      </Across>
      <View style={styles.cells}>
        {items.map(({ key }, index) => (
          <View key={key} style={[styles.cell, index < done && styles.done]} />
        ))}
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  words: { justifyContent: 'space-between' },
  cells: { flexDirection: 'row', gap: space.xs },
  cell: { ...box, flex: 1, height: space.l },
  done: { backgroundColor: colour.blue, borderColor: colour.blue },
});
