import sumBy from 'lodash/sumBy';
import { DATA_NAME, FORMAT_VERSION, MANIFEST_NAME, type Manifest } from '@/exchange/backup/format';
import { packFiles } from '@/exchange/backup/packFiles';
import { writeData, type WrittenData } from '@/exchange/backup/writeData';
import { exportFileName } from '@/exchange/fileName';
import { writeZip, type ZipInput } from '@/exchange/zip/writeZip';
import { refusal } from '@/i18n/Refusal';
import { refusalTexts } from '@/i18n/texts/refusals';
import { fillFile, sourceOf } from '@/storage/storeFile';
import { partOf } from '@/trench/partOf';
import type { Progress } from '@/trench/Progress';
import type { Core } from '../Core';
import { requireSpace } from './requireSpace';

const FOLDER = 'outbox/backup';
const DATA_PATH = `${FOLDER}/${DATA_NAME}`;

/** How many of a trench's files were not as they were stored. */
export interface FileTrouble {
  trenchName: string;
  missing: number;
  damaged: number;
}

export interface ExportedBackup {
  path: string;
  fileName: string;
  mimeType: string;
  exportedAt: string;
  trenchCount: number;
  troubles: FileTrouble[];
}

function troublesIn({ trenches, fileRecords }: WrittenData, manifest: Manifest): FileTrouble[] {
  if (manifest.missingFiles!.length + manifest.damagedFiles!.length === 0) return [];
  const ownerOf = new Map(fileRecords.map((record) => [record.filePath, record.trenchId]));
  const troubles = new Map(
    trenches.map(({ id, name }) => [id, { trenchName: name, missing: 0, damaged: 0 }]),
  );
  for (const path of manifest.missingFiles!) troubles.get(ownerOf.get(path)!)!.missing++;
  for (const path of manifest.damagedFiles!) troubles.get(ownerOf.get(path)!)!.damaged++;
  return [...troubles.values()].filter(({ missing, damaged }) => missing + damaged > 0);
}

/** Empty lists are left out, so a sound backup's manifest has just the format's three fields. */
function manifestInput(manifest: Manifest): ZipInput {
  const unlessEmpty = (_key: string, value: unknown): unknown =>
    Array.isArray(value) && value.length === 0 ? undefined : value;
  const text = (): string => JSON.stringify(manifest, unlessEmpty, 2);
  return {
    name: MANIFEST_NAME,
    size: 0,
    open: async () => sourceOf(new TextEncoder().encode(text())),
  };
}

/** Writes every trench, or the one named, to a ZIP in the outbox. It needs no subscription. */
export async function exportBackup(
  core: Core,
  progress: Progress,
  trenchId?: string,
): Promise<ExportedBackup> {
  const { files, appVersion } = core;
  const exportedAt = core.now();
  // The last one may be as large as all the photos together.
  await files.remove(FOLDER);
  const data = await fillFile(files, DATA_PATH, (sink) =>
    core.database((sql) => writeData(sql, sink, trenchId, partOf(progress, 0, 0.1))),
  );
  try {
    const { trenches, fileRecords, size, crc32 } = data;
    if (trenchId && trenches.length === 0) throw refusal(refusalTexts, (t) => t.trenchGone);
    await requireSpace(core, size + sumBy(fileRecords, 'sizeBytes'));
    let fraction = 0.1;
    const { inputs, ...troubled } = packFiles(files, fileRecords, () => progress(fraction));
    const manifest = {
      formatVersion: FORMAT_VERSION,
      appVersion,
      exportedAt,
      ...troubled,
    } as const;
    const name = trenchId ? trenches[0]!.name : 'Trench Recording';
    const fileName = exportFileName({ name, updatedAt: exportedAt }, 'backup.zip');
    const path = `${FOLDER}/${fileName}`;
    const open: ZipInput['open'] = async () => ({ ...(await files.open(DATA_PATH))!, crc32 });
    // The manifest comes last, when it is known which files were missing.
    const all = [{ name: DATA_NAME, size, open }, ...inputs, manifestInput(manifest)];
    await writeZip(files, path, all, (done) => progress((fraction = 0.1 + 0.9 * done)));
    const outcome = { trenchCount: trenches.length, troubles: troublesIn(data, manifest) };
    return { path, fileName, mimeType: 'application/zip', exportedAt, ...outcome };
  } finally {
    await files.remove(DATA_PATH).catch(() => undefined);
  }
}
