import uniq from 'lodash/uniq';
import type { Language } from '@/i18n/language';
import { reportTexts } from '@/i18n/texts/report';
import { terms } from '@/i18n/texts/terms';
import type { Tables } from '@/trench/records';
import type { LinearInstallation } from '@/trench/schema';
import { linearPaint, symbolShape } from '../installationStyle';
import { rectangle, segment } from '../paths';
import { group, path, type Shape } from '../shapes';
import { dimensionPaint, dimensionPath } from './dimensions';
import { areaPaints } from './planAreas';
import { centreLinePaint, PIPE_WIDTH, trenchPaint } from './planLines';
import { dotShape, SYMBOL_SIZE } from './planPoints';

export const SAMPLE_WIDTH = 26;

export interface LegendEntry {
  /** Runs from x 0 to `SAMPLE_WIDTH`, centred on y 0. */
  sample: Shape;
  name: string;
}

const stroke = segment(0, 0, SAMPLE_WIDTH, 0);
const middle = [SAMPLE_WIDTH / 2, 0] as const;

export function pipeSample(type: LinearInstallation['type']): Shape {
  return path(stroke, linearPaint(type, PIPE_WIDTH));
}

/** What this trench's plan shows, and nothing else. */
export function legend(records: Tables, language: Language): LegendEntry[] {
  const { linearCode, linearType, pointKind, areaKind, field } = terms[language];
  const t = reportTexts[language];
  const taped =
    records.areas.some((area) => area.taped) || records.points.some((point) => point.measurements);
  const band = [path(stroke, { ...trenchPaint, strokeWidth: 8 }), path(stroke, centreLinePaint)];
  const box = rectangle({ x: 0, y: -4, width: SAMPLE_WIDTH, height: 8 });
  const dimension = path(dimensionPath(SAMPLE_WIDTH, 0), dimensionPaint);
  return [
    { sample: group(band, {}), name: t.trench },
    { sample: dotShape([middle]), name: field.point },
    ...uniq(records.linearInstallations.map(({ type }) => type)).map((type) => ({
      sample: pipeSample(type),
      name: `${linearCode[type]}  ${linearType[type]}`,
    })),
    ...uniq(records.pointInstallations.map(({ kind }) => kind)).map((kind) => ({
      sample: symbolShape(kind, middle, SYMBOL_SIZE - 1),
      name: pointKind[kind],
    })),
    ...uniq(records.areas.map(({ kind }) => kind)).map((kind) => ({
      sample: path(box, areaPaints[kind]),
      name: areaKind[kind],
    })),
    ...(taped ? [{ sample: dimension, name: t.measuredByTape }] : []),
  ];
}
