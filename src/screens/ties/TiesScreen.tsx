import uniq from 'lodash/uniq';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import * as z from 'zod';
import { saveTies } from '@/actions/points';
import { deleteEntries } from '@/actions/records';
import { formatNumber } from '@/i18n/format';
import { formTexts, terms } from '@/i18n/texts';
import type { TrenchRecords } from '@/trench/records';
import { tieSchema, type Point } from '@/trench/schema';
import { Button } from '@/ui/Button';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { useLanguage } from '@/ui/useTexts';
import { FormScreen } from '../shared/forms/FormScreen';
import { listIn, onlyRemoved } from '../shared/forms/listIn';
import { typedNumber, typedText } from '../shared/forms/typed';
import { draftOf, useDraftForm } from '../shared/forms/useDraftForm';
import { useSubject } from '../shared/forms/useSubject';
import { RecordGone } from '../shared/navigation/Gone';
import { trenchPath } from '../shared/navigation/routes';
import type { TrenchScreenProps } from '../shared/navigation/trenchRoute';
import { useCore } from '../shared/state/useCore';

const SUGGESTED = 4;
const blank = { from: '', distanceM: '' };
const tie = z.object({
  from: typedText(tieSchema.shape.from),
  distanceM: typedNumber(tieSchema.shape.distanceM, 'm'),
});

/** A row left blank is no tie, and no mistake. */
const schema = z.object({
  ties: z
    .array(
      z.preprocess(
        (row: typeof blank) => ((row.from + row.distanceM).trim() ? row : undefined),
        tie.optional(),
      ),
    )
    .transform((rows) => rows.filter((row) => row !== undefined)),
});

export function TiesScreen(props: TrenchScreenProps): ReactElement {
  const { point } = useSubject(props, []);
  return point ? <TiesForm records={props.records} point={point} /> : <RecordGone />;
}

function TiesForm({ records, point }: { records: TrenchRecords; point: Point }): ReactElement {
  const { trench } = records;
  const core = useCore();
  const language = useLanguage();
  const { tie: t, at } = formTexts[language];
  const title = at(terms[language].field.ties, point.name);
  const saved = point.ties?.map(({ from, distanceM }) => ({
    from,
    distanceM: formatNumber(distanceM, language, 6),
  }));
  const initial = { ties: saved ?? [blank, blank] };
  const form = useDraftForm({
    ...draftOf(trench, title, 'ties', { point: point.id }),
    schema,
    initial,
  });
  const ties = listIn(form, 'ties');
  const removed = saved && onlyRemoved(initial, form.values, 'ties');
  const usedBefore = uniq(
    records.points.flatMap((each) => each.ties ?? []).map(({ from }) => from),
  );

  return (
    <FormScreen
      title={title}
      records={records}
      form={form}
      save={(input) => saveTies(core, trench.id, point.id, input.ties)}
      deletion={
        removed &&
        (() => deleteEntries(core, trench.id, { table: 'points', id: point.id }, removed))
      }
      edits
      parentPath={trenchPath(trench.id, 'map', { point: point.id })}
    >
      <Text tone="pencil">{t.hint}</Text>
      {ties.rows.map(({ field, remove }, index) => (
        <Stack key={index}>
          <TextField
            label={t.from(index + 1)}
            suggestions={usedBefore.slice(-SUGGESTED)}
            {...field('from')}
          />
          <TextField
            keypad="decimal"
            unit="m"
            label={t.distance(index + 1)}
            {...field('distanceM')}
          />
          <Button kind="quiet" icon={X} label={t.remove(index + 1)} onPress={remove} />
        </Stack>
      ))}
      <Button icon={Plus} label={t.add} onPress={() => ties.add(blank)} />
    </FormScreen>
  );
}
