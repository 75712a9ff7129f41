import type * as en from '../en/pictures';

export const pictureTexts: typeof en.pictureTexts = {
  notAPicture: (name) => `«${name}» er ikke et bilde, eller filen er skadet.`,
  pdfIsNoPhoto: (name) => `«${name}» er en PDF. Legg den til under Vedlegg.`,
  notAnAttachment: (name) => `«${name}» er ikke en PDF eller et bilde, eller filen er skadet.`,
  empty: (name) => `«${name}» er tom. Ligger filen i skyen, last den ned og prøv igjen.`,
  damaged: (name, format) =>
    `«${name}» er et ${format}-bilde som er skadet eller ikke kan leses her.`,
  undecodable: (name, format) =>
    `«${name}» har formatet ${format}, som ikke kan leses her. Lagre bildet som JPEG eller PNG og prøv igjen.`,
  tooManyPixels: (name, megapixels, limit) =>
    `«${name}» har ${megapixels} megapiksler. Grensen er ${limit}.`,
  tooLarge: (name, megabytes, limit) => `«${name}» er på ${megabytes} MB. Grensen er ${limit} MB.`,
  cutShort: 'Bildefilen er ufullstendig og kan ikke lagres.',
  takeAgain: (point) =>
    `Appen ble lukket før bildet${point ? ` ved ${point}` : ''} ble lagret. Ta det på nytt.`,
};
