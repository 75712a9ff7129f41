import { clipPolygon, clipPolyline, type BoundingBox, type Point as Pair } from 'lineclip';
import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';
import type { Language } from '@/i18n/language';
import { stretchesOf, type Stretch } from '@/trench/backfill';
import { crossingsOf, type Crossing } from '@/trench/crossings';
import type { Tables } from '@/trench/records';
import type { Depth, PointInstallation } from '@/trench/schema';
import type { LabelSpace } from '../LabelSpace';
import type { Pause, Xy } from '../shapes';
import { strandsOf, type Strand } from '../strands';
import type { PlanView, Size } from './PlanView';

/** What every plan of one trench draws. It is worked out once. */
export interface PlanSubject {
  records: Tables;
  language: Language;
  strands: (Strand & { widestLane: number })[];
  stretches: Stretch[];
  crossings: Crossing[];
  partsAt: Map<string, PointInstallation[]>;
  depthsAt: Map<string, Depth[]>;
  deepestCm: number;
  /** What most depths were measured from. A plan says that once, and any other each time. */
  usualSurface: Depth['measuredFrom'];
}

/** What the parts of one plan share. */
export interface Canvas extends PlanSubject {
  view: PlanView;
  space: LabelSpace;
  pause: Pause;
}

function byPoint<Row extends { pointId: string }>(rows: readonly Row[]): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) if (!groups.get(row.pointId)?.push(row)) groups.set(row.pointId, [row]);
  return groups;
}

export function planSubject(records: Tables, language: Language): PlanSubject {
  const counts = countBy(records.depths, 'measuredFrom');
  return {
    records,
    language,
    strands: strandsOf(records).map((strand) => ({
      ...strand,
      widestLane: Math.max(0, ...[...new Set(strand.lanes)].map(Math.abs)),
    })),
    stretches: stretchesOf(records),
    crossings: crossingsOf(records),
    partsAt: byPoint(records.pointInstallations),
    depthsAt: byPoint(records.depths),
    deepestCm: maxBy(records.depths, ({ depthCm }) => depthCm)?.depthCm ?? 0,
    usualSurface: maxBy(records.depths, (depth) => counts[`${depth.measuredFrom}`])?.measuredFrom,
  };
}

const BLEED = 12;
const bleedBox = ({ width, height }: Size): BoundingBox => [
  -BLEED,
  -BLEED,
  width + BLEED,
  height + BLEED,
];

/** The pieces of a line that are on the paper. A dashed line a mile long stalls a PDF reader. */
export function cutLine(line: readonly Xy[], size: Size): Xy[][] {
  return line.length < 2 ? [] : clipPolyline(line as Pair[], bleedBox(size));
}

export function cutRing(ring: readonly Xy[], size: Size): Xy[] {
  return clipPolygon(ring as Pair[], bleedBox(size));
}
