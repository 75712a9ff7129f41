import uniq from 'lodash/uniq';
import { exportFileName } from '@/exchange/fileName';
import type { Language } from '@/i18n/language';
import { bundledBackground } from '@/report/bundledBackground';
import { typefaces } from '@/report/pdf/Typeface';
import { writeReport, type ReportSources } from '@/report/writeReport';
import { fillFile } from '@/storage/storeFile';
import type { Progress } from '@/trench/Progress';
import type { TrenchRecords } from '@/trench/records';
import type { Core } from './Core';
import { csvDialectOf, utmZoneOf } from './exportChoices';
import { readCopy } from './photos/copies';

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

const BEYOND_LATIN_1 = /[^\0-\xFF]/;
/** So much of a text is shown on each side of its first such character. */
const AROUND_CHARS = 20;

export interface Unprintable {
  characters: string[];
  /** Enough of each text to know it by. */
  excerpts: string[];
}

/** What the user has typed that the report's fonts lack. Nothing when all of it can be printed. */
export function unprintableIn(records: TrenchRecords): Unprintable | undefined {
  if (!BEYOND_LATIN_1.test(JSON.stringify(records))) return undefined;
  const found: Unprintable = { characters: [], excerpts: [] };
  JSON.stringify(records, (_, value: unknown) => {
    const lacking = typeof value === 'string' ? typefaces.sans.lacks(value) : [];
    if (lacking.length === 0) return value;
    const letters = [...String(value).normalize('NFC').replace(/\s+/g, ' ')];
    const start = Math.max(0, letters.indexOf(lacking[0]!) - AROUND_CHARS);
    const end = start + 2 * AROUND_CHARS;
    const excerpt = letters.slice(start, end).join('');
    found.characters.push(...lacking);
    found.excerpts.push(`${start > 0 ? '…' : ''}${excerpt}${end < letters.length ? '…' : ''}`);
    return value;
  });
  if (found.characters.length === 0) return undefined;
  return { characters: uniq(found.characters), excerpts: uniq(found.excerpts) };
}
