import { layersOf } from '../backfill';
import { type TrenchRecords } from '../records';
import type { BackfillLayer } from '../schema';
import { putRow, revise, rowById, type Input, type Stamp } from './rows';

export type LayerInput = Omit<Input<'backfillLayers'>, 'order'>;

/** A new layer goes on top; an edited one keeps its place. */
export function withLayer(records: TrenchRecords, input: LayerInput, stamp: Stamp): TrenchRecords {
  const order = input.id
    ? rowById(records, 'backfillLayers', input.id).order
    : (layersOf(records).at(-1)?.order ?? 0) + 1;
  return putRow(records, 'backfillLayers', { ...input, order }, stamp);
}

export function withLayerMoved(
  records: TrenchRecords,
  layerId: string,
  direction: 'up' | 'down',
): TrenchRecords {
  const layers = layersOf(records);
  const from = layers.indexOf(rowById(records, 'backfillLayers', layerId));
  const to = Math.max(0, from + (direction === 'up' ? 1 : -1));
  layers.splice(to, 0, ...layers.splice(from, 1));
  const backfillLayers = revise(records.backfillLayers, (layer): BackfillLayer => {
    const order = layers.indexOf(layer) + 1;
    return order === layer.order ? layer : { ...layer, order };
  });
  return { ...records, backfillLayers };
}
