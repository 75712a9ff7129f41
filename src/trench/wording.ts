import { formatNumber, joined } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import { contentTexts, terms } from '@/i18n/texts';
import { subjectOf, type DepthWay } from './depths';
import { nameInTrench } from './names';
import type { Tables } from './records';
import type { PointInstallation, Position } from './schema';

/** To 0.1 m. With decimal points in Norwegian too, so that a map's search box takes it. */
export const positionText = ({ lat, lon }: Position): string =>
  `${lat.toFixed(6)}, ${lon.toFixed(6)}`;

/** The name of the pipe or part that a depth was measured to, if it names one. */
export function pipeMeasuredTo(records: Tables, depth: DepthWay, language: Language): string {
  const subject = subjectOf(records, depth);
  return subject ? nameInTrench(records, subject, language) : '';
}

/** "Top of pipe, from finished ground". A part has only a "Top". */
export function depthBasis(depth: DepthWay, language: Language): string {
  const { depthReference, measuredFrom } = terms[language];
  const t = contentTexts[language];
  const references = depth.partId ? { ...depthReference, ...t.partReference } : depthReference;
  return joined([
    references[depth.reference],
    depth.measuredFrom && t.measuredFrom(measuredFrom[depth.measuredFrom]),
  ]);
}

/** "Water 32 mm PE · Top of pipe, from finished ground". */
export function describeDepth(records: Tables, depth: DepthWay, language: Language): string {
  return joined([pipeMeasuredTo(records, depth, language), depthBasis(depth, language)], ' · ');
}

/** "Square across" or "45° to the line". Nothing when no direction was recorded. */
export function crossingText({ crossingDeg }: PointInstallation, language: Language): string {
  if (crossingDeg === undefined) return '';
  const t = contentTexts[language];
  return crossingDeg === 90 ? t.squareAcross : t.angleToLine(formatNumber(crossingDeg, language));
}
