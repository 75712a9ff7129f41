import type { PlanSubject } from '@/drawing/plan/Canvas';
import type { Picture } from '@/drawing/shapes';
import type { UtmZone } from '@/exchange/utmZone';
import type { Language } from '@/i18n/language';
import type { Length } from '@/trench/lengths';
import type { TrenchRecords } from '@/trench/records';
import type { Area, StoredFile } from '@/trench/schema';
import type { ReportBackground } from './bundledBackground';
import type { Flow } from './layout/Flow';

/** A photo takes part of a page, an attached picture all of one, and a plan may show a part of a map. */
export type PictureSize = 'report' | 'page' | 'underlay';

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
  subject: PlanSubject;
  /** Nothing where it would mean nothing. */
  length: Length | undefined;
  /** Those that no plan so far has named in full. */
  unnamedAreas: Set<Area>;
  /** Writes the picture into the file, once. Nothing when it cannot be read. */
  pictureOf(file: StoredFile, size: PictureSize): Promise<Picture | undefined>;
  logo: Picture | undefined;
  /** `fraction` is how far this section has come, if it knows. */
  pause(fraction?: number): Promise<void>;
}
