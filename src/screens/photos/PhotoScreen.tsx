import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { editPhoto } from '@/actions/photos';
import { formatDateTime } from '@/i18n/format';
import { photoTexts } from '@/i18n/texts/photos';
import { refusalTexts } from '@/i18n/texts/refusals';
import { terms } from '@/i18n/texts/terms';
import { pointName } from '@/trench/names';
import type { TrenchRecords } from '@/trench/records';
import { photoSchema, type Photo } from '@/trench/schema';
import { Icon } from '@/ui/Icon';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { box, size, space } from '@/ui/tokens';
import { Touch } from '@/ui/Touch';
import { useLanguage, useTexts } from '@/ui/useTexts';
import { FormScreen } from '../shared/FormScreen';
import { Gone } from '../shared/Gone';
import { PointPicker } from '../shared/PointPicker';
import { trenchPath } from '../shared/routes';
import type { TrenchScreenProps } from '../shared/trenchRoute';
import { typedText } from '../shared/typed';
import { useCore } from '../shared/useCore';
import { draftOf, useDraftForm } from '../shared/useDraftForm';
import { useSubject } from '../shared/useSubject';
import { FileViewer } from './FileViewer';
import { StoredPicture } from './StoredPicture';
import { ZoomablePicture } from './ZoomablePicture';

const schema = z.object({
  pointId: photoSchema.shape.pointId,
  caption: typedText(photoSchema.shape.caption),
});

function PhotoForm({ records, photo }: { records: TrenchRecords; photo: Photo }): ReactElement {
  const core = useCore();
  const language = useLanguage();
  const [t, { field }] = [photoTexts[language], terms[language]];
  const [enlarged, setEnlarged] = useState(false);
  const { id, trenchId, filePath } = photo;
  const point = pointName(records, photo.pointId);
  const title = t.photoAt(point);
  const form = useDraftForm({
    ...draftOf(records.trench, title, 'photo', { record: id }),
    initial: { pointId: photo.pointId, caption: photo.caption ?? '' },
    schema,
  });

  return (
    <FormScreen
      title={title}
      records={records}
      form={form}
      save={({ pointId, caption }) => editPhoto(core, trenchId, { id, pointId, caption })}
      deletable={{ table: 'photos', id, name: t.deletedPhoto(point) }}
      parentPath={trenchPath(trenchId, 'photos')}
    >
      <Stack gap="xs">
        <Touch aria-label={t.enlarge} onPress={() => setEnlarged(true)} style={styles.frame}>
          <View style={styles.picture}>
            <StoredPicture filePath={filePath} />
            <View style={styles.badge}>
              <Icon glyph={ZoomIn} />
            </View>
          </View>
        </Touch>
        <Text variant="small" tone="pencil">
          {t.taken(formatDateTime(photo.takenAt, language))}
        </Text>
      </Stack>
      <TextField label={field.caption} keypad="note" {...form.field('caption')} />
      <PointPicker label={field.point} records={records} {...form.field('pointId')} />
      {enlarged && (
        <FileViewer
          title={title}
          filePath={filePath}
          mimeType="image/jpeg"
          onClose={() => setEnlarged(false)}
        >
          <ZoomablePicture filePath={filePath} label={photo.caption ?? title} />
        </FileViewer>
      )}
    </FormScreen>
  );
}

export function PhotoScreen(props: TrenchScreenProps): ReactElement {
  const { recordGone } = useTexts(refusalTexts);
  const { records } = props;
  const photo = useSubject(props, records.photos).record;
  return photo ? (
    <PhotoForm key={photo.id} records={records} photo={photo} />
  ) : (
    <Gone message={recordGone} />
  );
}

const styles = StyleSheet.create({
  frame: { ...box, borderWidth: size.rule, padding: size.heavyRule },
  picture: { aspectRatio: 4 / 3, alignItems: 'flex-end', justifyContent: 'flex-end' },
  badge: { ...box, borderWidth: size.rule, margin: space.s, padding: space.xs },
});
