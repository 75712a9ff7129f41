import { planeAt } from '@/trench/geometry';
import { oslo } from './seededTrench';

export const awkwardText = 'Kárášjohka ÆØÅ "Олена"; 1,5 <b>&amp;</b>\nline two';

/** One of every record, with text that trips up spreadsheets, XML and file systems. */
export function fullTrench(origin = oslo) {
  const time = '2027-01-06T12:00:00.000Z';
  const row = (id, fields) => ({ id, trenchId: 't', ...fields });
  const at = (eastM, northM) => planeAt(origin).toPosition({ eastM, northM });
  const point = (number, lineId, seq, position, fields) =>
    row(`p${number}`, {
      name: `P${number}`,
      lineId,
      seq,
      ...position,
      source: 'gps',
      createdAt: time,
      ...fields,
    });
  const file = (filePath) => ({ filePath, sizeBytes: 0, crc32: 0 });
  return {
    trench: {
      id: 't',
      name: '=1+1',
      purpose: 'water_sewer',
      status: 'open',
      address: 'Åsveien 3',
      firm: { name: 'Rør AS', orgNo: '000 000 000' },
      createdAt: time,
      updatedAt: time,
    },
    lines: [
      row('branch', { kind: 'branch', label: '1', parentPointId: 'p2' }),
      row('main', { kind: 'main', label: 'Main' }),
    ],
    points: [
      point(3, 'main', 30, at(20, 5), { source: 'crosshair' }),
      point(1, 'main', 10, at(0, 0), { accuracyM: 3.5 }),
      point(2, 'main', 20, at(10, 0), {
        accuracyM: 0,
        ties: [{ from: 'Hjørne NØ', distanceM: 4.2 }],
      }),
      point(4, 'branch', 1, at(10, -8), {
        source: 'tape',
        measurements: [{ from: { pointId: 'p2' }, distanceM: 8, turnDeg: 90 }],
      }),
    ],
    // The corners go clockwise.
    areas: [
      row('house', {
        kind: 'outline',
        label: 'Bryggerhus ÆØÅ',
        corners: [at(0, 4), at(0, 10), at(8, 10), at(8, 4)],
      }),
    ],
    linearInstallations: [
      row('water', {
        type: 'water',
        sizeMm: 32,
        material: '=1+1',
        warningTape: 'yes',
        fromPointId: 'p4',
        toPointId: 'p1',
        changes: [],
      }),
      row('sewer', {
        type: 'sewer',
        sizeMm: 110,
        material: 'PVC',
        fallPct: -1.5,
        fallUnit: 'permille',
        warningTape: 'unknown',
        wholeLineId: 'main',
        fromPointId: 'p1',
        toPointId: 'p3',
        changes: [{ pointId: 'p2', note: 'To PP' }],
      }),
    ],
    pointInstallations: [row('valve', { pointId: 'p2', kind: 'stop_valve', note: awkwardText })],
    depths: [
      row('deep', {
        pointId: 'p2',
        depthCm: 180,
        reference: 'top_of_pipe',
        installationId: 'water',
        measuredFrom: 'ground',
      }),
      row('level', { pointId: 'p3', depthCm: 0, reference: 'trench_bottom' }),
    ],
    photos: [
      row('photo', { pointId: 'p2', ...file('photos/a.jpg'), takenAt: time, caption: '@SUM(A1)' }),
    ],
    attachments: [
      row('plan', {
        kind: 'excavation_plan',
        title: 'Plan',
        ...file('attachments/b.pdf'),
        mimeType: 'application/pdf',
      }),
    ],
    backfillLayers: [
      row('cover', { order: 7, material: 'Sand', thicknessCm: 30, warningTape: true }),
      row('bed', {
        order: 2,
        material: 'Pukk 8-16',
        thicknessCm: 15,
        warningTape: false,
        compaction: 'By hand',
      }),
    ],
  };
}
