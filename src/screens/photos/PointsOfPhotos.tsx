import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { photoTexts } from '@/i18n/texts';
import type { TrenchRecords } from '@/trench/records';
import { Across } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { useTexts } from '@/ui/useTexts';
import { PointPicker } from '../shared/forms/PointPicker';
import { StoredPicture } from './StoredPicture';

export type PointIds = Record<string, string>;

/** Photos come in the order of the walk, so each goes where the one before it does, unless chosen. */
export function pointsInTurn(
  photos: readonly { id: string }[],
  firstPointId: string,
  chosen: PointIds,
): PointIds {
  let pointId = firstPointId;
  return Object.fromEntries(photos.map(({ id }) => [id, (pointId = chosen[id] ?? pointId)]));
}

interface Props {
  records: TrenchRecords;
  photos: readonly { id: string; filePath: string | undefined }[];
  pointIds: PointIds;
  onChoose(photoId: string, pointId: string): void;
  /** Under the last photo. */
  children?: ReactElement;
}

/** Several photos, each beside the point that it goes to. It scrolls by itself. */
export function PointsOfPhotos(props: Props): ReactElement {
  const { records, photos, pointIds, onChoose } = props;
  const t = useTexts(photoTexts);
  return (
    <FlashList
      data={photos}
      extraData={pointIds}
      keyExtractor={({ id }) => id}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <Text variant="small" tone="pencil">
          {t.choiceCarriesOn}
        </Text>
      }
      ListFooterComponent={props.children}
      renderItem={({ item: { id, filePath }, index }) => (
        <Across style={styles.row}>
          <View style={styles.picture}>
            {!!filePath && <StoredPicture thumbnail filePath={filePath} />}
          </View>
          <View style={styles.picker}>
            <PointPicker
              label={t.photoNo(index + 1)}
              records={records}
              value={pointIds[id]}
              onChange={(pointId) => onChoose(id, pointId)}
            />
          </View>
        </Across>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: space.l },
  row: { paddingVertical: space.s, alignItems: 'flex-end' },
  picture: { width: 112, height: 84 },
  picker: { flexGrow: 1, flexBasis: 190 },
});
