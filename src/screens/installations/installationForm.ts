import * as z from 'zod';
import { formatDay, formatNumber } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import { formTexts, refusalTexts } from '@/i18n/texts';
import type { Input } from '@/trench/edits/rows';
import { toFallPct, typedFall, unitOf, type FallUnit } from '@/trench/fall';
import {
  changeSchema,
  depthSchema,
  linearInstallationSchema,
  pointInstallationSchema,
  type LinearInstallation,
  type PointInstallation,
} from '@/trench/schema';
import { reject, typedDay, typedNumber, typedText } from '../shared/forms/typed';

const [linear, atPoint] = [linearInstallationSchema.shape, pointInstallationSchema.shape];

/** The `extent` of a pipe that does not run the whole of a line. */
export const BETWEEN = '';

/** What a pipe is, wherever it lies. */
export const productFields = {
  type: typedText(linear.type),
  sizeMm: typedNumber(linear.sizeMm, 'mm'),
  material: typedText(linear.material),
  marking: typedText(linear.marking),
};

const unitMarks: [FallUnit, RegExp][] = [
  ['ratio', /^\s*1\s*[:/]/],
  ['percent', /(%|prosent|per ?cent)\s*$/i],
  ['permille', /(‰|promille|per ?mille?|[o0]\/[o0]{2}|mm\s*\/\s*m)\s*$/i],
];

/** A unit typed with the number, as in "1:200" or "17 ‰", wins over the chosen one. */
function splitFall(fall: string, chosen: FallUnit): { fall: string; fallUnit: FallUnit } {
  const [fallUnit, mark] = unitMarks.find(([, each]) => each.test(fall)) ?? [chosen, ''];
  return { fall: fall.replace(mark, ''), fallUnit };
}

const linearForm = z
  .object({
    ...productFields,
    shape: z.literal('linear'),
    laidOn: typedDay,
    note: typedText(linear.note),
    fall: typedNumber(z.number().min(-100_000).max(100_000).optional(), '%'),
    fallUnit: linear.fallUnit.unwrap(),
    warningTape: linear.warningTape,
    extent: z.string(),
    fromPointId: z.string(),
    toPointId: z.string(),
    changes: z.array(
      z.object({
        pointId: typedText(changeSchema.shape.pointId),
        note: typedText(changeSchema.shape.note),
      }),
    ),
  })
  .transform(({ shape, fall, extent, ...fields }, context) => {
    const fallPct = fall === undefined ? undefined : toFallPct(fall, fields.fallUnit);
    if (!linear.fallPct.safeParse(fallPct).success) {
      reject(context, (_, language) => formTexts[language].installation.impossibleFall, ['fall']);
    }
    const whole = extent !== BETWEEN;
    if (!whole && fields.fromPointId === fields.toPointId) {
      reject(context, (_, language) => refusalTexts[language].samePoint, ['toPointId']);
    }
    const input: Input<'linearInstallations'> = {
      ...fields,
      fallPct,
      fallUnit: fallPct === undefined ? undefined : fields.fallUnit,
      ...(whole && { wholeLineId: extent, fromPointId: undefined, toPointId: undefined }),
    };
    return input;
  });

const pointForm = z.object({
  shape: z.literal('point'),
  sizeMm: typedNumber(atPoint.sizeMm, 'mm'),
  material: typedText(atPoint.material),
  owner: typedText(atPoint.owner),
  crossingDeg: typedNumber(atPoint.crossingDeg, '°'),
  depthCm: typedNumber(depthSchema.shape.depthCm.optional(), 'cm'),
  note: typedText(atPoint.note),
  kind: typedText(atPoint.kind),
  pointId: typedText(atPoint.pointId),
});

export const installationForm = z.preprocess(
  (values: InstallationValues) => ({ ...values, ...splitFall(values.fall, values.fallUnit) }),
  z.discriminatedUnion('shape', [linearForm, pointForm]),
);

export interface InstallationValues {
  shape: 'linear' | 'point';
  type: string;
  kind: string;
  sizeMm: string;
  material: string;
  marking: string;
  laidOn: string;
  owner: string;
  crossingDeg: string;
  depthCm: string;
  note: string;
  pointId: string;
  fall: string;
  fallUnit: FallUnit;
  warningTape: LinearInstallation['warningTape'];
  /** The id of a line, or `BETWEEN`. */
  extent: string;
  fromPointId: string;
  toPointId: string;
  changes: LinearInstallation['changes'];
}

export type Start = Partial<LinearInstallation & PointInstallation>;

export function installationValues(
  shape: InstallationValues['shape'],
  start: Start,
  language: Language,
): InstallationValues {
  const { type = '', kind = '', material = '', note = '', pointId = '' } = start;
  const { warningTape = 'unknown', fromPointId = '', toPointId = '', changes = [] } = start;
  return {
    ...{ shape, type, kind, material, note, pointId, warningTape, fromPointId, toPointId, changes },
    sizeMm: String(start.sizeMm ?? ''),
    marking: start.marking ?? '',
    laidOn: start.laidOn ? formatDay(start.laidOn, language) : '',
    owner: start.owner ?? '',
    crossingDeg: start.crossingDeg === undefined ? '' : formatNumber(start.crossingDeg, language),
    depthCm: '',
    fall: typedFall(start, language),
    fallUnit: unitOf(start),
    extent: start.wholeLineId ?? BETWEEN,
  };
}
