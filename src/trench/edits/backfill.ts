import { refusal } from '@/i18n/Refusal';
import { contentTexts, refusalTexts } from '@/i18n/texts';
import { layersIn, legsOf, routesLeft } from '../backfill';
import { routeOf } from '../layout';
import type { TrenchRecords } from '../records';
import type { BackfillLayer } from '../schema';
import { putRow, revise, rowById, type Input, type Stamp } from './rows';

export type LayerInput = Omit<Input<'backfillLayers'>, 'order'>;

/** A new layer goes on top of its stretch; an edited one keeps its place. */
export function withLayer(records: TrenchRecords, input: LayerInput, stamp: Stamp): TrenchRecords {
  const { stretchId, order } = input.id
    ? rowById(records, 'backfillLayers', input.id)
    : { ...input, order: (layersIn(records, input.stretchId).at(-1)?.order ?? 0) + 1 };
  return putRow(records, 'backfillLayers', { ...input, stretchId, order }, stamp);
}

export function withLayerMoved(
  records: TrenchRecords,
  layerId: string,
  direction: 'up' | 'down',
): TrenchRecords {
  const moved = rowById(records, 'backfillLayers', layerId);
  const layers = layersIn(records, moved.stretchId);
  const from = layers.indexOf(moved);
  const to = Math.max(0, from + (direction === 'up' ? 1 : -1));
  layers.splice(to, 0, ...layers.splice(from, 1));
  const backfillLayers = revise(records.backfillLayers, (layer): BackfillLayer => {
    const order = layers.indexOf(layer) + 1 || layer.order;
    return order === layer.order ? layer : { ...layer, order };
  });
  return { ...records, backfillLayers };
}

export interface CopyTarget {
  /** Nothing for the stack that has no stretch of its own. */
  stretchId?: string;
  /** The layers there go. Otherwise the copies are laid on top of them. */
  replace?: boolean;
}

export function withLayersCopied(
  records: TrenchRecords,
  layers: readonly BackfillLayer[],
  { stretchId, replace }: CopyTarget,
  stamp: Stamp,
): TrenchRecords {
  const backfillLayers = revise(records.backfillLayers, (layer) =>
    replace && layer.stretchId === stretchId ? undefined : layer,
  );
  return layers.reduce<TrenchRecords>(
    (sum, layer) => withLayer(sum, { ...layer, id: undefined, stretchId }, stamp),
    { ...records, backfillLayers },
  );
}

/** Two stacks cannot lie in one place. */
function requireFreeRoute(records: TrenchRecords, input: Input<'backfillStretches'>): void {
  for (const end of [input.fromPointId, input.toPointId]) rowById(records, 'points', end);
  if (input.fromPointId === input.toPointId) throw refusal(refusalTexts, (t) => t.samePoint);
  const route = routeOf(records, input);
  const others = records.backfillStretches.filter(({ id }) => id !== input.id);
  for (const other of others) {
    const taken = new Set(legsOf(routeOf(records, other)));
    const shared = legsOf(route).map((leg) => taken.has(leg));
    if (!shared.includes(true)) continue;
    const [from, to] = [route[shared.indexOf(true)]!, route[shared.lastIndexOf(true) + 1]!];
    throw refusal(contentTexts, (t) => t.stretchesOverlap(from.name, to.name, other.name));
  }
}

export type StretchInput = Input<'backfillStretches'> & {
  /** For a new stretch: the one in this trench whose layers it begins with. */
  like?: Pick<CopyTarget, 'stretchId'>;
};

export function withStretch(
  records: TrenchRecords,
  { like, ...input }: StretchInput,
  stamp: Stamp,
): TrenchRecords {
  requireFreeRoute(records, input);
  const after = putRow(records, 'backfillStretches', input, stamp);
  if (!like || input.id) return after;
  const stretchId = after.backfillStretches.at(-1)!.id;
  if (like.stretchId || routesLeft(after).length > 0) {
    return withLayersCopied(after, layersIn(after, like.stretchId), { stretchId }, stamp);
  }
  // It is all that was left of the trench, so the layers have nowhere else to lie.
  const backfillLayers = revise(after.backfillLayers, (layer) =>
    layer.stretchId ? layer : { ...layer, stretchId },
  );
  return { ...after, backfillLayers };
}
