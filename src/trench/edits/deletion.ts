import sumBy from 'lodash/sumBy';
import { anchorsIn, type Loss } from '../Kind';
import { entriesIn } from '../merge/madeIds';
import {
  difference,
  kindOf,
  mapTables,
  tables,
  type AnyRow,
  type Table,
  type Tables,
  type TrenchRecords,
} from '../records';
import type { Anchor } from '../schema';
import { revise, rowById } from './rows';

export function mended(table: Table, original: AnyRow, loss: Loss): AnyRow | undefined {
  const { references, afterLoss } = kindOf(table);
  let row: AnyRow | undefined = original;
  for (const [field, { to, whenGone }] of Object.entries(references)) {
    const value: unknown = row[field];
    const isLost =
      to === 'anchors' ? !anchorsIn(value).every(loss.holds) : loss.isGone(to, value as string);
    if (!isLost) continue;
    if (whenGone === 'delete') return undefined;
    row = whenGone === 'clear' ? { ...row, [field]: undefined } : whenGone(row, loss);
    if (!row) return undefined;
  }
  return afterLoss ? afterLoss(row, loss) : row;
}

/** Takes out the records and corners named, and does to the rest what their kinds say. */
export function withLoss(
  before: TrenchRecords,
  isLost: (table: Table, id: string) => boolean,
  isCornerLost: (areaId: string, corner: number) => boolean = () => false,
): TrenchRecords {
  const followers = new Map(tables.map((table) => [table, new Set<string>()]));
  const isGone = (table: Table, id: string): boolean =>
    id !== undefined && (followers.get(table)!.has(id) || isLost(table, id));
  const holds = (anchor: Anchor): boolean =>
    'pointId' in anchor
      ? !isGone('points', anchor.pointId)
      : !isGone('areas', anchor.areaId) && !isCornerLost(anchor.areaId, anchor.corner);
  const loss = { before, isGone, holds };

  for (;;) {
    let isSettled = true;
    const after = mapTables((table) =>
      revise<AnyRow>(before[table], (row) => {
        if (isGone(table, row.id)) return undefined;
        const kept = mended(table, row, loss);
        if (kept) return kept;
        followers.get(table)!.add(row.id);
        isSettled = false;
      }),
    );
    if (isSettled) return { ...before, ...after };
  }
}

/** Deletes a record and whatever cannot exist without it. The main line is only emptied. */
export function without(records: TrenchRecords, table: Table, id: string): TrenchRecords {
  rowById(records, table, id);
  if (table !== 'lines' || rowById(records, table, id).kind === 'branch') {
    return withLoss(records, (other, otherId) => other === table && otherId === id);
  }
  const own = new Set(records.points.filter((point) => point.lineId === id).map((p) => p.id));
  return withLoss(records, (other, otherId) => other === 'points' && own.has(otherId));
}

/** Notes the id of each record, tie and change that has gone, and forgets that of each that is back. */
export function withDeletionsNoted(after: TrenchRecords, before: Tables): TrenchRecords {
  const changes = tables
    .filter((table) => table !== 'deletions')
    .map((table) => difference(before[table], after[table]));
  const present = new Set(changes.flatMap(({ put }) => put.map(({ id }) => id)));
  const gone = changes.flatMap(({ goneIds }) => goneIds);
  const [goneRows, entries] = [new Set(gone), entriesIn(after)];
  for (const id of entries.keys()) present.add(id);
  for (const [id, holders] of entriesIn(before))
    if (!entries.has(id) && !holders.some((holder) => goneRows.has(holder))) gone.push(id);
  const kept = revise(before.deletions, (row) => (present.has(row.id) ? undefined : row));
  const own = after.deletions === before.deletions ? [] : after.deletions.map(({ id }) => id);
  if (gone.length + own.length === 0) return { ...after, deletions: kept };
  const known = new Set([...kept.map(({ id }) => id), ...present]);
  const added = [...new Set([...own, ...gone])].filter((id) => !known.has(id));
  return {
    ...after,
    deletions: kept.concat(added.map((id) => ({ id, trenchId: after.trench.id }))),
  };
}

/** What a confirmation counts for each kind of record. */
const counters = {
  points: {
    points: (records) => records.points.length,
    ties: (records) => sumBy(records.points, (point) => point.ties?.length ?? 0),
  },
  lines: { branches: (records) => records.lines.filter((line) => line.kind === 'branch').length },
  areas: { areas: (records) => records.areas.length },
  readings: { readings: (records) => records.readings.length },
  linearInstallations: {
    installations: (records) =>
      records.linearInstallations.length + records.pointInstallations.length,
    changes: (records) => sumBy(records.linearInstallations, (pipe) => pipe.changes.length),
  },
  // Counted with the pipes.
  pointInstallations: {},
  depths: { depths: (records) => records.depths.length },
  photos: { photos: (records) => records.photos.length },
  attachments: { attachments: (records) => records.attachments.length },
  backfillStretches: { stretches: (records) => records.backfillStretches.length },
  backfillLayers: { layers: (records) => records.backfillLayers.length },
  logos: {},
  deletions: {},
} satisfies Record<Table, Record<string, Counter>>;

type Counter = (records: Tables) => number;

export interface Tally {
  what: { [T in Table]: keyof (typeof counters)[T] }[Table];
  count: number;
}

/** Everything that `before` has and `after` has not, for a confirmation to count. */
export function lossesBetween(before: Tables, after: Tables): Tally[] {
  return Object.values<Record<string, Counter>>(counters)
    .flatMap((group) => Object.entries(group))
    .map(([what, count]) => ({ what, count: count(before) - count(after) }) as Tally)
    .filter(({ count }) => count > 0);
}
