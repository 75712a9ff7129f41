import { refusal } from '@/i18n/Refusal';
import { pictureTexts } from '@/i18n/texts';
import { limits } from '@/trench/limits';
import type { Progress } from '@/trench/Progress';
import type { ByteSource, PickedFile } from '../Files';
import { Undecodable, type Images, type JpegOptions } from '../Images';
import { cleanJpeg } from './cleanJpeg';
import { isPdf, pictureHeader, type PictureHeader } from './sniff';

const MILLION = 1_000_000;

export interface Picture extends PictureHeader {
  file: PickedFile;
  bytes: Uint8Array;
}

/** Opens the file for `use`, once its size is within the limits. */
export async function withPicked<Result>(
  file: PickedFile,
  use: (source: ByteSource) => Promise<Result>,
  progress?: Progress,
): Promise<Result> {
  const source = await file.open(progress);
  try {
    if (source.size === 0) throw refusal(pictureTexts, (t) => t.empty(file.name));
    if (source.size > limits.attachmentBytes) {
      const [size, limit] = [Math.ceil(source.size / MILLION), limits.attachmentBytes / MILLION];
      throw refusal(pictureTexts, (t) => t.tooLarge(file.name, size, limit));
    }
    return await use(source);
  } finally {
    await source.close();
  }
}

/** Refuses what is no picture, or too large to decode. `otherwise` words the first of those. */
export async function readPicture(
  file: PickedFile,
  otherwise: 'notAPicture' | 'notAnAttachment',
): Promise<Picture> {
  const bytes = await withPicked(file, (source) => source.read(0, source.size));
  const header = pictureHeader(bytes);
  if (!header) {
    throw refusal(pictureTexts, (t) => t[isPdf(bytes) ? 'pdfIsNoPhoto' : otherwise](file.name));
  }
  const megapixels = Math.ceil((header.widthPx * header.heightPx) / MILLION);
  const limit = limits.pictureMegapixels;
  if (megapixels > limit) {
    throw refusal(pictureTexts, (t) => t.tooManyPixels(file.name, megapixels, limit));
  }
  return { ...header, file, bytes };
}

/** The picture as a clean JPEG, or a refusal that names the format this platform could not read. */
export async function reencode(
  images: Images,
  { file, format }: Picture,
  options: JpegOptions,
): Promise<Uint8Array> {
  try {
    return await cleanJpeg(images, file, { ...options, mayBeClear: format !== 'JPEG' });
  } catch (error) {
    if (!(error instanceof Undecodable)) throw error;
    const cause = format === 'JPEG' || format === 'PNG' ? 'damaged' : 'undecodable';
    throw refusal(pictureTexts, (t) => t[cause](file.name, format));
  }
}
