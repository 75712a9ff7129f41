import PenLine from 'lucide-react-native/icons/pen-line';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { editPhotos } from '@/actions/photos';
import { formatDateTime } from '@/i18n/format';
import { parseDateTime } from '@/i18n/parseDateTime';
import { photoTexts, terms } from '@/i18n/texts';
import { pointName } from '@/trench/names';
import { describePhotoDate } from '@/trench/photoWording';
import type { TrenchRecords } from '@/trench/records';
import { photoSchema, type Photo } from '@/trench/schema';
import { Button } from '@/ui/Button';
import { Choices, choicesOf } from '@/ui/Choices';
import { Icon } from '@/ui/Icon';
import { Notice } from '@/ui/Notice';
import { TextField } from '@/ui/TextField';
import { box, colour, size, space } from '@/ui/tokens';
import { Touch } from '@/ui/Touch';
import { useLanguage } from '@/ui/useTexts';
import { FormScreen } from '../shared/forms/FormScreen';
import { PointPicker } from '../shared/forms/PointPicker';
import { reject, typedText } from '../shared/forms/typed';
import { draftOf, useDraftForm } from '../shared/forms/useDraftForm';
import { useSubject } from '../shared/forms/useSubject';
import { RecordGone } from '../shared/navigation/Gone';
import { openPage, trenchPath } from '../shared/navigation/routes';
import type { TrenchScreenProps } from '../shared/navigation/trenchRoute';
import { useCore, useEntitled } from '../shared/state/useCore';
import { StoredPicture } from './StoredPicture';

const { pointId, caption, stage } = photoSchema.shape;
const fields = z.object({ pointId, caption: typedText(caption), stage: typedText(stage) });

/** The field has no seconds, so a time that is left alone is kept as it was. */
function typedTime(shown: string, now: string): z.ZodType<string | undefined, string> {
  return z.string().transform((text, context) => {
    if (text.trim() === shown) return undefined;
    const parsed = parseDateTime(text, now);
    return parsed.problem
      ? reject(context, (_, language) => parsed.problem[language])
      : parsed.value;
  });
}

function PhotoForm({ records, photo }: { records: TrenchRecords; photo: Photo }): ReactElement {
  const core = useCore();
  const entitled = useEntitled();
  const language = useLanguage();
  const [t, { field, stage: stages }] = [photoTexts[language], terms[language]];
  const { id, trenchId, filePath } = photo;
  const point = pointName(records, photo.pointId);
  const title = t.photoAt(point);
  const taken = photo.undated ? '' : formatDateTime(photo.takenAt, language);
  const form = useDraftForm({
    ...draftOf(records.trench, title, 'photo', { record: id }),
    initial: {
      pointId: photo.pointId,
      caption: photo.caption ?? '',
      stage: photo.stage ?? '',
      takenAt: taken,
    },
    schema: fields.extend({ takenAt: typedTime(taken, core.now()) }),
  });

  return (
    <FormScreen
      title={title}
      records={records}
      form={form}
      save={({ takenAt, ...input }) =>
        editPhotos(core, trenchId, [
          { id, ...input, ...(takenAt && { takenAt, undated: undefined }) },
        ])
      }
      deletable={{ table: 'photos', id, name: t.deletedPhoto(point) }}
      parentPath={trenchPath(trenchId, 'photos')}
    >
      {photo.damaged && <Notice text={t.cameDamaged} />}
      <Touch
        aria-label={t.enlarge}
        onPress={() => openPage(trenchId, 'view', { record: id })}
        style={styles.frame}
      >
        <View style={styles.picture}>
          <StoredPicture filePath={filePath} marks={photo.marks} />
          <View style={styles.badge}>
            <Icon glyph={ZoomIn} />
          </View>
        </View>
      </Touch>
      <Button
        icon={PenLine}
        label={t.drawMarks}
        disabled={!entitled}
        onPress={() => openPage(trenchId, 'marks', { record: id })}
      />
      <Choices
        label={t.stage}
        choices={choicesOf<string>(stages)}
        value={form.values.stage}
        onChange={(chosen) => form.set({ stage: chosen === form.values.stage ? '' : chosen })}
      />
      <TextField label={field.caption} keypad="note" {...form.field('caption')} />
      <PointPicker label={field.point} records={records} {...form.field('pointId')} />
      <TextField
        keypad="signed"
        label={t.taken}
        hint={photo.undated ? t.noOwnDate(describePhotoDate(photo, language)) : undefined}
        {...form.field('takenAt')}
      />
    </FormScreen>
  );
}

export function PhotoScreen(props: TrenchScreenProps): ReactElement {
  const { records } = props;
  const photo = useSubject(props, records.photos).record;
  return photo ? <PhotoForm key={photo.id} records={records} photo={photo} /> : <RecordGone />;
}

const styles = StyleSheet.create({
  frame: { ...box, borderWidth: size.rule, borderColor: colour.rule, padding: size.heavyRule },
  picture: { aspectRatio: 4 / 3, alignItems: 'flex-end', justifyContent: 'flex-end' },
  badge: { ...box, borderWidth: size.rule, margin: space.s, padding: space.xs },
});
