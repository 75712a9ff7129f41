import type { ByteSource, Files } from '@/storage/Files';
import { checksum, fillFile } from '@/storage/storeFile';
import type { Progress } from '@/trench/Progress';
import { COPY_CHUNK_BYTES, readerOf, workInChunksOf, ZipWriter } from './zipjs';

export interface ZipInput {
  name: string;
  /** About how large it is, for the progress. */
  size: number;
  /** Without its `crc32`, the source is read twice. Nothing leaves the entry out. */
  open(): Promise<(ByteSource & { crc32?: number }) | undefined>;
}

/** An empty entry takes about as long as copying this much. */
const ENTRY_COST_BYTES = 500_000;

/**
 * Streams the inputs, in turn, into a new ZIP at `path`, and leaves nothing on failure. Entries are
 * stored as they are: photos do not shrink, and a phone's engine deflates under 2 MB a second.
 */
export function writeZip(
  files: Files,
  path: string,
  inputs: readonly ZipInput[],
  progress: Progress,
): Promise<void> {
  const total = inputs.reduce((sum, { size }) => sum + size + ENTRY_COST_BYTES, 0);
  let done = 0;
  const report = (): Promise<void> => progress(Math.min(1, done / total));

  return fillFile(files, path, async (sink) => {
    const output = new WritableStream<Uint8Array>({
      async write(chunk) {
        await sink.write(chunk);
        done += chunk.length;
        await report();
      },
    });
    const zip = new ZipWriter(output, { dataDescriptor: false, extendedTimestamp: false });
    for (const { name, open } of inputs) {
      const source = await open();
      done += ENTRY_COST_BYTES;
      if (!source) continue;
      try {
        const crc32 = source.crc32 ?? (await checksum(source, report));
        workInChunksOf(COPY_CHUNK_BYTES);
        await zip.add(name, readerOf(source), {
          passThrough: true,
          compressionMethod: 0,
          uncompressedSize: source.size,
          crc32,
        });
      } finally {
        await source.close();
      }
    }
    // The list of entries is long enough to freeze the screen when there are thousands.
    await zip.close(undefined, { onprogress: report });
  });
}
