import { FlashList } from '@shopify/flash-list';
import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Empty } from './Empty';

interface Props<Item> {
  rows: readonly Item[];
  row(item: Item): ReactElement;
  empty: ComponentProps<typeof Empty>;
}

/** Fills its pane, and draws only the rows in sight. */
export function List<Item extends { id: string }>({ rows, row, empty }: Props<Item>): ReactElement {
  if (rows.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.grow}>
        <Empty {...empty} />
      </ScrollView>
    );
  }
  return (
    <FlashList data={rows} keyExtractor={({ id }) => id} renderItem={({ item }) => row(item)} />
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
