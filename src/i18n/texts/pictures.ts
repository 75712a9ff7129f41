import { defineTexts } from '../language';

/** Why a picked file was not taken in. */
export const pictureTexts = defineTexts(
  {
    notAPicture: (name: string) => `“${name}” is not a picture, or it is damaged.`,
    pdfIsNoPhoto: (name: string) => `“${name}” is a PDF. Add it under Attachments.`,
    notAnAttachment: (name: string) => `“${name}” is not a PDF or a picture, or it is damaged.`,
    empty: (name: string) =>
      `“${name}” is empty. If it is kept in the cloud, download it and try again.`,
    damaged: (name: string, format: string) =>
      `“${name}” is a ${format} picture that is damaged or cannot be read here.`,
    undecodable: (name: string, format: string) =>
      `“${name}” is in the ${format} format, which cannot be read here. Save it as JPEG or PNG and try again.`,
    tooManyPixels: (name: string, megapixels: number, limit: number) =>
      `“${name}” has ${megapixels} megapixels. The limit is ${limit}.`,
    tooLarge: (name: string, megabytes: number, limit: number) =>
      `“${name}” is ${megabytes} MB. The limit is ${limit} MB.`,
    cutShort: 'The photo’s file is incomplete, and cannot be saved.',
    takeAgain: (point?: string) =>
      `The app was closed before the photo${point ? ` at ${point}` : ''} was saved. Take it again.`,
  },
  {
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
    tooLarge: (name, megabytes, limit) =>
      `«${name}» er på ${megabytes} MB. Grensen er ${limit} MB.`,
    cutShort: 'Bildefilen er ufullstendig og kan ikke lagres.',
    takeAgain: (point) =>
      `Appen ble lukket før bildet${point ? ` ved ${point}` : ''} ble lagret. Ta det på nytt.`,
  },
);
