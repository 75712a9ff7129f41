import { describe, expect, it } from 'vitest';
import { linearInstallationSchema } from '@/trench/schema';
import { seededTrench } from '~testing/seededTrench';
import { offsetLine } from './offsetLine';
import { strandsOf } from './strands';

function lanesOf(...extents) {
  const { records } = seededTrench(1, { points: 4 });
  const linearInstallations = extents.map(([from, to, type = 'water']) => ({
    ...records.linearInstallations[0],
    type,
    wholeLineId: undefined,
    fromPointId: records.points[from].id,
    toPointId: records.points[to].id,
  }));
  return strandsOf({ ...records, linearInstallations }).map(({ lanes }) =>
    lanes.map((lane) => lane + 0),
  );
}

describe('installations in one trench', () => {
  it('lie side by side only where they share it', () => {
    expect(lanesOf([0, 3], [1, 2])).toEqual([[0, -0.5, 0], [0.5]]);
  });

  it('keep to their own sides when recorded in opposite directions', () => {
    expect(lanesOf([0, 1], [1, 0])).toEqual([[-0.5], [-0.5]]);
  });

  it('keep to a band of six lanes, where one line stands for each type', () => {
    expect(lanesOf(...Array(32).fill([0, 1, 'duct']), [0, 1, 'cable'])).toEqual([[-0.5], [0.5]]);
    const types = linearInstallationSchema.shape.type.options;
    const lanes = lanesOf(...types.map((type) => [0, 1, type])).flat();
    expect([lanes.length, lanes[0], lanes.at(-1)]).toEqual([9, -2.5, 2.5]);
  });

  it('are counted where one line stands for many', () => {
    const { records } = seededTrench(1);
    const linearInstallations = Array.from({ length: 32 }, () => ({
      ...records.linearInstallations[0],
    }));
    expect(strandsOf({ ...records, linearInstallations })).toMatchObject([{ count: 32 }]);
  });

  it('are drawn again from where they leave the crowd', () => {
    expect(lanesOf(...Array(6).fill([0, 1]), [0, 3])).toEqual([[0], [0, 0]]);
  });

  it('stay parallel round a corner, and past two points on one spot', () => {
    const corner = [
      [0, 0],
      [10, 0],
      [10, 0],
      [10, 10],
    ];
    expect(offsetLine(corner, [2, 2, 2])).toEqual([
      [0, 2],
      [8, 2],
      [8, 10],
    ]);
  });
});
