import type { ArchivedFile, FileTable } from '@/exchange/backup/format';
import type { Backup } from '@/exchange/backup/readBackup';
import { cleanedPicture, unpackFile } from '@/exchange/backup/unpackFile';
import { stemOf } from '@/storage/stemOf';
import { storeFile } from '@/storage/storeFile';
import { limits } from '@/trench/limits';
import type { TrenchRecords } from '@/trench/records';
import type { StoredFile } from '@/trench/schema';
import type { Core } from '../Core';
import { heldPaths } from '../heldPaths';

/** Lower case only, as some file systems tell no difference. */
const PLAIN_PATH = /^(photos|attachments)\/[a-z\d][a-z\d_-]{0,63}\.[a-z\d]{1,5}$/;
/** A plan keeps its detail. This is the longest edge that a JPEG can have. */
const maxEdgePx = { photos: limits.photoEdgePx, attachments: 65_535 };

export interface FileImport {
  /** Stores the trench's files, and gives it with the paths and checksums that they got. */
  store(records: TrenchRecords): Promise<TrenchRecords>;
  /** Removes all that `store` wrote. What resists goes in the next start's sweep. */
  discard(): Promise<void>;
}

/** A file keeps the name it has in the archive if that is plain and nothing here has it. */
export async function importFiles(
  core: Core,
  { entries, manifest }: Backup,
  onBytes: (count: number) => Promise<void>,
): Promise<FileImport> {
  const { files } = core;
  const taken = new Set([...(await heldPaths(core))].map(stemOf));
  for (const folder of ['photos', 'attachments', 'cache']) {
    for (const path of await files.list(folder)) taken.add(stemOf(path));
  }
  const damaged = new Set(manifest.damagedFiles);
  const written: string[] = [];

  function claim(table: FileTable, wanted: string): string {
    const isFree =
      PLAIN_PATH.test(wanted) && wanted.startsWith(`${table}/`) && !taken.has(stemOf(wanted));
    const extension = /\.[a-z\d]{1,5}$/.exec(wanted.toLowerCase())?.[0] ?? '';
    const path = isFree ? wanted : `${table}/${core.newId()}${extension}`;
    taken.add(stemOf(path));
    written.push(path);
    return path;
  }

  async function storeOne(
    table: FileTable,
    record: ArchivedFile,
  ): Promise<StoredFile & { mimeType?: string }> {
    const [name, path] = [record.filePath, claim(table, record.filePath)];
    const entry = entries.get(name);
    await onBytes(0);
    if (!entry) return { sizeBytes: 0, crc32: 0, ...record, filePath: path };
    const stored = await unpackFile(files, entry, record, path, onBytes);
    const isOurs = damaged.has(name) || (stored.sha256 && stored.sha256 === record.sha256);
    const jpeg = isOurs ? undefined : await cleanedPicture(core, path, name, maxEdgePx[table]);
    if (!jpeg) return stored;
    await files.remove(path);
    const cleaned = await storeFile(files, claim(table, '.jpg'), jpeg, () => onBytes(0));
    return table === 'photos' ? cleaned : { ...cleaned, mimeType: 'image/jpeg' };
  }

  async function storeAll<R extends StoredFile>(
    table: FileTable,
    rows: readonly R[],
  ): Promise<R[]> {
    const stored: R[] = [];
    for (const row of rows) stored.push({ ...row, ...(await storeOne(table, row)) });
    return stored;
  }

  return {
    store: async (records) => ({
      ...records,
      photos: await storeAll('photos', records.photos),
      attachments: await storeAll('attachments', records.attachments),
    }),
    async discard() {
      for (const path of written) await files.remove(path).catch(() => undefined);
    },
  };
}
