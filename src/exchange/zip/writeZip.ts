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

  async function addAll(output: WritableStream<Uint8Array>): Promise<void> {
    const zip = new ZipWriter(output, { dataDescriptor: false, extendedTimestamp: false });
    for (const { name, open } of inputs) {
      const source = await open();
      done += ENTRY_COST_BYTES;
      if (!source) continue;
      try {
        const crc32 = source.crc32 ?? (await checksum(source, report));
        workInChunksOf(COPY_CHUNK_BYTES);
        const stored = { compressionMethod: 0, uncompressedSize: source.size, crc32 };
        await zip.add(name, readerOf(source), { passThrough: true, ...stored });
      } finally {
        await source.close();
      }
    }
    // The list of entries is long enough to freeze the screen when there are thousands.
    await zip.close(undefined, { onprogress: report });
  }

  return fillFile(files, path, async (sink) => {
    // The platform writes one chunk, on a thread of its own, while the next is being read.
    let writing: Promise<void> = Promise.resolve();
    const output = new WritableStream<Uint8Array>({
      async write(chunk) {
        await writing;
        (writing = sink.write(chunk)).catch(() => undefined);
        done += chunk.length;
        await report();
      },
    });
    await addAll(output).finally(() => writing);
  });
}
