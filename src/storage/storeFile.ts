import { buf as crc32Of } from 'crc-32';
import type { Progress } from '@/trench/Progress';
import type { StoredFile } from '@/trench/schema';
import type { ByteSink, ByteSource, Files } from './Files';

/** A phone's engine takes some 20 ms to checksum this much. */
export const CHECKSUM_CHUNK_BYTES = 1 << 18;
/** Plain copying costs by the chunk, not by the byte. */
export const COPY_CHUNK_BYTES = 1 << 21;

export function sourceOf(bytes: Uint8Array): ByteSource {
  return {
    size: bytes.length,
    read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
    close: async () => undefined,
  };
}

/** Makes the file that `write` fills. If that fails or is cancelled, no file is left. */
export async function fillFile<Result>(
  files: Files,
  path: string,
  write: (sink: ByteSink) => Promise<Result>,
  { flush = false } = {},
): Promise<Result> {
  let sink: ByteSink | undefined;
  try {
    sink = await files.create(path);
    const result = await write(sink);
    const filled = sink;
    sink = undefined;
    await filled.close();
    if (flush) await files.flush?.(path);
    return result;
  } catch (error) {
    await sink?.close().catch(() => undefined);
    await files.remove(path).catch(() => undefined);
    throw error;
  }
}

export function writeFile(files: Files, path: string, bytes: Uint8Array): Promise<void> {
  return fillFile(files, path, (sink) => sink.write(bytes));
}

/** The whole file. Nothing when it is missing. */
export async function readFile(files: Files, path: string): Promise<Uint8Array | undefined> {
  const source = await files.open(path);
  try {
    return await source?.read(0, source.size);
  } finally {
    await source?.close();
  }
}

/** That many bytes, or all that the source's size leaves. */
export async function readChunk(
  source: ByteSource,
  offset: number,
  mostBytes: number,
): Promise<Uint8Array> {
  const length = Math.min(mostBytes, source.size - offset);
  const chunk = await source.read(offset, length);
  if (chunk.length !== length) throw new Error('The file ended early');
  return chunk;
}

/** Reads the source through, and gives its CRC-32 as a ZIP holds it. */
export async function checksum(
  source: ByteSource,
  each: (chunk: Uint8Array, fraction: number) => Promise<void>,
): Promise<number> {
  let crc32 = 0;
  for (let offset = 0; offset < source.size; offset += CHECKSUM_CHUNK_BYTES) {
    const chunk = await readChunk(source, offset, CHECKSUM_CHUNK_BYTES);
    crc32 = crc32Of(chunk, crc32);
    await each(chunk, (offset + chunk.length) / source.size);
  }
  return crc32 >>> 0;
}

/** Stores and flushes a record's file, or nothing at all. The caller closes a source that it passes. */
export async function storeFile(
  files: Files,
  filePath: string,
  bytes: Uint8Array | ByteSource,
  progress?: Progress,
): Promise<StoredFile> {
  const source = 'read' in bytes ? bytes : sourceOf(bytes);
  const fill = (sink: ByteSink): Promise<number> =>
    checksum(source, async (chunk, fraction) => {
      await sink.write(chunk);
      await progress?.(fraction);
    });
  const crc32 = await fillFile(files, filePath, fill, { flush: true });
  // The digest only makes an import faster, so a file is never lost for the want of one.
  const sha256 = await files.sha256(filePath).catch(() => undefined);
  return { filePath, sizeBytes: source.size, crc32, sha256 };
}
