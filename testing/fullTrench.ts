import { planeAt } from '@/trench/geometry';
import { emptyTables } from '@/trench/records';
import { oslo } from './seededTrench';

export const awkwardText = 'Kárášjohka ÆØÅ "Олена"; 1,5 <b>&amp;</b>\nline two';

/** Every kind of record and every field, with text that trips up spreadsheets, XML and file systems. */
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
  const corner = (index) => ({ areaId: 'house', corner: index });
  const firm = {
    name: 'Rør AS',
    orgNo: '000 000 000',
    phone: '00 00 00 00',
    email: 'post@example.com',
    recordedBy: 'Crew 1',
  };
  const surveyed = {
    source: 'survey',
    accuracyM: 0.016,
    heightM: 41.212,
    code: 'KUM',
    importedFrom: 'rover.csv',
  };
  const mark = { kind: 'arrow', from: { x: 0.1, y: 0.2 }, to: { x: 0.5, y: 0.5 } };
  const pins = [
    { x: 0.1, y: 0.1, ...at(0, 4), anchor: corner(0) },
    { x: 0.9, y: 0.8, ...at(20, 5) },
  ];
  return {
    ...emptyTables,
    trench: {
      id: 't',
      name: '=1+1',
      purpose: 'water_sewer',
      status: 'open',
      address: 'Åsveien 3',
      note: 'Clay',
      jobRef: 'J-17',
      propertyNo: '12/345',
      caseNo: '27/1',
      firm,
      alsoRecordedBy: [{ ...firm, recordedBy: 'Crew 2' }],
      filledOn: '2027-01-05',
      revisionNote: 'Valve added',
      countryCode: 'NO',
      copiedAt: time,
      closedAt: time,
      createdAt: time,
      updatedAt: time,
    },
    lines: [
      row('branch', { kind: 'branch', label: '1', parentPointId: 'p2' }),
      row('main', { kind: 'main', label: 'Main' }),
    ],
    points: [
      point(3, 'main', 30, at(20, 5), surveyed),
      point(1, 'main', 10, at(0, 0), { accuracyM: 3.5, found: at(1, 2) }),
      point(2, 'main', 20, at(10, 0), {
        accuracyM: 0,
        ties: [{ from: 'Hjørne NØ', distanceM: 4.2 }],
      }),
      point(4, 'branch', 1, at(10, -8), {
        source: 'tape',
      }),
    ],
    // The corners go clockwise.
    areas: [
      row('house', {
        kind: 'outline',
        label: 'Bryggerhus ÆØÅ',
        note: 'Timber',
        corners: [
          { ...at(0, 4), ...surveyed, name: 'H1' },
          { ...at(0, 10), source: 'gps', found: at(0, 11) },
          at(8, 10),
          at(8, 4),
        ],
      }),
      row('kerb', { kind: 'existing', label: 'Kerb', corners: [at(-2, -9), at(-2, 9)] }),
    ],
    readings: [
      row('length', {
        kind: 'distance',
        from: { pointId: 'p2' },
        to: { pointId: 'p4' },
        distanceM: 8,
      }),
      row('turn', {
        kind: 'turn',
        from: { pointId: 'p1' },
        at: { pointId: 'p2' },
        to: { pointId: 'p4' },
        turnDeg: 90,
      }),
      row('onWall', {
        kind: 'wall',
        from: corner(0),
        toward: corner(3),
        to: { pointId: 'p2' },
        alongM: 10,
        outM: 4,
      }),
      row('wall', { kind: 'distance', from: corner(0), to: corner(1), distanceM: 6 }),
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
        marking: 'SN8',
        laidOn: '2027-01-04',
        note: 'Insulated',
        fallPct: -1.5,
        fallUnit: 'permille',
        warningTape: 'unknown',
        wholeLineId: 'main',
        fromPointId: 'p1',
        toPointId: 'p3',
        changes: [{ pointId: 'p2', note: 'To PP' }],
      }),
    ],
    pointInstallations: [
      row('valve', { pointId: 'p2', kind: 'stop_valve', note: awkwardText }),
      row('crossing', {
        pointId: 'p3',
        kind: 'crossing',
        sizeMm: 50,
        material: 'PE',
        crossingDeg: 45,
        owner: 'Grid owner',
      }),
    ],
    depths: [
      row('deep', {
        pointId: 'p2',
        depthCm: 180,
        reference: 'top_of_pipe',
        installationId: 'water',
        measuredFrom: 'ground',
      }),
      row('level', { pointId: 'p3', depthCm: 0, reference: 'trench_bottom' }),
      row('over', {
        pointId: 'p3',
        depthCm: 40,
        reference: 'top_of_pipe',
        partId: 'crossing',
        note: 'In a duct',
      }),
    ],
    photos: [
      row('photo', {
        pointId: 'p2',
        ...file('photos/a.jpg'),
        takenAt: time,
        stage: 'open',
        marks: [mark],
        caption: '@SUM(A1)',
      }),
    ],
    attachments: [
      row('plan', {
        kind: 'excavation_plan',
        title: 'Plan',
        ...file('attachments/b.pdf'),
        mimeType: 'application/pdf',
      }),
      row('map', {
        kind: 'site_map',
        title: 'Map',
        ...file('attachments/c.jpg'),
        mimeType: 'image/jpeg',
        underlay: { widthPx: 800, heightPx: 600, pins },
      }),
    ],
    backfillStretches: [row('drive', { name: 'Driveway', fromPointId: 'p2', toPointId: 'p3' })],
    backfillLayers: [
      row('cover', { order: 7, material: 'Sand', thicknessCm: 30, warningTape: true }),
      row('bed', {
        order: 2,
        material: 'Pukk 8-16',
        thicknessCm: 15,
        warningTape: false,
        compaction: 'By hand',
        holdsPipes: true,
      }),
      row('top', {
        stretchId: 'drive',
        order: 1,
        material: 'Asphalt',
        thicknessCm: 5,
        warningTape: false,
      }),
    ],
  };
}
