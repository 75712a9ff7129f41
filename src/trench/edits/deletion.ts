import sumBy from 'lodash/sumBy';
import { anchorPosition, layoutOf, routeOf } from '../layout';
import type { Table, Tables, TrenchRecords } from '../records';
import type { LinearInstallation } from '../schema';
import { revise, rowById } from './rows';

/** The points, and those of every branch that hangs from them, however far out. */
function withBranchPoints(records: Tables, pointIds: readonly string[]): Set<string> {
  const doomed = new Set(pointIds);
  for (let known = 0; known < doomed.size;) {
    known = doomed.size;
    for (const { line, points } of layoutOf(records).lines) {
      if (doomed.has(line.parentPointId ?? '')) points.forEach(({ id }) => doomed.add(id));
    }
  }
  return doomed;
}

function shortened(
  records: Tables,
  pipe: LinearInstallation,
  doomed: ReadonlySet<string>,
): LinearInstallation | undefined {
  const route = [...new Set(routeOf(records, pipe))];
  const left = route.filter(({ id }) => !doomed.has(id));
  const changes = pipe.changes.filter(({ pointId }) => !doomed.has(pointId));
  if (left.length === route.length && changes.length === pipe.changes.length) return pipe;
  // One that was saved before its line had any length goes on waiting for it.
  const waiting = pipe.wholeLineId !== undefined && route.length < 2;
  if (left.length < 2 && !waiting) return undefined;
  return { ...pipe, changes, fromPointId: left[0]?.id, toPointId: left.at(-1)?.id };
}

function withoutPoints(records: TrenchRecords, pointIds: readonly string[]): TrenchRecords {
  const doomed = withBranchPoints(records, pointIds);
  const elsewhere = <R extends { pointId: string }>(rows: readonly R[]): readonly R[] =>
    revise(rows, (row) => (doomed.has(row.pointId) ? undefined : row));
  const points = revise(records.points, (point) => (doomed.has(point.id) ? undefined : point));
  const laid = new Map(layoutOf({ ...records, points }).lines.map((each) => [each.line, each]));
  const lines = revise(records.lines, (line) => {
    const { points: own, path } = laid.get(line)!;
    if (line.kind === 'branch' && own.length === 0) return undefined;
    return line.ring && new Set(path).size < 3 ? { ...line, ring: undefined } : line;
  });
  return {
    ...records,
    points,
    lines,
    linearInstallations: revise(records.linearInstallations, (pipe) =>
      pipe.wholeLineId && !lines.some(({ id }) => id === pipe.wholeLineId)
        ? undefined
        : shortened(records, pipe, doomed),
    ),
    pointInstallations: elsewhere(records.pointInstallations),
    depths: elsewhere(records.depths),
    photos: elsewhere(records.photos),
  };
}

/** A depth outlives the pipe it was measured to, and a taped point the place it was taped from. */
function withLooseEndsCut(records: TrenchRecords): TrenchRecords {
  const pipeIds = new Set(records.linearInstallations.map(({ id }) => id));
  return {
    ...records,
    depths: revise(records.depths, (depth) =>
      depth.installationId && !pipeIds.has(depth.installationId)
        ? { ...depth, installationId: undefined }
        : depth,
    ),
    points: revise(records.points, (point) => {
      const held = point.measurements?.filter(({ from }) => anchorPosition(records, from));
      if (held?.length === point.measurements?.length) return point;
      return { ...point, measurements: held?.length ? held : undefined };
    }),
  };
}

/** Deletes a record and whatever cannot exist without it. The main line is only emptied. */
export function without(records: TrenchRecords, table: Table, id: string): TrenchRecords {
  const row = rowById(records, table, id);
  if (table !== 'points' && table !== 'lines') {
    const rows: readonly unknown[] = records[table];
    return withLooseEndsCut({ ...records, [table]: rows.filter((other) => other !== row) });
  }
  const points = records.points.filter((point) => point === row || point.lineId === id);
  const pointIds = points.map((point) => point.id);
  return withLooseEndsCut(withoutPoints(records, pointIds));
}

const counters = {
  points: (records) => records.points.length,
  branches: (records) => records.lines.filter((line) => line.kind === 'branch').length,
  areas: (records) => records.areas.length,
  installations: (records) =>
    records.linearInstallations.length + records.pointInstallations.length,
  changes: (records) => sumBy(records.linearInstallations, (pipe) => pipe.changes.length),
  depths: (records) => records.depths.length,
  ties: (records) =>
    sumBy(records.points, (point) => (point.ties?.length ?? 0) + (point.measurements?.length ?? 0)),
  photos: (records) => records.photos.length,
  attachments: (records) => records.attachments.length,
  layers: (records) => records.backfillLayers.length,
} satisfies Record<string, (records: Tables) => number>;

export interface Loss {
  what: keyof typeof counters;
  count: number;
}

/** Everything that `before` has and `after` has not, for a confirmation to count. */
export function lossesBetween(before: Tables, after: Tables): Loss[] {
  return (Object.keys(counters) as Loss['what'][])
    .map((what) => ({ what, count: counters[what](before) - counters[what](after) }))
    .filter(({ count }) => count > 0);
}
