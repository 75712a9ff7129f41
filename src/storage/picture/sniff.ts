import { imageSize } from 'image-size';

export interface PictureHeader {
  /** As people know it: "JPEG", "HEIC". */
  format: string;
  widthPx: number;
  heightPx: number;
}

/** Readers accept a PDF whose header comes after up to this many bytes of something else. */
export const PDF_HEADER_BYTES = 1024;

export function isPdf(bytes: Uint8Array): boolean {
  const head = String.fromCharCode(...bytes.subarray(0, PDF_HEADER_BYTES));
  return /%PDF-\d/.test(head) && !/^(\xff\xd8\xff|\x89PNG|PK\x03\x04)/.test(head);
}

/** Judged by the bytes, never by the name, and without decoding a pixel. */
export function pictureHeader(bytes: Uint8Array): PictureHeader | undefined {
  try {
    const { type = '', width, height } = imageSize(bytes);
    const format = type === 'jpg' ? 'JPEG' : type.toUpperCase();
    return { format, widthPx: width, heightPx: height };
  } catch {
    return undefined;
  }
}

/** A file that a kill cut short lacks the end marker. Its last two bytes are enough to tell. */
export function isWholeJpeg(bytes: Uint8Array | undefined): boolean {
  return bytes?.at(-2) === 0xff && bytes.at(-1) === 0xd9;
}
