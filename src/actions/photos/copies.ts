import { Undecodable, type JpegOptions } from '@/storage/Images';
import { cleanJpeg } from '@/storage/picture/cleanJpeg';
import { copyPath, copySizes, type CopySize } from '@/storage/picture/copyPath';
import { writeFile } from '@/storage/storeFile';
import type { StoredFile } from '@/trench/schema';
import type { Core } from '../Core';

type Picture = Pick<StoredFile, 'filePath'>;

/** Thirty of these leave 1.4 MB of an 8 MB e-mail for the rest of the report. */
export const REPORT_COPY_BYTES = 220_000;

/** Gravel compresses badly, so a report copy steps down until it fits. */
const attempts: Record<CopySize, JpegOptions[]> = {
  thumbnail: [{ maxEdgePx: 400, quality: 0.7 }],
  report: [1280, 1024, 800, 560].map((maxEdgePx) => ({ maxEdgePx, quality: 0.6 })),
};

/** A file that a kill cut short lacks the JPEG's end marker. */
async function isWhole(core: Core, path: string): Promise<boolean> {
  const source = await core.files.open(path);
  if (!source) return false;
  try {
    const end = source.size > 2 ? await source.read(source.size - 2, 2) : [];
    return end[0] === 0xff && end[1] === 0xd9;
  } finally {
    await source.close();
  }
}

async function makeCopy(core: Core, filePath: string, size: CopySize): Promise<boolean> {
  const original = await core.files.open(filePath);
  if (!original) return false;
  await original.close();
  let jpeg: Uint8Array = new Uint8Array();
  try {
    for (const options of attempts[size]) {
      jpeg = await cleanJpeg(core.images, filePath, options);
      if (jpeg.length <= REPORT_COPY_BYTES) break;
    }
  } catch (error) {
    if (error instanceof Undecodable) return false;
    throw error;
  }
  await writeFile(core.files, copyPath(filePath, size), jpeg);
  return true;
}

/** Copies of each size are made one at a time, which bounds the memory that decoding takes. */
const turns: Partial<Record<CopySize, Promise<unknown>>> = {};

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
  if (await isWhole(core, path)) return path;
  const made = Promise.resolve(turns[size]).then(
    async () => isWanted() && ((await isWhole(core, path)) || makeCopy(core, filePath, size)),
  );
  turns[size] = made.catch(() => undefined);
  return (await made) ? path : undefined;
}

/** Gets ahead of the gallery and the report. A copy that fails now is made when it is needed. */
export async function prepareCopies(core: Core, photo: Picture): Promise<void> {
  for (const size of copySizes) await photoCopy(core, photo, size).catch(() => undefined);
}
