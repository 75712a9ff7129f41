import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { everythingIn, exportZip, fileOf, importZip } from '~testing/backups';
import { job } from '~testing/job';
import { pickedFile } from '~testing/nodeFiles';
import { seededRandom } from '~testing/seededRandom';
import { testCore } from '~testing/testCore';
import { Refusal } from '@/i18n/Refusal';
import { checklistOf } from '@/trench/checklist';
import { putRow } from '@/trench/edits/rows';
import { destination } from '@/trench/geometry';
import { checkChanges } from '@/trench/integrity';
import { routeOf } from '@/trench/layout';
import { filePathsOf, tables as allTables } from '@/trench/records';
import { editCorner, saveArea } from './areas';
import { addAttachment } from './attachments';
import { saveDepth, saveLayer, savePointInstallation, saveStretch } from './contents';
import { addOwnFirm, logoPreference } from './firm';
import { movePoint, setRing } from './points';
import { savePreference } from './preferences';
import { addHouse, addTapedPoint, saveReadings } from './readings';
import { readTrench } from './readTrench';
import { deleteRecord } from './records';
import { sweep } from './sweep';
import { saveDetails, setStatus } from './trenches';
import { redo, undo } from './undo';
import { editTrench } from './writePath';

const tables = allTables.filter((table) => table !== 'deletions');
const pdf = fileOf('%PDF-1.4\n%%EOF\n');
const pick = (rows, n) => rows[n % rows.length];

/** A corner where there is one, else the point. */
function anchorOf(j, point, n) {
  const area = pick(j.records().areas, n);
  return area ? { areaId: area.id, corner: n % area.corners.length } : { pointId: point.id };
}

const amend = (j, table, row, fields) =>
  editTrench(j.core, j.id, {
    apply: (records, stamp) =>
      row ? putRow(records, table, { ...row, ...fields }, stamp) : records,
    name: () => ({ en: 'edit', nb: 'endre' }),
  });

/** Each takes the job, two of its points and a number to choose by. */
const steps = {
  append: (j, a) => j.add({ at: 'end', lineId: a.lineId }),
  prepend: (j, a) => j.add({ at: 'start', lineId: a.lineId }),
  insert: (j, a) => j.add({ at: 'after', pointId: a.id }),
  branch: (j, a) => j.add({ at: 'branch', pointId: a.id }),
  tape: (j, a) =>
    addTapedPoint(
      j.core,
      j.id,
      { at: 'after', pointId: a.id },
      { method: 'turn', lengthM: 3, turnDeg: 90 },
    ),
  measure: (j, a, b, n) =>
    saveReadings(j.core, j.id, {
      put: [
        { kind: 'distance', from: anchorOf(j, b, n), to: { pointId: a.id }, distanceM: 1 + n / 99 },
      ],
    }),
  house: (j, a, _, n) =>
    addHouse(j.core, j.id, {
      label: '',
      origin: destination(a, 5, n),
      headingDeg: n,
      walls: [8, 6].map((lengthM) => ({ lengthM, turnDeg: 90 })),
    }),
  existing: (j, a, _, n) =>
    saveArea(j.core, j.id, {
      kind: 'existing',
      label: 'Kerb',
      corners: [3, 9].map((m) => destination(a, m, n)),
    }),
  async corner(j, a, _, n) {
    const anchor = anchorOf(j, a, n);
    const kind = pick(['move', 'addAfter', 'remove'], n >> 2);
    if (anchor.areaId)
      await editCorner(j.core, j.id, { ...anchor, kind, to: destination(a, 7, n) });
  },
  move: (j, a, b) => movePoint(j.core, j.id, a.id, b),
  ring: (j, a, _, n) => setRing(j.core, j.id, a.lineId, n % 3 > 0),
  pipe: (j, a, b, n) =>
    j.pipe(a.name, b.name, {
      type: pick(['water', 'sewer', 'combined', 'drain'], n),
      marking: pick([undefined, 'red'], n),
      laidOn: '2027-01-04',
      warningTape: pick(['yes', 'no', 'unknown'], n),
      changes: [{ pointId: b.id, note: 'Change' }],
    }),
  wholePipe: (j, a) =>
    j.pipe(undefined, undefined, { wholeLineId: a.lineId, changes: [{ pointId: a.id, note: '' }] }),
  part: (j, a, _, n) =>
    savePointInstallation(j.core, j.id, {
      pointId: a.id,
      ...pick(
        [
          { kind: 'connection' },
          { kind: 'tapping' },
          { kind: 'crossing', crossingDeg: 45, owner: 'Grid' },
        ],
        n,
      ),
    }),
  depth: (j, a, _, n) =>
    saveDepth(j.core, j.id, {
      pointId: a.id,
      depthCm: n,
      reference: 'top_of_pipe',
      installationId: pick(j.records().linearInstallations, n)?.id,
    }),
  async partDepth(j, _a, _b, n) {
    const { id: partId, pointId } = pick(j.records().pointInstallations, n) ?? {};
    if (partId)
      await saveDepth(j.core, j.id, { pointId, partId, depthCm: n, reference: 'top_of_pipe' });
  },
  photo: (j, a) => j.photo(a.name),
  mark: (j, _a, _b, n) =>
    amend(j, 'photos', pick(j.records().photos, n), {
      stage: 'covered',
      marks: [{ kind: 'ring', from: { x: 0.5, y: 0.5 }, to: { x: 1, y: 0 } }],
    }),
  async siteMap(j, a, b, n) {
    const row = await addAttachment(j.core, j.id, pickedFile(pdf), {
      kind: 'site_map',
      title: 'Map',
    });
    const pins = [{ pointId: a.id }, anchorOf(j, b, n)].map((anchor, x) => ({
      x,
      y: 0,
      lat: a.lat,
      lon: a.lon,
      anchor,
    }));
    await amend(j, 'attachments', row, { underlay: { widthPx: 40, heightPx: 30, pins } });
  },
  stretch: (j, a, b) =>
    saveStretch(j.core, j.id, { name: 'Lawn', fromPointId: a.id, toPointId: b.id }),
  logo: (j) => savePreference(j.core, logoPreference, '/9j/').then(() => addOwnFirm(j.core, j.id)),
  details: (j, _a, _b, n) =>
    saveDetails(j.core, j.id, {
      name: 'Job',
      purpose: 'water_sewer',
      caseNo: `${n}`,
      revisionNote: 'B',
    }),
  close: (j) => setStatus(j.core, j.id, 'closed'),
  clockJump: async (j, _a, _b, n) => void (j.clock.nowMs += (n - 700) * 600_000),
  async restart(j) {
    const before = j.records();
    Object.assign(j.core, await testCore(j.core.folder, j.devices));
    await sweep(j.core);
    expect(await readTrench(j.core, j.id)).toEqual(before);
  },
  redo: (j) => redo(j.core, j.id),
  layer: (j, _a, _b, n) =>
    saveLayer(j.core, j.id, {
      material: 'Sand',
      thicknessCm: n,
      stretchId: pick(j.records().backfillStretches, n)?.id,
      holdsPipes: n % 3 === 0,
      warningTape: n % 2 === 0,
    }),
  deletePoint: (j, a) => deleteRecord(j.core, j.id, 'points', a.id),
  deleteAny(j, _a, _b, n) {
    const table = pick(
      tables.filter((name) => j.records()[name].length),
      n,
    );
    return deleteRecord(j.core, j.id, table, pick(j.records()[table], n).id);
  },
  undo: (j) => undo(j.core, j.id),
};

/** The water-and-sewer list, counted without the code that the app counts with. */
function expectedCounts(records) {
  const pipes = (test) => records.linearInstallations.filter(test).length;
  const length = (line) =>
    records.points.filter((point) => point.lineId === line.id).length +
    (line.parentPointId ? 1 : 0);
  return [
    records.lines.filter((line) => length(line) >= 2).length,
    pipes((pipe) => pipe.type === 'water'),
    pipes((pipe) => pipe.type === 'sewer' || pipe.type === 'combined'),
    pipes((pipe) => ['yes', 'no'].includes(pipe.warningTape)) +
      records.backfillLayers.filter((layer) => layer.warningTape).length,
    records.pointInstallations.filter((part) => part.kind === 'connection').length,
    records.depths.length,
    records.photos.length,
    records.backfillLayers.length,
  ];
}

function expectSound(records) {
  expect(checkChanges(records)).toBeUndefined();
  expect(checklistOf(records).map(({ count }) => count)).toEqual(expectedCounts(records));
  for (const stretch of records.backfillStretches)
    expect(routeOf(records, stretch).length).toBeGreaterThan(1);
  for (const pipe of records.linearInstallations) {
    const route = routeOf(records, pipe).map(({ id }) => id);
    expect([pipe.fromPointId, pipe.toPointId]).toEqual([route[0], route.at(-1)]);
    expect(route).toEqual(expect.arrayContaining(pipe.changes.map(({ pointId }) => pointId)));
    if (!pipe.wholeLineId) expect(route.length).toBeGreaterThan(1);
  }
}

const number = fc.nat(999);
const sequence = fc.array(fc.tuple(fc.constantFrom(...Object.keys(steps)), number, number), {
  minLength: 10,
  maxLength: 60,
  size: 'max',
});

/** Its ids sort in no order, as another program's would, and its clock can be set. */
async function unreliableJob(seed) {
  const [random, clock] = [seededRandom(seed), { nowMs: Date.UTC(2027, 0, 6) }];
  const devices = {
    newId: () => `x${random().toString(36).slice(2)}`,
    now: () => new Date((clock.nowMs += 1000)).toISOString(),
  };
  const j = await job({ points: 3, core: await testCore(undefined, devices) });
  return Object.assign(j, { clock, devices });
}

const storedFiles = async ({ files }) => [
  ...(await files.list('photos')),
  ...(await files.list('attachments')),
];

it('stays sound and in order through any edits, undos, clock jumps and restarts, and so does its backup', async () => {
  const used = new Set();
  await fc.assert(
    fc.asyncProperty(sequence, number, async (moves, seed) => {
      const j = await unreliableJob(seed);
      const loaded = () => j.core.state.getState().trenches.get(j.id);
      for (const [name, m, n] of moves) {
        if (j.records().points.length === 0) await j.add();
        const before = j.records();
        const { points } = before;
        const restored = loaded()[`${name}Steps`]?.at(-1)?.before;
        await steps[name](j, pick(points, m), pick(points, n), n).catch((error) => {
          if (!(error instanceof Refusal) || /cannot be stored/.test(error.message)) throw error;
        });
        const after = j.records();
        expectSound(after);
        for (const table of tables) if (after[table].length > 0) used.add(table);
        if (restored) {
          for (const table of tables) expect(after[table]).toEqual(restored[table]);
          expect(after.trench).toEqual({ ...restored.trench, updatedAt: after.trench.updatedAt });
        }
        if (before.trench.filledOn) expect(after.trench.filledOn).toBe(before.trench.filledOn);
        const numbers = after.points.map((point) => Number(point.name.slice(1)));
        expect(numbers).toEqual(numbers.toSorted((a, b) => a - b));
        const { undoSteps, redoSteps } = loaded();
        const states = [after, ...[...undoSteps, ...redoSteps].map((step) => step.before)];
        expect(new Set(await storedFiles(j.core))).toEqual(new Set(states.flatMap(filePathsOf)));
      }
      await steps.restart(j);
      expect((await storedFiles(j.core)).sort()).toEqual(filePathsOf(j.records()).sort());
      const other = await testCore();
      await importZip(other, await exportZip(j.core));
      expect(await everythingIn(other)).toEqual(await everythingIn(j.core));
    }),
    { seed: Number(process.env.SEED ?? 20270106), numRuns: 60 },
  );
  expect([...used].sort()).toEqual(tables.toSorted());
});
