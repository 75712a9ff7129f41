import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import { inflateRawSync } from 'node:zlib';
import JSZip from 'jszip';
import { afterEach, expect, test, vi } from 'vitest';
import { COPY_CHUNK_BYTES, sourceOf } from '@/storage/storeFile';
import { noProgress } from '~testing/backups';
import { nodeFiles } from '~testing/nodeFiles';
import { scratchFolder } from '~testing/testCore';
import { readZip } from './readZip';
import { writeZip } from './writeZip';

const input = (name, bytes) => ({ name, size: bytes.length, open: async () => sourceOf(bytes) });

async function zipOf(inputs, folder = scratchFolder()) {
  await writeZip(nodeFiles(folder), 'a.zip', inputs, noProgress);
  return fs.readFileSync(`${folder}/a.zip`);
}

afterEach(() => vi.useRealTimers());

const sizes = [
  0,
  1,
  65_535,
  65_536,
  ...[-1, 0, 1, COPY_CHUNK_BYTES].map((n) => COPY_CHUNK_BYTES + n),
];
const contents = sizes.map((size) => [`Åsveien/${size}`, randomBytes(size)]);
const everySize = () => zipOf(contents.map(([name, bytes]) => input(name, bytes)));

test('files of every size around a frame and a chunk come back, to JSZip and to the app', async () => {
  const zip = await everySize();
  const theirs = await JSZip.loadAsync(zip, { checkCRC32: true });
  const ours = await readZip(sourceOf(zip), noProgress);
  for (const [name, bytes] of contents) {
    expect(bytes.equals(await theirs.file(name).async('nodebuffer'))).toBe(true);
    for (const read of [ours.get(name).read, ours.get(name).readUnchecked]) {
      const chunks = [];
      await read(async (chunk) => void chunks.push(Buffer.from(chunk)));
      expect(bytes.equals(Buffer.concat(chunks))).toBe(true);
    }
  }
});

test('an unzipper that reads from the front finds where each entry ends', async () => {
  let rest = await everySize();
  for (const [name, bytes] of contents) {
    const start = 30 + rest.readUInt16LE(26) + rest.readUInt16LE(28);
    expect([rest.toString('utf8', 30, start), rest.readUInt16LE(8)]).toEqual([name, 8]);
    const { buffer, engine } = inflateRawSync(rest.subarray(start), { info: true });
    expect(bytes.equals(buffer)).toBe(true);
    rest = rest.subarray(start + engine.bytesWritten);
    expect(rest.readUInt32LE(12)).toBe(bytes.length);
    rest = rest.subarray(16);
  }
});

test.each([
  ['1970-01-01', 1980],
  ['2200-01-01', 2099],
])('a clock at %s does not stop it', async (now, year) => {
  vi.useFakeTimers({ toFake: ['Date'], now: new Date(now) });
  const zip = await JSZip.loadAsync(await zipOf([input('a', Buffer.of(1))]));
  expect(zip.file('a').date.getUTCFullYear()).toBe(year);
});

test.each([
  ['a name that comes twice', input('a', Buffer.of(2)), 'twice'],
  [
    'a file that ends early',
    { name: 'b', size: 9, open: async () => ({ ...sourceOf(Buffer.of(1)), size: 9, crc32: 1 }) },
    'ended early',
  ],
])('%s fails, and leaves no archive', async (_, second, message) => {
  const folder = scratchFolder();
  await expect(zipOf([input('a', Buffer.of(1)), second], folder)).rejects.toThrow(message);
  expect(fs.readdirSync(folder)).toEqual([]);
});
