import { toCsv } from '@/exchange/csv';
import { toDxf } from '@/exchange/dxf';
import { exportFileName } from '@/exchange/fileName';
import { toGeoJson } from '@/exchange/geojson';
import { toKml } from '@/exchange/kml';
import { toKof } from '@/exchange/kof';
import type { Language } from '@/i18n/language';
import { fillFile } from '@/storage/storeFile';
import type { Progress } from '@/trench/Progress';
import type { TrenchRecords } from '@/trench/records';
import type { Core } from './Core';
import { csvDialectOf, utmZoneOf } from './exportChoices';

/** A file in `outbox/`, ready to be shared. */
export interface Exported {
  path: string;
  fileName: string;
  mimeType: string;
}

/** Each is also the file's extension. */
export const dataFormats = ['csv', 'geojson', 'kml', 'dxf', 'kof'] as const;
export type DataFormat = (typeof dataFormats)[number];

const mimeTypes: Record<DataFormat, string> = {
  csv: 'text/csv',
  geojson: 'application/geo+json',
  kml: 'application/vnd.google-earth.kml+xml',
  dxf: 'image/vnd.dxf',
  kof: 'application/octet-stream',
};

/** Encoding several MB in one step would freeze the screen. */
const PIECE_CHARS = 1 << 19;

/** Writes the trench's data as one file. It needs no subscription. */
export async function exportData(
  core: Core,
  records: TrenchRecords,
  { format, language }: { format: DataFormat; language: Language },
  progress: Progress,
): Promise<Exported> {
  const state = core.state.getState();
  const zone = utmZoneOf(state, records);
  const made = await {
    csv: () => toCsv(records, csvDialectOf(state, language), progress, zone),
    geojson: () => toGeoJson(records, language, progress),
    kml: () => toKml(records, language, progress),
    dxf: () => toDxf(records, { language, zone }, progress),
    kof: () => toKof(records, { language, zone }, progress),
  }[format]();
  const path = `outbox/${core.newId()}.${format}`;
  await fillFile(core.files, path, async (sink) => {
    await progress(1);
    if (typeof made !== 'string') return sink.write(made);
    for (let start = 0, end; start < made.length; start = end) {
      // A piece ends with a line, and so never between two surrogates.
      end = made.indexOf('\n', start + PIECE_CHARS) + 1 || made.length;
      await sink.write(new TextEncoder().encode(made.slice(start, end)));
      await progress(1);
    }
  });
  return { path, fileName: exportFileName(records.trench, format), mimeType: mimeTypes[format] };
}
