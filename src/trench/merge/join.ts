import isEqual from 'lodash/isEqual';
import minBy from 'lodash/minBy';
import omit from 'lodash/omit';
import { layersIn, routesLeft } from '../backfill';
import { revise } from '../edits/rows';
import { distanceM } from '../geometry';
import { layoutOf, routeOf } from '../layout';
import { limits } from '../limits';
import { tables, type TrenchRecords } from '../records';
import type { Point, Trench } from '../schema';
import { detailFields } from './differing';
import { merge, type Merge } from './merge';
import { pinned } from './mergePipes';
import { asStateOf } from './rekeyed';

/** Our point, and the end of the other trench's main line that goes on from it. */
export interface Meeting {
  ours: Point;
  theirs: Point;
  gapM: number;
}

export const wereJoined = (ours: TrenchRecords, theirs: TrenchRecords): boolean =>
  theirs.points.some(({ id }) => layoutOf(ours).pointById.has(id));

/** The nearest, or the nearest at `pointId`. Nothing when there are no two lines to connect. */
export function meetingOf(
  ours: TrenchRecords,
  theirs: TrenchRecords,
  pointId?: string,
): Meeting | undefined {
  const { line, points } = layoutOf(theirs).lines[0]!;
  if (points.length === 0 || wereJoined(ours, theirs)) return undefined;
  const ends = line.ring ? [points[0]!] : [points[0]!, points.at(-1)!];
  const meetings = ours.points
    .filter(({ id }) => !pointId || id === pointId)
    .flatMap((own) => ends.map((end) => ({ ours: own, theirs: end, gapM: distanceM(own, end) })));
  return minBy(meetings, 'gapM');
}

/** Nobody has said that a pipe of one half runs through the other. */
function withPipesPinned(records: TrenchRecords, lineId: string): TrenchRecords {
  const linearInstallations = revise(records.linearInstallations, (pipe) => {
    const route = pipe.wholeLineId === lineId ? routeOf(records, pipe) : [];
    return route.length > 1 ? pinned(pipe, route) : pipe;
  });
  return { ...records, linearInstallations };
}

/** The layers of the whole of their trench become stretches, named after it, unless ours are alike. */
function withOwnBackfill(
  ours: TrenchRecords,
  theirs: TrenchRecords,
  newId: () => string,
): TrenchRecords {
  const layers = layersIn(theirs, undefined);
  const facts = (records: TrenchRecords): unknown[] =>
    layersIn(records, undefined).map((layer) => omit(layer, 'id', 'order'));
  const named = theirs.backfillLayers.filter(({ stretchId }) => stretchId);
  if (isEqual(facts(ours), facts(theirs))) return { ...theirs, backfillLayers: named };
  const stretches = routesLeft(theirs)
    .map((route) => [...new Set(route)])
    .filter((route) => layers.length > 0 && route.length > 1)
    .map((route) => ({
      id: newId(),
      trenchId: theirs.trench.id,
      name: theirs.trench.name,
      fromPointId: route[0]!.id,
      toPointId: route.at(-1)!.id,
    }));
  if (stretches.length === 0) return theirs;
  const stacks = stretches.flatMap(({ id: stretchId }, index) =>
    layers.map((layer) => ({ ...layer, id: index === 0 ? layer.id : newId(), stretchId })),
  );
  return {
    ...theirs,
    backfillStretches: theirs.backfillStretches.concat(stretches),
    backfillLayers: named.concat(stacks),
  };
}

/** Their trench as if it had been recorded on from our point. */
function goingOnFrom(
  theirs: TrenchRecords,
  meeting: Meeting,
  isOurStart: boolean,
  newId: () => string,
): TrenchRecords {
  const { line: main, points: own } = layoutOf(theirs).lines[0]!;
  const outward = [meeting.ours, ...(meeting.theirs === own[0] ? own : [...own].reverse())];
  const seqs = new Map(outward.map(({ id }, index) => [id, isOurStart ? -index : index]));
  // A ring stays one, as a branch from its own first point.
  const ring = main.ring && { ...main, id: newId(), kind: 'branch' as const, label: '1' };
  const points = [{ ...meeting.ours, lineId: main.id }, ...theirs.points].map((point) => {
    const seq = seqs.get(point.id);
    if (seq === undefined) return point;
    return ring && Math.abs(seq) > 1 ? { ...point, lineId: ring.id } : { ...point, seq };
  });
  if (!ring) return { ...withPipesPinned(theirs, main.id), points };
  return {
    ...theirs,
    points,
    lines: theirs.lines
      .map((line) => (line === main ? { ...main, ring: undefined } : line))
      .concat({ ...ring, parentPointId: own[0]!.id }),
    linearInstallations: revise(theirs.linearInstallations, (pipe) =>
      pipe.wholeLineId === main.id ? { ...pipe, wholeLineId: ring.id } : pipe,
    ),
  };
}

function withTheirDetails(ours: Trench, theirs: Trench): Trench {
  const trench = { ...ours };
  for (const field of detailFields) if (theirs[field]) trench[field] ||= theirs[field];
  const notes = `${trench.note}\n${theirs.note}`;
  const isOther = theirs.note && !trench.note!.includes(theirs.note);
  return isOther && notes.length <= limits.noteChars ? { ...trench, note: notes } : trench;
}

/**
 * Adds a trench that was begun apart. Its line goes on from an end of ours, or becomes a branch.
 * Records keep their ids, so joining the same two again adds only what has come since.
 */
export function join(
  records: TrenchRecords,
  other: TrenchRecords,
  pointId: string | undefined,
  newId: () => string,
): Merge {
  let [ours, theirs] = [records, asStateOf(records, other)];
  if (wereJoined(ours, theirs)) return merge(ours, theirs, newId);
  // A join that was undone has left their ids among our deletions.
  const theirIds = new Set(tables.flatMap((table) => theirs[table].map(({ id }) => id)));
  ours = { ...ours, deletions: ours.deletions.filter(({ id }) => !theirIds.has(id)) };
  const meeting = meetingOf(ours, theirs, pointId);
  const wholeLayers = layersIn(theirs, undefined);
  theirs = withOwnBackfill(ours, theirs, newId);
  if (meeting) {
    const { line, points } = layoutOf(ours).lines.find((l) => l.line.id === meeting.ours.lineId)!;
    const isOurEnd = meeting.ours === points.at(-1);
    const isOurStart = !isOurEnd && line.kind === 'main' && meeting.ours === points[0];
    if (!line.ring && (isOurEnd || isOurStart)) ours = withPipesPinned(ours, line.id);
    theirs = goingOnFrom(theirs, meeting, isOurStart, newId);
  }
  const merged = merge(ours, theirs, newId);
  const alike = wholeLayers.filter(({ id }) => !theirs.backfillLayers.some((l) => l.id === id));
  return {
    ...merged,
    records: {
      ...merged.records,
      trench: withTheirDetails(merged.records.trench, other.trench),
      deletions: ours.deletions.concat(alike.map(({ id, trenchId }) => ({ id, trenchId }))),
    },
  };
}
