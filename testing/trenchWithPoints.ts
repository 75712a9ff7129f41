import { addPoint } from '@/actions/points';
import { createTrench } from '@/actions/trenches';
import { mainLineEnd } from '@/trench/edits/points';
import { testCore } from './testCore';

/** A new app with one trench, whose points P1, P2, … lie in a row. */
export async function trenchWithPoints(count = 1) {
  const core = await testCore();
  const records = await createTrench(core, { name: 'Test', purpose: 'other' });
  const trenchId = records.trench.id;
  const pointIds = [];
  for (let n = 0; n < count; n++) {
    const placement = { lat: 59.9 + n / 10_000, lon: 10.7, source: 'gps' } as const;
    pointIds.push((await addPoint(core, trenchId, mainLineEnd(records), placement)).id);
  }
  return { core, trenchId, pointIds };
}
