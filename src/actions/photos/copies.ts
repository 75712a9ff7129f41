import { Undecodable, type JpegOptions } from '@/storage/Images';
import { cleanJpeg } from '@/storage/picture/cleanJpeg';
import { copyPath, type CopySize } from '@/storage/picture/copyPath';
import { isWholeJpeg, pictureHeader, type PictureHeader } from '@/storage/picture/sniff';
import { queue, type Queue } from '@/storage/queue';
import { readFile, writeFile } from '@/storage/storeFile';
import type { StoredFile } from '@/trench/schema';
import type { Core } from '../Core';

type Picture = Pick<StoredFile, 'filePath'>;

/** Thirty of these leave 1.4 MB of an 8 MB e-mail for the rest of the report. */
export const REPORT_COPY_BYTES = 220_000;
/** More than can stand before a JPEG's size, even in one that kept its metadata. */
const HEADER_BYTES = 1 << 18;

interface Recipe {
  /** Gravel compresses badly, so a copy steps down until it fits. */
  attempts: JpegOptions[];
  mostBytes: number;
  /** One at a time, which bounds the memory that decoding takes. */
  turn: Queue;
}

const recipe = (edgesPx: number[], quality: number, mostBytes: number): Recipe => ({
  attempts: edgesPx.map((maxEdgePx) => ({ maxEdgePx, quality })),
  mostBytes,
  turn: queue(),
});

const recipes: Record<CopySize, Recipe> = {
  thumbnail: recipe([400], 0.7, Infinity),
  report: recipe([1280, 1024, 800, 560], 0.6, REPORT_COPY_BYTES),
  page: recipe([2400, 1900, 1500, 1100], 0.7, 450_000),
  // Every phone's map can hold a texture of 4,096 px.
  underlay: recipe([4096, 3200, 2400], 0.75, 1_500_000),
};

/** Up to `length` bytes from the file's start, or from its end when negative. */
async function readPart(core: Core, path: string, length: number): Promise<Uint8Array | undefined> {
  const source = await core.files.open(path);
  if (!source) return undefined;
  try {
    const count = Math.min(source.size, Math.abs(length));
    return await source.read(length < 0 ? source.size - count : 0, count);
  } finally {
    await source.close();
  }
}

/** Nothing when the file is missing, or is no picture. */
export async function pictureSize(core: Core, path: string): Promise<PictureHeader | undefined> {
  const head = await readPart(core, path, HEADER_BYTES);
  return head && pictureHeader(head);
}

async function makeCopy(core: Core, filePath: string, size: CopySize): Promise<boolean> {
  if (!(await readPart(core, filePath, 1))) return false;
  let jpeg: Uint8Array = new Uint8Array();
  try {
    for (const options of recipes[size].attempts) {
      jpeg = await cleanJpeg(core.images, filePath, options);
      if (jpeg.length <= recipes[size].mostBytes) break;
    }
  } catch (error) {
    if (error instanceof Undecodable) return false;
    throw error;
  }
  await writeFile(core.files, copyPath(filePath, size), jpeg);
  return true;
}

/**
 * The path of a smaller copy, made if need be. Nothing when the original is missing or unreadable,
 * or when the copy is no longer wanted by the time its turn comes.
 */
export async function photoCopy(
  core: Core,
  { filePath }: Picture,
  size: CopySize,
  isWanted = (): boolean => true,
): Promise<string | undefined> {
  const path = copyPath(filePath, size);
  const isMade = async (): Promise<boolean> => isWholeJpeg(await readPart(core, path, -2));
  const make = async (): Promise<boolean> =>
    isWanted() && ((await isMade()) || makeCopy(core, filePath, size));
  return (await isMade()) || (await recipes[size].turn(make)) ? path : undefined;
}

/** As `photoCopy`, for the bytes. A copy that is there is opened only once. */
export async function readCopy(
  core: Core,
  picture: Picture,
  size: CopySize,
): Promise<Uint8Array | undefined> {
  const bytes = await readFile(core.files, copyPath(picture.filePath, size));
  if (isWholeJpeg(bytes)) return bytes;
  const path = await photoCopy(core, picture, size);
  return path ? readFile(core.files, path) : undefined;
}

/** Gets ahead of the gallery and the report. A copy that fails now is made when it is needed. */
export async function prepareCopies(core: Core, photo: Picture): Promise<void> {
  for (const size of ['thumbnail', 'report'] as const) {
    await photoCopy(core, photo, size).catch(() => undefined);
  }
}
