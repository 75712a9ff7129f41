import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import * as z from 'zod';
import { saveDepth } from '@/actions/contents';
import { formTexts } from '@/i18n/texts/forms';
import { terms } from '@/i18n/texts/terms';
import { routeOf } from '@/trench/layout';
import { installationName, pointName } from '@/trench/names';
import type { TrenchRecords } from '@/trench/records';
import { depthSchema, type Depth } from '@/trench/schema';
import { describeDepth } from '@/trench/wording';
import { Choices, choicesOf } from '@/ui/Choices';
import { TextField } from '@/ui/TextField';
import { useLanguage } from '@/ui/useTexts';
import { usePhotoCapture } from '../photos/usePhotoCapture';
import { FormScreen } from '../shared/FormScreen';
import { PointPicker } from '../shared/PointPicker';
import { trenchPath } from '../shared/routes';
import { typedNumber, typedText } from '../shared/typed';
import { useCore, useEntitled } from '../shared/useCore';
import { draftOf, useDraftForm } from '../shared/useDraftForm';

const { shape } = depthSchema;
const schema = z.object({
  pointId: shape.pointId,
  depthCm: typedNumber(shape.depthCm, 'cm'),
  reference: shape.reference,
  installationId: typedText(shape.installationId),
  measuredFrom: typedText(shape.measuredFrom),
  note: typedText(shape.note),
});

interface Props {
  records: TrenchRecords;
  depth: Depth | undefined;
  pointId: string;
}

export function DepthForm({ records, depth, pointId }: Props): ReactElement {
  const { trench } = records;
  const core = useCore();
  const language = useLanguage();
  const [t, { field, ...words }] = [formTexts[language], terms[language]];
  const entitled = useEntitled();
  const camera = usePhotoCapture(records);
  // The way of measuring carries over from the last depth. The figure never does.
  const habit = depth ?? records.depths.findLast(({ reference }) => reference !== 'other');
  const subject = depth ? { record: depth.id } : { point: pointId };
  const form = useDraftForm({
    ...draftOf(trench, t.at(field.depth, pointName(records, pointId)), 'depth', subject),
    schema,
    initial: {
      pointId,
      depthCm: String(depth?.depthCm ?? ''),
      reference: habit?.reference ?? 'top_of_pipe',
      installationId: depth?.installationId ?? '',
      measuredFrom: depth ? (depth.measuredFrom ?? '') : (habit?.measuredFrom ?? 'ground'),
      note: depth?.note ?? '',
    },
    pinned: depth ? [] : ['reference', 'measuredFrom'],
  });
  const { values } = form;
  const name = pointName(records, values.pointId);
  const pipes = records.linearInstallations
    .filter(
      (pipe) =>
        pipe.id === values.installationId ||
        routeOf(records, pipe).some(({ id }) => id === values.pointId),
    )
    .map((pipe) => ({ value: pipe.id, label: installationName(pipe, language) }));
  const saveAndPhoto = {
    label: t.depth.saveAndPhoto,
    icon: Camera,
    next: (saved: { pointId: string }) => camera.takePhoto(saved.pointId),
  };

  return (
    <FormScreen
      title={t.at(field.depth, name)}
      records={records}
      form={form}
      save={(input) => saveDepth(core, trench.id, { ...input, id: depth?.id })}
      saved={t.savedAt(field.depth, name)}
      saveAnd={!depth && camera.cameraAllowed ? saveAndPhoto : undefined}
      deletable={depth && { table: 'depths', id: depth.id, name: t.depth.this }}
      parentPath={trenchPath(trench.id, 'depths')}
    >
      <TextField
        large
        autoFocus={entitled && !depth}
        keypad="whole"
        unit="cm"
        label={field.depth}
        // The keyboard covers the choices below, and what is saved must be in sight.
        hint={describeDepth(
          records,
          { ...values, measuredFrom: shape.measuredFrom.safeParse(values.measuredFrom).data },
          language,
        )}
        {...form.field('depthCm')}
      />
      <Choices
        label={field.measuredTo}
        choices={choicesOf(words.depthReference)}
        {...form.field('reference')}
      />
      {(pipes.length > 0 || values.installationId !== '') && (
        <Choices
          label={field.installation}
          choices={[...pipes, { value: '', label: t.notGiven }]}
          {...form.field('installationId')}
        />
      )}
      <Choices<string>
        label={field.measuredFrom}
        choices={choicesOf(words.measuredFrom)}
        {...form.field('measuredFrom')}
      />
      <PointPicker label={field.point} records={records} {...form.field('pointId')} />
      <TextField optional keypad="note" label={field.note} {...form.field('note')} />
    </FormScreen>
  );
}
