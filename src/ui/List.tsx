import { FlashList } from '@shopify/flash-list';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Empty } from './Empty';
import { Scroll } from './Scroll';

interface Props<Item> {
  rows: readonly Item[];
  row(item: Item): ReactElement;
  empty: ComponentProps<typeof Empty>;
}

/** Fills its pane, and draws only the rows in sight. */
export function List<Item extends { id: string }>({ rows, row, empty }: Props<Item>): ReactElement {
  if (rows.length === 0) {
    return (
      <Scroll contentContainerStyle={styles.grow}>
        <Empty {...empty} />
      </Scroll>
    );
  }
  return (
    <FlashList data={rows} keyExtractor={({ id }) => id} renderItem={({ item }) => row(item)} />
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
