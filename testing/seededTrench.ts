import { buf as crc32 } from 'crc-32';
import range from 'lodash/range';
import { destination } from '@/trench/geometry';
import { emptyTables, type TrenchRecords } from '@/trench/records';
import type { Position, Trench } from '@/trench/schema';
import { seededRandom, seededUuid } from './seededRandom';

export const oslo = { lat: 59.9139, lon: 10.7522 };
export const berlin = { lat: 52.52, lon: 13.405 };

export interface TrenchShape {
  points?: number;
  /** One photo for each, spread over the points. The same array may come many times. */
  photos?: readonly Uint8Array[];
  origin?: Position;
  trench?: Partial<Trench>;
  /** Only the line and the photos. */
  bare?: boolean;
}

export interface SeededTrench {
  records: TrenchRecords;
  /** The bytes of each photo, by its `filePath`. */
  files: Map<string, Uint8Array>;
}

const streets = ['Storgata', 'Kirkeveien', 'Åsveien', 'Bjørkelia', 'Sjøgata', 'Furulund'];

/** A winding line with two pipes, a depth at every third point, a chamber at every tenth, and backfill. */
export function seededTrench(seed: number, shape: TrenchShape = {}): SeededTrench {
  const { points: count = 10, photos = [], origin = oslo } = shape;
  const random = seededRandom(seed);
  const whole = (from, to) => from + Math.floor(random() * (to - from + 1));
  const at = new Date(Date.UTC(2026, 0, 1) + whole(0, 300 * 86_400) * 1000).toISOString();
  const trenchId = seededUuid(random);
  // Ids sort in the order of making, as the app's own do.
  let made = 0;
  const row = () => ({ id: String(++made).padStart(8, '0') + trenchId.slice(8), trenchId });
  const main = { ...row(), kind: 'main', label: 'Main' } as const;
  let [position, headingDeg] = [origin, whole(0, 359)];
  const points = range(1, count + 1).map((seq) => {
    if (seq > 1) position = destination(position, 2 + random() * 2, (headingDeg += whole(-20, 20)));
    const fix = { ...position, accuracyM: whole(25, 90) / 10, source: 'gps' } as const;
    return { ...row(), lineId: main.id, seq, name: `P${seq}`, ...fix, createdAt: at };
  });
  const atEvery = (step) =>
    points.filter((_, i) => i % step === 0).map((point) => ({ ...row(), pointId: point.id }));
  const along = { wholeLineId: main.id, fromPointId: points[0]?.id, toPointId: points.at(-1)?.id };
  const contents = {
    linearInstallations: [
      { type: 'water', sizeMm: 32, material: 'PE', warningTape: 'yes' },
      { type: 'sewer', sizeMm: 110, material: 'PVC', warningTape: 'no', fallPct: 1.7 },
    ].map((pipe) => ({ ...row(), ...along, ...pipe, changes: [] })),
    pointInstallations: atEvery(10).map((base) => ({ ...base, kind: 'chamber', sizeMm: 425 })),
    depths: atEvery(3).map((base) => ({
      ...base,
      depthCm: whole(80, 220),
      reference: 'top_of_pipe',
    })),
    backfillLayers: ['Bedding', 'Side fill', 'Cover'].map((material, order) => ({
      ...row(),
      order,
      material,
      thicknessCm: whole(10, 40),
      warningTape: order === 2,
    })),
  };
  const checksums = new Map([...new Set(photos)].map((bytes) => [bytes, crc32(bytes) >>> 0]));
  const photoRows = photos.map((bytes, i) => {
    const base = { ...row(), pointId: points[i % count].id, takenAt: at };
    const file = { filePath: `photos/${base.id}.jpg`, sizeBytes: bytes.length };
    return { ...base, ...file, crc32: checksums.get(bytes) };
  });
  const trench = {
    id: trenchId,
    name: `${streets[whole(0, streets.length - 1)]} ${whole(1, 199)}`,
    purpose: 'water_sewer',
    status: 'open',
    lastPointNo: count,
    createdAt: at,
    updatedAt: at,
    ...shape.trench,
  };
  const line = { trench, lines: [main], points, photos: photoRows };
  return {
    records: { ...emptyTables, ...line, ...(!shape.bare && contents) } as TrenchRecords,
    files: new Map(photoRows.map((photo, i) => [photo.filePath, photos[i]])),
  };
}
