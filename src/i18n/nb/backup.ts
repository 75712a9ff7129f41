import type * as en from '../en/backup';
import { clipped, counted } from '../phrasing';

const grofter = counted('grøft', 'grøfter');

export const backupTexts: typeof en.backupTexts = {
  title: 'Sikkerhetskopi',
  onlyCopy:
    'Grøftene dine ligger bare på denne enheten, og er heller ikke med i skykopien av den. ZIP-filen er eneste kopi, så oppbevar den et annet sted.',
  lastBackup: 'Siste sikkerhetskopi',
  never: 'Ingen ennå',
  editedSince: 'Endret siden',
  yes: 'Ja',
  no: 'Nei',
  exportAll: 'Eksporter alt som ZIP',
  keepOpen: 'Hold appen åpen til dette er ferdig.',
  exporting: 'Lager ZIP-filen',
  exported: (count, fileName) => `${grofter(count)} eksportert som ${fileName}`,
  shareAgain: 'Del på nytt',
  sendToColleague: 'Send til en kollega',
  join: 'Slå sammen med en annen grøft',
  copyOf: (date) => `Kopi, importert ${date}`,
  nothingToExport: 'Det er ingen grøfter å ta kopi av. Bruk «Importer ZIP» for å hente dem hit.',
  notSaved: 'ZIP-filen ble ikke lagret eller sendt, så du har ingen ny sikkerhetskopi ennå.',
  wasItSaved: 'Ble ZIP-filen lagret eller sendt? Først da er den en sikkerhetskopi.',
  itIsSaved: 'Ja, den er lagret',
  file: {
    photos: (point) => `et bilde i ${point}`,
    attachments: (title) => `vedlegget «${title}»`,
  },
  fault: { missing: 'mangler', damaged: 'er skadet' },
  trouble: (trench, file, fault, path) => `«${trench}»: ${file} ${fault} (${path})`,
  troublesHere: 'Alt annet er med i ZIP-filen.',
  troublesThere: 'Registreringene beholdes, og viser at filen mangler eller er skadet.',
  tooManyRecords: 'Det er for mye data til én sikkerhetskopi. Eksporter én grøft om gangen.',
  needsSpace: (megabytes) => `Det trengs ${megabytes} MB til.`,
  restore: 'Gjenopprett',
  restoreHelp: 'Legger grøftene i en sikkerhetskopi til dem du har. Ingenting overskrives.',
  importZip: 'Importer ZIP',
  checking: 'Leser sikkerhetskopien',
  holds: (count) => `${grofter(count)} i denne sikkerhetskopien`,
  madeAt: 'Laget',
  photos: 'Bilder',
  attachments: 'Vedlegg',
  alreadyHere: (count) => `Finnes allerede på denne enheten: ${count}`,
  skip: 'Hopp over',
  copy: 'Importer som kopier',
  add: 'Legg til det som er nytt',
  addToAll: 'Legg til i alle',
  chooseEach: 'Velg for hver grøft',
  chooseFirst: 'Velg først hva du vil gjøre med det som er nytt.',
  showMore: 'Vis flere',
  isHere: 'Finnes allerede på denne enheten',
  more: (count) => `og ${count} til`,
  import: 'Importer',
  cancel: 'Avbryt',
  importing: 'Importerer',
  imported: (count) => `${grofter(count)} importert`,
  skipped: (count) => `${count} hoppet over`,
  showTrenches: 'Vis grøftene',
  reminderNever: 'Ingen sikkerhetskopi ennå',
  reminderSince: (date) => `Nytt arbeid siden sikkerhetskopien ${date}`,
  backUp: 'Ta kopi',
};

const oppforinger = counted('oppføring', 'oppføringer');

export const importTexts: typeof en.importTexts = {
  newerVersion: 'Sikkerhetskopien er laget med en nyere versjon.',
  notBackup: (name) => `Denne ZIP-filen er ikke en sikkerhetskopi fra appen: den mangler ${name}.`,
  foreign: 'Denne ZIP-filen er ikke en sikkerhetskopi fra appen.',
  handover:
    'Denne ZIP-filen er laget med «Del alt». Den har rapporten og filene til kunden, og kan ikke importeres. Be om en som er laget med «Send til en kollega» eller «Eksporter alt som ZIP».',
  severalBackups: 'Denne ZIP-filen har flere sikkerhetskopier. Pakk og importer én om gangen.',
  notJson: (name) => `Sikkerhetskopien er skadet: ${name} er ikke gyldig JSON i UTF-8.`,
  invalidValue: (name, place) =>
    `Sikkerhetskopien er skadet: ${name} har en manglende eller ugyldig verdi i ${place}.`,
  oversizedRecord: (name) => `Sikkerhetskopien er skadet: en oppføring i ${name} er for stor.`,
  tooMany: (array, limit) => `Den har for mange oppføringer i «${array}». Grensen er ${limit}.`,
  invalidAt: (places) => `Den har en manglende eller ugyldig verdi i ${places}.`,
  trenchLeftOut: (name, why) => `«${clipped(name)}» kan ikke importeres. ${why}`,
  recordsLeftOut: (name, count, places) =>
    `«${name}» er skadet i ${places}. ${count ? `Den importeres uten ${oppforinger(count)}.` : 'Den importeres uten det som sto der.'}`,
  strayRecords: (count, places) =>
    `Sikkerhetskopien har ${oppforinger(count)} der grøfta mangler (${clipped(places)}).`,
  tooLarge: (name, limitMb) =>
    `«${clipped(name)}» i sikkerhetskopien er for stor. Grensen er ${limitMb} MB.`,
};

const filer = counted('fil', 'filer');

export const mergeTexts: typeof en.mergeTexts = {
  hasNew: (counts) => `Filen har ${counts} som mangler på denne enheten.`,
  nothingNew: 'Filen har ikke noe som mangler på denne enheten.',
  added: (trench, counts) => `Lagt til i «${trench}»: ${counts}.`,
  wholeFiles: (count) => `en hel utgave av ${filer(count)}`,
  branched: (from, last) =>
    `Strekningen deres til ${last} blir en sidegrøft fra ${from}, med ledningene de har der.`,
  renamed: (pairs) => `Disse navnene var i bruk, så punktene deres har nye: ${pairs}.`,
  stacked:
    'Dere har begge registrert lag på samme strekning, og lagene i filen legges øverst. Se etter doble lag under «Gjenfylling».',
  leftOut: (counts) =>
    `Tas ikke med, fordi det hører til noe som er slettet her: ${counts}. En kopi har det med.`,
  differing: 'Annerledes i filen, og beholdes slik det er på denne enheten:',
  details: 'Opplysningene om grøfta',
  at: (what, point) => `${what} i ${point}`,
  photo: 'Bilde',
  depth: (depthCm) => `Dybde på ${depthCm} cm`,
  reading: (ends) => `Mål ${ends}`,
  whatToDo: (trench) => `Hva vil du gjøre med «${trench}»?`,
  joinTitle: 'Slå sammen grøfter',
  chooseOther: 'Velg den andre delen. Alt som er registrert der, legges til i denne grøfta.',
  noOther: 'Det finnes ingen annen grøft. Importer kollegaens fra «Sikkerhetskopi» først.',
  brings: (trench, counts) => `«${trench}» tilfører ${counts}.`,
  bringsNothing: (trench) => `«${trench}» har ikke noe som mangler i denne grøfta.`,
  meetsAt: 'Den fortsetter fra',
  gap: (from, to, length) =>
    `Det tegnes en strekning på ${length} m fra ${from} til ${to} i den andre grøfta.`,
  join: 'Slå sammen',
  chooseAnother: 'Velg en annen',
  joining: 'Slår sammen',
  joined: 'Slått sammen',
  joinStep: (trench) => `sammenslåing med ${trench}`,
  deleteOther: (trench) => `Slette «${trench}»?`,
  deleteOtherWhy:
    'Alt derfra ligger nå i denne grøfta. Når den er slettet, kan du ikke angre sammenslåingen.',
  keepIt: 'Behold den',
};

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
