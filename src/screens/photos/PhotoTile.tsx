import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { joined } from '@/i18n/format';
import { photoTexts, terms } from '@/i18n/texts';
import { pointName } from '@/trench/names';
import { describePhotoDate } from '@/trench/photoWording';
import type { Photo } from '@/trench/schema';
import { Text } from '@/ui/Text';
import { box, colour, size, space } from '@/ui/tokens';
import { Touch } from '@/ui/Touch';
import { useLanguage } from '@/ui/useTexts';
import { openPage } from '../shared/navigation/routes';
import { useCoreState } from '../shared/state/useCore';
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
  const t = photoTexts[language];
  const words = photo.caption ?? describePhotoDate(photo, language);
  const stage = photo.stage && terms[language].stage[photo.stage];
  const damaged = photo.damaged && t.damaged;
  // Nothing lies over the picture, where it could hide a mark.
  return (
    <Touch
      aria-label={joined([t.photoAt(point), damaged, stage, words])}
      onPress={() => openPage(photo.trenchId, 'photo', { record: photo.id })}
      style={[styles.tile, style]}
    >
      <View style={styles.picture}>
        <StoredPicture thumbnail filePath={photo.filePath} marks={photo.marks} />
      </View>
      {(labelled || damaged || stage) && (
        <Text variant="label" tone={damaged ? 'red' : 'ink'} numberOfLines={1} style={styles.words}>
          {joined([labelled && point, damaged, stage], ' · ')}
        </Text>
      )}
      {labelled && (
        <Text variant="small" tone="pencil" numberOfLines={1} style={styles.words}>
          {words}
        </Text>
      )}
    </Touch>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...box,
    borderWidth: size.rule,
    borderColor: colour.rule,
    padding: size.heavyRule,
    gap: size.heavyRule,
  },
  picture: { aspectRatio: 4 / 3 },
  words: { paddingHorizontal: space.xs },
});
