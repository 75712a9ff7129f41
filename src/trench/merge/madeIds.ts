import { str as crc32Of } from 'crc-32';
import type { Tables } from '../records';

// These ids are worked out from other ids, so every device comes to the same ones.
const hex = (text: string): string => (crc32Of(text) >>> 0).toString(16);

// A pipe has one route. Where the other device has it along a stretch that it does not reach here,
// that stretch gets a like pipe, whose id tells which pipe it is a part of.
const PART_SUFFIX = /_on_[\da-f]{1,8}$/;
export const wholeId = (pipeId: string): string => pipeId.replace(PART_SUFFIX, '').slice(0, 52);
export const partId = (pipeId: string, firstPointId: string): string =>
  `${wholeId(pipeId)}_on_${hex(firstPointId)}`;

// A tie and a change lie inside a record. They need ids only to be remembered as deleted.
export const tieId = (pointId: string, from: string): string => `tie_${hex(pointId)}_${hex(from)}`;
export const changeId = (pipeId: string, pointId: string): string =>
  `change_${hex(wholeId(pipeId))}_${hex(pointId)}`;

/** The ties and the changes, each with the ids of the records that it belongs to. */
export function entriesIn({ points, linearInstallations }: Tables): Map<string, string[]> {
  const entries = new Map<string, string[]>();
  for (const { id, ties } of points)
    ties?.forEach(({ from }) => entries.set(tieId(id, from), [id]));
  for (const { id, changes } of linearInstallations)
    for (const { pointId } of changes) entries.set(changeId(id, pointId), [id, pointId]);
  return entries;
}
