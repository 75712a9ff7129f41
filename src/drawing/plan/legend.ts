import uniq from 'lodash/uniq';
import { joined } from '@/i18n/format';
import { reportTexts, terms } from '@/i18n/texts';
import { stretchExtent, stretchName } from '@/trench/backfill';
import { circleM, holdOf } from '@/trench/fit/holds';
import type { LinearInstallation } from '@/trench/schema';
import { lettering } from '../inks';
import { linearPaint, symbolShape } from '../installationStyle';
import { circle, rectangle, segment } from '../paths';
import { group, path, type Shape } from '../shapes';
import { shortened } from '../textWidth';
import type { PlanSubject } from './Canvas';
import { dimensionPaint, dimensionPath } from './dimensions';
import { areaPaints } from './planAreas';
import { centreLinePaint, PIPE_WIDTH, stretchTint, TRENCH_TINT } from './planLines';
import { accuracyPaint, crossingPaint, dotShape, SYMBOL_SIZE } from './planPoints';

export const SAMPLE_WIDTH = 24;
/** Any more are named only on the plan and over their cross-sections. */
const MOST_STRETCHES = 6;

export interface LegendEntry {
  /** Runs from x 0 to `width`, centred on y 0. */
  sample: Shape;
  width: number;
  name: string;
}

const stroke = segment(0, 0, SAMPLE_WIDTH, 0);
const middle = [5, 0] as const;
const long = (sample: Shape, name: string): LegendEntry => ({ sample, name, width: SAMPLE_WIDTH });
const short = (sample: Shape, name: string): LegendEntry => ({ sample, name, width: 10 });

export function pipeSample(type: LinearInstallation['type']): Shape {
  return path(stroke, linearPaint(type, PIPE_WIDTH));
}

/** What this trench's plan shows, and nothing else. */
export function legend(subject: PlanSubject): LegendEntry[] {
  const { records, language, partsAt, crossings } = subject;
  const { linearCode, linearType, pointKind, areaKind, field } = terms[language];
  const t = reportTexts[language];
  const band = (tint: string): Shape =>
    group([path(stroke, { stroke: tint, strokeWidth: 7 }), path(stroke, centreLinePaint)], {});
  const stretches =
    records.backfillStretches.length > 0 ? subject.stretches.slice(0, MOST_STRETCHES) : [];
  const box = rectangle({ x: 0, y: -3.5, width: SAMPLE_WIDTH, height: 7 });
  const hasDot = (isFixed: boolean): boolean =>
    records.points.some(
      ({ id }) => !partsAt.has(id) && (holdOf(records, { pointId: id }) === 'fixed') === isFixed,
    );
  const dimension = dimensionPath([
    [2, 0],
    [SAMPLE_WIDTH - 2, 0],
  ]);
  return [
    records.points.length > 1 && stretches.length === 0 && long(band(TRENCH_TINT), t.trench),
    ...stretches.map((stretch, i) =>
      long(
        band(stretchTint(subject, i)),
        shortened(
          joined([
            t.section(i + 1, stretchName(records, stretch, language)),
            stretchExtent(stretch),
          ]),
          lettering(7),
          200,
        ),
      ),
    ),
    ...uniq(records.linearInstallations.map(({ type }) => type)).map((type) =>
      long(pipeSample(type), `${linearCode[type]} ${linearType[type]}`),
    ),
    ...uniq(crossings.map(({ part }) => part.crossingDeg !== undefined)).map((isKnown) =>
      long(path(stroke, crossingPaint(isKnown)), isKnown ? t.crosses : t.crossesSomehow),
    ),
    ...uniq(records.areas.map(({ kind }) => kind)).map((kind) =>
      long(path(kind === 'existing' ? stroke : box, areaPaints[kind]), areaKind[kind]),
    ),
    records.readings.some(({ kind }) => kind !== 'turn') &&
      long(path(dimension, dimensionPaint), t.measuredByTape),
    hasDot(true) && short(dotShape([middle], true), t.fixedPoint),
    hasDot(false) && short(dotShape([middle], false), hasDot(true) ? t.loosePoint : field.point),
    records.points.some(({ id }) => circleM(records, { pointId: id })) &&
      short(path(circle(middle, 5), accuracyPaint), t.accuracyCircle),
    ...uniq(records.pointInstallations.map(({ kind }) => kind)).map((kind) =>
      short(symbolShape(kind, middle, SYMBOL_SIZE - 1), pointKind[kind]),
    ),
  ].filter((entry) => entry !== false);
}
