import { WORKING_METRES_PER_DP } from '@/map/camera';
import type { MapCamera, MapHandle } from '@/map/MapViewProps';
import type { Position } from '@/trench/schema';

/** Further out than this, the crosshair itself is metres wide. */
export const isFarOut = ({ metresPerDp }: MapCamera): boolean => metresPerDp > 1;

/** Moves the map as little as it can, but comes down to the trench from far out. */
export async function bringIntoView(map: MapHandle | null, position: Position): Promise<void> {
  if (!map) return;
  if (isFarOut(await map.readCamera())) map.centreOn(position, WORKING_METRES_PER_DP);
  else map.reveal(position);
}
