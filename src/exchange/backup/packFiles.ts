import type { Files } from '@/storage/Files';
import { checksum } from '@/storage/storeFile';
import type { StoredFile } from '@/trench/schema';
import type { ZipInput } from '../zip/writeZip';

export interface PackedFiles {
  inputs: ZipInput[];
  /** These two fill up as the inputs are opened. */
  missingFiles: string[];
  damagedFiles: string[];
}

/**
 * The records' files as ZIP entries. A stored CRC is used only for a file that is still as it was
 * stored, or one bad photo would make the whole backup fail its import.
 */
export function packFiles(
  files: Files,
  records: readonly StoredFile[],
  pause: () => Promise<void>,
): PackedFiles {
  const [missingFiles, damagedFiles] = [[] as string[], [] as string[]];
  const digestOf = async (record?: StoredFile): Promise<string | undefined> =>
    record?.sha256 && files.sha256(record.filePath).catch(() => undefined);
  /** The platform digests the next file while this one is being copied. */
  let nextDigest = digestOf(records[0]);

  const inputs = records.map((record, index): ZipInput => ({
    name: record.filePath,
    size: record.sizeBytes,
    async open() {
      const digest = await nextDigest;
      nextDigest = digestOf(records[index + 1]);
      const source = await files.open(record.filePath);
      if (!source) return void missingFiles.push(record.filePath);
      if (digest && digest === record.sha256) return { ...source, crc32: record.crc32 };
      const crc32 = await checksum(source, pause).catch(async (error: unknown) => {
        await source.close();
        throw error;
      });
      if (crc32 !== record.crc32) damagedFiles.push(record.filePath);
      return { ...source, crc32 };
    },
  }));
  return { inputs, missingFiles, damagedFiles };
}
