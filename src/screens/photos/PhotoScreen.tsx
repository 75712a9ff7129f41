import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { editPhoto } from '@/actions/photos';
import { formatDateTime } from '@/i18n/format';
import { parseDateTime } from '@/i18n/parseDateTime';
import { photoTexts } from '@/i18n/texts/photos';

import { terms } from '@/i18n/texts/terms';
import { pointName } from '@/trench/names';
import type { TrenchRecords } from '@/trench/records';
import { photoSchema, type Photo } from '@/trench/schema';
import { Icon } from '@/ui/Icon';

import { TextField } from '@/ui/TextField';
import { box, size, space } from '@/ui/tokens';
import { Touch } from '@/ui/Touch';
import { useLanguage } from '@/ui/useTexts';
import { FormScreen } from '../shared/FormScreen';
import { RecordGone } from '../shared/RecordGone';
import { PointPicker } from '../shared/PointPicker';
import { trenchPath } from '../shared/routes';
import type { TrenchScreenProps } from '../shared/trenchRoute';
import { reject, typedText } from '../shared/typed';
import { useCore } from '../shared/useCore';
import { draftOf, useDraftForm } from '../shared/useDraftForm';
import { useSubject } from '../shared/useSubject';
import { FileViewer } from './FileViewer';
import { StoredPicture } from './StoredPicture';
import { ZoomablePicture } from './ZoomablePicture';

const schema = z.object({
  pointId: photoSchema.shape.pointId,
  caption: typedText(photoSchema.shape.caption),
  takenAt: z.string().transform((text, context) => {
    const parsed = parseDateTime(text, new Date().toISOString());
    return parsed.problem
      ? reject(context, (_, language) => parsed.problem[language])
      : parsed.value;
  }),
});

function PhotoForm({ records, photo }: { records: TrenchRecords; photo: Photo }): ReactElement {
  const core = useCore();
  const language = useLanguage();
  const [t, { field }] = [photoTexts[language], terms[language]];
  const [enlarged, setEnlarged] = useState(false);
  const { id, trenchId, filePath } = photo;
  const point = pointName(records, photo.pointId);
  const title = t.photoAt(point);
  const taken = formatDateTime(photo.takenAt, language);
  const form = useDraftForm({
    ...draftOf(records.trench, title, 'photo', { record: id }),
    initial: { pointId: photo.pointId, caption: photo.caption ?? '', takenAt: taken },
    schema,
  });

  return (
    <FormScreen
      title={title}
      records={records}
      form={form}
      // The field has no seconds, so a time left alone is kept as it was.
      save={({ takenAt, ...input }) =>
        editPhoto(core, trenchId, {
          id,
          ...input,
          ...(formatDateTime(takenAt, language) !== taken && { takenAt }),
        })
      }
      deletable={{ table: 'photos', id, name: t.deletedPhoto(point) }}
      parentPath={trenchPath(trenchId, 'photos')}
    >
      <Touch aria-label={t.enlarge} onPress={() => setEnlarged(true)} style={styles.frame}>
        <View style={styles.picture}>
          <StoredPicture filePath={filePath} />
          <View style={styles.badge}>
            <Icon glyph={ZoomIn} />
          </View>
        </View>
      </Touch>

      <TextField label={field.caption} keypad="note" {...form.field('caption')} />
      <PointPicker label={field.point} records={records} {...form.field('pointId')} />
      <TextField keypad="signed" label={t.taken} {...form.field('takenAt')} />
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
  const { records } = props;
  const photo = useSubject(props, records.photos).record;
  return photo ? (
    <PhotoForm key={photo.id} records={records} photo={photo} />
  ) : (
    <RecordGone {...props} />
  );
}

const styles = StyleSheet.create({
  frame: { ...box, borderWidth: size.rule, padding: size.heavyRule },
  picture: { aspectRatio: 4 / 3, alignItems: 'flex-end', justifyContent: 'flex-end' },
  badge: { ...box, borderWidth: size.rule, margin: space.s, padding: space.xs },
});
