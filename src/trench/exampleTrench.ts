import type { Language } from '@/i18n/language';
import { exampleTexts } from '@/i18n/texts/example';
import { withLayer } from './edits/backfill';
import { withEndsFollowingLines } from './edits/installations';
import { mainLineEnd, withPoint, withTies, type Placement } from './edits/points';
import { putRow, type Input, type Stamp } from './edits/rows';
import { emptyTables, type Table, type TrenchRecords } from './records';
import type { StoredFile } from './schema';
import { placeByDistances, placeByTurn, rectangleCorners } from './tape';

type Phrases = (typeof exampleTexts)[Language];
export type ExamplePicture = keyof Phrases['captions'];

/** On an open field in Oslo, so that the made-up house stands on nobody's real one. */
const HOUSE = { origin: { lat: 59.8949, lon: 10.7772 }, headingDeg: 82, side: 'left' } as const;
const WALLS = { wallM: 12, depthM: 10 };
const VALVE_FROM_CORNERS_M = [21.37, 20.81] as const;

/** Records one thing after another through the same edits that the screens use. */
function recorder(start: TrenchRecords, stamp: Stamp): Recorder {
  const job: Recorder = {
    records: start,
    add(table, input) {
      job.records = putRow(job.records, table, input, stamp);
      return job.records[table].at(-1)!.id;
    },
    addPoint(placement) {
      job.records = withPoint(job.records, mainLineEnd(job.records), placement, stamp);
      return job.records.points.at(-1)!.id;
    },
  };
  return job;
}

interface Recorder {
  records: TrenchRecords;
  add<T extends Table>(table: T, input: Input<T>): string;
  addPoint(placement: Placement): string;
}

type Places = Record<'wall' | 'lawn' | 'crossing' | 'bend' | 'valve' | 'road', string>;

function tapeLine(job: Recorder, t: Phrases): Places {
  const corners = rectangleCorners({ ...HOUSE, ...WALLS });
  const areaId = job.add('areas', { kind: 'outline', label: t.house, corners, taped: WALLS });
  const fromCorners = (aM: number, bM: number): string =>
    job.addPoint(
      placeByDistances(
        job.records,
        { from: { areaId, corner: 0 }, distanceM: aM },
        { from: { areaId, corner: 1 }, distanceM: bM },
        'right',
      ),
    );
  const onward = (lengthM: number, turnDeg = 0): string =>
    job.addPoint(placeByTurn(job.records, mainLineEnd(job.records), lengthM, turnDeg));
  return {
    wall: fromCorners(4, 8),
    lawn: fromCorners(7.21, 10),
    crossing: onward(4.5),
    bend: onward(4.5),
    valve: onward(6, -30),
    road: onward(4),
  };
}

function layPipes(job: Recorder, at: Places, t: Phrases): void {
  const whole = { wholeLineId: job.records.lines[0]!.id, warningTape: 'yes' as const, changes: [] };
  const gravity = { ...whole, sizeMm: 110, fallPct: 1.7, fallUnit: 'permille' as const };
  const pressure = { ...whole, sizeMm: 32, material: 'PE', note: t.sleeved };
  const water = job.add('linearInstallations', { ...pressure, type: 'water' });
  const sewer = job.add('linearInstallations', { ...gravity, type: 'sewer', material: 'PVC' });
  const storm = job.add('linearInstallations', { ...gravity, type: 'stormwater', material: 'PVC' });

  const parts: Input<'pointInstallations'>[] = [
    { pointId: at.wall, kind: 'wall_entry', note: t.wallEntry },
    { pointId: at.crossing, kind: 'crossing', note: t.crossing },
    { pointId: at.bend, kind: 'bend', sizeMm: 110, material: 'PVC', note: t.bend },
    { pointId: at.valve, kind: 'stop_valve', sizeMm: 32, material: t.brass, note: t.stopValve },
    { pointId: at.road, kind: 'connection', note: t.connection },
  ];
  for (const part of parts) job.add('pointInstallations', part);

  const tops: [pointId: string, installationId: string, depthCm: number][] = [
    [at.wall, sewer, 175],
    [at.lawn, water, 170],
    [at.lawn, sewer, 185],
    [at.lawn, storm, 195],
    [at.valve, water, 180],
    [at.road, sewer, 217],
    [at.road, storm, 227],
  ];
  const measuredFrom = 'ground';
  for (const [pointId, installationId, depthCm] of tops) {
    job.add('depths', { pointId, installationId, depthCm, measuredFrom, reference: 'top_of_pipe' });
  }
  const cable = { pointId: at.crossing, depthCm: 60, note: t.crossingDepth };
  job.add('depths', { ...cable, measuredFrom, reference: 'other' });
}

function backfilled(records: TrenchRecords, t: Phrases, stamp: Stamp): TrenchRecords {
  const layers = [
    { material: t.layers.geotextile, thicknessCm: 0 },
    { material: t.layers.bedding, thicknessCm: 15 },
    { material: t.layers.sideFill, thicknessCm: 35, compaction: t.byHand },
    { material: t.layers.cover, thicknessCm: 30, warningTape: true },
    { material: t.layers.backfill, thicknessCm: 120, compaction: t.byPlate },
    { material: t.layers.topsoil, thicknessCm: 20 },
  ];
  return layers.reduce(
    (sum, layer) => withLayer(sum, { warningTape: false, ...layer }, stamp),
    records,
  );
}

/** Water, sewer and stormwater to a house: 25 m, taped from two of its corners. */
export function exampleTrench(
  language: Language,
  pictures: Record<ExamplePicture, StoredFile>,
  stamp: Stamp,
): TrenchRecords {
  const t = exampleTexts[language];
  const { now } = stamp;
  const details = { name: t.name, note: t.note, purpose: 'water_sewer', status: 'open' } as const;
  const marks = { example: true, countryCode: 'NO', createdAt: now, updatedAt: now };
  const job = recorder(
    { ...emptyTables, trench: { id: stamp.newId(), ...details, ...marks } },
    stamp,
  );
  job.add('lines', { kind: 'main', label: 'Main' });
  const at = tapeLine(job, t);
  layPipes(job, at, t);

  const photos = [
    ['exampleWallEntry', at.wall],
    ['examplePipes', at.lawn],
    ['exampleCrossing', at.crossing],
    ['exampleStopValve', at.valve],
  ] as const;
  for (const [name, pointId] of photos) {
    job.add('photos', { ...pictures[name], pointId, takenAt: now, caption: t.captions[name] });
  }
  const ties = VALVE_FROM_CORNERS_M.map((distanceM, i) => ({ from: t.ties[i]!, distanceM }));
  return withEndsFollowingLines(backfilled(withTies(job.records, at.valve, ties, stamp), t, stamp));
}
