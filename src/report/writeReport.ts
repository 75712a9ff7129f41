import { toCsv, type CsvDialect } from '@/exchange/csv';
import { exportFileName } from '@/exchange/fileName';
import { toGeoJson } from '@/exchange/geojson';
import { reportTexts } from '@/i18n/texts/report';
import { terms } from '@/i18n/texts/terms';
import type { Assets } from '@/storage/Assets';
import type { ByteSink } from '@/storage/Files';
import { partOf } from '@/trench/partOf';
import type { Progress } from '@/trench/Progress';
import type { Photo } from '@/trench/schema';
import { reportPages } from './reportPages';
import { pageFrame } from './layout/pageFrame';
import { PdfFile } from './pdf/PdfFile';
import type { Report, ReportContent } from './Report';

export interface ReportSources extends ReportContent {
  assets: Assets;
  csvDialect: CsvDialect;
  /** The JPEG to print, freshly read. Nothing when the photo's file is missing. */
  readPhoto(photo: Photo): Promise<Uint8Array | undefined>;
}

export async function writeReport(
  sources: ReportSources,
  sink: ByteSink,
  progress: Progress,
): Promise<void> {
  const { records, language } = sources;
  const { trench } = records;
  const info = {
    title: `${reportTexts[language].title}: ${trench.name}`,
    author: trench.firm?.name ?? '',
    creator: terms[language].appName,
    language,
    date: new Date(sources.now),
  };
  const pdf = await PdfFile.open(sink, sources.assets, info, () => progress(0));

  const pictureOf: Report['pictureOf'] = async (photo) => {
    const jpeg = await sources.readPhoto(photo);
    return jpeg && pdf.addPicture(jpeg);
  };
  const pages = await reportPages(sources, pdf.faces, pictureOf, partOf(progress, 0, 0.65));
  const pageCount = pages.length;
  const frameOf = pageFrame(sources, pdf.faces, pageCount);
  const painting = partOf(progress, 0.65, 0.9);
  for (let number = 1, page; (page = pages.shift()); number++) {
    const pause = (): Promise<void> => painting(number / pageCount);
    await pdf.addPage({ ...page, shapes: [...page.shapes, ...frameOf(number)] }, pause);
  }

  await pdf.attach({
    name: exportFileName(trench, 'csv'),
    mimeType: 'text/csv',
    text: await toCsv(records, sources.csvDialect, partOf(progress, 0.9, 0.95)),
  });
  await pdf.attach({
    name: exportFileName(trench, 'geojson'),
    mimeType: 'application/geo+json',
    text: await toGeoJson(records, language, partOf(progress, 0.95, 1)),
  });
  await pdf.close(() => progress(1));
}
