// The one entry of zip.js that needs no WebAssembly.
import {
  configure,
  ERR_UNSAFE_FILENAME,
  Reader,
  ZipReader,
  type FileEntry,
} from '@zip.js/zip.js/lib/zip-core-native.js';
import { buf as crc32Of } from 'crc-32';
import clamp from 'lodash/clamp';
import {
  Z_BUF_ERROR,
  Z_NO_FLUSH,
  Z_OK,
  Z_STREAM_END,
  zlibInflate,
  zlibInflateInit2,
  ZStream,
} from 'pako';
import { say } from '@/i18n/language';
import { refusal, Refusal } from '@/i18n/Refusal';
import { zipTexts } from '@/i18n/texts';
import type { ByteSource } from '@/storage/Files';
import { CHECKSUM_CHUNK_BYTES, COPY_CHUNK_BYTES } from '@/storage/storeFile';
import type { Progress } from '@/trench/Progress';

/** The chunk is good only until the promise settles. */
type Each = (chunk: Uint8Array) => Promise<void>;

export interface ZipEntry {
  size: number;
  crc32: number;
  /** Gives at most `size` bytes, and refuses at the end if they were not the right ones. */
  read(each: Each): Promise<void>;
  /** For a caller that has a faster way than CRC-32 to check them. */
  readUnchecked(each: Each): Promise<void>;
}

const [STORED, DEFLATE, DEFLATE_64] = [0, 8, 9];
const LOCAL_HEADER_BYTES = 30;
/** A phone's engine inflates this much in about 10 ms. */
const INFLATE_BYTES = 1 << 16;
/** As zlib's window bits: the largest window, and no header. */
const RAW_DEFLATE = -15;
/** The list of entries is read whole. This is room for a million. */
const MOST_DIRECTORY_BYTES = 100_000_000;

/** One spelling for a name that has been through Windows, macOS or `tar`. */
export const normalName = (name: string): string =>
  name
    .replace(/\\/g, '/')
    .replace(/^(\.\/)+(?=.)/, '')
    .normalize('NFC');

type ChunkReader = (each: Each, chunkBytes: number) => Promise<void>;

export class DamagedEntry extends Refusal {}

const damaged = (name: string): Refusal =>
  new DamagedEntry(say(zipTexts, (t) => t.damagedEntry(name)));

/** Without a JIT, pako is half as fast again as zip.js. Its zlib calls fill one buffer over and over. */
function inflating(packed: ChunkReader, entry: FileEntry): ChunkReader {
  const { filename, compressedSize, uncompressedSize: size } = entry;
  // An entry that has not shrunk, as the app's own, is only in frames, and inflates as it copies.
  const stepBytes = Math.min(
    size + 1,
    compressedSize > size ? CHECKSUM_CHUNK_BYTES : INFLATE_BYTES,
  );
  return async (each) => {
    const [stream, output] = [new ZStream(), new Uint8Array(stepBytes)];
    let status = zlibInflateInit2(stream, RAW_DEFLATE);
    await packed(async (input) => {
      Object.assign(stream, { input, next_in: 0, avail_in: input.length, avail_out: 0 });
      while (status !== Z_STREAM_END && stream.avail_out === 0) {
        Object.assign(stream, { output, next_out: 0, avail_out: stepBytes });
        status = zlibInflate(stream, Z_NO_FLUSH);
        const isSound = status === Z_OK || status === Z_STREAM_END || status === Z_BUF_ERROR;
        if (!isSound || stream.total_out > size) throw damaged(filename);
        await each(output.subarray(0, stream.next_out));
      }
    }, CHECKSUM_CHUNK_BYTES);
    if (stream.total_out < size) throw damaged(filename);
  };
}

/** Windows zips large folders so, and only zip.js reads it. */
function inflating64(entry: FileEntry): ChunkReader {
  return async (each) => {
    let ours: unknown;
    const write: Each = (chunk) => each(chunk).catch((error) => Promise.reject((ours = error)));
    // A chunk is inflated in one go and can grow a thousandfold, so denser entries get smaller ones.
    const packedBytes = (INFLATE_BYTES * entry.compressedSize) / (entry.uncompressedSize || 1);
    const chunkSize = clamp(Math.ceil(packedBytes), 1 << 10, INFLATE_BYTES);
    // zip.js keeps this setting for itself, and reads it as each entry begins.
    configure({ useWebWorkers: false, chunkSize });
    await entry
      .getData(new WritableStream({ write }))
      .catch(() => Promise.reject(ours ?? damaged(entry.filename)));
  };
}

/** An entry's bytes as they lie. Reading them by range lets go of zip.js's 7 kB for each entry. */
function copying(source: ByteSource, name: string, offset: number, size: number): ChunkReader {
  return async (each, chunkBytes) => {
    if (offset + LOCAL_HEADER_BYTES > source.size) throw damaged(name);
    const { buffer, byteOffset } = await source.read(offset, LOCAL_HEADER_BYTES);
    const header = new DataView(buffer, byteOffset);
    const [nameBytes, extraBytes] = [header.getUint16(26, true), header.getUint16(28, true)];
    const start = offset + LOCAL_HEADER_BYTES + nameBytes + extraBytes;
    if (start + size > source.size) throw damaged(name);
    for (let at = 0; at < size; at += chunkBytes) {
      await each(await source.read(start + at, Math.min(chunkBytes, size - at)));
    }
  };
}

function entryOf(source: ByteSource, entry: FileEntry): ZipEntry {
  const { filename, offset, uncompressedSize: size, crc32 = 0 } = entry;
  const method = entry.compressionMethod;
  const packed = copying(source, filename, offset, method === STORED ? size : entry.compressedSize);
  const chunks =
    method === STORED ? packed : method === DEFLATE ? inflating(packed, entry) : inflating64(entry);
  return {
    size,
    crc32,
    readUnchecked: (each) => chunks(each, COPY_CHUNK_BYTES),
    async read(each) {
      let found = 0;
      await chunks((chunk) => {
        found = crc32Of(chunk, found);
        return each(chunk);
      }, CHECKSUM_CHUNK_BYTES);
      if (found >>> 0 !== crc32) throw damaged(filename);
    },
  };
}

async function unreadable(source: ByteSource, error: unknown): Promise<Refusal> {
  if (error instanceof Refusal) return error;
  const { message, filename } = error as Error & { filename: string };
  if (message === ERR_UNSAFE_FILENAME) return refusal(zipTexts, (t) => t.unsafeName(filename));
  const isZip = String.fromCharCode(...(await source.read(0, 2))) === 'PK';
  return refusal(zipTexts, (t) => (isZip ? t.damaged : t.notZip));
}

/** The files in a ZIP, by name. Their bytes are read on demand, while `source` is open. */
export async function readZip(
  source: ByteSource,
  progress: Progress,
): Promise<Map<string, ZipEntry>> {
  const reader = Object.assign(new Reader(undefined), {
    size: source.size,
    async readUint8Array(offset: number, wanted: number) {
      const length = Math.max(0, Math.min(wanted, source.size - offset));
      if (length > MOST_DIRECTORY_BYTES) throw refusal(zipTexts, (t) => t.damaged);
      return source.read(offset, length);
    },
  });
  const listing = new ZipReader(reader, { normalizeFilename: normalName }).getEntriesGenerator();
  const entries = new Map<string, ZipEntry>();
  for (;;) {
    const next = await listing
      .next()
      .catch(async (e) => Promise.reject(await unreadable(source, e)));
    if (next.done) return entries;
    const entry = next.value;
    if (entry.directory) continue;
    const { filename, encrypted, compressionMethod, offset } = entry;
    if (encrypted) throw refusal(zipTexts, (t) => t.password);
    if (entries.has(filename)) throw refusal(zipTexts, (t) => t.repeatedName(filename));
    if (![STORED, DEFLATE, DEFLATE_64].includes(compressionMethod)) {
      throw refusal(zipTexts, (t) => t.unknownCompression);
    }
    entries.set(filename, entryOf(source, entry));
    await progress(Math.min(1, offset / source.size));
  }
}
