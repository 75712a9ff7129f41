import type { ArchivedFile, FileTable } from '@/exchange/backup/format';
import type { Backup } from '@/exchange/backup/readBackup';
import { examineFile, listedFault, unpackFile } from '@/exchange/backup/unpackFile';
import { stemOf } from '@/storage/picture/copyPath';
import { storeFile } from '@/storage/storeFile';
import type { TrenchRecords } from '@/trench/records';
import type { StoredFile } from '@/trench/schema';
import type { Core } from '../Core';
import { announceFiles, heldPaths } from '../releaseFiles';
import { namedFiles, troublesAmong, type FileTrouble } from './fileTroubles';

/** Lower case only, as some file systems tell no difference. */
const PLAIN_PATH = /^(photos|attachments)\/[a-z\d][a-z\d_-]{0,63}\.[a-z\d]{1,5}$/;

export interface FileImport {
  /** Stores the trench's files, and gives it with the paths and checksums that they got. */
  store(records: TrenchRecords): Promise<TrenchRecords>;
  /** Fills up as files are stored. */
  troubles: FileTrouble[];
  /** Removes all that `store` wrote. What resists goes in the next start's sweep. */
  discard(): Promise<void>;
}

/** The platform writes and digests one file while the next is unpacked. None runs on after a failure. */
async function twoAtATime<Item>(
  items: readonly Item[],
  work: (item: Item, index: number) => Promise<void>,
): Promise<void> {
  let latest: Promise<void> = Promise.resolve();
  let settled = latest;
  try {
    for (const [index, item] of items.entries()) {
      const earlier = latest;
      latest = work(item, index);
      settled = latest.catch(() => undefined);
      await earlier;
    }
    await latest;
  } finally {
    await settled;
  }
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
  const damagedAtHome = new Set(manifest.damagedFiles);
  const [written, troubles] = [[] as string[], [] as FileTrouble[]];

  function claim(table: FileTable, wanted: string): string {
    const isFree =
      PLAIN_PATH.test(wanted) && wanted.startsWith(`${table}/`) && !taken.has(stemOf(wanted));
    const extension = /\.[a-z\d]{1,5}$/.exec(wanted.toLowerCase())?.[0] ?? '';
    const path = isFree ? wanted : `${table}/${core.newId()}${extension}`;
    taken.add(stemOf(path));
    written.push(path);
    return path;
  }

  /** A file that is not the one recorded is marked, and its record keeps the checksums it had. */
  async function storeOne(
    table: FileTable,
    record: ArchivedFile,
    filePath: string,
  ): Promise<Partial<StoredFile> & { mimeType?: string }> {
    const entry = entries.get(record.filePath);
    await onBytes(0);
    if (!entry) return { sizeBytes: record.sizeBytes ?? 0, crc32: record.crc32 ?? 0, filePath };
    const stored = await unpackFile(files, entry, record, filePath, onBytes);
    const isOurs = !!record.sha256 && stored.sha256 === record.sha256;
    const found =
      isOurs || damagedAtHome.has(record.filePath)
        ? 'sound'
        : await examineFile(core, table, filePath);
    const { sizeBytes = entry.size, crc32 = entry.crc32, sha256 } = record;
    // With no checksum to go by, the file's own form must tell.
    const isBroken =
      record.crc32 === undefined &&
      (found === 'cut' || (found === 'unknown' && table === 'photos'));
    const isDamaged =
      listedFault(record, entry) || stored.damaged || isBroken || found === 'unsafe';
    const mark = isDamaged && { sizeBytes, crc32, sha256, damaged: true };
    if (found === 'unsafe' || found instanceof Uint8Array) await files.remove(filePath);
    if (!(found instanceof Uint8Array)) return { ...stored, ...mark };
    const jpegPath = claim(table, '.jpg');
    await announceFiles(core, [jpegPath]);
    const cleaned = await storeFile(files, jpegPath, found, () => onBytes(0));
    return { ...cleaned, ...mark, ...(table === 'attachments' && { mimeType: 'image/jpeg' }) };
  }

  async function store(records: TrenchRecords): Promise<TrenchRecords> {
    const named = namedFiles(records);
    const paths = named.map(({ table, filePath }) => claim(table, filePath));
    await announceFiles(core, paths);
    const stored = new Map<object, StoredFile>();
    await twoAtATime(named, async ({ table, record }, index) => {
      stored.set(record, { ...record, ...(await storeOne(table, record, paths[index]!)) });
    });
    const found = troublesAmong(named, (record) =>
      !entries.has(record.filePath)
        ? 'missing'
        : stored.get(record)!.damaged
          ? 'damaged'
          : undefined,
    );
    for (const trouble of found) troubles.push(trouble);
    const asStored = <R extends object>(record: R): R => stored.get(record) as R;
    return {
      ...records,
      photos: records.photos.map(asStored),
      attachments: records.attachments.map(asStored),
    };
  }

  return {
    store,
    troubles,
    async discard() {
      for (const path of written) await files.remove(path).catch(() => undefined);
    },
  };
}
