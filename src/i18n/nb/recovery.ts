import type * as en from '../en/recovery';
import { counted } from '../phrasing';

export const recoveryTexts: typeof en.recoveryTexts = {
  rebuilt: 'Databasen i appen var skadet, og er bygd opp igjen.',
  whole: (name) => `${name} er hel igjen.`,
  fromCopy: (name, time) =>
    `${name} er hentet fra kopien fra ${time}. Se over det du registrerte etter det.`,
  noCopy: (name) => `${name} har det som fortsatt kunne leses. Se over den.`,
  lost: (count) => `${counted('registrering', 'registreringer')(count)} kunne ikke leses.`,
  unreadable: 'Én grøft kunne ikke leses. Importer den fra en sikkerhetskopi.',
  more: counted('grøft til er hentet tilbake.', 'grøfter til er hentet tilbake.'),
  understood: 'Skjønner',
  strays: counted(
    'bilde eller fil hører ikke til noen grøft.',
    'bilder eller filer hører ikke til noen grøft.',
  ),
  show: 'Vis',
  title: 'Filer uten grøft',
  hint: 'Disse ligger på enheten, men hører ikke til noe som er registrert. De gule er valgt.',
  none: 'Alle filer hører til en grøft',
  file: (number) => `Fil ${number}`,
  add: 'Legg i en grøft',
  share: 'Del som ZIP',
  files: counted('fil', 'filer'),
  zipName: 'Filer uten grøft.zip',
};
