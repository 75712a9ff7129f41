import { expect, it } from 'vitest';
import { job } from '~testing/job';
import { distance } from '~testing/tapedJobs';
import { setEntitled } from '~testing/testCore';
import { distanceM } from '@/trench/geometry';
import { saveReadings } from './readings';
import { undo } from './undo';

async function taped() {
  const j = await job({ points: 3 });
  const walked = j.records().points;
  const [a, b, c] = walked.map(({ id }) => ({ pointId: id }));
  await saveReadings(j.core, j.id, { put: [distance(a, b, 5), distance(b, c, 4)] });
  return { j, walked };
}

it('stores the fitted plan with its readings, and takes both back in one step', async () => {
  const { j, walked } = await taped();
  const { points, readings } = await j.afterRestart();
  expect([distanceM(points[0], points[1]), readings.length]).toEqual([expect.closeTo(5, 2), 2]);
  await undo(j.core, j.id);
  expect(await j.afterRestart()).toMatchObject({ points: walked, readings: [] });
});

it('deletes readings without a subscription, but corrects none', async () => {
  const { j, walked } = await taped();
  const { readings } = j.records();
  await setEntitled(j.core, false);
  await expect(saveReadings(j.core, j.id, { put: [readings[0]] })).rejects.toThrow('subscription');
  await saveReadings(j.core, j.id, { remove: readings.map(({ id }) => id) });
  expect((await j.afterRestart()).points).toEqual(walked);
});

it('does not undo a photo that landed after the step that was meant', async () => {
  const j = await job({ points: 2 });
  const meant = j.core.state.getState().trenches.get(j.id).undoSteps.at(-1);
  await j.photo('P1');
  await expect(undo(j.core, j.id, meant)).rejects.toThrow('nothing was undone');
  expect(j.records().photos).toHaveLength(1);
});
