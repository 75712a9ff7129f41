import type { ReactElement } from 'react';
import * as z from 'zod';
import { saveArea } from '@/actions/areas';
import { formatNumber } from '@/i18n/format';
import { editorTexts } from '@/i18n/texts/editor';
import { tapeTexts } from '@/i18n/texts/tape';
import { terms } from '@/i18n/texts/terms';
import { areaName } from '@/trench/names';
import type { TrenchRecords } from '@/trench/records';
import { areaSchema, tapeDistanceSchema, type Area } from '@/trench/schema';
import { Choices, choicesOf } from '@/ui/Choices';
import { TextField } from '@/ui/TextField';
import { useLanguage } from '@/ui/useTexts';
import { FormScreen } from '../shared/FormScreen';
import { RecordGone } from '../shared/RecordGone';
import { trenchPath } from '../shared/routes';
import type { TrenchScreenProps } from '../shared/trenchRoute';
import { typedNumber, typedText } from '../shared/typed';
import { useCore } from '../shared/useCore';
import { draftOf, useDraftForm } from '../shared/useDraftForm';
import { useSubject } from '../shared/useSubject';

const { kind, label, note } = areaSchema.shape;
const plainSchema = z.object({ kind, label: typedText(label.default('')), note: typedText(note) });
const length = typedNumber(tapeDistanceSchema.min(0.01));
const tapedSchema = plainSchema
  .extend({ wallM: length, depthM: length })
  .transform(({ wallM, depthM, ...rest }) => ({ ...rest, taped: { wallM, depthM } }));

function AreaForm({ records, area }: { records: TrenchRecords; area: Area }): ReactElement {
  const { id, trenchId, taped } = area;
  const core = useCore();
  const language = useLanguage();
  const { field, areaKind } = terms[language];
  const title = editorTexts[language].editArea;
  const t = tapeTexts[language];
  const [wallM, depthM] = [taped?.wallM, taped?.depthM].map((m = 0) => formatNumber(m, language));
  const schema: z.ZodType<Pick<Area, 'kind' | 'label' | 'note' | 'taped'>> = taped
    ? tapedSchema
    : plainSchema;
  const form = useDraftForm({
    ...draftOf(records.trench, title, 'area', { record: id }),
    initial: {
      kind: area.kind,
      label: area.label,
      note: area.note ?? '',
      wallM: wallM!,
      depthM: depthM!,
    },
    schema,
  });
  return (
    <FormScreen
      title={title}
      records={records}
      form={form}
      save={(input) => saveArea(core, trenchId, { ...area, ...input })}
      deletable={{ table: 'areas', id, name: areaName(area, language) }}
      parentPath={trenchPath(trenchId, 'map')}
    >
      <TextField label={field.name} {...form.field('label')} />
      <Choices label={field.kind} choices={choicesOf(areaKind)} {...form.field('kind')} />
      {taped && (
        <>
          <TextField keypad="decimal" unit="m" label={t.wall} {...form.field('wallM')} />
          <TextField
            keypad="decimal"
            unit="m"
            label={t.houseDepth}
            hint={t.resizeHint}
            {...form.field('depthM')}
          />
        </>
      )}
      <TextField label={field.note} keypad="note" {...form.field('note')} />
    </FormScreen>
  );
}

export function AreaScreen(props: TrenchScreenProps): ReactElement {
  const { records } = props;
  const area = useSubject(props, records.areas).record;
  return area ? <AreaForm records={records} area={area} /> : <RecordGone {...props} />;
}
