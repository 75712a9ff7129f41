import { exportFileName } from '@/exchange/fileName';
import type { Language } from '@/i18n/language';
import { bundledBackground } from '@/report/bundledBackground';
import { writeReport, type ReportSources } from '@/report/writeReport';
import { fillFile } from '@/storage/storeFile';
import type { Progress } from '@/trench/Progress';
import type { TrenchRecords } from '@/trench/records';
import type { Core } from './Core';
import { csvDialectOf, utmZoneOf } from './exportChoices';
import { readCopy } from './photos/copies';

export { unprintableIn, type Unprintable } from '@/report/unprintable';

export interface MadeReport {
  path: string;
  fileName: string;
  mimeType: string;
}

/** Writes the PDF to the outbox, or nothing if it fails or is cancelled. Needs no subscription. */
export async function makeReport(
  core: Core,
  records: TrenchRecords,
  language: Language,
  progress: Progress,
): Promise<MadeReport> {
  const state = core.state.getState();
  const sources: ReportSources = {
    records,
    language,
    now: core.now(),
    assets: core.assets,
    background: bundledBackground(core.assets),
    utmZone: utmZoneOf(state, records),
    csvDialect: csvDialectOf(state, language),
    readPicture: (file, size) => readCopy(core, file, size),
  };
  const path = `outbox/${core.newId()}.pdf`;
  await fillFile(core.files, path, (sink) => writeReport(sources, sink, progress));
  return { path, fileName: exportFileName(records.trench, 'pdf'), mimeType: 'application/pdf' };
}
