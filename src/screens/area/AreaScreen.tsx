import type { ReactElement } from 'react';
import * as z from 'zod';
import { saveArea } from '@/actions/records';
import { editorTexts } from '@/i18n/texts/editor';
import { refusalTexts } from '@/i18n/texts/refusals';
import { terms } from '@/i18n/texts/terms';
import { areaName } from '@/trench/names';
import type { TrenchRecords } from '@/trench/records';
import { areaSchema, type Area } from '@/trench/schema';
import { Choices, choicesOf } from '@/ui/Choices';
import { TextField } from '@/ui/TextField';
import { useLanguage, useTexts } from '@/ui/useTexts';
import { FormScreen } from '../shared/FormScreen';
import { Gone } from '../shared/Gone';
import { trenchPath } from '../shared/routes';
import type { TrenchScreenProps } from '../shared/trenchRoute';
import { typedText } from '../shared/typed';
import { useCore } from '../shared/useCore';
import { useDraftForm } from '../shared/useDraftForm';

const { kind, label, note } = areaSchema.shape;
const schema = z.object({ kind, label: typedText(label.default('')), note: typedText(note) });

function AreaForm({ records, area }: { records: TrenchRecords; area: Area }): ReactElement {
  const { id, trenchId } = area;
  const core = useCore();
  const language = useLanguage();
  const { field, areaKind } = terms[language];
  const title = editorTexts[language].editArea;
  const form = useDraftForm({
    owner: trenchId,
    name: `area/${id}`,
    place: { path: trenchPath(trenchId, 'area', { record: id }), title },
    initial: { kind: area.kind, label: area.label, note: area.note ?? '' },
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
      <TextField label={field.note} keypad="note" {...form.field('note')} />
    </FormScreen>
  );
}

export function AreaScreen({ records, params }: TrenchScreenProps): ReactElement {
  const t = useTexts(refusalTexts);
  const area = records.areas.find(({ id }) => id === params.record);
  return area ? <AreaForm records={records} area={area} /> : <Gone message={t.recordGone} />;
}
