import * as z from 'zod';
import { formTexts } from '@/i18n/texts';
import { pipesAt, usualReference, usualSurface, type DepthWay } from '@/trench/depths';
import type { Input } from '@/trench/edits/rows';
import type { Tables } from '@/trench/records';
import { depthSchema, type Depth } from '@/trench/schema';
import { reject, typedNumber, typedText } from '../shared/forms/typed';

export interface DepthValues {
  pointId: string;
  /** By the pipe's id, where several pass. */
  pipeDepths: Record<string, string>;
  /** Only for the pipes whose usual reference the user has overruled. */
  pipeReferences: Record<string, Depth['reference']>;
  depthCm: string;
  reference: Depth['reference'];
  /** What `depthCm` was measured to: a pipe, a part, or nothing. */
  installationId: string;
  measuredFrom: string;
  note: string;
}

export function depthValues(records: Tables, pointId: string, depth?: Depth): DepthValues {
  const [pipe, second] = depth ? [] : pipesAt(records, pointId);
  const subjectId = depth ? (depth.partId ?? depth.installationId) : second ? undefined : pipe?.id;
  return {
    pointId,
    pipeDepths: {},
    pipeReferences: {},
    depthCm: String(depth?.depthCm ?? ''),
    reference: depth?.reference ?? usualReference(records, subjectId),
    installationId: subjectId ?? '',
    measuredFrom: depth ? (depth.measuredFrom ?? '') : usualSurface(records),
    note: depth?.note ?? '',
  };
}

const { shape } = depthSchema;

/** How the form's own `depthCm` was measured. */
export function wayOf(
  records: Tables,
  values: Pick<DepthValues, 'installationId' | 'reference'> & { measuredFrom?: string },
): DepthWay {
  const id = values.installationId || undefined;
  const isPart = records.pointInstallations.some((part) => part.id === id);
  return {
    reference: values.reference,
    measuredFrom: shape.measuredFrom.safeParse(values.measuredFrom).data,
    [isPart ? 'partId' : 'installationId']: id,
  };
}

const figure = typedNumber(shape.depthCm.optional(), 'cm');
const fields = z.object({
  pointId: shape.pointId,
  pipeDepths: z.record(z.string(), figure),
  pipeReferences: z.record(z.string(), shape.reference),
  depthCm: figure,
  reference: shape.reference,
  installationId: z.string(),
  measuredFrom: typedText(shape.measuredFrom),
  note: typedText(shape.note),
});

/** Gives a depth for each field that was filled in. There is at least one. */
export function depthForm(records: Tables): z.ZodType<Input<'depths'>[], unknown> {
  return fields.transform((values, context) => {
    const { pointId, measuredFrom, note } = values;
    const toPipes = records.linearInstallations.map(({ id }) => ({
      installationId: id,
      depthCm: values.pipeDepths[id],
      reference: values.pipeReferences[id] ?? usualReference(records, id),
    }));
    const depths = [...toPipes, { ...wayOf(records, values), depthCm: values.depthCm }].flatMap(
      ({ depthCm, ...way }) =>
        depthCm === undefined ? [] : { ...way, pointId, depthCm, measuredFrom, note },
    );
    if (depths.length > 0) return depths;
    const hasSeveral = pipesAt(records, pointId).length > 1;
    return reject(
      context,
      (t, language) => (hasSeveral ? formTexts[language].depth.needsOne : t.required),
      ['depthCm'],
    );
  });
}
