import type * as en from '../en/import';
import { clipped, counted } from '../phrasing';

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
