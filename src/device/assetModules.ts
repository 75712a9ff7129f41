import type { AssetName } from '@/storage/Assets';

// A plain `require` would fail the bundle of a clone that has not built the street level.
const streets = require.context('../../assets/basemap', false, /streets\.db$/);

/** What the bundler makes of each file, for `Asset.fromModule`. */
export const assetModules: Record<AssetName, number | undefined> = {
  sans: require('@expo-google-fonts/ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf'),
  sansBold: require('@expo-google-fonts/ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf'),
  mono: require('@expo-google-fonts/ibm-plex-mono/400Regular/IBMPlexMono_400Regular.ttf'),
  examplePipes: require('../../assets/example/pipes.jpg'),
  exampleStopValve: require('../../assets/example/stop-valve.jpg'),
  exampleCrossing: require('../../assets/example/crossing.jpg'),
  exampleWallEntry: require('../../assets/example/wall-entry.jpg'),
  overview: require('../../assets/basemap/overview.db'),
  streets: streets.keys().map((key) => streets<number>(key))[0],
};
