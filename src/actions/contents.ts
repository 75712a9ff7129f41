import { say } from '@/i18n/language';
import { stepTexts } from '@/i18n/texts/steps';
import { layersOf } from '@/trench/backfill';
import { withLayer, withLayerMoved, type LayerInput } from '@/trench/edits/backfill';
import { withDepth } from '@/trench/edits/depths';
import { withLinearInstallation } from '@/trench/edits/installations';
import { existing, type Input } from '@/trench/edits/rows';
import type { TrenchRecords } from '@/trench/records';
import type { Core } from './Core';
import { readTrench } from './readTrench';
import { saving } from './records';
import { editTrench } from './writePath';

export const savePointInstallation = saving('pointInstallations');
export const saveLinearInstallation = saving('linearInstallations', withLinearInstallation);
export const saveLayer = saving<'backfillLayers', LayerInput>('backfillLayers', withLayer);

export const saveDepth = saving('depths', withDepth);

/** Several new depths, which one Undo takes back. */
export function addDepths(
  core: Core,
  trenchId: string,
  depths: readonly Input<'depths'>[],
): Promise<TrenchRecords> {
  return editTrench(core, trenchId, {
    apply: (records, stamp) => depths.reduce((sum, depth) => withDepth(sum, depth, stamp), records),
    name: () => say(stepTexts, (t) => t.add(t.noun.depths)),
  });
}

export function moveLayer(
  core: Core,
  trenchId: string,
  layerId: string,
  direction: 'up' | 'down',
): Promise<TrenchRecords> {
  return editTrench(core, trenchId, {
    apply: (records) => withLayerMoved(records, layerId, direction),
    name: () => say(stepTexts, (t) => t.move(t.noun.backfillLayers)),
  });
}

/** Lays the other trench's layers on top of this one's. */
export async function copyBackfill(
  core: Core,
  trenchId: string,
  fromTrenchId: string,
): Promise<TrenchRecords> {
  const layers = layersOf(existing(await readTrench(core, fromTrenchId)));
  return editTrench(core, trenchId, {
    apply: (records, stamp) =>
      layers.reduce((sum, layer) => withLayer(sum, { ...layer, id: undefined }, stamp), records),
    name: () => say(stepTexts, (t) => t.add(t.noun.backfill)),
  });
}
