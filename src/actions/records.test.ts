import { describe, expect, it } from 'vitest';
import { job } from '~testing/job';
import { lossesBetween, without } from '@/trench/edits/deletion';
import { layersIn } from '@/trench/backfill';
import { copyBackfill, moveLayer, saveDepth, saveLayer } from './contents';
import { deleteRecord } from './records';

const removePoint = (j, name) => deleteRecord(j.core, j.id, 'points', j.idOf(name));
const depthAt = (j, name, fields = {}) =>
  saveDepth(j.core, j.id, { pointId: j.idOf(name), depthCm: 120, reference: 'other', ...fields });

describe('a linear installation', () => {
  it('can be saved before the line has a point, and then follows the line', async () => {
    const j = await job();
    await j.pipe();
    await j.add();
    await j.add();
    await j.add({ at: 'start', lineId: j.mainId });
    expect((await j.afterRestart()).linearInstallations).toMatchObject([
      { fromPointId: j.idOf('P3'), toPointId: j.idOf('P2') },
    ]);
  });

  it('runs through branch points, in either direction', async () => {
    const j = await job({ points: 4 });
    await j.branch('P2', 2);
    await j.branch('P3', 1);
    await j.pipe('P6', 'P7');
    await j.pipe('P4', 'P1');
    expect(j.routes()).toEqual(['P6 P5 P2 P3 P7', 'P4 P3 P2 P1']);
  });

  it('outlives a middle point, is shortened by an end point, and goes with its last length', async () => {
    const j = await job({ points: 5 });
    await j.pipe('P1', 'P4');
    await removePoint(j, 'P2');
    expect(j.routes()).toEqual(['P1 P3 P4']);
    await removePoint(j, 'P4');
    expect(j.routes()).toEqual(['P1 P3']);
    await removePoint(j, 'P1');
    expect(j.routes()).toEqual([]);
  });

  it('refuses one point as both ends, and a change that is not along it', async () => {
    const j = await job({ points: 3 });
    await expect(j.pipe('P1', 'P1')).rejects.toThrow('two different points');
    const changes = [{ pointId: j.idOf('P3'), note: 'Insulated' }];
    await expect(j.pipe('P1', 'P2', { changes })).rejects.toThrow('change at P3');
  });

  it('leaves its depths behind when it is deleted', async () => {
    const j = await job({ points: 2 });
    const pipe = await j.pipe();
    await depthAt(j, 'P1', { installationId: pipe.id });
    await deleteRecord(j.core, j.id, 'linearInstallations', pipe.id);
    expect(j.records().depths).toMatchObject([{ depthCm: 120, installationId: undefined }]);
  });
});

describe('deleting a point', () => {
  it('counts all that goes, down to the branches of its branches', async () => {
    const j = await job({ points: 3 });
    await j.branch('P2', 2);
    await j.branch('P5', 1);
    await j.pipe('P4', 'P6');
    await depthAt(j, 'P6');
    await depthAt(j, 'P1');
    await j.photo('P4');
    expect(lossesBetween(j.records(), without(j.records(), 'points', j.idOf('P2')))).toEqual([
      { what: 'points', count: 4 },
      { what: 'branches', count: 2 },
      { what: 'installations', count: 1 },
      { what: 'depths', count: 1 },
      { what: 'photos', count: 1 },
    ]);
  });

  it('drops a branch that it leaves empty', async () => {
    const j = await job({ points: 2 });
    await j.branch('P1', 1);
    await removePoint(j, 'P3');
    expect(j.paths()).toEqual(['P1 P2']);
  });

  it('makes a form that is still open for it fail with the cause', async () => {
    const j = await job({ points: 1 });
    const pointId = j.idOf('P1');
    await removePoint(j, 'P1');
    const late = saveDepth(j.core, j.id, { pointId, depthCm: 1, reference: 'other' });
    await expect(late).rejects.toThrow('deleted or undone');
  });
});

it('stacks, reorders and copies backfill, bottom first', async () => {
  const [j, materials] = [
    await job(),
    (r) => layersIn(r, undefined).map((layer) => layer.material),
  ];
  for (const material of ['Bedding', 'Fabric', 'Cover']) {
    await saveLayer(j.core, j.id, { material, thicknessCm: 0, warningTape: false });
  }
  await moveLayer(j.core, j.id, layersIn(j.records(), undefined)[1].id, 'down');
  expect(materials(await j.afterRestart())).toEqual(['Fabric', 'Bedding', 'Cover']);

  const other = await job({ core: j.core });
  await copyBackfill(j.core, other.id, j.id);
  expect(materials(other.records())).toEqual(['Fabric', 'Bedding', 'Cover']);
  expect(other.records().backfillLayers.map((layer) => layer.trenchId)).not.toContain(j.id);
});
