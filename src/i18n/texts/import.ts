import { defineTexts } from '../language';
import { clipped } from './zip';

/** Why a backup is refused. Fields are named as they are in the file, for whoever will mend it. */
export const importTexts = defineTexts(
  {
    newerVersion: 'Backup made by a newer version.',
    notBackup: (name: string) => `This ZIP file is not a backup from the app: it has no ${name}.`,
    severalBackups: 'This ZIP file holds several backups. Zip and import them one at a time.',
    notJson: (name: string) => `The backup is damaged: ${name} is not valid JSON in UTF-8.`,
    invalidValue: (name: string, place: string) =>
      `The backup is damaged: ${name} has a missing or invalid value at ${place}.`,
    oversizedRecord: (name: string) => `The backup is damaged: a record in ${name} is too large.`,
    tooLarge: (name: string, limitMb: number) =>
      `“${clipped(name)}” in the backup is too large. The limit is ${limitMb} MB.`,
    tooMany: (array: string, limit: number) =>
      `A trench in the backup has too many ${array}. The limit is ${limit}.`,
    tooManyPixels: (name: string, limit: number) =>
      `The picture “${clipped(name)}” in the backup is too large. The limit is ${limit} megapixels.`,
    repeatedTrench: (id: string) => `The backup is damaged: two trenches have the id ${id}.`,
    unknownTrench: (id: string) =>
      `The backup is damaged: records refer to a trench that is missing (${id}).`,
    repeatedValue: (trench: string, field: string, id: string) =>
      `The backup is damaged: two records in “${trench}” have the same ${field} (record ${id}).`,
    danglingReference: (trench: string, field: string, id: string) =>
      `The backup is damaged: ${field} in “${trench}” refers to something that is missing (record ${id}).`,
    absentFile: (name: string) => `The backup is incomplete: “${clipped(name)}” is missing.`,
    undecodable: (name: string, format: string) =>
      `The ${format} picture “${clipped(name)}” in the backup cannot be read here, so its metadata cannot be removed.`,
  },
  {
    newerVersion: 'Sikkerhetskopien er laget med en nyere versjon.',
    notBackup: (name) =>
      `Denne ZIP-filen er ikke en sikkerhetskopi fra appen: den mangler ${name}.`,
    severalBackups: 'Denne ZIP-filen har flere sikkerhetskopier. Pakk og importer én om gangen.',
    notJson: (name) => `Sikkerhetskopien er skadet: ${name} er ikke gyldig JSON i UTF-8.`,
    invalidValue: (name, place) =>
      `Sikkerhetskopien er skadet: ${name} har en manglende eller ugyldig verdi i ${place}.`,
    oversizedRecord: (name) => `Sikkerhetskopien er skadet: en oppføring i ${name} er for stor.`,
    tooLarge: (name, limitMb) =>
      `«${clipped(name)}» i sikkerhetskopien er for stor. Grensen er ${limitMb} MB.`,
    tooMany: (array, limit) =>
      `En grøft i sikkerhetskopien har for mange oppføringer i «${array}». Grensen er ${limit}.`,
    tooManyPixels: (name, limit) =>
      `Bildet «${clipped(name)}» i sikkerhetskopien er for stort. Grensen er ${limit} megapiksler.`,
    repeatedTrench: (id) => `Sikkerhetskopien er skadet: to grøfter har id-en ${id}.`,
    unknownTrench: (id) =>
      `Sikkerhetskopien er skadet: oppføringer viser til en grøft som mangler (${id}).`,
    repeatedValue: (trench, field, id) =>
      `Sikkerhetskopien er skadet: to oppføringer i «${trench}» har samme ${field} (oppføring ${id}).`,
    danglingReference: (trench, field, id) =>
      `Sikkerhetskopien er skadet: ${field} i «${trench}» viser til noe som mangler (oppføring ${id}).`,
    absentFile: (name) => `Sikkerhetskopien er ufullstendig: «${clipped(name)}» mangler.`,
    undecodable: (name, format) =>
      `${format}-bildet «${clipped(name)}» i sikkerhetskopien kan ikke leses her, så metadataene kan ikke fjernes.`,
  },
);
