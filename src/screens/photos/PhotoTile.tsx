import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { formatDateTime } from '@/i18n/format';
import { photoTexts } from '@/i18n/texts/photos';
import { pointName } from '@/trench/names';
import type { Photo } from '@/trench/schema';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { box, size, space } from '@/ui/tokens';
import { Touch } from '@/ui/Touch';
import { useLanguage } from '@/ui/useTexts';
import { openPage } from '../shared/routes';
import { useCoreState } from '../shared/useCore';
import { StoredPicture } from './StoredPicture';

interface Props {
  photo: Photo;
  /** Shows the point's name, and the caption or the time. */
  labelled?: boolean;
  style: StyleProp<ViewStyle>;
}

export function PhotoTile({ photo, labelled, style }: Props): ReactElement {
  const language = useLanguage();
  const point = useCoreState(({ trenches }) => {
    const records = trenches.get(photo.trenchId)?.records;
    return records ? pointName(records, photo.pointId) : '';
  });
  const words = photo.caption ?? formatDateTime(photo.takenAt, language);
  return (
    <Touch
      aria-label={`${photoTexts[language].photoAt(point)}, ${words}`}
      onPress={() => openPage(photo.trenchId, 'photo', { record: photo.id })}
      style={[styles.tile, style]}
    >
      <View style={styles.picture}>
        <StoredPicture thumbnail filePath={photo.filePath} />
        {labelled && <Tag label={point} />}
      </View>
      {labelled && (
        <Text variant="small" numberOfLines={1} style={styles.words}>
          {words}
        </Text>
      )}
    </Touch>
  );
}

const styles = StyleSheet.create({
  tile: { ...box, borderWidth: size.rule, padding: size.heavyRule },
  picture: { aspectRatio: 4 / 3, alignItems: 'flex-start', padding: space.xs },
  words: { padding: space.xs },
});
