import type { Basemap } from '@/basemap/Basemap';
import type { PlanSubject } from '@/drawing/plan/Canvas';
import type { Picture } from '@/drawing/shapes';
import type { UtmZone } from '@/exchange/utmZone';
import type { Language } from '@/i18n/language';
import type { Bounds } from '@/trench/geometry';
import type { Length } from '@/trench/lengths';
import type { Progress } from '@/trench/Progress';
import type { TrenchRecords } from '@/trench/records';
import type { Area, Position, StoredFile } from '@/trench/schema';
import type { Flow } from './layout/Flow';

type PlanBackground =
  | { level: 'street'; map: Basemap }
  /** Only what coarse data knows for sure: the whole box is this one kind of ground. */
  | { level: 'coarse'; ground: 'land' | 'builtUp' }
  | { level: 'none' };

/** The map under a report's drawings. */
export interface ReportBackground {
  /** Whether a trench at these positions gets a map at all. */
  covers(positions: readonly Position[]): boolean;
  /** Off by up to a few hundred metres, so for a box 10 km wide or more. */
  locationMap(bounds: Bounds, progress: Progress): Promise<Basemap>;
  /** `bounds` is the drawing's whole frame. */
  plan(bounds: Bounds, progress: Progress): Promise<PlanBackground>;
}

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
