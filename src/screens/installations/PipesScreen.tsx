import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { addPipes, lastSuchJob } from '@/actions/contents';
import { formatDay } from '@/i18n/format';
import { formTexts, terms } from '@/i18n/texts';
import { likelyDayLaid } from '@/trench/edits/installations';
import { layoutOf, routeOf } from '@/trench/layout';
import { installationName } from '@/trench/names';
import type { TrenchRecords } from '@/trench/records';
import { linearInstallationSchema, type LinearInstallation, type Trench } from '@/trench/schema';
import { Button, IconButton } from '@/ui/Button';
import { Checkbox, Choices, choicesOf } from '@/ui/Choices';
import { Field } from '@/ui/Field';
import { Fold } from '@/ui/Fold';
import { Sheet } from '@/ui/Sheet';
import { Across, Stack } from '@/ui/Stack';
import { TextField } from '@/ui/TextField';
import { useTextScale } from '@/ui/textScale';
import { useLanguage } from '@/ui/useTexts';
import { FormScreen } from '../shared/forms/FormScreen';
import { listIn } from '../shared/forms/listIn';
import { reject, typedDay } from '../shared/forms/typed';
import { draftOf, useDraftForm } from '../shared/forms/useDraftForm';
import { trenchPath } from '../shared/navigation/routes';
import type { TrenchScreenProps } from '../shared/navigation/trenchRoute';
import { useCore } from '../shared/state/useCore';
import { productFields } from './installationForm';
import { OtherTrenches } from './OtherTrenches';
import { PipeSwatch } from './PipeName';
import { ProductFields } from './ProductFields';

type Product = Pick<LinearInstallation, 'type' | 'sizeMm' | 'material' | 'marking'>;

/** A type, so that it counts as a row of strings. */
type Offered = { type: Product['type'] } & Record<
  'sizeMm' | 'material' | 'marking' | 'ticked',
  string
>;

const offered = (
  { type, sizeMm, material = '', marking = '' }: Product,
  ticked = true,
): Offered => ({
  ...{ type, material, marking },
  sizeMm: String(sizeMm ?? ''),
  ticked: ticked ? 'yes' : '',
});

const water = offered({ type: 'water', sizeMm: 32, material: 'PE' });
const duct = offered({ type: 'duct', sizeMm: 40, material: 'PE' });
const gravity = { sizeMm: 110, material: 'PVC' };
const usualPipes: Record<Trench['purpose'], Offered[]> = {
  water_sewer: [
    water,
    offered({ type: 'sewer', ...gravity }),
    offered({ type: 'stormwater', ...gravity }),
  ],
  drainage: [
    offered({ type: 'drain', sizeMm: 110, material: 'PE' }),
    offered({ type: 'stormwater', ...gravity }, false),
  ],
  cable: [duct, offered({ type: 'cable' }, false)],
  other: [water, duct, offered({ type: 'cable' })].map((pipe) => ({ ...pipe, ticked: '' })),
};

/** Those that lay only in a side trench are offered too, but not ticked. */
function pipesOf(other: TrenchRecords): Offered[] {
  const mainId = layoutOf(other).lines[0]?.line.id;
  const isInMain = (pipe: LinearInstallation): boolean =>
    pipe.wholeLineId === mainId ||
    routeOf(other, pipe).filter(({ lineId }) => lineId === mainId).length > 1;
  return other.linearInstallations.map((pipe) => offered(pipe, isInMain(pipe)));
}

/** So that opening the form a second time does not lay the same pipes again. */
const untickLaid = (pipes: Offered[], { linearInstallations }: TrenchRecords): Offered[] =>
  pipes.map((pipe) =>
    linearInstallations.some(({ type }) => type === pipe.type) ? { ...pipe, ticked: '' } : pipe,
  );

const schema = z
  .object({
    pipes: z.array(z.object({ ...productFields, ticked: z.string() })),
    warningTape: linearInstallationSchema.shape.warningTape,
    laidOn: typedDay,
  })
  .transform(({ pipes, ...shared }, context) => {
    const ticked = pipes.filter((pipe) => pipe.ticked);
    if (ticked.length > 0) return ticked.map((pipe) => ({ ...pipe, ...shared, changes: [] }));
    return reject(context, (_, language) => formTexts[language].pipes.needsOne, ['pipes']);
  });

function PipesForm(props: {
  records: TrenchRecords;
  last: TrenchRecords | undefined;
}): ReactElement {
  const { records, last } = props;
  const { trench } = records;
  const core = useCore();
  const language = useLanguage();
  const { pipes: t, copy, installation } = formTexts[language];
  const { field, warningTape } = terms[language];
  const flexBasis = 200 * useTextScale();
  const [copying, setCopying] = useState(false);
  const [changing, setChanging] = useState<number>();
  const form = useDraftForm({
    ...draftOf(trench, t.title, 'pipes'),
    schema,
    initial: {
      source: last?.trench.name ?? '',
      pipes: untickLaid(last ? pipesOf(last) : usualPipes[trench.purpose], records),
      warningTape: 'unknown',
      laidOn: formatDay(likelyDayLaid(records, core.now()), language),
    },
    pinned: ['source', 'pipes', 'laidOn'],
  });
  const { source, pipes, laidOn } = form.values;
  const wholeLineId = layoutOf(records).lines[0]?.line.id;

  const rows = listIn(form, 'pipes').rows.map((row, index) => {
    const { type, material, marking, sizeMm } = pipes[index]!;
    const product = {
      type,
      material,
      marking,
      sizeMm: productFields.sizeMm.safeParse(sizeMm).data,
    };
    const name = installationName(product, language);
    const isWrong = Object.keys(form.errors).some((path) => path.startsWith(`pipes.${index}.`));
    return (
      <Stack key={index}>
        <Across style={styles.pipe}>
          <View style={[styles.name, { flexBasis }]}>
            <Checkbox
              label={name}
              leading={<PipeSwatch type={type} />}
              value={!!row.field('ticked').value}
              onChange={(ticked) => row.field('ticked').onChange(ticked ? 'yes' : '')}
            />
          </View>
          <IconButton
            icon={Pencil}
            label={t.changeOne(name)}
            selected={changing === index}
            onPress={() => setChanging(changing === index ? undefined : index)}
          />
        </Across>
        {(changing === index || isWrong) && (
          <>
            <ProductFields typeOrKind={type} field={row.field} />
            <TextField optional label={field.marking} {...row.field('marking')} />
          </>
        )}
      </Stack>
    );
  });

  return (
    <FormScreen
      title={t.title}
      records={records}
      form={form}
      save={(inputs) =>
        addPipes(
          core,
          trench.id,
          inputs.map((pipe) => ({ ...pipe, wholeLineId })),
        )
      }
      saved={t.saved(pipes.filter(({ ticked }) => ticked).length)}
      parentPath={trenchPath(trench.id, 'installations')}
    >
      <Field label={source ? t.asIn(source) : t.usual} error={form.errors.pipes}>
        <Stack>{rows}</Stack>
      </Field>
      <Choices<string>
        label={field.warningTape}
        choices={choicesOf(warningTape)}
        {...form.field('warningTape')}
      />
      <Fold label={laidOn ? installation.laid(laidOn) : field.laidOn} open={!!form.errors.laidOn}>
        <TextField optional label={field.laidOn} {...form.field('laidOn')} />
      </Fold>
      <Button icon={Copy} label={copy} onPress={() => setCopying(true)} />
      {copying && (
        <Sheet list title={copy} onClose={() => setCopying(false)}>
          <OtherTrenches
            trenchId={trench.id}
            having="linearInstallations"
            none={t.nothingToCopy}
            onChoose={(other) => {
              form.set({ source: other.trench.name, pipes: untickLaid(pipesOf(other), records) });
              setCopying(false);
            }}
          />
        </Sheet>
      )}
    </FormScreen>
  );
}

/** The pipes of the last such job, or of any other, to confirm. What was measured there stays there. */
export function PipesScreen({ records }: TrenchScreenProps): ReactElement | null {
  const { id, purpose } = records.trench;
  const core = useCore();
  const [found, setFound] = useState<{ last?: TrenchRecords }>();
  useEffect(() => {
    // If that job cannot be read, the usual pipes are offered.
    lastSuchJob(core, { id, purpose }).then(
      (last) => setFound({ last }),
      () => setFound({}),
    );
  }, [core, id, purpose]);
  return found ? <PipesForm records={records} last={found.last} /> : null;
}

const styles = StyleSheet.create({
  pipe: { justifyContent: 'flex-end' },
  name: { flexGrow: 1, maxWidth: '100%' },
});
