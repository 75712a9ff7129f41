import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import type { TrenchRecords } from '@/trench/records';
import { checksumOf, parseChecked, unlessDamaged } from '../damage';
import type { Files } from '../Files';
import { fillFile, readFile } from '../storeFile';

// A copy is `copies/NAME.NUMBER.json`: a checksum, a line break and JSON. A new one gets a higher
// number and is whole on disk before the old one goes, so a kill always leaves one to read.

const FOLDER = 'copies';

/** No trench's id can be this. */
export const PREFERENCES = '@preferences';

export interface TrenchCopy {
  savedAt: string;
  /** The trench's `editNo` in the database. */
  editNo: number;
  records: TrenchRecords;
  isRebuilt?: boolean;
}

export interface CopyFile {
  path: string;
  name: string;
  number: number;
}

/** The copies of each name, the newest first. */
export async function listCopies(files: Files): Promise<Map<string, CopyFile[]>> {
  const found = (await files.list(FOLDER)).flatMap((path) => {
    const [, name, number] = /\/([^/.]+)\.(\d+)\.json$/.exec(path) ?? [];
    return name ? { path, name, number: Number(number) } : [];
  });
  return new Map(
    Object.entries(
      groupBy(
        sortBy(found, ({ number }) => -number),
        'name',
      ),
    ),
  );
}

export async function removeCopies(files: Files, copies: readonly CopyFile[] = []): Promise<void> {
  for (const { path } of copies) await files.remove(path);
}

export async function writeCopy(
  files: Files,
  { name, number }: Omit<CopyFile, 'path'>,
  value: object,
  earlier: readonly CopyFile[] = [],
): Promise<void> {
  const [path, body] = [`${FOLDER}/${name}.${number}.json`, JSON.stringify(value)];
  const bytes = new TextEncoder().encode(`${checksumOf(name, body)}\n${body}`);
  await fillFile(files, path, (sink) => sink.write(bytes), { flush: true });
  // Where a file cannot be flushed, the one before it stays until the next time.
  await removeCopies(
    files,
    earlier.filter((copy) => copy.path !== path).slice(files.flush ? 0 : 1),
  );
}

/** The newest that is whole. */
export async function readCopy<Value>(
  files: Files,
  copies: readonly CopyFile[] = [],
): Promise<Value | undefined> {
  for (const { path, name } of copies) {
    const [checksum, body = ''] = new TextDecoder().decode(await readFile(files, path)).split('\n');
    const value = await unlessDamaged(() => parseChecked<Value>(name, body, Number(checksum)));
    if (value) return value;
  }
  return undefined;
}
