import mapValues from 'lodash/mapValues';
import type { Language } from '@/i18n/language';
import { exampleTexts } from '@/i18n/texts';
import { withLayer } from './edits/backfill';

import { mainLineEnd, withPoint, withTies } from './edits/points';
import { withReadings, type ReadingInput } from './edits/readings';
import { putRow, type Input, type Stamp } from './edits/rows';
import { settled, type PureEdit } from './edits/settled';
import { planeAt } from './geometry';
import { withHouse } from './house';
import { emptyTables, type Table, type TrenchRecords } from './records';
import type { Anchor, StoredFile } from './schema';
import { onWall } from './taped';

type Phrases = (typeof exampleTexts)[Language];
export type ExamplePicture = keyof Phrases['captions'];

/** On an open field in Oslo, so that the made-up house stands on nobody's real one. */
const HOUSE = { origin: { lat: 59.8949, lon: 10.7772 }, headingDeg: 82 };
const WALLS_M = [12, 10];

/** The phone's fixes, in metres east and north of corner A, with the accuracy that it named. */
const WALK = {
  wall: [7.9, -2.6, 7],
  lawn: [2.1, -8.3, 6],
  crossing: [8.8, -7.9, 5],
  bend: [3.4, -16.8, 5],
  valve: [12.6, -15.9, 4],
  road: [10.3, -24.6, 4],
} as const;

/** Records one thing after another through the same edits that the screens use. */
function recorder(start: TrenchRecords, stamp: Stamp): Recorder {
  const job: Recorder = {
    records: start,
    add(table, input) {
      job.records = putRow(job.records, table, input, stamp);
      return job.records[table].at(-1)!.id;
    },
    edit(edit) {
      job.records = settled(edit(job.records, stamp), job.records);
    },
  };
  return job;
}

interface Recorder {
  records: TrenchRecords;
  add<T extends Table>(table: T, input: Input<T>): string;
  edit(edit: PureEdit): void;
}

type Places = Record<keyof typeof WALK, string>;

/** Walks the trench with the phone, and then lets the tape pull the plan into shape. */
function walkAndTape(job: Recorder, t: Phrases): Places {
  const walls = WALLS_M.map((lengthM) => ({ lengthM, turnDeg: -90 }));
  job.edit((records, stamp) => withHouse(records, { ...HOUSE, walls, label: t.house }, stamp));
  const { toPosition } = planeAt(HOUSE.origin);
  const at = mapValues(WALK, ([eastM, northM, accuracyM]) => {
    const fix = { ...toPosition({ eastM, northM }), source: 'gps', accuracyM } as const;
    job.edit((records, stamp) => withPoint(records, mainLineEnd(records), fix, stamp));
    return job.records.points.at(-1)!.id;
  });
  const { wall, lawn, crossing, bend, valve, road } = mapValues(at, (pointId) => ({ pointId }));
  const areaId = job.records.areas[0]!.id;
  const [a, b] = [
    { areaId, corner: 0 },
    { areaId, corner: 1 },
  ];
  const distances: [Anchor, Anchor, number][] = [
    [wall, lawn, 6],
    [lawn, crossing, 4.5],
    [crossing, bend, 4.5],
    [bend, valve, 6],
    [valve, road, 4],
    [a, valve, 21.37],
    [b, valve, 20.81],
    [b, bend, 17],
  ];
  const straights = [
    [wall, lawn, crossing],
    [lawn, crossing, bend],
    [bend, valve, road],
  ] as const;
  const put: ReadingInput[] = [
    onWall(job.records, { from: a, toward: b }, wall, 4, 0),
    ...distances.map(([from, to, distanceM]) => ({
      kind: 'distance' as const,
      from,
      to,
      distanceM,
    })),
    ...straights.map(([from, on, to]) => ({ kind: 'turn' as const, from, at: on, to, turnDeg: 0 })),
  ];
  job.edit((records, stamp) => withReadings(records, { put }, stamp));

  const corners = [
    [-6, -22.6],
    [26, -18.1],
  ].map(([eastM, northM]) => toPosition({ eastM: eastM!, northM: northM! }));
  job.add('areas', { kind: 'existing', label: t.kerb, corners });
  return at;
}

function layPipes(job: Recorder, at: Places, t: Phrases): void {
  const whole = { wholeLineId: job.records.lines[0]!.id, warningTape: 'yes' as const, changes: [] };
  const gravity = { ...whole, sizeMm: 110, fallPct: 1.7, fallUnit: 'permille' as const };
  const pressure = { ...whole, sizeMm: 32, material: 'PE', marking: t.blue, note: t.sleeved };
  const water = job.add('linearInstallations', { ...pressure, type: 'water' });
  const sewer = job.add('linearInstallations', { ...gravity, type: 'sewer', material: 'PVC' });
  const storm = job.add('linearInstallations', { ...gravity, type: 'stormwater', material: 'PVC' });

  const parts: Input<'pointInstallations'>[] = [
    { pointId: at.wall, kind: 'wall_entry', note: t.wallEntry },

    { pointId: at.bend, kind: 'bend', sizeMm: 110, material: 'PVC', note: t.bend },
    { pointId: at.valve, kind: 'stop_valve', sizeMm: 32, material: t.brass, note: t.stopValve },
    { pointId: at.road, kind: 'connection', note: t.connection },
  ];
  for (const part of parts) job.add('pointInstallations', part);
  const crossing = { pointId: at.crossing, crossingDeg: 90, note: t.crossing };
  const partId = job.add('pointInstallations', { ...crossing, kind: 'crossing' });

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
  const cable = { pointId: at.crossing, depthCm: 60, partId };
  job.add('depths', { ...cable, measuredFrom, reference: 'top_of_pipe' });
}

function backfilled(records: TrenchRecords, t: Phrases, stamp: Stamp): TrenchRecords {
  const layers = [
    { material: t.layers.geotextile, thicknessCm: 0 },
    { material: t.layers.bedding, thicknessCm: 15 },
    { material: t.layers.sideFill, thicknessCm: 35, compaction: t.byHand, holdsPipes: true },
    { material: t.layers.cover, thicknessCm: 30, warningTape: true },
    { material: t.layers.backfill, thicknessCm: 120, compaction: t.byPlate },
    { material: t.layers.topsoil, thicknessCm: 20 },
  ];
  return layers.reduce(
    (sum, layer) => withLayer(sum, { warningTape: false, ...layer }, stamp),
    records,
  );
}

/** Water, sewer and stormwater to a house: 25 m, walked with the phone and then taped. */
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
  const at = walkAndTape(job, t);
  layPipes(job, at, t);

  const photos = [
    ['exampleWallEntry', at.wall],
    ['examplePipes', at.lawn],
    ['exampleCrossing', at.crossing],
    ['exampleStopValve', at.valve],
  ] as const;
  for (const [name, pointId] of photos) {
    const photo = { ...pictures[name], pointId, takenAt: now, caption: t.captions[name] };
    job.add('photos', { ...photo, stage: 'open' });
  }
  job.edit((records) => withTies(records, at.valve, [{ from: t.lampPost, distanceM: 6.4 }], stamp));
  job.edit((records) => backfilled(records, t, stamp));
  return job.records;
}
