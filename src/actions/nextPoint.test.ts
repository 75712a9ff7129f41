import { expect, it } from 'vitest';
import { layoutOf } from '@/trench/layout';
import { testCore } from '~testing/testCore';
import { updateEditor } from './editorState';
import { addNextPoint } from './nextPoint';
import { readTrench } from './readTrench';
import { createTrench } from './trenches';
import { undo } from './undo';

/** A main line of three points, and the editor's way of adding more. */
async function recorder() {
  const core = await testCore();
  const { id } = (await createTrench(core, { name: 'Test', purpose: 'cable' })).trench;
  const editor = {
    continueAt: (slot) => updateEditor(core, id, { slots: [slot] }),
    undo: () => undo(core, id),
    add: () => addNextPoint(core, id, { lat: 60, lon: 10, source: 'gps' }),
    paths: async () =>
      layoutOf(await readTrench(core, id)).lines.map(({ path }) =>
        path.map((p) => p.name).join(' '),
      ),
  };
  return { editor, main: [await editor.add(), await editor.add(), await editor.add()] };
}

it('goes on along a branch, and along a branch of that branch', async () => {
  const { editor, main } = await recorder();
  editor.continueAt({ at: 'branch', pointId: main[1].id });
  const fork = await editor.add();
  await editor.add();
  editor.continueAt({ at: 'branch', pointId: fork.id });
  await editor.add();
  expect(await editor.paths()).toEqual(['P1 P2 P3', 'P2 P4 P5', 'P4 P6']);
});

it('begins the branch again when its first point is undone', async () => {
  const { editor, main } = await recorder();
  editor.continueAt({ at: 'branch', pointId: main[1].id });
  await editor.add();
  await editor.undo();
  expect(await editor.paths()).toEqual(['P1 P2 P3']);
  await editor.add();
  expect(await editor.paths()).toEqual(['P1 P2 P3', 'P2 P4']);
});

it('does not go on inserting where version 1 left off', async () => {
  const { editor, main } = await recorder();
  editor.continueAt({ at: 'after', pointId: main[0].id });
  await editor.add();
  expect(await editor.paths()).toEqual(['P1 P2 P3 P4']);
});

it('falls back to the end of the main line when the branch point is gone', async () => {
  const { editor, main } = await recorder();
  editor.continueAt({ at: 'branch', pointId: main[2].id });
  await editor.undo();
  await editor.add();
  expect(await editor.paths()).toEqual(['P1 P2 P3']);
});
