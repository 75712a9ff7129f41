import differenceBy from 'lodash/differenceBy';
import intersectionBy from 'lodash/intersectionBy';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { lossesBetween, mended, type Tally } from '../edits/deletion';
import { revise } from '../edits/rows';
import { distanceM } from '../geometry';
import { mapAnchors, type Loss } from '../Kind';
import { laidLine, layoutOf } from '../layout';
import { limits } from '../limits';
import { emptyTables, tables, type AnyRow, type Table, type TrenchRecords } from '../records';
import type { Anchor, BackfillLayer, Depth, Firm, Point, Trench } from '../schema';
import { withFreeNames, type Renaming } from './freeNames';
import { tieId } from './madeIds';
import { mergePipes, pipeFinder } from './mergePipes';
import { placePoints } from './placePoints';
import { asStateOf } from './rekeyed';

/** A stretch of theirs that became a branch, by the names that its points have here. */
export interface Branching {
  from: string;
  last: string;
}

export interface Merge {
  /** The same object as before when there was nothing to add. It has yet to be `settled`. */
  records: TrenchRecords;
  added: Tally[];
  /** Theirs that cannot exist without something that was deleted here. */
  leftOut: Tally[];
  renamed: Renaming[];
  branched: Branching[];
  /** Both have added layers to one stretch, and may have recorded the same ones. */
  stacked: boolean;
}

/** These have rules of their own. A trench keeps its own firm's logo, and its own deletions. */
const notPlain: Table[] = ['lines', 'points', 'linearInstallations', 'logos', 'deletions'];
const SAME_CORNER_M = 0.5;

/** A tie has no id, so it is known by what it was measured from. */
function withTheirTies(
  points: readonly Point[],
  theirs: TrenchRecords,
  isDeleted: (id: string) => boolean,
): readonly Point[] {
  const { pointById } = layoutOf(theirs);
  return revise(points, (point) => {
    const own = point.ties ?? [];
    const isNew = ({ from }: { from: string }): boolean =>
      !own.some((tie) => tie.from === from) && !isDeleted(tieId(point.id, from));
    const added = pointById.get(point.id)?.ties?.filter(isNew);
    return added?.length ? { ...point, ties: own.concat(added) } : point;
  });
}

/** Corners are counted, so where one side has added or deleted one they are matched by position. */
function cornerHere(anchor: Anchor, ours: TrenchRecords, theirs: TrenchRecords): Anchor {
  if ('pointId' in anchor) return anchor;
  const [own, other] = [ours, theirs].map(
    ({ areas }) => areas.find(({ id }) => id === anchor.areaId)?.corners,
  );
  if (!own || !other) return anchor;
  const meant = other[anchor.corner]!;
  const distancesM = own.map((corner) => distanceM(corner.found ?? corner, meant.found ?? meant));
  const leastM = Math.min(...distancesM);
  if (own.length === other.length && distancesM[anchor.corner]! <= leastM) return anchor;
  if (leastM <= SAME_CORNER_M) return { ...anchor, corner: distancesM.indexOf(leastM) };
  return own.length === other.length ? anchor : { ...anchor, corner: -1 };
}

/** Their new layers go on top of ours, in their own order. */
function ordersOnTop(ours: TrenchRecords, theirs: TrenchRecords): Map<string, number> {
  const own = sortBy(ours.backfillLayers, 'order');
  const known = new Set(own.map(({ id }) => id));
  const tops = new Map(own.map(({ stretchId, order }) => [stretchId, order]));
  const added = sortBy(theirs.backfillLayers, 'order').filter(({ id }) => !known.has(id));
  return new Map(
    added.map(({ id, stretchId, order }) => {
      const top = tops.get(stretchId) ?? -Infinity;
      tops.set(stretchId, order > top ? order : top + 1);
      return [id, tops.get(stretchId)!];
    }),
  );
}

/** Adds their other records, mended by their kinds for whatever this device has deleted. */
function withPlainRecords(
  start: TrenchRecords,
  theirs: TrenchRecords,
  isDeleted: (id: string) => boolean,
  leftOut: Record<Table, AnyRow[]>,
): TrenchRecords {
  const present = new Map(tables.map((t) => [t, new Set(start[t].map(({ id }) => id))]));
  const isGone = (table: Table, id?: string): boolean => !!id && !present.get(table)!.has(id);
  const loss: Loss = {
    before: theirs,
    isGone,
    holds: (anchor) =>
      'pointId' in anchor
        ? !isGone('points', anchor.pointId)
        : !isGone('areas', anchor.areaId) && anchor.corner >= 0,
  };
  const pipeAt = pipeFinder(start);
  const here = (anchor: Anchor): Anchor => cornerHere(anchor, start, theirs);
  const orders = ordersOnTop(start, theirs);
  const adapt: Partial<Record<Table, (row: never) => AnyRow>> = {
    depths(depth: Depth) {
      const pipe = depth.installationId && pipeAt(depth.installationId, depth.pointId);
      return depth.installationId
        ? { ...depth, installationId: pipe ? pipe.id : undefined }
        : depth;
    },
    backfillLayers: (layer: BackfillLayer) => ({ ...layer, order: orders.get(layer.id)! }),
  };

  let merged = start;
  // A kind refers only to kinds before it.
  for (const table of tables.filter((name) => !notPlain.includes(name))) {
    const added: AnyRow[] = [];
    for (const row of theirs[table] as readonly AnyRow[]) {
      if (!isGone(table, row.id) || isDeleted(row.id)) continue;
      const anchored = Object.fromEntries(
        Object.entries(row).map(([field, value]) => [field, mapAnchors(value, here)]),
      ) as AnyRow;
      const kept = mended(table, adapt[table]?.(anchored as never) ?? anchored, loss);
      if (kept) added.push(kept);
      else leftOut[table].push(row);
    }
    for (const { id } of added) present.get(table)!.add(id);
    if (added.length > 0) merged = { ...merged, [table]: [...start[table], ...added] };
  }
  return merged;
}

/** Each person is named once, whatever has happened to their phone number. */
export function withCredits(trench: Trench, firms: readonly (Firm | undefined)[]): Trench {
  const who = (firm?: Firm): string => `${firm?.name ?? ''}\n${firm?.recordedBy ?? ''}`;
  const others = uniqBy([trench.firm, ...(trench.alsoRecordedBy ?? []), ...firms], who)
    .slice(1)
    .filter((firm) => who(firm).trim()) as Firm[];
  if (others.length === (trench.alsoRecordedBy?.length ?? 0)) return trench;
  return { ...trench, alsoRecordedBy: others.slice(0, limits.listEntries) };
}

/** Adds what another state of the trench has and this one lacks. Nothing of ours is lost. */
export function merge(ours: TrenchRecords, other: TrenchRecords, newId: () => string): Merge {
  const theirs = asStateOf(ours, other);
  const deleted = new Set(ours.deletions.map(({ id }) => id));
  const isDeleted = (id: string): boolean => deleted.has(id);
  const { branchIds, ...placed } = placePoints(ours, theirs, isDeleted, newId);
  const highest = Math.max(ours.trench.lastPointNo ?? 0, theirs.trench.lastPointNo ?? 0);
  const { points, lastPointNo, renamed } = withFreeNames(placed.points, highest);
  const laid = { ...ours, lines: placed.lines, points: withTheirTies(points, theirs, isDeleted) };
  const { pipes, leftOut: lostPipes } = mergePipes(ours, theirs, laid, isDeleted);
  const leftOut = Object.fromEntries(tables.map((table) => [table, [] as AnyRow[]]));
  const piped = { ...laid, linearInstallations: pipes };
  const merged = withPlainRecords(piped, theirs, isDeleted, leftOut as Record<Table, AnyRow[]>);

  const added = lossesBetween(merged, ours);
  const layersOnlyHere = differenceBy(ours.backfillLayers, theirs.backfillLayers, 'id');
  const layersAdded = merged.backfillLayers.slice(ours.backfillLayers.length);
  const countryCode = ours.trench.countryCode ?? theirs.trench.countryCode;
  const trench = withCredits({ ...ours.trench, lastPointNo, countryCode }, [
    theirs.trench.firm,
    ...(theirs.trench.alsoRecordedBy ?? []),
  ]);
  return {
    records: added.length > 0 ? { ...merged, trench } : ours,
    added,
    leftOut: lossesBetween(
      { ...emptyTables, ...leftOut, linearInstallations: lostPipes },
      emptyTables,
    ),
    renamed,
    stacked: intersectionBy(layersOnlyHere, layersAdded, 'stretchId').length > 0,
    branched: branchIds.map((lineId) => {
      const { path } = laidLine(merged, lineId)!;
      return { from: path[0]!.name, last: path.at(-1)!.name };
    }),
  };
}
