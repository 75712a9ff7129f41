import { clipped } from '../phrasing';

/** Why a ZIP file cannot be read. */
export const zipTexts = {
  notZip: 'This is not a ZIP file, so it is not a backup.',
  damaged: 'The ZIP file is incomplete or damaged. Copy or download it again.',
  damagedEntry: (name: string): string =>
    `The ZIP file is damaged: “${clipped(name)}” is not as it was saved. Copy or download it again.`,
  password: 'The ZIP file has a password. Unpack it and zip it again without one.',
  unsafeName: (name: string): string =>
    `The ZIP file has a path that leads out of its folder: “${clipped(name)}”.`,
  repeatedName: (name: string): string => `The ZIP file holds two files named “${clipped(name)}”.`,
  unknownCompression:
    'The ZIP file is compressed in a way the app cannot read. Unpack it and zip it again with the standard settings.',
};
