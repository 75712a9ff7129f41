import range from 'lodash/range';
import { destination } from '@/trench/geometry';
import { emptyTables } from '@/trench/records';
import { linearInstallationSchema, pointInstallationSchema } from '@/trench/schema';
import { seededJpeg } from './seededJpeg';
import { seededRandom } from './seededRandom';
import { berlin, oslo, seededTrench } from './seededTrench';

export const manyScripts = 'Kárášjohka čđŋŧž Łukasz Олена Ø110 ‰';

function changed(seeded, change) {
  return { ...seeded, records: { ...seeded.records, ...change(seeded.records) } };
}

const placed = (points, positionOf) =>
  changed(seededTrench(1, { points }), (records) => ({
    points: records.points.map((point, i) => ({ ...point, ...positionOf(i) })),
  }));

/** Every field that a user types in holds `text`, as far as the field's limit lets it. */
export function everyFieldHolding(text) {
  const [name, label, note] = [80, 200, 2000].map((limit) => text.slice(0, limit));
  const firm = { name: label, orgNo: label, phone: label, email: label, recordedBy: label };
  const trench = {
    name,
    note,
    address: label,
    propertyNo: label,
    jobRef: label,
    caseNo: label,
    revisionNote: note,
    firm,
    alsoRecordedBy: [firm],
  };
  const seeded = seededTrench(1, { points: 4, photos: [seededJpeg(1)], trench });
  return changed(seeded, (records) => {
    const all = (rows, fields) => rows.map((row) => ({ ...row, ...fields }));
    const row = { id: 'extra', trenchId: records.trench.id };
    const changes = [{ pointId: records.points[1].id, note }];
    const file = {
      filePath: 'attachments/a.pdf',
      sizeBytes: 1,
      crc32: 1,
      mimeType: 'application/pdf',
    };
    return {
      points: all(records.points, {
        ties: [{ from: label, distanceM: 4.2 }],
        code: label,
        importedFrom: label,
      }),
      areas: [
        {
          ...row,
          kind: 'outline',
          label,
          note,
          corners: [0, 60, 120].map((to) => destination(oslo, 5, to)),
        },
      ],
      linearInstallations: all(records.linearInstallations, {
        material: label,
        marking: label,
        note,
        changes,
      }),
      pointInstallations: all(records.pointInstallations, { material: label, owner: label, note }),
      depths: all(records.depths, { note }),
      photos: all(records.photos, { caption: note }),
      backfillStretches: [
        { ...row, name: label, fromPointId: records.points[0].id, toPointId: records.points[1].id },
      ],
      backfillLayers: all(records.backfillLayers, { material: label, compaction: note }),
      attachments: [{ ...row, ...file, kind: 'other', title: label }],
    };
  });
}

/** Trenches at the edges of what can be recorded. Each must still give a sound report. */
export const edgeTrenches = {
  'an empty trench': () => seededTrench(1, { points: 0, bare: true }),
  'one point': () => seededTrench(1, { points: 1 }),
  'two points on one spot': () => placed(2, () => oslo),
  'a 3 km line': () => placed(61, (i) => destination(oslo, 50 * i, 60 + 4 * Math.sin(i / 9))),
  'points half a metre apart in a long line': () =>
    placed(24, (i) => destination(oslo, i < 12 ? i / 2 : i * 6, 70)),
  'a point typed on another continent': () =>
    placed(3, (i) => (i < 2 ? destination(oslo, i * 9, 0) : { lat: -33, lon: -80 })),
  'a point at the pole': () => placed(2, (i) => ({ lat: 90, lon: 180 * i })),
  'a line across the date line': () =>
    placed(2, (i) => ({ lat: -17, lon: i ? 179.9999 : -179.9999 })),
  'an area and no point': () =>
    changed(everyFieldHolding('Pit'), ({ areas }) => ({ ...emptyTables, areas })),
  'every type, every kind and forty layers': () =>
    changed(seededTrench(1, { points: 14 }), (records) => ({
      linearInstallations: linearInstallationSchema.shape.type.options.map((type) => ({
        ...records.linearInstallations[0],
        id: type,
        type,
      })),
      pointInstallations: pointInstallationSchema.shape.kind.options.map((kind, i) => ({
        id: kind,
        trenchId: records.trench.id,
        pointId: records.points[i].id,
        kind,
      })),
      backfillLayers: range(40).map((order) => ({
        ...records.backfillLayers[order % 3],
        id: `layer ${order}`,
        order,
      })),
    })),
  '200 parts and 200 depths on one point': () =>
    changed(seededTrench(1, { points: 3 }), ({ pointInstallations: [part], depths: [depth] }) => ({
      pointInstallations: range(200).map((i) => ({ ...part, id: `part${i}` })),
      depths: range(200).map((i) => ({ ...depth, id: `depth${i}`, depthCm: 100 + i })),
    })),
  '32 pipes, each with its depths': () =>
    changed(seededTrench(1, { points: 4 }), ({ linearInstallations: [pipe], depths }) => ({
      linearInstallations: range(32).map((i) => ({ ...pipe, id: `pipe${i}`, type: 'duct' })),
      depths: range(32).flatMap((i) =>
        depths.map((depth) => ({
          ...depth,
          id: `${depth.id}-${i}`,
          installationId: `pipe${i}`,
          depthCm: 60 + i,
        })),
      ),
    })),
  'a long line with thirty branches': () =>
    changed(
      placed(62, (i) =>
        destination(destination(oslo, 25 * (i % 32), 80), i < 32 ? 0 : i === 40 ? 400 : 12, 170),
      ),
      ({ lines: [main], points, linearInstallations }) => ({
        lines: [
          main,
          ...range(32, 62).map((i) => ({
            ...main,
            id: `line${i}`,
            kind: 'branch',
            label: `${i - 31}`,
            parentPointId: points[i - 32].id,
          })),
        ],
        points: points.map((point, i) => (i < 32 ? point : { ...point, lineId: `line${i}` })),
        linearInstallations: linearInstallations.map((pipe) => ({
          ...pipe,
          toPointId: points[31].id,
        })),
      }),
    ),
  'a logo that is no picture': () =>
    changed(seededTrench(1), ({ trench }) => ({
      logos: [{ id: 'logo', trenchId: trench.id, jpegBase64: btoa('not a picture') }],
    })),
  'a trench in Berlin': () => seededTrench(1, { origin: berlin }),
  '2,000 characters in every note': () =>
    everyFieldHolding(`${manyScripts} 👷🏽‍♀️ lorem ipsum. `.repeat(50)),
  'one endless word': () => everyFieldHolding('W'.repeat(2000)),
  'a thousand line breaks': () => everyFieldHolding('a\n'.repeat(1000)),
  'a missing photo file': () => {
    const seeded = seededTrench(1, {
      photos: [seededJpeg(1), seededJpeg(2), seededJpeg(3, 240, 320)],
    });
    seeded.files.delete(seeded.records.photos[1].filePath);
    return seeded;
  },
};

/**
 * Any shape, from a huddle to a mile, with rings, branches and readings that do not hold. Every
 * depth and every taped distance has a figure of its own, to be looked for.
 */
export function randomTrench(seed) {
  const random = seededRandom(seed);
  const whole = (from, to) => from + Math.floor(random() * (to - from + 1));
  const oneOf = (items) => items[whole(0, items.length - 1)];
  const some = (most, make) => range(whole(0, most)).map((i) => ({ trenchId, ...make(i) }));
  const [count, stepM, bendDeg] = [
    [2, 3, 5, 8, 14, 30],
    [0.3, 2, 5, 20, 60],
    [5, 40, 120],
  ].map(oneOf);
  const { records, files } = seededTrench(seed, { points: count });
  const trenchId = records.trench.id;
  const onMain = count > 4 && random() < 0.5 ? whole(3, count - 1) : count;
  let [at, headingDeg] = [oneOf([oslo, berlin, { lat: -17, lon: 179.9998 }]), whole(0, 359)];
  const points = [];
  for (const [i, point] of records.points.entries()) {
    const lengthM = random() < 0.1 ? 0 : stepM * (0.2 + 1.6 * random());
    at = destination(
      i === onMain ? points[1] : at,
      lengthM,
      (headingDeg += whole(-bendDeg, bendDeg)),
    );
    points.push({ ...point, ...at, lineId: i < onMain ? point.lineId : 'branch' });
  }
  const main = { ...records.lines[0], ring: onMain > 2 && random() < 0.3 };
  const branch = {
    id: 'branch',
    trenchId,
    kind: 'branch',
    label: '1',
    parentPointId: points[1].id,
  };
  const corners = [20, 110, 200, 290].map((to) =>
    destination(destination(points[0], 9, 200), 7, to),
  );
  const pipes = some(4, (i) => ({
    ...records.linearInstallations[0],
    id: `pipe${i}`,
    type: oneOf(['water', 'sewer', 'duct']),
    wholeLineId: undefined,
    toPointId: points[whole(1, count - 1)].id,
  }));
  const changes = {
    points,
    lines: onMain < count ? [main, branch] : [main],
    areas: [
      { id: 'area', trenchId, kind: oneOf(['outline', 'existing']), label: 'House', corners },
    ],
    linearInstallations: pipes,
    pointInstallations: some(7, (i) => ({
      id: `part${i}`,
      pointId: oneOf(points).id,
      kind: oneOf(['stop_valve', 'crossing', 'chamber', 'bend']),
    })),
    depths: some(2 * count, (i) => ({
      id: `depth${i}`,
      pointId: oneOf(points).id,
      installationId: oneOf(pipes)?.id,
      depthCm: 301 + i,
      reference: oneOf(['top_of_pipe', 'pipe_invert', 'trench_bottom']),
      measuredFrom: oneOf([undefined, 'ground', 'foundation_top']),
    })),
    readings: some(6, (i) => ({
      id: `reading${i}`,
      from: { areaId: 'area', corner: i % 4 },
      to: { pointId: oneOf(points).id },
      ...oneOf([
        { kind: 'distance', distanceM: 71.01 + i },
        {
          kind: 'wall',
          toward: { areaId: 'area', corner: (i + 1) % 4 },
          alongM: 71.01 + i,
          outM: 1,
        },
      ]),
    })),
  };
  return { records: { ...records, ...changes }, files };
}
