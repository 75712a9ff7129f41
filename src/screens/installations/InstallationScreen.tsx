import CopyPlus from 'lucide-react-native/icons/copy-plus';
import pick from 'lodash/pick';
import { useState, type ReactElement } from 'react';
import type * as z from 'zod';
import { saveLinearInstallation, savePointInstallation } from '@/actions/contents';
import type { Preference } from '@/actions/preferences';
import { deleteEntries } from '@/actions/records';
import { formTexts, terms } from '@/i18n/texts';
import { likelyDayLaid } from '@/trench/edits/installations';
import type { FallUnit } from '@/trench/fall';
import { laidLine, layoutOf } from '@/trench/layout';
import { nameInTrench, pointName, type Installation } from '@/trench/names';
import type { TrenchRecords } from '@/trench/records';
import { linearInstallationSchema, pointInstallationSchema } from '@/trench/schema';
import { Choices, choicesOf } from '@/ui/Choices';
import { Notice } from '@/ui/Notice';
import { TextField } from '@/ui/TextField';
import { useLanguage } from '@/ui/useTexts';
import { FormScreen } from '../shared/forms/FormScreen';
import { onlyRemoved } from '../shared/forms/listIn';
import { PointPicker } from '../shared/forms/PointPicker';
import { draftOf, moveDraft, useDraftForm, type DraftAddress } from '../shared/forms/useDraftForm';
import { useSubject } from '../shared/forms/useSubject';
import { keepHabit } from '../shared/forms/useSuggestions';
import { RecordGone } from '../shared/navigation/Gone';
import { NeedsPoint } from '../shared/navigation/NeedsPoint';
import { trenchPath, type PageParams } from '../shared/navigation/routes';
import type { TrenchScreenProps } from '../shared/navigation/trenchRoute';
import { useCore, usePreference } from '../shared/state/useCore';
import { CrossingFields } from './CrossingFields';
import { addressOf, shapeFor, type Where } from './installationAddress';
import { installationForm, installationValues, type Start } from './installationForm';
import { LinearFields } from './LinearFields';
import { PipeSwatch } from './PipeName';
import { ProductFields, rememberProduct } from './ProductFields';

const fallUnitPreference: Preference<FallUnit> = {
  key: 'fallUnit',
  fallback: 'percent',
  schema: linearInstallationSchema.shape.fallUnit.unwrap(),
};

/** What the next pipe has from the one that it is like. Its marking and its fall are its own. */
const likeFields = [
  'type',
  'sizeMm',
  'material',
  'warningTape',
  'laidOn',
  'fromPointId',
  'toPointId',
] as const;

/** A new pipe runs the whole of the line it was begun from, or else of the main line. */
function blank(records: TrenchRecords, params: PageParams, { pointId }: Where, now: string): Start {
  const { lines, pointById } = layoutOf(records);
  const laid =
    (params.point && laidLine(records, pointById.get(pointId)?.lineId ?? '')) || lines[0];
  return {
    type: linearInstallationSchema.shape.type.safeParse(params.type).data,
    kind: pointInstallationSchema.shape.kind.safeParse(params.kind).data,
    laidOn: likelyDayLaid(records, now),
    pointId,
    wholeLineId: laid?.line.id,
    fromPointId: laid?.path[0]?.id,
    toPointId: laid?.points.at(-1)?.id,
  };
}

interface Props extends Pick<TrenchScreenProps, 'records' | 'params'> {
  edited: Installation | undefined;
  opensAt: Where;
}

function InstallationForm({ records, params, edited, opensAt }: Props): ReactElement {
  const { trench } = records;
  const core = useCore();
  const language = useLanguage();
  const { installation: t, at } = formTexts[language];
  const { field, linearType, pointKind } = terms[language];
  const [where, setWhere] = useState(opensAt);
  const [likeId, setLikeId] = useState<string>();
  const fallUnit = usePreference(fallUnitPreference);
  const like = records.linearInstallations.find(({ id }) => id === likeId);
  const start: Start = edited ?? {
    ...blank(records, params, where, core.now()),
    ...(like && { ...pick(like, likeFields), wholeLineId: like.wholeLineId }),
  };
  const initial = installationValues(
    where.shape,
    start.fallPct === undefined ? { ...start, fallUnit } : start,
    language,
  );
  const linear = where.shape === 'linear';

  function draftAt(place: Where): DraftAddress {
    const point = !edited && place.shape === 'point' && pointName(records, place.pointId);
    const title = point ? at(field.installation, point) : field.installation;
    return draftOf(
      trench,
      title,
      'installation',
      edited ? { record: edited.id } : addressOf(params, place),
    );
  }

  const form = useDraftForm({
    ...draftAt(where),
    schema: installationForm,
    initial,
    pinned: edited ? ['fallUnit'] : linear ? [...likeFields, 'extent', 'fallUnit'] : [],
  });
  const removed = onlyRemoved(initial, form.values, 'changes');
  const typeOrKind = linear ? form.values.type : form.values.kind;

  function moveTo(change: Partial<Where>): void {
    moveDraft(core, draftAt(where), draftAt({ ...where, ...change }));
    setWhere({ ...where, ...change });
    setLikeId(undefined);
  }

  async function save(input: z.output<typeof installationForm>): Promise<TrenchRecords> {
    const saved = await ('type' in input
      ? saveLinearInstallation(core, trench.id, { ...input, id: edited?.id })
      : savePointInstallation(core, trench.id, { ...input, id: edited?.id }));
    rememberProduct(core, typeOrKind, input, language);
    if ('type' in input && input.fallUnit) keepHabit(core, fallUnitPreference, input.fallUnit);
    return saved;
  }

  function confirmation(after: TrenchRecords): string {
    const added = (linear ? after.linearInstallations : after.pointInstallations).at(-1)!;
    const name = nameInTrench(after, added, language);
    return linear
      ? t.isSaved(name)
      : formTexts[language].savedAt(name, pointName(after, where.pointId));
  }

  const another = {
    label: t.saveAndAnother,
    icon: CopyPlus,
    stay: true,
    next: (_: unknown, after: TrenchRecords) => setLikeId(after.linearInstallations.at(-1)!.id),
  };

  return (
    <FormScreen
      title={field.installation}
      records={records}
      form={form}
      save={save}
      saved={edited ? undefined : confirmation}
      saveAnd={linear && !edited ? another : undefined}
      deletion={
        edited &&
        removed &&
        (() =>
          deleteEntries(core, trench.id, { table: 'linearInstallations', id: edited.id }, removed))
      }
      deletable={
        edited && {
          table: linear ? 'linearInstallations' : 'pointInstallations',
          id: edited.id,
          name: nameInTrench(records, edited, language),
        }
      }
      parentPath={trenchPath(trench.id, 'installations')}
    >
      {like && <Notice text={t.nextOne(nameInTrench(records, like, language))} />}
      {!edited && (
        <Choices
          label={t.where}
          choices={choicesOf(t.shape)}
          value={where.shape}
          onChange={(shape) => moveTo({ shape })}
        />
      )}
      {linear ? (
        <Choices<string>
          label={field.type}
          choices={choicesOf(linearType).map((choice) => ({
            ...choice,
            leading: <PipeSwatch type={choice.value} />,
          }))}
          {...form.field('type')}
        />
      ) : (
        <>
          {records.points.length === 0 && <NeedsPoint trenchId={trench.id} />}
          <PointPicker
            label={field.point}
            records={records}
            {...form.field('pointId')}
            {...(!edited && { onChange: (pointId: string) => moveTo({ pointId }) })}
          />
          <Choices<string>
            label={field.kind}
            choices={choicesOf(pointKind)}
            {...form.field('kind')}
          />
          <CrossingFields records={records} form={form} isNew={!edited} />
        </>
      )}
      <ProductFields typeOrKind={typeOrKind} field={form.field} />
      {linear && <LinearFields records={records} form={form} />}
      <TextField optional keypad="note" label={field.note} {...form.field('note')} />
    </FormScreen>
  );
}

export function InstallationScreen(props: TrenchScreenProps): ReactElement {
  const { records, params } = props;
  const all = [...records.linearInstallations, ...records.pointInstallations];
  const { record, point, gone } = useSubject(props, all);
  if (gone) return <RecordGone />;
  const shape = record ? ('type' in record ? 'linear' : 'point') : shapeFor(params);
  const opensAt = { shape, pointId: point?.id ?? '' } as const;
  const key = record?.id ?? `${opensAt.pointId} ${params.type} ${params.kind} ${shape}`;
  return <InstallationForm key={key} {...{ records, params, opensAt }} edited={record} />;
}
