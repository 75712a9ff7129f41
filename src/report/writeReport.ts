import sumBy from 'lodash/sumBy';
import { planSubject } from '@/drawing/plan/Canvas';
import type { Picture } from '@/drawing/shapes';
import { toCsv, type CsvDialect } from '@/exchange/csv';
import { exportFileName } from '@/exchange/fileName';
import { toGeoJson } from '@/exchange/geojson';
import { reportTexts } from '@/i18n/texts/report';
import { terms } from '@/i18n/texts/terms';
import type { Assets } from '@/storage/Assets';
import type { ByteSink } from '@/storage/Files';
import { positionsOf } from '@/trench/layout';
import { partOf } from '@/trench/partOf';
import type { Progress } from '@/trench/Progress';
import type { TrenchRecords } from '@/trench/records';
import type { StoredFile } from '@/trench/schema';
import { Flow } from './layout/Flow';
import { pageFrame } from './layout/pageFrame';
import { PdfFile } from './pdf/PdfFile';
import { loadTypefaces } from './pdf/Typeface';
import type { PictureSize, Report, ReportContent } from './Report';
import { attachedPictures, attachmentList } from './sections/attachments';
import { backfill } from './sections/backfill';
import { coordinates } from './sections/coordinates';
import { photos } from './sections/photos';
import { plans } from './sections/plans';
import { readings } from './sections/readings';
import { areas, depths, pipes } from './sections/tables';
import { longNotes, titleBlock } from './sections/titleBlock';

export interface ReportSources extends ReportContent {
  assets: Assets;
  csvDialect: CsvDialect;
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

async function layOut(
  sources: ReportSources,
  pdf: PdfFile,
  flow: Flow,
  progress: Progress,
): Promise<void> {
  const { records, language, background } = sources;
  const pictures = new Map<StoredFile, Picture | undefined>();
  const logo = records.logos[0] && atob(records.logos[0].jpegBase64);
  const shared: Omit<Report, 'pause'> = {
    ...sources,
    flow,
    inNorway: background.covers(positionsOf(records)),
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
}

export async function writeReport(
  sources: ReportSources,
  sink: ByteSink,
  progress: Progress,
): Promise<void> {
  const { records, language, csvDialect, utmZone } = sources;
  const { trench } = records;
  await progress(0);
  const faces = await loadTypefaces(sources.assets);
  const [pdf, flow] = [new PdfFile(sink, faces), new Flow(faces, language)];
  await layOut(sources, pdf, flow, partOf(progress, 0, 0.65));

  const pageCount = flow.pages.length;
  const frameOf = pageFrame(sources, faces, pageCount);
  const painting = partOf(progress, 0.65, 0.9);
  for (let number = 1, page; (page = flow.pages.shift()); number++) {
    const pause = (): Promise<void> => painting(number / pageCount);
    await pdf.addPage({ ...page, shapes: [...page.shapes, ...frameOf(number)] }, pause);
  }

  await pdf.attach({
    name: exportFileName(trench, 'csv'),
    mimeType: 'text/csv',
    text: await toCsv(records, csvDialect, partOf(progress, 0.9, 0.95), utmZone),
  });
  await pdf.attach({
    name: exportFileName(trench, 'geojson'),
    mimeType: 'application/geo+json',
    text: await toGeoJson(records, language, partOf(progress, 0.95, 1)),
  });
  await progress(1);
  await pdf.close({
    title: `${reportTexts[language].title}: ${trench.name}`,
    author: trench.firm?.name ?? '',
    creator: terms[language].appName,
    language,
    date: new Date(sources.now),
  });
}
