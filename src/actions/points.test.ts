import { describe, expect, it } from 'vitest';
import { job } from '~testing/job';
import { limits } from '@/trench/limits';
import { withPoint } from '@/trench/edits/points';
import { addPoint, movePoint, setRing } from './points';
import { deleteRecord } from './records';

describe('adding points', () => {
  it('keeps every name when points are inserted and added before the first', async () => {
    const j = await job({ points: 3 });
    await j.add({ at: 'after', pointId: j.idOf('P1') });
    await j.add({ at: 'start', lineId: j.mainId });
    expect(j.paths()).toEqual(['P5 P1 P4 P2 P3']);
    expect(await j.afterRestart()).toEqual(j.records());
  });

  it('never gives a deleted point’s name to another', async () => {
    const j = await job({ points: 3 });
    await deleteRecord(j.core, j.id, 'points', j.idOf('P3'));
    expect((await j.add()).name).toBe('P4');
  });

  it('makes two points of two taps that overlap', async () => {
    const j = await job();
    await Promise.all([j.add(), j.add()]);
    expect(j.paths()).toEqual(['P1 P2']);
  });

  it('draws branches, and branches of branches, from their parent points', async () => {
    const j = await job({ points: 3 });
    await j.branch('P2', 2);
    await j.branch('P4', 1);
    expect(j.paths()).toEqual(['P1 P2 P3', 'P2 P4 P5', 'P4 P6']);
  });

  it('stores an accuracy of 0 as unknown', async () => {
    const j = await job();
    expect((await j.add(undefined, { accuracyM: 0 })).accuracyM).toBeUndefined();
  });

  it('takes the country from the first point', async () => {
    const j = await job({ points: 1 });
    expect(j.records().trench.countryCode).toBe('NO');
    await movePoint(j.core, j.id, j.idOf('P1'), { lat: 52.52, lon: 13.405 });
    expect(j.records().trench.countryCode).toBeUndefined();
  });

  it('refuses a position that is none, and stores nothing', async () => {
    const j = await job();
    const slot = { at: 'end', lineId: j.mainId };
    await expect(
      addPoint(j.core, j.id, slot, { lat: NaN, lon: 0, source: 'gps' }),
    ).rejects.toThrow();
    expect((await j.afterRestart()).points).toEqual([]);
  });

  it('names the limit when the trench is full', async () => {
    const j = await job({ points: 1 });
    const [point] = j.records().points;
    const full = { ...j.records(), points: Array(limits.points).fill(point) };
    expect(() => withPoint(full, { at: 'end', lineId: j.mainId }, point, {})).toThrow(
      '10000 points',
    );
  });
});

it('turns a moved point into a crosshair point without an accuracy', async () => {
  const j = await job({ points: 1 });
  await movePoint(j.core, j.id, j.idOf('P1'), { lat: 60, lon: 11 });
  const [point] = (await j.afterRestart()).points;
  expect(point).toMatchObject({ name: 'P1', lat: 60, lon: 11, source: 'crosshair' });
  expect(point).not.toHaveProperty('accuracyM');
});

describe('a ring', () => {
  it('needs three points, and opens again when it has fewer', async () => {
    const j = await job({ points: 2 });
    await expect(setRing(j.core, j.id, j.mainId, true)).rejects.toThrow('three points');
    await j.add();
    await setRing(j.core, j.id, j.mainId, true);
    expect(j.paths()).toEqual(['P1 P2 P3 P1']);
    await deleteRecord(j.core, j.id, 'points', j.idOf('P2'));
    expect(j.paths()).toEqual(['P1 P3']);
  });

  it('takes a whole-line pipe round, and leaves any other where it was', async () => {
    const j = await job({ points: 4 });
    await j.pipe();
    await j.pipe('P1', 'P4');
    await setRing(j.core, j.id, j.mainId, true);
    expect(j.routes()).toEqual(['P1 P2 P3 P4 P1', 'P1 P2 P3 P4']);
  });
});
