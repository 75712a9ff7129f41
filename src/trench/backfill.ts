import type { Tables } from './records';
import type { BackfillLayer } from './schema';

/** Bottom layer first. */
export function layersOf({ backfillLayers }: Tables): BackfillLayer[] {
  return [...backfillLayers].sort((a, b) => a.order - b.order);
}
