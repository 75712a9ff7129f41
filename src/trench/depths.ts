import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { layoutOf, routeOf } from './layout';
import type { Installation } from './names';
import type { Tables } from './records';
import { depthSchema, type Depth, type LinearInstallation, type Point } from './schema';

/** How a depth was measured. */
export type DepthWay = Pick<Depth, 'reference' | 'installationId' | 'partId' | 'measuredFrom'>;

/** The pipe or part that was measured to. */
export function subjectOf(records: Tables, way: DepthWay): Installation | undefined {
  return way.partId
    ? records.pointInstallations.find(({ id }) => id === way.partId)
    : records.linearInstallations.find(({ id }) => id === way.installationId);
}

export const reaches = (records: Tables, pipe: LinearInstallation, pointId: string): boolean =>
  routeOf(records, pipe).some(({ id }) => id === pointId);

export const pipesAt = (records: Tables, pointId: string): LinearInstallation[] =>
  records.linearInstallations.filter((pipe) => reaches(records, pipe, pointId));

/** What depths in this trench were last measured from. */
export const usualSurface = ({ depths }: Tables): NonNullable<Depth['measuredFrom']> =>
  depths.findLast(({ reference }) => reference !== 'other')?.measuredFrom ?? 'ground';

/** What this same pipe or part was last measured to. Another's says nothing about it. */
export function usualReference(
  { depths }: Tables,
  subjectId: string | undefined,
): Depth['reference'] {
  const last = depths.findLast(
    ({ installationId, partId, reference }) =>
      (partId ?? installationId) === subjectId &&
      (subjectId ? reference !== 'trench_bottom' : true) &&
      reference !== 'other',
  );
  return last?.reference ?? 'top_of_pipe';
}

/** Depths measured alike. A pipe that was measured in two ways has two columns. */
export interface DepthColumn {
  key: string;
  pipe: LinearInstallation | undefined;
  way: DepthWay;
}

export interface DepthTableRow {
  point: Point;
  /** One for each column. The same thing can have been measured twice. */
  cells: Depth[][];
  /** The depths to parts, which have no column. */
  toParts: Depth[];
}

const columnKey = ({ installationId, reference, measuredFrom }: DepthWay): string =>
  `${installationId} ${reference} ${measuredFrom}`;

/** A row for each point that has a depth, along the trench, and the pipes' columns first. */
export function depthTable(records: Tables): { columns: DepthColumn[]; rows: DepthTableRow[] } {
  const pipes = records.linearInstallations;
  const places = new Map(pipes.map(({ id }, place) => [id, place]));
  const placeOf = (way: DepthWay): number => places.get(way.installationId ?? '') ?? pipes.length;
  const ways = uniqBy(
    records.depths.filter(({ partId }) => !partId),
    columnKey,
  );
  const columns = sortBy(ways, placeOf, ({ reference }) =>
    depthSchema.shape.reference.options.indexOf(reference),
  ).map((way) => ({ key: columnKey(way), pipe: pipes[placeOf(way)], way }));
  const depthsAt = new Map(Object.entries(groupBy(records.depths, 'pointId')));
  const rows = layoutOf(records).points.flatMap((point) => {
    const here = depthsAt.get(point.id);
    if (!here) return [];
    const byColumn = groupBy(here, (depth) => (depth.partId ? 'parts' : columnKey(depth)));
    const cells = columns.map(({ key }) => byColumn[key] ?? []);
    return { point, cells, toParts: byColumn.parts ?? [] };
  });
  return { columns, rows };
}

/**
 * The last depth, as it would be if it were measured again at this point: for every pipe that got
 * that figure in one go and passes here. Nothing when the point has it already.
 */
export function lastDepthAgain(records: Tables, pointId: string): Omit<Depth, 'id' | 'trenchId'>[] {
  const own = records.depths.filter(({ partId, reference }) => !partId && reference !== 'other');
  const last = own.at(-1);
  if (!last || own.some((depth) => depth.pointId === pointId)) return [];
  const together = own.filter((depth) => depth.pointId === last.pointId);
  if (together.some(({ depthCm }) => depthCm !== last.depthCm)) return [];
  return uniqBy(together, columnKey)
    .filter((depth) => {
      const pipe = subjectOf(records, depth);
      return !pipe || ('type' in pipe && reaches(records, pipe, pointId));
    })
    .map(({ depthCm, reference, installationId, measuredFrom }) => ({
      pointId,
      depthCm,
      reference,
      installationId,
      measuredFrom,
    }));
}
