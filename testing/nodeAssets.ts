import { openNodeFile } from './nodeFiles';

const font = (family, weight, name) =>
  `node_modules/@expo-google-fonts/${family}/${weight}/${name}_${weight}.ttf`;

/**
 * The bundled files of a fresh clone, whether or not a street level has been built in this one.
 * `streets` is the path of a street file to add.
 */
export function nodeAssets({ streets } = {}) {
  const paths = {
    sans: font('ibm-plex-sans', '400Regular', 'IBMPlexSans'),
    sansBold: font('ibm-plex-sans', '600SemiBold', 'IBMPlexSans'),
    mono: font('ibm-plex-mono', '400Regular', 'IBMPlexMono'),
    overview: 'assets/basemap/overview.db',
    streets,
  };
  return { open: async (name) => paths[name] && openNodeFile(paths[name]) };
}
