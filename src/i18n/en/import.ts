import { clipped, counted } from '../phrasing';

const records = counted('record', 'records');

/** Why a backup, or a part of it, is refused. Fields are named as they are in the file, for whoever will mend it. */
export const importTexts = {
  newerVersion: 'Backup made by a newer version.',
  notBackup: (name: string): string =>
    `This ZIP file is not a backup from the app: it has no ${name}.`,
  foreign: 'This ZIP file is not a backup from the app.',
  handover:
    'This ZIP file was made with Share everything. It holds the report and files for the client, and cannot be imported. Ask for one made with Send to a colleague or Export all as ZIP.',
  severalBackups: 'This ZIP file holds several backups. Zip and import them one at a time.',
  notJson: (name: string): string => `The backup is damaged: ${name} is not valid JSON in UTF-8.`,
  invalidValue: (name: string, place: string): string =>
    `The backup is damaged: ${name} has a missing or invalid value at ${place}.`,
  oversizedRecord: (name: string): string =>
    `The backup is damaged: a record in ${name} is too large.`,
  tooMany: (array: string, limit: number): string =>
    `It has too many ${array}. The limit is ${limit}.`,
  invalidAt: (places: string): string => `It has a missing or invalid value at ${places}.`,
  trenchLeftOut: (name: string, why: string): string =>
    `“${clipped(name)}” cannot be imported. ${why}`,
  recordsLeftOut: (name: string, count: number, places: string): string =>
    `“${name}” is damaged at ${places}. ${count ? `It is imported without ${records(count)}.` : 'It is imported without what stood there.'}`,
  strayRecords: (count: number, places: string): string =>
    `The backup has ${records(count)} whose trench is missing (${clipped(places)}).`,
  tooLarge: (name: string, limitMb: number): string =>
    `“${clipped(name)}” in the backup is too large. The limit is ${limitMb} MB.`,
};
