import { counted, defineTexts } from '../language';

/** What the app says after it has rebuilt its database, and about files that no record names. */
export const recoveryTexts = defineTexts(
  {
    rebuilt: 'The app’s database was damaged, and has been rebuilt.',
    whole: (name: string) => `${name} is whole again.`,
    fromCopy: (name: string, time: string) =>
      `${name} was recovered from its copy of ${time}. Check what you recorded after that.`,
    noCopy: (name: string) => `${name} has what could still be read. Check it.`,
    lost: (count: number) => `${counted('record', 'records')(count)} could not be read.`,
    unreadable: 'One trench could not be read. Import it from a backup.',
    more: counted('more trench was recovered.', 'more trenches were recovered.'),
    understood: 'Got it',
    strays: counted('photo or file belongs to no trench.', 'photos or files belong to no trench.'),
    show: 'Show',
    title: 'Files without a trench',
    hint: 'These are on this device, and no record names them. The yellow ones are chosen.',
    none: 'Every file belongs to a trench',
    file: (number: number) => `File ${number}`,
    add: 'Add to a trench',
    share: 'Share as ZIP',
    files: counted('file', 'files'),
    zipName: 'Files without a trench.zip',
  },
  {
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
  },
);
