import groupBy from 'lodash/groupBy';
import { anchorId, layoutOf } from '@/trench/layout';
import type { Progress } from '@/trench/Progress';
import type { Tables } from '@/trench/records';
import type { Depth, Line, Photo, Point, PointInstallation, Reading } from '@/trench/schema';
import { inBatches } from './inBatches';

/** A point with all that was recorded at it. */
export interface Station {
  point: Point;
  line: Line;
  /** The point's place on its own line, from 1. */
  seq: number;
  installations: readonly PointInstallation[];
  depths: readonly Depth[];
  photos: readonly Photo[];
  readings: readonly Reading[];
}

/** Most points have nothing at them, and 40,000 empty lists are work for the garbage collector. */
const NONE = [] as const;

/** A turn belongs to where it was made, and any other reading to what it was measured to. */
export const placeOfReading = (reading: Reading): Reading['to'] =>
  reading.kind === 'turn' ? reading.at : reading.to;

/** By the id of the point or the area that each belongs to. */
export const readingsByPlace = ({ readings }: Tables): Map<string, Reading[]> =>
  new Map(Object.entries(groupBy(readings, (reading) => anchorId(placeOfReading(reading)))));

/** By point id, in order along the trench. */
export async function stationsOf(
  records: Tables,
  progress: Progress,
): Promise<Map<string, Station>> {
  const stations = new Map<string, Station>();
  const readings = readingsByPlace(records);
  const each = <Item>(items: readonly Item[], work: (item: Item) => unknown): Promise<unknown> =>
    inBatches(
      items,
      () => progress(0),
      (batch) => batch.forEach(work),
    );

  for (const { line, points } of layoutOf(records).lines) {
    let seq = 0;
    await each(points, (point) =>
      stations.set(point.id, {
        point,
        line,
        seq: ++seq,
        installations: NONE,
        depths: NONE,
        photos: NONE,
        readings: readings.get(point.id) ?? NONE,
      }),
    );
  }
  const place = <List extends 'installations' | 'depths' | 'photos'>(
    list: List,
    rows: Station[List],
  ): Promise<unknown> =>
    each<Station[List][number]>(rows, (row) => {
      const station = stations.get(row.pointId)!;
      station[list] = [...station[list], row] as Station[List];
    });
  await place('installations', records.pointInstallations);
  await place('depths', records.depths);
  await place('photos', records.photos);
  return stations;
}
