import { refusal } from '@/i18n/Refusal';
import { importTexts } from '@/i18n/texts/import';
import type { Files } from '@/storage/Files';
import { Undecodable, type Images } from '@/storage/Images';
import { cleanJpeg } from '@/storage/picture/cleanJpeg';
import { isPdf, PDF_HEADER_BYTES, pictureHeader } from '@/storage/picture/sniff';
import { stripMetadata } from '@/storage/picture/stripMetadata';
import { fillFile, readFile } from '@/storage/storeFile';
import { limits } from '@/trench/limits';
import type { StoredFile } from '@/trench/schema';
import type { ZipEntry } from '../zip/readZip';
import type { ArchivedFile } from './format';

/** High, as the picture has been compressed once already. */
const QUALITY = 0.92;

/** Writes the entry to `filePath`, and refuses if its bytes are not the ones that were packed. */
export async function unpackFile(
  files: Files,
  entry: ZipEntry,
  record: ArchivedFile,
  filePath: string,
  onBytes: (count: number) => Promise<void>,
): Promise<StoredFile> {
  async function copy(read: ZipEntry['read']): Promise<StoredFile> {
    await fillFile(files, filePath, (sink) =>
      read((chunk) => sink.write(chunk).then(() => onBytes(chunk.length))),
    );
    const sha256 = await files.sha256(filePath);
    return { filePath, sizeBytes: entry.size, crc32: entry.crc32, sha256 };
  }
  // The platform's SHA-256 is many times faster than a CRC in JavaScript, and proves more.
  if (record.sha256 && record.crc32 === entry.crc32) {
    const stored = await copy(entry.readUnchecked);
    if (stored.sha256 === record.sha256) return stored;
  }
  return copy(entry.read);
}

function isBareJpeg(bytes: Uint8Array): boolean {
  try {
    return stripMetadata(bytes).length === bytes.length;
  } catch {
    return false;
  }
}

/**
 * A picture that the app did not store may carry a position. This gives it re-encoded as the app's
 * own are, or nothing when the file can stay as it is.
 */
export async function cleanedPicture(
  { files, images }: { files: Files; images: Images },
  path: string,
  name: string,
  maxEdgePx: number,
): Promise<Uint8Array | undefined> {
  const source = (await files.open(path))!;
  const head = await source.read(0, PDF_HEADER_BYTES).finally(source.close);
  if (isPdf(head)) return undefined;
  const bytes = (await readFile(files, path))!;
  const header = pictureHeader(bytes);
  if (!header) return undefined;
  const { format, widthPx, heightPx } = header;
  if (widthPx * heightPx > limits.pictureMegapixels * 1e6) {
    throw refusal(importTexts, (t) => t.tooManyPixels(name, limits.pictureMegapixels));
  }
  if (Math.max(widthPx, heightPx) <= maxEdgePx && isBareJpeg(bytes)) return undefined;
  return cleanJpeg(images, path, { maxEdgePx, quality: QUALITY }).catch((error: unknown) => {
    if (!(error instanceof Undecodable)) throw error;
    throw refusal(importTexts, (t) => t.undecodable(name, format));
  });
}
