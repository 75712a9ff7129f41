import { counted } from '../phrasing';

/** What the app says after it has rebuilt its database, and about files that no record names. */
export const recoveryTexts = {
  rebuilt: 'The app’s database was damaged, and has been rebuilt.',
  whole: (name: string): string => `${name} is whole again.`,
  fromCopy: (name: string, time: string): string =>
    `${name} was recovered from its copy of ${time}. Check what you recorded after that.`,
  noCopy: (name: string): string => `${name} has what could still be read. Check it.`,
  lost: (count: number): string => `${counted('record', 'records')(count)} could not be read.`,
  unreadable: 'One trench could not be read. Import it from a backup.',
  more: counted('more trench was recovered.', 'more trenches were recovered.'),
  understood: 'Got it',
  strays: counted('photo or file belongs to no trench.', 'photos or files belong to no trench.'),
  show: 'Show',
  title: 'Files without a trench',
  hint: 'These are on this device, and no record names them. The yellow ones are chosen.',
  none: 'Every file belongs to a trench',
  file: (number: number): string => `File ${number}`,
  add: 'Add to a trench',
  share: 'Share as ZIP',
  files: counted('file', 'files'),
  zipName: 'Files without a trench.zip',
};
