import type { Files } from '@/storage/Files';
import { Undecodable, type Images } from '@/storage/Images';
import { cleanJpeg } from '@/storage/picture/cleanJpeg';
import { isPdf, PDF_HEADER_BYTES, pictureHeader } from '@/storage/picture/sniff';
import { stripMetadata } from '@/storage/picture/stripMetadata';
import { fillFile, readFile } from '@/storage/storeFile';
import { limits } from '@/trench/limits';
import type { StoredFile } from '@/trench/schema';
import { DamagedEntry, type ZipEntry } from '../zip/readZip';
import type { ArchivedFile, FileTable } from './format';

/** High, as the picture has been compressed once already. */
const QUALITY = 0.92;
/** A plan keeps its detail. This is the longest edge that a JPEG can have. */
const maxEdgePx = { photos: limits.photoEdgePx, attachments: 65_535 };
/** Readers look for a PDF's end mark this far back. */
const PDF_TAIL_BYTES = 1024;

export type FileFault = 'missing' | 'damaged';

/** What the archive's list of entries shows to be wrong with a record's file. */
export function listedFault(record: ArchivedFile, entry?: ZipEntry): FileFault | undefined {
  if (!entry) return 'missing';
  const { sizeBytes = entry.size || -1, crc32 = entry.crc32, damaged } = record;
  return damaged || sizeBytes !== entry.size || crc32 !== entry.crc32 ? 'damaged' : undefined;
}

/** Writes the entry to `filePath`. It is `damaged` if its bytes are not the ones that were packed. */
export async function unpackFile(
  files: Files,
  entry: ZipEntry,
  record: ArchivedFile,
  filePath: string,
  onBytes: (count: number) => Promise<void>,
): Promise<StoredFile> {
  async function copy(read: ZipEntry['read']): Promise<StoredFile> {
    const damaged = await fillFile(files, filePath, (sink) =>
      read((chunk) => sink.write(chunk).then(() => onBytes(chunk.length))).then(
        () => undefined,
        (error: unknown) => error instanceof DamagedEntry || Promise.reject(error),
      ),
    );
    const sha256 = await files.sha256(filePath);
    return {
      filePath,
      sizeBytes: entry.size,
      crc32: entry.crc32,
      sha256,
      ...(damaged && { damaged }),
    };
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

function isCutBareJpeg(bytes: Uint8Array): boolean {
  const ended = new Uint8Array(bytes.length + 2);
  ended.set(bytes);
  ended.set([0xff, 0xd9], bytes.length);
  return isBareJpeg(ended);
}

/**
 * A file that the app did not store may be cut short, or a picture that carries a position. Such a
 * picture is given re-encoded as the app's own are, and is `unsafe` to keep if it cannot be.
 */
export async function examineFile(
  { files, images }: { files: Files; images: Images },
  table: FileTable,
  path: string,
): Promise<'sound' | 'cut' | 'unknown' | 'unsafe' | Uint8Array> {
  const source = (await files.open(path))!;
  const [head, tail] = await Promise.all([
    source.read(0, PDF_HEADER_BYTES),
    source.read(Math.max(0, source.size - PDF_TAIL_BYTES), PDF_TAIL_BYTES),
  ]).finally(source.close);
  if (isPdf(head)) return String.fromCharCode(...tail).includes('%%EOF') ? 'sound' : 'cut';
  const bytes = (await readFile(files, path))!;
  const header = pictureHeader(bytes);
  if (!header) return 'unknown';
  const { widthPx, heightPx } = header;
  if (widthPx * heightPx > limits.pictureMegapixels * 1e6) return 'unsafe';
  if (Math.max(widthPx, heightPx) <= maxEdgePx[table] && isBareJpeg(bytes)) return 'sound';
  if (isCutBareJpeg(bytes)) return 'cut';
  return cleanJpeg(images, path, { maxEdgePx: maxEdgePx[table], quality: QUALITY }).catch(
    (error: unknown) => (error instanceof Undecodable ? 'unsafe' : Promise.reject(error)),
  );
}
