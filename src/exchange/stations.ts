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
  installations: PointInstallation[];
  depths: Depth[];
  photos: Photo[];
}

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
        installations: [],
        depths: [],
        photos: [],
      }),
    );
  }
  await each(records.pointInstallations, (it) => stations.get(it.pointId)!.installations.push(it));
  await each(records.depths, (depth) => stations.get(depth.pointId)!.depths.push(depth));
  await each(records.photos, (photo) => stations.get(photo.pointId)!.photos.push(photo));
  return stations;
}
