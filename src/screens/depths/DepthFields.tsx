import omit from 'lodash/omit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { contentTexts, formTexts, terms } from '@/i18n/texts';
import { pipesAt, usualReference } from '@/trench/depths';
import { nameInTrench, pointName } from '@/trench/names';
import type { Tables } from '@/trench/records';
import type { Depth, LinearInstallation } from '@/trench/schema';
import { describeDepth } from '@/trench/wording';
import { Button } from '@/ui/Button';
import { Choices, choicesOf } from '@/ui/Choices';
import { Across, Stack } from '@/ui/Stack';
import { TextField } from '@/ui/TextField';
import { useTextScale } from '@/ui/textScale';
import { useLanguage } from '@/ui/useTexts';
import { PipeSwatch } from '../installations/PipeName';
import type { DraftForm } from '../shared/forms/useDraftForm';
import { wayOf, type DepthValues } from './depthValues';

interface Props {
  records: Tables;
  form: DraftForm<DepthValues, unknown>;
  autoFocus: boolean;
}

/** A field for each pipe, and one button that fills them with the figures of the last point. */
export function PipeDepths(props: Props & { pipes: LinearInstallation[] }): ReactElement {
  const { records, form, pipes } = props;
  const language = useLanguage();
  const t = formTexts[language].depth;
  const flexBasis = 120 * useTextScale();
  const { pointId, pipeDepths, pipeReferences } = form.values;
  const referenceOf = (id: string): Depth['reference'] =>
    pipeReferences[id] ?? usualReference(records, id);
  const earlier = records.depths.filter(
    ({ installationId, reference }) =>
      pipes.some(({ id }) => id === installationId) && reference === referenceOf(installationId!),
  );
  const lastPointId = earlier.at(-1)?.pointId;
  const last = Object.fromEntries(
    earlier
      .filter((depth) => depth.pointId === lastPointId && lastPointId !== pointId)
      .map((depth) => [depth.installationId!, String(depth.depthCm)]),
  );
  const lastFigures = pipes.flatMap(({ id }) => last[id] ?? []).join(' · ');

  return (
    <Stack gap="m">
      {pipes.map((pipe, index) => (
        <Across key={pipe.id} style={styles.pipe}>
          <View style={[styles.figure, { flexBasis }]}>
            <TextField
              autoFocus={props.autoFocus && index === 0}
              keypad="whole"
              unit="cm"
              leading={<PipeSwatch type={pipe.type} />}
              label={nameInTrench(records, pipe, language)}
              value={pipeDepths[pipe.id] ?? ''}
              error={form.errors[`pipeDepths.${pipe.id}`]}
              onChange={(cm) => {
                const others = omit(pipeDepths, [pipe.id]);
                form.set({ pipeDepths: cm ? { ...others, [pipe.id]: cm } : others });
              }}
            />
          </View>
          <Choices<Depth['reference']>
            label={terms[language].field.measuredTo}
            choices={choicesOf(t.shortReference)}
            value={referenceOf(pipe.id)}
            onChange={(to) => form.set({ pipeReferences: { ...pipeReferences, [pipe.id]: to } })}
          />
        </Across>
      ))}
      {!!lastFigures && (
        <Button
          kind="choice"
          label={t.asAt(pointName(records, lastPointId), lastFigures)}
          onPress={() => form.set({ pipeDepths: { ...last, ...pipeDepths } })}
        />
      )}
    </Stack>
  );
}

/** One figure, and what it was measured to. Beside the pipes' own fields it starts out small. */
export function OneDepth(props: Props & { isNew: boolean; isExtra: boolean }): ReactElement {
  const { records, form, isNew, isExtra } = props;
  const { values } = form;
  const language = useLanguage();
  const { field, depthReference } = terms[language];
  const way = wayOf(records, values);
  const passing = pipesAt(records, values.pointId);
  const subjects = [...records.linearInstallations, ...records.pointInstallations]
    .filter(
      (each) =>
        each.id === values.installationId ||
        ('type' in each ? passing.includes(each) : each.pointId === values.pointId),
    )
    .map((each) => ({
      value: each.id,
      label: nameInTrench(records, each, language),
      leading: 'type' in each && <PipeSwatch type={each.type} />,
    }));
  const last = records.depths.findLast(
    (depth) => depth.installationId === way.installationId && !depth.partId && !way.partId,
  );
  const isInUse = !isExtra || values.depthCm !== '';

  function chooseSubject(installationId: string): void {
    const isUsual =
      values.reference === usualReference(records, values.installationId || undefined);
    const reference = usualReference(records, installationId || undefined);
    form.set(isNew && isUsual ? { installationId, reference } : { installationId });
  }

  function chooseReference(reference: Depth['reference']): void {
    form.set(reference === 'trench_bottom' ? { reference, installationId: '' } : { reference });
  }

  return (
    <>
      <TextField
        large={!isExtra}
        autoFocus={props.autoFocus}
        keypad="whole"
        unit="cm"
        label={field.depth}
        // The keyboard covers the choices below, and what is saved must be in sight.
        hint={isInUse ? describeDepth(records, way, language) : undefined}
        suggestions={isNew && !isExtra && last ? [String(last.depthCm)] : []}
        {...form.field('depthCm')}
      />
      {isInUse && (subjects.length > 0 || values.installationId !== '') && (
        <Choices
          label={field.installation}
          choices={[...subjects, { value: '', label: formTexts[language].notGiven }]}
          value={values.installationId}
          onChange={chooseSubject}
        />
      )}
      {isInUse && (
        <Choices
          label={field.measuredTo}
          choices={choicesOf({
            ...depthReference,
            ...(way.partId && contentTexts[language].partReference),
          })}
          value={values.reference}
          onChange={chooseReference}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ pipe: { alignItems: 'flex-end' }, figure: { flexGrow: 1 } });
