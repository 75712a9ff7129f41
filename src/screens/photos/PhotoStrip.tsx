import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { Photo } from '@/trench/schema';
import { space } from '@/ui/tokens';
import { PhotoTile } from './PhotoTile';

/** One point's photos, in a row that scrolls sideways. */
export function PhotoStrip({ photos }: { photos: readonly Photo[] }): ReactElement | null {
  if (photos.length === 0) return null;
  return (
    <FlatList
      horizontal
      data={photos}
      initialNumToRender={4}
      windowSize={3}
      renderItem={({ item }) => <PhotoTile photo={item} style={styles.tile} />}
      style={styles.strip}
      contentContainerStyle={styles.tiles}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  tiles: { gap: space.s },
  tile: { width: 128 },
});
