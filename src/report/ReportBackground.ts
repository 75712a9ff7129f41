import type { Basemap } from '@/basemap/Basemap';
import type { Bounds } from '@/trench/geometry';
import type { Progress } from '@/trench/Progress';
import type { Position } from '@/trench/schema';

export type PlanBackground =
  | { level: 'street'; map: Basemap }
  /** Only what coarse data knows for sure: the whole box is this one kind of ground. */
  | { level: 'coarse'; ground: 'land' | 'builtUp' }
  | { level: 'none' };

/** The map under a report's drawings. */
export interface ReportBackground {
  /** Whether a trench at these positions gets a map at all. */
  covers(positions: readonly Position[]): boolean;
  /** Off by up to a few hundred metres, so for a box 10 km wide or more. */
  locationMap(bounds: Bounds, progress: Progress): Promise<Basemap>;
  /** `bounds` is the drawing's whole frame. */
  plan(bounds: Bounds, progress: Progress): Promise<PlanBackground>;
}
