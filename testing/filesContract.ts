import isEqual from 'lodash/isEqual';
import type { Files } from '@/storage/Files';

// It runs in Node, in Chromium and over the phones' stand-ins, so it brings its own check.
function same(found: unknown, expected: unknown): void {
  if (isEqual(found, expected)) return;
  throw new Error(`Expected ${JSON.stringify(expected)}, and found ${JSON.stringify(found)}`);
}

async function put(files: Files, path: string, ...chunks: number[][]): Promise<void> {
  const sink = await files.create(path);
  for (const chunk of chunks) await sink.write(Uint8Array.from(chunk));
  await sink.close();
}

async function bytesAt(files: Files, path: string): Promise<number[] | undefined> {
  const source = await files.open(path);
  return source && [...(await source.read(0, source.size).finally(source.close))];
}

const listed = async (files: Files, folder: string) => (await files.list(folder)).sort();

/** What every implementation of `Files` must do. Each check keeps to a folder of its own. */
export const filesContract: Record<string, (files: Files) => Promise<void>> = {
  async 'makes the folders on the way, and joins what is written'(files) {
    await put(files, 'a/b/c.bin', [1, 2], [], [3]);
    await put(files, 'a/empty.bin');
    same([await bytesAt(files, 'a/b/c.bin'), await bytesAt(files, 'a/empty.bin')], [[1, 2, 3], []]);
  },
  async 'replaces a longer file whole'(files) {
    await put(files, 'b/x', [1, 2, 3]);
    await put(files, 'b/x', [9]);
    same(await bytesAt(files, 'b/x'), [9]);
  },
  async 'writes only its part of a larger buffer, which the caller may then change'(files) {
    const [sink, buffer] = [await files.create('c/x'), Uint8Array.of(1, 2, 3, 4)];
    await sink.write(buffer.subarray(1, 3));
    buffer.fill(0);
    await sink.close();
    same(await bytesAt(files, 'c/x'), [2, 3]);
  },
  async 'reads ranges at once and in any order, and stops at the end'(files) {
    await put(files, 'd/x', [0, 1, 2, 3, 4]);
    const source = (await files.open('d/x'))!;
    const reads = [source.read(3, 1), source.read(0, 2), source.read(4, 9), source.read(5, 1)];
    same(
      (await Promise.all(reads)).map((bytes) => [...bytes]),
      [[3], [0, 1], [4], []],
    );
    await source.close();
  },
  async 'takes what is missing, or is a folder, for no file'(files) {
    await put(files, 'e/x', [1]);
    const opened = [await files.open('e/y'), await files.open('nowhere/y'), await files.open('e')];
    same(opened, [undefined, undefined, undefined]);
    same([await files.list('nowhere'), await files.list('e/x')], [[], []]);
    await files.remove('nowhere/y');
  },
  async 'lists a folder’s own entries, and removes a file or a whole folder'(files) {
    for (const path of ['f/1', 'f/2', 'f/in/3']) await put(files, path, [1]);
    same(await listed(files, 'f'), ['f/1', 'f/2', 'f/in']);
    await files.remove('f/1');
    await files.remove('f/in');
    same([await listed(files, 'f'), await bytesAt(files, 'f/in/3')], [['f/2'], undefined]);
  },
  async 'keeps names as people write them'(files) {
    const paths = ['g/Åsveien 4, nr. 2 (ny) & co.pdf', "g/Kárášjohka's 1+1=2; @ ~!.zip"];
    for (const path of paths) await put(files, path, [7]);
    same(await listed(files, 'g'), [...paths].sort());
    for (const path of paths) same(await bytesAt(files, path), [7]);
    for (const path of paths) await files.remove(path);
    same(await files.list('g'), []);
  },
  async 'gives a file’s SHA-256, and refuses that of a missing one'(files) {
    await put(files, 'h/abc', [97, 98, 99]);
    const known = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';
    same(await files.sha256('h/abc'), known);
    same(await files.sha256('h/none').catch(() => 'refused'), 'refused');
  },
  async 'leaves a flushed file as it was, and free to remove'(files) {
    await put(files, 'i/x', [1, 2]);
    await files.flush?.('i/x');
    same(await bytesAt(files, 'i/x'), [1, 2]);
    await files.remove('i/x');
    same(await files.list('i'), []);
  },
  async 'knows what this run has made'(files) {
    await put(files, 'j/in/x', [1]);
    same(['j/in/x', 'j/in', 'j/y'].map(files.isNew), [true, true, false]);
  },
  async 'counts all the space that the system would give as free'(files) {
    same((await files.freeBytes()) > 10_000_000, true);
  },
};
