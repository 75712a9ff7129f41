import { storeFile } from '@/storage/storeFile';
import { putTrench } from './putTrench';
import { seededJpeg } from './seededJpeg';

const at = '2027-01-05T09:30:00.000Z';
const smallPdf = new TextEncoder().encode('%PDF-1.4\n%%EOF\n');

/** Stores a trench that uses every field of every kind, as a test holds it to, and gives its id. */
export async function putFullTrench(core, options = {}) {
  const { text = 'Kárášjohka "Ø110" \\ {‰]\n😀', number = 59.9139, photo, plan } = options;
  const trenchId = core.newId();
  const row = () => ({ id: core.newId(), trenchId });
  const [main, branch, house, pipe, part, stretch] = Array.from({ length: 6 }, row);
  const position = (step) => ({ lat: number, lon: 10.7522 + step / 1e4 });
  const point = (line, seq, name) => ({
    ...{ ...row(), lineId: line.id, seq, name, ...position(name[1]) },
    ...{ source: 'crosshair', createdAt: at },
  });
  const [p1, p2, p4] = [point(main, 1, 'P1'), point(main, 2, 'P2'), point(branch, 1, 'P4')];
  const surveyed = {
    ...{ source: 'survey', found: position(1.01), carriedTo: position(1.02), sideChosen: true },
    ...{ accuracyM: 3.5, heightM: -1.25, code: text, importedFrom: text },
  };
  const [from, to] = [p1, p2].map(({ id }) => ({ pointId: id }));
  const [a, b] = [0, 1].map((corner) => ({ areaId: house.id, corner }));
  const stored = async (folder, extension, bytes) => ({
    ...(await storeFile(core.files, `${folder}/${core.newId()}.${extension}`, bytes)),
    damaged: false,
  });
  const firm = { name: text, orgNo: '000', phone: '00', email: text, recordedBy: text };
  const ends = { fromPointId: p1.id, toPointId: p2.id };
  const layer = { material: 'Pukk', thicknessCm: 0, compaction: text, warningTape: true };
  const records = {
    trench: {
      ...{ id: trenchId, name: `Åsveien ${text}`, purpose: 'water_sewer', countryCode: 'NO' },
      ...{ note: text, jobRef: text, address: text, propertyNo: '12/345', caseNo: text },
      ...{ firm, alsoRecordedBy: [{ ...firm, name: 'Graving AS' }], revisionNote: text },
      ...{ status: 'closed', filledOn: '2027-01-05', lastPointNo: 5, example: false },
      ...{ copiedAt: at, createdAt: at, updatedAt: at, closedAt: at },
    },
    lines: [
      { ...main, kind: 'main', label: 'Main', ring: false },
      { ...branch, kind: 'branch', label: text, parentPointId: p2.id },
    ],
    points: [{ ...p1, ...surveyed, ties: [{ from: `NW ${text}`, distanceM: 4.2 }] }, p2, p4],
    areas: [
      {
        ...{ ...house, kind: 'outline', label: text, note: text },
        corners: [
          { ...position(-1), ...surveyed, name: 'H1' },
          position(-2),
          { ...position(-2), lat: number - Math.sign(number || 1) / 1e4 },
        ],
      },
    ],
    readings: [
      { kind: 'distance', from, to, distanceM: 5.6 },
      { kind: 'turn', from: a, toward: b, at: from, to, turnDeg: -90 },
      { kind: 'wall', from: a, toward: b, to: { pointId: p4.id }, alongM: 1.25, outM: -2 },
    ].map((reading) => ({ ...row(), ...reading, unfitted: true })),
    linearInstallations: [
      {
        ...{ ...pipe, type: 'sewer', warningTape: 'yes', sizeMm: 110, material: text },
        ...{ marking: text, fallPct: 1.7, fallUnit: 'permille', laidOn: '2027-01-04', note: text },
        ...{ wholeLineId: main.id, ...ends, changes: [{ pointId: p2.id, note: text }] },
      },
    ],
    pointInstallations: [
      {
        ...{ ...part, pointId: p2.id, kind: 'crossing', sizeMm: 32, material: text },
        ...{ crossingDeg: 45, owner: text, note: text },
      },
    ],
    depths: [
      { depthCm: 0, reference: 'top_of_pipe', partId: part.id },
      { depthCm: 180, reference: 'pipe_invert', installationId: pipe.id },
    ].map((depth) => ({ ...row(), pointId: p2.id, ...depth, measuredFrom: 'ground', note: text })),
    photos: [
      {
        ...{ ...row(), pointId: p2.id, takenAt: at, undated: true, stage: 'open', caption: text },
        marks: [{ kind: 'ring', from: { x: 0, y: 0.5 }, to: { x: 1, y: 0.25 } }],
        ...(await stored('photos', 'jpg', photo ?? seededJpeg(1, 32, 24))),
      },
    ],
    attachments: [
      {
        ...{ ...row(), kind: 'site_map', title: text, mimeType: 'application/pdf' },
        underlay: {
          ...{ widthPx: 40, heightPx: 30 },
          pins: [from, a].map((anchor, x) => ({ x, y: 0.5, ...position(x), anchor })),
        },
        ...(await stored('attachments', 'pdf', plan ?? smallPdf)),
      },
    ],
    backfillStretches: [{ ...stretch, name: `Oppkjørsel ${text}`, ...ends }],
    backfillLayers: [
      { ...row(), order: 1, ...layer },
      { ...row(), order: 1, ...layer, stretchId: stretch.id, holdsPipes: true },
    ],
    logos: [{ ...row(), jpegBase64: btoa(String.fromCharCode(...seededJpeg(2, 8, 8))) }],
    deletions: [row()],
  };
  return putTrench(core, { records, files: new Map() });
}
