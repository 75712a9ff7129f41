import { expect, it } from 'vitest';
import { addPoint } from '@/actions/points';
import { readTrench } from '@/actions/readTrench';
import { createTrench } from '@/actions/trenches';
import { undo } from '@/actions/undo';
import { layoutOf } from '@/trench/layout';
import { testCore } from '~testing/testCore';
import { activeSlot, slotFollowing, slotsAfter } from './slots';

/** A main line of three points, and the editor's way of adding more. */
async function recorder() {
  const core = await testCore();
  const { id } = (await createTrench(core, { name: 'Test', purpose: 'cable' })).trench;
  const editor = {
    slots: [],
    records: () => readTrench(core, id),
    undo: () => undo(core, id),
    async add() {
      const slot = activeSlot(await editor.records(), editor.slots);
      const point = await addPoint(core, id, slot, { lat: 60, lon: 10, source: 'gps' });
      editor.slots = slotsAfter(editor.slots, slot, point);
      return point;
    },
    paths: async () =>
      layoutOf(await editor.records()).lines.map(({ path }) => path.map((p) => p.name).join(' ')),
  };
  return { editor, main: [await editor.add(), await editor.add(), await editor.add()] };
}

it('goes on along a branch, and along a branch of that branch', async () => {
  const { editor, main } = await recorder();
  editor.slots = [{ at: 'branch', pointId: main[1].id }];
  const fork = await editor.add();
  await editor.add();
  editor.slots = [{ at: 'branch', pointId: fork.id }];
  await editor.add();
  expect(await editor.paths()).toEqual(['P1 P2 P3', 'P2 P4 P5', 'P4 P6']);
});

it('begins the branch again when its first point is undone', async () => {
  const { editor, main } = await recorder();
  editor.slots = [{ at: 'branch', pointId: main[1].id }];
  await editor.add();
  await editor.undo();
  expect(await editor.paths()).toEqual(['P1 P2 P3']);
  await editor.add();
  expect(await editor.paths()).toEqual(['P1 P2 P3', 'P2 P4']);
});

it('inserts a run of points in order, also after an undo', async () => {
  const { editor, main } = await recorder();
  editor.slots = [slotFollowing(await editor.records(), main[0])];
  await editor.add();
  await editor.add();
  await editor.undo();
  await editor.add();
  expect(await editor.paths()).toEqual(['P1 P4 P5 P2 P3']);
});

it('falls back to the end of the main line when the branch point is gone', async () => {
  const { editor, main } = await recorder();
  editor.slots = [{ at: 'branch', pointId: main[2].id }];
  await editor.undo();
  await editor.add();
  expect(await editor.paths()).toEqual(['P1 P2 P3']);
});
