import { openNodeFile } from './nodeFiles';

/**
 * The bundled files of a fresh clone, whether or not a street level has been built in this one.
 * `streets` is the path of a street file to add.
 */
export function nodeAssets({ streets } = {}) {
  const paths = {
    sans: 'node_modules/@expo-google-fonts/ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf',
    sansBold:
      'node_modules/@expo-google-fonts/ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf',
    mono: 'node_modules/@expo-google-fonts/ibm-plex-mono/400Regular/IBMPlexMono_400Regular.ttf',
    examplePipes: 'assets/example/pipes.jpg',
    exampleStopValve: 'assets/example/stop-valve.jpg',
    exampleCrossing: 'assets/example/crossing.jpg',
    exampleWallEntry: 'assets/example/wall-entry.jpg',
    overview: 'assets/basemap/overview.db',
    streets,
  };
  return { open: async (name) => paths[name] && openNodeFile(paths[name]) };
}
