import truncate from 'lodash/truncate';
import { defineTexts } from '../language';

/** A name from someone else's file can be of any length. */
export const clipped = (name: string): string => truncate(name, { length: 100, omission: '…' });

/** Why a ZIP file cannot be read. */
export const zipTexts = defineTexts(
  {
    notZip: 'This is not a ZIP file, so it is not a backup.',
    damaged: 'The ZIP file is incomplete or damaged. Copy or download it again.',
    damagedEntry: (name: string) =>
      `The ZIP file is damaged: “${clipped(name)}” is not as it was saved. Copy or download it again.`,
    password: 'The ZIP file has a password. Unpack it and zip it again without one.',
    unsafeName: (name: string) =>
      `The ZIP file has a path that leads out of its folder: “${clipped(name)}”.`,
    repeatedName: (name: string) => `The ZIP file holds two files named “${clipped(name)}”.`,
    unknownCompression:
      'The ZIP file is compressed in a way the app cannot read. Unpack it and zip it again with the standard settings.',
  },
  {
    notZip: 'Dette er ikke en ZIP-fil, og dermed ikke en sikkerhetskopi.',
    damaged: 'ZIP-filen er ufullstendig eller skadet. Kopier eller last den ned på nytt.',
    damagedEntry: (name) =>
      `ZIP-filen er skadet: «${clipped(name)}» er ikke slik den ble lagret. Kopier eller last den ned på nytt.`,
    password: 'ZIP-filen har passord. Pakk den ut, og pakk den på nytt uten passord.',
    unsafeName: (name) => `ZIP-filen har en filbane som går ut av mappen: «${clipped(name)}».`,
    repeatedName: (name) => `ZIP-filen har to filer som heter «${clipped(name)}».`,
    unknownCompression:
      'ZIP-filen er komprimert på en måte appen ikke kan lese. Pakk den ut, og pakk den på nytt med vanlige innstillinger.',
  },
);
