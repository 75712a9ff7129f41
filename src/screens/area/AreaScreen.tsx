import type { ReactElement } from 'react';
import * as z from 'zod';
import { saving } from '@/actions/records';
import { formatNumber } from '@/i18n/format';
import { editorTexts, tapeTexts, terms } from '@/i18n/texts';
import { withArea } from '@/trench/edits/areas';
import { withReadings, type ReadingChanges } from '@/trench/edits/readings';
import type { Stamp } from '@/trench/edits/rows';
import { areaName, cornerLetter } from '@/trench/names';
import { Cancelled } from '@/trench/Progress';
import { distanceBetween } from '@/trench/readings';
import type { TrenchRecords } from '@/trench/records';
import { areaSchema, tapeDistanceSchema, type Area } from '@/trench/schema';
import { Choices, choicesOf } from '@/ui/Choices';
import { TextField } from '@/ui/TextField';
import { useLanguage } from '@/ui/useTexts';
import { useReadingQuestions } from '../lengths/useReadingQuestions';
import { FormScreen } from '../shared/forms/FormScreen';
import { typedNumber, typedText } from '../shared/forms/typed';
import { draftOf, useDraftForm } from '../shared/forms/useDraftForm';
import { useSubject } from '../shared/forms/useSubject';
import { RecordGone } from '../shared/navigation/Gone';
import { trenchPath } from '../shared/navigation/routes';
import type { TrenchScreenProps } from '../shared/navigation/trenchRoute';
import { useCore } from '../shared/state/useCore';

/** With more sides than this, only those that were taped get a field. */
const MOST_SIDES = 16;

const { kind, label, note } = areaSchema.shape;
const schema = z
  .object({ kind, label: typedText(label.default('')), note: typedText(note) })
  .catchall(typedNumber(tapeDistanceSchema.min(0.01).optional(), 'm'));

type Input = z.infer<typeof schema>;
type AreaEdit = Area & { lengths: ReadingChanges };

const withAreaEdited = (
  records: TrenchRecords,
  { lengths, ...area }: AreaEdit,
  stamp: Stamp,
): TrenchRecords => withReadings(withArea(records, area, stamp), lengths, stamp);

const saveAreaEdit = saving('areas', withAreaEdited);

interface Side {
  /** The first two have the names that version 1's drafts use. */
  field: string;
  from: { areaId: string; corner: number };
  to: { areaId: string; corner: number };
  taped: { id: string; distanceM: number } | undefined;
}

function sidesOf(records: TrenchRecords, { id: areaId, kind: areaKind, corners }: Area): Side[] {
  return (areaKind === 'existing' ? corners.slice(1) : corners)
    .map((_, corner) => {
      const [from, to] = [
        { areaId, corner },
        { areaId, corner: (corner + 1) % corners.length },
      ];
      const field = ['wallM', 'depthM'][corner] ?? `side${corner}`;
      return { field, from, to, taped: distanceBetween(records, from, to) };
    })
    .filter(({ taped }) => taped || (areaKind === 'outline' && corners.length <= MOST_SIDES));
}

/** A length that is emptied is deleted. */
function lengthsIn(input: Input, sides: Side[]): ReadingChanges {
  const changed = sides.filter(({ field, taped }) => input[field] !== taped?.distanceM);
  return {
    put: changed.flatMap(({ field, from, to, taped }) => {
      const distanceM = input[field];
      return distanceM ? { kind: 'distance' as const, id: taped?.id, from, to, distanceM } : [];
    }),
    remove: changed.flatMap(({ field, taped }) => (input[field] ? [] : taped!.id)),
  };
}

function AreaForm({ records, area }: { records: TrenchRecords; area: Area }): ReactElement {
  const { id, trenchId } = area;
  const core = useCore();
  const language = useLanguage();
  const mayBeSaved = useReadingQuestions(records);
  const { field, areaKind } = terms[language];
  const title = editorTexts[language].editArea;
  const sides = sidesOf(records, area);
  const lengths = sides.map((side) => [
    side.field,
    side.taped ? formatNumber(side.taped.distanceM, language) : '',
  ]);
  const initial: Record<string, string> = {
    ...Object.fromEntries(lengths),
    kind: area.kind,
    label: area.label,
    note: area.note ?? '',
  };
  const form = useDraftForm({
    ...draftOf(records.trench, title, 'area', { record: id }),
    initial,
    schema,
  });

  async function save(input: Input): Promise<TrenchRecords> {
    const edit = {
      ...area,
      kind: input.kind,
      label: input.label,
      note: input.note,
      lengths: lengthsIn(input, sides),
    };
    if (!(await mayBeSaved((old, stamp) => withAreaEdited(old, edit, stamp))))
      throw new Cancelled();
    return saveAreaEdit(core, trenchId, edit);
  }

  return (
    <FormScreen
      title={title}
      records={records}
      form={form}
      save={save}
      deletable={{ table: 'areas', id, name: areaName(area, language) }}
      parentPath={trenchPath(trenchId, 'map')}
    >
      <TextField label={field.name} {...form.field('label')} />
      <Choices label={field.kind} choices={choicesOf(areaKind)} {...form.field('kind')} />
      {sides.map(({ field: name, from, to }) => (
        <TextField
          key={name}
          keypad="decimal"
          unit="m"
          label={tapeTexts[language].wall(cornerLetter(from.corner), cornerLetter(to.corner))}
          {...form.field(name)}
        />
      ))}
      <TextField label={field.note} keypad="note" {...form.field('note')} />
    </FormScreen>
  );
}

export function AreaScreen(props: TrenchScreenProps): ReactElement {
  const { records } = props;
  const area = useSubject(props, records.areas).record;
  return area ? <AreaForm records={records} area={area} /> : <RecordGone />;
}
