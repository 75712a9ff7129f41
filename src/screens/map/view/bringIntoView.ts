import { WORKING_METRES_PER_DP } from '@/map/camera';
import type { CameraMoves, MapCamera } from '@/map/MapViewProps';
import type { Position } from '@/trench/schema';

/** Further out than this, the crosshair itself is metres wide. */
export const isFarOut = ({ metresPerDp }: MapCamera): boolean => metresPerDp > 1;

/** Moves the map as little as it can, but comes down to the trench from far out. */
export async function bringIntoView(map: CameraMoves, position: Position): Promise<void> {
  if (isFarOut(await map.readCamera())) map.centreOn(position, WORKING_METRES_PER_DP);
  else map.reveal(position);
}
