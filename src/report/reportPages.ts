import sumBy from 'lodash/sumBy';
import { positionsOf } from '@/trench/layout';
import type { Progress } from '@/trench/Progress';
import type { TrenchRecords } from '@/trench/records';
import { Flow } from './layout/Flow';
import type { Page } from './pdf/PdfFile';
import type { Typefaces } from './pdf/Typeface';
import type { Report, ReportContent } from './Report';
import { areas } from './sections/areas';
import { attachments } from './sections/attachments';
import { backfill } from './sections/backfill';
import { coordinates } from './sections/coordinates';
import { depths } from './sections/depths';
import { changes, installations } from './sections/installations';
import { location } from './sections/location';
import { photos } from './sections/photos';
import { planSheets } from './sections/planSheets';
import { ties } from './sections/ties';
import { siteNote, titleBlock } from './sections/titleBlock';
import { whereToFind } from './sections/whereToFind';

interface Section {
  lay(report: Report): Promise<void>;
  /** Roughly how long it takes, beside the others. Only the progress bar goes by this. */
  effort?(records: TrenchRecords): number;
}

/** What someone about to dig needs comes first. */
const sections: Section[] = [
  { lay: titleBlock },
  { lay: location },
  { lay: whereToFind },
  { lay: siteNote },
  { lay: planSheets, effort: ({ points }) => 3 + points.length / 50 },
  { lay: installations },
  { lay: changes },
  { lay: ties },
  { lay: depths },
  { lay: backfill },
  { lay: coordinates, effort: ({ points }) => 1 + points.length / 50 },
  { lay: areas },
  { lay: attachments },
  { lay: photos, effort: (records) => records.photos.length },
];

/** The report's pages, without their frames. */
export async function reportPages(
  content: ReportContent,
  faces: Typefaces,
  pictureOf: Report['pictureOf'],
  progress: Progress,
): Promise<Page[]> {
  const flow = new Flow(faces, content.language);
  const inNorway = content.background.covers(positionsOf(content.records));
  const effortOf = ({ effort }: Section): number => effort?.(content.records) ?? 1;
  const total = sumBy(sections, effortOf);
  let done = 0;
  for (const section of sections) {
    const effort = effortOf(section);
    let reached = 0;
    const pause = (fraction = reached): Promise<void> => {
      reached = fraction;
      return progress((done + effort * fraction) / total);
    };
    await pause();
    await section.lay({ ...content, inNorway, flow, pictureOf, pause });
    done += effort;
  }
  return flow.pages;
}
