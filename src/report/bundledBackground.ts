import { anyInNorway } from '@/basemap/countryOf';
import { readOverview, readStreets } from '@/basemap/readBasemap';
import { sureGround } from '@/basemap/sureGround';
import type { Assets } from '@/storage/Assets';
import type { ReportBackground } from './Report';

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
