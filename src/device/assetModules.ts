import type { AssetName } from '@/storage/Assets';

// A plain `require` would fail the bundle of a clone that has not built the street level.
const streets = require.context('../../assets/basemap', false, /streets\.db$/);

/** What the bundler makes of each file, for `Asset.fromModule`. */
export const assetModules: Record<AssetName, number | undefined> = {
  reportFonts: require('../../assets/fonts/report.db'),
  examplePipes: require('../../assets/example/pipes.jpg'),
  exampleStopValve: require('../../assets/example/stop-valve.jpg'),
  exampleCrossing: require('../../assets/example/crossing.jpg'),
  exampleWallEntry: require('../../assets/example/wall-entry.jpg'),
  overview: require('../../assets/basemap/overview.db'),
  streets: streets.keys().map((key) => streets<number>(key))[0],
};
