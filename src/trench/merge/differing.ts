import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import { tables, type AnyRow, type Row, type Table, type TrenchRecords } from '../records';
import type { Corner } from '../schema';
import { wholeId } from './madeIds';

/** The other device's state of a record that both have, where the two disagree. */
export type Differing = { [T in Table]: { table: T; row: Row<T> } }[Table] | { table: 'trenches' };

/** What the user types about a trench. */
export const detailFields = [
  'note',
  'jobRef',
  'address',
  'propertyNo',
  'caseNo',
  'filledOn',
  'revisionNote',
] as const;

const fileFields = ['filePath', 'sizeBytes', 'crc32', 'sha256', 'damaged', 'mimeType'];
const asFound = ({ found, ...place }: Corner): object => ({ ...place, ...found });

/** What the user recorded, less what a fit, an import or a merge may have made different. */
const recorded: { [T in Table]: (row: Row<T>, other: Row<T>) => unknown } = {
  lines: ({ label, ring }) => [/^\d*$/.test(label) || label, !!ring],
  points: (point, other) => ({
    ...omit(asFound(point), 'lineId', 'seq', 'name'),
    ties:
      point.ties
        ?.filter(({ from }) => other.ties?.some((tie) => tie.from === from))
        .map(({ from, distanceM }) => `${from} ${distanceM}`)
        .sort()
        .join() || undefined,
  }),
  areas: (area) => ({ ...area, corners: area.corners.map(asFound) }),
  readings: (reading) => omit(reading, 'unfitted'),
  linearInstallations: (pipe, other) => ({
    ...omit(pipe, pipe.wholeLineId || other.wholeLineId ? ['fromPointId', 'toPointId'] : []),
    wholeLineId: undefined,
    changes: pipe.changes
      .filter(({ pointId }) => other.changes.some((change) => change.pointId === pointId))
      .map(({ pointId, note }) => `${pointId} ${note}`)
      .sort(),
  }),
  pointInstallations: (part) => part,
  depths: (depth) => ({ ...depth, installationId: wholeId(depth.installationId ?? '') }),
  photos: (photo) => omit(photo, fileFields),
  attachments: (attachment) => omit(attachment, fileFields),
  backfillStretches: (stretch) => stretch,
  backfillLayers: (layer) => omit(layer, 'order'),
  logos: () => undefined,
  deletions: () => undefined,
};

/** As they would be stored, where a field that is undefined is absent. */
const isSame = (...values: [unknown, unknown]): boolean =>
  isEqual(...(JSON.parse(JSON.stringify(values)) as typeof values));

export function differingRecords(ours: TrenchRecords, theirs: TrenchRecords): Differing[] {
  const hasOtherDetails = (['name', 'purpose', ...detailFields] as const).some(
    (field) => theirs.trench[field] && theirs.trench[field] !== ours.trench[field],
  );
  const found: Differing[] = hasOtherDetails ? [{ table: 'trenches' }] : [];
  for (const table of tables) {
    const byId = new Map<string, AnyRow>(ours[table].map((row) => [row.id, row]));
    const facts = recorded[table] as (row: unknown, other: unknown) => unknown;
    for (const row of theirs[table]) {
      const own = byId.get(row.id);
      if (!own || JSON.stringify(own) === JSON.stringify(row)) continue;
      if (!isSame(facts(own, row), facts(row, own))) found.push({ table, row } as Differing);
    }
  }
  return found;
}
