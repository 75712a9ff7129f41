import fs from 'node:fs';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { Refusal } from '@/i18n/Refusal';
import { planeAt } from '@/trench/geometry';
import { checkChanges } from '@/trench/integrity';
import { routeOf } from '@/trench/layout';
import { wholeId } from '@/trench/merge/madeIds';
import { filePathsOf, tables } from '@/trench/records';
import { everythingIn, exportZip, importZip, noProgress } from '~testing/backups';
import { sharedTrench } from '~testing/colleagues';
import { job } from '~testing/job';
import { oslo } from '~testing/seededTrench';
import { copyOfApp, ENOSPC, testCore, watchedApp } from '~testing/testCore';
import { saveArea } from '../areas';
import { saveDepth, saveLayer, savePointInstallation, saveStretch } from '../contents';
import { movePoint, saveTies, setRing } from '../points';
import { saveReadings } from '../readings';
import { deleteRecord } from '../records';
import { sweep } from '../sweep';
import { undo } from '../undo';
import { joinTrenches } from './joinTrenches';

const pick = (rows, n) => rows[n % rows.length];
const place = (n, eastM = 0, northM = 0) =>
  planeAt(oslo).toPosition({ eastM: (n % 31) + eastM, northM: (n % 29) + northM });
const deletable = tables.filter((table) => table !== 'deletions');

/** Each takes the device, two of its points, a number to choose by and the other device. */
const steps = {
  goOn: (j, _a, _b, n) => j.add(undefined, place(n)),
  append: (j, a, _, n) => j.add({ at: 'end', lineId: a.lineId }, place(n)),
  prepend: (j, a, _, n) => j.add({ at: 'start', lineId: a.lineId }, place(n)),
  insert: (j, a, _, n) => j.add({ at: 'after', pointId: a.id }, place(n)),
  branch: (j, a, _, n) => j.add({ at: 'branch', pointId: a.id }, place(n)),
  move: (j, a, _, n) => movePoint(j.core, j.id, a.id, place(n)),
  ring: (j, a, _, n) => setRing(j.core, j.id, a.lineId, n % 3 > 0),
  tie: (j, a, _, n) =>
    saveTies(j.core, j.id, a.id, [...(a.ties ?? []), { from: `${n}`, distanceM: 1 }]),
  area: (j, _a, _b, n) =>
    saveArea(j.core, j.id, {
      kind: 'outline',
      label: '',
      corners: [place(n), place(n, 4), place(n, 4, 4)],
    }),
  reading(j, a, b, n) {
    const area = pick(j.records().areas, n);
    const from = area ? { areaId: area.id, corner: n % 3 } : { pointId: b.id };
    const put = [{ kind: 'distance', from, to: { pointId: a.id }, distanceM: 1 + (n % 9) }];
    return saveReadings(j.core, j.id, { put });
  },
  pipe: (j, a, b) => j.pipe(a.name, b.name, { changes: [{ pointId: b.id, note: 'Change' }] }),
  wholePipe: (j, a) => j.pipe(undefined, undefined, { wholeLineId: a.lineId }),
  part: (j, a) => savePointInstallation(j.core, j.id, { pointId: a.id, kind: 'bend' }),
  depth(j, a, _, n) {
    const passing = j
      .records()
      .linearInstallations.filter((p) => routeOf(j.records(), p).includes(a));
    const depth = { depthCm: n, reference: 'top_of_pipe', installationId: pick(passing, n)?.id };
    return saveDepth(j.core, j.id, { pointId: a.id, ...depth });
  },
  photo: (j, a) => j.photo(a.name),
  stretch: (j, a, b) =>
    saveStretch(j.core, j.id, { name: 'Lawn', fromPointId: a.id, toPointId: b.id }),
  layer(j, _a, _b, n) {
    const stretchId = pick([undefined, ...j.records().backfillStretches], n)?.id;
    return saveLayer(j.core, j.id, {
      material: 'Sand',
      thicknessCm: n,
      warningTape: false,
      stretchId,
    });
  },
  remove(j, _a, _b, n) {
    const table = pick(
      deletable.filter((name) => j.records()[name].length),
      n,
    );
    return deleteRecord(j.core, j.id, table, pick(j.records()[table], n >> 3).id);
  },
  undo: (j) => undo(j.core, j.id),
  exchange: (j, _a, _b, _n, other) => addAndCheck(j, other),
};

const idsIn = (records, table) => new Set(records[table].map(({ id }) => id));

/** Whether the record has lost what it cannot exist without, judged without the merge's code. */
function hasLostItsGround(table, row, theirs, ours) {
  const isGone = (id) => id && !tables.some((t) => t !== 'deletions' && idsIn(ours, t).has(id));
  if (table === 'linearInstallations' || table === 'backfillStretches') {
    return new Set(routeOf(theirs, row).filter(({ id }) => !isGone(id))).size < 2;
  }
  const anchors = [row.from, row.to].flatMap((anchor) => [anchor?.pointId, anchor?.areaId]);
  return [row.pointId, row.stretchId, ...anchors].some(isGone);
}

async function addAndCheck(to, from) {
  const [before, theirs] = [to.records(), from.records()];
  await to.addFrom(from).catch((error) => expect.unreachable(error.stack));
  const after = to.records();
  expect(checkChanges(after)).toBeUndefined();
  const deleted = idsIn(before, 'deletions');
  expect(after.deletions).toEqual(before.deletions);
  for (const table of deletable) {
    const has = idsIn(after, table);
    expect([...has].filter((id) => deleted.has(id))).toEqual([]);
    expect([...has].slice(0, before[table].length)).toEqual([...idsIn(before, table)]);
    // A line only says how points hang together, and a pipe's part is made where it is needed.
    const lacking = theirs[table].filter(
      (row) =>
        !(
          has.has(row.id) ||
          deleted.has(row.id) ||
          table === 'lines' ||
          wholeId(row.id) !== row.id
        ) && !hasLostItsGround(table, row, theirs, after),
    );
    expect(lacking, table).toEqual([]);
  }
  for (const table of ['depths', 'pointInstallations', 'photos', 'backfillLayers']) {
    expect(after[table].slice(0, before[table].length)).toEqual(before[table]);
  }
  const named = ({ name, found, lat, lon }) => ({ name, lat, lon, ...found });
  expect(after.points.slice(0, before.points.length).map(named)).toEqual(before.points.map(named));
  for (const { installationId, pointId } of after.depths.filter((depth) => depth.installationId)) {
    const pipe = after.linearInstallations.find(({ id }) => id === installationId);
    expect(routeOf(after, pipe).map(({ id }) => id)).toContain(pointId);
  }
  for (const { id, pointId, installationId: pipeId } of theirs.depths) {
    const isNewHere = idsIn(after, 'depths').has(id) && !idsIn(before, 'points').has(pointId);
    const pipes = after.linearInstallations.map((pipe) => wholeId(pipe.id));
    if (!isNewHere || !pipeId || !pipes.includes(wholeId(pipeId))) continue;
    if ([...deleted].some((gone) => wholeId(gone) === wholeId(pipeId))) continue;
    const kept = after.depths.find((depth) => depth.id === id).installationId;
    expect(kept && wholeId(kept)).toBe(wholeId(pipeId));
  }
  for (const file of filePathsOf(after))
    expect(fs.readFileSync(`${to.core.folder}/${file}`)).toHaveLength(3);
  await to.addFrom(from);
  expect(to.records()).toBe(after);
}

const number = fc.nat(999);
const moves = fc.array(
  fc.tuple(fc.nat(1), fc.constantFrom(...Object.keys(steps)), number, number),
  {
    minLength: 15,
    maxLength: 50,
    size: 'max',
  },
);

async function editedApart(all, given?) {
  const devices = given ?? (await sharedTrench(3, (j) => j.pipe()));
  for (const [who, name, m, n] of all) {
    const j = devices[who];
    if (j.records().points.length === 0) await j.add();
    const { points } = j.records();
    await steps[name](j, pick(points, m), pick(points, n), n, devices[1 - who]).catch((error) => {
      if (!(error instanceof Refusal)) throw error;
    });
  }
  return devices;
}

const seeded = (numRuns) => ({
  seed: Number(process.env.SEED ?? 18),
  numRuns: Number(process.env.RUNS ?? numRuns),
});

test('after each has added the other’s file, neither lacks a record that the other kept', () =>
  fc.assert(
    fc.asyncProperty(moves, async (all) => {
      const [a, b] = await editedApart(all);
      await addAndCheck(a, b);
      await addAndCheck(b, a);
      await addAndCheck(a, b);
      // They have come to rest: nothing goes back and forth.
      expect([(await b.addFrom(a)).merged, (await a.addFrom(b)).merged]).toEqual([[], []]);
      for (const j of [a, b]) expect(await j.afterRestart()).toEqual(j.records());
    }),
    seeded(40),
  ));

test('a full disk or a kill at any write leaves the trench as it was, or with all that is new', () =>
  fc.assert(
    fc.asyncProperty(moves, async (all) => {
      const [a, b] = await editedApart(
        all.concat([
          [1, 'goOn', 0, 0],
          [1, 'photo', 0, 0],
        ]),
      );
      const file = await exportZip(b.core);
      async function afterRestart(folder) {
        const core = await testCore(folder);
        await sweep(core);
        return everythingIn(core);
      }
      const [before, kills] = [await afterRestart(copyOfApp(a.core.folder)), []];
      const whole = await watchedApp(a.core.folder, (folder) => kills.push(copyOfApp(folder)));
      await importZip(whole, file, 'add');
      const after = await afterRestart(whole.folder);
      expect(after).not.toEqual(before);
      for (const [index, killed] of kills.entries()) {
        expect([before, after]).toContainEqual(await afterRestart(killed));
        let count = 0;
        const full = await watchedApp(a.core.folder, () => {
          if (count++ === index) throw ENOSPC;
        });
        const error = await importZip(full, file, 'add').then(() => undefined, Object);
        expect([undefined, ENOSPC]).toContain(error);
        expect(await afterRestart(full.folder)).toEqual(error ? before : after);
      }
    }),
    seeded(4),
  ));

test('a join keeps every record of both halves, and every pipe’s way', () =>
  fc.assert(
    fc.asyncProperty(moves, number, async (all, n) => {
      const a = await job({ points: 2 });
      const b = await job({ points: 2, core: a.core });
      await editedApart(
        all.filter(([, name]) => name !== 'exchange'),
        [a, b],
      );
      const halves = [a.records(), b.records()];
      fc.pre(halves.every(({ points }) => points.length > 1));
      const pointId = pick([undefined, ...halves[0].points], n)?.id;
      const request = { trenchId: a.id, otherId: b.id, pointId };
      expect((await joinTrenches(a.core, request, noProgress)).leftOut).toEqual([]);
      const joined = a.records();
      const ways = (records, pipes) =>
        pipes.map((pipe) => routeOf(records, pipe).map(({ id }) => id));
      for (const half of halves) {
        for (const table of deletable.filter((t) => t !== 'lines' && t !== 'backfillLayers')) {
          expect([...idsIn(joined, table)]).toEqual(
            expect.arrayContaining([...idsIn(half, table)]),
          );
        }
        expect(ways(joined, joined.linearInstallations)).toEqual(
          expect.arrayContaining(
            ways(half, half.linearInstallations).filter((way) => way.length > 1),
          ),
        );
      }
      expect((await joinTrenches(a.core, request, noProgress)).added).toEqual([]);
    }),
    seeded(30),
  ));
