import { configure, Reader } from '@zip.js/zip.js/lib/zip-core-native.js';
import type { ByteSource } from '@/storage/Files';

/** The one entry of zip.js that needs no WebAssembly. */
export { ERR_UNSAFE_FILENAME, ZipReader, ZipWriter } from '@zip.js/zip.js/lib/zip-core-native.js';

/** Plain copying costs by the chunk, not by the byte. */
export const COPY_CHUNK_BYTES = 1 << 21;

/** zip.js keeps this setting for itself, and reads it as each entry begins. */
export function workInChunksOf(chunkSize: number): void {
  configure({ useWebWorkers: false, chunkSize });
}

export function readerOf({ size, read }: ByteSource): Reader<undefined> {
  return Object.assign(new Reader(undefined), {
    size,
    readUint8Array: (offset: number, length: number) =>
      read(offset, Math.max(0, Math.min(length, size - offset))),
  });
}
