import { refusal } from '@/i18n/Refusal';
import { importTexts } from '@/i18n/texts/import';
import type { ByteSource } from '@/storage/Files';
import { limits } from '@/trench/limits';
import { partOf } from '@/trench/partOf';
import type { Progress } from '@/trench/Progress';
import { filePathsOf, type TrenchRecords } from '@/trench/records';
import { normalName, readZip, type ZipEntry } from '../zip/readZip';
import { completeTrench } from './completeTrench';
import { DATA_NAME, MANIFEST_NAME, type Manifest } from './format';
import { readData } from './readData';
import { findFolder, readManifest, requireWithin } from './readManifest';

/** An archive that has passed every check but that of its files' bytes. */
export interface Backup {
  manifest: Manifest;
  /** Each `filePath` is still the archive's, and sizes and checksums may be absent. */
  trenches: TrenchRecords[];
  /** By `filePath`. A file that the manifest calls missing has none. */
  entries: ReadonlyMap<string, ZipEntry>;
  dataBytes: number;
}

export async function readBackup(
  source: ByteSource,
  newId: () => string,
  progress: Progress,
): Promise<Backup> {
  const zip = await readZip(source, partOf(progress, 0, 0.2));
  const folder = findFolder(zip);
  const manifest = await readManifest(zip.get(folder + MANIFEST_NAME)!);
  const data = zip.get(folder + DATA_NAME);
  if (!data) throw refusal(importTexts, (t) => t.notBackup(DATA_NAME));
  requireWithin(DATA_NAME, data, limits.dataJsonBytes);
  const read = await readData(data, partOf(progress, 0.2, 0.9));

  const [trenches, entries] = [[] as TrenchRecords[], new Map<string, ZipEntry>()];
  const knownMissing = new Set(manifest.missingFiles);
  for (const records of read) {
    await progress(0.9 + (0.1 * trenches.length) / read.length);
    trenches.push(completeTrench(records, newId));
    for (const path of filePathsOf(records)) {
      const entry = zip.get(folder + normalName(path));
      if (entry) {
        requireWithin(path, entry, limits.attachmentBytes);
        entries.set(path, entry);
      } else if (!knownMissing.has(path)) throw refusal(importTexts, (t) => t.absentFile(path));
    }
  }
  return { manifest, trenches, entries, dataBytes: data.size };
}
