import type { ReactElement } from 'react';
import * as z from 'zod';
import { saveStretch } from '@/actions/contents';
import { formTexts, refusalTexts, terms } from '@/i18n/texts';
import { routesLeft, stretchesOf, stretchName } from '@/trench/backfill';
import type { TrenchRecords } from '@/trench/records';
import { backfillStretchSchema } from '@/trench/schema';
import { Choices } from '@/ui/Choices';
import { TextField } from '@/ui/TextField';
import { useLanguage } from '@/ui/useTexts';
import { EndFields } from '../installations/LinearFields';
import { FormScreen } from '../shared/forms/FormScreen';
import { reject, typedText } from '../shared/forms/typed';
import { draftOf, useDraftForm } from '../shared/forms/useDraftForm';
import { useSubject } from '../shared/forms/useSubject';
import { useSuggestions } from '../shared/forms/useSuggestions';
import { RecordGone } from '../shared/navigation/Gone';
import { trenchPath } from '../shared/navigation/routes';
import type { TrenchScreenProps } from '../shared/navigation/trenchRoute';
import { useCore } from '../shared/state/useCore';

/** The choice of `like` for the layers that have no stretch of their own. No id has a space. */
const REST = 'the rest';

const { shape } = backfillStretchSchema;
const schema = z
  .object({
    name: typedText(shape.name),
    fromPointId: typedText(shape.fromPointId),
    toPointId: typedText(shape.toPointId),
    like: z
      .string()
      .transform((id) => (id ? { stretchId: id === REST ? undefined : id } : undefined)),
  })
  .transform((input, context) =>
    input.fromPointId === input.toPointId
      ? reject(context, (_, language) => refusalTexts[language].samePoint, ['toPointId'])
      : input,
  );

export function StretchScreen(props: TrenchScreenProps): ReactElement {
  const { records } = props;
  const { trench } = records;
  const core = useCore();
  const language = useLanguage();
  const t = formTexts[language].stretch;
  const { field } = terms[language];
  const { record: stretch, gone } = useSubject(props, records.backfillStretches);
  const names = useSuggestions('stretch', t.names);
  // A ring's route ends where it began.
  const free = [...new Set(routesLeft(records)[0])];
  const form = useDraftForm({
    ...draftOf(trench, field.stretch, 'stretch', { record: stretch?.id }),
    schema,
    initial: {
      name: stretch?.name ?? '',
      fromPointId: stretch?.fromPointId ?? free[0]?.id ?? '',
      toPointId: stretch?.toPointId ?? free.at(-1)?.id ?? '',
      like: '',
    },
    pinned: stretch ? [] : ['fromPointId', 'toPointId'],
  });
  const sources = stretchesOf(records)
    .filter(({ layers }) => layers.length > 0)
    .map((each) => ({
      value: each.named?.id ?? REST,
      label: t.asIn(stretchName(records, each, language)),
    }));

  async function save(input: z.output<typeof schema>): Promise<TrenchRecords> {
    const saved = await saveStretch(core, trench.id, { ...input, id: stretch?.id });
    names.remember(input.name);
    return saved;
  }

  if (gone) return <RecordGone />;
  return (
    <FormScreen
      title={field.stretch}
      records={records}
      form={form}
      save={save}
      deletable={stretch && { table: 'backfillStretches', id: stretch.id, name: stretch.name }}
      parentPath={trenchPath(trench.id, 'backfill')}
    >
      <TextField
        label={field.name}
        hint={t.hint}
        suggestions={names.list}
        {...form.field('name')}
      />
      <EndFields records={records} from={form.field('fromPointId')} to={form.field('toPointId')} />
      {!stretch && sources.length > 0 && (
        <Choices
          label={t.layers}
          choices={[{ value: '', label: t.noLayers }, ...sources]}
          {...form.field('like')}
        />
      )}
    </FormScreen>
  );
}
