import { layoutOf } from '@/trench/layout';
import type { Progress } from '@/trench/Progress';
import type { TrenchRecords } from '@/trench/records';
import type { Depth, Line, Photo, Point, PointInstallation } from '@/trench/schema';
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
}

/** Most points have nothing at them, and 30,000 empty lists are work for the garbage collector. */
const NONE = [] as const;

/** By point id, in order along the trench. */
export async function stationsOf(
  records: TrenchRecords,
  progress: Progress,
): Promise<Map<string, Station>> {
  const stations = new Map<string, Station>();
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
