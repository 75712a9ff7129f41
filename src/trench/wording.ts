import { formatNumber, formatTaped, joined } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import { reportTexts } from '@/i18n/texts/report';
import { terms } from '@/i18n/texts/terms';
import type { Tables } from './records';
import { anchorName, installationName } from './names';
import type { Depth, Point, Position } from './schema';

/** To 0.1 m. With decimal points in Norwegian too, so that a map's search box takes it. */
export const positionText = ({ lat, lon }: Position): string =>
  `${lat.toFixed(6)}, ${lon.toFixed(6)}`;

export function accuracyText({ accuracyM, source }: Point, language: Language): string {
  if (accuracyM) return `±${formatNumber(accuracyM, language, 1)} m`;
  return source === 'gps' ? reportTexts[language].unknown : '';
}

export interface Reading {
  from: string;
  /** In metres. */
  distance: string;
  turn?: string;
}

/** Every distance taped to this point: its ties, and the measurements that placed it. */
export function readingsOf(records: Tables, point: Point, language: Language): Reading[] {
  const metres = (value: number): string => formatTaped(value, language);
  const turnText = (turnDeg: number): string =>
    reportTexts[language].turn(formatNumber(Math.abs(turnDeg), language, 1), turnDeg > 0);
  return [
    ...(point.ties ?? []).map(({ from, distanceM }) => ({ from, distance: metres(distanceM) })),
    ...(point.measurements ?? []).map(({ from, distanceM, turnDeg }) => ({
      from: anchorName(records, from, language),
      distance: metres(distanceM),
      turn: turnDeg ? turnText(turnDeg) : undefined,
    })),
  ];
}

/** How a depth was measured. */
type Way = Pick<Depth, 'reference' | 'installationId' | 'measuredFrom'>;

export function pipeMeasuredTo(records: Tables, depth: Way, language: Language): string {
  const pipe = records.linearInstallations.find(({ id }) => id === depth.installationId);
  return pipe ? installationName(pipe, language) : '';
}

/** "Top of pipe, from finished ground". */
export function depthBasis(depth: Way, language: Language): string {
  const { depthReference, measuredFrom } = terms[language];
  return joined([
    depthReference[depth.reference],
    depth.measuredFrom && reportTexts[language].measuredFrom(measuredFrom[depth.measuredFrom]),
  ]);
}

/** "Water 32 mm PE · Top of pipe, from ground now". */
export function describeDepth(records: Tables, depth: Way, language: Language): string {
  return joined([pipeMeasuredTo(records, depth, language), depthBasis(depth, language)], ' · ');
}
