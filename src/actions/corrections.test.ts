import { expect, it } from 'vitest';
import { job } from '~testing/job';
import { oslo } from '~testing/seededTrench';
import { mainLineEnd } from '@/trench/edits/points';
import { distanceM, planeAt } from '@/trench/geometry';
import { findFault } from '@/trench/integrity';
import { anchorPosition } from '@/trench/layout';
import { placeByDistances, placeByTurn, rectangleCorners } from '@/trench/tape';
import { beforePoint, tapingOf } from '@/trench/taping';
import { retapePoint } from './points';
import { editCorner, saveArea } from './areas';
import { undo } from './undo';

const offsetOf = (position) =>
  Object.values(planeAt(oslo).toOffset(position)).map(
    (metres) => Math.round(metres * 100) / 100 + 0,
  );

/** A house 10 m east and 12 m south of the origin, and a line taped north from its wall. */
async function tapedJob() {
  const j = await job({ points: 0 });
  const taped = { wallM: 10, depthM: 12 };
  const corners = rectangleCorners({ origin: oslo, headingDeg: 90, side: 'right', ...taped });
  await saveArea(j.core, j.id, { kind: 'outline', label: 'House', corners, taped });
  const house = () => j.records().areas[0];
  const corner = (corner, distanceM) => ({ from: { areaId: house().id, corner }, distanceM });
  const end = mainLineEnd(j.records());
  await j.add(
    end,
    placeByDistances(j.records(), corner(0, 6), corner(1, Math.hypot(10, 6)), 'left'),
  );
  for (const [lengthM, turnDeg] of [
    [4, 0],
    [5, 90],
    [2, -90],
  ]) {
    await j.add(end, placeByTurn(j.records(), end, lengthM, turnDeg));
  }
  function retape(index, lengthM, turnDeg) {
    const point = j.records().points[index];
    const { slot } = tapingOf(j.records(), point);
    const placement = placeByTurn(beforePoint(j.records(), point.id), slot, lengthM, turnDeg);
    return retapePoint(j.core, j.id, point.id, placement);
  }
  return { ...j, house, retape, offsets: () => j.records().points.map(offsetOf) };
}

function expectTapeHolds(records) {
  expect(findFault(records)).toBeUndefined();
  for (const point of records.points) {
    for (const { from, distanceM: readM } of point.measurements ?? []) {
      expect(distanceM(point, anchorPosition(records, from))).toBeCloseTo(readM, 2);
    }
  }
}

it('carries a corrected length and turn on to the points taped after it', async () => {
  const j = await tapedJob();
  await j.retape(2, 7, -90);
  expect(j.offsets()).toEqual([
    [0, 6],
    [0, 10],
    [-7, 10],
    [-7, 8],
  ]);
  expectTapeHolds(await j.afterRestart());
});

it('corrects a point taped before the first, and leaves the line as it was', async () => {
  const j = await tapedJob();
  const start = { ...mainLineEnd(j.records()), at: 'start' };
  await j.add(start, placeByTurn(j.records(), start, 3, 90));
  await j.retape(4, 2, -90);
  expect(j.offsets()).toEqual([
    [0, 6],
    [0, 10],
    [5, 10],
    [5, 12],
    [2, 6],
  ]);
});

it('redraws a house from a corrected wall, with what was taped from it', async () => {
  const j = await tapedJob();
  await saveArea(j.core, j.id, { ...j.house(), taped: { wallM: 11, depthM: 8 } });
  expect(j.house().corners.map(offsetOf)).toEqual([
    [0, 0],
    [11, 0],
    [11, -8],
    [0, -8],
  ]);
  expectTapeHolds(j.records());
});

it('refuses a correction that a later point cannot follow, and names that point', async () => {
  const j = await tapedJob();
  const saving = saveArea(j.core, j.id, { ...j.house(), taped: { wallM: 30, depthM: 12 } });
  await expect(saving).rejects.toThrow(/^P1 is taped from here.*do not meet/);
});

it('keeps measurements to their corners as corners come and go', async () => {
  const j = await tapedJob();
  const edit = (kind, corner) =>
    editCorner(j.core, j.id, { kind, corner, areaId: j.house().id, to: { lat: 59.9, lon: 10.7 } });
  const corners = () => j.records().points[0].measurements.map(({ from }) => from.corner);
  await edit('addAfter', 0);
  expect([j.house().corners.length, corners()]).toEqual([5, [0, 2]]);
  await edit('remove', 0);
  expect(corners()).toEqual([1]);
  await edit('remove', 3);
  expectTapeHolds(await j.afterRestart());
  await expect(edit('remove', 0)).rejects.toThrow('at least three corners');
});

it('does not undo a photo that landed after the step that was meant', async () => {
  const j = await job({ points: 2 });
  const meant = j.core.state.getState().trenches.get(j.id).undoSteps.at(-1);
  await j.photo('P1');
  await expect(undo(j.core, j.id, meant)).rejects.toThrow('nothing was undone');
  expect(j.records().photos).toHaveLength(1);
});
