import { openNodeFile } from './nodeFiles';

/**
 * The bundled files of a fresh clone, whether or not a street level has been built in this one.
 * `streets` is the path of a street file to add.
 */
export function nodeAssets({ streets } = {}) {
  const paths = {
    reportFonts: 'assets/fonts/report.db',
    examplePipes: 'assets/example/pipes.jpg',
    exampleStopValve: 'assets/example/stop-valve.jpg',
    exampleCrossing: 'assets/example/crossing.jpg',
    exampleWallEntry: 'assets/example/wall-entry.jpg',
    overview: 'assets/basemap/overview.db',
    streets,
  };
  return { open: async (name) => paths[name] && openNodeFile(paths[name]) };
}
