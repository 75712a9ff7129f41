import type { Basemap } from '@/basemap/Basemap';
import { anyInNorway } from '@/basemap/countryOf';
import { readOverview, readStreets } from '@/basemap/readBasemap';
import { sureGround } from '@/basemap/sureGround';
import type { Assets } from '@/storage/Assets';
import type { Bounds } from '@/trench/geometry';
import type { Progress } from '@/trench/Progress';
import type { Position } from '@/trench/schema';

type PlanBackground =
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

/** The map of Norway that ships with the app. It makes no request. */
export function bundledBackground(assets: Assets): ReportBackground {
  return {
    covers: anyInNorway,
    locationMap: (bounds, progress) => readOverview(assets, bounds, progress),
    async plan(bounds, progress) {
      const map = await readStreets(assets, bounds, progress);
      if (map) return { level: 'street', map };
      const ground = await sureGround(assets, bounds, progress);
      return ground ? { level: 'coarse', ground } : { level: 'none' };
    },
  };
}
