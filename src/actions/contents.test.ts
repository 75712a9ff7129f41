import { describe, expect, it } from 'vitest';
import { job } from '~testing/job';
import { stretchesOf, stretchExtent, stretchName } from '@/trench/backfill';
import { depthTable, lastDepthAgain, usualReference } from '@/trench/depths';
import { likelyDayLaid } from '@/trench/edits/installations';
import { nameInTrench } from '@/trench/names';
import { describeDepth } from '@/trench/wording';
import * as contents from './contents';
import { deleteRecord, saving } from './records';

const depthAt = (j, name, fields) => ({
  ...{ pointId: j.idOf(name), depthCm: 120, reference: 'top_of_pipe' },
  ...fields,
});
const measure = (j, ...depths) => contents.addDepths(j.core, j.id, depths);

describe('a depth', () => {
  it('names only a pipe that reaches its point, also after the pipe is edited', async () => {
    const j = await job({ points: 4 });
    const pipe = await j.pipe('P1', 'P3');
    const toPipe = (name) => depthAt(j, name, { installationId: pipe.id });
    await expect(measure(j, toPipe('P1'), toPipe('P4'))).rejects.toThrow('does not reach P4');
    expect(j.records().depths).toEqual([]);
    await measure(j, toPipe('P3'));
    const endAt = (name) =>
      contents.saveLinearInstallation(j.core, j.id, { ...pipe, toPointId: j.idOf(name) });
    await expect(endAt('P2')).rejects.toThrow('a depth at P3');
    await endAt('P4');
    expect(j.routes()).toEqual(['P1 P2 P3 P4']);
  });

  it('can be corrected where version 1 let it name a pipe that ends before it', async () => {
    const j = await job({ points: 3 });
    const pipe = await j.pipe('P1', 'P2');
    await saving('depths')(j.core, j.id, depthAt(j, 'P3', { installationId: pipe.id }));
    await contents.saveDepth(j.core, j.id, { ...j.records().depths[0], depthCm: 125 });
    await contents.saveLinearInstallation(j.core, j.id, { ...pipe, marking: 'Blue' });
    expect((await j.afterRestart()).depths).toMatchObject([
      { depthCm: 125, installationId: pipe.id },
    ]);
  });

  it('belongs to a crossing, follows it, and is no pipe’s once that has gone', async () => {
    const j = await job({ points: 2 });
    const crossing = { pointId: j.idOf('P1'), kind: 'crossing', owner: 'Elvia' };
    await contents.savePointInstallation(j.core, j.id, { ...crossing, depthCm: 55 });
    const [{ id }] = j.records().pointInstallations;
    const wording = () => describeDepth(j.records(), j.records().depths[0], 'en');
    expect(wording()).toMatch(/^Crossing, Elvia · Top, from ground/);
    await expect(measure(j, depthAt(j, 'P2', { partId: id }))).rejects.toThrow('is not at P2');
    await contents.savePointInstallation(j.core, j.id, { ...crossing, id, pointId: j.idOf('P2') });
    expect((await j.afterRestart()).depths).toMatchObject([{ depthCm: 55, pointId: j.idOf('P2') }]);
    await deleteRecord(j.core, j.id, 'pointInstallations', id);
    expect(wording()).toMatch(/^Other/);
  });

  it('has a column for each pipe and way of measuring, and a way that stays with its pipe', async () => {
    const j = await job({ points: 2 });
    const [a, b] = [await j.pipe(), await j.pipe()];
    await measure(
      j,
      depthAt(j, 'P2', { reference: 'trench_bottom', depthCm: 240 }),
      depthAt(j, 'P2', { installationId: a.id, depthCm: 170 }),
      depthAt(j, 'P1', { installationId: a.id, depthCm: 180 }),
      depthAt(j, 'P1', { installationId: b.id, depthCm: 215, reference: 'pipe_invert' }),
    );
    const { columns, rows } = depthTable(j.records());
    expect(
      columns.map(({ pipe }) => pipe && nameInTrench(j.records(), pipe, 'en').slice(-3)),
    ).toEqual(['(1)', '(2)', undefined]);
    expect(rows.map(({ point, cells }) => [point.name, ...cells.map(([d]) => d?.depthCm)])).toEqual(
      [
        ['P1', 180, 215, undefined],
        ['P2', 170, undefined, 240],
      ],
    );
    expect([a, b].map(({ id }) => usualReference(j.records(), id))).toEqual([
      'top_of_pipe',
      'pipe_invert',
    ]);
  });

  it('is offered again for the pipes that had it and pass, when it is one figure', async () => {
    const j = await job({ points: 3 });
    const [long, short] = [await j.pipe(), await j.pipe('P1', 'P2')];
    const again = (name) => lastDepthAgain(j.records(), j.idOf(name));
    expect(again('P1')).toEqual([]);
    await measure(j, ...[long, short].map(({ id }) => depthAt(j, 'P1', { installationId: id })));
    expect(['P1', 'P2', 'P3'].map((name) => again(name).length)).toEqual([0, 2, 1]);
    await measure(j, depthAt(j, 'P1', { reference: 'trench_bottom', depthCm: 140 }));
    expect(again('P2')).toEqual([]);
  });
});

it('takes a pipe as laid today, unless it is entered after the trench was filled in', () => {
  const [now, dug] = ['2027-09-01T12:00:00Z', { createdAt: '2026-05-13T12:00:00Z' }];
  const dayLaid = (filledOn, ...points) => likelyDayLaid({ trench: { filledOn }, points }, now);
  expect(dayLaid(undefined, dug)).toBe('2027-09-01');
  expect(dayLaid('2026-05-14', dug)).toBe('2026-05-14');
  expect(dayLaid('2026-05-14', dug, { createdAt: now })).toBe('2027-09-01');
});

describe('backfill by stretch', () => {
  const lay = (j, material, stretchId) =>
    contents.saveLayer(j.core, j.id, { material, stretchId, thicknessCm: 10, warningTape: false });
  async function stretch(j, name, from, to, like) {
    const ends = { fromPointId: j.idOf(from), toPointId: j.idOf(to) };
    const records = await contents.saveStretch(j.core, j.id, { name, ...ends, like });
    return records.backfillStretches.at(-1).id;
  }
  const stacks = (records) =>
    stretchesOf(records).map(
      (each) =>
        `${stretchName(records, each, 'en')} ${stretchExtent(each)}: ${each.layers.map((layer) => layer.material)}`,
    );

  it('is one stack until a stretch is added, and then each has its own layers', async () => {
    const j = await job({ points: 5 });
    await lay(j, 'Gravel');
    expect(stacks(j.records())).toEqual(['Whole trench P1–P5: Gravel']);
    const drive = await stretch(j, 'Driveway', 'P2', 'P3', {});
    await lay(j, 'Asphalt', drive);
    await lay(j, 'Topsoil');
    await contents.moveLayer(j.core, j.id, j.records().backfillLayers.at(-2).id, 'down');
    expect(stacks(await j.afterRestart())).toEqual([
      'Driveway P2–P3: Asphalt,Gravel',
      'Rest of the trench P1–P2, P3–P5: Gravel,Topsoil',
    ]);
  });

  it('refuses two stacks in one place, and gives the last stretch the layers of the rest', async () => {
    const j = await job({ points: 4 });
    await lay(j, 'Topsoil');
    await stretch(j, 'Driveway', 'P3', 'P1');
    await expect(stretch(j, 'Lawn', 'P2', 'P4')).rejects.toThrow(
      'P2–P3 already belongs to Driveway',
    );
    await stretch(j, 'Lawn', 'P3', 'P4', {});
    expect(stacks(j.records())).toEqual(['Driveway P3–P1: ', 'Lawn P3–P4: Topsoil']);
  });

  it('copies a stretch of another trench on top of the layers, or in their place', async () => {
    const source = await job({ points: 3 });
    const fromStretchId = await stretch(source, 'Road', 'P1', 'P2');
    await lay(source, 'Asphalt', fromStretchId);
    await lay(source, 'Topsoil');
    const j = await job({ core: source.core, points: 3 });
    const stretchId = await stretch(j, 'Driveway', 'P1', 'P2');
    await lay(j, 'Gravel', stretchId);
    await lay(j, 'Sand');
    const copy = async (replace) =>
      stacks(
        await contents.copyBackfill(j.core, j.id, source.id, { fromStretchId, stretchId, replace }),
      );
    const rest = 'Rest of the trench P2–P3: Sand';
    expect(await copy(false)).toEqual(['Driveway P1–P2: Gravel,Asphalt', rest]);
    expect(await copy(true)).toEqual(['Driveway P1–P2: Asphalt', rest]);
  });
});
