import sumBy from 'lodash/sumBy';
import { planSubject } from '@/drawing/plan/Canvas';
import type { Picture } from '@/drawing/shapes';
import { positionsOf } from '@/trench/layout';
import { trenchLength } from '@/trench/lengths';
import type { Progress } from '@/trench/Progress';
import type { TrenchRecords } from '@/trench/records';
import type { StoredFile } from '@/trench/schema';
import { Flow } from './layout/Flow';
import { pageFrame } from './layout/pageFrame';
import type { Page, PdfFile } from './pdf/PdfFile';
import type { PictureSize, Report, ReportContent } from './Report';
import { attachedPictures, attachmentList } from './sections/attachments';
import { backfill } from './sections/backfill';
import { coordinates } from './sections/coordinates';
import { photos } from './sections/photos';
import { plans } from './sections/plans';
import { readings } from './sections/readings';
import { areas, depths, pipes } from './sections/tables';
import { longNotes, titleBlock } from './sections/titleBlock';

export interface PageSources extends ReportContent {
  /** The JPEG to print. Nothing when the file is missing or cannot be read. */
  readPicture(file: StoredFile, size: PictureSize): Promise<Uint8Array | undefined>;
}

interface Section {
  lay(report: Report): Promise<void>;
  /** Roughly how long it takes, beside the others. Only the progress bar goes by this. */
  effort?(records: TrenchRecords): number;
}

/** What someone about to dig needs comes first. */
const sections: Section[] = [
  { lay: titleBlock },
  { lay: plans, effort: ({ points }) => 3 + points.length / 50 },
  { lay: longNotes },
  { lay: pipes },
  { lay: depths },

  { lay: readings },
  { lay: coordinates, effort: ({ points }) => 1 + points.length / 50 },
  { lay: areas },
  { lay: backfill },
  { lay: attachmentList },
  { lay: photos, effort: (records) => records.photos.length },
  { lay: attachedPictures },
];

/** The report's pages. Their pictures go to `pdf` as they are read. */
export async function reportPages(
  sources: PageSources,
  pdf: Pick<PdfFile, 'addPicture'>,
  progress: Progress,
): Promise<Page[]> {
  const { records, language, background } = sources;
  const flow = new Flow(language);
  const pictures = new Map<StoredFile, Picture | undefined>();
  const logo = records.logos[0] && atob(records.logos[0].jpegBase64);
  const inNorway = background.covers(positionsOf(records));
  await progress(0);
  const length = trenchLength(records);
  await progress(0);
  const shared: Omit<Report, 'pause'> = {
    ...sources,
    flow,
    inNorway,
    length,
    subject: planSubject(records, language),
    unnamedAreas: new Set(records.areas),
    logo: logo
      ? await pdf.addPicture(Uint8Array.from(logo, (byte) => byte.charCodeAt(0)))
      : undefined,
    async pictureOf(file, size) {
      if (!pictures.has(file)) {
        const jpeg = await sources.readPicture(file, size);
        pictures.set(file, jpeg && (await pdf.addPicture(jpeg)));
      }
      return pictures.get(file);
    },
  };
  const effortOf = ({ effort }: Section): number => effort?.(records) ?? 1;
  const total = sumBy(sections, effortOf);
  let done = 0;
  for (const section of sections) {
    const effort = effortOf(section);
    let reached = 0;
    const pause = (fraction = 0): Promise<void> => {
      reached = Math.max(reached, fraction);
      return progress((done + effort * reached) / total);
    };
    await pause();
    await section.lay({ ...shared, pause });
    done += effort;
  }
  const frameOf = pageFrame(sources, flow.pages.length);
  flow.pages.forEach(({ shapes }, index) => shapes.push(...frameOf(index + 1)));
  return flow.pages;
}
