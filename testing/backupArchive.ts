import JSZip from 'jszip';
import { tables, type Tables } from '@/trench/records';
import type { Trench } from '@/trench/schema';
import type { SeededTrench } from './seededTrench';

export type BackupData = Tables & { trenches: Trench[] };

/** Writes a backup with JSZip, which shares no code with the app's own writer. */
export function writeArchive(trenches: SeededTrench[], formatVersion = 2): Promise<Uint8Array> {
  const all = trenches.map(({ records }) => records);
  const manifest = { formatVersion, appVersion: '1.0.0', exportedAt: '2027-01-06T08:00:00Z' };
  const data = {
    trenches: all.map((records) => records.trench),
    ...Object.fromEntries(tables.map((table) => [table, all.flatMap((one) => [...one[table]])])),
  };
  const zip = new JSZip();
  zip.file('manifest.json', JSON.stringify(manifest)).file('data.json', JSON.stringify(data));
  for (const [path, bytes] of trenches.flatMap(({ files }) => [...files])) zip.file(path, bytes);
  return zip.generateAsync({ type: 'uint8array' });
}

/** The records of a backup, and the bytes of its files by `filePath`. */
export async function readArchive(
  bytes: Uint8Array,
): Promise<BackupData & { files: Record<string, Uint8Array> }> {
  const zip = await JSZip.loadAsync(bytes, { checkCRC32: true });
  const data: BackupData = JSON.parse(await zip.file('data.json')!.async('string'));
  const files = {};
  for (const { filePath } of [...data.photos, ...data.attachments]) {
    files[filePath] = await zip.file(filePath)!.async('uint8array');
  }
  return { ...data, files };
}
