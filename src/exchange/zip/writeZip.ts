import { Zip, type ZipInputFile } from 'fflate';
import clamp from 'lodash/clamp';
import {
  Z_DEFAULT_STRATEGY,
  Z_FINISH,
  Z_NO_FLUSH,
  Z_OK,
  Z_STREAM_END,
  zlibDeflate,
  zlibDeflateInit2,
  zlibDeflateReset,
  ZStream,
} from 'pako';
import type { ByteSink, ByteSource, Files } from '@/storage/Files';
import { checksum, COPY_CHUNK_BYTES, fillFile, readChunk } from '@/storage/storeFile';
import { writingBehind } from '@/storage/writingBehind';
import type { Progress } from '@/trench/Progress';

type Source = ByteSource & { crc32?: number };

export interface ZipInput {
  name: string;
  /** About how large it is, for the progress. */
  size: number;
  /** Without its `crc32`, the source is read twice. Nothing leaves the entry out. */
  open(): Promise<Source | undefined>;
}

/** An empty entry takes about as long as copying this much. */
const ENTRY_COST_BYTES = 150_000;
/** fflate refuses other years, and a phone's clock can be anywhere. */
const [EARLIEST_MS, LATEST_MS] = [Date.UTC(1980, 0, 2), Date.UTC(2099, 11, 30)];
const DEFLATE = 8;
/** A Unix file that anyone may read. */
const plainFile = { compression: DEFLATE, os: 3, attrs: 0o100644 << 16 };

/** Gives a chunk of a file as deflate, good until the next call. */
type Framer = (chunk: Uint8Array, isLast: boolean) => Uint8Array<ArrayBuffer>;

/**
 * Level 0 only puts the bytes in frames: photos do not shrink, and a phone's engine compresses under
 * 2 MB a second. fflate gives an entry's size after its bytes, so an unzipper that reads from the
 * front, as Android's does, needs the frames to find the end.
 */
function framer(): Framer {
  const [stream, output] = [new ZStream(), new Uint8Array(COPY_CHUNK_BYTES + 4096)];
  // The smallest window and hash table, as this level uses neither and each file clears them.
  zlibDeflateInit2(stream, 0, DEFLATE, -9, 1, Z_DEFAULT_STRATEGY, true);
  return (input, isLast) => {
    Object.assign(stream, { input, next_in: 0, avail_in: input.length });
    Object.assign(stream, { output, next_out: 0, avail_out: output.length });
    const status = zlibDeflate(stream, isLast ? Z_FINISH : Z_NO_FLUSH);
    if (status !== (isLast ? Z_STREAM_END : Z_OK) || stream.avail_in > 0) {
      throw new Error(`Deflate failed with ${status}`);
    }
    if (isLast) zlibDeflateReset(stream);
    return output.subarray(0, stream.next_out);
  };
}

async function writeEntries(
  sink: ByteSink,
  inputs: readonly ZipInput[],
  onBytes: (count: number) => Promise<void>,
): Promise<void> {
  const [made, names, framed] = [[] as Uint8Array[], new Set<string>(), framer()];
  const mtime = clamp(Date.now(), EARLIEST_MS, LATEST_MS);
  const zip = new Zip((error, piece) => {
    if (error) throw error;
    made.push(piece);
  });

  async function writeMade(): Promise<void> {
    for (const piece of made.splice(0)) await sink.write(piece);
  }

  async function add(filename: string, source: Source): Promise<void> {
    if (names.size === names.add(filename).size) throw new Error(`${filename} is there twice`);
    const { size } = source;
    const crc = source.crc32 ?? (await checksum(source, () => onBytes(0)));
    const entry: ZipInputFile = { ...plainFile, filename, mtime, size, crc };
    zip.add(entry);
    for (let at = 0; at === 0 || at < size; at += COPY_CHUNK_BYTES) {
      const chunk = await readChunk(source, at, COPY_CHUNK_BYTES);
      const isLast = at + chunk.length === size;
      entry.ondata!(null, framed(chunk, isLast), isLast);
      await writeMade();
      await onBytes(chunk.length);
    }
  }

  for (const { name, open } of inputs) {
    const source = await open();
    if (source) await add(name, source).finally(source.close);
    await onBytes(ENTRY_COST_BYTES);
  }
  zip.end();
  await writeMade();
}

/** Streams the inputs, in turn, into a new ZIP at `path`, and leaves nothing on failure. */
export function writeZip(
  files: Files,
  path: string,
  inputs: readonly ZipInput[],
  progress: Progress,
): Promise<void> {
  const total = inputs.reduce((sum, { size }) => sum + size + ENTRY_COST_BYTES, 0);
  let done = 0;
  const onBytes = (count: number): Promise<void> => progress(Math.min(1, (done += count) / total));
  return fillFile(files, path, (file) => {
    const sink = writingBehind(file);
    return writeEntries(sink, inputs, onBytes).finally(sink.close);
  });
}
