import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactElement } from 'react';
import { addDepths, saveDepth } from '@/actions/contents';
import { formTexts, terms } from '@/i18n/texts';
import { pipesAt } from '@/trench/depths';
import { pointName } from '@/trench/names';
import type { TrenchRecords } from '@/trench/records';
import type { Depth } from '@/trench/schema';
import { Choices, choicesOf } from '@/ui/Choices';
import { Section } from '@/ui/Section';
import { TextField } from '@/ui/TextField';
import { useLanguage } from '@/ui/useTexts';
import { usePhotoCapture } from '../photos/usePhotoCapture';
import { FormScreen } from '../shared/forms/FormScreen';
import { PointPicker } from '../shared/forms/PointPicker';
import { draftOf, moveDraft, useDraftForm, type DraftAddress } from '../shared/forms/useDraftForm';
import { useSubject } from '../shared/forms/useSubject';
import { RecordGone } from '../shared/navigation/Gone';
import { NeedsPoint } from '../shared/navigation/NeedsPoint';
import { trenchPath } from '../shared/navigation/routes';
import { SectionScreen } from '../shared/navigation/SectionScreen';
import type { TrenchScreenProps } from '../shared/navigation/trenchRoute';
import { useCore, useEntitled } from '../shared/state/useCore';
import { OneDepth, PipeDepths } from './DepthFields';
import { depthForm, depthValues } from './depthValues';

interface Props {
  records: TrenchRecords;
  depth: Depth | undefined;
  firstPointId: string;
}

function DepthForm({ records, depth, firstPointId }: Props): ReactElement {
  const { trench } = records;
  const core = useCore();
  const language = useLanguage();
  const [t, { field, measuredFrom }] = [formTexts[language], terms[language]];
  const entitled = useEntitled();
  const camera = usePhotoCapture(records);
  const [pointId, setPointId] = useState(firstPointId);
  const titleAt = (point: string): string => t.at(field.depth, pointName(records, point));
  const draftAt = (point: string): DraftAddress =>
    draftOf(trench, titleAt(point), 'depth', depth ? { record: depth.id } : { point });
  const form = useDraftForm({
    ...draftAt(pointId),
    schema: depthForm(records),
    initial: depthValues(records, depth?.pointId ?? pointId, depth),
    pinned: depth ? [] : ['reference', 'installationId', 'measuredFrom'],
  });
  const { values } = form;
  const passing = depth ? [] : pipesAt(records, pointId);
  // A figure that was typed stays in sight, also at a point that its pipe does not reach.
  const pipes = records.linearInstallations.filter(
    (pipe) => (passing.length > 1 && passing.includes(pipe)) || values.pipeDepths[pipe.id],
  );
  const hasPipes = pipes.length > 0;
  const autoFocus = entitled && !depth && pointId === firstPointId;
  const name = pointName(records, values.pointId);

  function stepTo(next: string): void {
    if (depth) return form.set({ pointId: next });
    moveDraft(core, draftAt(pointId), draftAt(next));
    setPointId(next);
  }

  const saveAndPhoto = {
    label: t.depth.saveAndPhoto,
    icon: Camera,
    next: () => camera.takePhoto(pointId),
  };
  const oneDepth = (
    <OneDepth
      {...{ records, form }}
      isNew={!depth}
      isExtra={hasPipes}
      autoFocus={autoFocus && !hasPipes}
    />
  );

  return (
    <FormScreen
      title={titleAt(values.pointId)}
      records={records}
      form={form}
      save={(depths) =>
        depth
          ? saveDepth(core, trench.id, { ...depths[0]!, id: depth.id })
          : addDepths(core, trench.id, depths)
      }
      saved={(after) =>
        t.depth.saved(Math.max(1, after.depths.length - records.depths.length), name)
      }
      saveAnd={!depth && camera.cameraAllowed ? saveAndPhoto : undefined}
      deletable={depth && { table: 'depths', id: depth.id, name: t.depth.this }}
      parentPath={trenchPath(trench.id, 'depths')}
    >
      {hasPipes && <PipeDepths {...{ records, form, pipes, autoFocus }} />}
      {hasPipes ? <Section title={t.depth.toSomethingElse}>{oneDepth}</Section> : oneDepth}
      <Choices<string>
        label={field.measuredFrom}
        choices={choicesOf(measuredFrom)}
        {...form.field('measuredFrom')}
      />
      <PointPicker label={field.point} records={records} value={values.pointId} onChange={stepTo} />
      <TextField optional keypad="note" label={field.note} {...form.field('note')} />
    </FormScreen>
  );
}

export function DepthScreen(props: TrenchScreenProps): ReactElement {
  const { records } = props;
  const language = useLanguage();
  const { record, point, gone } = useSubject(props, records.depths);
  const pointId = record?.pointId ?? point?.id;
  if (gone) return <RecordGone />;
  if (!pointId) {
    return (
      <SectionScreen trench={records.trench} title={terms[language].field.depth}>
        <NeedsPoint trenchId={records.trench.id} />
      </SectionScreen>
    );
  }
  return (
    <DepthForm
      key={record?.id ?? pointId}
      records={records}
      depth={record}
      firstPointId={pointId}
    />
  );
}
