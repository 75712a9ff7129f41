import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ComponentProps, ReactElement } from 'react';
import { joined } from '@/i18n/format';
import { formTexts, terms } from '@/i18n/texts';
import { layoutOf, routeOf } from '@/trench/layout';
import { lineName } from '@/trench/names';
import type { TrenchRecords } from '@/trench/records';
import { Button } from '@/ui/Button';
import { Choices, choicesOf } from '@/ui/Choices';
import { Fold } from '@/ui/Fold';
import { Section } from '@/ui/Section';
import { Stack } from '@/ui/Stack';
import { TextField } from '@/ui/TextField';
import { useLanguage } from '@/ui/useTexts';
import { listIn } from '../shared/forms/listIn';
import { PointPicker } from '../shared/forms/PointPicker';
import type { DraftForm } from '../shared/forms/useDraftForm';
import { BETWEEN, type InstallationValues } from './installationForm';

const fallUnits = { percent: '%', permille: '‰', ratio: '1:n' };

interface Props {
  records: TrenchRecords;
  form: DraftForm<InstallationValues, unknown>;
}

type PointField = Pick<ComponentProps<typeof PointPicker>, 'value' | 'error' | 'onChange'>;

/** Round a ring there are two ways between two points, so the one taken is spelled out. */
export function EndFields(props: {
  records: TrenchRecords;
  from: PointField;
  to: PointField;
}): ReactElement {
  const { records, from, to } = props;
  const language = useLanguage();
  const { field } = terms[language];
  const names = routeOf(records, { fromPointId: from.value, toPointId: to.value }).map(
    ({ name }) => name,
  );
  if (names.length > 6) names.splice(3, names.length - 5, '…');
  const route =
    names.length > 2 ? formTexts[language].installation.route(names.join(' – ')) : undefined;
  return (
    <>
      <PointPicker label={field.fromPoint} records={records} {...from} />
      <PointPicker label={field.toPoint} hint={route} records={records} {...to} />
    </>
  );
}

function Changes({ records, form }: Props): ReactElement | null {
  const language = useLanguage();
  const t = formTexts[language].installation;
  const { extent, ...ends } = form.values;
  const route = [...new Set(routeOf(records, { ...ends, wholeLineId: extent }))];
  const changes = listIn(form, 'changes');
  if (route.length === 0 && changes.rows.length === 0) return null;
  return (
    <Section title={terms[language].field.changes}>
      {changes.rows.map(({ field, remove }, index) => (
        <Stack key={index}>
          <PointPicker
            label={t.changeAt(index + 1)}
            records={records}
            among={route}
            {...field('pointId')}
          />
          <TextField keypad="note" label={t.change(index + 1)} {...field('note')} />
          <Button kind="quiet" icon={X} label={t.removeChange(index + 1)} onPress={remove} />
        </Stack>
      ))}
      <Button
        icon={Plus}
        label={t.addChange}
        onPress={() => changes.add({ pointId: '', note: '' })}
      />
    </Section>
  );
}

/** The types that run by gravity. Any other has its fall folded away. */
const sloping = ['sewer', 'stormwater', 'combined', 'drain'];
/** The types that are laid several alike. */
const marked = ['duct', 'cable'];

/** What a pipe or cable has that a part at a point has not. */
export function LinearFields({ records, form }: Props): ReactElement {
  const language = useLanguage();
  const t = formTexts[language].installation;
  const { field, warningTape, wholeLine } = terms[language];
  const { values, errors } = form;
  const { lines, points } = layoutOf(records);
  const extents = lines.map(({ line }) => ({
    value: line.id,
    label: lines.length === 1 ? wholeLine : t.wholeOf(lineName(line, language)),
  }));
  if (points.length >= 2) extents.push({ value: BETWEEN, label: t.between });
  const [hasFall, hasMarking] = [sloping.includes(values.type), marked.includes(values.type)];
  const fall = (
    <Stack>
      <TextField
        optional
        keypad="decimal"
        label={field.fall}
        unit={fallUnits[values.fallUnit]}
        {...form.field('fall')}
      />
      <Choices label={t.fallUnit} choices={choicesOf(fallUnits)} {...form.field('fallUnit')} />
    </Stack>
  );
  const marking = (
    <TextField
      optional
      label={field.marking}
      suggestions={hasMarking ? t.colours : []}
      {...form.field('marking')}
    />
  );
  const folded = [
    values.laidOn ? t.laid(values.laidOn) : field.laidOn,
    !hasMarking && field.marking,
    !hasFall && field.fall,
  ];
  return (
    <>
      {hasMarking && marking}
      {hasFall && fall}
      <Choices
        label={field.warningTape}
        choices={choicesOf(warningTape)}
        {...form.field('warningTape')}
      />
      <Choices label={t.extent} choices={extents} {...form.field('extent')} />
      {values.extent === BETWEEN && (
        <EndFields
          records={records}
          from={form.field('fromPointId')}
          to={form.field('toPointId')}
        />
      )}
      <Fold
        label={joined(folded, ' · ')}
        open={!!(errors.laidOn || (!hasMarking && values.marking) || (!hasFall && values.fall))}
      >
        <TextField optional label={field.laidOn} {...form.field('laidOn')} />
        {!hasMarking && marking}
        {!hasFall && fall}
      </Fold>
      <Changes records={records} form={form} />
    </>
  );
}
