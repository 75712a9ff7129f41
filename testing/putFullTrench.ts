import { storeFile } from '@/storage/storeFile';
import { emptyTables } from '@/trench/records';
import { putTrench } from './putTrench';
import { seededJpeg } from './seededJpeg';

const at = '2027-01-05T09:30:00.000Z';
const smallPdf = new TextEncoder().encode('%PDF-1.4\n%%EOF\n');

/** Stores a trench that uses every table, field and kind of reference, and gives its id. */
export async function putFullTrench(core, options = {}) {
  const { text = 'Kárášjohka "Ø110" \\ {‰]\n😀', number = 59.9139, photo, plan } = options;
  const trenchId = core.newId();
  const row = () => ({ id: core.newId(), trenchId });
  const [main, branch, house, pipe] = [row(), row(), row(), row()];
  const point = (line, seq, name) => ({
    ...row(),
    lineId: line.id,
    seq,
    name,
    lat: number,
    lon: 10.7522 + seq / 1e4,
    source: 'crosshair',
    createdAt: at,
  });
  const [p1, p2, p4] = [point(main, 1, 'P1'), point(main, 2, 'P2'), point(branch, 1, 'P4')];
  const measurements = [
    { from: { pointId: p2.id }, distanceM: 3.5, turnDeg: -90 },
    { from: { areaId: house.id, corner: 2 }, distanceM: 1.25 },
  ];
  const ties = [{ from: `NW ${text}`, distanceM: 4.2 }];
  const stored = (folder, extension, bytes) =>
    storeFile(core.files, `${folder}/${core.newId()}.${extension}`, bytes);
  const pipeFacts = { sizeMm: 110, material: text, fallPct: 1.7, fallUnit: 'permille', note: text };
  const records = {
    ...emptyTables,
    trench: {
      id: trenchId,
      name: `Åsveien ${text}`,
      purpose: 'water_sewer',
      ...{ note: text, jobRef: text, address: text, propertyNo: '12/345', countryCode: 'NO' },
      firm: { name: text, orgNo: '000 000 000', phone: '00 00 00 00', recordedBy: text },
      ...{ status: 'closed', lastPointNo: 5, createdAt: at, updatedAt: at, closedAt: at },
    },
    lines: [
      { ...main, kind: 'main', label: 'Main', ring: false },
      { ...branch, kind: 'branch', label: text, parentPointId: p2.id },
    ],
    points: [
      { ...p1, source: 'gps', accuracyM: 3.5, ties },
      p2,
      { ...p4, source: 'tape', measurements },
    ],
    areas: [
      {
        ...{ ...house, kind: 'outline', label: text, note: text, taped: { wallM: 10, depthM: 12 } },
        corners: [0, 1, 2].map((i) => ({ lat: number, lon: 10.752 + i / 1e4 })),
      },
    ],
    linearInstallations: [
      {
        ...{ ...pipe, type: 'sewer', warningTape: 'yes', ...pipeFacts },
        ...{ wholeLineId: main.id, fromPointId: p1.id, toPointId: p2.id },
        changes: [{ pointId: p2.id, note: text }],
      },
    ],
    pointInstallations: [
      { ...row(), pointId: p4.id, kind: 'stop_valve', sizeMm: 32, material: text, note: text },
    ],
    depths: [0, 180].map((depthCm) => ({
      ...{ ...row(), pointId: p2.id, depthCm, reference: 'pipe_invert', note: text },
      ...{ installationId: pipe.id, measuredFrom: 'finished_ground' },
    })),
    photos: [
      {
        ...{ ...row(), pointId: p2.id, takenAt: at, caption: text },
        ...(await stored('photos', 'jpg', photo ?? seededJpeg(1, 32, 24))),
      },
    ],
    attachments: [
      {
        ...{ ...row(), kind: 'excavation_plan', title: text, mimeType: 'application/pdf' },
        ...(await stored('attachments', 'pdf', plan ?? smallPdf)),
      },
    ],
    backfillLayers: [
      { ...row(), order: 1, material: 'Pukk', thicknessCm: 0, compaction: text, warningTape: true },
    ],
  };
  return putTrench(core, { records, files: new Map() });
}
