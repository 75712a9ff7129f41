import { clipPolygon, clipPolyline, type BoundingBox, type Point as Pair } from 'lineclip';
import type { Language } from '@/i18n/language';
import type { Tables } from '@/trench/records';
import type { LabelSpace } from '../LabelSpace';
import type { Pause } from '../Pause';
import type { Xy } from '../shapes';
import type { PlanView, Size } from './PlanView';

/** What the parts of one plan drawing share. */
export interface Sheet {
  records: Tables;
  language: Language;
  view: PlanView;
  space: LabelSpace;
  pause: Pause;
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
