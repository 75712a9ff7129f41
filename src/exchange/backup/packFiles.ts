import type { ByteSource, Files } from '@/storage/Files';
import { checksum } from '@/storage/storeFile';
import type { StoredFile } from '@/trench/schema';
import type { ZipInput } from '../zip/writeZip';

export interface PackedFiles {
  inputs: ZipInput[];
  /** These two fill up as the inputs are opened. */
  missingFiles: string[];
  damagedFiles: string[];
}

/** The platform digests the next files while this one is being copied. */
const DIGESTS_AHEAD = 3;

const digestOf = async (files: Files, record?: StoredFile): Promise<string | undefined> =>
  record?.sha256 && files.sha256(record.filePath).catch(() => undefined);

/** The platform's digest shows quickly whether the CRC that was stored still holds. */
async function crc32Now(
  source: ByteSource,
  record: StoredFile,
  digest: string | undefined,
  pause: () => Promise<void>,
): Promise<number> {
  return digest && digest === record.sha256 ? record.crc32 : checksum(source, pause);
}

/** Whether the file is there, and still the one that was stored. */
export async function isIntact(
  files: Files,
  record: StoredFile,
  pause: () => Promise<void>,
): Promise<boolean> {
  const source = record.damaged ? undefined : await files.open(record.filePath);
  if (!source) return false;
  const digest = await digestOf(files, record);
  return (await crc32Now(source, record, digest, pause).finally(source.close)) === record.crc32;
}

/** The records' files as ZIP entries, each with the CRC of its bytes as they are now. */
export function packFiles(
  files: Files,
  records: readonly StoredFile[],
  pause: () => Promise<void>,
): PackedFiles {
  const [missingFiles, damagedFiles] = [[] as string[], [] as string[]];
  const digests = records.slice(0, DIGESTS_AHEAD).map((record) => digestOf(files, record));

  const inputs = records.map((record, index): ZipInput => ({
    name: record.filePath,
    size: record.sizeBytes,
    async open() {
      digests.push(digestOf(files, records[index + DIGESTS_AHEAD]));
      const digest = await digests.shift();
      const source = await files.open(record.filePath);
      if (!source) return void missingFiles.push(record.filePath);
      const crc32 = await crc32Now(source, record, digest, pause).catch(async (error: unknown) => {
        await source.close();
        throw error;
      });
      if (record.damaged || crc32 !== record.crc32) damagedFiles.push(record.filePath);
      return { ...source, crc32 };
    },
  }));
  return { inputs, missingFiles, damagedFiles };
}
