import type { UtmZone } from '@/exchange/utmZone';
import type { Language } from '@/i18n/language';
import type { TrenchRecords } from '@/trench/records';
import type { Photo } from '@/trench/schema';
import type { Flow } from './layout/Flow';
import type { Picture } from './pdf/PdfFile';
import type { ReportBackground } from './ReportBackground';

export interface ReportContent {
  records: TrenchRecords;
  language: Language;
  /** When the report is made. ISO 8601. */
  now: string;
  /** Used only where the background covers the trench. */
  utmZone: UtmZone;
  background: ReportBackground;
}

/** What every section of the report works with. */
export interface Report extends ReportContent {
  inNorway: boolean;
  flow: Flow;
  /** Writes the photo into the file. Nothing when its file is missing. */
  pictureOf(photo: Photo): Promise<Picture | undefined>;
  /** `fraction` is how far this section has come, if it knows. */
  pause(fraction?: number): Promise<void>;
}
