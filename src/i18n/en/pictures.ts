/** Why a picked file was not taken in. */
export const pictureTexts = {
  notAPicture: (name: string): string => `“${name}” is not a picture, or it is damaged.`,
  pdfIsNoPhoto: (name: string): string => `“${name}” is a PDF. Add it under Attachments.`,
  notAnAttachment: (name: string): string =>
    `“${name}” is not a PDF or a picture, or it is damaged.`,
  empty: (name: string): string =>
    `“${name}” is empty. If it is kept in the cloud, download it and try again.`,
  damaged: (name: string, format: string): string =>
    `“${name}” is a ${format} picture that is damaged or cannot be read here.`,
  undecodable: (name: string, format: string): string =>
    `“${name}” is in the ${format} format, which cannot be read here. Save it as JPEG or PNG and try again.`,
  tooManyPixels: (name: string, megapixels: number, limit: number): string =>
    `“${name}” has ${megapixels} megapixels. The limit is ${limit}.`,
  tooLarge: (name: string, megabytes: number, limit: number): string =>
    `“${name}” is ${megabytes} MB. The limit is ${limit} MB.`,
  cutShort: 'The photo’s file is incomplete, and cannot be saved.',
  takeAgain: (point?: string): string =>
    `The app was closed before the photo${point ? ` at ${point}` : ''} was saved. Take it again.`,
};
