import type { Offset } from '@/trench/geometry';
import type { Position } from '@/trench/schema';
import { toGrid } from './coordinates/projection';
import type { UtmZone } from './utmZone';

export function utmProjection({ grid }: UtmZone): (position: Position) => Offset {
  return (position) => toGrid(grid, position) ?? { eastM: NaN, northM: NaN };
}
