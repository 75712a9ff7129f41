import path from 'node:path';
import { nodeFiles } from './nodeFiles';

/**
 * The bundled files of a fresh clone, whether or not a street level has been built in this one.
 * `streets` is the path of a street file to add.
 */
export function nodeAssets({ streets } = {}) {
  const bundled = nodeFiles(path.resolve('assets'));
  return {
    async open(name) {
      if (name !== 'basemap/streets.db') return bundled.open(name);
      return streets && nodeFiles('').open(streets);
    },
  };
}
