import { packFiles } from '@/exchange/backup/packFiles';
import { exportFileName } from '@/exchange/fileName';
import { handoverNames } from '@/exchange/handoverNames';
import { writeZip, type ZipInput } from '@/exchange/zip/writeZip';
import type { Language } from '@/i18n/language';
import { partOf } from '@/trench/partOf';
import type { Progress } from '@/trench/Progress';
import type { TrenchRecords } from '@/trench/records';
import type { StoredFile } from '@/trench/schema';
import type { Core } from './Core';
import { dataFormats, exportData, type Exported } from './exports';

export interface Handover extends Exported {
  /** The photos and attachments that were left out, by the names that they would have had. */
  missing: string[];
  damaged: string[];
}

export interface HandoverOptions {
  language: Language;
  /** The screen's own, so that a report already made is not made again. */
  makePdf(progress: Progress): Promise<{ path: string }>;
}

/** One ZIP for the client: the PDF, the data files, and the photos and attachments that are whole. */
export async function exportEverything(
  core: Core,
  records: TrenchRecords,
  { language, makePdf }: HandoverOptions,
  progress: Progress,
): Promise<Handover> {
  const { files } = core;
  const pdf = await makePdf(partOf(progress, 0, 0.4));
  const names = await handoverNames(records, language, () => progress(0.4));
  const stored = [...names.keys()];

  // The files are checked first, so that the data files name only those that are in the ZIP.
  const check = packFiles(files, stored, () => progress(0.4));
  for (const [index, { open }] of check.inputs.entries()) {
    await progress(0.4 + (0.1 * index) / stored.length);
    await (await open())?.close();
  }
  const [missing, damaged] = [new Set(check.missingFiles), new Set(check.damagedFiles)];
  const isWhole = ({ filePath }: StoredFile): boolean =>
    !missing.has(filePath) && !damaged.has(filePath);
  const asInZip = <R extends StoredFile>(row: R): R => ({
    ...row,
    filePath: isWhole(row) ? names.get(row)! : '',
    damaged: damaged.has(row.filePath) || undefined,
  });
  const handedOver = {
    ...records,
    photos: records.photos.map(asInZip),
    attachments: records.attachments.map(asInZip),
  };

  const data: Exported[] = [];
  try {
    for (const [index, format] of dataFormats.entries()) {
      const part = partOf(progress, 0.5 + index * 0.04, 0.54 + index * 0.04);
      data.push(await exportData(core, handedOver, { format, language }, part));
    }
    const made = [{ path: pdf.path, fileName: exportFileName(records.trench, 'pdf') }, ...data].map(
      ({ path, fileName }): ZipInput => ({ name: fileName, size: 0, open: () => files.open(path) }),
    );
    const whole = stored.filter(isWhole).map((file): ZipInput => ({
      name: names.get(file)!,
      size: file.sizeBytes,
      async open() {
        const source = await files.open(file.filePath);
        return source && { ...source, crc32: file.crc32 };
      },
    }));

    // Under its own name it is shared without a copy, and replaces the last one made.
    const fileName = exportFileName(records.trench, 'zip');
    const path = `outbox/${fileName}`;
    await writeZip(files, path, made.concat(whole), partOf(progress, 0.7, 1));
    const namesOf = (paths: Set<string>): string[] =>
      stored.filter(({ filePath }) => paths.has(filePath)).map((file) => names.get(file)!);
    const leftOut = { missing: namesOf(missing), damaged: namesOf(damaged) };
    return { path, fileName, mimeType: 'application/zip', ...leftOut };
  } finally {
    for (const { path } of data) await files.remove(path);
  }
}
