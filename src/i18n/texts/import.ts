import { counted, defineTexts } from '../language';
import { clipped } from './zip';

const records = counted('record', 'records');
const oppforinger = counted('oppføring', 'oppføringer');

/** Why a backup, or a part of it, is refused. Fields are named as they are in the file, for whoever will mend it. */
export const importTexts = defineTexts(
  {
    newerVersion: 'Backup made by a newer version.',
    notBackup: (name: string) => `This ZIP file is not a backup from the app: it has no ${name}.`,
    foreign: 'This ZIP file is not a backup from the app.',
    handover:
      'This ZIP file was made with Share everything. It holds the report and files for the client, and cannot be imported. Ask for one made with Send to a colleague or Export all as ZIP.',
    severalBackups: 'This ZIP file holds several backups. Zip and import them one at a time.',
    notJson: (name: string) => `The backup is damaged: ${name} is not valid JSON in UTF-8.`,
    invalidValue: (name: string, place: string) =>
      `The backup is damaged: ${name} has a missing or invalid value at ${place}.`,
    oversizedRecord: (name: string) => `The backup is damaged: a record in ${name} is too large.`,
    tooMany: (array: string, limit: number) => `It has too many ${array}. The limit is ${limit}.`,
    invalidAt: (places: string) => `It has a missing or invalid value at ${places}.`,
    trenchLeftOut: (name: string, why: string) => `“${clipped(name)}” cannot be imported. ${why}`,
    recordsLeftOut: (name: string, count: number, places: string) =>
      `“${name}” is damaged at ${places}. ${count ? `It is imported without ${records(count)}.` : 'It is imported without what stood there.'}`,
    strayRecords: (count: number, places: string) =>
      `The backup has ${records(count)} whose trench is missing (${clipped(places)}).`,
    tooLarge: (name: string, limitMb: number) =>
      `“${clipped(name)}” in the backup is too large. The limit is ${limitMb} MB.`,
  },
  {
    newerVersion: 'Sikkerhetskopien er laget med en nyere versjon.',
    notBackup: (name) =>
      `Denne ZIP-filen er ikke en sikkerhetskopi fra appen: den mangler ${name}.`,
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
  },
);
