import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { job } from '~testing/job';
import { testCore } from '~testing/testCore';
import { Refusal } from '@/i18n/Refusal';
import { checklistOf } from '@/trench/checklist';
import { findFault } from '@/trench/integrity';
import { routeOf } from '@/trench/layout';
import { filePathsOf, tables as allTables } from '@/trench/records';
import { placeByTurn } from '@/trench/tape';
import { beforePoint, tapingOf } from '@/trench/taping';
import { movePoint, retapePoint, setRing } from './points';
import { saveDepth, saveLayer, savePointInstallation } from './contents';
import { deleteRecord } from './records';
import { sweep } from './sweep';
import { undo } from './undo';

const tables = allTables.filter((table) => table !== 'deletions');
const pick = (rows, n) => rows[n % rows.length];

/** Each takes the job, two of its points and a number to choose by. */
const steps = {
  append: (j, a) => j.add({ at: 'end', lineId: a.lineId }),
  prepend: (j, a) => j.add({ at: 'start', lineId: a.lineId }),
  insert: (j, a) => j.add({ at: 'after', pointId: a.id }),
  branch: (j, a) => j.add({ at: 'branch', pointId: a.id }),
  tape(j, a) {
    const slot = { at: 'after', pointId: a.id };
    return j.add(slot, placeByTurn(j.records(), slot, 3, 90));
  },
  async retape(j, a, _, n) {
    const slot = tapingOf(j.records(), a)?.slot;
    if (!slot) return;
    await retapePoint(
      j.core,
      j.id,
      a.id,
      placeByTurn(beforePoint(j.records(), a.id), slot, n, -45),
    );
  },
  move: (j, a, b) => movePoint(j.core, j.id, a.id, b),
  ring: (j, a, _, n) => setRing(j.core, j.id, a.lineId, n % 3 > 0),
  pipe: (j, a, b, n) =>
    j.pipe(a.name, b.name, {
      type: pick(['water', 'sewer', 'combined', 'drain'], n),
      warningTape: pick(['yes', 'no', 'unknown'], n),
      changes: [{ pointId: b.id, note: 'Change' }],
    }),
  wholePipe: (j, a) =>
    j.pipe(undefined, undefined, { wholeLineId: a.lineId, changes: [{ pointId: a.id, note: '' }] }),
  part: (j, a, _, n) =>
    savePointInstallation(j.core, j.id, { pointId: a.id, kind: pick(['connection', 'bend'], n) }),
  depth: (j, a, _, n) =>
    saveDepth(j.core, j.id, {
      pointId: a.id,
      depthCm: n,
      reference: 'top_of_pipe',
      installationId: pick(j.records().linearInstallations, n)?.id,
    }),
  photo: (j, a) => j.photo(a.name),
  layer: (j, _a, _b, n) =>
    saveLayer(j.core, j.id, { material: 'Sand', thicknessCm: n, warningTape: n % 2 === 0 }),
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
  expect(findFault(records)).toBeUndefined();
  expect(checklistOf(records).map(({ count }) => count)).toEqual(expectedCounts(records));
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

it('leaves no dangling reference, orphan file or wrong count after any edits and undos', () =>
  fc.assert(
    fc.asyncProperty(sequence, async (moves) => {
      const j = await job({ points: 3 });
      const loaded = () => j.core.state.getState().trenches.get(j.id);
      for (const [name, m, n] of moves) {
        if (j.records().points.length === 0) await j.add();
        const { points } = j.records();
        const undone = name === 'undo' && loaded().undoSteps.at(-1)?.before;
        await steps[name](j, pick(points, m), pick(points, n), n).catch((error) => {
          if (!(error instanceof Refusal)) throw error;
        });
        expectSound(j.records());
        if (undone) for (const table of tables) expect(j.records()[table]).toEqual(undone[table]);
        const states = [j.records(), ...loaded().undoSteps.map((step) => step.before)];
        expect(new Set(await j.core.files.list('photos'))).toEqual(
          new Set(states.flatMap(filePathsOf)),
        );
      }
      expect(await j.afterRestart()).toEqual(j.records());
      await sweep(await testCore(j.core.folder));
      expect((await j.core.files.list('photos')).sort()).toEqual(filePathsOf(j.records()).sort());
    }),
    { seed: 20270106, numRuns: 40 },
  ));
