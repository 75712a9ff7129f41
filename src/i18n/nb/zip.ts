import type * as en from '../en/zip';
import { clipped } from '../phrasing';

export const zipTexts: typeof en.zipTexts = {
  notZip: 'Dette er ikke en ZIP-fil, og dermed ikke en sikkerhetskopi.',
  damaged: 'ZIP-filen er ufullstendig eller skadet. Kopier eller last den ned på nytt.',
  damagedEntry: (name) =>
    `ZIP-filen er skadet: «${clipped(name)}» er ikke slik den ble lagret. Kopier eller last den ned på nytt.`,
  password: 'ZIP-filen har passord. Pakk den ut, og pakk den på nytt uten passord.',
  unsafeName: (name) => `ZIP-filen har en filbane som går ut av mappen: «${clipped(name)}».`,
  repeatedName: (name) => `ZIP-filen har to filer som heter «${clipped(name)}».`,
  unknownCompression:
    'ZIP-filen er komprimert på en måte appen ikke kan lese. Pakk den ut, og pakk den på nytt med vanlige innstillinger.',
};
