import { exportFileName } from '@/exchange/fileName';
import { namedAttachments, namedPhotos } from '@/exchange/handoverNames';
import { stationsOf } from '@/exchange/stations';
import { writeZip, type ZipInput } from '@/exchange/zip/writeZip';
import type { Language } from '@/i18n/language';
import { partOf } from '@/trench/partOf';
import type { Progress } from '@/trench/Progress';
import type { TrenchRecords } from '@/trench/records';
import type { Core } from './Core';
import { dataFormats, exportData, type Exported } from './exports';

export interface Handover extends Exported {
  /** The photos and attachments that were left out, because their files are gone. */
  missing: string[];
}

export interface HandoverOptions {
  language: Language;
  /** The screen's own, so that a report already made is not made again. */
  makePdf(progress: Progress): Promise<{ path: string }>;
}

/** One ZIP for the client: the PDF, the data files, the photos and the attachments. */
export async function exportEverything(
  core: Core,
  records: TrenchRecords,
  { language, makePdf }: HandoverOptions,
  progress: Progress,
): Promise<Handover> {
  const { files } = core;
  const pdf = await makePdf(partOf(progress, 0, 0.5));
  const data: Exported[] = [];
  try {
    for (const [index, format] of dataFormats.entries()) {
      const part = partOf(progress, 0.5 + index * 0.05, 0.55 + index * 0.05);
      data.push(await exportData(core, records, { format, language }, part));
    }
    const made = [{ path: pdf.path, fileName: exportFileName(records.trench, 'pdf') }, ...data].map(
      ({ path, fileName }): ZipInput => ({ name: fileName, size: 0, open: () => files.open(path) }),
    );

    const missing: string[] = [];
    const stations = await stationsOf(records, () => progress(0.7));
    const stored = namedPhotos(stations.values(), language)
      .concat(namedAttachments(records.attachments, language))
      .map(({ name, file }): ZipInput => ({
        name,
        size: file.sizeBytes,
        async open() {
          const source = await files.open(file.filePath);
          if (!source) missing.push(name);
          return source?.size === file.sizeBytes ? { ...source, crc32: file.crc32 } : source;
        },
      }));

    // Under its own name it is shared without a copy, and replaces the last one made.
    const fileName = exportFileName(records.trench, 'zip');
    const path = `outbox/${fileName}`;
    await writeZip(files, path, made.concat(stored), partOf(progress, 0.7, 1));
    return { path, fileName, mimeType: 'application/zip', missing };
  } finally {
    for (const { path } of data) await files.remove(path);
  }
}
